import { BillingError, type Billing } from "@/lib/model/billing";
import { cacheEntitlement, readCachedEntitlement } from "./cache";
import { connectToTestStore, ownedNow, productsFor, sell, type TestAccount } from "./testStore";

export const STORE_PATIENCE_MS = 4000;

/** Only reaching the store is timed. Once it has answered, a buyer may take as long as they like. */
function reachStore(): Promise<TestAccount> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError("unavailable")), STORE_PATIENCE_MS);
    connectToTestStore()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function asBillingError(error: unknown): never {
  throw error instanceof BillingError ? error : new BillingError("unavailable");
}

/** The local version: its store is on the device, and its purchases charge nothing. */
export const billing: Billing = {
  getProducts: () => reachStore().then(productsFor).catch(asBillingError),
  purchase: (productId) =>
    reachStore()
      .then((account) => sell(account, productId))
      .then(cacheEntitlement)
      .catch(asBillingError),
  restore: () =>
    reachStore()
      .then(ownedNow)
      .then((owned) => owned && cacheEntitlement(owned))
      .catch(asBillingError),
  getEntitlement: () => readCachedEntitlement().catch(asBillingError),
};
