import * as v from "valibot";
import type { Song } from "./song";

export const summarySchema = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  key: v.nullable(v.string()),
});

/** What a list needs of a song, without its text. */
export type SongSummary = v.InferOutput<typeof summarySchema>;
export type SummaryOrder = (a: SongSummary, b: SongSummary) => number;

export function summarise({ id, title, artist, key }: Song): SongSummary {
  return { id, title, artist, key };
}

/** By title, then by artist. */
export function orderBy(compare: (a: string, b: string) => number): SummaryOrder {
  return (a, b) => compare(a.title, b.title) || compare(a.artist, b.artist);
}

/**
 * Adds a summary to a sorted list, in place. A binary search, because each comparison by a
 * language's rules is a call into the system on Hermes.
 */
export function insertSorted(list: SongSummary[], summary: SongSummary, order: SummaryOrder): void {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(list[middle] as SongSummary, summary) <= 0) low = middle + 1;
    else high = middle;
  }
  list.splice(low, 0, summary);
}
