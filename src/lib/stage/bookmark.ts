import { rowIndexAt, rowOf } from "@/lib/layout/places";
import type { ChartLayout, Place } from "@/lib/layout/rows";

/** The line being read, and how far below the top of the screen it is. */
export interface Bookmark extends Place {
  below: number;
}

export const START: Bookmark = { line: -1, offset: 0, below: 0 };
export const END: Bookmark = { line: Number.POSITIVE_INFINITY, offset: 0, below: 0 };

/** Marks the first line that starts on screen when the chart is scrolled to `y`. */
export function bookmarkAt(layout: ChartLayout, y: number): Bookmark {
  if (y <= 0 || layout.columns > 1) return START;
  const index = rowIndexAt(layout, y);
  const near = layout.rows.slice(index, index + 3);
  const row =
    near.find(({ top, kind }) => top >= y && kind !== "gap" && kind !== "note") ?? near[0];
  return row ? { line: row.line, offset: row.offset, below: row.top - y } : END;
}

/** The scroll position that puts a bookmarked line back where it was on screen. */
export function positionOf(layout: ChartLayout, bookmark: Bookmark, furthest: number): number {
  if (bookmark === END) return furthest;
  if (bookmark === START || layout.columns > 1) return 0;
  return Math.max(0, Math.min(furthest, (rowOf(layout, bookmark)?.top ?? 0) - bookmark.below));
}
