import { isRunTogether } from "@/lib/music/readWord";
import type { Habits, Style } from "./habits";
import {
  hasSeveralRoots,
  isAlsoAWord,
  isBar,
  isSpreadOut,
  isSure,
  type LooseWord,
  type Setting,
} from "./looseWords";

/** Alone on a line, these may be a word, the start of one, or the name of a part of the song. */
const NOT_ONLY_A_CHORD = /^\(?(?:[ABCEH]|Am|Em)\W*$/;
const ENDS_A_PHRASE = /[^.][,.!?…]$/;

function styleOf({ chord }: LooseWord): Style {
  if (chord?.root?.family === "solfege") return "solfege";
  return chord?.root?.casing === "lower" ? "lowercase" : "letters";
}

/** "Lam" and "Re-" are seldom words, though "Sim" and "mim" are. */
function isSolfegeMinor(word: LooseWord): boolean {
  return styleOf(word) === "solfege" && word.chord?.suffix !== "" && !/^[sm]im/i.test(word.text);
}

/** Whether nothing but a line of chords would look like this. */
function isUnmistakable(words: LooseWord[], chords: LooseWord[]): boolean {
  const plain = chords.filter(({ kind }) => kind === "plain");
  if (chords.some(isSure) || plain.some(({ text }) => !NOT_ONLY_A_CHORD.test(text))) return true;
  if (!hasSeveralRoots(chords)) return false;
  return plain.length > 1 || words.some(isBar) || isSpreadOut(words) || chords.some(isSolfegeMinor);
}

/** "La la la", "A a a" and "La mi" are sung, and "FACE" is a word. */
function readsAsLyric(words: LooseWord[], chords: LooseWord[]): boolean {
  if (chords.some(({ pieces }) => isRunTogether(pieces))) return true;
  if (chords.length > 1 && !hasSeveralRoots(chords) && !isSpreadOut(words)) return true;
  const casing = chords[0]?.chord?.root?.casing;
  return (
    casing === "title" &&
    chords.some((word) => styleOf(word) === "solfege" && word.chord?.root?.casing === "lower")
  );
}

/** Judges a line in which every word could be a chord or a sign. */
export function isChordLine(words: LooseWord[], setting: Setting, habits: Habits): boolean {
  const chords = words.filter(({ chord }) => chord !== null);
  if (chords.length === 0) return false;
  const punctuated = words.some(({ text }) => ENDS_A_PHRASE.test(text));
  if (punctuated && chords.every(isAlsoAWord) && !words.some(isBar)) return false;
  const expected =
    setting === "label" &&
    (hasSeveralRoots(chords) || !chords.some(({ kind }) => kind === "doubtful"));
  if (expected || isUnmistakable(words, chords)) {
    for (const word of chords) habits.show(styleOf(word));
    return true;
  }
  if (chords.every(({ kind }) => kind === "plain")) {
    return words.length > 1 || (words[0]?.start ?? 0) > 0 || habits.has("letters");
  }
  return !readsAsLyric(words, chords) && chords.every((word) => habits.has(styleOf(word)));
}
