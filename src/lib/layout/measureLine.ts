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

/** Gives cells of their own to the symbols that stand in the line, or are wider than a row. */
function setSymbolsApart(joined: Cell[], style: RowStyle): Cell[] {
  const cells: Cell[] = [];
  joined.forEach((cell) => {
    const { segment, symbol, symbolWidth: width, text, start, face } = cell;
    const tooWide = width > style.widestSymbol;
    if (!symbol || !(tooWide || style.inline)) return void cells.push(cell);
    const words = textCell(segment, text, start, face, cell.textWidth);
    words.highlighted = cell.highlighted;
    if (tooWide) return addWithLongSymbol(cells, words, symbol, style);
    const alone = textCell(segment, "", start, face, 0);
    attachSymbol(alone, symbol, style.size, width);
    cells.push(alone);
    if (text !== "") cells.push(words);
  });
  return cells;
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

/** Keeps each chord clear of the next cell, and gives the line's width. */
function spaceCells(cells: Cell[], text: string, style: RowStyle): number {
  const { symbolGap } = style;
  const last = cells.length - 1;
  return cells.reduce((width, cell, index) => {
    if (index < last && cell.symbol && cell.symbolWidth + symbolGap > cell.textWidth)
      makeRoom(cell, cells[index + 1] as Cell, text, style);
    return width + cell.width;
  }, 0);
}

/** `text` is that of the segments. `symbolWidths` holds the width of each of `symbols`, in thousandths of an em. */
export function measureLine(
  text: string,
  segments: Segment[],
  symbols: ChartSymbol[],
  symbolWidths: number[],
  style: RowStyle,
): MeasuredLine {
  const { size, emphasis, measurer } = style;
  const japanese = hasJapanese(text);
  const edges = [0];
  let edge = 0;
  const joined = segments.map(({ symbol, text: own, style: bits }, index) => {
    const face = faceFor(emphasis | bits, japanese);
    const widths = measurer(face);
    const start = edges.length - 1;
    const left = edge;
    for (let at = 0; at < own.length; at++)
      edges[start + at + 1] = edge += widths[own.charCodeAt(at)] as number;
    const cell = textCell(index, own, start, face, toPixels(edge - left, size));
    cell.highlighted = (bits & HIGHLIGHT) !== 0;
    const drawn = symbol !== NO_SYMBOL && symbols[symbol];
    if (drawn) attachSymbol(cell, drawn, size, toPixels(symbolWidths[symbol] as number, size));
    return cell;
  });
  const cells = setSymbolsApart(joined, style);
  const width = spaceCells(cells, text, style);
  return { text, wordsEnd: text.trimEnd().length, edges, japanese, cells, width };
}
