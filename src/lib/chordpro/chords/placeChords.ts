import type { ClassifiedLine, LabelLine, TextLine } from "../classify/classifiedLine";
import type { Token } from "../classify/tokens";
import { ITALIC, textSegment, type ChartLine, type LineKind, type Segment } from "../lines";
import type { ChordedText } from "./findChords";
import { cutsOf, placeAboveWords, placeText } from "./placeLine";
import { splitAtCuts } from "./segments";
import { applyKeyStatement, emptyTable, symbolForFret, type SymbolTable } from "./symbolTable";

/** A label, which may start a section. */
export interface PlacedLabel {
  kind: "start";
  line: ChartLine;
  label: LabelLine;
  region: number;
}

/** An `{end_of_…}`, and the gap that stands for it. */
interface PlacedEnd {
  kind: "end";
  line: ChartLine;
}

export type PlacedLine = ChartLine | PlacedLabel | PlacedEnd;

/** The chart as the text has it, before sections are known. A blank line is a `gap`. */
export interface PlacedText {
  lines: PlacedLine[];
  /** Each line's index into the table's `regions`. The lines of the first region are left out. */
  regions: Map<ChartLine, number>;
  table: SymbolTable;
}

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

/** Puts each chord on its syllable, and numbers the distinct chords. */
export function placeChords({ lines, styles, drawn, rowAbove }: ChordedText): PlacedText {
  const table = emptyTable();
  const aboveWords = new Set(rowAbove.values());
  const placed: PlacedLine[] = [];
  const regions = new Map<ChartLine, number>();
  let region = 0;
  function lineFor({ source }: ClassifiedLine, kind: LineKind, segments: Segment[]): ChartLine {
    const line = { kind, segments, inChorus: false, section: null, sourceLine: source.number };
    if (region === 0) return line;
    regions.set(line, region);
    // A section that is only recalled, or has no chords, still parts two key changes.
    if (kind === "sung" || kind === "label") table.regionHasBegun = true;
    return line;
  }

  lines.forEach((line, index) => {
    const own = drawn[index] as Token[];
    switch (line.kind) {
      case "capo": {
        const fret = { symbol: symbolForFret(table, line), text: "", style: 0 };
        placed.push(lineFor(line, "comment", [textSegment("Capo "), fret]));
        break;
      }
      case "blank":
        placed.push(lineFor(line, "gap", []));
        break;
      case "label": {
        const shown = lineFor(line, "label", placeLabel(line, own, table));
        placed.push({ kind: "start", line: shown, label: line, region });
        break;
      }
      case "end":
        placed.push({ kind: "end", line: lineFor(line, "gap", []) });
        break;
      case "header":
        line.statements.forEach((statement) => applyKeyStatement(table, statement));
        region = table.regions.length - 1;
        break;
      case "rule":
        placed.push(lineFor(line, "rule", []));
        break;
      case "tab":
        if (lines[index - 1]?.kind !== "tab")
          placed.push(lineFor(line, "tab", placeTab(lines, index)));
        break;
      default: {
        if (aboveWords.has(index)) break;
        const above = rowAbove.get(index) ?? index;
        const row = lines[above] as TextLine;
        const { kind, segments } =
          row === line
            ? placeText([line, own], table, styles)
            : placeAboveWords([row, drawn[above] as Token[]], [line, own], table);
        placed.push(lineFor(row, kind, segments));
      }
    }
  });
  return { lines: placed, regions, table };
}
