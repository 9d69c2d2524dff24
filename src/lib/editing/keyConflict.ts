import { distance, keyOfText, writtenKey } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongFields } from "@/lib/model/song";
import { clashesWithKey, guessKey } from "@/lib/music/guessKey";
import { isSameKey, readKey, shiftKey, storedKey, usualKey, type Key } from "@/lib/music/key";
import { wrapOctave } from "@/lib/music/note";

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

/** The field's key is A over `{key: G}`, or over G, C and D with no `{key}`. Em over those is fine. */
export function findKeyConflict(song: SongFields): KeyConflict | null {
  const parsed = parsedOf(song);
  const fieldKey = song.key === null || song.keyConfirmed ? null : readKey(song.key);
  const textKey = keyOfText(parsed, song.writtenChords);
  const guess = guessKey(parsed.harmony);
  if (!fieldKey || !textKey || !guess) return null;
  const written = writtenKey(parsed, song.writtenChords, fieldKey);
  if (parsed.fields.key !== null && !isSameKey(fieldKey, textKey)) {
    return { fieldKey, chordsKey: textKey, named: true };
  }
  if (!clashesWithKey(parsed.harmony, written)) return null;
  return { fieldKey, chordsKey: shiftKey(guess, fieldKey.pitch - written.pitch), named: false };
}

/** As `findKeyConflict`, for an edit. Where only the key was changed, the saved key beats a guess. */
export function findEditedKeyConflict(
  edited: SongFields,
  saved: SongFields | undefined,
): KeyConflict | null {
  const conflict = findKeyConflict(edited);
  const savedKey = saved?.key ? readKey(saved.key) : null;
  if (!conflict || conflict.named || !saved || !savedKey) return conflict;
  const stillFits = !findKeyConflict({ ...edited, key: saved.key });
  return stillFits ? { ...conflict, chordsKey: savedKey } : conflict;
}

/** A transpose keeps the mode, so to play a song in G in A minor, its key is first taken as E minor. */
function inModeOf(key: Key, { minor }: Key): Key {
  return key.minor === minor ? key : usualKey(wrapOctave(key.pitch + (minor ? -3 : 3)), minor);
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
