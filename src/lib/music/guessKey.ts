import type { Chord } from "./dialect";
import { keyOf, type Key } from "./key";
import { pitchOf, simplify, type Note } from "./note";
import type { Remark } from "./readWord";

/** A major or minor triad, and its share of a song. */
interface Triad {
  root: Note;
  pitch: number;
  minor: boolean;
  share: number;
}

/** What a stretch of a song says about its key. */
export interface Harmony {
  triads: Triad[];
  first: Chord | undefined;
  last: Chord | undefined;
}

/** What one bracket holds, and how often it is played. */
export interface PlayedSymbol {
  pieces: (Chord | Remark)[];
  uses: number;
}

/**
 * How much a major and a minor chord speak for a key, by their root's semitones above its tonic.
 * These were fitted by logistic regression to 1,550 public charts that name their key, and rounded.
 */
const IN_MAJOR = {
  major: [13, -7, -2, 0, -3, 8, -7, 7, 0, -2, -2, -7],
  minor: [-9, -12, 3, -11, 3, -3, -6, -7, -13, 8, -13, -4],
};
const IN_MINOR = {
  major: [-5, -6, -5, 3, -13, 1, -9, 5, 3, -11, 3, -12],
  minor: [14, -11, -5, -11, -12, 4, -13, 3, -9, -9, -2, -12],
};
const OPENS_ON_TONIC = 2;
const CLOSES_ON_TONIC = 0.7;
const MOST_FOREIGN_SHARE = 0.1;
const PLAINLY_WORSE = 6;

/** A diminished chord or a lone bass could belong to any key, so it counts only when nothing else does. */
const HARDLY_ANY = 1e-6;

/** `played` is in the order of first use, and `closing` is what is played last. */
export function findHarmony(played: PlayedSymbol[], closing: PlayedSymbol | undefined): Harmony {
  const triads: Triad[] = [];
  const byName = Array<Triad | undefined>(24);
  let first: Chord | undefined;
  played.forEach(({ pieces, uses }) => {
    for (let index = 0, count = pieces.length; index < count; index++) {
      const chord = pieces[index] as Chord | Remark;
      // A number says nothing about the key.
      if (chord.kind !== "chord" || chord.written.root?.family === "number") continue;
      first ??= chord;
      const { root, quality } = chord;
      const note = root ?? chord.bass ?? 0;
      const pitch = pitchOf(note);
      const minor = quality === "minor" || quality === "diminished";
      const share = root === null || quality === "diminished" ? HARDLY_ANY : uses;
      const name = minor ? pitch + 12 : pitch;
      const known = byName[name];
      if (known) known.share += share;
      else triads.push((byName[name] = { root: note, pitch, minor, share }));
    }
  });
  // Shares go by the square root of the uses, so that one long vamp cannot outvote the song.
  const total = triads.reduce((sum, triad) => sum + (triad.share = Math.sqrt(triad.share)), 0);
  triads.forEach((triad) => (triad.share /= total));
  return { triads, first, last: closing?.pieces.findLast((piece) => piece.kind === "chord") };
}

function weightOf({ pitch, minor }: Triad, key: Pick<Key, "pitch" | "minor">): number {
  const table = key.minor ? IN_MINOR : IN_MAJOR;
  return (minor ? table.minor : table.major)[(pitch - key.pitch + 12) % 12] as number;
}

function isTonic(chord: Chord | undefined, key: Pick<Key, "pitch" | "minor">): boolean {
  if (!chord || chord.root === null || pitchOf(chord.root) !== key.pitch) return false;
  return chord.quality === "open" || (chord.quality === "minor") === key.minor;
}

export function scoreKey(
  { triads, first, last }: Harmony,
  key: Pick<Key, "pitch" | "minor">,
): number {
  const onTonic =
    (isTonic(first, key) ? OPENS_ON_TONIC : 0) + (isTonic(last, key) ? CLOSES_ON_TONIC : 0);
  return triads.reduce((score, triad) => score + triad.share * weightOf(triad, key), onTonic);
}

/** The share of the chords that do not belong to a key. */
export function foreignShare({ triads }: Harmony, key: Key): number {
  return triads.reduce((sum, triad) => (weightOf(triad, key) < 0 ? sum + triad.share : sum), 0);
}

/** Whether the key's own chord is played, and hardly any chord is foreign to it. */
export function fitsKey(harmony: Harmony, key: Key): boolean {
  return (
    harmony.triads.some(({ pitch, minor }) => pitch === key.pitch && minor === key.minor) &&
    foreignShare(harmony, key) <= MOST_FOREIGN_SHARE
  );
}

/** The key whose own chord this is, spelt as the chord is. */
function keyOn({ root, minor }: Triad): Key {
  return keyOf(simplify(root), minor);
}

/** The keys whose own chord is played, the likeliest first. */
export function rankKeys(harmony: Harmony): Key[] {
  return harmony.triads
    .map((triad) => ({ triad, score: scoreKey(harmony, triad) }))
    .sort((one, other) => other.score - one.score)
    .map(({ triad }) => keyOn(triad));
}

/** Whether a key is plainly not that of the chords: D over G C D Em is possible, and B♭ is not. */
export function clashesWithKey(harmony: Harmony, key: Key): boolean {
  const best = guessKey(harmony);
  if (!best || fitsKey(harmony, key)) return false;
  return scoreKey(harmony, best) - scoreKey(harmony, key) > PLAINLY_WORSE;
}

/** The first of `rankKeys`. */
export function guessKey(harmony: Harmony): Key | null {
  let best: Triad | undefined;
  let bestScore = -Infinity;
  harmony.triads.forEach((triad) => {
    const score = scoreKey(harmony, triad);
    if (score <= bestScore) return;
    best = triad;
    bestScore = score;
  });
  return best ? keyOn(best) : null;
}
