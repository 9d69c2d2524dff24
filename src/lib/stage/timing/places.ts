import { rowIndexAt } from "@/lib/layout/findRows";
import { linesOnScreen, type Frame } from "@/lib/layout/onScreen";
import type { ChartLayout } from "@/lib/layout/rows";
import type { Timeline } from "./timeline";

/** How far down a scrolling screen the line being sung is. */
export const READING_SHARE = 0.5;

/** The start of the first played line from `line` on, or else of the lead-out. */
function placeFromLine({ spans }: Timeline, line: number): number {
  const index = spans.findIndex((span) => span.line !== null && span.line >= line);
  return index < 0 ? spans.length - 1 : index;
}

/** The middle of the last played line up to `line`, or else of the lead-in. */
function placeUpToLine({ spans }: Timeline, line: number): number {
  const index = spans.findLastIndex((span) => span.line !== null && span.line <= line);
  return Math.max(0, index) + 0.5;
}

function lineBeingRead(layout: ChartLayout, { top, height }: Frame): number {
  return layout.rows[rowIndexAt(layout, top + READING_SHARE * height)]?.line ?? Infinity;
}

/** Where a player is who has dragged the chart to this frame. */
export function placeBeingRead(timeline: Timeline, layout: ChartLayout, frame: Frame): number {
  return placeUpToLine(timeline, lineBeingRead(layout, frame));
}

/** Where a player is who turns from this frame: in its last whole line, or going back, its first. */
export function placeOfTurn(
  timeline: Timeline,
  layout: ChartLayout,
  frame: Frame,
  direction: 1 | -1,
): number {
  const whole = linesOnScreen(layout, frame);
  if (!whole) return placeBeingRead(timeline, layout, frame);
  return direction > 0 ? placeUpToLine(timeline, whole.last) : placeFromLine(timeline, whole.first);
}
