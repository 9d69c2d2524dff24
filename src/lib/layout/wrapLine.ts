import { breakPointsOf, LINE_START, widthBetween, type BreakPoint } from "./breakPoints";
import { endOfInk } from "./breakRules";
import { textCell, type MeasuredLine } from "./measureLine";
import { breakCost, phrasingOf } from "./phrasing";
import type { Cell, TextPart } from "./rows";
import type { RowStyle } from "./rowStyle";

/** The indent of a row that starts at a point. A long word gives it up to stay whole. */
function indentAt(points: BreakPoint[], from: number, style: RowStyle): number {
  if (from === 0) return 0;
  const firstWord = widthBetween(points[from] as BreakPoint, points[from + 1] as BreakPoint);
  return firstWord + style.continuationIndent > style.room ? 0 : style.continuationIndent;
}

function fitsRow(points: BreakPoint[], from: number, to: number, style: RowStyle): boolean {
  const width = widthBetween(points[from] as BreakPoint, points[to] as BreakPoint);
  if (width > style.room) return to === from + 1;
  return width + style.continuationIndent <= style.room || indentAt(points, from, style) === 0;
}

/** Fills rows from the line's end. Gives the earliest point that each row can start at, last row first. */
function earliestStarts(points: BreakPoint[], style: RowStyle): number[] {
  const starts: number[] = [];
  let to = points.length - 1;
  while (!fitsRow(points, 0, to, style)) {
    let from = to - 1;
    while (fitsRow(points, from - 1, to, style)) from--;
    starts.push(from);
    to = from;
  }
  return starts;
}

/**
 * The indexes of the points where the rows end. The rows are as few as can be, and each ends where
 * a singer breathes, or else at an even share of what is left.
 */
function breakByPhrases(line: MeasuredLine, points: BreakPoint[], style: RowStyle): number[] {
  const last = points.length - 1;
  const earliest = earliestStarts(points, style);
  const phrasing = phrasingOf(line);
  const ends: number[] = [];
  let from = 0;
  for (let rowsAfter = earliest.length; rowsAfter > 0 && from + 1 < last; rowsAfter--) {
    const start = points[from] as BreakPoint;
    const share = widthBetween(start, points[last] as BreakPoint) / (rowsAfter + 1);
    const room = style.room - indentAt(points, from, style);
    let least = Infinity;
    let best = Math.max(from + 1, earliest[rowsAfter - 1] as number);
    for (let to = best; to < last; to++) {
      const point = points[to] as BreakPoint;
      const width = widthBetween(start, point);
      if (width > room) break;
      const unevenness = Math.abs(width - share) / (2 * share);
      const cost = unevenness + breakCost(phrasing, point.cell, point.offset);
      if (cost < least) [best, least] = [to, cost];
    }
    ends.push(best);
    from = best;
  }
  ends.push(last);
  return ends;
}

/** The indexes of the points between bars: after "| " where there is one, else before "|". */
function barEnds({ text, cells }: MeasuredLine, points: BreakPoint[]): number[] {
  const isChord = ({ symbol }: Cell): boolean => !!symbol?.chordShapes.length;
  const [firstChord, lastChord] = [cells.findIndex(isChord), cells.findLastIndex(isChord)];
  const after: number[] = [];
  const before: number[] = [];
  points.forEach(({ cell, offset }, index) => {
    if (cell < firstChord || cell >= lastChord) return;
    const { start, symbol } = cells[cell] as Cell;
    const next = cells[cell + 1] as Cell;
    const end = endOfInk(text, start, offset);
    if (end > start ? text.charAt(end - 1) === "|" : symbol?.text.endsWith("|")) after.push(index);
    else if (text.charAt(offset) === "|" && !(next.start === offset && next.symbol))
      before.push(index);
  });
  return [...(after.length >= before.length ? after : before), points.length - 1];
}

/**
 * The same number of bars in each row: eight go 4 + 4 or 2 + 2 + 2 + 2, and five go 3 + 2. Null
 * for a line with no bars, or with one that is wider than a row.
 */
function breakByBars(line: MeasuredLine, points: BreakPoint[], style: RowStyle): number[] | null {
  const bars = barEnds(line, points);
  const rowsOf = (count: number): number[] =>
    bars.filter((_, index) => (index + 1) % count === 0 || index === bars.length - 1);
  const allFit = (ends: number[]): boolean =>
    ends.every((to, index) => fitsRow(points, ends[index - 1] ?? 0, to, style));

  let most = bars.findLastIndex((to) => fitsRow(points, 0, to, style)) + 1;
  while (most > 0 && !allFit(rowsOf(most))) most--;
  if (most === 0) return null;
  const evenly = Math.ceil(bars.length / Math.ceil(bars.length / most));
  const equal = [evenly, evenly - 1].find((count) => count > 1 && bars.length % count === 0);
  const ends = rowsOf(equal ?? evenly);
  return allFit(ends) ? ends : rowsOf(most);
}

/** The row of the cells from a point up to the index `end`. */
function rowFrom(cells: Cell[], from: BreakPoint, end: number, indent: number): TextPart {
  const { cell } = from;
  const own = cells.slice(from.partsCell ? cell : cell + 1, end);
  return {
    cells: own,
    indent,
    offset: cell + 1 + from.offset,
    hasSymbol: own.some(({ symbol }) => symbol !== null),
    hasText: own.some(({ text }) => text.trim() !== ""),
  };
}

/** Takes a row's cells from the line, and leaves there the rest of a cell that the row's end parts. */
function takeRow(cells: Cell[], from: BreakPoint, to: BreakPoint, indent: number): TextPart {
  const { cell, offset, wordsEnd, hyphenWidth } = to;
  const last = cells[cell] as Cell;
  const { text, start, symbolWidth } = last;
  const taken = from.cell === cell ? from.wordsResume : 0;
  const restWidth = last.textWidth + taken - to.wordsResume;
  const wordsWidth = wordsEnd > taken ? wordsEnd - taken : 0;
  last.text = text.slice(0, offset - start).trimEnd();
  last.textWidth = wordsWidth - hyphenWidth;
  last.width = wordsWidth > symbolWidth ? wordsWidth : symbolWidth;
  last.hyphen = hyphenWidth > 0;
  const row = rowFrom(cells, from, cell + 1, indent);
  if (to.partsCell) {
    const rest = textCell(last.segment, text.slice(offset - start), offset, last.face, restWidth);
    if (last.highlighted) rest.highlighted = true;
    cells[cell] = rest;
  }
  return row;
}

/** Breaks a line into the rows that it needs, and uses its cells up. */
export function wrapLine(line: MeasuredLine, style: RowStyle): TextPart[] {
  if (line.width <= style.room) return [rowFrom(line.cells, LINE_START, line.cells.length, 0)];
  const hasBars = style.kind === "bars" || line.text.includes("|") || line.wordsEnd === 0;
  const points = breakPointsOf(line, style);
  const ends =
    (hasBars ? breakByBars(line, points, style) : null) ?? breakByPhrases(line, points, style);
  return ends.map((to, index) => {
    const from = ends[index - 1] ?? 0;
    const indent = indentAt(points, from, style);
    return takeRow(line.cells, points[from] as BreakPoint, points[to] as BreakPoint, indent);
  });
}
