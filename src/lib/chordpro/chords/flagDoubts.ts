import type { WrittenPiece } from "@/lib/music/readWord";
import type { ChordStyles } from "../classify/chordStyles";
import { NOTE_KINDS, type ClassifiedLine } from "../classify/classifiedLine";
import { isSectionName, meaningOf, SELDOM_LETTERED } from "../classify/sectionNames";
import { findAsides, remarkToken, splitTokens, type Token, type Tokens } from "../classify/tokens";
import { anyOf } from "../words/anyOf";
import type { ChordedText } from "./findChords";
import { isInDoubt, type Surroundings } from "./inDoubt";

/** The only kinds of line that are not searched. A tab is marked as a whole, and the last four show no text. */
const SETTLED = new Set<string>([...NOTE_KINDS, "sung", "tab", "header", "capo", "end", "blank"]);

/** "a cappella", "Aメロ". */
const NOT_CHORDS = new RegExp(anyOf("notChords", "verse", "prechorus", "bridge"), "gi");
const NAME = String.raw`[A-HＡ-Ｈ][a-z\d#♯♭/+ａ-ｚ０-９＃]{0,8}?(?:[A-H][#b]?)?|[DRMFSL][A-Za-zé#\d]{1,5}-?|[acdfg]is|[a-h](?=-[Mm]oll)`;
const EDGE = String.raw`[()（）{},=/…"\u3001-\ud7ff]|\.\.`;
/** "A-men", "A..aa", "Re-intro", "Drop-D". */
const SYLLABLE = String.raw`[DRMFSL][aeio]l?-[a-z]|(?<=[Dd]rop-)|[AE](?:\.\.|-(?![Dd]ur|[Mm]oll|chord|shape))`;
/** A chord that is joined to a word: "Am(V1)", "G-Dur", "G's", "最後はAmで". */
const JOINED = new RegExp(
  `(?<=^|${EDGE}|[a-z]{2}-(?=[BCDFG]))(?!${SYLLABLE})(?:${NAME})(?=$|${EDGE}|-[a-zA-Z]{3}|['’]s)`,
  "g",
);
const MAY_JOIN = /[^ \w,.!?[\]|'’:]|[,.]\S|[A-H\d]['’]/;
/** Frets beside a chord, as in "Gm (355333)", no longer match it once it has moved. */
const FRETS = /^\(?[xX\d]{6}\)?,?$/;
const NEAR = 60;

/** A word of prose, in parts if a chord is joined to it. */
function splitWord(token: Token): Token | Token[] {
  if (token.kind !== "prose" || token.pieces.length === 0 || !MAY_JOIN.test(token.text))
    return token;
  const spaced = token.text.replace(JOINED, " $& ");
  if (spaced === token.text) return token;
  let end = token.start;
  return splitTokens(spaced).tokens.map((part) => ({
    ...part,
    start: end,
    end: (end += part.text.length),
  }));
}

/** The words of a text that may be chords. An aside in parentheses is not among the sung words. */
function findDoubts(
  text: string,
  words: Tokens,
  linePlace: Surroundings,
  styles: ChordStyles,
): Token[] {
  const tokens =
    (linePlace === "sung" && !words.hasAside) || !MAY_JOIN.test(text)
      ? words.tokens
      : words.tokens.flatMap(splitWord);
  const asides = linePlace === "sung" && words.hasAside ? findAsides(tokens) : [];
  const doubts = tokens.filter((token, index) => {
    if (linePlace === "remark" && token.text.length > 5 && FRETS.test(token.text)) return true;
    if (token.bracketed || !(token.chord || token.kind === "untransposed")) return false;
    const near = text.slice(Math.max(0, token.start - NEAR), token.end + NEAR);
    const place =
      asides[index] || (linePlace === "sung" && token.text[0] === "(") ? "plain" : linePlace;
    return isInDoubt(
      { token, before: tokens[index - 1], after: tokens[index + 1], near, place },
      styles,
    );
  });
  if (doubts.length === 0) return doubts;
  const unexplained = text.replace(NOT_CHORDS, (phrase) => " ".repeat(phrase.length));
  return doubts.filter(({ start, end }) => /[^ -/:-@]/.test(unexplained.slice(start, end)));
}

/** What stands beside the chords in a pair of brackets is a remark: "[*hold the G]". */
function flagInsideBracket(token: Token, styles: ChordStyles): Token {
  if (!token.bracketed || (token.chord && token.pieces.length === 1)) return token;
  const isDoubtful = ({ kind, text }: WrittenPiece): boolean =>
    kind === "mark" &&
    !isSectionName(text) &&
    findDoubts(text, splitTokens(text), "remark", styles).length > 0;
  const flagged = (piece: WrittenPiece): WrittenPiece =>
    isDoubtful(piece) ? { kind: "untransposed", text: piece.text } : piece;
  return { ...token, pieces: token.pieces.map(flagged) };
}

/** "Verse B" and "{sov: A}" are only labels, but the letter of "Intro A" may be its chord. */
function isPlainLabel({ kind, source: { text } }: ClassifiedLine): boolean {
  if (kind !== "label") return false;
  return (
    text.length < 3 ||
    (isSectionName(text) && !(/ [A-H]\b/.test(text) && SELDOM_LETTERED.has(meaningOf(text).role)))
  );
}

/**
 * Flags whatever the other passes left as text although it is spelt like a chord, so that a shift
 * leaves no chord behind in silence. A line is a remark unless it is known to be something else.
 */
export function flagDoubts(text: ChordedText): ChordedText {
  const { lines, styles, rowAbove } = text;
  const drawn = text.drawn.map((found, index) => {
    const line = lines[index] as ClassifiedLine;
    if (SETTLED.has(line.kind) || isPlainLabel(line)) return found;
    const words = "tokens" in line ? line : splitTokens(line.source.text);
    const lyric = line.kind === "lyric" && line.setting !== "comment" && line.setting !== "grid";
    const sung =
      words.hasBrackets || rowAbove.has(index) || (styles.afterWords && found.length > 0);
    const place = lyric ? (sung ? "sung" : "plain") : "remark";
    const chords = found.map((token) => flagInsideBracket(token, styles));
    const doubts =
      found.length < words.tokens.length ? findDoubts(line.source.text, words, place, styles) : [];
    if (doubts.length === 0) return chords;
    const moved = new Set(found.map(({ start }) => start));
    const left = doubts.filter(({ start }) => !moved.has(start));
    const flags = left.map((token) => remarkToken("untransposed", token.text, token.start));
    return chords.concat(flags).sort((one, other) => one.start - other.start);
  });
  return { ...text, drawn };
}
