import { rowIndexAt, rowIndexOf } from "@/lib/layout/findRows";
import { showsWholeChart } from "@/lib/layout/onScreen";
import { TOP_MARGIN_PX } from "@/lib/layout/proportions";
import type { ChartLayout, ChartPoint } from "@/lib/layout/rows";
import { pageShowing } from "./paging";

/** The line being read, and how far below the top of the screen it is. It can be stored as JSON. */
export interface Bookmark extends ChartPoint {
  below: number;
}

export const START: Bookmark = { line: -1, offset: 0, below: 0 };
export const END: Bookmark = { line: Number.MAX_SAFE_INTEGER, offset: 0, below: 0 };

/** The bookmark that puts a point at the top of the screen, under room for the marker. */
export function bookmarkFor({ line, offset }: ChartPoint): Bookmark {
  return { line, offset, below: TOP_MARGIN_PX };
}

/** Marks the first line that starts on screen when the chart is at the position `y`. */
export function bookmarkAt(layout: ChartLayout, y: number): Bookmark {
  if (y <= 0) return START;
  const index = rowIndexAt(layout, y);
  const near = layout.rows.slice(index, index + 3);
  const row = near.find(({ top, kind }) => top >= y && kind !== "gap") ?? near[0];
  if (!row) return END;
  return layout.columns > 1 ? bookmarkFor(row) : { ...bookmarkFor(row), below: row.top - y };
}

/**
 * The position that puts a bookmarked line back where it was on a screen of this height. In
 * columns, the line opens the page.
 */
export function positionOf(
  layout: ChartLayout,
  bookmark: Bookmark,
  height: number,
  furthest: number,
): number {
  if (bookmark.line === START.line) return 0;
  const atEnd = bookmark.line === END.line;
  const index = rowIndexOf(layout, bookmark);
  const top = layout.rows[index]?.top ?? 0;
  if (layout.columns === 1) {
    return atEnd ? furthest : Math.max(0, Math.min(furthest, top - bookmark.below));
  }
  if (atEnd) return pageShowing(layout, index, height);
  return index === 0 || showsWholeChart(layout, height) ? 0 : top;
}
