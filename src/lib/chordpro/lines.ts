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
