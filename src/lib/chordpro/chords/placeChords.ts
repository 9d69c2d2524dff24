import { LETTER } from "@/lib/music/characters";
import type { ChordStyles } from "../classify/chordStyles";
import type { ClassifiedLine, LabelLine, SungLine, TextLine } from "../classify/classifiedLine";
import type { ClassifiedText } from "../classify/classifyLines";
import { isSectionName } from "../classify/sectionNames";
import {
  isProse,
  isBar,
  isBracketedChord,
  isUnbracketedChord,
  splitTokens,
  type Token,
} from "../classify/tokens";
import {
  ITALIC,
  NO_SYMBOL,
  textSegment,
  type ChartLine,
  type LineKind,
  type Segment,
} from "../lines";
import { indentOf, sliceLine, type SourceLine } from "../text/sourceLine";
import { findSyllables, joinRemarks, judgeRow } from "./aboveWords";
import { pairRows } from "./pairRows";
import {
  closeUpEnding,
  moveOntoWords,
  placeBetween,
  placeOf,
  splitAtCuts,
  type Cut,
} from "./segments";
import {
  applyKeyStatement,
  emptyTable,
  symbolForBracket,
  symbolForToken,
  type DrawnToken,
  type SymbolTable,
} from "./symbolTable";
import { findUnbracketedChords } from "./unbracketed";

/** A line of the chart as the text has it, before sections are known. A blank line is a `gap`. */
export interface PlacedLine {
  line: ChartLine;
  /** An index into the table's `regions`. */
  region: number;
  /** What marks a label, or "end" on the gap that stands for an `{end_of_…}`. */
  mark: LabelLine | "end" | null;
}

interface Context {
  table: SymbolTable;
  styles: ChordStyles;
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

function placeSung({ source, parts }: SungLine, { table, styles }: Context): Segment[] {
  const opening = parts[0] as string;
  const words = opening.trimStart();
  const segments = words === "" ? [] : [textSegment(words)];
  let column = opening.length;
  for (let index = 1, count = parts.length; index < count; index += 2) {
    const bracket = parts[index] as string;
    const text = parts[index + 1] as string;
    const end = column + bracket.length;
    segments.push({
      symbol: symbolForBracket(table, bracket),
      text,
      style: 0,
      source: placeBetween(source, column + 1, end - 1),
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

function placeLyric(line: TextLine, { table, styles }: Context): [LineKind, Segment[]] {
  const { kind, setting, source } = line;
  const drawn = drawAmongWords(line, styles, false);
  const segments = splitAtCuts(source, cutsOf(source, drawn, table, styles.afterWords));
  if (setting === "comment") return ["comment", segments];
  if (
    kind === "instruction" ||
    setting === "grid" ||
    (source.text.includes("|") && isBarLine(segments))
  )
    return ["bars", segments];
  const unbracketed = drawn.filter(({ token }) => !token.bracketed);
  if (unbracketed.length > 0 && isSentence(line, drawn, styles)) return ["comment", segments];
  if (unbracketed.some(({ drawnAs }) => drawnAs === "flag")) return ["sung", segments];
  if (unbracketed.length > 0) return ["sung", moveOntoWords(closeUpEnding(segments), true)];
  const inParentheses = source.text[drawn[0]?.token.start ?? -1] === "(";
  return ["sung", moveOntoWords(segments, inParentheses || styles.spacedBrackets)];
}

/** A row with no words under it is drawn as chords, and one with bar lines or a remark as a line of text. */
function placeRow(line: TextLine, { table, styles }: Context): [LineKind, Segment[]] {
  const { source, tokens, setting } = line;
  const drawn = judgeRow(line, styles).filter(({ drawnAs }) => drawnAs !== "mark");
  const segments = splitAtCuts(source, cutsOf(source, drawn, table, true));
  if (setting === "comment") return ["comment", segments];
  if (setting === "grid" || tokens.some(isBar)) return ["bars", segments];
  if (tokens.some(isBracketedChord)) return ["sung", segments];
  if (drawn.length < tokens.length) return ["bars", segments];
  return [
    "sung",
    segments
      .filter(({ symbol }) => symbol !== NO_SYMBOL)
      .map((segment) => ({ ...segment, text: " " })),
  ];
}

function placeAboveWords(row: TextLine, lyric: TextLine, { table, styles }: Context): Segment[] {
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
    return { start: at, end: at, symbol: cut.symbol, source: { ...cut.source, aboveWords: true } };
  });
  const all = [...cuts, ...cutsOf(lyric.source, own, table, false)].sort(
    (one, other) => one.start - other.start,
  );
  const segments = splitAtCuts(lyric.source, all);
  return moveOntoWords(own.length > 0 ? closeUpEnding(segments) : segments, false);
}

/** "Solo (G C D)" holds chords, and "B" and "Verse B" do not. */
function placeLabel({ source, italic }: LabelLine, context: Context): Segment[] {
  if (source.text === "") return [];
  const name = source.text.endsWith(":")
    ? sliceLine(source, 0, source.text.slice(0, -1).trimEnd().length)
    : source;
  const plain = !name.text.includes(" ") || isSectionName(name.text);
  const tokens = plain ? [] : splitTokens(name.text);
  const [, segments] = placeLyric(
    { kind: "lyric", source: name, setting: "comment", tokens },
    context,
  );
  return italic
    ? segments.map((segment) => ({ ...segment, style: segment.style | ITALIC }))
    : segments;
}

function placeText(line: TextLine, context: Context): [LineKind, Segment[]] {
  if (line.kind === "remark") return ["comment", splitAtCuts(line.source, [])];
  return line.kind === "chords" ? placeRow(line, context) : placeLyric(line, context);
}

/** Staff lines that follow each other are one line of the chart, with no blank line at either end. */
function placeTab(lines: ClassifiedLine[], first: number): Segment[] {
  let end = first;
  while (lines[end]?.kind === "tab") end++;
  const staves = lines.slice(first, end).map(({ source }) => source.text);
  const written = staves.map(Boolean);
  return staves
    .slice(Math.max(0, written.indexOf(true)), written.lastIndexOf(true) + 1)
    .map(textSegment);
}

/** Puts each chord on its syllable, and numbers the distinct chords. */
export function placeChords(text: ClassifiedText): { placed: PlacedLine[]; table: SymbolTable } {
  const { lines, styles } = text;
  const table = emptyTable();
  const context = { table, styles };
  const pairs = pairRows(text);
  const placed: PlacedLine[] = [];
  function add(
    { source }: ClassifiedLine,
    kind: LineKind,
    segments: Segment[],
    mark: PlacedLine["mark"],
  ): void {
    const region = table.regions.length - 1;
    placed.push({
      line: { kind, segments, inChorus: false, section: null, sourceLine: source.number },
      region,
      mark,
    });
    // A section that is only recalled, or has no chords, still parts two key changes.
    if (region > 0 && (kind === "sung" || kind === "label")) table.regionHasBegun = true;
  }

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as ClassifiedLine;
    switch (line.kind) {
      case "sung":
        add(line, "sung", placeSung(line, context), null);
        break;
      case "blank":
      case "end":
        add(line, "gap", [], line.kind === "end" ? "end" : null);
        break;
      case "header":
        line.statements.forEach((statement) => applyKeyStatement(table, statement));
        break;
      case "label":
        add(line, "label", placeLabel(line, context), line);
        break;
      case "rule":
        add(line, "rule", [], null);
        break;
      case "tab":
        if (lines[index - 1]?.kind !== "tab") add(line, "tab", placeTab(lines, index), null);
        break;
      default: {
        const words = pairs.get(index);
        if (words === undefined) add(line, ...placeText(line, context), null);
        else add(line, "sung", placeAboveWords(line, lines[words] as TextLine, context), null);
        index = words ?? index;
      }
    }
  }
  return { placed, table };
}
