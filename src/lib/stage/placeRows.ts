import type { Chart } from "@/lib/chart/chart";
import { columnLeft } from "@/lib/layout/columns";
import { rowIndexAt } from "@/lib/layout/findRows";
import { rowsInKey } from "@/lib/layout/layOutChart";
import { rowsOnScreen, type Frame } from "@/lib/layout/onScreen";
import { TOP_MARGIN_PX } from "@/lib/layout/proportions";
import type { ChartLayout, Row, RowSpan } from "@/lib/layout/rows";

/** A row and its place in the scrolling view. */
export interface PlacedRow {
  row: Row;
  left: number;
  top: number;
}

function inOneColumn(rows: Row[]): PlacedRow[] {
  return rows.map((row) => ({ row, left: 0, top: row.top }));
}

/** In one column, the rows that a frame shows any part of, with `margin` pixels more on each side. */
export function rowsTouching(layout: ChartLayout, { top, height }: Frame, margin: number): RowSpan {
  const end = Math.min(layout.rows.length, rowIndexAt(layout, top + height + margin) + 1);
  return { first: rowIndexAt(layout, top - margin), end };
}

/** The rows that can be read in a frame, with the chords of `chart`. */
export function placeWholeRows(layout: ChartLayout, chart: Chart, frame: Frame): PlacedRow[] {
  return rowsOnScreen(layout, frame).flatMap((span, column) => {
    const rows = rowsInKey(layout, chart, span);
    if (layout.columns === 1) return inOneColumn(rows);
    const lift = (layout.rows[span.first] as Row).top - TOP_MARGIN_PX;
    return rows.map((row) => ({ row, left: columnLeft(layout, column), top: row.top - lift }));
  });
}

/**
 * The rows to draw in one column. Those of `seen` get the chords of `chart`. The rest of `ready`
 * are off screen, and stay as the layout has them. With `whole`, no row that the frame cuts is drawn.
 */
export function placeScrollingRows(
  layout: ChartLayout,
  chart: Chart,
  seen: RowSpan,
  ready: RowSpan,
  whole: RowSpan | null,
): PlacedRow[] {
  const near = ready.first <= seen.end && ready.end >= seen.first ? ready : seen;
  return inOneColumn([
    ...layout.rows.slice(near.first, seen.first),
    ...rowsInKey(layout, chart, whole && whole.end > whole.first ? whole : seen),
    ...layout.rows.slice(seen.end, near.end),
  ]);
}
