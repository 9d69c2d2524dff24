import { matchIds } from "@/lib/chordpro/structure/sectionIds";
import { LONGEST_TIMING_SEC, type TimedSection, type Timing } from "@/lib/model/timing";
import { USUAL_PACE } from "./learnLengths";
import { sumBetween, type Timeline } from "./timeline";

/** A timing's playings of each section, by the id that the section has in today's text. */
function playingsById({ sections }: Timing, { written }: Timeline): Map<string, TimedSection[]> {
  const indexes = matchIds(
    sections.map(({ id }) => id),
    written,
  );
  const playings = new Map(written.map(({ id }): [string, TimedSection[]] => [id, []]));
  for (const timed of sections) {
    const now = written[indexes.get(timed.id) ?? -1];
    if (now) playings.get(now.id)?.push({ ...timed, id: now.id });
  }
  return playings;
}

function middleLineLength({ sections }: Timing): number {
  const lengths = sections.flatMap(({ lines }) => lines).sort((a, b) => a - b);
  return lengths[lengths.length >> 1] || USUAL_PACE;
}

/**
 * Each span's length by a timing, which may come from another order or an earlier text. A section
 * whose lines have changed keeps its whole length, and one that was never timed gets an even pace.
 */
export function lengthsOf(timing: Timing, timeline: Timeline): number[] {
  const playings = playingsById(timing, timeline);
  const repeated = new Map(timeline.written.map(({ id, repeats }) => [id, repeats?.id ?? id]));
  const pace = middleLineLength(timing);
  const timesPlayed = new Map<string, number>();
  const lengths = timeline.played.flatMap(({ section: { id }, first, rest }) => {
    const earlier = timesPlayed.get(id) ?? 0;
    timesPlayed.set(id, earlier + 1);
    const own = playings.get(id) ?? [];
    const timed = own[earlier] ?? own.at(-1) ?? playings.get(repeated.get(id) ?? id)?.[0];
    if (timed?.lines.length === rest - first) return [...timed.lines, timed.rest];
    const weights = timeline.spans.slice(first, rest).map(({ weight }) => weight);
    const ownPace = timed ? sumBetween(timed.lines, 0) / sumBetween(weights, 0) : pace;
    return [...weights.map((weight) => weight * ownPace), timed?.rest ?? 0];
  });
  return [timing.leadIn, ...lengths, timing.leadOut];
}

/** Rounds the time of each place, and not each length, so that the errors do not add up. */
function inTenths(lengths: number[]): number[] {
  let tenths = 0;
  return lengths.map((length) => {
    const start = Math.round(tenths);
    tenths += 10 * length;
    return Math.min(LONGEST_TIMING_SEC, (Math.round(tenths) - start) / 10);
  });
}

/** The timing to store for these lengths. Sections that were left out keep their `earlier` ones. */
export function timingOf(exact: number[], timeline: Timeline, earlier: Timing | null): Timing {
  const lengths = inTenths(exact);
  const leftOut = earlier ? playingsById(earlier, timeline) : new Map<string, TimedSection[]>();
  const played = timeline.played.map(({ section: { id }, first, rest }) => {
    leftOut.delete(id);
    return { id, lines: lengths.slice(first, rest), rest: lengths[rest] ?? 0 };
  });
  return {
    leadIn: lengths[0] ?? 0,
    leadOut: lengths.at(-1) ?? 0,
    sections: [...played, ...[...leftOut.values()].flat()],
  };
}
