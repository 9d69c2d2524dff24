import type { Syllable } from "./syllables";

export const COST = {
  unevenRun: 1,
  unevenOpening: 1,
  unevenEnding: 1,
  shareOfLine: 0.3,
  sameWord: -1.5,
  sameWordBefore: -0.5,
  bothAfterPause: -1,
  onWeakWord: 1.2,
  afterWeakWord: -0.3,
  insideWord: 0.8,
  bothFirst: -2,
  bothLastWord: -1,
};

function costOfSyllable(from: Syllable[], source: number, to: Syllable[], target: number): number {
  const [was, now] = [from[source] as Syllable, to[target] as Syllable];
  const before = to[target - 1];
  let cost = COST.shareOfLine * Math.abs(target - (source * to.length) / from.length);
  if (was.word === now.word && was.place === now.place) cost += COST.sameWord;
  if (before && before.word === from[source - 1]?.word) cost += COST.sameWordBefore;
  if (was.afterPause && now.afterPause) cost += COST.bothAfterPause;
  if (now.weak && !was.weak) cost += COST.onWeakWord;
  if (before?.weak && !was.weak) cost += COST.afterWeakWord;
  if (now.place > 0 && was.place === 0) cost += COST.insideWord;
  if (source === 0 && target === 0) cost += COST.bothFirst;
  if (was.word === from.at(-1)?.word && now.word === to.at(-1)?.word) cost += COST.bothLastWord;
  return cost;
}

interface Placing {
  cost: number;
  targets: number[];
}

function cheapest(placings: Placing[], extra: (last: number) => number): Placing {
  let best: Placing = { cost: Infinity, targets: [] };
  for (const { cost, targets } of placings) {
    const total = cost + extra(targets.at(-1) ?? 0);
    if (total < best.cost) best = { cost: total, targets };
  }
  return best;
}

/** A chord moves no further than this many syllables from its share of the line. */
const REACH = 3;
/** Two chords share a syllable only where the line has too few. */
const SHARED_SYLLABLE = 5;

/**
 * Takes rising indexes into the syllables of one line, and gives those that are sung at the same
 * moments in another. The runs between them keep their lengths as nearly as the words allow.
 */
export function placeBySyllable(from: Syllable[], sources: number[], to: Syllable[]): number[] {
  let placings: Placing[] = [{ cost: 0, targets: [] }];
  sources.forEach((source, index) => {
    const run = source - (sources[index - 1] ?? 0);
    const share = Math.round((source * to.length) / from.length);
    const next: Placing[] = [];
    for (
      let target = Math.max(0, share - REACH);
      target <= share + REACH && target < to.length;
      target++
    ) {
      const { cost, targets } = cheapest(placings, (last) => {
        if (index === 0) return COST.unevenOpening * Math.abs(target - run);
        if (target <= last) return target === last ? SHARED_SYLLABLE + run : Infinity;
        return COST.unevenRun * Math.abs(target - last - run);
      });
      next.push({
        cost: cost + costOfSyllable(from, source, to, target),
        targets: [...targets, target],
      });
    }
    placings = next;
  });
  const ending = from.length - (sources.at(-1) ?? 0);
  return cheapest(placings, (last) => COST.unevenEnding * Math.abs(to.length - last - ending))
    .targets;
}
