import type { CapoDisplay, NamingSystem, Spelling } from "@/lib/settings/settings";

export const NO_SYMBOL = -1;
export const BOLD = 1;
export const ITALIC = 2;

/** A run of text, and the chord or mark that starts with it. */
export interface Segment {
  /** An index into `Chart.symbols`, or NO_SYMBOL. */
  symbol: number;
  /** May be empty. Outside tabs its only white space is the plain space. */
  text: string;
  /** BOLD and ITALIC, as bits. */
  style: number;
}

/** The sections that the app names itself, in the user's language, when the text gives no label. */
export type SectionKind = "chorus" | "verse" | "bridge";

/**
 * - `sung`: each symbol is drawn above its text. Plain lyrics and lines of chords alone are sung too.
 * - `bars`: a grid or bar line. Each symbol is drawn in the line, before its text.
 * - `comment`: in italics, with symbols in the line.
 * - `label`: a section's name, with symbols in the line. It has no segments when `section` names it.
 * - `tab`: a whole tablature block, one segment a line, with no symbols.
 * - `key`: a key change. Its one segment's symbol is the new sounding key's name.
 * - `gap`: the space between stanzas. Never first, last or twice in a row.
 */
export type LineKind = "sung" | "bars" | "comment" | "label" | "tab" | "key" | "gap";

export interface ChartLine {
  kind: LineKind;
  segments: Segment[];
  inChorus: boolean;
  /** On a label that the app supplies. Segments beside it hold its number, as in "Verse 2". */
  section: SectionKind | null;
}

/**
 * - `chord`: a chord's name, or the part of it that stands on the baseline.
 * - `raised`: the suffix of a Nashville number.
 * - `sounding`: the sounding chord beside its shape, drawn smaller.
 * - `mark`: an annotation, N.C., a repeat or a bar line.
 * - `stuck`: looks like a chord, cannot be read, and so was left behind when the chart moved.
 */
export type PieceRole = "chord" | "raised" | "sounding" | "mark" | "stuck";

export interface SymbolPiece {
  role: PieceRole;
  text: string;
}

/** A chord as the fingers make it, whatever names the screen uses. */
export interface Grip {
  /** Pitch classes, with C as 0. */
  root: number;
  bass: number | null;
  /** As typed, in half-width characters, with an "m" put first for a lowercase minor. */
  suffix: string;
  /** The shape's name and the sounding chord's name, as the screen spells them. */
  name: string;
  soundsAs: string;
}

/** What one bracket, or one chord of an unbracketed line, is drawn as. */
export interface ChartSymbol {
  /** All the pieces' text, joined. */
  text: string;
  pieces: SymbolPiece[];
  /** One for each chord in it. */
  grips: Grip[];
  /** How many times the chart shows it. */
  uses: number;
  /** It only flags a stretch of the text, which had no brackets, as a possible chord. */
  bare?: boolean;
}

/** A `{define}` from the song's text. */
export interface OwnFingering {
  root: number;
  bass: number | null;
  suffix: string;
  baseFret: number;
  /** From the lowest string: -1 is muted, 0 is open, 1 is `baseFret`. */
  frets: number[];
  fingers: number[] | null;
}

/** How the user wants chords named. */
export interface Notation {
  spelling: Spelling;
  names: NamingSystem;
  capoDisplay: CapoDisplay;
}

/**
 * A song in the key and capo in force. `lines` belongs to the parsed song and is the same array in
 * every key, so a key change costs one step for each distinct chord, however long the song is.
 */
export interface Chart {
  lines: ChartLine[];
  symbols: ChartSymbol[];
  /** The chords shown differ in pitch from the text's, so its tabs no longer match them. */
  shifted: boolean;
  fingerings: OwnFingering[];
}
