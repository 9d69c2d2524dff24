import { distance, keyAsWritten } from "@/lib/chart/keyAndCapo";
import { applyKeyIntent, type KeyIntent } from "@/lib/chart/keyIntent";
import { pitchMove } from "@/lib/chart/pitchMove";
import { liftOfText, misfits, readingOf, textKey } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { PerfState } from "@/lib/model/perfState";
import type { SongFields } from "@/lib/model/song";
import { clashesWithKey, fitsKey, guessKey, type Harmony } from "@/lib/music/guessKey";
import { isSameKey, readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import { editorFields } from "./songForm";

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
 * - `keep`: give the field the key of the chords, and play the song in that key.
 */
export type KeyAnswer = "transpose" | "rename" | "keep";

/** A checked form. */
export interface SongToSave {
  fields: SongFields;
  /** Set where an answer about the key says what the song plays in. */
  transpose?: number;
}

type Misfit = (harmony: Harmony, written: Key) => boolean;

/** Another key fits the chords and this one does not, as with C over G, C, D and Em. */
function isOutdone(harmony: Harmony, written: Key): boolean {
  const guess = guessKey(harmony);
  const guessFits = guess !== null && fitsKey(harmony, guess);
  return (guessFits && !fitsKey(harmony, written)) || clashesWithKey(harmony, written);
}

function conflictIn(song: SongFields, isWrong: Misfit): KeyConflict | null {
  const { harmony } = parsedOf(song);
  const fieldKey = song.key === null || song.keyConfirmed ? null : readKey(song.key);
  const [ofText, guess] = [textKey(song), guessKey(harmony)];
  if (!fieldKey || !ofText || !guess) return null;
  const agrees = isSameKey(fieldKey, ofText);
  if (!agrees && !readingOf(song).keyGuessed) return { fieldKey, chordsKey: ofText, named: true };
  // The text's own key is doubted only as an import would doubt it.
  if (!(agrees ? misfits : isWrong)(harmony, keyAsWritten(song, fieldKey))) return null;
  return { fieldKey, chordsKey: agrees ? shiftKey(guess, liftOfText(song)) : ofText, named: false };
}

/** The chords of a text that names no key were rewritten, and the saved key stayed behind. */
function leftBehind(edited: SongFields, saved: SongFields): KeyConflict | null {
  const [fieldKey, savedKey] = [edited, saved].map(({ key }) => readKey(key ?? ""));
  if (!fieldKey || !savedKey || edited.keyConfirmed || !readingOf(edited).keyGuessed) return null;
  const stayed = isSameKey(fieldKey, shiftKey(savedKey, liftOfText(edited) - liftOfText(saved)));
  const chordsKey = stayed ? shiftKey(savedKey, pitchMove(saved, edited)) : fieldKey;
  return isSameKey(fieldKey, chordsKey) ? null : { fieldKey, chordsKey, named: false };
}

/** The key in the field, the text's key and the chords' key, as one value to compare. */
function keysOf(song: SongFields): string {
  return [song.key, textKey(song)?.pitch, guessKey(parsedOf(song).harmony)?.pitch].join();
}

/**
 * The key is A over `{key: G}`, or over G, C and D with no `{key}`. The check is stricter where the
 * edit has changed a key. If the saved key still fits, it stands for the chords in place of a guess.
 */
export function findKeyConflict(
  edited: SongFields,
  saved: SongFields | undefined,
): KeyConflict | null {
  if (saved && keysOf(saved) === keysOf(edited)) return conflictIn(edited, misfits);
  const rewritten = saved && leftBehind(edited, saved);
  if (rewritten) return rewritten;
  const conflict = conflictIn(edited, isOutdone);
  const savedKey = saved?.key ? readKey(saved.key) : null;
  if (!conflict || conflict.named || !saved || !savedKey) return conflict;
  const stillFits = !conflictIn({ ...edited, key: saved.key }, isOutdone);
  return stillFits ? { ...conflict, chordsKey: savedKey } : conflict;
}

/** A transpose keeps the mode, so it cannot take a song in G to Gm. */
export function answersTo({ fieldKey, chordsKey }: KeyConflict): KeyAnswer[] {
  return fieldKey.minor === chordsKey.minor ? ["transpose", "rename", "keep"] : ["rename", "keep"];
}

export function answerConflict(
  edited: SongFields,
  { fieldKey, chordsKey }: KeyConflict,
  answer: KeyAnswer,
): SongToSave {
  if (answer === "rename") return { fields: { ...edited, keyConfirmed: true } };
  return {
    fields: { ...edited, key: storedKey(chordsKey), keyConfirmed: true },
    transpose: answer === "transpose" ? distance(chordsKey, fieldKey) : 0,
  };
}

/** What saving a form means for the song's keys. */
export function revisionOf({ fields, transpose }: SongToSave): KeyIntent<SongFields> {
  const remembered = transpose === undefined ? {} : { transpose };
  return { kind: "revise", fields: editorFields(fields), remembered };
}

/** What the song will remember once the form is saved. `saved` is absent for a new song. */
export function rememberedAfter(
  form: SongToSave,
  saved: SongFields | undefined,
  remembered: PerfState,
): PerfState {
  const records = { song: saved ?? form.fields, remembered, entries: [] };
  return applyKeyIntent(records, revisionOf(form)).remembered;
}
