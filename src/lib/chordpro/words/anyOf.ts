import { GERMAN } from "./de";
import { ENGLISH } from "./en";
import { SPANISH } from "./es";
import { FRENCH } from "./fr";
import { INDONESIAN } from "./id";
import { ITALIAN } from "./it";
import { JAPANESE } from "./ja";
import { PORTUGUESE } from "./pt";
import type { WordTable } from "./wordTable";

export type WordKind = keyof WordTable;

/** A chart may mix languages, so every table applies to every chart. */
export const TABLES = [ENGLISH, SPANISH, PORTUGUESE, GERMAN, FRENCH, ITALIAN, JAPANESE, INDONESIAN];

const LATIN = "[a-zà-ÿ]";
/** A word ends before any other letter, but a count may touch it: "chorusx2". */
const WORD_END = String.raw`(?:(?!${LATIN})|(?=x ?\d))`;
const WRITTEN_WITHOUT_SPACES = /^[\u3041-\ud7ff]/;
const SIGNS: Record<string, string> = {
  "*": `${LATIN}{0,12}`,
  "#": String.raw`\d`,
  " ": "[ -]?",
  ".": String.raw`\.`,
  "'": "['’]",
};
const ROMAN_NUMERALS = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi"];

function alternatives(words: string[]): string {
  const patternOf = (sign: string): string => SIGNS[sign] ?? `[${sign}${sign.normalize("NFD")[0]}]`;
  return words.join("|").replace(/[*# .'à-ÿ]/g, patternOf);
}

function patternFor(lists: string[]): string {
  const words = [...new Set(lists.join().split(/[,;]\s*/))].filter(Boolean);
  words.sort((one, other) => other.length - one.length);
  const spaced = alternatives(words.filter((word) => !WRITTEN_WITHOUT_SPACES.test(word)));
  const unspaced = alternatives(words.filter((word) => WRITTEN_WITHOUT_SPACES.test(word)));
  return `(?:(?<!${LATIN})(?:${spaced})${WORD_END}${unspaced && "|"}${unspaced})`;
}

/** A pattern for one whole word of these kinds, in any language. The longest that fits is matched. */
export function anyOf(...kinds: WordKind[]): string {
  return patternFor(kinds.flatMap((kind) => TABLES.map((table) => table[kind])));
}

/** A pattern that ignores letter case, from a template whose backslashes need no doubling. */
export function pattern(template: TemplateStringsArray, ...parts: (string | number)[]): RegExp {
  return new RegExp(String.raw(template, ...parts), "i");
}

/** A pattern for each number from 1, in words or as a Roman numeral. */
export const NUMBER_NAMES = ROMAN_NUMERALS.map((numeral, index) =>
  patternFor([numeral, ...TABLES.map(({ numbers }) => numbers.split(/;\s*/)[index] ?? "")]),
);
const NUMBER = pattern`(\d{1,2})|${NUMBER_NAMES.map((names) => `(${names})`).join("|")}`;

/** The first number in a text, or null: 2 for "2nd", "II" and "zweiten". */
export function numberIn(text: string): number | null {
  const [, digits, ...names] = NUMBER.exec(text) ?? [];
  return digits ? Number(digits) : names.findIndex(Boolean) + 1 || null;
}
