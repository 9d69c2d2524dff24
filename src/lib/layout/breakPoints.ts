import { mayBreakAt, SPACE, splitsWord } from "./breakRules";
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

/** A stretch of a line, in pixels from its left edge. */
interface Stretch {
  from: number;
  to: number;
}

const WHOLE_LINE: Stretch = { from: 0, to: Infinity };

/**
 * The line's start, the points in a stretch of it that the rules allow, and its end. With
 * `withForced`, also the points that they forbid.
 */
function findPoints(
  line: MeasuredLine,
  style: RowStyle,
  { from, to }: Stretch,
  withForced: boolean,
): BreakPoint[] {
  const { text, edges, cells } = line;
  const { size } = style;
  const betweenLetters = withForced || line.japanese;
  const lastCell = cells.length - 1;
  const points = [LINE_START];
  let right = 0;
  cells.forEach((cell, index) => {
    const left = right;
    right += cell.width;
    if ((right < from || left > to) && index < lastCell) return;
    const { start, text: own, symbolWidth, textWidth } = cell;
    const { length } = own;
    const origin = edges[start] as number;
    let at = 0;
    do {
      // Goes on to the next point that is worth asking about: past a space, or past any character.
      if (betweenLetters) at += at < length ? 1 : 0;
      else at = own.indexOf(" ", at) + 1 || length;
      const offset = start + at;
      const inside = at < length;
      const wordsResume = inside ? toPixelsUp((edges[offset] as number) - origin, size) : textWidth;
      const rowStart = right - textWidth + wordsResume;
      const endsLine = !inside && index === lastCell;
      if (rowStart < from && !endsLine) continue;
      const forced = !(inside ? mayBreakAt(text, offset) : mayBreakAfterCell(line, index));
      if (forced && (!withForced || (inside && belongsToLetterBefore(line, offset)))) continue;
      let inkEnd = at;
      while (inkEnd > 0 && own[inkEnd - 1] === " ") inkEnd--;
      const hyphenWidth = forced && splitsWord(text, offset) ? style.hyphenWidth : 0;
      const wordsEnd = toPixels((edges[start + inkEnd] as number) - origin, size) + hyphenWidth;
      const rowEnd = left + (symbolWidth > wordsEnd ? symbolWidth : wordsEnd);
      if (rowEnd > to && !endsLine) {
        if (inside) at = length - 1;
        continue;
      }
      points.push({
        cell: index,
        offset,
        partsCell: inside,
        wordsEnd,
        wordsResume,
        rowEnd,
        rowStart,
        forced,
        hyphenWidth,
      });
    } while (at < length);
  });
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
  const all = findPoints(line, style, WHOLE_LINE, true);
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
  const points = findPoints(line, style, WHOLE_LINE, false);
  if (line.japanese) {
    const betweenPhrases = points.filter(({ offset }) => !partsJapaneseWord(line.text, offset));
    if (neighboursFit(betweenPhrases, style.room)) return betweenPhrases;
  }
  return neighboursFit(points, style.room) ? points : withForcedPoints(line, style);
}

/** The line's start and end, and between them only the points that part it into two rows that fit. Null if none does. */
export function pointsForTwoRows(line: MeasuredLine, style: RowStyle): BreakPoint[] | null {
  const { room, continuationIndent } = style;
  const stretch = { from: line.width - room + continuationIndent, to: room };
  const points = findPoints(line, style, stretch, false);
  return points.length > 2 ? points : null;
}
