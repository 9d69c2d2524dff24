import { mayStartColumn, reachesTheEnd, startsStanza } from "@/lib/layout/columns";
import { furthestTop, rowsOnScreen, withLabels, type Frame } from "@/lib/layout/onScreen";
import { bottomOf, type ChartLayout, type Row, type RowSpan } from "@/lib/layout/rows";

export const PAGE_SHARE = 0.85;
/** A page in columns strays this far from its share to start with a stanza. */
const STANZA_PULL = 0.08;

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
 * its share only if a line would otherwise never be seen whole. Pages start at whole pixels.
 */
export function pageAfter(layout: ChartLayout, frame: Frame): number | null {
  if (layout.columns > 1) return pageAfterColumns(layout, frame);
  const { top, height } = frame;
  const furthest = furthestTop(layout, height);
  const unread = firstUnread(layout, frame);
  if (!unread || top >= furthest) return null;
  const byShare = Math.round(top) + Math.round(height * PAGE_SHARE);
  return Math.min(furthest, byShare, unread.top > top ? unread.top : Infinity);
}

/** Where the page before starts, or null when the chart's start is on screen. */
export function pageBefore(layout: ChartLayout, frame: Frame): number | null {
  const { rows } = layout;
  const { top, height } = frame;
  if (top <= 0) return null;
  let passed = (rowsOnScreen(layout, frame)[0]?.first ?? 0) - 1;
  if (rows[passed]?.kind === "gap") passed--;
  if (layout.columns > 1) return pageShowing(layout, passed, height);
  if (passed < 0) return 0;
  const last = (withLabels(rows, passed, height)?.end ?? passed + 1) - 1;
  const showing = [last, passed]
    .map((index) => Math.ceil(bottomOf(rows[index] as Row) - height))
    .find((y) => y < top);
  return Math.max(0, Math.round(top) - Math.round(height * PAGE_SHARE), showing ?? 0);
}
