import type { ChartSymbol } from "@/lib/chart/chart";
import type { LineKind, SectionKind } from "@/lib/chordpro/lines";
import type { Face } from "./faces";

/** A chord over the text that starts with it. Either may be missing. Lengths are in pixels. */
export interface Cell {
  symbol: ChartSymbol | null;
  /** Less than the row's `size` only for a symbol that is wider than the screen. */
  symbolSize: number;
  symbolWidth: number;
  text: string;
  /** Where `text` starts in its line. */
  start: number;
  face: Face;
  textWidth: number;
  /** From this cell's left edge to the next one's. */
  width: number;
  /** A hyphen stands in the gap after the text, because its word goes on. */
  hyphen: boolean;
}

/** A `note` says that something beside it was not transposed. */
export type RowKind = LineKind | "note";

/** A point in the song that means the same in every layout of it. */
export interface Place {
  /** An index into `Chart.lines`. */
  line: number;
  /** How far into that line: its characters and chords, or a tab's lines. */
  offset: number;
}

/** One drawn row. In a tab, each cell is a line of its own. */
export interface Row extends Place {
  kind: RowKind;
  inChorus: boolean;
  /** The left edge of the row's column, and the first cell's distance from it. */
  left: number;
  indent: number;
  top: number;
  height: number;
  /** The font size. */
  size: number;
  /** The height of the chords above the text. At 0, symbols stand in the line, in cells of their own. */
  symbolHeight: number;
  /** The line height of the text. 0 in a row of chords alone. */
  textHeight: number;
  cells: Cell[];
}

export interface ChartLayout {
  rows: Row[];
  /** Of one column. */
  width: number;
  height: number;
  /** The lyrics' font size. */
  size: number;
  columns: number;
}

/** The text that the app itself adds to a chart, in the user's language. */
export interface ChartWords {
  section: (kind: SectionKind, number: string) => string;
  keyChange: (key: string) => string;
  untransposed: (chords: string) => string;
  tabUntransposed: string;
}

/** For a face, the width of each UTF-16 code unit, in thousandths of an em. */
export type Measurer = (face: Face) => Uint16Array;

export interface LayoutOptions {
  width: number;
  size: number;
  words: ChartWords;
  measurer: Measurer;
}
