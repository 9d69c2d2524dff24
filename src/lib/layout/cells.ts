import type { ChartSymbol } from "@/lib/chart/chart";
import { SPACE, splitsWord } from "./breaks";
import type { Face } from "./faces";
import type { Cell } from "./rows";

/** How a line is set. Lengths are in whole pixels, which an interpreter adds without allocating. */
export interface Type {
  size: number;
  /** BOLD and ITALIC bits for the whole line. */
  style: number;
  /** Symbols stand in the line, in cells of their own. */
  inline: boolean;
  /** The width of a row. */
  room: number;
  continuationIndent: number;
  hyphenWidth: number;
  symbolGap: number;
  leastSymbolGap: number;
}

/** A line's cells as if it were one endless row. Wrapping it uses them up. */
export interface MeasuredLine {
  text: string;
  /** Where `text` ends, but for spaces. */
  wordsEnd: number;
  cells: Cell[];
  /** The distance to each offset of `text`, in thousandths of an em. The next line overwrites it. */
  edges: Uint32Array;
}

export function toPixels(thousandths: number, size: number): number {
  return ((thousandths * size + 500) / 1000) | 0;
}

export function textCell(text: string, start: number, face: Face, width: number): Cell {
  return {
    symbol: null,
    symbolSize: 0,
    symbolWidth: 0,
    text,
    start,
    face,
    textWidth: width,
    width,
    hyphen: false,
  };
}

/** Puts a symbol over a cell. One that is wider than a row is set smaller. */
export function crown(cell: Cell, symbol: ChartSymbol, width: number, type: Type): void {
  const widest = type.room - type.hyphenWidth;
  cell.symbol = symbol;
  cell.symbolSize = width > widest ? Math.floor((type.size * widest) / width) : type.size;
  cell.symbolWidth = width > widest ? widest : width;
  if (cell.symbolWidth > cell.width) cell.width = cell.symbolWidth;
}

/** Widens a cell whose chord would come too near the next cell. */
export function makeRoom(cell: Cell, next: Cell, text: string, type: Type): void {
  const wanted = cell.symbolWidth + type.symbolGap;
  if (type.inline) {
    if (next.symbol || /[^ ,.;:)]/.test(text.charAt(next.start))) cell.width = wanted;
  } else if (!splitsWord(text, next.start)) cell.width = wanted;
  else if (cell.symbolWidth + type.leastSymbolGap > cell.textWidth) {
    cell.hyphen = true;
    cell.width = Math.max(wanted, cell.textWidth + type.hyphenWidth);
  }
}

/** What is left of a cell's text from `offset` on. */
export function restOf(cell: Cell, offset: number, { edges }: MeasuredLine, size: number): Cell {
  const end = cell.start + cell.text.length;
  const width = toPixels((edges[end] as number) - (edges[offset] as number), size);
  return textCell(cell.text.slice(offset - cell.start), offset, cell.face, width);
}

/** Makes a cell the last of its row: it stops at `offset`, with no space after its word or chord. */
export function endAt(
  cell: Cell,
  offset: number,
  { text, edges }: MeasuredLine,
  size: number,
): void {
  const { start, symbolWidth } = cell;
  let end = offset;
  while (end > start && text.charCodeAt(end - 1) === SPACE) end--;
  const width = toPixels((edges[end] as number) - (edges[start] as number), size);
  cell.text = text.slice(start, end);
  cell.textWidth = width;
  cell.width = symbolWidth > width ? symbolWidth : width;
  cell.hyphen = false;
}
