import { endOfInk, isHiragana, isKatakana, isLetter } from "./breakRules";
import type { MeasuredLine } from "./measureLine";

/**
 * What a break costs a singer. The unit is that of unevenness, where two rows that share a line
 * 70 to 30 cost 0.2. So a comma that far from the middle still beats a space in the middle.
 */
const COST = {
  sentenceEnd: -0.32,
  comma: -0.28,
  wideSpace: -0.2,
  atJapaneseChord: -0.1,
  wordSpace: 0,
  afterShortWord: 0.03,
  inBrackets: 0.1,
  afterParticle: 0.15,
  betweenScripts: 0.4,
  insideWord: 0.7,
  loneFirstWord: 0.35,
  loneLastWord: 1,
  chordsAlone: 2,
};

const SENTENCE_ENDS = ".!?;:…—–/。！？؟؛";
const COMMAS = ",、，،";
/** Japanese gives a kanji's reading in brackets, inside a phrase: "主(しゅ)よ". */
const CLOSING_BRACKETS = ")）」』";
const CLOSING_QUOTES = `"”’»`;
const PARTICLES = "はがにでともへのてやば";
const OPEN_READING = /[(（][ぁ-ん]+$/;
const POLITE_PREFIXES = "おごみ";
/** An aside in brackets is kept in one row when it is no longer than this. */
const LONGEST_ASIDE = 40;
/** After this many spaces, a row holds only chords. */
const LONGEST_GAP = 200;

/**
 * A Japanese phrase is a word in kanji or katakana and the kana after it, so a new one starts where
 * kana give way to another script: "夜の|港に". Between kana, a particle is the best sign of one.
 */
function japaneseCost(text: string, offset: number): number {
  const [before, after] = [text.charAt(offset - 1), text.charAt(offset)];
  const [beforeCode, afterCode] = [before.charCodeAt(0), after.charCodeAt(0)];
  if (OPEN_READING.test(text.slice(Math.max(0, offset - 6), offset))) return COST.insideWord;
  if (before === "を" || "「『（".includes(after)) return COST.wordSpace;
  if (!isHiragana(beforeCode)) {
    const scriptChanges = isKatakana(beforeCode) !== isKatakana(afterCode);
    return scriptChanges && !isHiragana(afterCode) ? COST.betweenScripts : COST.insideWord;
  }
  if (!isHiragana(afterCode)) {
    return POLITE_PREFIXES.includes(before) ? COST.betweenScripts : COST.wordSpace;
  }
  if (!PARTICLES.includes(before) || PARTICLES.includes(after)) return COST.insideWord;
  return isHiragana(text.charCodeAt(offset - 2)) ? COST.betweenScripts : COST.afterParticle;
}

/** Whether a break at `offset` falls inside a Japanese word, as far as can be told: "終|電", "呼|んで". */
export function partsJapaneseWord(text: string, offset: number): boolean {
  if (offset === 0 || offset === text.length) return false;
  const before = text.charAt(offset - 1);
  if (` ${SENTENCE_ENDS}${COMMAS}`.includes(before)) return false;
  return japaneseCost(text, offset) === COST.insideWord;
}

/** Where the last word but one ends. A break after it leaves a word alone. Signs such as ":||" are no words. */
function endOfLastWordButOne({ text, wordsEnd, japanese }: MeasuredLine): number {
  if (japanese) return text.length;
  let end = wordsEnd;
  while (end > 0 && !isLetter(text.charCodeAt(end - 1))) end--;
  end = text.lastIndexOf(" ", end - 1);
  while (end > 0 && !isLetter(text.charCodeAt(end - 1))) end--;
  return end;
}

function punctuationCost(text: string, end: number, offset: number): number | null {
  const last = text.charAt(CLOSING_QUOTES.includes(text.charAt(end - 1)) ? end - 2 : end - 1);
  if (SENTENCE_ENDS.includes(last)) return COST.sentenceEnd;
  if (COMMAS.includes(last) || (end < offset && CLOSING_BRACKETS.includes(last))) return COST.comma;
  return null;
}

function isInBrackets(text: string, end: number): boolean {
  const before = text.slice(Math.max(0, end - LONGEST_ASIDE), end);
  return before.lastIndexOf("(") > before.lastIndexOf(")");
}

/** What a line's breaks are judged by. It is worked out once a line. */
export interface Phrasing {
  line: MeasuredLine;
  /** A row that starts up to here leaves the first word alone, and one from here on the last. */
  secondWord: number;
  lastWord: number;
  hasBrackets: boolean;
}

export function phrasingOf(line: MeasuredLine): Phrasing {
  const { text, japanese } = line;
  return {
    line,
    secondWord: japanese ? 0 : text.indexOf(" ", 1) + 1,
    lastWord: endOfLastWordButOne(line),
    hasBrackets: !japanese && text.includes("("),
  };
}

/** The cost of a break at punctuation or a wide space, or anywhere in Japanese. Else null. */
function pauseCost(line: MeasuredLine, cell: number, end: number, offset: number): number | null {
  const { text, japanese } = line;
  const mayBePunctuated = japanese || !isLetter(text.charCodeAt(end - 1));
  const punctuation = mayBePunctuated ? punctuationCost(text, end, offset) : null;
  if (punctuation !== null) return punctuation;
  if (japanese) {
    const atChord = line.cells[cell + 1]?.start === offset ? COST.atJapaneseChord : 0;
    return atChord + (end < offset ? COST.wideSpace : japaneseCost(text, offset));
  }
  return offset - end > 1 || text[offset] === "(" ? COST.wideSpace : null;
}

/** "the", "of" and "y" lean on the word after them. */
function wordSpaceCost(text: string, end: number): number {
  const short = text[end - 2] === " " || text[end - 3] === " " || text[end - 4] === " ";
  return short ? COST.afterShortWord : COST.wordSpace;
}

/** The cost of a row that ends with or in the line's cell `cell`, where the next starts at `offset`. */
export function breakCost(phrasing: Phrasing, cell: number, offset: number): number {
  const { line } = phrasing;
  const { text } = line;
  const reach = Math.max(0, offset - LONGEST_GAP);
  const end = endOfInk(text, reach, offset);
  if (end === reach || offset >= line.wordsEnd) return COST.chordsAlone;
  if (offset >= phrasing.lastWord) return COST.loneLastWord;
  if (phrasing.hasBrackets && isInBrackets(text, end)) return COST.inBrackets;
  const cost = pauseCost(line, cell, end, offset) ?? wordSpaceCost(text, end);
  return end < phrasing.secondWord ? COST.loneFirstWord + cost : cost;
}
