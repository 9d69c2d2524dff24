export const FIELD_NAMES = ["title", "artist", "key", "tempo", "duration", "capo"] as const;
/** A `keyChange` names no key, but perhaps its semitones. A `capoChange` counts from the first capo. */
const CHANGES = ["transpose", "keyChange", "capoChange"] as const;
const DETAILS = ["tags", "subtitle", "composer", "copyright", "detail"] as const;
export const STATEMENT_NAMES = [...FIELD_NAMES, ...CHANGES, ...DETAILS, "flow", "define"] as const;

/** One thing that a directive or a header line says about the song. */
export interface Statement {
  name: (typeof STATEMENT_NAMES)[number];
  /** What the text calls it, as in "Original Key". */
  label: string;
  value: string;
}
