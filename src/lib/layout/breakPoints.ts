import { mayBreakAt, SPACE, splitsWord } from "./breakRules";
import type { MeasuredLine } from "./measureLine";
import { toPixels } from "./measurer";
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

const LINE_START: BreakPoint = {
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
  const next = cells[index + 1];
  if (!next || mayBreakAt(text, next.start)) return true;
  const { start, symbol } = next;
  const afterGap = (cells[index] as Cell).start === start || text.charCodeAt(start - 1) === SPACE;
  const beforeGap = start === 0 || start === text.length || text.charCodeAt(start) === SPACE;
  return symbol !== null && afterGap && beforeGap;
}

/** True of a space, an accent and the second half of an emoji. */
function belongsToLetterBefore({ text, edges }: MeasuredLine, offset: number): boolean {
  return text.charCodeAt(offset) === SPACE || edges[offset + 1] === edges[offset];
}

/** The line's start, the points that the rules allow, and its end. With `withForced`, all points. */
function findPoints(line: MeasuredLine, style: RowStyle, withForced: boolean): BreakPoint[] {
  const { text, edges, cells } = line;
  const { size } = style;
  const betweenLetters = withForced || line.japanese;
  const points = [LINE_START];
  let left = 0;
  for (let index = 0, count = cells.length; index < count; index++) {
    const { start, text: own, symbolWidth, textWidth, width } = cells[index] as Cell;
    const end = start + own.length;
    const origin = edges[start] as number;
    let offset = start;
    let inkEnd = start;
    do {
      // Goes on to the next point that is worth asking about: past a space, or past any character.
      const from = offset;
      if (!betweenLetters) offset = start + (own.indexOf(" ", from - start) + 1 || own.length);
      else if (offset < end) offset++;
      const wordEnd = text.charCodeAt(offset - 1) === SPACE ? offset - 1 : offset;
      if (wordEnd > from) inkEnd = wordEnd;
      const inside = offset < end;
      const forced = !(inside ? mayBreakAt(text, offset) : mayBreakAfterCell(line, index));
      if (forced && (!withForced || (inside && belongsToLetterBefore(line, offset)))) continue;
      const hyphenWidth = forced && splitsWord(text, offset) ? style.hyphenWidth : 0;
      const wordsEnd = toPixels((edges[inkEnd] as number) - origin, size) + hyphenWidth;
      // Rounded up, so that the rest of the cell is never a pixel wider than it would measure alone.
      const wordsResume = inside
        ? ((((edges[offset] as number) - origin) * size + 999) / 1000) | 0
        : textWidth;
      points.push({
        cell: index,
        offset,
        partsCell: inside,
        wordsEnd,
        wordsResume,
        rowEnd: left + (symbolWidth > wordsEnd ? symbolWidth : wordsEnd),
        rowStart: left + width - textWidth + wordsResume,
        forced,
        hyphenWidth,
      });
    } while (offset < end);
    left += width;
  }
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
