import { readNumberChord } from "@/lib/music/numberChord";
import type { WrittenPiece } from "@/lib/music/readWord";
import { reviseLyrics, type ClassifiedLine, type TextLine } from "./classifiedLine";
import { leadingNameLength } from "./sectionNames";
import {
  isBracketedChord,
  isChord,
  isProse,
  isSure,
  isUnbracketedChord,
  type Token,
} from "./tokens";

/** In a chart with no other chords, this many numbers among words, or in rows with a minor, are its chords. */
const LEAST_NUMBERS = 2;

function asNumbers(token: Token): Token {
  const text = token.bracketed ? token.text.slice(1, -1).trim() : token.text;
  const pieces = text
    .split(/([ |]+)/)
    .filter(Boolean)
    .map((word): WrittenPiece => readNumberChord(word) ?? { kind: "mark", text: word });
  const chord = pieces.find((piece) => piece.kind === "chord");
  return chord ? { ...token, kind: "sure", pieces, chord } : token;
}

/** A number without brackets is a chord only in a line with no words but a label: "Intro: 1 5 6m 4". */
function withNumbers(line: TextLine): TextLine {
  if (!/[1-7]/.test(line.source.text)) return line;
  const read = line.tokens.map(asNumbers);
  const colon = line.source.text.indexOf(":");
  const labelEnd = leadingNameLength(`${line.source.text.slice(0, Math.max(0, colon))} `);
  const row = !read.some((token) => isProse(token) && token.start >= labelEnd);
  const tokens = line.tokens.map((token, index) =>
    token.bracketed || (row && token.start >= labelEnd) ? (read[index] as Token) : token,
  );
  const [bare, hasBrackets] = [tokens.filter(isUnbracketedChord), tokens.some(isBracketedChord)];
  return { ...line, tokens, bare, hasBrackets, hasProse: tokens.some(isProse) };
}

/** "[1] Slow the tram" may be a verse's number, and "5 6 5 3" a melody. */
function weigh({ tokens, source }: TextLine): number {
  const numbers = tokens.filter(({ chord }) => chord?.root?.family === "number");
  if (numbers.some(({ chord }) => chord?.suffix.startsWith("m"))) return numbers.length;
  return numbers.filter(
    ({ bracketed, start, end }) =>
      bracketed && end < source.text.length && (start > 0 || source.text[end] !== " "),
  ).length;
}

/** Reads the chords of a chart that is written in numbers: "[1]Slow the [5]tram". */
export function findNumbers(lines: ClassifiedLine[]): ClassifiedLine[] {
  const hasChords = (line: ClassifiedLine): boolean =>
    line.kind === "lyric" &&
    line.setting === "line" &&
    !/[:=]/.test(line.source.text) &&
    (line.tokens.some(isSure) || (!line.hasProse && line.tokens.filter(isChord).length > 1));
  if (lines.some((line) => hasChords(line) && weigh(withNumbers(line as TextLine)) === 0))
    return lines;
  const read = reviseLyrics(lines, withNumbers);
  const weight = read.reduce((sum, line) => sum + (line.kind === "lyric" ? weigh(line) : 0), 0);
  return weight >= LEAST_NUMBERS ? read : lines;
}
