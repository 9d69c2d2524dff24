import * as v from "valibot";

export interface Range {
  min: number;
  max: number;
}

export const TITLE_LENGTH: Range = { min: 1, max: 120 };
export const ARTIST_LENGTH: Range = { min: 0, max: 120 };
export const TEMPO_BPM: Range = { min: 20, max: 300 };
export const DURATION_SEC: Range = { min: 10, max: 3600 };
export const CAPO_FRET: Range = { min: 0, max: 11 };
export const MAX_BODY_BYTES = 100 * 1024;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function textWithin({ min, max }: Range): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(min), v.maxLength(max));
}

export function integerWithin({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** A key as it is stored: English letters and ASCII signs, such as "G" or "Bbm". */
export const storedKeySchema = v.pipe(v.string(), v.regex(/^[A-G][#b]?m?$/));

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
  /** A bare B in the text is B flat. */
  germanNames: v.boolean(),
});

export const songSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  ...songFieldsSchema.entries,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** What an import or the editor supplies. */
export type SongFields = v.InferOutput<typeof songFieldsSchema>;
export type Song = v.InferOutput<typeof songSchema>;
