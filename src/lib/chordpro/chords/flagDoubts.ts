import type { WrittenPiece } from "@/lib/music/readWord";
import type { ChordStyles } from "../classify/chordStyles";
import type { ClassifiedLine } from "../classify/classifiedLine";
import { isSectionName, meaningOf, SELDOM_LETTERED } from "../classify/sectionNames";
import {
  findAsides,
  isPlayersWord,
  isProse,
  OPENING_PARENTHESIS,
  splitTokens,
  type Token,
} from "../classify/tokens";
import { anyOf } from "../words/anyOf";
import { ABOUT_PLAYING } from "./amongWords";
import type { ChordedText } from "./findChords";
import { isInDoubt, type Place } from "./inDoubt";

/** The only kinds of line that are not searched. A tab is marked as a whole, and the last four show no text. */
const WITHOUT_CHORDS = new Set<ClassifiedLine["kind"]>([
  "tuning",
  "strum",
  "legend",
  "fingerings",
  "credit",
  "tab",
  "header",
  "capo",
  "end",
  "blank",
]);

/** "a cappella", "Aメロ". */
const NOT_CHORDS = new RegExp(anyOf("notChords", "verse", "prechorus", "bridge"), "gi");
const NAME = String.raw`[A-HＡ-Ｈ][a-z\d#♯♭/+ａ-ｚ０-９＃]{0,8}?(?:[A-H][#b]?)?|[DRMFSL][A-Za-zé#\d]{1,5}`;
/** A chord that is joined to a word: "Am(V1)", "G-Dur", "G's", "最後はAmで". "A-men" and "D'un" have none. */
const INSIDE_A_WORD = new RegExp(
  String.raw`(?<=^|[(（{,=/…"\u3001-\ud7ff]|\.\.)(?![AE](?:-|\.\.)(?![Dd]ur|[Mm]oll|chord|shape))(?:${NAME})(?=$|[()（）},=/…"\u3001-\ud7ff]|\.\.|-[a-zA-Z]{3}|['’]s\b)`,
  "g",
);
/** Frets beside a chord, as in "Gm (355333)", no longer match it once it has moved. */
const FRETS = /^\(?[xX\d]{6}\)?,?$/;

/** A word of prose, in parts if a chord is joined to it. */
function splitWord(token: Token): Token[] {
  const { text, start } = token;
  if (!isProse(token) || text.length < 2) return [token];
  const spaced = text.replace(INSIDE_A_WORD, (name) => (name === text ? name : ` ${name} `));
  if (spaced === text) return [token];
  let end = start;
  return splitTokens(spaced).tokens.map((part) => ({
    ...part,
    start: end,
    end: (end += part.text.length),
  }));
}

/** The words of a text that may be chords. */
function findDoubts(text: string, words: Token[], place: Place, styles: ChordStyles): Token[] {
  const tokens = text.search(INSIDE_A_WORD) < 0 ? words : words.flatMap(splitWord);
  if (tokens.every(({ chord, kind }) => !chord && kind !== "untransposed")) return [];
  const asides = findAsides(text, tokens);
  const terse = tokens.every((token) => !isProse(token) || isPlayersWord(token));
  const sentence = { tokens, styles, terse, aboutPlaying: ABOUT_PLAYING.test(text) };
  const doubts = tokens.filter((token, index) => {
    const aside = place === "sung" && (asides[index] || /^\(.*\)$/.test(token.text));
    return (
      isInDoubt(index, aside ? "plain" : place, sentence) ||
      (place === "remark" && FRETS.test(token.text))
    );
  });
  if (doubts.length === 0) return doubts;
  const unexplained = text.replace(NOT_CHORDS, (phrase) => " ".repeat(phrase.length));
  return doubts.filter(({ start, end }) => /[^ -/:-@]|\d/.test(unexplained.slice(start, end)));
}

/** What stands beside the chords in a pair of brackets is a remark: "[*hold the G]". */
function flagInsideBracket(token: Token, styles: ChordStyles): Token {
  if (!token.bracketed || (token.pieces[0] === token.chord && token.pieces.length === 1))
    return token;
  const pieces = token.pieces.map((piece): WrittenPiece => {
    const { kind, text } = piece;
    if (kind !== "mark" || isSectionName(text)) return piece;
    return findDoubts(text, splitTokens(text).tokens, "remark", styles).length > 0
      ? { kind: "untransposed", text }
      : piece;
  });
  return { ...token, pieces };
}

function placeOf(line: ClassifiedLine, hasChords: boolean): Place {
  if (line.kind !== "lyric" || line.setting === "comment" || line.setting === "grid")
    return "remark";
  return hasChords || line.hasBrackets ? "sung" : "plain";
}

function flagLine(
  line: ClassifiedLine,
  drawn: Token[],
  place: Place,
  styles: ChordStyles,
): Token[] {
  const { text } = line.source;
  if (
    line.kind === "label" &&
    (text.length < 3 || isSectionName(text)) &&
    !SELDOM_LETTERED.has(meaningOf(text).role)
  )
    return drawn;
  const { tokens, bare } = "tokens" in line ? line : splitTokens(text);
  if (tokens.length === drawn.length) return drawn;
  if (place === "sung" && bare.length === 0 && !OPENING_PARENTHESIS.test(text)) return drawn;
  const moved = new Set(drawn.map(({ start }) => start));
  const flags = findDoubts(text, tokens, place, styles)
    .filter(({ start }) => !moved.has(start))
    .map((token): Token => ({
      ...token,
      kind: "untransposed",
      chord: null,
      pieces: [{ kind: "untransposed", text: token.text }],
    }));
  return flags.length > 0
    ? drawn.concat(flags).sort((one, other) => one.start - other.start)
    : drawn;
}

/**
 * Flags whatever the other passes left as text although it is spelt like a chord, so that a shift
 * leaves no chord behind in silence. A line is a remark unless it is known to be something else.
 */
export function flagDoubts(text: ChordedText): ChordedText {
  const { lines, styles, rowAbove } = text;
  const drawn = text.drawn.map((chords, index) => {
    const line = lines[index] as ClassifiedLine;
    if (WITHOUT_CHORDS.has(line.kind)) return chords;
    const place = placeOf(line, rowAbove.has(index) || (styles.afterWords && chords.length > 0));
    return flagLine(
      line,
      chords.map((token) => flagInsideBracket(token, styles)),
      place,
      styles,
    );
  });
  return { ...text, drawn };
}
