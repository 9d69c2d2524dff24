import type { ClassifiedLine, LabelLine, TextLine } from "../classify/classifiedLine";
import type { ClassifiedText } from "../classify/classifyLines";
import type { ChartLine, LineKind, Segment } from "../lines";
import { findWordsUnder } from "./pairRows";
import { placeAboveWords, placeLabel, placeSung, placeTab, placeText } from "./placeLine";
import { applyKeyStatement, emptyTable, type SymbolTable } from "./symbolTable";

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

/** Puts each chord on its syllable, and numbers the distinct chords. */
export function placeChords({ lines, styles }: ClassifiedText): PlacedText {
  const table = emptyTable();
  const context = { table, styles };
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

  for (let index = 0, count = lines.length; index < count; index++) {
    const line = lines[index] as ClassifiedLine;
    switch (line.kind) {
      case "sung":
        placed.push(lineFor(line, "sung", placeSung(line, context)));
        break;
      case "blank":
        placed.push(lineFor(line, "gap", []));
        break;
      case "label": {
        const shown = lineFor(line, "label", placeLabel(line, context));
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
        const under = findWordsUnder(lines, index, styles);
        if (under === null) {
          const { kind, segments } = placeText(line, context);
          placed.push(lineFor(line, kind, segments));
        } else {
          const words = lines[under] as TextLine;
          placed.push(lineFor(line, "sung", placeAboveWords(line, words, context)));
          index = under;
        }
      }
    }
  }
  return { lines: placed, regions, table };
}
