import { readNumberChord } from "@/lib/music/numberChord";
import type { WrittenPiece } from "@/lib/music/readWord";
import type { ClassifiedLine, TextLine } from "./classifiedLine";
import { isProse, isSure, type Token } from "./tokens";

/** In a chart with no other chords, this many numbers among words, or in rows with a minor, are its chords. */
const LEAST_NUMBERS = 2;

function asNumbers(token: Token): Token {
  const text = token.bracketed ? token.text.slice(1, -1).trim() : token.text;
  const pieces = text
    .split(/([ |]+)/)
    .filter(Boolean)
    .map((word): WrittenPiece => readNumberChord(word) ?? { kind: "mark", text: word });
  const chord = pieces.find((piece) => piece.kind === "chord");
  return chord && !/[a-z]{3} /i.test(text) ? { ...token, kind: "sure", pieces, chord } : token;
}

/** A number without brackets is a chord only in a line with no words. */
function withNumbers(line: TextLine): TextLine {
  if (!/[1-7]/.test(line.source.text)) return line;
  const row = !line.tokens.map(asNumbers).some(isProse);
  const tokens = line.tokens.map((token) => (row || token.bracketed ? asNumbers(token) : token));
  const bare = tokens.filter(({ chord, bracketed }) => chord && !bracketed);
  const brackets = tokens.filter(({ bracketed }) => bracketed);
  return { ...line, tokens, brackets, bare, hasBrackets: brackets.some(isSure), hasProse: !row };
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

/** "Key: F#" names a note, but no chord. */
function hasNamedChords(line: ClassifiedLine): boolean {
  if (!("tokens" in line) || line.setting !== "line" || /[:=]/.test(line.source.text)) return false;
  const named = line.tokens.filter(({ chord }) => chord?.root && chord.root.family !== "number");
  return (
    (named.some(isSure) || (!line.hasProse && named.length > 1)) && weigh(withNumbers(line)) === 0
  );
}

/** Reads the chords of a chart that is written in numbers: "[1]Slow the [5]tram". */
export function findNumbers(lines: ClassifiedLine[]): ClassifiedLine[] {
  if (lines.findLast(hasNamedChords)) return lines;
  const read = lines.map((line) => ("tokens" in line ? withNumbers(line) : line));
  const weight = read.reduce((sum, line) => sum + (line.kind === "lyric" ? weigh(line) : 0), 0);
  return weight >= LEAST_NUMBERS ? read : lines;
}
