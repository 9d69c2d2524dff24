import { LETTER } from "@/lib/music/characters";
import { readWord, type Word } from "@/lib/music/readWord";
import { BRACKET, HALF_BRACKETED, readBracket } from "../chords/inBrackets";

/** A word of a line, or a pair of brackets with what they hold. */
export interface Token extends Word {
  /** As typed, with its brackets. */
  text: string;
  start: number;
  end: number;
  bracketed: boolean;
}

const WORD = /[|｜:]+|[^ |｜:]+:*/g;
/** A note's name that is not the start of a sung word or an article: "Bb/D", "(G)", but not "A day". */
const CHORD_OUTSIDE_BRACKETS =
  /[|[\]]|(?:^|[ (])(?:[A-H](?![a-zà-ÿ'’]| [a-z])|[BCDFG] |[A-H](?:b?m?(?![a-zà-ÿ])|b?(?:maj|sus|add|dim))(?<=[bmjsd])|(?:Do|Re|Mi|Fa|Sol|La|Si|RE|MI|SOL|LA|SI)[m-]?(?:[#\d/]| {2}))/;
const ALSO_A_WORD = /^\(?(?:A|E|Am|Em|Ab)[,.!?]*$/;
const INITIAL = /^[A-H]\.(?:[A-Z]\.)*$/;
const PROSE: Word = { kind: "prose", pieces: [], chord: null };

function tokenOf(
  { kind, pieces, chord }: Word,
  text: string,
  start: number,
  bracketed: boolean,
): Token {
  return { kind, pieces, chord, text, start, end: start + text.length, bracketed };
}

/** "A. Writer" has an initial, and "H[G]allowed" and "[G]A-men" have the start of a sung word. */
function isPartOfProse(word: Word, typed: string, line: string, start: number): boolean {
  if (word.kind === "sure" || word.chord === null) return false;
  const end = start + typed.length;
  if (line[end] === "[" || line[start - 1] === "]")
    return !line.endsWith(`[${typed}]`, start) || typed === "A";
  if (!INITIAL.test(typed)) return false;
  const next = line.slice(end + 1, end + 16).split(" ", 1)[0] ?? "";
  return (
    /[I-Z]\. $/.test(line.slice(Math.max(0, start - 3), start)) ||
    (/^[A-ZÀ-Ý]/.test(next) && readWord(next).kind === "prose")
  );
}

function addWords(tokens: Token[], line: string, from: number, to: number): void {
  const text = line.slice(from, to);
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const [typed, start] = [match[0], from + match.index];
    const word = readWord(typed);
    tokens.push(
      tokenOf(isPartOfProse(word, typed, line, start) ? PROSE : word, typed, start, false),
    );
  }
}

/** Adds the words between two brackets. A chord there that has lost a bracket can only be flagged. */
function addBetween(tokens: Token[], line: string, from: number, to: number): void {
  const text = line.slice(from, to);
  let start = from;
  for (const match of /[[\]]/.test(text) ? text.matchAll(HALF_BRACKETED) : []) {
    addWords(tokens, line, start, from + match.index);
    const pieces = [{ kind: "untransposed" as const, text: match[0] }];
    tokens.push(
      tokenOf({ kind: "untransposed", pieces, chord: null }, match[0], from + match.index, false),
    );
    start = from + match.index + match[0].length;
  }
  addWords(tokens, line, start, to);
}

/**
 * A line's brackets and words. An ordinary ChordPro line, whose sung words hold nothing like a
 * chord, gives its brackets and one token of prose, unless `everyWord` is asked for.
 */
export function splitTokens(line: string, everyWord: boolean): Token[] {
  const brackets: Token[] = [];
  let outside = "";
  let start = 0;
  BRACKET.lastIndex = 0;
  for (let match = line.includes("[") && BRACKET.exec(line); match; match = BRACKET.exec(line)) {
    outside += line.slice(start, match.index);
    brackets.push(tokenOf(readBracket(match[0]), match[0], match.index, true));
    start = BRACKET.lastIndex;
  }
  outside += line.slice(start);
  if (
    !everyWord &&
    brackets.some(isChord) &&
    !CHORD_OUTSIDE_BRACKETS.test(outside) &&
    isSung(outside)
  ) {
    brackets.push(tokenOf(PROSE, "", line.length, false));
    return brackets;
  }
  const tokens: Token[] = [];
  start = 0;
  for (const bracket of brackets) {
    addBetween(tokens, line, start, bracket.start);
    tokens.push(bracket);
    start = bracket.end;
  }
  addBetween(tokens, line, start, line.length);
  return tokens;
}

/** Words that run on, as in "Slow the tram", and not a spaced-out remark beside a row of brackets. */
function isSung(outside: string): boolean {
  return LETTER.test(outside) && !outside.includes("   ");
}

/** A chord that is also a common word in one of the eight languages: "La", "es", "A", "Em". */
export function isAlsoAWord({ kind, text }: Token): boolean {
  return kind === "doubtful" || (kind === "plain" && ALSO_A_WORD.test(text));
}

export function isBar({ kind, text }: Token): boolean {
  return kind === "sign" && (text.includes("|") || text.includes("｜"));
}

export function isSure({ kind }: Token): boolean {
  return kind === "sure";
}

export function isProse({ kind }: Token): boolean {
  return kind === "prose";
}

export function isChord({ chord }: Token): boolean {
  return chord !== null;
}

export function isUnbracketedChord({ chord, bracketed }: Token): boolean {
  return chord !== null && !bracketed;
}

export function isBracketedChord({ chord, bracketed }: Token): boolean {
  return chord !== null && bracketed;
}

/** Whether `splitTokens` found a plain ChordPro line: chords in brackets, among words that are only sung. */
export function isPlainChordPro(tokens: Token[]): boolean {
  return tokens[tokens.length - 1]?.text === "";
}

export function gapBetween(left: Token | undefined, right: Token | undefined): number {
  return left && right ? right.start - left.end : 0;
}

/** Chords are spaced to meet their syllables, and words are not. */
export function isSpreadOut(tokens: Token[], leastGap = 2): boolean {
  return tokens.some((token, index) => gapBetween(tokens[index - 1], token) >= leastGap);
}

export function hasSeveralRoots(chords: Token[]): boolean {
  const root = chords[0]?.chord?.root?.note;
  return chords.some(({ chord }) => chord?.root?.note !== root);
}

/** Which tokens stand in parentheses together with a word, as all of "(last time C)" does. */
export function findAsides(tokens: Token[]): boolean[] {
  const asides = tokens.map(() => false);
  let open = -1;
  tokens.forEach(({ text }, index) => {
    if (open < 0 && /^[(（]/.test(text)) open = index;
    if (open < 0 || !(/[)）]\W*$/.test(text.slice(-4)) || index === tokens.length - 1)) return;
    asides.fill(tokens.slice(open, index + 1).some(isProse), open, index + 1);
    open = -1;
  });
  return asides;
}
