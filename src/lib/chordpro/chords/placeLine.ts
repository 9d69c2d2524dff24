import { LETTER } from "@/lib/music/characters";
import type { ChordStyles } from "../classify/chordStyles";
import type { ClassifiedLine, LabelLine, SungLine, TextLine } from "../classify/classifiedLine";
import { isSectionName } from "../classify/sectionNames";
import {
  isProse,
  isBar,
  isBracketedChord,
  isUnbracketedChord,
  splitTokens,
  type Token,
} from "../classify/tokens";
import { ITALIC, NO_SYMBOL, textSegment, type LineKind, type Segment } from "../lines";
import { indentOf, sliceLine, type SourceLine } from "../text/sourceLine";
import { findSyllables, joinRemarks, judgeRow } from "./aboveWords";
import {
  closeUpEnding,
  moveOntoWords,
  placeBetween,
  placeOf,
  splitAtCuts,
  type Cut,
} from "./segments";
import {
  addBracket,
  countUse,
  symbolForToken,
  type DrawnToken,
  type SymbolTable,
} from "./symbolTable";
import { findUnbracketedChords } from "./unbracketed";

/** What a line is placed with, beside its own text. */
interface Context {
  table: SymbolTable;
  styles: ChordStyles;
}

/** A line's segments, and how they are drawn. */
interface Placing {
  kind: LineKind;
  segments: Segment[];
}

/**
 * The brackets among words, and the words that are chords or may be. Where a sung line has its
 * chords in brackets, one without them is only flagged, since it is not clear where it belongs.
 */
function drawAmongWords(line: TextLine, styles: ChordStyles, underRow: boolean): DrawnToken[] {
  const { tokens, setting } = line;
  const verdicts = tokens.some(isUnbracketedChord)
    ? findUnbracketedChords(line, styles, underRow)
    : null;
  const onlyFlags =
    verdicts &&
    setting === "line" &&
    tokens.some(isBracketedChord) &&
    !tokens.some(isBar) &&
    !(styles.afterWords && !tokens.slice(tokens.findIndex(isBracketedChord)).some(isProse));
  const drawn: DrawnToken[] = [];
  tokens.forEach((token) => {
    const halfBracketed = token.kind === "untransposed" && /[[\]]/.test(token.text);
    const verdict = verdicts?.get(token);
    if (token.bracketed) drawn.push({ token, drawnAs: "chords" });
    else if (verdict || halfBracketed)
      drawn.push({ token, drawnAs: onlyFlags ? "flag" : (verdict ?? "flag") });
  });
  return drawn;
}

function cutsOf(line: SourceLine, drawn: DrawnToken[], table: SymbolTable, sure: boolean): Cut[] {
  return drawn.map(({ token, drawnAs }) => {
    const { start, end, bracketed } = token;
    const empty = bracketed && token.pieces.length === 0;
    const symbol = empty ? NO_SYMBOL : symbolForToken(table, token, drawnAs, sure || bracketed);
    return { start, end, symbol, source: placeOf(line, token) };
  });
}

export function placeSung({ source, parts }: SungLine, { table, styles }: Context): Segment[] {
  const { byText, region } = table;
  const { offset, offsets } = source;
  const opening = parts[0] as string;
  const words = opening && opening.trimStart();
  const segments = words === "" ? [] : [textSegment(words)];
  let column = opening.length;
  for (let index = 1, count = parts.length; index < count; index += 2) {
    const bracket = parts[index] as string;
    const text = parts[index + 1] as string;
    const end = column + bracket.length;
    segments.push({
      symbol: countUse(region, byText.get(bracket) ?? addBracket(table, bracket)),
      text,
      style: 0,
      source: offsets
        ? placeBetween(source, column + 1, end - 1)
        : { start: offset + column + 1, end: offset + end - 1, aboveWords: false },
    });
    column = end + text.length;
  }
  return source.text.includes("] ") ? moveOntoWords(segments, styles.spacedBrackets) : segments;
}

function isBarLine(segments: Segment[]): boolean {
  const text = segments.map((segment) => segment.text).join(" ");
  return text.includes("|") && !LETTER.test(text.replace(/x ?\d|\dx/gi, ""));
}

/** In "Bass plays F# here", the chord is part of a sentence, and stays in its line. */
function isSentence(
  { source, tokens }: TextLine,
  drawn: DrawnToken[],
  styles: ChordStyles,
): boolean {
  const first = drawn[0]?.token;
  if (!first || styles.betweenWords || first === tokens[0] || tokens.some(isBracketedChord))
    return false;
  const last = tokens.at(-1) as Token;
  const closes =
    drawn[0]?.drawnAs === "chords" && !isProse(last) && (styles.afterWords || drawn.length > 1);
  return !first.bracketed && source.text[first.start - 2] !== " " && !closes;
}

function placeLyric(line: TextLine, { table, styles }: Context): Placing {
  const { kind, setting, source } = line;
  const drawn = drawAmongWords(line, styles, false);
  const segments = splitAtCuts(source, cutsOf(source, drawn, table, styles.afterWords));
  if (setting === "comment") return { kind: "comment", segments };
  if (
    kind === "instruction" ||
    setting === "grid" ||
    (source.text.includes("|") && isBarLine(segments))
  )
    return { kind: "bars", segments };
  if (drawn.length === 0) return { kind: "sung", segments };
  const unbracketed = drawn.filter(({ token }) => !token.bracketed);
  if (unbracketed.length === 0) {
    const inParentheses = source.text[(drawn[0] as DrawnToken).token.start] === "(";
    moveOntoWords(segments, inParentheses || styles.spacedBrackets);
  } else if (isSentence(line, drawn, styles)) return { kind: "comment", segments };
  else if (!unbracketed.some(({ drawnAs }) => drawnAs === "flag"))
    moveOntoWords(closeUpEnding(segments), true);
  return { kind: "sung", segments };
}

/** A row with no words under it is drawn as chords, and one with bar lines or a remark as a line of text. */
function placeRow(line: TextLine, { table, styles }: Context): Placing {
  const { source, tokens, setting } = line;
  const drawn = judgeRow(line, styles).filter(({ drawnAs }) => drawnAs !== "mark");
  const segments = splitAtCuts(source, cutsOf(source, drawn, table, true));
  if (setting === "comment") return { kind: "comment", segments };
  if (setting === "grid" || tokens.some(isBar)) return { kind: "bars", segments };
  if (tokens.some(isBracketedChord)) return { kind: "sung", segments };
  if (drawn.length < tokens.length) return { kind: "bars", segments };
  const chords = segments.filter(({ symbol }) => symbol !== NO_SYMBOL);
  chords.forEach((chord) => (chord.text = " "));
  return { kind: "sung", segments: chords };
}

export function placeAboveWords(
  row: TextLine,
  lyric: TextLine,
  { table, styles }: Context,
): Segment[] {
  const { text } = lyric.source;
  const above = joinRemarks(row.source.text, judgeRow(row, styles));
  const own = drawAmongWords(lyric, styles, true);
  const ending = own.find(({ token, drawnAs }) => token.chord !== null && drawnAs !== "flag");
  const syllables = findSyllables(
    row.source.text,
    above,
    text,
    indentOf(text),
    ending?.token.start ?? text.length,
  );
  // A flag or an annotation is drawn whole, so a chord above any part of it goes before it.
  const wholeFrom = new Map<number, number>();
  for (const { token } of own)
    for (let at = token.start; at < token.end; at++) wholeFrom.set(at, token.start);
  const cuts = cutsOf(row.source, above, table, true).map((cut, index) => {
    const syllable = syllables[index] as number;
    const at = wholeFrom.get(syllable) ?? syllable;
    cut.source.aboveWords = true;
    return { start: at, end: at, symbol: cut.symbol, source: cut.source };
  });
  const all = cuts
    .concat(cutsOf(lyric.source, own, table, false))
    .sort((one, other) => one.start - other.start);
  const segments = splitAtCuts(lyric.source, all);
  return moveOntoWords(own.length > 0 ? closeUpEnding(segments) : segments, false);
}

/** "Solo (G C D)" holds chords, and "B" and "Verse B" do not. */
export function placeLabel({ source, italic }: LabelLine, context: Context): Segment[] {
  if (source.text === "") return [];
  const name = source.text.endsWith(":")
    ? sliceLine(source, 0, source.text.slice(0, -1).trimEnd().length)
    : source;
  const plain = !name.text.includes(" ") || isSectionName(name.text);
  const segments = plain
    ? splitAtCuts(name, [])
    : placeLyric(
        { kind: "lyric", source: name, setting: "comment", tokens: splitTokens(name.text) },
        context,
      ).segments;
  if (italic) segments.forEach((segment) => (segment.style |= ITALIC));
  return segments;
}

export function placeText(line: TextLine, context: Context): Placing {
  if (line.kind === "remark") return { kind: "comment", segments: splitAtCuts(line.source, []) };
  return line.kind === "chords" ? placeRow(line, context) : placeLyric(line, context);
}

/** Staff lines that follow each other are one line of the chart, with no blank line at either end. */
export function placeTab(lines: ClassifiedLine[], first: number): Segment[] {
  let end = first;
  while (lines[end]?.kind === "tab") end++;
  const staves = lines.slice(first, end).map(({ source }) => source.text);
  const written = staves.map(Boolean);
  return staves
    .slice(Math.max(0, written.indexOf(true)), written.lastIndexOf(true) + 1)
    .map(textSegment);
}
