import { LineBreaker } from "linebreak";

export const SPACE = 0x20;
const IDEOGRAPH = "漢";

function isWide(code: number): boolean {
  const hangul = code >= 0xac00 && code < 0xd800;
  return code >= 0x2e80 && !hangul;
}

/** Asks Unicode's line breaking rules, once for each character, about a break before a probe's end. */
function rule(probeFor: (character: string) => string): (code: number) => boolean {
  const answers = new Map<number, boolean>();
  function ask(code: number): boolean {
    const probe = probeFor(String.fromCharCode(code));
    const answer = new LineBreaker(probe).nextBreak()?.position === probe.length - 1;
    answers.set(code, answer);
    return answer;
  }
  return (code) => answers.get(code) ?? ask(code);
}

const mayFollowSpace = rule((character) => `a ${character}`);
const mayFollowIdeograph = rule((character) => IDEOGRAPH + character);
const mayPrecedeIdeograph = rule((character) => character + IDEOGRAPH);
const OPENING_GUILLEMET = 0xab;
const CLOSING_GUILLEMET = 0xbb;

function isAsciiLetter(code: number): boolean {
  return (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a;
}

function isTrailingHalf(code: number): boolean {
  return code >= 0xdc00 && code < 0xe000;
}

/** Whether a row may start at `offset`: between words, or between Japanese characters. */
export function mayBreakAt(text: string, offset: number): boolean {
  if (offset <= 0 || offset >= text.length) return false;
  const before = text.charCodeAt(offset - 1);
  const after = text.charCodeAt(offset);
  if (after === SPACE) return false;
  if (before === SPACE) {
    if (after === CLOSING_GUILLEMET || text.charCodeAt(offset - 2) === OPENING_GUILLEMET)
      return false;
    if (isAsciiLetter(after)) return true;
    return isWide(after) ? mayFollowIdeograph(after) : mayFollowSpace(after);
  }
  if (!isWide(before) && !isWide(after)) return false;
  return !isTrailingHalf(after) && mayFollowIdeograph(after) && mayPrecedeIdeograph(before);
}

function isWordLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

/** Whether a gap at `offset` would pull a word of an alphabet apart. */
export function splitsWord(text: string, offset: number): boolean {
  const before = text.charAt(offset - 1);
  const after = text.charAt(offset);
  if (isWordLetter(before)) return isWordLetter(after) || after === "'" || after === "’";
  return (before === "'" || before === "’") && isWordLetter(after);
}
