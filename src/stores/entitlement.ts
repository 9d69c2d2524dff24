import { create } from "zustand";
import { BillingError, type ProductId } from "@/lib/model/billing";
import {
  entitlementAt,
  FREE_SONG_LIMIT,
  noEntitlement,
  type Entitlement,
} from "@/lib/model/entitlement";
import { billing } from "@/services/billing";
import { announce } from "./notices";

/** Timers stand still while a phone sleeps, so the clock is read again this often. */
const EXPIRY_CHECK_MS = 60_000;

/** `busy` answers a second request made while the store is still working on the first. */
export type StoreOutcome = "pro" | "lapsed" | "nothing" | "busy" | BillingError["code"];

interface EntitlementState {
  entitlement: Entitlement;
  asking: "purchase" | "restore" | null;
}

export const useEntitlement = create<EntitlementState>(() => ({
  entitlement: noEntitlement(new Date()),
  asking: null,
}));

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

function adopt(record: Entitlement): void {
  const entitlement = entitlementAt(record, new Date());
  useEntitlement.setState({ entitlement });
  clearTimeout(expiryTimer);
  if (entitlement.isPro && entitlement.expiresAt) {
    const left = Date.parse(entitlement.expiresAt) - Date.now();
    expiryTimer = setTimeout(() => adopt(entitlement), Math.min(left, EXPIRY_CHECK_MS));
  }
}

export async function loadEntitlement(): Promise<void> {
  try {
    adopt(await billing.getEntitlement());
  } catch {
    adopt(noEntitlement(new Date()));
    announce((t) => t("pro.unreadable"), "error");
  }
}

export function useIsPro(): boolean {
  return useEntitlement((state) => state.entitlement.isPro);
}

export function isProNow(): boolean {
  return entitlementAt(useEntitlement.getState().entitlement, new Date()).isPro;
}

/** How many more songs a songbook of `count` may take: the one rule of the free limit. */
export function songRoom(count: number): number {
  return isProNow() ? Infinity : Math.max(0, FREE_SONG_LIMIT - count);
}

async function askStore(
  asking: "purchase" | "restore",
  request: () => Promise<Entitlement | null>,
): Promise<StoreOutcome> {
  if (useEntitlement.getState().asking) return "busy";
  useEntitlement.setState({ asking });
  try {
    const answer = await request();
    if (!answer) return "nothing";
    adopt(answer);
    return isProNow() ? "pro" : "lapsed";
  } catch (error) {
    return error instanceof BillingError ? error.code : "unavailable";
  } finally {
    useEntitlement.setState({ asking: null });
  }
}

export function buyPro(productId: ProductId): Promise<StoreOutcome> {
  return askStore("purchase", () => billing.purchase(productId));
}

export function restorePro(): Promise<StoreOutcome> {
  return askStore("restore", () => billing.restore());
}
