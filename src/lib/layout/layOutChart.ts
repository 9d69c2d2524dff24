import { type Chart } from "@/lib/chart/chart";
import { NO_SYMBOL, type ChartLine, type Segment } from "@/lib/chordpro/lines";
import { formatOf, isBoxed, type Format } from "./formats";
import { lineMeasurer } from "./measureLine";
import { LINE_SPACING, TOP_MARGIN_PX } from "./proportions";
import type { Cell, ChartLayout, ChartWords, LayoutOptions, Row, RowKind } from "./rows";
import { staves } from "./staves";
import { wrapLine, type Run } from "./wrapLine";

const EMPTY_RUN: Run = { cells: [], indent: 0, offset: 0 };

function plain(text: string): Segment[] {
  return [{ symbol: NO_SYMBOL, text, style: 0 }];
}

/** What a line says, with the app's own words put in. */
export function segmentsShown(line: ChartLine, chart: Chart, words: ChartWords): Segment[] {
  const { kind, section, segments } = line;
  if (section)
    return plain(
      words.section(
        section,
        segments
          .map(({ text }) => text)
          .join("")
          .trim(),
      ),
    );
  if (kind !== "key") return segments;
  return plain(words.keyChange(chart.symbols[segments[0]?.symbol ?? NO_SYMBOL]?.text ?? ""));
}

function untransposedIn({ segments }: ChartLine, chart: Chart): string[] {
  return segments
    .flatMap(({ symbol }) => chart.symbols[symbol]?.pieces ?? [])
    .filter(({ role }) => role === "untransposed")
    .map(({ text }) => text);
}

/** Sets a chart in one column. Every row's place is known from here on, before anything is drawn. */
export function layOutChart(chart: Chart, options: LayoutOptions): ChartLayout {
  const { words, measurer } = options;
  const measure = lineMeasurer(chart.symbols, measurer);
  const anyUntransposed = chart.symbols.some(({ pieces }) =>
    pieces.some(({ role }) => role === "untransposed"),
  );
  const spacing = Math.round(options.size * LINE_SPACING);
  const formats: Partial<Record<RowKind, Format>>[] = [{}, {}];
  const rows: Row[] = [];
  let top = TOP_MARGIN_PX;
  let line = 0;

  function formatFor(kind: RowKind, inChorus: boolean): Format {
    const known = formats[inChorus ? 1 : 0] as Partial<Record<RowKind, Format>>;
    return (known[kind] ??= formatOf(kind, inChorus, options));
  }

  function add(format: Format, { cells, indent, offset }: Run, above: number, below: number): void {
    const height = above + below + spacing;
    rows.push({
      kind: format.kind,
      inChorus: format.inChorus,
      line,
      offset,
      left: 0,
      indent: format.indent + indent,
      top,
      height,
      size: format.size,
      symbolHeight: above,
      textHeight: below > 0 ? format.textHeight : 0,
      cells,
    });
    top += height;
  }

  function addText(format: Format, segments: Segment[]): void {
    const runs = wrapLine(measure(segments, format), format, format.kind === "bars");
    for (let index = 0; index < runs.length; index++) {
      const run = runs[index] as Run;
      const { cells } = run;
      let hasSymbol = false;
      let hasText = false;
      for (let at = 0; at < cells.length && !(hasSymbol && hasText); at++) {
        const { symbol, text } = cells[at] as Cell;
        hasSymbol ||= symbol !== null;
        hasText ||= text.trim() !== "";
      }
      const below = hasText || (hasSymbol && format.inline) ? format.textHeight : 0;
      if (hasSymbol || hasText) add(format, run, hasSymbol ? format.symbolHeight : 0, below);
    }
  }

  /** Makes room above a label that follows straight on from the section before. */
  function setApart(): void {
    const above = rows.at(-1);
    if (!above || above.kind === "gap" || isBoxed(above.kind)) return;
    above.height += spacing;
    top += spacing;
  }

  for (; line < chart.lines.length; line++) {
    const source = chart.lines[line] as ChartLine;
    const { kind, inChorus } = source;
    const format = formatFor(kind, inChorus);
    if (isBoxed(kind)) setApart();
    if (kind === "gap") {
      add(format, EMPTY_RUN, 0, format.size - spacing);
    } else if (kind === "tab") {
      if (chart.shifted) addText(formatFor("note", inChorus), plain(words.tabUntransposed));
      for (const stave of staves(source.segments, format.size, measurer)) {
        add(format, stave, 0, stave.cells.length * format.textHeight);
      }
    } else {
      const untransposed = anyUntransposed ? untransposedIn(source, chart).join(" ") : "";
      if (untransposed)
        addText(formatFor("note", inChorus), plain(words.untransposed(untransposed)));
      addText(format, segmentsShown(source, chart, words));
    }
  }
  return { rows, width: options.width, height: top, size: options.size, columns: 1 };
}
