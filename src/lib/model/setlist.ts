import * as v from "valibot";
import { descentSchema } from "./descent";
import {
  CAPO_FRET,
  integerWithin,
  NOTE_LENGTH,
  sectionOrderSchema,
  storedKeySchema,
  textWithin,
  timestampSchema,
  TITLE_LENGTH,
  uuidSchema,
  type Range,
} from "./song";

/** An empty name is shown as "untitled", in the language in force. */
export const SETLIST_NAME_LENGTH: Range = { min: 0, max: 80 };
export const VENUE_LENGTH: Range = { min: 0, max: 120 };
/** A sent entry holds the sender's note on the song beside its own. */
export const ENTRY_NOTE_LENGTH: Range = { min: 0, max: 3 * NOTE_LENGTH.max };
export const BREAK_NAME_LENGTH: Range = { min: 0, max: 80 };
export const BREAK_MINUTES: Range = { min: 1, max: 240 };

/** "2027-02-30" has the form of a day, and is none. */
function isRealDay(day: string): boolean {
  return new Date(`${day}T00:00:00Z`).getUTCDate() === Number(day.slice(-2));
}

/** A calendar day, the same in every time zone. */
export const daySchema = v.pipe(v.string(), v.isoDate(), v.check(isRealDay));

export const entrySchema = v.object({
  kind: v.literal("song"),
  id: uuidSchema,
  songId: uuidSchema,
  keyOverride: v.nullable(storedKeySchema),
  /** The key that sounded when the user picked it. A later transpose of the song moves the entry away from it. */
  pickedKey: v.nullable(storedKeySchema),
  capoOverride: v.nullable(integerWithin(CAPO_FRET)),
  /** Null for the song's own order. Empty for the text's, even if the song is arranged. */
  order: v.nullable(sectionOrderSchema),
  note: textWithin(ENTRY_NOTE_LENGTH),
  /** The song runs straight on into the next one. */
  segue: v.optional(v.boolean(), false),
  /** The title of a song that an imported set named and its file lacked. */
  missingTitle: v.optional(textWithin(TITLE_LENGTH)),
});

const breakSchema = v.object({
  kind: v.literal("break"),
  id: uuidSchema,
  name: textWithin(BREAK_NAME_LENGTH),
  minutes: v.nullable(integerWithin(BREAK_MINUTES)),
});

export const setlistSchema = v.object({
  id: uuidSchema,
  name: textWithin(SETLIST_NAME_LENGTH),
  venue: textWithin(VENUE_LENGTH),
  date: v.nullable(daySchema),
  /** In running order. They live in their setlist's document, so one save changes them all or none. */
  entries: v.array(v.variant("kind", [entrySchema, breakSchema])),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  descent: v.optional(descentSchema),
});

export type SetlistEntry = v.InferOutput<typeof entrySchema>;
export type SetBreak = v.InferOutput<typeof breakSchema>;
export type SetlistItem = SetlistEntry | SetBreak;
export type Setlist = v.InferOutput<typeof setlistSchema>;

/** The running order with one entry taken out and put back at `position`, counted from 0. */
export function withEntryAt(
  entries: SetlistItem[],
  entryId: string,
  position: number,
): SetlistItem[] {
  const moved = entries.filter((entry) => entry.id === entryId);
  const others = entries.filter((entry) => entry.id !== entryId);
  const cut = Math.max(0, position);
  return [...others.slice(0, cut), ...moved, ...others.slice(cut)];
}

/** An entry that plays a song as the song itself is set. */
export function plainEntry(id: string, songId: string): SetlistEntry {
  const overrides = { keyOverride: null, pickedKey: null, capoOverride: null, order: null };
  return { kind: "song", id, songId, ...overrides, note: "", segue: false };
}

/** A running order without its breaks. */
export function songEntries(items: SetlistItem[]): SetlistEntry[] {
  return items.filter((item) => item.kind === "song");
}
