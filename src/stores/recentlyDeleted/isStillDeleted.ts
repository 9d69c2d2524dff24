import type { Deleted } from "@/lib/songbook/deleted";
import { findSetlist } from "@/stores/setlists";
import { summaryOf } from "@/stores/songs";

/** A copy whose original is in the songbook counts for nothing: the delete did not happen, or an import undid it. */
export function isStillDeleted(item: Deleted): boolean {
  return ("song" in item ? summaryOf(item.id) : findSetlist(item.id)) === undefined;
}
