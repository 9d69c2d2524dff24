import * as v from "valibot";

export const FREE_SONG_LIMIT = 20;

const instantSchema = v.pipe(v.string(), v.isoTimestamp());

/** Only the combinations that a store can give, so that a damaged record never reads as Pro. */
export const entitlementSchema = v.variant("status", [
  v.object({
    status: v.literal("none"),
    isPro: v.literal(false),
    productId: v.null(),
    expiresAt: v.null(),
    lastCheckedAt: instantSchema,
  }),
  v.object({
    status: v.picklist(["trial", "active"]),
    isPro: v.literal(true),
    productId: v.literal("yearly"),
    expiresAt: instantSchema,
    lastCheckedAt: instantSchema,
  }),
  v.object({
    status: v.literal("expired"),
    isPro: v.literal(false),
    productId: v.literal("yearly"),
    expiresAt: instantSchema,
    lastCheckedAt: instantSchema,
  }),
  v.object({
    status: v.literal("lifetime"),
    isPro: v.literal(true),
    productId: v.literal("lifetime"),
    expiresAt: v.null(),
    lastCheckedAt: instantSchema,
  }),
]);

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export function noEntitlement(now: Date): Entitlement {
  return {
    status: "none",
    isPro: false,
    productId: null,
    expiresAt: null,
    lastCheckedAt: now.toISOString(),
  };
}

/** The record as it stands at `now`. A plan ends by the clock, so it needs no store to end. */
export function entitlementAt(record: Entitlement, now: Date): Entitlement {
  if (record.status !== "trial" && record.status !== "active") return record;
  return now < new Date(record.expiresAt) ? record : { ...record, status: "expired", isPro: false };
}
