import type { Syllable } from "./syllables";

/**
 * What speaks against a syllable for a chord. The unit is a run between two chords that is one note
 * longer or shorter than the author's. So "[G]Rain on the [C]roof" gives "[G]Snow is on the [C]hill".
 */
const COST = {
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

function noteOf(line: Syllable[], index: number | undefined): number {
  return line[index ?? 0]?.note ?? 0;
}

function notesIn(line: Syllable[]): number {
  return noteOf(line, line.length - 1) + 1;
}

function costOfSyllable(from: Syllable[], source: number, to: Syllable[], target: number): number {
  const [was, now] = [from[source] as Syllable, to[target] as Syllable];
  const before = to[target - 1];
  let cost = COST.shareOfLine * Math.abs(now.note - (was.note * notesIn(to)) / notesIn(from));
  if (was.word === now.word && was.place === now.place) cost += COST.sameWord;
  if (before && before.word === from[source - 1]?.word) cost += COST.sameWordBefore;
  if (was.afterPause && now.afterPause) cost += COST.bothAfterPause;
  if (now.weak && !was.weak) cost += COST.onWeakWord;
  if (before?.weak && !was.weak) cost += COST.afterWeakWord;
  if (now.place > 0 && was.place === 0 && !before?.weak) cost += COST.insideWord;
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
    const run = noteOf(from, source) - noteOf(from, sources[index - 1]);
    const share = Math.round((source * to.length) / from.length);
    const next: Placing[] = [];
    for (
      let target = Math.max(0, share - REACH);
      target <= share + REACH && target < to.length;
      target++
    ) {
      const { cost, targets } = cheapest(placings, (last) => {
        if (index === 0) return Math.abs(noteOf(to, target) - run);
        if (target <= last) return target === last ? SHARED_SYLLABLE + run : Infinity;
        return Math.abs(noteOf(to, target) - noteOf(to, last) - run);
      });
      next.push({
        cost: cost + costOfSyllable(from, source, to, target),
        targets: [...targets, target],
      });
    }
    placings = next;
  });
  const ending = notesIn(from) - noteOf(from, sources.at(-1));
  return cheapest(placings, (last) => Math.abs(notesIn(to) - noteOf(to, last) - ending)).targets;
}
