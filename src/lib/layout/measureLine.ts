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

/** Puts a symbol over a cell. One that is wider than a row is set smaller. */
function attachSymbol(cell: Cell, symbol: ChartSymbol, width: number, style: RowStyle): void {
  const widest = style.room - style.hyphenWidth;
  cell.symbol = symbol;
  cell.symbolSize = width > widest ? Math.floor((style.size * widest) / width) : style.size;
  cell.symbolWidth = width > widest ? widest : width;
  if (cell.symbolWidth > cell.width) cell.width = cell.symbolWidth;
}

/** Adds a cell whose symbols stand before its text: in the line, or as the words of a long remark. */
function addWithSymbolsApart(
  cells: Cell[],
  cell: Cell,
  symbols: ChartSymbol[],
  style: RowStyle,
): void {
  symbols.forEach((symbol, index) => {
    const overText = !style.inline && index === symbols.length - 1;
    const under = overText ? cell : textCell(cell.segment, "", cell.start, cell.face, 0);
    attachSymbol(under, symbol, toPixels(symbolWidth(symbol, style.measurer), style.size), style);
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

/** `symbolWidths` holds the width of each of `symbols`, in thousandths of an em. */
export function measureLine(
  segments: Segment[],
  symbols: ChartSymbol[],
  symbolWidths: number[],
  style: RowStyle,
): MeasuredLine {
  const { size, emphasis, inline, symbolGap, measurer } = style;
  const widest = style.room - style.hyphenWidth;
  let text = "";
  for (let index = 0; index < segments.length; index++) text += (segments[index] as Segment).text;
  const japanese = hasJapanese(text);
  const cells: Cell[] = [];
  let face = faceFor(emphasis, japanese);
  let widths = measurer(face);
  let faceBits = 0;
  let offset = 0;

  for (let index = 0; index < segments.length; index++) {
    const { symbol, text: own, style: bits } = segments[index] as Segment;
    if (bits !== faceBits) {
      faceBits = bits;
      face = faceFor(emphasis | bits, japanese);
      widths = measurer(face);
    }
    const start = offset;
    const end = start + own.length;
    let distance = 0;
    while (offset < end) distance += widths[text.charCodeAt(offset++)] as number;
    const cell = textCell(index, own, start, face, toPixels(distance, size));
    if (bits & HIGHLIGHT) cell.highlighted = true;
    if (symbol !== NO_SYMBOL) {
      const whole = symbols[symbol] as ChartSymbol;
      const width = toPixels(symbolWidths[symbol] as number, size);
      if (inline || width > widest) {
        addWithSymbolsApart(cells, cell, width > widest ? wordsOf(whole) : [whole], style);
        continue;
      }
      attachSymbol(cell, whole, width, style);
    }
    cells.push(cell);
  }

  let width = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index] as Cell;
    if (cell.symbol && cell.symbolWidth + symbolGap > cell.textWidth && index + 1 < cells.length) {
      makeRoom(cell, cells[index + 1] as Cell, text, style);
    }
    width += cell.width;
  }
  return { text, wordsEnd: text.trimEnd().length, japanese, cells, width };
}
