export const SPELLINGS = ["key", "sharp", "flat"] as const;
export const NAMING_SYSTEMS = ["written", "letters", "german", "solfege", "nashville"] as const;
/** How one player reads the chart. `both` is the guitar's shapes with the sounding chords beside them. */
export const PARTS = ["guitar", "both", "sounding", "words", "bb", "eb"] as const;

export type Spelling = (typeof SPELLINGS)[number];
export type NamingSystem = (typeof NAMING_SYSTEMS)[number];
export type Part = (typeof PARTS)[number];

/** How the user wants chords named. */
export interface Notation {
  spelling: Spelling;
  names: NamingSystem;
  part: Part;
  /** The semitones by which the player's guitar is tuned down. Absent for standard tuning. */
  tunedDown?: number;
}
