import {
  fillColumns,
  leadsIn,
  mayStartColumn,
  reachesTheEnd,
  startsStanza,
} from "@/lib/layout/columns";
import { rowIndexAt } from "@/lib/layout/findRows";
import { TOP_MARGIN_PX } from "@/lib/layout/proportions";
import { bottomOf, type ChartLayout, type Row, type RowSpan } from "@/lib/layout/rows";

const PAGE_SHARE = 0.85;
/** A page in columns strays this far from its share to start with a stanza. */
const STANZA_PULL = 0.08;
/** Scroll positions are rounded to device pixels. */
const SLACK = 1;

/** The part of a chart that is on screen. In columns, `top` is that of the first column's first row. */
export interface Frame {
  top: number;
  height: number;
}

/** The labels that lead into the row at `index`, and that row, if one screen can show them all. */
function withLabels(rows: Row[], index: number, height: number): RowSpan | null {
  const fits = (first: number, last: number): boolean =>
    bottomOf(rows[last] as Row) - (rows[first] as Row).top <= height;
  let [first, last] = [index, index];
  while (leadsIn(rows, first - 1) && fits(first, last)) first--;
  while (leadsIn(rows, last) && fits(first, last)) last++;
  return fits(first, last) ? { first, end: last + 1 } : null;
}

/** In one column, the rows that are whole on screen, less a label whose line is not. */
function wholeRows(layout: ChartLayout, { top, height }: Frame): RowSpan {
  const { rows } = layout;
  let first = rowIndexAt(layout, top);
  if ((rows[first]?.top ?? top) < top - SLACK) first++;
  let end = first;
  while (end < rows.length && bottomOf(rows[end] as Row) <= top + height + SLACK) end++;
  const cut = end < rows.length ? withLabels(rows, end, height) : null;
  return { first, end: cut && cut.first > first ? cut.first : end };
}

/** The rows that can be read, column by column. */
export function rowsOnScreen(layout: ChartLayout, frame: Frame): RowSpan[] {
  if (layout.columns === 1) return [wholeRows(layout, frame)];
  return fillColumns(layout, rowIndexAt(layout, frame.top), frame.height - TOP_MARGIN_PX);
}

export function showsRow(layout: ChartLayout, frame: Frame, index: number): boolean {
  return rowsOnScreen(layout, frame).some(({ first, end }) => index >= first && index < end);
}

/** The first row after those on screen: where to go on reading after a turn. */
export function firstUnread(layout: ChartLayout, frame: Frame): Row | undefined {
  const end = rowsOnScreen(layout, frame).at(-1)?.end ?? 0;
  return layout.rows[layout.rows[end]?.kind === "gap" ? end + 1 : end];
}

function pageAfterColumns(layout: ChartLayout, frame: Frame): number | null {
  const { rows } = layout;
  const page = rowsOnScreen(layout, frame);
  const unread = firstUnread(layout, frame);
  if (!unread || reachesTheEnd(layout, page)) return null;
  const first = (page[0] as RowSpan).first;
  const start = (rows[first] as Row).top;
  const shown = unread.top - start;
  // A page that repeats nothing is the last resort, for lines that are as tall as a column.
  let best = { top: unread.top, miss: 2 * (1 - PAGE_SHARE) };
  for (let index = first + 1; rows[index] !== unread; index++) {
    const { top, kind } = rows[index] as Row;
    if (kind === "gap" || !mayStartColumn(rows, index)) continue;
    const pull = startsStanza(rows, index) ? STANZA_PULL : 0;
    const miss = Math.abs((top - start) / shown - PAGE_SHARE) - pull;
    if (miss < best.miss) best = { top, miss };
  }
  return best.top;
}

/** Pages through columns from the start, and gives the first page that shows the row at `index`. */
export function pageShowing(layout: ChartLayout, index: number, height: number): number {
  for (let top = 0; ;) {
    const end = rowsOnScreen(layout, { top, height }).at(-1)?.end ?? 0;
    const next = index < end ? null : pageAfterColumns(layout, { top, height });
    if (next === null) return top;
    top = next;
  }
}

/**
 * Where the next page starts, or null when the chart's end is on screen. One column moves less than
 * its share only if a line would otherwise never be seen whole.
 */
export function pageAfter(layout: ChartLayout, frame: Frame): number | null {
  if (layout.columns > 1) return pageAfterColumns(layout, frame);
  const { top, height } = frame;
  const furthest = layout.height - height;
  if (top >= furthest - SLACK) return null;
  const unread = firstUnread(layout, frame)?.top ?? top;
  return Math.min(furthest, top + height * PAGE_SHARE, unread > top + SLACK ? unread : Infinity);
}

/** Where the page before starts, or null when the chart's start is on screen. */
export function pageBefore(layout: ChartLayout, frame: Frame): number | null {
  const { rows } = layout;
  const { top, height } = frame;
  if (top <= SLACK) return null;
  let passed = (rowsOnScreen(layout, frame)[0]?.first ?? 0) - 1;
  if (rows[passed]?.kind === "gap") passed--;
  if (layout.columns > 1) return pageShowing(layout, passed, height);
  if (passed < 0) return 0;
  const last = (withLabels(rows, passed, height)?.end ?? passed + 1) - 1;
  const showing = [last, passed]
    .map((index) => bottomOf(rows[index] as Row) - height)
    .find((y) => y < top - SLACK);
  return Math.max(0, top - height * PAGE_SHARE, showing ?? 0);
}
