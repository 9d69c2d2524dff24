import type { Language } from "@/lib/model/settings";
import { foldForSearch } from "./search";

const DIGITS_AND_SIGNS = "#";
const KANJI = "漢";
const OTHER_SCRIPTS = "…";
/** The head of each row of the kana table, after the first character of that row in Unicode. */
const KANA_ROWS = [
  "ぁあ",
  "かか",
  "ささ",
  "たた",
  "なな",
  "はは",
  "まま",
  "ゃや",
  "らら",
  "ゎわ",
  "ゔあ",
  "ゕか",
];
/** Letters that a language's dictionaries file apart, and not with their plain letter. */
const OWN_LETTERS: Partial<Record<Language, string>> = { es: "Ñ" };

/** A title as it is filed: "¿Dónde?" stands under D, and "(Old) Tram" under O. */
export function filedAs(title: string): string {
  return title.replace(/^[\p{P}\s]+/u, "") || title;
}

/**
 * What an index in this language lists a title under. "Über" gives "U", "ゴール" gives "か", and
 * "99" gives "#". The reading of a kanji is not known, so they all share one place.
 */
function initialOf(title: string, language: Language): string {
  const filed = filedAs(title);
  if (/^[a-z](?![\u0300-\u036f])/i.test(filed)) return filed.charAt(0).toUpperCase();
  const written = filed.slice(0, 2).normalize("NFC").charAt(0).toUpperCase();
  if (written === OWN_LETTERS[language]) return written;
  const letter = foldForSearch(filed.replace("&", "")).charAt(0);
  if (/[ぁ-ゖ]/.test(letter))
    return KANA_ROWS.findLast((row) => row.charAt(0) <= letter)?.[1] ?? letter;
  if (/[一-鿿]/.test(letter)) return KANJI;
  if (letter !== letter.toUpperCase()) return letter.toUpperCase();
  return /\p{L}/u.test(letter) ? OTHER_SCRIPTS : DIGITS_AND_SIGNS;
}

export interface Initial {
  letter: string;
  /** Where its first title is in the list. */
  index: number;
}

/** The initials that a sorted list has, in the list's own order. */
export function initialsOf(titles: string[], language: Language): Initial[] {
  const firsts = new Map<string, number>();
  titles.forEach((title, index) => {
    const letter = initialOf(title, language);
    if (!firsts.has(letter)) firsts.set(letter, index);
  });
  return [...firsts].map(([letter, index]) => ({ letter, index }));
}
