import * as v from "valibot";
import { descentSchema } from "./descent";
import { timingSchema } from "./timing";

export interface Range {
  min: number;
  max: number;
}

export const TITLE_LENGTH: Range = { min: 1, max: 120 };
export const ARTIST_LENGTH: Range = { min: 0, max: 120 };
export const TEMPO_BPM: Range = { min: 20, max: 300 };
export const DURATION_SEC: Range = { min: 10, max: 3600 };
export const CAPO_FRET: Range = { min: 0, max: 11 };
const TUNED_DOWN: Range = { min: 0, max: 2 };
export const NOTE_LENGTH: Range = { min: 0, max: 200 };
export const TAG_LENGTH: Range = { min: 1, max: 40 };
export const MAX_BODY_BYTES = 100 * 1024;

/** The song behind "Try a sample". Nothing about it is ever stored. */
export const SAMPLE_SONG_ID = "00000000-0000-4000-8000-000000000000";

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function textWithin({ min, max }: Range): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(min), v.maxLength(max));
}

export function integerWithin({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const uuidSchema = v.pipe(v.string(), v.uuid());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A key as it is stored: English letters and ASCII signs, such as "G" or "Bbm". */
export const storedKeySchema = v.pipe(v.string(), v.regex(/^[A-G][#b]?m?$/));

/** The ids of a song's sections, in the order played. An id may come more than once. */
export const sectionOrderSchema = v.array(v.string());

/** What the reader found in a song's text that decides its pitch, or its key's name. */
const readingSchema = v.object({
  /** The fret that the text states, or 0. */
  capo: integerWithin(CAPO_FRET),
  /** The `{transpose}` in force at the first chord. */
  transpose: v.pipe(v.number(), v.integer()),
  /** The semitones by which the text's tuning lowers its chords. */
  tunedDown: integerWithin(TUNED_DOWN),
  /** The key that the opening chords are written in. */
  key: v.nullable(storedKeySchema),
  /** The text names no key, or one that does not fit its chords. */
  keyGuessed: v.boolean(),
});

export type Reading = v.InferOutput<typeof readingSchema>;

export const songFieldsSchema = v.object({
  title: textWithin(TITLE_LENGTH),
  artist: textWithin(ARTIST_LENGTH),
  /** The key that the audience hears. */
  key: v.nullable(storedKeySchema),
  tempoBpm: v.nullable(integerWithin(TEMPO_BPM)),
  durationSec: v.nullable(integerWithin(DURATION_SEC)),
  defaultCapo: integerWithin(CAPO_FRET),
  body: v.pipe(v.string(), v.maxBytes(MAX_BODY_BYTES)),
  /** When the text names a capo: whether its chords are the shapes to finger or what sounds. */
  writtenChords: v.picklist(["shapes", "sounding"]),
  /** Whether a bare B in the text is B flat. Null until the text has been read. */
  germanNames: v.nullable(v.boolean()),
  /** Stored so that no later reader changes the song's key or shapes. Null until the text has been read. */
  reading: v.optional(v.nullable(readingSchema), null),
  /** The user has said that `key` is right, although the text or its chords suggest another. */
  keyConfirmed: v.boolean(),
  /** Null for the text's own order. */
  order: v.nullable(sectionOrderSchema),
  note: textWithin(NOTE_LENGTH),
  tags: v.optional(v.array(textWithin(TAG_LENGTH)), []),
  /** Null until the player keeps one. */
  timing: v.optional(v.nullable(timingSchema), null),
  /** What the player has said needs no look. Each names one doubt, so a new doubt is still listed. */
  dismissedDoubts: v.optional(v.array(v.string()), []),
});

export const songSchema = v.object({
  id: uuidSchema,
  ...songFieldsSchema.entries,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  descent: v.optional(descentSchema),
});

/** What an import or the editor supplies. */
export type SongFields = v.InferOutput<typeof songFieldsSchema>;
export type Song = v.InferOutput<typeof songSchema>;

export function asClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export type SongDetails = Omit<SongFields, "body">;

export const BLANK_DETAILS: SongDetails = {
  title: "",
  artist: "",
  key: null,
  tempoBpm: null,
  durationSec: null,
  defaultCapo: 0,
  writtenChords: "shapes",
  germanNames: null,
  reading: null,
  keyConfirmed: false,
  order: null,
  note: "",
  tags: [],
  timing: null,
  dismissedDoubts: [],
};

export function numberWithin({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
