import { mayBreakAt, SPACE } from "./breaks";
import type { MeasuredLine } from "./cells";
import type { Cell } from "./rows";

/** A point in a line. At a cell's `start`, its symbol is still to come. */
export interface Cursor {
  cell: number;
  offset: number;
}

/** Whether a row may start at a point. */
type BreakRule = (line: MeasuredLine, cell: number, offset: number) => boolean;

/** A chord that stands between words may start a row, as may a word. */
const betweenWords: BreakRule = ({ text, cells }, cell, offset) => {
  if (mayBreakAt(text, offset)) return true;
  const { start, symbol } = cells[cell] as Cell;
  if (offset !== start || !symbol) return false;
  const afterGap = cells[cell - 1]?.start === start || text.charCodeAt(start - 1) === SPACE;
  return afterGap && (start === 0 || start === text.length || text.charCodeAt(start) === SPACE);
};

/** Chords after the last word take that word along: alone, they would seem to start the next line. */
const beforeWords: BreakRule = (line, cell, offset) =>
  offset < line.wordsEnd && betweenWords(line, cell, offset);

/** With no chord between the bar and the break. */
const afterBar: BreakRule = ({ text, cells }, cell, offset) => {
  const startsCell = offset === cells[cell]?.start;
  if (!startsCell && text.charCodeAt(offset) === SPACE) return false;
  const since = cells[startsCell ? cell - 1 : cell]?.start ?? 0;
  return /\| +$/.test(text.slice(Math.max(since, offset - 4), offset));
};

const afterSpace: BreakRule = ({ text }, _cell, offset) => text.charCodeAt(offset - 1) === SPACE;

/** The last point up to `limit` where a row that starts with the cell `first` may end. */
function lastBreak(
  line: MeasuredLine,
  first: number,
  limit: Cursor,
  rule: BreakRule,
): Cursor | null {
  const { cells } = line;
  let { cell, offset } = limit;
  let { start } = cells[cell] as Cell;
  while (cell > first || offset > start) {
    if (rule(line, cell, offset)) return { cell, offset };
    if (offset === start) ({ start } = cells[--cell] as Cell);
    if (offset > start) offset--;
  }
  return null;
}

/** The best place up to `limit` to end a row. With `byBars`, after a bar if there is one. */
export function chooseBreak(
  line: MeasuredLine,
  first: number,
  limit: Cursor,
  byBars: boolean,
): Cursor | null {
  const onlyChordsLeft = limit.offset >= line.wordsEnd;
  return (
    (byBars ? lastBreak(line, first, limit, afterBar) : null) ??
    (onlyChordsLeft ? lastBreak(line, first, limit, beforeWords) : null) ??
    lastBreak(line, first, limit, betweenWords)
  );
}

/** A break that the rules of punctuation forbid, which is still better than one inside a word. */
export function breakAtAnySpace(line: MeasuredLine, first: number, limit: Cursor): Cursor | null {
  return lastBreak(line, first, limit, afterSpace);
}
