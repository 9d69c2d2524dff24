import { LineBreaker } from "linebreak";
import { isInRightToLeftWord } from "./rightToLeft";

export const SPACE = 0x20;
const IDEOGRAPH = "漢";

function isWide(code: number): boolean {
  const hangul = code >= 0xac00 && code < 0xd800;
  return code >= 0x2e80 && !hangul;
}

/**
 * Asks Unicode's line breaking rules whether a sample text may break before its last character.
 * Each character is asked about once.
 */
function unicodeRule(sampleFor: (character: string) => string): (code: number) => boolean {
  const answers = new Map<number, boolean>();
  function ask(code: number): boolean {
    const sample = sampleFor(String.fromCharCode(code));
    const answer = new LineBreaker(sample).nextBreak()?.position === sample.length - 1;
    answers.set(code, answer);
    return answer;
  }
  return (code) => answers.get(code) ?? ask(code);
}

const mayFollowSpace = unicodeRule((character) => `a ${character}`);
const mayFollowIdeograph = unicodeRule((character) => IDEOGRAPH + character);
const mayPrecedeIdeograph = unicodeRule((character) => character + IDEOGRAPH);
const OPENING_GUILLEMET = 0xab;
const CLOSING_GUILLEMET = 0xbb;

/** In any alphabet, roughly: all that lies between Latin-1's signs and general punctuation. */
export function isLetter(code: number): boolean {
  if (code < 0x61) return code >= 0x41 && code <= 0x5a;
  return code <= 0x7a || (code >= 0xc0 && code < 0x2000);
}

/** Where the text from `start` to `end` ends, but for spaces. */
export function endOfInk(text: string, start: number, end: number): number {
  let inkEnd = end;
  while (inkEnd > start && text.charCodeAt(inkEnd - 1) === SPACE) inkEnd--;
  return inkEnd;
}

function isTrailingHalf(code: number): boolean {
  return code >= 0xdc00 && code < 0xe000;
}

export function isHiragana(code: number): boolean {
  return code >= 0x3041 && code <= 0x309f;
}

/** The long vowel mark counts, and the middle dot between two names does not. */
export function isKatakana(code: number): boolean {
  return code >= 0x30a1 && code <= 0x30fe && code !== 0x30fb;
}

/** Whether the character at `offset` is a kana that ends its phrase, as い does in "ください。". */
function isLastKana(text: string, offset: number): boolean {
  const next = text.charCodeAt(offset + 1);
  const phraseGoesOn = next >= 0x3041 && next < 0xff00;
  return isHiragana(text.charCodeAt(offset)) && !phraseGoesOn;
}

/**
 * Whether a row may start at `offset`: between words, or between Japanese characters, but never
 * inside a word in katakana (イ|エス) or before a phrase's last kana (くださ|い。).
 */
export function mayBreakAt(text: string, offset: number): boolean {
  if (offset <= 0 || offset >= text.length) return false;
  const before = text.charCodeAt(offset - 1);
  const after = text.charCodeAt(offset);
  if (after === SPACE) return false;
  if (before === SPACE) {
    if (after === CLOSING_GUILLEMET || text.charCodeAt(offset - 2) === OPENING_GUILLEMET)
      return false;
    if (isLetter(after)) return true;
    return isWide(after) ? mayFollowIdeograph(after) : mayFollowSpace(after);
  }
  if (!isWide(before) && !isWide(after)) return false;
  if (isTrailingHalf(after) || (isKatakana(before) && isKatakana(after))) return false;
  if (isLastKana(text, offset)) return false;
  return mayFollowIdeograph(after) && mayPrecedeIdeograph(before);
}

function isWordLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase() || isInRightToLeftWord(character);
}

/** Whether a gap at `offset` would pull a word of an alphabet apart. */
export function splitsWord(text: string, offset: number): boolean {
  const before = text.charAt(offset - 1);
  if (before === " ") return false;
  const after = text.charAt(offset);
  if (isWordLetter(before)) return isWordLetter(after) || after === "'" || after === "’";
  return (before === "'" || before === "’") && isWordLetter(after);
}
