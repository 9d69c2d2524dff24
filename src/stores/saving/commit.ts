import type { Change } from "@/lib/model/change";
import { inTurn } from "@/services/storage";
import { announce, withdrawNotice, type Notice, type Words } from "@/stores/notices";
import { saveSoon, saveWithBacklog } from "./backlog";
import { batchOf, kindNamed, reverseOf, showChange } from "./kinds";
import { noteTap, tapsDuring } from "./overlap";
import { offerUndo, withdrawUndoFor } from "./undo";

const FAILURE_TOPIC = "saveFailed";

export type SaveOutcome = "saved" | "overLimit" | "saveFailed";
type Failure = Pick<Notice, "words" | "action">;

export interface CommitOptions {
  /** Announces the change in these words, with Undo. */
  undo?: Words;
  /** What to say, in place of the usual error, if the disk refuses. */
  failure?: Failure;
}

const NOT_SAVED: Failure = { words: (t) => t("storage.saveFailed") };

function report({ words, action }: Failure): void {
  // Each refusal is news, also on stage, where an error that has been read is hidden.
  withdrawNotice(FAILURE_TOPIC);
  announce(words, "error", { topic: FAILURE_TOPIC, action });
}

async function commitReverse(reverse: Change): Promise<void> {
  if ((await commit(reverse)) === "overLimit") report({ words: (t) => t("storage.noRoom") });
}

async function saveAndShow(change: Change, undo?: Words): Promise<SaveOutcome> {
  if (change.length === 0) return "saved";
  const batch = [...batchOf(change)];
  if (batch.some(([kind, records]) => kind.isOverLimit?.(records))) return "overLimit";
  const reverse = undo ? reverseOf(change) : [];
  const taps = await tapsDuring(change, async () => {
    await reverse;
    for (const [kind, records] of batch) await kind.prepare?.(records);
    await saveWithBacklog(change);
  });
  showChange(change);
  withdrawNotice(FAILURE_TOPIC);
  withdrawUndoFor(change);
  if (undo) offerUndo(change, undo, async () => commitReverse(await reverse));
  commitAtOnce(taps);
  return "saved";
}

/**
 * Saves a change, and then shows it. If the disk refuses, nothing has changed and the user is told.
 * Commits take turns, so a change that is planned inside the function sees every earlier one. That
 * function must not wait for another commit.
 */
export function commit(
  plan: Change | (() => Change | Promise<Change>),
  { undo, failure = NOT_SAVED }: CommitOptions = {},
): Promise<SaveOutcome> {
  return inTurn(async () => {
    try {
      return await saveAndShow(typeof plan === "function" ? await plan() : plan, undo);
    } catch {
      report(failure);
      return "saveFailed";
    }
  });
}

/**
 * Shows a change, and then saves it: for a tap on stage, and for typing. If the disk refuses, the
 * user is told, and it is tried again until it is saved.
 */
export function commitAtOnce(change: Change, { undo }: Pick<CommitOptions, "undo"> = {}): void {
  if (change.length === 0) return;
  // A record that can never be saved would hold up every change after it.
  if (change.some(({ kind, value }) => value && kindNamed(kind).isValid?.(value) === false))
    return report(NOT_SAVED);
  withdrawUndoFor(change);
  if (undo) {
    const reverse = reverseOf(change);
    offerUndo(change, undo, async () => commitAtOnce(await reverse));
  }
  noteTap(change);
  saveSoon(change);
  showChange(change);
}
