import type { Habits } from "./habits";
import { isChordLine } from "./judgeChordLine";
import { judgeMixedLine } from "./judgeMixedLine";
import { isProse, splitWords, type LooseWord, type Setting } from "./looseWords";

const SUFFIX_START = String.raw`[^a-zà-ÿ']|$|m(?:[^a-zà-ÿ]|$|aj|in|add|sus)|sus|add|dim|aug|on[A-G]`;
const SOLFEGE = "D[oóOÓ]|R[eéEÉ]|M[iI]|F[aáAÁ]|S[oO][lL]|L[aáAÁ]|S[iI]";
const LOWERCASE = "d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si|[A-Ha-h][ie]?s|[a-h]";
/** Most lyrics fail this, and need no closer look. It errs on the side of a closer look. */
const MAY_HOLD_CHORDS = new RegExp(
  String.raw`[|｜Ａ-Ｈ]|(?:[A-HАВСЕН]|${SOLFEGE})b?(?:${SUFFIX_START})|(?:^|:)[ (]*(?:${LOWERCASE})b?(?:${SUFFIX_START})`,
);

/** Finds the chords in text that has no brackets. Returns its words, or null if all are just text. */
export function findLooseChords(
  text: string,
  setting: Setting,
  habits: Habits,
): LooseWord[] | null {
  if (setting !== "grid" && !MAY_HOLD_CHORDS.test(text)) return null;
  const words = splitWords(text);
  if (setting !== "grid" && words.some(isProse)) {
    if (words.some(({ chord }) => chord !== null)) judgeMixedLine(text, words, setting);
  } else if (setting === "grid" || isChordLine(words, setting, habits)) {
    for (const word of words) {
      if (word.kind !== "sign" && word.kind !== "prose") word.verdict = "chords";
    }
  }
  return words.some(({ verdict }) => verdict !== "text") ? words : null;
}
