import type { Language } from "@/lib/model/settings";
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const KATAKANA_TO_HIRAGANA = 0x60;

/** Text with case, accents, apostrophes, width and the kind of kana taken out. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, "")
    .normalize("NFC")
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

/** Returns a test of already folded text: it must hold every word of the query, in any order. */
export function searchFor(query: string): (folded: string) => boolean {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}

/** Dictionary order in a language, with "Psalm 9" before "Psalm 23". */
export function alphabeticalIn(language: Language): (a: string, b: string) => number {
  return new Intl.Collator(language, { numeric: true }).compare;
}
