import { breakPointsOf, widthBetween, type BreakPoint } from "./breakPoints";
import type { MeasuredLine } from "./measureLine";
import { breakCost, lastButOneWord } from "./phrasing";
import type { Cell, LinePart } from "./rows";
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
 * a singer breathes, or else where it takes an even share of what is left.
 */
function breakByPhrases(line: MeasuredLine, points: BreakPoint[], style: RowStyle): number[] {
  const last = points.length - 1;
  const earliest = earliestStarts(points, style);
  const lastPair = lastButOneWord(line);
  const ends: number[] = [];
  let from = 0;
  for (let rowsAfter = earliest.length; rowsAfter > 0 && from + 1 < last; rowsAfter--) {
    const start = points[from] as BreakPoint;
    const share = widthBetween(start, points[last] as BreakPoint) / (rowsAfter + 1);
    let best = Math.max(from + 1, earliest[rowsAfter - 1] as number);
    let least = Infinity;
    for (let to = best; to < last && fitsRow(points, from, to, style); to++) {
      const point = points[to] as BreakPoint;
      const unevenness = Math.abs(widthBetween(start, point) - share) / (2 * share);
      const cost = unevenness + breakCost(line, point, lastPair);
      if (cost < least) {
        least = cost;
        best = to;
      }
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
    const ending = text.slice(start, offset).trimEnd() || (symbol?.text ?? "");
    if (ending.endsWith("|")) after.push(index);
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

/** The cells between two points, with the first and the last cut to them. */
function cellsBetween({ text, cells }: MeasuredLine, from: BreakPoint, to: BreakPoint): Cell[] {
  const row = cells.slice(from.cell + 1, to.cell + 1);
  const parted = cells[from.cell];
  const partedEnd = parted ? parted.start + parted.text.length : 0;
  if (parted && from.offset < partedEnd) {
    const width = parted.textWidth - from.wordsResume;
    row.unshift({
      ...parted,
      symbol: null,
      symbolWidth: 0,
      text: text.slice(from.offset, partedEnd),
      start: from.offset,
      textWidth: width,
      width,
      hyphen: false,
    });
  }
  const last = row[row.length - 1] as Cell;
  const wordsWidth = Math.max(0, to.wordsEnd - (from.cell === to.cell ? from.wordsResume : 0));
  row[row.length - 1] = {
    ...last,
    text: text.slice(last.start, to.offset).trimEnd(),
    textWidth: wordsWidth - to.hyphenWidth,
    width: Math.max(wordsWidth, last.symbolWidth),
    hyphen: to.hyphenWidth > 0,
  };
  return row;
}

/** Breaks a line into the rows that it needs. */
export function wrapLine(line: MeasuredLine, style: RowStyle): LinePart[] {
  if (line.width <= style.room) return [{ cells: line.cells, indent: 0, offset: 0 }];
  const points = breakPointsOf(line, style);
  const hasBars = style.kind === "bars" || line.text.includes("|") || line.wordsEnd === 0;
  const ends =
    (hasBars ? breakByBars(line, points, style) : null) ?? breakByPhrases(line, points, style);
  return ends.map((to, index) => {
    const from = ends[index - 1] ?? 0;
    const start = points[from] as BreakPoint;
    return {
      cells: cellsBetween(line, start, points[to] as BreakPoint),
      indent: indentAt(points, from, style),
      offset: start.cell + 1 + start.offset,
    };
  });
}
