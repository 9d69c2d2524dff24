import type { Chart, ChartSymbol } from "@/lib/chart/chart";
import type { LineKind, SectionKind, Segment } from "@/lib/chordpro/lines";
import type { Face } from "./faces";

/** A chord over the text that starts with it. Either may be missing. Lengths are in pixels. */
export interface Cell {
  /** An index into its line's segments. */
  segment: number;
  symbol: ChartSymbol | null;
  /** Less than the row's `size` only for a symbol that is wider than the screen. */
  symbolSize: number;
  symbolWidth: number;
  text: string;
  /** Where `text` starts in its line. */
  start: number;
  face: Face;
  highlighted: boolean;
  textWidth: number;
  /** From this cell's left edge to the next one's. */
  width: number;
  /** A hyphen stands in the gap after the text, because its word goes on. */
  hyphen: boolean;
}

/**
 * - `warning`: says that something in the line under it was not transposed.
 * - `tabChords`: the chords over a piece of a tab. Its `line` is the tab's, and they are in the line before.
 * - `folded`: stands for folded tabs.
 */
export type RowKind = LineKind | "warning" | "tabChords" | "folded";

/** A point in the song that means the same in every layout of it. */
export interface ChartPoint {
  /** An index into `Chart.lines`. */
  line: number;
  /** How far into that line, in characters and chords. A warning's rows count up to -1. */
  offset: number;
}

/** The cells that a line puts in one row, with their indent. */
export interface LinePart extends Pick<ChartPoint, "offset"> {
  cells: Cell[];
  indent: number;
}

/** A row of any line but a tab. It takes no height for the chords or the words that it lacks. */
export interface TextPart extends LinePart {
  hasSymbol: boolean;
  hasText: boolean;
}

/** A line's rows, and all that they were made from. */
export interface WrappedLine {
  kind: RowKind;
  inChorus: boolean;
  segments: Segment[];
  symbols: ChartSymbol[];
  parts: TextPart[];
}

/** One drawn row. In a tab, each cell is a line of its own. */
export interface Row extends ChartPoint, LinePart {
  kind: RowKind;
  inChorus: boolean;
  /** Its cells, and its indent, start at the column's right edge. */
  rightToLeft: boolean;
  /** From the top of the chart, as if it were one endless column. */
  top: number;
  /** With the space under it. */
  height: number;
  /** The font size. */
  size: number;
  /** The height of the chords above the text. At 0, symbols stand in the line, in cells of their own. */
  symbolHeight: number;
  /** The line height of the text. 0 in a row of chords alone. */
  textHeight: number;
}

/** The rows from the index `first` up to, and not including, `end`. */
export interface RowSpan {
  first: number;
  end: number;
}

/** The text that the app itself adds to a chart, in the user's language. */
export interface ChartWords {
  section: (kind: SectionKind, number: string) => string;
  keyChange: (key: string) => string;
  untransposed: (chords: string) => string;
  tabUntransposed: string;
  /** Only a chart with folded tabs needs it. */
  foldedTab?: string;
}

/** For a face, the width of each UTF-16 code unit, in thousandths of an em. */
export type Measurer = (face: Face) => Uint16Array;

export interface LayoutOptions {
  width: number;
  /** The lyrics' font size. */
  size: number;
  /** The pixels under each row, where they are not the usual ones for the size. */
  spacing?: number;
  /** A tab is set smaller, or cut between its lines, to be no taller than this. */
  tallestRow?: number;
  /** Labels, comments and tabs are set smaller than lyrics, but not below this. */
  smallestSize?: number;
  words: ChartWords;
  measurer: Measurer;
  /**
   * Keeps each line's rows by its words, so that a text being typed has only its changed lines
   * broken again. Give a new, empty one whenever another option changes.
   */
  wrappedLines?: Map<string, WrappedLine>;
}

/** A chart as one endless column, `width` wide. A screen or a page shows `columns` pieces of it. */
export interface ChartLayout extends LayoutOptions {
  chart: Chart;
  rows: Row[];
  height: number;
  columns: number;
}

/** Where a row's chords and words end, above the space that follows it. */
export function bottomOf({ kind, top, symbolHeight, textHeight, cells }: Row): number {
  return top + symbolHeight + textHeight * (kind === "tab" ? cells.length : 1);
}
