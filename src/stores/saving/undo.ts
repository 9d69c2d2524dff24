import type { Change } from "@/lib/model/change";
import { announce, withdrawNotice, type Words } from "@/stores/notices";
import { recordName } from "./backlog";

const TOPIC = "undo";

/** The records that the Undo on offer would put back. */
let offeredFor = new Set<string>();

export function offerUndo(change: Change, words: Words, undo: () => Promise<void>): void {
  offeredFor = new Set(change.map(recordName));
  announce(words, "info", {
    topic: TOPIC,
    action: { label: (t) => t("common.undo"), onPress: () => void undo() },
  });
}

/** Undo would wipe out a later change to the same records, so that ends the offer. */
export function withdrawUndoFor(change: Change): void {
  if (!change.some((write) => offeredFor.has(recordName(write)))) return;
  offeredFor = new Set();
  withdrawNotice(TOPIC);
}
