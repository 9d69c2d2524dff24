/** A steady movement of the chart, told by the clock and not by frames. */
export interface Glide {
  from: number;
  to: number;
  /** Milliseconds of `Date.now()`, which both of a phone's threads share. */
  startsAt: number;
  endsAt: number;
}

const LEAD_IN_MS = 10_000;
const FALLBACK_PX_PER_MS = 30 / 1000;

export function leadInMs(durationSec: number | null): number {
  return durationSec === null ? 0 : Math.min(LEAD_IN_MS, durationSec * 500);
}

export interface Pace {
  durationSec: number | null;
  factor: number;
}

/** Auto-scroll from `from` to `to`, the chart's furthest scroll position, at the song's pace. */
export function glideAtPace(from: number, to: number, startsAt: number, pace: Pace): Glide {
  const { durationSec, factor } = pace;
  const speed =
    durationSec === null ? FALLBACK_PX_PER_MS : to / (durationSec * 1000 - leadInMs(durationSec));
  const endsAt = to > from ? startsAt + (to - from) / (speed * factor) : startsAt;
  return { from, to, startsAt, endsAt };
}

export function glidePosition({ from, to, startsAt, endsAt }: Glide, now: number): number {
  "worklet";
  if (now >= endsAt) return to;
  return now <= startsAt ? from : from + ((to - from) * (now - startsAt)) / (endsAt - startsAt);
}
