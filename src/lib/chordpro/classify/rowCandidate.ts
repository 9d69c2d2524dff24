import { isRunTogether } from "@/lib/music/readWord";
import type { TextLine } from "./classifiedLine";
import {
  findAsides,
  gapBetween,
  hasSeveralRoots,
  isChord,
  isLowercaseWord,
  isPlayersWord,
  isProse,
  isSpreadOut,
  isSure,
  type Token,
} from "./tokens";

/**
 * How much a line, judged by itself, looks like a row of chords.
 * - `sure`: nothing else looks like it: "G7", "| A | E |", "Do    Sol".
 * - `likely`: capital letters that could also be sung or name a part: "A", "A B C".
 * - `doubtful`: syllables that are as likely sung: "La", "Mi Sol", "a e".
 */
type RowLikeness = "sure" | "likely" | "doubtful";

export interface RowCandidate {
  likeness: RowLikeness;
  /** Its chords, without those in a remark. */
  chords: Token[];
}

const ASIDE = /[(（][^[(（]*$|^ *[(（][^[(（]*[)）]/;
const ENDS_A_PHRASE = /[^.][,.!?…]$/;
const MAX_REMARK_WORDS = 3;

/** "Lam" and "Re-" are seldom words, though "Sim" and "mim" are. */
function isSolfegeMinor({ chord, text }: Token): boolean {
  return chord?.root?.family === "solfege" && chord.suffix !== "" && !/^[sm]im/i.test(text);
}

/** Whether the words in a line of chords are a remark: "D hold", "G   C   slowly", but not "A break". */
function areRemarks(tokens: Token[], chords: Token[]): boolean {
  const words = tokens.filter(isProse);
  if (words.length === 0) return true;
  if (words.length > MAX_REMARK_WORDS) return false;
  const aboutPlaying = words.every(isPlayersWord);
  const leadsChord = tokens[1] === chords[0] && gapBetween(tokens[0], tokens[1]) === 1;
  if (tokens[0] === words[0])
    return aboutPlaying && leadsChord && !words[0]?.text.endsWith(":") && isSpreadOut(chords, 3);
  const bracketed = chords.some((token) => token.bracketed);
  if (bracketed && !isSpreadOut(tokens, 3)) return false;
  const touch = (before: Token, token: Token): boolean =>
    isProse(before) !== isProse(token) &&
    gapBetween(before, token) < 2 &&
    !/^\d$/.test(before.text);
  const setApart = !tokens.slice(1).some((token, index) => touch(tokens[index] as Token, token));
  const wordlike = chords.every(({ alsoAWord }) => alsoAWord);
  if (!aboutPlaying) return setApart && chords.length > 1 && !bracketed && !wordlike;
  const syllables = chords.every(({ kind }) => kind === "doubtful") && !hasSeveralRoots(chords);
  return (setApart && !syllables) || !wordlike || chords.some(isSolfegeMinor);
}

export function isSungSyllable({ text }: Token): boolean {
  return !/^(?:D[Oo]|R[EÉeé]|F[Aa]|S[Oo][Ll])$|^[A-Z]\w+[m-]$/.test(text);
}

/** "La la la", "A a a", "La mi" and "AM, FM" are sung, and "FACE" is a word. */
function readsAsLyric(tokens: Token[], chords: Token[]): boolean {
  const wordlike = chords.every(({ alsoAWord, chord }) => alsoAWord || chord?.suffix === "M");
  if (wordlike && chords.some(({ text }) => ENDS_A_PHRASE.test(text))) return true;
  if (isSpreadOut(tokens) && hasSeveralRoots(chords)) return false;
  if (chords.some(({ pieces }) => isRunTogether(pieces))) return true;
  if (chords.every(({ kind }) => kind === "plain")) return false;
  if (chords.length > 1 && !hasSeveralRoots(chords) && !isSpreadOut(tokens))
    return chords.length > 2 ? chords.every(isSungSyllable) : chords[0]?.text !== chords[1]?.text;
  const syllables = chords.filter((token) =>
    /^(?:d[oó]|r[eé]|[fl][aá]|[ms]im?|sol)\W*$/.test(token.text),
  );
  return chords[0]?.chord?.root?.casing === "title" && !syllables.every(isSolfegeMinor);
}

/** The words of "la [G]", "[Bm]Bm [G]G" and "a mi    Fa" are sung, though each could be a chord. */
function hasSungWords(tokens: Token[]): boolean {
  const bare = tokens.filter(({ chord, bracketed }) => chord && !bracketed);
  if (tokens.some(({ chord, bracketed }) => chord && bracketed)) {
    // In "DO    FA    [SOL DO]", the brackets only group two chords of a row.
    const spaced = hasSeveralRoots(bare) && isSpreadOut(bare, 3) && tokens[0] === bare[0];
    if (spaced && !bare.some(isLowercaseWord)) return false;
    const bracketEnds = new Set(tokens.map(({ bracketed, end }) => bracketed && end));
    return bare.some(({ kind, start }) => kind === "doubtful" || bracketEnds.has(start));
  }
  const opensWithWords =
    tokens.slice(0, 2).every(isLowercaseWord) && gapBetween(tokens[0], tokens[1]) === 1;
  return opensWithWords && isSpreadOut(tokens, 3) && !isLowercaseWord(tokens.at(-1));
}

function likenessOf({ tokens, setting, hasBars }: TextLine, chords: Token[]): RowLikeness | null {
  if (setting === "grid" || chords.some(isSure)) return "sure";
  const several = hasSeveralRoots(chords);
  const plain = chords.filter(({ kind }) => kind === "plain");
  if (hasBars && (several || plain.length > 0)) return "sure";
  if (readsAsLyric(tokens, chords)) return null;
  if (setting === "afterLabel" && (several || plain.length === chords.length)) return "sure";
  if (several && (isSpreadOut(tokens) || chords.some(isSolfegeMinor))) return "sure";
  const lettered = plain.length > 1 || plain.some(({ alsoAWord }) => !alsoAWord);
  return lettered || plain.length === chords.length ? "likely" : "doubtful";
}

/** Null for a line that is plainly not a row of chords. */
export function asRowCandidate(line: TextLine): RowCandidate | null {
  const { tokens, setting, source } = line;
  if (line.bare.length === 0 && !line.hasBrackets) return null;
  // Words are no remark unless a wide gap or parentheses part them from the brackets.
  const amongWords = line.hasBrackets && line.hasProse && setting !== "grid";
  if (amongWords && !source.text.includes("   ") && !ASIDE.test(source.text)) return null;
  const asides = line.hasAside ? findAsides(tokens) : null;
  const outside = asides ? tokens.filter((_, index) => !asides[index]) : tokens;
  const chords = outside.filter(isChord);
  if (setting !== "grid" && (chords.length === 0 || !areRemarks(outside, chords))) return null;
  if (setting === "line" && hasSungWords(outside)) return null;
  const likeness = likenessOf(line, chords);
  return likeness && { likeness, chords };
}
