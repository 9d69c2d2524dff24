import { settleNote, type Dialect } from "@/lib/music/dialect";
import { fitsKey, guessKey, scoreKey, type Harmony } from "@/lib/music/guessKey";
import { isSameKey, keyOf, shiftKey, type Key, type WrittenKey } from "@/lib/music/key";
import { simplify } from "@/lib/music/note";
import type { Draft } from "./draft";
import type { Part } from "./symbolTable";

export interface SettledKeys {
  /** The opening key, as the text names it and as the chords are written. */
  named: Key | null;
  opening: Key | null;
  /** The key that each part is written in. Null stands for the opening key. */
  parts: (Key | null)[];
  /** Whether the named key is the one heard with the capo on, and not that of the shapes. */
  namesSound: boolean;
}

/** The harmony of the parts from `start` up to `end`. */
type HarmonyIn = (start: number, end: number) => Harmony;

/** How much better another reading of a named key must score before it replaces the usual one. */
const CLEARLY_BETTER = 1.5;

/** A lowercase key is minor in German, and major when typed in haste. The chords decide. */
function settleKey(written: WrittenKey, dialect: Dialect, harmony: () => Harmony): Key {
  const tonic = simplify(settleNote(written.tonic, dialect));
  if (written.minor !== null || written.tonic.casing !== "lower")
    return keyOf(tonic, written.minor ?? false);
  const [chords, major, minor] = [harmony(), keyOf(tonic, false), keyOf(tonic, true)];
  return scoreKey(chords, minor) > scoreKey(chords, major) ? minor : major;
}

/** Of the distances by which a named key may lie above the written chords, the one that fits. */
function bestOffset(key: Key, offsets: number[], harmony: Harmony): number {
  let best = offsets[0] ?? 0;
  if (fitsKey(harmony, shiftKey(key, -best))) return best;
  let bestScore = scoreKey(harmony, shiftKey(key, -best)) + CLEARLY_BETTER;
  for (const offset of offsets) {
    const score = scoreKey(harmony, shiftKey(key, -offset));
    if (score > bestScore) [best, bestScore] = [offset, score];
  }
  return best;
}

/** A first `{key}` that comes late names the whole song, unless the chords before it disagree. */
function namesOpening(key: Key, before: Harmony, after: Harmony): boolean {
  const guess = guessKey(before);
  if (!guess || after.triads.length === 0) return true;
  return scoreKey(before, key) + CLEARLY_BETTER > scoreKey(before, guess);
}

function nextNamedPart(keys: (Key | null)[], from: number): number {
  let index = from;
  while (index < keys.length && !keys[index]) index++;
  return index;
}

/** Carries each key on to the parts after it. `changes` holds the key changes that parts state. */
function followChanges(
  parts: Part[],
  changes: (Key | null)[],
  opening: Key | null,
): (Key | null)[] {
  let current: Key | null = null;
  let transposeAtKey = parts[0]?.transpose ?? 0;
  return parts.map(({ transpose }, index) => {
    const key = changes[index];
    const before = current ?? opening;
    // In "{transpose: 2} {key: A}" after a part in G, the key only names the result.
    if (!key || (before && isSameKey(key, shiftKey(before, transpose - transposeAtKey))))
      return current;
    transposeAtKey = transpose;
    current = isSameKey(key, opening) ? null : key;
    return current;
  });
}

/** Works out the key that each part of the song is written in. */
export function settleKeys(draft: Draft, dialect: Dialect, harmonyIn: HarmonyIn): SettledKeys {
  const { parts } = draft.table;
  const keys = parts.map(
    ({ named }, index) => named && settleKey(named, dialect, () => harmonyIn(index, index + 1)),
  );
  const first = nextNamedPart(keys, 0);
  let named = keys[first] ?? null;
  if (
    named &&
    first > 0 &&
    !namesOpening(named, harmonyIn(0, first), harmonyIn(first, parts.length))
  )
    named = null;
  const end = named ? nextNamedPart(keys, first + 1) : first;

  const capo = draft.fields.capo ?? 0;
  const move = parts[0]?.transpose ?? 0;
  const offsets = draft.keyHeader === "sounding" ? [move + capo, 0] : [0, move + capo, move];
  const offset =
    named && (capo !== 0 || move !== 0) ? bestOffset(named, offsets, harmonyIn(0, end)) : 0;
  const opening = named ? shiftKey(named, -offset) : guessKey(harmonyIn(0, end));
  const changes = keys.map((key, index) => (key && index >= end ? shiftKey(key, -offset) : null));
  return {
    named,
    opening,
    parts: followChanges(parts, changes, opening),
    namesSound: offset !== 0 && offset !== move,
  };
}

/** How far a chorus written in one key moves when it is recalled in another of the same mode. */
export function recallDistance(home: Key | null, here: Key | null): number {
  return home && here && home.minor === here.minor ? here.pitch - home.pitch : 0;
}
