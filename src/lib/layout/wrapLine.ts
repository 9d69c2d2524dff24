import { SPACE, splitsWord } from "./breaks";
import { endAt, restOf, type MeasuredLine, type Type } from "./cells";
import { breakAtAnySpace, chooseBreak, type Cursor } from "./chooseBreak";
import type { Cell } from "./rows";

/** The cells of one row, its indent, and how far into its line it starts. */
export interface Run {
  cells: Cell[];
  indent: number;
  offset: number;
}

/** The first point that does not fit a row that starts with the cell `first`, if there is one. */
function findLimit(line: MeasuredLine, first: number, room: number, size: number): Cursor | null {
  const { text, cells, edges } = line;
  let left = room;
  for (let cell = first; cell < cells.length; cell++) {
    const { symbolWidth, textWidth, width, start, text: own } = cells[cell] as Cell;
    if (symbolWidth > left) return { cell, offset: start };
    if (textWidth > left) {
      const end = start + own.length;
      const reach = (edges[start] as number) + (((left * 1000) / size) | 0);
      let offset = start;
      while (offset < end && (edges[offset + 1] as number) <= reach) offset++;
      while (offset < end && text.charCodeAt(offset) === SPACE) offset++;
      if (offset < end) return { cell, offset };
    }
    left -= width;
  }
  return null;
}

/** Where to break a word that is wider than the row, leaving room for a hyphen. */
function insideWord(line: MeasuredLine, first: number, type: Type): Cursor {
  const limit = findLimit(line, first, type.room - type.hyphenWidth, type.size);
  const { start, text } = line.cells[first] as Cell;
  if (limit && (limit.cell > first || limit.offset > start)) return limit;
  return text.length > 1
    ? { cell: first, offset: start + 1 }
    : { cell: first + 1, offset: start + text.length };
}

/** Takes the cells from `first` up to `end` as a row, and leaves the rest of a cell that it parts. */
function takeRow(line: MeasuredLine, first: number, end: Cursor, size: number): Cell[] {
  const { cells } = line;
  const parted = cells[end.cell];
  const parts = parted !== undefined && end.offset > parted.start;
  const row = cells.slice(first, parts ? end.cell + 1 : end.cell);
  if (parts) cells[end.cell] = restOf(parted, end.offset, line, size);
  endAt(row[row.length - 1] as Cell, end.offset, line, size);
  return row;
}

function hyphenate(cell: Cell, { hyphenWidth }: Type): void {
  cell.hyphen = true;
  cell.width = Math.max(cell.width, cell.textWidth + hyphenWidth);
}

/** Breaks a line into rows. With `byBars`, after a bar where it can. */
export function wrapLine(line: MeasuredLine, type: Type, byBars: boolean): Run[] {
  const { text, cells } = line;
  const runs: Run[] = [];
  let first = 0;
  let indent = 0;
  while (first < cells.length) {
    const offset = first + (cells[first] as Cell).start;
    const limit = findLimit(line, first, type.room - indent, type.size);
    if (!limit) {
      if (line.wordsEnd < text.length)
        endAt(cells[cells.length - 1] as Cell, text.length, line, type.size);
      runs.push({ cells: first === 0 ? cells : cells.slice(first), indent, offset });
      break;
    }
    const chosen = chooseBreak(line, first, limit, byBars);
    if (!chosen && indent > 0) {
      // A long word gives up its indent before it gives up being whole.
      indent = 0;
      continue;
    }
    const end = chosen ?? breakAtAnySpace(line, first, limit) ?? insideWord(line, first, type);
    const row = takeRow(line, first, end, type.size);
    if (!chosen && splitsWord(text, end.offset)) hyphenate(row[row.length - 1] as Cell, type);
    runs.push({ cells: row, indent, offset });
    first = end.cell;
    indent = type.continuationIndent;
  }
  return runs;
}
