import type { ChartLayout } from "@/lib/layout/rows";
import { clamp } from "@/lib/model/song";
import { LONGEST_TIMING_SEC } from "@/lib/model/timing";
import { plannedPosition, type ScrollPlan } from "../scrollPlan";
import { READING_SHARE } from "./places";
import { sumBetween, type Timeline } from "./timeline";

const STEP_MS = 250;
/** A change of speed is spread over this many steps on either side of it. */
const EASING_STEPS = 8;
/** A chart that is not where its timing has it gets there in this time. */
const JOIN_MS = 1500;

/** A chart in one column, in a view of this height. */
export interface ScrolledView {
  layout: ChartLayout;
  height: number;
  furthest: number;
}

/** A span's time, and where it lies in the chart. A rest lies between two lines. */
interface Passage {
  start: number;
  end: number;
  top: number;
  bottom: number;
  isRest: boolean;
}

function passagesOf({ spans }: Timeline, lengths: number[], layout: ChartLayout): Passage[] {
  const { rows } = layout;
  let row = 0;
  /** Lines are asked for in order. One that this part does not show has no height. */
  const topOf = (line: number): number => {
    while ((rows[row]?.line ?? line) < line) row++;
    return rows[row]?.top ?? layout.height;
  };
  let before = { end: 0, bottom: 0 };
  return spans.map(({ line }, index) => {
    const isRest = line === null;
    const top = isRest ? before.bottom : topOf(line);
    const nextLine = isRest ? spans[index + 1]?.line : line + 1;
    // The last section's rest leaves what is written below it to the lead-out.
    const bottom = nextLine === null ? top : topOf(nextLine ?? Infinity);
    const start = before.end;
    before = { end: start + 1000 * (lengths[index] ?? 0), bottom };
    return { start, top, isRest, ...before };
  });
}

/** Where the chart should be at a moment of a passage, and how far it may stray with the line whole. */
function aimAt(
  passage: Passage,
  ms: number,
  height: number,
): { y: number; min: number; max: number } {
  const { start, end, top, bottom, isRest } = passage;
  const share = end > start ? Math.min(1, (ms - start) / (end - start)) : 1;
  const reading = READING_SHARE * height;
  const y = top + share * (bottom - top) - reading;
  // A rest moves only to bring in a next line that would be off screen.
  if (isRest) return { y: bottom - top < reading ? top - reading : y, min: 0, max: Infinity };
  return { y, min: Math.min(top, bottom - height), max: Math.max(top, bottom - height) };
}

/** Each value becomes the mean of those within `reach` of it. The first and the last stay. */
function smoothed(values: number[], reach: number): number[] {
  return values.map((_, index) => {
    const near = Math.min(reach, index, values.length - 1 - index);
    return sumBetween(values, index - near, index + near + 1) / (2 * near + 1);
  });
}

/** The chart's movement through a whole song whose spans have these lengths. */
export function planTimedSong(
  timeline: Timeline,
  lengths: number[],
  view: ScrolledView,
): ScrollPlan {
  const passages = passagesOf(timeline, lengths, view.layout);
  const endsAfter = Math.min(1000 * LONGEST_TIMING_SEC, Math.round(passages.at(-1)?.end ?? 0));
  const steps = Math.max(1, Math.ceil(endsAfter / STEP_MS));
  const chart = { min: 0, max: view.furthest };
  let index = 0;
  const aims = Array.from({ length: steps + 1 }, (_, step) => {
    const ms = (endsAfter * step) / steps;
    while (index < passages.length - 1 && (passages[index] as Passage).end <= ms) index++;
    return aimAt(passages[index] as Passage, ms, view.height);
  });
  const wanted = aims.map(({ y }) => clamp(y, chart));
  // The first pass takes out the jumps, and the second the sudden starts and stops.
  const eased = smoothed(smoothed(wanted, EASING_STEPS), EASING_STEPS);
  const whole = aims.map((aim, step) => clamp(clamp(eased[step] ?? 0, aim), chart));
  return { positions: smoothed(whole, 1), startsAfter: 0, endsAfter };
}

/** The first moment of a song's plan, in milliseconds, at which the chart has come as far as `y`. */
export function momentAt({ positions, endsAfter }: ScrollPlan, y: number): number {
  const step = positions.findIndex((position) => position >= y - 1);
  return step < 0 ? endsAfter : (endsAfter * step) / (positions.length - 1);
}

/** The rest of a song's plan from a moment of it, for a chart that is at `y`. It never moves back. */
export function joinPlan(song: ScrollPlan, moment: number, y: number, speed: number): ScrollPlan {
  const endsAfter = Math.max(0, song.endsAfter - moment) / speed;
  const steps = Math.max(1, Math.ceil(endsAfter / STEP_MS));
  const behind = Math.max(0, plannedPosition(song, moment) - y);
  const positions = Array.from({ length: steps + 1 }, (_, step) => {
    const elapsed = (endsAfter * step) / steps;
    const stillBehind = behind * Math.max(0, 1 - elapsed / JOIN_MS) ** 2;
    return Math.max(y, plannedPosition(song, moment + elapsed * speed) - stillBehind);
  });
  return { positions, startsAfter: 0, endsAfter };
}
