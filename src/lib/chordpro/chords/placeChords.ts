import { LETTER } from "@/lib/music/characters";
import type { ChordStyles } from "../classify/chordStyles";
import type { ClassifiedLine, LabelLine, TextLine } from "../classify/classifiedLine";
import type { ClassifiedText } from "../classify/classifyLines";
import { isSectionName } from "../classify/sectionNames";
import {
  isBar,
  isBracketedChord,
  isSpreadOut,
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
import { BRACKET } from "./inBrackets";
import { closeUpEnding, moveOntoWords, placeOf, splitAtCuts, type Cut } from "./segments";
import {
  applyKeyStatement,
  emptyTable,
  symbolFor,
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
  const { source, tokens, setting } = line;
  const verdicts = tokens.some(isUnbracketedChord)
    ? findUnbracketedChords({ text: source.text, tokens, setting, underRow, styles })
    : null;
  const onlyFlags =
    verdicts && setting === "line" && tokens.some(isBracketedChord) && !tokens.some(isBar);
  const drawn: DrawnToken[] = [];
  for (const token of tokens) {
    const halfBracketed = token.kind === "untransposed" && /[[\]]/.test(token.text);
    const verdict = verdicts?.get(token);
    if (token.bracketed) drawn.push({ token, drawnAs: "chords" });
    else if (verdict || halfBracketed)
      drawn.push({ token, drawnAs: onlyFlags ? "flag" : (verdict ?? "flag") });
  }
  return drawn;
}

function cutsOf(
  line: SourceLine,
  drawn: DrawnToken[],
  table: SymbolTable,
  sure: boolean,
  aboveWords = false,
): Cut[] {
  return drawn.map((each) => {
    const { token } = each;
    const empty = token.bracketed && token.pieces.length === 0;
    const symbol = empty ? NO_SYMBOL : symbolFor(table, each, sure || token.bracketed);
    return { start: token.start, end: token.end, symbol, source: placeOf(line, token, aboveWords) };
  });
}

function isBarLine(segments: Segment[]): boolean {
  const text = segments.map((segment) => segment.text).join(" ");
  return text.includes("|") && !LETTER.test(text.replace(/x ?\d|\dx/gi, ""));
}

function placeLyric(line: TextLine, { table, styles }: Context): [LineKind, Segment[]] {
  const drawn = drawAmongWords(line, styles, false);
  const segments = splitAtCuts(line.source, cutsOf(line.source, drawn, table, styles.afterWords));
  if (line.setting === "comment") return ["comment", segments];
  if (
    line.kind === "instruction" ||
    line.setting === "grid" ||
    (line.source.text.includes("|") && isBarLine(segments))
  )
    return ["bars", segments];
  const lifted = drawn.some(({ token, drawnAs }) => !token.bracketed && drawnAs === "chords");
  const flagged = drawn.some(({ drawnAs }) => drawnAs === "flag");
  const spaces =
    lifted ||
    styles.spacedBrackets ||
    (drawn[0] !== undefined && line.source.text[drawn[0].token.start] === "(");
  if (flagged) return ["sung", segments];
  return ["sung", moveOntoWords(lifted ? closeUpEnding(segments) : segments, spaces)];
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
    segments.flatMap((segment) => (segment.symbol === NO_SYMBOL ? [] : { ...segment, text: " " })),
  ];
}

/** "[G] [C] [D]" is an intro. Brackets that are spaced to meet syllables stand above the next line. */
function canStandAboveWords({ kind, setting, tokens }: TextLine, styles: ChordStyles): boolean {
  if (kind !== "chords" || setting !== "line" || tokens.some(isBar)) return false;
  if (tokens.some(isUnbracketedChord)) return true;
  return (
    styles.bracketRows &&
    (tokens.length === 1 || isSpreadOut(tokens, 3) || (tokens[0] as Token).start > 2)
  );
}

/** Words can take a row's chords if they have none of their own, or only after the last word. */
function takesRow(line: ClassifiedLine | undefined): line is TextLine {
  if (line?.kind !== "lyric" || line.setting !== "line") return false;
  const { text } = line.source;
  const first = line.tokens.find(isBracketedChord)?.start ?? text.length;
  return LETTER.test(text.slice(0, first)) && !LETTER.test(text.slice(first).replace(BRACKET, ""));
}

function placeAboveWords(row: TextLine, lyric: TextLine, { table, styles }: Context): Segment[] {
  const { text } = lyric.source;
  const above = joinRemarks(row.source.text, judgeRow(row, styles));
  const own = drawAmongWords(lyric, styles, true);
  const ending = own.findIndex(({ token }) => token.chord !== null);
  const syllables = findSyllables(
    row.source.text,
    above,
    text,
    indentOf(text),
    own[ending]?.token.start ?? text.length,
  );
  const cuts = cutsOf(row.source, above, table, true, true).map((cut, index) => {
    const at = syllables[index] as number;
    return { ...cut, start: at, end: at };
  });
  const all = [...cuts, ...cutsOf(lyric.source, own, table, false)].sort(
    (one, other) => one.start - other.start,
  );
  const segments = splitAtCuts(lyric.source, all);
  return moveOntoWords(own.length > 0 ? closeUpEnding(segments) : segments, false);
}

/** "Solo (G C D)" holds chords, and "B" and "Verse B" do not. */
function placeLabel({ source, italic }: LabelLine, context: Context): Segment[] {
  const name = source.text.endsWith(":")
    ? sliceLine(source, 0, source.text.slice(0, -1).trimEnd().length)
    : source;
  const tokens =
    name.text.includes(" ") && !isSectionName(name.text) ? splitTokens(name.text, true) : [];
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

/** For each row of chords that stands above words, the index of their line. */
function pairRows({ lines, styles }: ClassifiedText): Map<number, number> {
  const pairs = new Map<number, number>();
  lines.forEach((line, index) => {
    if (line.kind !== "chords" || !canStandAboveWords(line, styles)) return;
    const below = styles.doubleSpaced && lines[index + 1]?.kind === "blank" ? index + 2 : index + 1;
    if (takesRow(lines[below])) pairs.set(index, below);
  });
  return pairs;
}

/** Puts each chord on its syllable, and numbers the distinct chords. */
export function placeChords(text: ClassifiedText): { placed: PlacedLine[]; table: SymbolTable } {
  const table = emptyTable();
  const context = { table, styles: text.styles };
  const pairs = pairRows(text);
  const placed: PlacedLine[] = [];
  let usedUpTo = -1;
  text.lines.forEach((line, index) => {
    if (index <= usedUpTo) return;
    const add = (kind: LineKind, segments: Segment[], mark: PlacedLine["mark"] = null): void => {
      const chartLine = {
        kind,
        segments,
        inChorus: false,
        section: null,
        sourceLine: line.source.number,
      };
      placed.push({ line: chartLine, region: table.regions.length - 1, mark });
      // A section that is only recalled, or has no chords, still parts two key changes.
      if (table.regions.length > 1 && (kind === "sung" || mark !== null) && mark !== "end")
        table.regionHasBegun = true;
    };
    usedUpTo = pairs.get(index) ?? index;
    switch (line.kind) {
      case "header":
        return line.statements.forEach((statement) => applyKeyStatement(table, statement));
      case "label":
        return add("label", placeLabel(line, context), line);
      case "blank":
      case "end":
        return add("gap", [], line.kind === "end" ? "end" : null);
      case "rule":
        return add("rule", []);
      case "tab": {
        const last = placed.at(-1)?.line;
        const staff = textSegment(line.source.text);
        if (last?.kind === "tab") return void last.segments.push(staff);
        return staff.text === "" ? undefined : add("tab", [staff]);
      }
      default:
        if (usedUpTo === index) return add(...placeText(line, context));
        return add("sung", placeAboveWords(line, text.lines[usedUpTo] as TextLine, context));
    }
  });
  for (const { line } of placed)
    while (line.kind === "tab" && line.segments.at(-1)?.text === "") line.segments.pop();
  return { placed, table };
}
