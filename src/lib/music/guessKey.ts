import type { Chord } from "./dialect";
import { keyOf, type Key } from "./key";
import { pitchOf, simplify, wrapOctave } from "./note";

/** How much each chord speaks for a key, by its root's semitones above the tonic. */
const IN_MAJOR = {
  major: [3, -2, 0, -1, -0.5, 2, -3, 2, -1, -0.5, 0, -1],
  minor: [-2, -3, 1.5, -3, 1, -0.5, -2, -1, -3, 1.5, -3, -1],
};
const IN_MINOR = {
  major: [-2, -1, -1, 1, -3, 0, -3, 2, 1.5, -3, 1.5, -3],
  minor: [3, -3, -1, -3, -3, 2, -3, 1, -3, -3, -1, -3],
};

function isTonic(chord: Chord | undefined, key: Key): boolean {
  if (!chord || chord.root === null || pitchOf(chord.root) !== key.pitch) return false;
  return chord.quality === "open" || (chord.quality === "minor") === key.minor;
}

/** How well chords, in the order played, fit a key. */
export function scoreKey(chords: Chord[], key: Key): number {
  const table = key.minor ? IN_MINOR : IN_MAJOR;
  let sum = 0;
  for (const { root, quality } of chords) {
    if (root === null || quality === "diminished") continue;
    sum +=
      table[quality === "minor" ? "minor" : "major"][wrapOctave(pitchOf(root) - key.pitch)] ?? 0;
  }
  const ends = Number(isTonic(chords[0], key)) + Number(isTonic(chords[chords.length - 1], key));
  return sum / (chords.length || 1) + 0.3 * ends;
}

export function guessKey(chords: Chord[]): Key | null {
  let best: Key | null = null;
  let bestScore = -Infinity;
  for (const chord of new Set(chords)) {
    const key = keyOf(simplify(chord.root ?? chord.bass ?? 0), chord.quality === "minor");
    const score = scoreKey(chords, key);
    if (score > bestScore) [best, bestScore] = [key, score];
  }
  return best;
}
