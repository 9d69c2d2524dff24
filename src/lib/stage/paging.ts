import { leadsIn } from "@/lib/layout/blocks";
import { rowIndexAt } from "@/lib/layout/places";
import type { ChartLayout } from "@/lib/layout/rows";

const PAGE_SHARE = 0.85;
/** Scroll positions are rounded to device pixels. */
const SLACK = 1;

/** The part of a chart that is on screen. */
export interface Frame {
  top: number;
  height: number;
}

/** The row that `y` runs through, with the labels that lead into it. */
function unitAt(layout: ChartLayout, y: number): Frame | null {
  const { rows } = layout;
  let first = rowIndexAt(layout, y);
  let last = first;
  for (let row = rows[first - 1]; row && leadsIn(row); row = rows[first - 1]) first--;
  for (let row = rows[last]; row && leadsIn(row) && rows[last + 1]; row = rows[last]) last++;
  const [start, end] = [rows[first], rows[last]];
  if (!start || !end || end.kind === "gap") return null;
  return { top: start.top, height: end.top + end.height - start.top };
}

/** The unit at `y`, else its row alone, that a screen of this height can show whole. */
function showableAt(layout: ChartLayout, y: number, height: number): Frame | undefined {
  const row = layout.rows[rowIndexAt(layout, y)];
  return [unitAt(layout, y), row?.kind === "gap" ? null : row].find(
    (part): part is Frame => !!part && part.height <= height,
  );
}

export function showsTheEnd(layout: ChartLayout, { top, height }: Frame): boolean {
  return top + height >= layout.height - SLACK;
}

export function showsTheStart({ top }: Frame): boolean {
  return top <= SLACK;
}

/** Where the next page starts: sooner than usual only if a line would never be seen whole. */
export function pageAfter(layout: ChartLayout, { top, height }: Frame): number {
  const cut = showableAt(layout, top + height, height);
  const usual = top + height * PAGE_SHARE;
  return cut && cut.top > top + SLACK ? Math.min(usual, cut.top) : usual;
}

export function pageBefore(layout: ChartLayout, { top, height }: Frame): number {
  const cut = showableAt(layout, top - SLACK, height);
  const usual = top - height * PAGE_SHARE;
  const showing = cut ? cut.top + cut.height - height : usual;
  return Math.max(0, showing < top - SLACK ? Math.max(usual, showing) : usual);
}

/** The top of the first row that a screen does not show whole: where to go on reading. */
export function firstUnread(layout: ChartLayout, { top, height }: Frame): number {
  return layout.rows[rowIndexAt(layout, top + height)]?.top ?? layout.height;
}
