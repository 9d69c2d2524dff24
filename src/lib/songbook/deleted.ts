import * as v from "valibot";
import { perfStateSchema } from "@/lib/model/perfState";
import {
  entrySchema,
  setlistSchema,
  songEntries,
  type Setlist,
  type SetlistItem,
} from "@/lib/model/setlist";
import { songSchema, timestampSchema } from "@/lib/model/song";

export const KEPT_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

const placesSchema = v.object({
  setlistId: v.string(),
  entries: v.array(entrySchema),
  /** The ids of the setlist's items in running order, those of other deleted songs included. */
  order: v.array(v.string()),
});

export const deletedSongSchema = v.object({
  id: v.string(),
  deletedAt: timestampSchema,
  song: songSchema,
  remembered: v.nullable(perfStateSchema),
  places: v.array(placesSchema),
});

export const deletedSetlistSchema = v.object({
  id: v.string(),
  deletedAt: timestampSchema,
  setlist: setlistSchema,
});

export type DeletedSong = v.InferOutput<typeof deletedSongSchema>;
export type DeletedSetlist = v.InferOutput<typeof deletedSetlistSchema>;
export type Deleted = DeletedSong | DeletedSetlist;

/** Whole days, rounded up. At 0 the item is gone for good. */
export function daysLeft({ deletedAt }: Deleted, now: Date): number {
  const daysGone = Math.max(0, now.getTime() - Date.parse(deletedAt)) / DAY_MS;
  return Math.max(0, Math.ceil(KEPT_DAYS - daysGone));
}

export function newestFirst<Item extends Deleted>(items: Item[]): Item[] {
  return [...items].sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** The setlist's items without a song's entries. The same array if it has none. */
export function itemsWithout({ entries }: Setlist, songId: string): SetlistItem[] {
  const kept = entries.filter((item) => item.kind === "break" || item.songId !== songId);
  return kept.length === entries.length ? entries : kept;
}

/**
 * The setlist's items with a deleted song's entries back, each after the nearest item that stood
 * before it and is still there. The same array if there is nothing to put back.
 */
export function itemsWith({ id, entries }: Setlist, { places }: DeletedSong): SetlistItem[] {
  const { entries: removed = [], order = [] } =
    places.find(({ setlistId }) => setlistId === id) ?? {};
  let items = entries;
  for (const entry of removed) {
    const ids = items.map((item) => item.id);
    if (ids.includes(entry.id)) continue;
    const earlier = order.slice(0, order.indexOf(entry.id)).reverse();
    const at = ids.indexOf(earlier.find((other) => ids.includes(other)) ?? "") + 1;
    items = [...items.slice(0, at), entry, ...items.slice(at)];
  }
  return items;
}

/** Where a song stands in these setlists. Songs deleted earlier count, so that any order of restoring works. */
export function placesOf(
  songId: string,
  setlists: Setlist[],
  deletedEarlier: DeletedSong[],
): DeletedSong["places"] {
  return setlists.flatMap((setlist) => {
    const entries = songEntries(setlist.entries).filter((entry) => entry.songId === songId);
    if (entries.length === 0) return [];
    const everyItem = newestFirst(deletedEarlier).reduce(
      (items, song) => itemsWith({ ...setlist, entries: items }, song),
      setlist.entries,
    );
    return [{ setlistId: setlist.id, entries, order: everyItem.map(({ id }) => id) }];
  });
}
