import { distance, keyOfText, writtenKey } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongFields } from "@/lib/model/song";
import { clashesWithKey, fitsKey, guessKey, type Harmony } from "@/lib/music/guessKey";
import { isSameKey, readKey, shiftKey, storedKey, usualKey, type Key } from "@/lib/music/key";

/** A key field that disagrees with the song's text. Both keys are keys that the audience hears. */
export interface KeyConflict {
  fieldKey: Key;
  chordsKey: Key;
  /** The text names `chordsKey`. Otherwise it is what the chords suggest. */
  named: boolean;
}

/**
 * - `transpose`: play the song in the field's key.
 * - `rename`: call the key so, and move no chord.
 * - `keep`: give the field the key of the chords.
 */
export type KeyAnswer = "transpose" | "rename" | "keep";

export interface SettledKey {
  fields: Pick<SongFields, "key" | "keyConfirmed">;
  /** The transpose for the song to remember, or null if the answer sets none. */
  transpose: number | null;
}

type Misfit = (harmony: Harmony, written: Key) => boolean;

/** Another key fits the chords and this one does not, as with C over G, C, D and Em. */
function isOutdone(harmony: Harmony, written: Key): boolean {
  const guess = guessKey(harmony);
  const guessFits = guess !== null && fitsKey(harmony, guess);
  return (guessFits && !fitsKey(harmony, written)) || clashesWithKey(harmony, written);
}

function conflictIn(song: SongFields, misfits: Misfit): KeyConflict | null {
  const parsed = parsedOf(song);
  const fieldKey = song.key === null || song.keyConfirmed ? null : readKey(song.key);
  const textKey = keyOfText(parsed, song.writtenChords);
  const guess = guessKey(parsed.harmony);
  if (!fieldKey || !textKey || !guess) return null;
  if (parsed.fields.key !== null && !isSameKey(fieldKey, textKey)) {
    return { fieldKey, chordsKey: textKey, named: true };
  }
  const written = writtenKey(parsed, song.writtenChords, fieldKey);
  if (!misfits(parsed.harmony, written)) return null;
  return { fieldKey, chordsKey: shiftKey(guess, fieldKey.pitch - written.pitch), named: false };
}

/** A stored song's key is A over `{key: G}`, or over G, C and D with no `{key}`. Em over those is fine. */
export function findKeyConflict(song: SongFields): KeyConflict | null {
  return conflictIn(song, clashesWithKey);
}

/** The key in the field, the text's key and the chords' key, as one value to compare. */
function keysOf(song: SongFields): string {
  const parsed = parsedOf(song);
  return [
    song.key,
    keyOfText(parsed, song.writtenChords)?.pitch,
    guessKey(parsed.harmony)?.pitch,
  ].join();
}

/**
 * As `findKeyConflict`, but stricter where the edit has changed the key or the chords' key. If the
 * saved key still fits, it is taken for the chords' key in place of a guess.
 */
export function findEditedKeyConflict(
  edited: SongFields,
  saved: SongFields | undefined,
): KeyConflict | null {
  if (saved && keysOf(saved) === keysOf(edited)) return findKeyConflict(edited);
  const conflict = conflictIn(edited, isOutdone);
  const savedKey = saved?.key ? readKey(saved.key) : null;
  if (!conflict || conflict.named || !saved || !savedKey) return conflict;
  const stillFits = !conflictIn({ ...edited, key: saved.key }, isOutdone);
  return stillFits ? { ...conflict, chordsKey: savedKey } : conflict;
}

/** A transpose keeps the mode, so to play a song in G in A minor, its key is first taken as E minor. */
function inModeOf(key: Key, { minor }: Key): Key {
  return key.minor === minor ? key : usualKey(key.pitch + (minor ? -3 : 3), minor);
}

/** There is nothing to transpose between a key and its relative, such as G and Em. */
export function answersTo({ fieldKey, chordsKey }: KeyConflict): KeyAnswer[] {
  const moves = inModeOf(chordsKey, fieldKey).pitch !== fieldKey.pitch;
  return moves ? ["transpose", "rename", "keep"] : ["rename", "keep"];
}

export function settleKey({ fieldKey, chordsKey }: KeyConflict, answer: KeyAnswer): SettledKey {
  const key = { transpose: inModeOf(chordsKey, fieldKey), rename: fieldKey, keep: chordsKey }[
    answer
  ];
  return {
    fields: { key: storedKey(key), keyConfirmed: true },
    transpose: answer === "transpose" ? distance(key, fieldKey) : null,
  };
}
