import { isHiragana, isKatakana, SPACE } from "./breakRules";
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

const SENTENCE_ENDS = ".!?;:…—–/。！？";
const COMMAS = ",、，";
/** Japanese gives a kanji's reading in brackets, inside a phrase: "主(しゅ)よ". */
const CLOSING_BRACKETS = ")）」』";
const CLOSING_QUOTES = `"”’»`;
const PARTICLES = "はがにでともへのてやば";
const OPEN_READING = /[(（][ぁ-ん]+$/;
const POLITE_PREFIXES = "おごみ";
const LAST_TWO_WORDS = /\p{L}\S* +[^\p{L}]*\p{L}\S*[^\p{L}]*$/u;
/** How many characters are looked back over. They hold two words, or a short aside in brackets. */
const NEARBY = 40;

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

/** Where the last word but one starts. A break after it leaves a word alone in the last row. */
export function lastButOneWord({ text, japanese }: MeasuredLine): number {
  const tailStart = Math.max(0, text.length - NEARBY);
  const found = japanese ? -1 : text.slice(tailStart).search(LAST_TWO_WORDS);
  return found < 0 ? text.length : tailStart + found;
}

/** The cost of starting a row at a point. `lastPair` is the line's `lastButOneWord`. */
export function breakCost(
  line: MeasuredLine,
  point: { cell: number; offset: number },
  lastPair: number,
): number {
  const { text, japanese, cells } = line;
  const { cell, offset } = point;
  let end = offset;
  while (text.charCodeAt(end - 1) === SPACE) end--;
  if (end === 0 || offset >= line.wordsEnd) return COST.chordsAlone;
  if (offset > lastPair) return COST.loneLastWord;

  const last = text.charAt(CLOSING_QUOTES.includes(text.charAt(end - 1)) ? end - 2 : end - 1);
  const before = text.slice(Math.max(0, end - NEARBY), end);
  const wordLength = before.length - before.lastIndexOf(" ") - 1;
  const lone = wordLength === end && !japanese ? COST.loneFirstWord : 0;
  if (!japanese && before.lastIndexOf("(") > before.lastIndexOf(")")) return COST.inBrackets;
  if (SENTENCE_ENDS.includes(last)) return lone + COST.sentenceEnd;
  if (COMMAS.includes(last) || (end < offset && CLOSING_BRACKETS.includes(last))) {
    return lone + COST.comma;
  }
  if (japanese) {
    const atChord = cells[cell + 1]?.start === offset ? COST.atJapaneseChord : 0;
    return atChord + (end < offset ? COST.wideSpace : japaneseCost(text, offset));
  }
  if (offset - end > 1 || text.charAt(offset) === "(") return lone + COST.wideSpace;
  // "the", "of" and "y" lean on the word after them.
  return lone + (wordLength <= 3 ? COST.afterShortWord : COST.wordSpace);
}
