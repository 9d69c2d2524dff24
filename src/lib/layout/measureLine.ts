import type { ChartSymbol } from "@/lib/chart/chart";
import { HIGHLIGHT, NO_SYMBOL, type Segment } from "@/lib/chordpro/lines";
import { splitsWord } from "./breakRules";
import { faceFor, hasJapanese, type Face } from "./faces";
import { toPixels } from "./measurer";
import type { Cell } from "./rows";
import type { RowStyle } from "./rowStyle";
import { symbolWidth, wordsOf } from "./symbols";

/** A line's cells as if it were one endless row. */
export interface MeasuredLine {
  text: string;
  /** Where `text` ends, but for spaces. */
  wordsEnd: number;
  /** For each offset in `text`, the width of all before it, in thousandths of an em. */
  edges: number[];
  japanese: boolean;
  cells: Cell[];
  width: number;
}

export function textCell(
  segment: number,
  text: string,
  start: number,
  face: Face,
  width: number,
): Cell {
  return {
    segment,
    symbol: null,
    symbolSize: 0,
    symbolWidth: 0,
    text,
    start,
    face,
    highlighted: false,
    textWidth: width,
    width,
    hyphen: false,
  };
}

function attachSymbol(cell: Cell, symbol: ChartSymbol, size: number, width: number): void {
  cell.symbol = symbol;
  cell.symbolSize = size;
  cell.symbolWidth = width;
  if (width > cell.width) cell.width = width;
}

/** Adds a cell whose symbol is wider than a row, word by word. A word that is still too wide is set smaller. */
function addWithLongSymbol(cells: Cell[], cell: Cell, whole: ChartSymbol, style: RowStyle): void {
  const { size, measurer, widestSymbol } = style;
  wordsOf(whole).forEach((word, index, words) => {
    const overText = !style.inline && index === words.length - 1;
    const under = overText ? cell : textCell(cell.segment, "", cell.start, cell.face, 0);
    const width = toPixels(symbolWidth(word, measurer), size);
    const fitting = Math.min(size, Math.floor((size * widestSymbol) / width));
    attachSymbol(under, word, fitting, Math.min(width, widestSymbol));
    cells.push(under);
  });
  if (cell.text !== "" && !cell.symbol) cells.push(cell);
}

/** Widens a cell whose chord would come too near the next cell. */
function makeRoom(cell: Cell, next: Cell, text: string, style: RowStyle): void {
  const wanted = cell.symbolWidth + style.symbolGap;
  if (style.inline) {
    if (next.symbol || /[^ ,.;:)]/.test(text.charAt(next.start))) cell.width = wanted;
  } else if (!splitsWord(text, next.start)) cell.width = wanted;
  else if (cell.symbolWidth + style.leastSymbolGap > cell.textWidth) {
    cell.hyphen = true;
    cell.width = Math.max(wanted, cell.textWidth + style.hyphenWidth);
  }
}

/** `text` is that of the segments. `symbolWidths` holds the width of each of `symbols`, in thousandths of an em. */
export function measureLine(
  text: string,
  segments: Segment[],
  symbols: ChartSymbol[],
  symbolWidths: number[],
  style: RowStyle,
): MeasuredLine {
  const { size, emphasis, inline, symbolGap, widestSymbol, measurer } = style;
  const count = segments.length;
  const japanese = hasJapanese(text);
  const edges = Array<number>(text.length + 1);
  const cells: Cell[] = [];
  let face = faceFor(emphasis, japanese);
  let widths = measurer(face);
  let faceBits = 0;
  let start = 0;
  let edge = (edges[0] = 0);

  for (let index = 0; index < count; index++) {
    const { symbol, text: own, style: bits } = segments[index] as Segment;
    if (bits !== faceBits) {
      faceBits = bits;
      face = faceFor(emphasis | bits, japanese);
      widths = measurer(face);
    }
    const end = start + own.length;
    const left = edge;
    for (let at = start; at < end; at++)
      edges[at + 1] = edge += widths[text.charCodeAt(at)] as number;
    const cell = textCell(index, own, start, face, toPixels(edge - left, size));
    if (bits & HIGHLIGHT) cell.highlighted = true;
    const whole = symbol === NO_SYMBOL ? undefined : symbols[symbol];
    const width = whole ? toPixels(symbolWidths[symbol] as number, size) : 0;
    if (!whole) cells.push(cell);
    else if (width > widestSymbol) addWithLongSymbol(cells, cell, whole, style);
    else {
      const under = inline ? textCell(index, "", start, face, 0) : cell;
      attachSymbol(under, whole, size, width);
      cells.push(under);
      if (inline && end > start) cells.push(cell);
    }
    start = end;
  }

  let width = 0;
  for (let index = 0, last = cells.length - 1; index <= last; index++) {
    const cell = cells[index] as Cell;
    if (index < last && cell.symbolWidth + symbolGap > cell.textWidth && cell.symbol)
      makeRoom(cell, cells[index + 1] as Cell, text, style);
    width += cell.width;
  }
  return { text, wordsEnd: text.trimEnd().length, edges, japanese, cells, width };
}
