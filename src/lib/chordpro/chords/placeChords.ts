import type { CapoLine, ClassifiedLine, LabelLine, TextLine } from "../classify/classifiedLine";
import type { Token } from "../classify/tokens";
import {
  chartLine,
  ITALIC,
  textSegment,
  type ChartLine,
  type LineKind,
  type Segment,
} from "../lines";
import type { ChordedText } from "./findChords";
import { cutsOf, placeAboveWords, placeText } from "./placeLine";
import { splitAtCuts } from "./segments";
import { applyKeyStatement, emptyTable, type SymbolTable } from "./symbolTable";

/** A label, which may start a section. */
export interface PlacedLabel {
  kind: "start";
  line: ChartLine;
  label: LabelLine;
}

/** A line of the chart before sections are known. A blank line is a `gap`, and an `{end_of_…}` holds one. */
export type PlacedLine = ChartLine | PlacedLabel | { kind: "end"; line: ChartLine };

/** Staff lines that follow each other are one line of the chart, with no blank line at either end. */
function placeTab(lines: ClassifiedLine[], first: number): Segment[] {
  let end = first;
  while (lines[end]?.kind === "tab") end++;
  const staves = lines.slice(first, end).map(({ source }) => source.text);
  return staves
    .slice(staves.findIndex(Boolean), staves.findLastIndex(Boolean) + 1)
    .map(textSegment);
}

function placeLabel({ source, italic }: LabelLine, drawn: Token[], table: SymbolTable): Segment[] {
  const segments = splitAtCuts(source, cutsOf(source, drawn, table, false));
  return italic ? segments.map((each) => ({ ...each, style: each.style | ITALIC })) : segments;
}

/** The fret is a symbol, since it follows the capo in force. */
function placeCapo({ fret, moved }: CapoLine, { symbols, regions }: SymbolTable): Segment[] {
  const [pieces, region] = [[{ kind: "mark" as const, text: String(fret) }], regions.length - 1];
  symbols.push({ pieces, unbracketed: true, sure: false, capoMove: moved, region, uses: 1 });
  return [textSegment("Capo "), { symbol: symbols.length - 1, text: "", style: 0 }];
}

/** Puts each chord on its syllable, and numbers the distinct chords. */
export function placeChords(text: ChordedText): { lines: PlacedLine[]; table: SymbolTable } {
  const { lines, styles, drawn, rowAbove } = text;
  const table = emptyTable();
  const aboveWords = new Set(rowAbove.values());
  function lineFor({ source }: ClassifiedLine, kind: LineKind, segments: Segment[]): ChartLine {
    const region = table.regions.length - 1;
    // A section that is only recalled, or has no chords, still parts two key changes.
    if (region > 0 && (kind === "sung" || kind === "label")) table.regionHasBegun = true;
    return chartLine(kind, segments, source.number, region);
  }
  function place(line: ClassifiedLine, index: number): PlacedLine | undefined {
    const own = drawn[index] as Token[];
    switch (line.kind) {
      case "header":
        return void line.statements.forEach((statement) => applyKeyStatement(table, statement));
      case "blank":
        return lineFor(line, "gap", []);
      case "rule":
        return lineFor(line, "rule", []);
      case "end":
        return { kind: "end", line: lineFor(line, "gap", []) };
      case "capo":
        return lineFor(line, "comment", placeCapo(line, table));
      case "tab":
        if (lines[index - 1]?.kind === "tab") return undefined;
        return lineFor(line, "tab", placeTab(lines, index));
      case "label":
        return {
          kind: "start",
          line: lineFor(line, "label", placeLabel(line, own, table)),
          label: line,
        };
    }
    if (aboveWords.has(index)) return undefined;
    const above = rowAbove.get(index) ?? index;
    const row = lines[above] as TextLine;
    const { kind, segments } =
      row === line
        ? placeText(line, own, table, styles)
        : placeAboveWords(row.source, drawn[above] as Token[], line.source, own, table);
    return lineFor(row, kind, segments);
  }
  return { lines: lines.map(place).filter((line) => line !== undefined), table };
}
