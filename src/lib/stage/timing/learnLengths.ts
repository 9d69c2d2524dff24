import { eachBetween, sumBetween, type Span, type Timeline } from "./timeline";

/* Times in this file are seconds. */

/** What a line takes when nothing is known of the song's pace. */
export const USUAL_PACE = 4;
const USUAL_INTRO = 20;
const USUAL_OUTRO = 10;
/** No more of a page's time than this is taken for an intro or outro before the pace is known. */
const MOST_UNSUNG = 1 / 3;
/** The share of a song's lines that are sung faster than its pace. Most slower pages hold a solo. */
const PACE_QUANTILE = 0.1;
/** Of the first page's extra time beyond a usual intro, this share is intro too. */
const LONG_INTRO_SHARE = 0.6;
/** This much of a page's extra time is slower singing, and only the remainder is a solo. */
const SLOWER_SINGING = 5;

/** The band was at this place of the timeline at this second. */
export interface Mark {
  place: number;
  second: number;
}

/** From one mark to the next. */
interface Stretch {
  from: number;
  to: number;
  seconds: number;
}

export function stretchesOf(marks: Mark[]): Stretch[] {
  return marks.slice(1).map(({ place, second }, index) => {
    const before = marks[index] as Mark;
    return { from: before.place, to: place, seconds: second - before.second };
  });
}

/** What a usual line takes between these marks, or null if no line lies between them. */
export function paceOf({ spans }: Timeline, marks: Mark[]): number | null {
  const weights = spans.map(({ weight }) => weight);
  const paces = stretchesOf(marks)
    .map(({ from, to, seconds }) => {
      const weight = sumBetween(weights, from, to);
      const unsung = (from === 0 ? USUAL_INTRO : 0) + (to === spans.length ? USUAL_OUTRO : 0);
      return { weight, pace: (seconds - Math.min(unsung, MOST_UNSUNG * seconds)) / weight };
    })
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => a.pace - b.pace);
  let faster = PACE_QUANTILE * paces.reduce((sum, { weight }) => sum + weight, 0);
  return paces.find(({ weight }) => (faster -= weight) <= 0)?.pace ?? null;
}

/** Each span's length in a song that is sung straight through at this pace. */
export function lengthsAtPace({ spans }: Timeline, pace: number | null): number[] {
  return [...spans.slice(0, -1).map(({ weight }) => weight * (pace ?? USUAL_PACE)), USUAL_OUTRO];
}

/** The span at which a stretch's solo is as likely to have come as to be still to come. */
function likelySolo(odds: number[], { from, to }: Stretch): number {
  let left = sumBetween(odds, from, to) / 2;
  let found = Math.floor(from);
  eachBetween(from, to, (index, share) => {
    if (left > 0) found = index;
    left -= share * (odds[index] ?? 0);
  });
  return found;
}

function isWordlessLine(span: Span | undefined): boolean {
  return span !== undefined && span.line !== null && !span.hasWords;
}

/**
 * Each span's length, such that the song passes every mark. The marks run from its start to its
 * end. A stretch that took longer than `expected` gets one intro or solo: eight lines of 4 s that
 * took 50 s from the start had an intro of 18 s. Spreading that time would leave every line wrong.
 */
export function learnLengths({ spans }: Timeline, expected: number[], marks: Mark[]): number[] {
  const odds = spans.map(({ soloOdds }) => soloOdds);
  const lengths = spans.map(() => 0);

  /** An intro or a solo that is written out shares its time among its lines. */
  function lengthen(index: number, seconds: number, { from, to }: Stretch): void {
    let [first, end] = [index, index + 1];
    if (isWordlessLine(spans[index])) {
      while (first > from && isWordlessLine(spans[first - 1])) first--;
      while (end < to && isWordlessLine(spans[end])) end++;
    }
    for (let at = first; at < end; at++) (lengths[at] as number) += seconds / (end - first);
  }

  for (const stretch of stretchesOf(marks)) {
    const { from, to, seconds } = stretch;
    const usual = sumBetween(expected, from, to);
    const extra = Math.max(0, seconds - usual);
    const longIntro = USUAL_INTRO + LONG_INTRO_SHARE * (extra - USUAL_INTRO);
    const intro = from === 0 ? Math.min(extra, longIntro) : 0;
    const solo = Math.max(0, extra - intro - (usual > 0 ? SLOWER_SINGING : 0));
    if (intro > 0) lengthen(isWordlessLine(spans[1]) ? 1 : 0, intro, stretch);
    if (solo > 0) lengthen(likelySolo(odds, stretch), solo, stretch);
    const scale = (seconds - intro - solo) / (usual || 1);
    eachBetween(from, to, (index, share) => {
      (lengths[index] as number) += share * scale * (expected[index] ?? 0);
    });
  }
  return lengths;
}
