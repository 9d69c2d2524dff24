import * as v from "valibot";
import { perfStateSchema, type PerfState } from "./perfState";
import { entrySchema, setlistSchema, type Setlist } from "./setlist";
import { songSchema, timestampSchema, type Song } from "./song";

export const KEPT_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

const itemEntries = {
  /** The item's own id, since one song or setlist can have several versions here. */
  id: v.string(),
  deletedAt: timestampSchema,
  /** Another version took its place. Otherwise the user deleted it. */
  replaced: v.optional(v.boolean(), false),
};

const placesSchema = v.object({
  setlistId: v.string(),
  entries: v.array(entrySchema),
  /** The ids of the entries and of the items before them, those of other deleted songs included. */
  order: v.array(v.string()),
});

export const deletedSongSchema = v.object({
  ...itemEntries,
  song: songSchema,
  remembered: v.nullable(perfStateSchema),
  places: v.array(placesSchema),
});

export const deletedSetlistSchema = v.object({ ...itemEntries, setlist: setlistSchema });

export type DeletedSong = v.InferOutput<typeof deletedSongSchema>;
export type DeletedSetlist = v.InferOutput<typeof deletedSetlistSchema>;
/** An item of Recently deleted. */
export type Deleted = DeletedSong | DeletedSetlist;
/** A new id, and the time now. */
export type Deletion = Pick<Deleted, "id" | "deletedAt">;

/** Give `remembered` when that is replaced too, so that it comes back with the song. */
export function replacedSong(
  song: Song,
  deletion: Deletion,
  remembered: PerfState | null = null,
): DeletedSong {
  return { ...deletion, replaced: true, song, remembered, places: [] };
}

export function replacedSetlist(setlist: Setlist, deletion: Deletion): DeletedSetlist {
  return { ...deletion, replaced: true, setlist };
}

/** Whole days, rounded up. At 0 the item is gone for good. */
export function daysLeft({ deletedAt }: Deleted, now: Date): number {
  const daysGone = Math.max(0, now.getTime() - Date.parse(deletedAt)) / DAY_MS;
  return Math.max(0, Math.ceil(KEPT_DAYS - daysGone));
}

export function newestFirst<Item extends Deleted>(items: Item[]): Item[] {
  return [...items].sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}
