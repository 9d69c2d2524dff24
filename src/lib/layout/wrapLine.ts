import { mayBreakAt, SPACE, splitsWord } from "./breaks";
import { endRow, fillRow, type Cursor, type Type } from "./fillRow";
import type { MeasuredLine, Span } from "./measureLine";
import { CONTINUATION_INDENT } from "./proportions";
import type { Cell } from "./rows";

const LINE_START: Cursor = { span: 0, offset: 0 };

/** The cells of one row, its indent, and how far into its line it starts. */
export interface Run {
  cells: Cell[];
  indent: number;
  offset: number;
}

/** Whether a row may start at a point. */
type BreakRule = (line: MeasuredLine, span: number, offset: number) => boolean;

/** A chord that stands between words may start a row, as may a word. */
const betweenWords: BreakRule = ({ text, spans }, span, offset) => {
  if (mayBreakAt(text, offset)) return true;
  const { start, symbol } = spans[span] as Span;
  if (offset !== start || !symbol) return false;
  const afterGap = spans[span - 1]?.start === start || text.charCodeAt(start - 1) === SPACE;
  return afterGap && (start === 0 || start === text.length || text.charCodeAt(start) === SPACE);
};

/** With no chord between the bar and the break. */
const afterBar: BreakRule = ({ text, spans }, span, offset) => {
  const startsSpan = offset === spans[span]?.start;
  if (!startsSpan && text.charCodeAt(offset) === SPACE) return false;
  const since = spans[startsSpan ? span - 1 : span]?.start ?? 0;
  return /\| +$/.test(text.slice(Math.max(since, offset - 4), offset));
};

const afterSpace: BreakRule = ({ text }, _span, offset) => text.charCodeAt(offset - 1) === SPACE;

/** The last point up to `limit` where a row that began at `from` may end. */
function lastBreak(
  line: MeasuredLine,
  from: Cursor,
  limit: Cursor,
  rule: BreakRule,
): Cursor | null {
  let { span, offset } = limit;
  while (span > from.span || offset > from.offset) {
    if (rule(line, span, offset)) return { span, offset };
    if (offset === (line.spans[span] as Span).start) span--;
    if (offset > (line.spans[span] as Span).start) offset--;
  }
  return null;
}

/** Chords after the last word take that word along: alone, they would seem to start the next line. */
const beforeWords: BreakRule = (line, span, offset) =>
  offset < line.wordsEnd && betweenWords(line, span, offset);

/** The best place up to `limit` to end a row, if there is one that parts no word. */
function chooseBreak(
  line: MeasuredLine,
  from: Cursor,
  limit: Cursor,
  byBars: boolean,
): Cursor | null {
  const onlyChordsLeft = limit.offset >= line.wordsEnd && from.offset < line.wordsEnd;
  return (
    (byBars ? lastBreak(line, from, limit, afterBar) : null) ??
    (onlyChordsLeft ? lastBreak(line, from, limit, beforeWords) : null) ??
    lastBreak(line, from, limit, betweenWords)
  );
}

/** Breaks a word that is wider than the row, leaving room for a hyphen. */
function breakInsideWord(
  line: MeasuredLine,
  from: Cursor,
  room: number,
  type: Type,
  cells: Cell[],
): Cursor {
  cells.length = 0;
  let end = fillRow(line, from, room - type.hyphenWidth, type, cells) ?? from;
  if (end.span === from.span && end.offset === from.offset) {
    const { end: spanEnd } = line.spans[from.span] as Span;
    const offset = Math.min(from.offset + 1, spanEnd);
    end = { span: offset === spanEnd ? from.span + 1 : from.span, offset };
  }
  endRow(line, from, end, type, cells);
  const last = cells[cells.length - 1] as Cell;
  last.hyphen = splitsWord(line.text, end.offset);
  if (last.hyphen) last.width = Math.max(last.width, last.textWidth + type.hyphenWidth);
  return end;
}

/** Breaks a line into rows no wider than `room`. With `byBars`, after a bar where it can. */
export function wrapLine(line: MeasuredLine, room: number, type: Type, byBars: boolean): Run[] {
  const lineEnd: Cursor = { span: line.spans.length, offset: line.text.length };
  const runs: Run[] = [];
  let from = LINE_START;
  let indent = 0;
  while (from.span < lineEnd.span) {
    const cells: Cell[] = [];
    const limit = fillRow(line, from, room - indent, type, cells);
    let end = limit
      ? (chooseBreak(line, from, limit, byBars) ??
        (indent === 0 ? lastBreak(line, from, limit, afterSpace) : null))
      : lineEnd;
    if (!end && indent > 0) {
      // A long word gives up its indent before it gives up being whole.
      indent = 0;
      continue;
    }
    if (!end) end = breakInsideWord(line, from, room, type, cells);
    else if (limit || line.wordsEnd < line.text.length) endRow(line, from, end, type, cells);
    runs.push({ cells, indent, offset: from.span + from.offset });
    from = end;
    indent = type.size * CONTINUATION_INDENT;
  }
  return runs;
}
