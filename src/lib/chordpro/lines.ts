/** What ends a line of a song's text. */
export const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export const NO_SYMBOL = -1;
export const BOLD = 1;
export const ITALIC = 2;
export const HIGHLIGHT = 4;

/** Where a symbol is typed in the song's stored text, without its brackets: `body.slice(start, end)`. */
export interface SourcePlace {
  start: number;
  end: number;
  /** It stands in a row of chords, whose columns say which syllable each belongs to. */
  aboveWords: boolean;
}

/** A run of text, and the chord or mark that starts with it. */
export interface Segment {
  /** An index into `Chart.symbols`, or NO_SYMBOL. */
  symbol: number;
  /** May be empty. Outside tabs its only white space is the plain space. */
  text: string;
  /** BOLD, ITALIC and HIGHLIGHT, as bits. */
  style: number;
  /** Absent where there is no symbol, and on a key change. */
  source?: SourcePlace;
  /** The column of its line at which its symbol, or else its text, is typed. */
  column?: number;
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
 * - `rule`: a line of dashes or asterisks. It has no segments.
 * - `gap`: the space between stanzas. Never first, last or twice in a row.
 */
export type LineKind = "sung" | "bars" | "comment" | "label" | "tab" | "key" | "rule" | "gap";

export interface ChartLine {
  kind: LineKind;
  segments: Segment[];
  inChorus: boolean;
  /** On a label that the app supplies. Segments beside it hold its number, as in "Verse 2". */
  section: SectionKind | null;
  /** Its line in the stored text, counted from 0. Words under a row of chords give the row's line. */
  sourceLine: number;
  /** The index of the key region that it is written in. */
  region?: number;
}

export function chartLine(
  kind: LineKind,
  segments: Segment[],
  sourceLine = 0,
  region = 0,
): ChartLine {
  return { kind, segments, inChorus: false, section: null, sourceLine, region };
}

export function textSegment(text: string): Segment {
  return { symbol: NO_SYMBOL, text, style: 0, source: undefined };
}

/** The joined text of a line's segments, a row's cells or a symbol's pieces. */
export function textOf(parts: { text: string }[]): string {
  return parts.reduce((text, part) => text + part.text, "");
}

/** The same lines with each symbol replaced. */
export function mapSymbols(lines: ChartLine[], replace: (symbol: number) => number): ChartLine[] {
  return lines.map((line) => ({
    ...line,
    segments: line.segments.map((segment) =>
      segment.symbol === NO_SYMBOL ? segment : { ...segment, symbol: replace(segment.symbol) },
    ),
  }));
}
