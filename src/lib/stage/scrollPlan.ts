/** A movement of the chart. Its times are milliseconds since the plan was made. */
export interface ScrollPlan {
  /** Two or more, evenly spaced in time from the plan's start to its end. */
  positions: number[];
  startsAfter: number;
  endsAfter: number;
}

export interface Pace {
  durationSec: number | null;
  speedFactor: number;
}

const LEAD_IN_MS = 10_000;
const FALLBACK_PX_PER_MS = 30 / 1000;

/** Ten seconds, or half of a song that is shorter than twenty. A song with no duration has none. */
export function leadInMs(durationSec: number | null): number {
  return durationSec === null ? 0 : Math.min(LEAD_IN_MS, (durationSec * 1000) / 2);
}

/** Scrolls from `from` to `to`, the chart's furthest scroll position, at the song's pace. */
export function planScroll(from: number, to: number, startsAfter: number, pace: Pace): ScrollPlan {
  const { durationSec, speedFactor } = pace;
  const speed =
    durationSec === null ? FALLBACK_PX_PER_MS : to / (durationSec * 1000 - leadInMs(durationSec));
  const travelMs = to > from ? (to - from) / (speed * speedFactor) : 0;
  return { positions: [from, to], startsAfter, endsAfter: startsAfter + travelMs };
}

/**
 * How long the last screenful of a chart takes to play, once it is all in view. With no duration
 * that is a generous guess, and for a song of one screen there is nothing to guess from.
 */
export function lastScreenMs(furthest: number, height: number, pace: Pace): number {
  const { durationSec, speedFactor } = pace;
  if (durationSec !== null)
    return (durationSec * 1000 * height) / (furthest + height) / speedFactor;
  return furthest > 0 ? (2 * height) / (FALLBACK_PX_PER_MS * speedFactor) : Infinity;
}

export function plannedPosition(plan: ScrollPlan, elapsed: number): number {
  "worklet";
  const { positions, startsAfter, endsAfter } = plan;
  const steps = positions.length - 1;
  if (elapsed >= endsAfter) return positions[steps] ?? 0;
  if (elapsed <= startsAfter) return positions[0] ?? 0;
  const step = (steps * (elapsed - startsAfter)) / (endsAfter - startsAfter);
  const from = positions[Math.floor(step)] ?? 0;
  return from + ((positions[Math.ceil(step)] ?? from) - from) * (step % 1);
}
