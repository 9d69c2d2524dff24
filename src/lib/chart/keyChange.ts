import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongFields } from "@/lib/model/song";
import type { Harmony } from "@/lib/music/guessKey";
import { isSameKey, type Key } from "@/lib/music/key";
import { wrapOctave } from "@/lib/music/note";
import { isKeyGuessed, originalKey, writtenKey } from "./keyAndCapo";

/** How a song's original key differs between two of its versions. */
export interface KeyChange {
  from: Key;
  to: Key;
  /** The song sounds higher or lower. Otherwise the same chords have only been given another key's name. */
  movesChords: boolean;
  /** The key is a guess in at least one of the versions. */
  guessed: boolean;
}

/** The share of their chords that two songs have in common, once the first is raised by `semitones`. */
function sharedChords(first: Harmony, second: Harmony, semitones: number): number {
  return first.triads.reduce((sum, { pitch, minor, share }) => {
    const raised = wrapOctave(pitch + semitones);
    const match = second.triads.find((triad) => triad.pitch === raised && triad.minor === minor);
    return sum + Math.min(share, match?.share ?? 0);
  }, 0);
}

/**
 * Null if the key is the same. G C D rewritten as A D E has moved, because the new chords are most
 * like the old ones raised with the key. G C D that gains an Em, and is then guessed as Em, has not.
 */
export function findKeyChange(before: SongFields, after: SongFields): KeyChange | null {
  const [old, parsed] = [parsedOf(before), parsedOf(after)];
  const [from, to] = [originalKey(old, before), originalKey(parsed, after)];
  if (!from || !to || isSameKey(from, to)) return null;
  const writtenPitch = (key: Key): number => writtenKey(parsed, after.writtenChords, key).pitch;
  const oldPitch = writtenKey(old, before.writtenChords, from).pitch;
  const likeness = (key: Key): number =>
    sharedChords(old.harmony, parsed.harmony, writtenPitch(key) - oldPitch);
  return {
    from,
    to,
    movesChords: likeness(to) > likeness(from),
    guessed: isKeyGuessed(old, before) || isKeyGuessed(parsed, after),
  };
}
