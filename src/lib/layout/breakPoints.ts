import { endOfInk, mayBreakAt, SPACE, splitsWord } from "./breakRules";
import type { MeasuredLine } from "./measureLine";
import { toPixels, toPixelsUp } from "./measurer";
import { partsJapaneseWord } from "./phrasing";
import type { Cell } from "./rows";
import type { RowStyle } from "./rowStyle";

/** A place where one row may end and the next begin. Lengths are in pixels. */
export interface BreakPoint {
  /** The cell that the row ends in, or with. */
  cell: number;
  /** Where in the line's text the next row starts. */
  offset: number;
  /** The next row starts with the rest of that cell. */
  partsCell: boolean;
  /** From that cell's left edge: the end of its words, and the start of the next row's. */
  wordsEnd: number;
  wordsResume: number;
  /** From the line's left edge: the end of the row, and the start of the next. */
  rowEnd: number;
  rowStart: number;
  /** The rules forbid a break here. It is taken only inside a word that is wider than a row. */
  forced: boolean;
  /** The part of `wordsEnd` that a hyphen takes, or 0. */
  hyphenWidth: number;
}

export const LINE_START: BreakPoint = {
  cell: -1,
  offset: 0,
  partsCell: false,
  wordsEnd: 0,
  wordsResume: 0,
  rowEnd: 0,
  rowStart: 0,
  forced: false,
  hyphenWidth: 0,
};

/** The width of a row that runs from one point to another. */
export function widthBetween(from: BreakPoint, to: BreakPoint): number {
  return from.cell === to.cell ? to.wordsEnd - from.wordsResume : to.rowEnd - from.rowStart;
}

/** A row may start with a word, or with a chord that stands between words. */
function mayBreakAfterCell({ text, cells }: MeasuredLine, index: number): boolean {
  const { start, symbol } = cells[index + 1] as Cell;
  if (mayBreakAt(text, start)) return true;
  const beforeGap = start === 0 || start === text.length || text.charCodeAt(start) === SPACE;
  if (!symbol || !beforeGap) return false;
  return (cells[index] as Cell).start === start || text.charCodeAt(start - 1) === SPACE;
}

/** True of a space, an accent and the second half of an emoji. */
function belongsToLetterBefore({ text, edges }: MeasuredLine, offset: number): boolean {
  return text.charCodeAt(offset) === SPACE || edges[offset + 1] === edges[offset];
}

/** The point after a line's last cell. */
function endOfLine(line: MeasuredLine, { size }: RowStyle): BreakPoint {
  const { text, edges, cells, width } = line;
  const cell = cells.length - 1;
  const last = cells[cell] as Cell;
  const { start, symbolWidth } = last;
  const inkEnd = line.wordsEnd > start ? line.wordsEnd : start;
  const wordsEnd = toPixels((edges[inkEnd] as number) - (edges[start] as number), size);
  return {
    cell,
    offset: text.length,
    partsCell: false,
    wordsEnd,
    wordsResume: 0,
    rowEnd: width - last.width + (symbolWidth > wordsEnd ? symbolWidth : wordsEnd),
    rowStart: 0,
    forced: false,
    hyphenWidth: 0,
  };
}

/** A line's start, the points that the rules allow, and its end. With `withForced`, also those that they forbid. */
function findPoints(line: MeasuredLine, style: RowStyle, withForced: boolean): BreakPoint[] {
  const { text, edges, cells } = line;
  const { size } = style;
  const betweenLetters = withForced || line.japanese;
  const points = [LINE_START];
  let left = 0;
  cells.forEach(({ start, text: own, symbolWidth, textWidth, width }, cell) => {
    const origin = edges[start] as number;
    let at = 0;
    do {
      // Goes on to the next point that is worth asking about: past any character, or past a space.
      at = betweenLetters ? Math.min(at + 1, own.length) : own.indexOf(" ", at) + 1 || own.length;
      const offset = start + at;
      const partsCell = at < own.length;
      if (!partsCell && cell === cells.length - 1) break;
      const forced = !(partsCell ? mayBreakAt(text, offset) : mayBreakAfterCell(line, cell));
      if (forced && (!withForced || (partsCell && belongsToLetterBefore(line, offset)))) continue;
      const hyphenWidth = forced && splitsWord(text, offset) ? style.hyphenWidth : 0;
      const wordsEnd =
        toPixels((edges[endOfInk(text, start, offset)] as number) - origin, size) + hyphenWidth;
      const wordsResume = partsCell
        ? toPixelsUp((edges[offset] as number) - origin, size)
        : textWidth;
      const rowEnd = left + Math.max(symbolWidth, wordsEnd);
      const rowStart = left + width - textWidth + wordsResume;
      points.push({
        cell,
        offset,
        partsCell,
        wordsEnd,
        wordsResume,
        rowEnd,
        rowStart,
        forced,
        hyphenWidth,
      });
    } while (at < own.length);
    left += width;
  });
  points.push(endOfLine(line, style));
  return points;
}

/** The furthest of the forced points before `to` that a row can reach. One after a space wins. */
function furthestForced(
  points: BreakPoint[],
  from: number,
  to: number,
  text: string,
  room: number,
): number {
  let furthest = from + 1;
  let afterSpace = 0;
  for (let index = from + 1; index < to; index++) {
    const point = points[index] as BreakPoint;
    if (widthBetween(points[from] as BreakPoint, point) > room) break;
    furthest = index;
    if (text.charCodeAt(point.offset - 1) === SPACE) afterSpace = index;
  }
  return afterSpace || furthest;
}

function withForcedPoints(line: MeasuredLine, style: RowStyle): BreakPoint[] {
  const all = findPoints(line, style, true);
  const kept = [LINE_START];
  let from = 0;
  for (let to = 1; to < all.length; to++) {
    const point = all[to] as BreakPoint;
    if (point.forced) continue;
    while (from + 1 < to && widthBetween(all[from] as BreakPoint, point) > style.room) {
      from = furthestForced(all, from, to, line.text, style.room);
      kept.push(all[from] as BreakPoint);
    }
    kept.push(point);
    from = to;
  }
  return kept;
}

function neighboursFit(points: BreakPoint[], room: number): boolean {
  for (let index = 1; index < points.length; index++) {
    if (widthBetween(points[index - 1] as BreakPoint, points[index] as BreakPoint) > room) {
      return false;
    }
  }
  return true;
}

/** Where a line may break, from its start to its end. What lies between two neighbours fits a row. */
export function breakPointsOf(line: MeasuredLine, style: RowStyle): BreakPoint[] {
  const points = findPoints(line, style, false);
  if (line.japanese) {
    const betweenPhrases = points.filter(({ offset }) => !partsJapaneseWord(line.text, offset));
    if (neighboursFit(betweenPhrases, style.room)) return betweenPhrases;
  }
  return neighboursFit(points, style.room) ? points : withForcedPoints(line, style);
}
