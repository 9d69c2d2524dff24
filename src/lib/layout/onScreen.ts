import { fillColumns, leadsIn, reachesTheEnd } from "./columns";
import { rowIndexAt } from "./findRows";
import { TOP_MARGIN_PX } from "./proportions";
import { bottomOf, type ChartLayout, type Row, type RowSpan } from "./rows";

/** A device rounds a scroll position to its own pixels, and so misses it by no more than this. */
export const ROUNDING_PX = 1;

/** The part of a chart that is on screen. In columns, `top` is that of the first column's first row. */
export interface Frame {
  top: number;
  height: number;
}

/** Indexes into `Chart.lines`. Both ends are included. */
export interface LineRange {
  first: number;
  last: number;
}

/** Where a chart is that was sent to `asked`, if the device says `reported`: 494 for 494 and 493.67. */
export function settledPosition(asked: number, reported: number): number {
  return Math.abs(reported - asked) <= ROUNDING_PX ? asked : reported;
}

/** The labels that lead into the row at `index`, and that row, if one screen can show them all. */
export function withLabels(rows: Row[], index: number, height: number): RowSpan | null {
  const fits = (first: number, last: number): boolean =>
    bottomOf(rows[last] as Row) - (rows[first] as Row).top <= height;
  let [first, last] = [index, index];
  while (leadsIn(rows, first - 1) && fits(first, last)) first--;
  while (leadsIn(rows, last) && fits(first, last)) last++;
  return fits(first, last) ? { first, end: last + 1 } : null;
}

/** A label whose line is cut off is left out with it. */
function rowsInOneColumn(layout: ChartLayout, { top, height }: Frame): RowSpan {
  const { rows } = layout;
  let first = rowIndexAt(layout, top);
  if ((rows[first]?.top ?? top) < top) first++;
  let end = first;
  while (end < rows.length && bottomOf(rows[end] as Row) <= top + height) end++;
  const cut = end < rows.length ? withLabels(rows, end, height) : null;
  return { first, end: cut && cut.first > first ? cut.first : end };
}

/** The rows that are whole on screen, column by column. Drawing, turning and Fit all go by it. */
export function rowsOnScreen(layout: ChartLayout, frame: Frame): RowSpan[] {
  if (layout.columns === 1) return [rowsInOneColumn(layout, frame)];
  return fillColumns(layout, rowIndexAt(layout, frame.top), frame.height - TOP_MARGIN_PX);
}

/** The lines that have all of their rows on screen, less the gaps at either end. Null if none has. */
export function linesOnScreen(layout: ChartLayout, frame: Frame): LineRange | null {
  const { rows } = layout;
  const spans = rowsOnScreen(layout, frame);
  const [first, end] = [spans[0]?.first ?? 0, spans.at(-1)?.end ?? 0];
  const cut = [rows[first - 1]?.line, rows[end]?.line];
  const whole = rows
    .slice(first, end)
    .filter((row) => row.kind !== "gap" && !cut.includes(row.line));
  const [opening, closing] = [whole[0], whole.at(-1)];
  return opening && closing ? { first: opening.line, last: closing.line } : null;
}

/** Whether a screen of this height shows the whole chart at once. */
export function showsWholeChart(layout: ChartLayout, height: number): boolean {
  return reachesTheEnd(layout, rowsOnScreen(layout, { top: 0, height }));
}

/** The furthest scroll position. Columns do not scroll, and nor does a chart that is whole on screen. */
export function furthestTop(layout: ChartLayout, height: number): number {
  if (layout.columns > 1 || showsWholeChart(layout, height)) return 0;
  return Math.ceil(layout.height - height);
}
