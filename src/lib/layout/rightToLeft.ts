import { textOf, type Segment } from "@/lib/chordpro/lines";

/** Hebrew, Arabic and their neighbours, with their presentation forms. */
const RIGHT_TO_LEFT = /[\u0591-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const EACH_RIGHT_TO_LEFT = new RegExp(RIGHT_TO_LEFT, "g");
const EACH_LATIN = /[A-Za-z\u00c0-\u024f]/g;
const LETTER_OR_MARK = /[\p{L}\p{M}]/u;

const ARABIC_LETTER = /^[\u0622-\u064a\u066e-\u06d3]/;
const EACH_ARABIC_VOWEL = /[\u064b-\u065f\u0670]/g;
/** Alef, dal, ra, waw and their like join only the letter before them. */
const JOINS_ONE_WAY =
  /[\u0622-\u0625\u0627\u0629\u062f-\u0632\u0648\u0671-\u0677\u0688-\u0699\u06c0\u06c3-\u06cb\u06d2\u06d3]/;
const JOINER = "\u200d";
const RIGHT_TO_LEFT_MARK = "\u200f";

/** Whether most of a line's letters are written from right to left, as in "שלום (x2)". */
export function runsRightToLeft(text: string): boolean {
  if (!RIGHT_TO_LEFT.test(text)) return false;
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  return count(EACH_RIGHT_TO_LEFT) >= count(EACH_LATIN);
}

export function isInRightToLeftWord(character: string): boolean {
  return character === JOINER || (RIGHT_TO_LEFT.test(character) && LETTER_OR_MARK.test(character));
}

/** A cell is drawn alone, so one that opens with a sign or a digit must be told its line's direction. */
export function markedRightToLeft(text: string): string {
  return text === "" || isInRightToLeftWord(text.charAt(0)) ? text : RIGHT_TO_LEFT_MARK + text;
}

/** Keeps the letters of an Arabic word in their joined forms where a chord parts it. */
export function keepLettersJoined(segments: Segment[]): Segment[] {
  const line = textOf(segments);
  function joinsAt(offset: number): boolean {
    const near = line.slice(Math.max(0, offset - 3), offset);
    const before = near.replace(EACH_ARABIC_VOWEL, "").slice(-1);
    const joinsOn = ARABIC_LETTER.test(before) && !JOINS_ONE_WAY.test(before);
    return joinsOn && ARABIC_LETTER.test(line.charAt(offset));
  }
  const joiner = (offset: number): string => (joinsAt(offset) ? JOINER : "");
  let end = 0;
  return segments.map((segment) => {
    const { text } = segment;
    end += text.length;
    return text ? { ...segment, text: joiner(end - text.length) + text + joiner(end) } : segment;
  });
}
