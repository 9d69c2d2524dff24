import { SPACE, splitsWord } from "./breaks";
import type { MeasuredLine, Span } from "./measureLine";
import { LEAST_SYMBOL_GAP, SYMBOL_GAP } from "./proportions";
import type { Cell } from "./rows";

/** A point in a line. At a span's `start`, its symbol is still to come. */
export interface Cursor {
  span: number;
  offset: number;
}

/** The type that a line is set in. Lengths are in pixels. */
export interface Type {
  size: number;
  hyphenWidth: number;
  widestEms: number;
  inline: boolean;
}

/** The cell for a span's text between two offsets, as the last in its row. */
function cellOf(line: MeasuredLine, span: Span, from: number, to: number, type: Type): Cell {
  const { size, widestEms } = type;
  const symbol = from === span.start ? span.symbol : null;
  const ems = symbol ? span.symbolEms : 0;
  const symbolSize = ems > widestEms ? (size * widestEms) / ems : size;
  const symbolWidth = ems * symbolSize;
  const textWidth = (((line.edges[to] as number) - (line.edges[from] as number)) * size) / 1000;
  return {
    symbol,
    symbolSize,
    symbolWidth,
    text: line.text.slice(from, to),
    face: span.face,
    textWidth,
    width: symbolWidth > textWidth ? symbolWidth : textWidth,
    hyphen: false,
  };
}

/** Widens a cell whose chord would come too near what follows it. */
function makeRoom(cell: Cell, text: string, next: Span, { size, hyphenWidth, inline }: Type): void {
  const wanted = cell.symbolWidth + size * SYMBOL_GAP;
  if (inline) {
    if (next.symbol || /[^ ,.;:)]/.test(text.charAt(next.start))) cell.width = wanted;
  } else if (!splitsWord(text, next.start)) cell.width = wanted;
  else if (cell.symbolWidth + size * LEAST_SYMBOL_GAP > cell.textWidth) {
    cell.hyphen = true;
    cell.width = Math.max(wanted, cell.textWidth + hyphenWidth);
  }
}

/** Adds cells from `from` for as long as they fit. Returns the first point that does not, if any. */
export function fillRow(
  line: MeasuredLine,
  from: Cursor,
  room: number,
  type: Type,
  cells: Cell[],
): Cursor | null {
  const { text, spans, edges } = line;
  const symbolGap = type.size * SYMBOL_GAP;
  let left = room;
  let start = from.offset;
  for (let index = from.span; index < spans.length; index++) {
    const span = spans[index] as Span;
    let end = span.end;
    const reach = (edges[start] as number) + (left * 1000) / type.size;
    if ((edges[end] as number) > reach) {
      end = start;
      while (end < span.end && (edges[end + 1] as number) <= reach) end++;
      while (end < span.end && text.charCodeAt(end) === SPACE) end++;
    }
    const cell = cellOf(line, span, start, end, type);
    if (cell.symbolWidth > left) return { span: index, offset: start };
    cells.push(cell);
    if (end < span.end) return { span: index, offset: end };
    if (cell.symbol && cell.symbolWidth + symbolGap > cell.textWidth) {
      const next = spans[index + 1];
      if (next) makeRoom(cell, text, next, type);
    }
    left -= cell.width;
    start = end;
  }
  return null;
}

/** Cuts a filled row back so that it ends before `end`, with no spaces after its last word. */
export function endRow(
  line: MeasuredLine,
  from: Cursor,
  end: Cursor,
  type: Type,
  cells: Cell[],
): void {
  const last = end.offset === (line.spans[end.span]?.start ?? end.offset) ? end.span - 1 : end.span;
  const span = line.spans[last] as Span;
  const start = last === from.span ? from.offset : span.start;
  let stop = end.offset;
  while (stop > start && line.text.charCodeAt(stop - 1) === SPACE) stop--;
  cells.length = last - from.span;
  cells.push(cellOf(line, span, start, stop, type));
}
