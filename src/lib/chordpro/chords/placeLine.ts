import { LETTER } from "@/lib/music/characters";
import type { ChordStyles } from "../classify/chordStyles";
import type { TextLine } from "../classify/classifiedLine";
import { isChord, isProse, type Token } from "../classify/tokens";
import { NO_SYMBOL, textOf, type ChartLine, type Segment } from "../lines";
import { indentOf, type SourceLine } from "../text/sourceLine";
import { findSyllables, withMarks } from "./aboveWords";
import { closeUpEnding, moveOntoWords, placeOf, splitAtCuts, type Cut } from "./segments";
import { symbolFor, type SymbolTable } from "./symbolTable";

type Placing = Pick<ChartLine, "kind" | "segments">;

/** `sure` says that the tokens without brackets can tell how the chart names its notes. */
export function cutsOf(line: SourceLine, drawn: Token[], table: SymbolTable, sure: boolean): Cut[] {
  return drawn.map((token) => {
    const { start, end, bracketed, pieces } = token;
    const symbol = pieces.length === 0 ? NO_SYMBOL : symbolFor(table, token, sure || bracketed);
    return { start, end, symbol, source: placeOf(line, token) };
  });
}

function isBarLine(segments: Segment[]): boolean {
  const text = textOf(segments);
  return text.includes("|") && !LETTER.test(text.replace(/x ?\d|\dx/gi, ""));
}

/** In "Bass plays F# here", the chord is part of a sentence, and stays in its line. */
function isSentence(line: TextLine, drawn: Token[], styles: ChordStyles): boolean {
  const { source, tokens, hasBrackets } = line;
  const first = drawn[0] as Token;
  if (styles.betweenWords || first.start === tokens[0]?.start || hasBrackets) return false;
  const closes =
    isChord(first) && !isProse(tokens.at(-1) as Token) && (styles.afterWords || drawn.length > 1);
  return !first.bracketed && source.text[first.start - 2] !== " " && !closes;
}

/** A row with no words under it is drawn as chords, and one with bar lines or a remark as a line of text. */
function placeRow({ hasBars, hasBrackets }: TextLine, segments: Segment[]): Placing {
  if (hasBrackets && !hasBars) return { kind: "sung", segments };
  if (hasBars || textOf(segments).trim() !== "") return { kind: "bars", segments };
  const chords = segments.filter(({ symbol }) => symbol !== NO_SYMBOL);
  return { kind: "sung", segments: chords.map((chord) => ({ ...chord, text: " " })) };
}

export function placeText(
  line: TextLine,
  drawn: Token[],
  table: SymbolTable,
  styles: ChordStyles,
): Placing {
  const { kind, setting, source } = line;
  const segments = splitAtCuts(
    source,
    cutsOf(source, drawn, table, kind === "chords" || styles.afterWords),
  );
  if (kind === "sung" && !source.text.includes("] ")) return { kind, segments };
  if (setting === "comment") return { kind: "comment", segments };
  if (setting === "grid" || kind === "instruction") return { kind: "bars", segments };
  if (kind === "chords") return placeRow(line, segments);
  if (line.hasBars && isBarLine(segments)) return { kind: "bars", segments };
  if (drawn.every(({ bracketed }) => bracketed)) {
    const inParentheses = source.text[drawn[0]?.start ?? 0] === "(";
    return {
      kind: "sung",
      segments: moveOntoWords(segments, inParentheses || styles.spacedBrackets),
    };
  }
  if (isSentence(line, drawn, styles)) return { kind: "comment", segments };
  const flagged = drawn.some((token) => !token.bracketed && !isChord(token));
  return {
    kind: "sung",
    segments: flagged ? segments : moveOntoWords(closeUpEnding(segments), true),
  };
}

export function placeAboveWords(
  row: SourceLine,
  chords: Token[],
  lyric: SourceLine,
  own: Token[],
  table: SymbolTable,
): Placing {
  const { text } = lyric;
  const above = withMarks(row.text, chords);
  const [indent, wordsEnd] = [indentOf(text), own.find(isChord)?.start ?? text.length];
  const syllables = findSyllables(row.text, above, text);
  // A flag or an annotation is drawn whole, so a chord above any part of it goes before it.
  const wholeFrom = new Map<number, number>();
  for (const { start, end } of own) for (let at = start; at < end; at++) wholeFrom.set(at, start);
  const cuts = cutsOf(row, above, table, true).map(({ symbol, source }, index) => {
    const syllable = Math.max(indent, Math.min(syllables[index] as number, wordsEnd));
    const at = wholeFrom.get(syllable) ?? syllable;
    return { start: at, end: at, symbol, source: { ...source, aboveWords: true } };
  });
  const all = [...cuts, ...cutsOf(lyric, own, table, false)];
  const segments = splitAtCuts(
    lyric,
    all.sort((one, other) => one.start - other.start),
  );
  return {
    kind: "sung",
    segments: moveOntoWords(own.length > 0 ? closeUpEnding(segments) : segments, false),
  };
}
