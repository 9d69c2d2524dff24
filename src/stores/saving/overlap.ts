import type { Change } from "@/lib/model/change";
import { recordName } from "./backlog";
import { kindNamed } from "./kinds";

type Fields = Record<string, unknown>;
type Taps = Map<string, { before: unknown; after: unknown }>;

/** While a commit is being saved: each record that taps have changed, before and after them. */
let tapped: Taps | undefined;

function hasFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Call it before a tap's change is shown. */
export function noteTap(change: Change): void {
  if (!tapped) return;
  for (const write of change) {
    const name = recordName(write);
    const { before } = tapped.get(name) ?? { before: kindNamed(write.kind).current(write.id) };
    tapped.set(name, { before, after: write.value });
  }
}

/**
 * A large change takes seconds to save, and a tap may alter one of its records meanwhile. This
 * gives the change that makes those taps again, in every field that the saved change left alone.
 */
export async function tapsDuring(change: Change, save: () => Promise<void>): Promise<Change> {
  const taps: Taps = (tapped = new Map());
  await save().finally(() => (tapped = undefined));
  return change.flatMap((write) => {
    const { before, after } = taps.get(recordName(write)) ?? {};
    const saved = write.value;
    if (!hasFields(saved) || !hasFields(before) || !hasFields(after)) return [];
    const kept = Object.entries(after).filter(([field]) => saved[field] === before[field]);
    return [{ ...write, value: { ...saved, ...Object.fromEntries(kept) } }];
  });
}
