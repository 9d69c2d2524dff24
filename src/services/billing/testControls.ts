import { entitlementAt, noEntitlement } from "@/lib/model/entitlement";
import { cacheEntitlement } from "./cache";
import { changeTestAccount, readTestAccount } from "./testStore";

/** Ends the trial or the paid year now, in the store account and on the device. */
export async function letPlanRunOut(): Promise<void> {
  const { owned } = await readTestAccount();
  if (owned?.productId !== "yearly") return;
  const now = new Date();
  const ended = entitlementAt({ ...owned, expiresAt: now.toISOString() }, now);
  await changeTestAccount({ owned: ended });
  await cacheEntitlement(ended);
}

/** As after a reinstall: the device knows of no purchase, and the store account still does. */
export async function forgetOnDevice(): Promise<void> {
  await cacheEntitlement(noEntitlement(new Date()));
}

export async function erasePurchases(): Promise<void> {
  await changeTestAccount({ owned: null });
  await forgetOnDevice();
}
