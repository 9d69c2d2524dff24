import { LONGEST_TIMING_SEC } from "@/lib/model/timing";
import { learnLengths, lengthsAtPace, paceOf, stretchesOf, type Mark } from "./learnLengths";
import { sumBetween, type Timeline } from "./timeline";

/* Times in this file are seconds. */

/** A move that is taken back this soon was a slip. Going back later is practice. */
const SLIP = 10;
const JUST_BEFORE = 2;
/** A mark may be wrong by this many spans. */
const PLACE_ERROR = 2;
/** What is assumed before the first line where the song's start was not seen. */
const ASSUMED_INTRO = 8;
/** Nobody sings a line faster or slower than this. */
const QUICKEST_LINE = 0.9;
const SLOWEST_PACE = 20;
/** A longer wait between two marks is a stop. */
const LONGEST_SOLO = 90;
/** The same where no solo is due: at the song's end, or by a timing that has its solos already. */
const LONGEST_DELAY = 45;
const SHORTEST_SONG = 20;

/** One playing of a song, as far as it has come. Its times are by any one clock. */
export interface Run {
  /** When the chart came to its top. The band may have talked and tuned after that. */
  openedAt: number;
  /** When the song is known to have started. */
  startedAt: number | null;
  /** The spans' lengths by the timing that auto-scroll followed, if it did. */
  followed: number[] | null;
  marks: Mark[];
  /** A flick has passed over lines that were never read, and the player has not gone back. */
  overshot: boolean;
}

export function newRun(openedAt: number): Run {
  return { openedAt, startedAt: null, followed: null, marks: [], overshot: false };
}

/**
 * The run after the player has moved to a place, or null if they went back to practise. A mark
 * that `merges`, as a drag's or a correction's does, replaces one that was made just before.
 */
export function withMark(run: Run, mark: Mark, merges: boolean): Run | null {
  const within = (seconds: number, { second }: Mark): boolean => mark.second - second <= seconds;
  const marks = run.marks.filter(
    (earlier) =>
      !(earlier.place > mark.place && within(SLIP, earlier)) &&
      !(merges && within(JUST_BEFORE, earlier)),
  );
  const wentBack = (marks.at(-1)?.place ?? 0) - mark.place;
  if (wentBack > PLACE_ERROR) return null;
  return { ...run, marks: wentBack > 0 ? marks : [...marks, mark] };
}

/** The run after the player has turned a page back by hand. Null unless the last turn was a slip. */
export function withTurnBack(run: Run, second: number): Run | null {
  const last = run.marks.at(-1);
  return last && second - last.second > SLIP ? null : { ...run, marks: run.marks.slice(0, -1) };
}

function seenMarks({ startedAt, marks }: Run): Mark[] {
  return startedAt === null ? marks : [{ place: 0, second: startedAt }, ...marks];
}

function expectedLengths(run: Run, timeline: Timeline, marks: Mark[]): number[] {
  return run.followed ?? lengthsAtPace(timeline, paceOf(timeline, marks));
}

/** When the song is likely to end, by its pace so far. Null before the first move. */
export function likelyEnd(run: Run, timeline: Timeline): number | null {
  const last = run.marks.at(-1);
  if (!last) return null;
  const left = sumBetween(expectedLengths(run, timeline, seenMarks(run)), last.place);
  return last.second + left;
}

/** Whether a band could have played from each of these marks to the next. */
function isPlausible(run: Run, timeline: Timeline, expected: number[], marks: Mark[]): boolean {
  const sung = timeline.spans.map(({ hasWords }) => Number(hasWords));
  const longestWait = run.followed ? LONGEST_DELAY : LONGEST_SOLO;
  return stretchesOf(marks).every(
    ({ from, to, seconds }) =>
      seconds >= QUICKEST_LINE * (sumBetween(sung, from, to) - PLACE_ERROR) &&
      seconds <= sumBetween(expected, from, to) + longestWait,
  );
}

/**
 * Each span's length in a run that the player left at `leftAt`, or null if the run was no playing
 * of the song. A start that was not seen is estimated, and so is an end that is far from `leftAt`.
 */
export function lengthsOfRun(run: Run, timeline: Timeline, leftAt: number): number[] | null {
  const [first, last, likely] = [run.marks[0], run.marks.at(-1), likelyEnd(run, timeline)];
  if (!first || !last || likely === null || run.overshot) return null;
  const turns = seenMarks(run);
  const left = { place: timeline.spans.length, second: leftAt };
  const endSeen =
    leftAt <= likely + LONGEST_DELAY &&
    isPlausible(run, timeline, expectedLengths(run, timeline, turns), [last, left]);
  const seen = endSeen ? [...turns, left] : turns;
  const pace = paceOf(timeline, seen);
  if (pace === null || pace < QUICKEST_LINE || pace > SLOWEST_PACE) return null;

  const expected = expectedLengths(run, timeline, seen);
  const opening = sumBetween(expected, 0, first.place) + (run.followed ? 0 : ASSUMED_INTRO);
  const start = run.startedAt ?? Math.max(run.openedAt, first.second - opening);
  const end = endSeen ? left : { ...left, second: likely };
  const marks = [{ place: 0, second: start }, ...run.marks, end];
  const length = end.second - start;
  if (length < SHORTEST_SONG || length > LONGEST_TIMING_SEC) return null;
  return isPlausible(run, timeline, expected, marks)
    ? learnLengths(timeline, expected, marks)
    : null;
}
