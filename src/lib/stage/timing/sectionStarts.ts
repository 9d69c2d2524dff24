import { clamp } from "@/lib/model/song";
import { LONGEST_TIMING_SEC } from "@/lib/model/timing";
import { sumBetween, type Timeline } from "./timeline";

/** In seconds. A correction leaves no section shorter. */
const SHORTEST_SECTION = 1;

/** The first span of each played section, and then the song's end. */
function boundariesOf({ played, spans }: Timeline): number[] {
  return [...played.map(({ first }) => first), spans.length];
}

/** The second at which each played section starts, and then the song's end. */
export function sectionStarts(timeline: Timeline, lengths: number[]): number[] {
  let second = 0;
  return boundariesOf(timeline).map(
    (place, index, places) => (second += sumBetween(lengths, places[index - 1] ?? 0, place)),
  );
}

/** The first section with words. All that comes before it is the intro, whose length may be a guess. */
export function firstSungSection({ played, spans }: Timeline): number {
  const firstWords = spans.findIndex(({ hasWords }) => hasWords);
  return Math.max(
    0,
    played.findIndex(({ rest }) => rest > firstWords),
  );
}

/** Makes some spans longer or shorter. The last, which is a rest, gives or takes all that it can. */
function resized(lengths: number[], by: number): number[] {
  const lines = lengths.slice(0, -1);
  const rest = (lengths.at(-1) ?? 0) + by;
  if (rest >= 0) return [...lines, rest];
  const scale = Math.max(0, 1 + rest / (sumBetween(lines, 0) || 1));
  return [...lines.map((length) => length * scale), 0];
}

/**
 * Moves one of the `sectionStarts` by some seconds, as far as its neighbours allow. The others stay,
 * except that all those after the first sung section move with it.
 */
export function withStartMoved(
  timeline: Timeline,
  lengths: number[],
  index: number,
  seconds: number,
): number[] {
  const places = boundariesOf(timeline);
  const [from = 0, at = 0, to] = [places[index - 1], places[index], places[index + 1]];
  const nextStays = to !== undefined && index !== firstSungSection(timeline);
  const roomBefore = sumBetween(lengths, from, at) - (index > 0 ? SHORTEST_SECTION : 0);
  const roomAfter = nextStays
    ? sumBetween(lengths, at, to) - SHORTEST_SECTION
    : LONGEST_TIMING_SEC - sumBetween(lengths, 0);
  const by = clamp(seconds, { min: Math.min(0, -roomBefore), max: Math.max(0, roomAfter) });
  const before = [...lengths.slice(0, from), ...resized(lengths.slice(from, at), by)];
  if (!nextStays) return [...before, ...lengths.slice(at)];
  return [...before, ...resized(lengths.slice(at, to), -by), ...lengths.slice(to)];
}
