import { readWord, type Remark, type Word } from "@/lib/music/readWord";
import { remembering } from "@/lib/music/remember";
import { anyOf, pattern } from "../words/anyOf";
import { readBracket } from "./brackets";

/** A word of a line, or a pair of brackets with what they hold. */
export interface Token extends Word {
  /** As typed, with its brackets. */
  text: string;
  start: number;
  end: number;
  bracketed: boolean;
  /** It is a chord, and also a common word in one of the eight languages: "La", "es", "A", "Em". */
  alsoAWord: boolean;
}

/** A line's tokens, and what every pass asks about them. */
export interface Tokens {
  tokens: Token[];
  brackets: Token[];
  /** The chords that have no brackets. */
  bare: Token[];
  /** It has a chord in brackets. */
  hasBrackets: boolean;
  hasProse: boolean;
  hasBars: boolean;
  /** It opens a parenthesis. */
  hasAside: boolean;
  /** It holds nothing but words, punctuation and single chords in brackets, of which one stands on a word. */
  plainChordPro: boolean;
}

/** "[G]", "[ G hold ]", "[[G]]". */
const BRACKET = String.raw`\[(?:\[[^[\]]+\]\]?|[^[\]]*\])`;
const CHORD_START = String.raw`[A-H][#b]?(?:maj|sus|add|dim|m|\d|/[A-H][#b]?){0,6}`;
/** A chord that has lost a bracket: "[G boats", "[B}Glory", "[Am7like", "G]boats". */
const HALF_BRACKET = String.raw`\[${CHORD_START}(?:[})]|\[(?![^[\]]{1,20}\])|(?![a-z]))|\[[A-H][#b]?(?:m\d|m(?=[A-Z])|\d|#)|[{(]?${CHORD_START}\]`;
const SOLFEGE = "(?:D[oO]|R[eéE]|M[iI]|F[aA]|S[oO][lL]|L[aA]|S[iI])";
/** A suffix may stand apart where no word follows it: "La m    Mi 7". */
const SPACED_CHORD = `${SOLFEGE}[#b]? (?:m7?|M7?|7)(?=$| [ |]| ${SOLFEGE}(?![a-ln-z]))`;
const WORD = String.raw`[[{]?[^ |｜:[{]+:*|[|｜:]+|[[{]`;
/** The words that a bracket stands on, or that lead to one, are one token, up to the next capital or sign: "[G]Slow the tram,". */
const SUNG_WORDS = String.raw`(?:(?<=\])[I-Za-zà-ÿ]|(?<=^|\] )[I-KO-QT-WYi-ko-qt-wy](?=[^[]{0,60}\[))[a-zà-ÿ'’,]*(?: [a-zà-ÿI][a-zà-ÿ'’,]*)*[.!?;]?(?![^ [])`;
const TOKEN = new RegExp(`${BRACKET}|(${SUNG_WORDS})|${HALF_BRACKET}|${SPACED_CHORD}|${WORD}`, "g");
const ONLY_HALF_BRACKET = new RegExp(`^(?:${HALF_BRACKET})$`);

const OPENING_PARENTHESIS = /[(（]/;
const ALSO_A_WORD = /^\W*(?:A|E|Am|Em|Ab)[,.!?]*$/;
const INITIAL = /^[A-H]\.(?:[A-Z]\.)*$/;
const NAMES_A_STRING = /^[A-Ha-h][#b]?(?:\|+[-\d~]{4}|\|+[-\d~]+-| \|-[-\d]{5})/;
/** French drops a vowel: "D' donner", "Em'nez". */
const ELIDED = /^[A-Ha-h]m?['’](?!s\b) ?[a-zà-ÿI-Z]/;
const OPENS_COUNT = /^\[[x\d]/;
const PLAYERS_WORD = pattern`(?:^\W{0,3}|[ \u3041-\ud7ff])${anyOf("playing", "joining", "times", "twice")}\W{0,4}$`;
type Reading = Omit<Token, "text" | "start" | "end">;
const PROSE: Reading = {
  kind: "prose",
  pieces: [],
  chord: null,
  bracketed: false,
  alsoAWord: false,
};

const readToken = remembering((typed): Reading => {
  const bracketed = typed[0] === "[" && typed.endsWith("]");
  if (!bracketed && ONLY_HALF_BRACKET.test(typed)) return remarkToken("untransposed", typed, 0);
  const { kind, pieces, chord } = bracketed ? readBracket(typed) : readWord(typed);
  const alsoAWord = kind === "doubtful" || (kind === "plain" && ALSO_A_WORD.test(typed));
  return { kind, pieces, chord, bracketed, alsoAWord };
});

/**
 * "A. Writer" has an initial, "H[G]allowed" and "[G]A-men" have the start of a sung word, and
 * "Slow the tram   B|--3--|" has the name of a string.
 */
function isPartOfProse(word: Word, typed: string, line: string, start: number): boolean {
  const end = start + typed.length;
  const onward = line.slice(start, end + 12);
  if (NAMES_A_STRING.test(onward) || ELIDED.test(onward)) return true;
  if (word.kind === "sure" && !typed.endsWith("mb")) return false;
  if (line[start - 1] === "]") return !line.endsWith(`[${typed}]`, start) || typed === "A";
  if (line[end] === "[") return !OPENS_COUNT.test(line.slice(end, end + 2));
  if (!INITIAL.test(typed)) return false;
  const before = line.slice(Math.max(0, start - 4), start);
  const next = line.slice(end + 1, end + 16).split(" ", 1)[0] ?? "";
  // In "End on G. Then stop", the letter closes a sentence.
  if (/(?:^| )[a-z]{2,3} $/.test(before) && !/(?:by|de|von|par) $/.test(before)) return false;
  return /[I-Z]\. $/.test(before) || (/^[A-ZÀ-Ý]/.test(next) && readWord(next).kind === "prose");
}

export function splitTokens(line: string): Tokens {
  const tokens: Token[] = [];
  const brackets: Token[] = [];
  const bare: Token[] = [];
  let hasBrackets = false;
  let hasProse = false;
  let onWords = false;
  let mixed = false;
  const close = !line.includes("   ");
  for (let match = TOKEN.exec(line); match; match = TOKEN.exec(line)) {
    const { 0: text, index: start } = match;
    let word = match[1] ? PROSE : readToken(text);
    if (word.chord && !word.bracketed && isPartOfProse(word, text, line, start)) word = PROSE;
    const { kind, pieces, chord, bracketed, alsoAWord } = word;
    const token = {
      kind,
      pieces,
      chord,
      text,
      start,
      end: start + text.length,
      bracketed,
      alsoAWord,
    };
    tokens.push(token);
    if (kind === "prose") {
      hasProse = true;
      onWords ||= line[start - 1] === "]" || (line[start - 2] === "]" && close);
    } else if (bracketed) {
      brackets.push(token);
      hasBrackets ||= chord !== null;
      mixed ||= !chord || pieces.length > 1;
    } else if (chord) bare.push(token);
    else mixed ||= kind !== "sign" || /[\d|｜]/.test(text);
  }
  const hasAside = line.includes("(") || line.includes("（");
  const plainChordPro =
    onWords && hasBrackets && !mixed && !hasAside && bare.every(isLowercaseWord);
  return {
    tokens,
    brackets,
    bare,
    hasBrackets,
    hasProse,
    hasBars: mixed && tokens.some(isBar),
    hasAside,
    plainChordPro,
  };
}

/** A stretch of a line that is drawn as a mark, or as a flag. */
export function remarkToken(kind: Remark["kind"], text: string, start: number): Token {
  const word: Word = {
    kind: kind === "mark" ? "sign" : kind,
    pieces: [{ kind, text }],
    chord: null,
  };
  return { ...word, text, start, end: start + text.length, bracketed: false, alsoAWord: false };
}

/** What players write beside a chord: "hold", "then", "veces". */
export function isPlayersWord(token: Token | undefined): boolean {
  return token !== undefined && PLAYERS_WORD.test(token.text.slice(-20));
}

export function isLowercaseWord(token: Token | undefined): boolean {
  return token?.kind === "doubtful" && token.chord?.root?.casing === "lower";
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

export function gapBetween(left: Token | undefined, right: Token | undefined): number {
  return left && right ? right.start - left.end : 0;
}

/** Chords are spaced to meet their syllables, and words are not. */
export function isSpreadOut(tokens: Token[], leastGap = 2): boolean {
  return tokens.some((token, index) => gapBetween(tokens[index - 1], token) >= leastGap);
}

/** "[G] [C] [D]" is an intro. Chords that are spaced or indented are meant to meet syllables. */
export function isSpacedForWords(tokens: Token[]): boolean {
  return isSpreadOut(tokens, 3) || (tokens[0] as Token).start > 2;
}

export function hasSeveralRoots(chords: Token[]): boolean {
  const root = chords[0]?.chord?.root?.note;
  return chords.some(({ chord }) => chord?.root?.note !== root);
}

/** Which tokens stand in parentheses together with a word, as all of "(last time C)" does. */
export function findAsides(tokens: Token[]): boolean[] {
  const asides = tokens.map(() => false);
  let open = -1;
  tokens.forEach((token, index) => {
    if (open < 0 && OPENING_PARENTHESIS.test(token.text.charAt(0))) open = index;
    if (open < 0 || !(/[)）]\W*$/.test(token.text.slice(-4)) || index === tokens.length - 1))
      return;
    asides.fill(tokens.slice(open, index + 1).some(isProse), open, index + 1);
    open = -1;
  });
  return asides;
}
