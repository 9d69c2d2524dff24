import { settleNote, type Chord, type Dialect } from "@/lib/music/dialect";
import { guessKey, scoreKey } from "@/lib/music/guessKey";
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
  /** Whether the named key is the one heard with the capo on, not that of the shapes. */
  namesSound: boolean;
}

/** The chords written in the parts from `start` up to `end`, in the order played. */
export type ChordsIn = (start: number, end: number) => Chord[];

/** How much better another reading of a named key must fit before it replaces the usual one. */
const CLEARLY_BETTER = 0.3;

function settleKey(written: WrittenKey, dialect: Dialect, chords: () => Chord[]): Key {
  const tonic = simplify(settleNote(written.tonic, dialect));
  const [major, minor] = [keyOf(tonic, false), keyOf(tonic, true)];
  if (written.minor !== null) return written.minor ? minor : major;
  if (written.tonic.casing !== "lower") return major;
  return scoreKey(chords(), minor) > scoreKey(chords(), major) ? minor : major;
}

/** Of the distances by which a named key may lie above the written chords, the one that fits. */
function bestOffset(key: Key, offsets: number[], chords: () => Chord[]): number {
  const [usual = 0, ...others] = new Set(offsets);
  if (others.length === 0) return usual;
  const played = chords();
  let [best, bestScore] = [usual, scoreKey(played, shiftKey(key, -usual)) + CLEARLY_BETTER];
  for (const offset of others) {
    const score = scoreKey(played, shiftKey(key, -offset));
    if (score > bestScore) [best, bestScore] = [offset, score];
  }
  return best;
}

/** A first `{key}` that comes late names the whole song, unless the chords before it disagree. */
function namesOpening(key: Key, before: Chord[], after: Chord[]): boolean {
  const guess = guessKey(before);
  if (!guess || after.length === 0) return true;
  return scoreKey(before, key) + CLEARLY_BETTER * 2 > scoreKey(before, guess);
}

/** Works out the key that each part of the song is written in. */
export function settleKeys(draft: Draft, dialect: Dialect, chordsIn: ChordsIn): SettledKeys {
  const { parts } = draft.table;
  const keys = parts.map(
    ({ named }, index) => named && settleKey(named, dialect, () => chordsIn(index, index + 1)),
  );
  const nextNamed = (after: number): number => {
    const index = keys.findIndex((key, at) => at > after && key !== null);
    return index < 0 ? parts.length : index;
  };
  const first = nextNamed(-1);
  const firstKey = keys[first] ?? null;
  const opens =
    firstKey !== null &&
    (first === 0 || namesOpening(firstKey, chordsIn(0, first), chordsIn(first, parts.length)));
  const named = opens ? firstKey : null;
  const end = opens ? nextNamed(first) : first;

  const capo = draft.fields.capo ?? 0;
  const move = parts[0]?.transpose ?? 0;
  const offsets = draft.keyHeader === "sounding" ? [move + capo, 0] : [0, move + capo, move];
  const offset = named ? bestOffset(named, offsets, () => chordsIn(0, end)) : 0;
  const opening = named ? shiftKey(named, -offset) : guessKey(chordsIn(0, end));

  let current: Key | null = null;
  let transposeAtKey = move;
  const written = parts.map(({ transpose }: Part, index) => {
    const stated = index >= end ? keys[index] : null;
    if (!stated) return current;
    const key = shiftKey(stated, -offset);
    const before = current ?? opening;
    // In "{transpose: 2} {key: A}" after a part in G, the key only names the result.
    const namesResult = before && isSameKey(key, shiftKey(before, transpose - transposeAtKey));
    if (!namesResult) [current, transposeAtKey] = [isSameKey(key, opening) ? null : key, transpose];
    return current;
  });
  return {
    named,
    opening,
    parts: written,
    namesSound: capo > 0 && offset === move + capo && offset !== 0,
  };
}

/** How far a chorus written in one key moves when it is recalled in another of the same mode. */
export function recallDistance(home: Key | null, here: Key | null): number {
  return home && here && home.minor === here.minor ? here.pitch - home.pitch : 0;
}
