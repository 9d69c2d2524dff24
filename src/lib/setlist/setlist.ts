import * as v from "valibot";
import { CAPO_FRET, integerWithin, storedKeySchema, textWithin, type Range } from "@/lib/song/song";

export const SETLIST_NAME_LENGTH: Range = { min: 1, max: 80 };
export const VENUE_LENGTH: Range = { min: 0, max: 120 };

const entrySchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  songId: v.pipe(v.string(), v.uuid()),
  keyOverride: v.nullable(storedKeySchema),
  capoOverride: v.nullable(integerWithin(CAPO_FRET)),
});

export const setlistSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: textWithin(SETLIST_NAME_LENGTH),
  venue: textWithin(VENUE_LENGTH),
  /** A calendar day, the same in every time zone. */
  date: v.nullable(v.pipe(v.string(), v.isoDate())),
  /** In running order. They live in their setlist's document, so one save changes them all or none. */
  entries: v.array(entrySchema),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type SetlistEntry = v.InferOutput<typeof entrySchema>;
export type Setlist = v.InferOutput<typeof setlistSchema>;
