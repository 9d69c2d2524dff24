import { LETTER_RANGES } from "@/lib/music/characters";
import { readWord, type Word } from "@/lib/music/readWord";
import { remembering } from "@/lib/music/remember";
import { HALF_BRACKETED, readBracket } from "../chords/inBrackets";
import type { SourceLine } from "../text/sourceLine";

/** A word of a line, or a pair of brackets with what they hold. */
export interface Token extends Word {
  /** As typed, with its brackets. */
  text: string;
  start: number;
  end: number;
  bracketed: boolean;
}

const WORD = /[|｜:]+|[^ |｜:]+:*/g;
const SOLFEGE = "(?:D[oO]|R[eéE]|M[iI]|F[aA]|S[oO][lL]|L[aA]|S[iI])";
const SPACED_CHORD = `${SOLFEGE}[#b]?(?: ?(?:m7?|M7?|7))?`;
/** In a row of nothing but Do-Re-Mi chords, a suffix may stand apart: "La m    Mi 7". */
const SPACED_ROW = new RegExp(`^(?: *${SPACED_CHORD}(?= |$)){1,24}$(?<= [mM7]7?(?: .*)?)`);
const SPACED_WORD = new RegExp(`${SPACED_CHORD}(?= |$)`, "g");
const SOLFEGE_AFTER_COLON = `(?<=: )${SOLFEGE}(?![a-ln-z])`;
const NOTE_OUT_OF_PLACE =
  /(?<=^|[ (（:])(?:[A-H](?:[^a-zà-ÿ'’ ]|$| [^a-z]|(?:b|b?m)(?![a-zà-ÿ])|b?(?:maj|sus|add|dim|aug))|[BCDFG] |(?:RE|MI|SOL|LA|SI)(?: [a-z]|$)|(?:Do|R[eéE]|M[iI]|Fa|Sol|SOL|L[aA]|S[iI])[m-]?(?:[#\d/)]| {2}))/
    .source;
const CHORD_SIGNS = String.raw`|｜[\]Ａ-Ｈ`;
/**
 * A sign of chords, or a note's name that is not the start of a sung word or an article: "Bb/D",
 * "(G)", ": Do", but not "A day". Words with none of these need not be looked at one by one.
 * The pattern skips to a sign or to a note's initial, and tries the alternatives only there.
 */
const CHORDLIKE = new RegExp(
  `[${CHORD_SIGNS}A-HLMRS](?<=(?=[${CHORD_SIGNS}]|${NOTE_OUT_OF_PLACE}|${SOLFEGE_AFTER_COLON}).)`,
);
/** A heading may end in the key of its section: "Last chorus in A", "Finale in MI". */
export const ENDS_IN_A_KEY = / (?:in|en|em) (?:[A-H]|[DRMFSL][A-Za-zé]{1,2})[#b]?[m-]?\)?:?$/;
/** One pair of brackets, with something in it and no padding. */
const TIDY_BRACKET = /(\[[^[\] ]+(?: +[^[\] ]+)*\])/;
/** Before the first bracket, these make a label or a header of the line: "Chorus: [G]Row". */
const OPENS_LABEL = /[:：(（【]/;
export const OPENING_PARENTHESIS = /[(（]/;
const SYLLABLE = new RegExp(`[${LETTER_RANGES}]{2}|[\\u3041-\\ud7ff]`);
const ALSO_A_WORD = /^\(?(?:A|E|Am|Em|Ab)[,.!?]*$/;
const INITIAL = /^[A-H]\.(?:[A-Z]\.)*$/;
const NAMES_A_STRING = /^[A-Ha-h][#b]?(?:\|+[-\d~]{4}|\|+[-\d~]+-| \|-[-\d]{5})/;
const MAX_ROW_LENGTH = 200;
const PROSE: Word = { kind: "prose", pieces: [], chord: null };

function tokenOf(
  { kind, pieces, chord }: Word,
  text: string,
  start: number,
  bracketed: boolean,
): Token {
  return { kind, pieces, chord, text, start, end: start + text.length, bracketed };
}

/**
 * "A. Writer" has an initial, "H[G]allowed" and "[G]A-men" have the start of a sung word, and
 * "Slow the tram   B|--3--|" has the name of a string.
 */
function isPartOfProse(word: Word, typed: string, line: string, start: number): boolean {
  const end = start + typed.length;
  if (NAMES_A_STRING.test(line.slice(start, end + 12))) return true;
  if (word.kind === "sure") return false;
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
  const spaced = text === line && line.length <= MAX_ROW_LENGTH && SPACED_ROW.test(line);
  let start = from;
  text.match(spaced ? SPACED_WORD : WORD)?.forEach((typed) => {
    start = line.indexOf(typed, start);
    const word = readWord(typed);
    const prose = word.chord !== null && isPartOfProse(word, typed, line, start);
    tokens.push(tokenOf(prose ? PROSE : word, typed, start, false));
    start += typed.length;
  });
}

/** Adds the words between two brackets. A chord there that has lost a bracket can only be flagged. */
function addBetween(tokens: Token[], line: string, from: number, to: number): void {
  const text = line.slice(from, to);
  let start = from;
  if (text.trim() === "") return;
  if (!text.includes("[") && !text.includes("]")) return addWords(tokens, line, from, to);
  for (const match of text.matchAll(HALF_BRACKETED)) {
    addWords(tokens, line, start, from + match.index);
    const pieces = [{ kind: "untransposed" as const, text: match[0] }];
    tokens.push(
      tokenOf({ kind: "untransposed", pieces, chord: null }, match[0], from + match.index, false),
    );
    start = from + match.index + match[0].length;
  }
  addWords(tokens, line, start, to);
}

function findBrackets(line: string): Token[] {
  const brackets: Token[] = [];
  let from = 0;
  for (let close = line.indexOf("]"); close >= 0; close = line.indexOf("]", from)) {
    let start = close;
    while (start >= from && line[start] !== "[") start--;
    let end = close + 1;
    // "[[C]]" is one bracket.
    if (start > from && line[start - 1] === "[" && close > start + 1) {
      start--;
      if (line.startsWith("]", end)) end++;
    }
    // In "[G[]", the empty pair belongs to a mistyped chord.
    if (start >= from && !(close === start + 1 && line.slice(from, start).includes("["))) {
      const text = line.slice(start, end);
      const { kind, pieces, chord } = readBracket(text);
      brackets.push({ kind, pieces, chord, text, start, end, bracketed: true });
    }
    from = end;
  }
  return brackets;
}

/**
 * Parts a line of plain ChordPro, whose words can only be sung, into its words and brackets in turn:
 * "[G]Slow the [D]tram" is "", "[G]", "Slow the ", "[D]" and "tram". Null for any other line.
 */
export function splitPlainChordPro(line: string): string[] | null {
  if (!line.includes("]")) return null;
  const parts = line.split(TIDY_BRACKET);
  const last = parts.length - 1;
  if (last === 0 || !readBracket(parts[1] as string).chord) return null;
  const opening = parts[0] as string;
  let words = "";
  for (let index = 2; index < last; index += 2) words += parts[index] as string;
  // In "[G]     [D]   let ring", the words are a remark beside a row of chords.
  if (words[0] === " " && words.startsWith("   ") && (opening + words).trim() === "") return null;
  words += parts[last] as string;
  if (!SYLLABLE.test(words) || (opening !== "" && OPENS_LABEL.test(opening))) return null;
  return CHORDLIKE.test(opening + words) ? null : parts;
}

/** A line's brackets and words. A line with nothing like a chord in it is one token of prose. */
export const splitTokens = remembering((line): Token[] => {
  const text = line.trimStart();
  const space = text.indexOf(" ");
  if (
    space > 0 &&
    !text.includes("  ") &&
    !CHORDLIKE.test(text) &&
    !ENDS_IN_A_KEY.test(text) &&
    readWord(text.slice(0, space)).kind === "prose"
  )
    return [tokenOf(PROSE, text, line.length - text.length, false)];
  const tokens: Token[] = [];
  let start = 0;
  for (const bracket of findBrackets(line)) {
    addBetween(tokens, line, start, bracket.start);
    tokens.push(bracket);
    start = bracket.end;
  }
  addBetween(tokens, line, start, line.length);
  return tokens;
});

/** A chord that is also a common word in one of the eight languages: "La", "es", "A", "Em". */
export function isAlsoAWord({ kind, text }: Token): boolean {
  return kind === "doubtful" || (kind === "plain" && ALSO_A_WORD.test(text));
}

/** A line that holds only "Hm" is B minor in a German chart, and is hummed in any other. */
export function isLoneHum(tokens: Token[]): boolean {
  return tokens.length === 1 && tokens[0]?.chord?.text === "Hm" && !tokens[0].bracketed;
}

/** A line that holds only "Si" or "La" may be a chord or a sung word. */
export function isLoneSyllable(tokens: Token[]): boolean {
  const only = tokens.length === 1 ? tokens[0] : undefined;
  return (
    only?.kind === "doubtful" &&
    only.chord?.root?.family === "solfege" &&
    only.text === only.chord.root.text
  );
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

/** "G" and "[G]" are, and "[Chorus in G]" is not. */
export function isNothingButAChord({ chord, pieces }: Token): boolean {
  return chord !== null && pieces.length === 1;
}

export function isUnbracketedChord({ chord, bracketed }: Token): boolean {
  return chord !== null && !bracketed;
}

export function isBracketedChord({ chord, bracketed }: Token): boolean {
  return chord !== null && bracketed;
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
export function findAsides({ source, tokens }: { source: SourceLine; tokens: Token[] }): boolean[] {
  if (!tokens.some(isProse) || !OPENING_PARENTHESIS.test(source.text)) return [];
  const asides = tokens.map(() => false);
  let open = -1;
  tokens.forEach(({ text }, index) => {
    if (open < 0 && OPENING_PARENTHESIS.test(text.charAt(0))) open = index;
    if (open < 0 || !(/[)）]\W*$/.test(text.slice(-4)) || index === tokens.length - 1)) return;
    asides.fill(tokens.slice(open, index + 1).some(isProse), open, index + 1);
    open = -1;
  });
  return asides;
}
