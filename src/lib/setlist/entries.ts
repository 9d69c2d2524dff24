import type { SetlistEntry } from "./setlist";

/** The running order with one entry taken out and put back at `position`, counted from 0. */
export function withEntryAt(
  entries: SetlistEntry[],
  entryId: string,
  position: number,
): SetlistEntry[] {
  const moved = entries.filter((entry) => entry.id === entryId);
  const others = entries.filter((entry) => entry.id !== entryId);
  const cut = Math.max(0, position);
  return [...others.slice(0, cut), ...moved, ...others.slice(cut)];
}
