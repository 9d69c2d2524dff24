import type { Language } from "@/lib/model/settings";

const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const KATAKANA_TO_HIRAGANA = 0x60;

/**
 * Text without case, accents, punctuation, width or the kind of kana, and with single spaces.
 * "Don’t  Go" gives "dont go". "10,000" and "10 000" give "10000", and "&" gives "and".
 */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("&", " and ")
    .replace(/[\u0300-\u036fʼ`\p{P}]/gu, "")
    .normalize("NFC")
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[^\S\n]+/g, " ")
    .replace(/(\d) (?=000)/g, "$1");
}

/** The folded words of a query. "Rock-n-Roll" gives three, so that it finds "Rock 'n' Roll". */
export function queryWords(query: string): string[] {
  return foldForSearch(query.replace(/[-–—_/\n]/g, " "))
    .split(" ")
    .filter(Boolean);
}

/** Returns a test of already folded text: it must hold every word of the query, in any order. */
export function searchFor(query: string): (folded: string) => boolean {
  const words = queryWords(query);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Dictionary order in a language, with "Psalm 9" before "Psalm 23". */
export function alphabeticalIn(language: Language): (a: string, b: string) => number {
  return new Intl.Collator(language, { numeric: true }).compare;
}
