import type { Entitlement } from "./entitlement";

export type ProductId = NonNullable<Entitlement["productId"]>;

export interface Product {
  id: ProductId;
  /** As the store formats it, currency included. */
  price: string;
  /** 0 when the product has no trial, or this buyer has had it. */
  trialDays: number;
}

export class BillingError extends Error {
  constructor(readonly code: "unavailable" | "cancelled") {
    super(code);
  }
}

/** All that the app asks of a store. A call that fails rejects with a BillingError. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  /** Null when the store account has never bought anything. */
  restore(): Promise<Entitlement | null>;
  /** Reads the cached record, and so works offline. */
  getEntitlement(): Promise<Entitlement>;
}
