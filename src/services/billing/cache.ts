import * as v from "valibot";
import {
  entitlementAt,
  entitlementSchema,
  noEntitlement,
  type Entitlement,
} from "@/lib/model/entitlement";
import { readPreference, writePreference } from "@/services/preferences";

const CACHE_KEY = "entitlement";
const cachedSchema = v.nullable(v.pipe(v.string(), v.parseJson(), entitlementSchema));

/** Throws on a damaged record, and leaves it in place until a purchase or a restore replaces it. */
export async function readCachedEntitlement(): Promise<Entitlement> {
  const cached = v.parse(cachedSchema, await readPreference(CACHE_KEY));
  const now = new Date();
  return cached ? entitlementAt(cached, now) : noEntitlement(now);
}

export async function cacheEntitlement(entitlement: Entitlement): Promise<Entitlement> {
  await writePreference(CACHE_KEY, JSON.stringify(entitlement));
  return entitlement;
}
