import type { Chart } from "@/lib/chart/chart";
import { NO_SYMBOL, textOf, textSegment, type ChartLine, type Segment } from "@/lib/chordpro/lines";
import { measureLine } from "./measureLine";
import { LINE_SPACING, TOP_MARGIN_PX } from "./proportions";
import type {
  Cell,
  ChartLayout,
  ChartWords,
  LayoutOptions,
  LinePart,
  Row,
  RowKind,
  RowSpan,
  WrappedLine,
} from "./rows";
import { isBoxed, rowStyleOf, type RowStyle } from "./rowStyle";
import { symbolWidth } from "./symbols";
import { wrapLine } from "./wrapLine";
import { looksTheSame } from "./wrappedLine";
import { wrapTab } from "./wrapTab";

const NO_CELLS: LinePart = { cells: [], indent: 0, offset: 0 };

function plain(text: string): Segment[] {
  return [textSegment(text)];
}

/** What a line says, with the app's own words put in. */
function segmentsShown(line: ChartLine, chart: Chart, words: ChartWords): Segment[] {
  const { kind, section, segments } = line;
  if (section) return plain(words.section(section, textOf(segments).trim()));
  if (kind !== "key") return segments;
  return plain(words.keyChange(chart.symbols[segments[0]?.symbol ?? NO_SYMBOL]?.text ?? ""));
}

function untransposedIn({ segments }: ChartLine, chart: Chart): string {
  return segments
    .flatMap(({ symbol }) => chart.symbols[symbol]?.pieces ?? [])
    .filter(({ role }) => role === "untransposed")
    .map(({ text }) => text)
    .join(" ");
}

/** The rows of the chart's lines from `firstLine` up to `endLine`, stacked from `firstTop` down. */
function layOutLines(
  chart: Chart,
  options: LayoutOptions,
  firstLine: number,
  endLine: number,
  firstTop: number,
): Row[] {
  const { lines, symbols } = chart;
  const { words, measurer, wrappedLines = new Map<string, WrappedLine>() } = options;
  const anyUntransposed = symbols.some(({ pieces }) =>
    pieces.some(({ role }) => role === "untransposed"),
  );
  const spacing = Math.round(options.size * LINE_SPACING);
  const styles: Partial<Record<RowKind, RowStyle>>[] = [{}, {}];
  const symbolWidths = symbols.map((symbol) => symbolWidth(symbol, measurer));
  // Each keystroke leaves one more version of a line behind.
  if (wrappedLines.size > 2 * lines.length) wrappedLines.clear();
  const rows: Row[] = [];
  let top = firstTop;
  let line = firstLine;

  function styleFor(kind: RowKind, inChorus: boolean): RowStyle {
    const known = styles[inChorus ? 1 : 0] as Partial<Record<RowKind, RowStyle>>;
    return (known[kind] ??= rowStyleOf(kind, inChorus, options));
  }

  function addRow(
    style: RowStyle,
    { cells, indent, offset }: LinePart,
    symbolHeight: number,
    textHeight: number,
    height: number,
  ): void {
    rows.push({
      kind: style.kind,
      inChorus: style.inChorus,
      line,
      offset,
      indent: style.indent + indent,
      top,
      height,
      size: style.size,
      symbolHeight,
      textHeight,
      cells,
    });
    top += height;
  }

  /** A line that looks like one already wrapped, as a repeated chorus does, takes that one's rows. */
  function wrap(style: RowStyle, segments: Segment[]): LinePart[] {
    const text = textOf(segments);
    const earlier = wrappedLines.get(text);
    if (earlier && looksTheSame(earlier, style, segments, symbols)) return earlier.parts;
    const parts = wrapLine(measureLine(text, segments, symbols, symbolWidths, style), style);
    wrappedLines.set(text, {
      kind: style.kind,
      inChorus: style.inChorus,
      segments,
      symbols,
      parts,
    });
    return parts;
  }

  function addText(style: RowStyle, segments: Segment[]): void {
    const parts = wrap(style, segments);
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index] as LinePart;
      const { cells } = part;
      let hasSymbol = false;
      let hasText = false;
      for (let at = 0; at < cells.length && !(hasSymbol && hasText); at++) {
        const { symbol, text } = cells[at] as Cell;
        hasSymbol ||= symbol !== null;
        hasText ||= text.trim() !== "";
      }
      if (!hasSymbol && !hasText) continue;
      if (style.kind === "warning") part.offset = index - parts.length;
      const above = hasSymbol ? style.symbolHeight : 0;
      const below = hasText || style.inline ? style.textHeight : 0;
      addRow(style, part, above, below, above + below + spacing);
    }
  }

  function addTab(style: RowStyle, segments: Segment[]): void {
    const { textHeight } = style;
    for (const part of wrapTab(segments, style, options.tallestRow)) {
      const under = part.spaced ? 2 * spacing : 0;
      addRow(style, part, 0, textHeight, part.cells.length * textHeight + under);
    }
  }

  for (; line < endLine; line++) {
    const source = lines[line] as ChartLine;
    const { kind, inChorus } = source;
    const style = styleFor(kind, inChorus);
    const above = rows[rows.length - 1];
    // Words alone drops whole stanzas of chords, whose gaps would add up.
    if (kind === "gap" && (!above || above.kind === "gap")) continue;
    if (isBoxed(kind) && above && above.kind !== "gap" && !isBoxed(above.kind)) {
      above.height += spacing;
      top += spacing;
    }
    if (kind === "gap") addRow(style, NO_CELLS, 0, 0, style.size);
    else if (kind === "rule") addRow(style, NO_CELLS, 0, style.size, style.size + spacing);
    else if (kind === "tab") {
      if (chart.shifted) addText(styleFor("warning", inChorus), plain(words.tabUntransposed));
      addTab(style, source.segments);
    } else {
      const untransposed = anyUntransposed ? untransposedIn(source, chart) : "";
      if (untransposed) {
        addText(styleFor("warning", inChorus), plain(words.untransposed(untransposed)));
      }
      addText(style, segmentsShown(source, chart, words));
    }
  }
  if (rows.at(-1)?.kind === "gap") rows.pop();
  return rows;
}

/** Sets a chart in one column. Every row's place is known from here on, before anything is drawn. */
export function layOutChart(chart: Chart, options: LayoutOptions): ChartLayout {
  const rows = layOutLines(chart, options, 0, chart.lines.length, TOP_MARGIN_PX);
  const last = rows.at(-1);
  return { ...options, chart, rows, height: last ? last.top + last.height : 0, columns: 1 };
}

/**
 * A span of a layout's rows with the chords of `chart`, which is the same song in this key or
 * another. Only the lines in the span are set again, so a long song costs no more than a short one.
 */
export function rowsInKey(layout: ChartLayout, chart: Chart, { first, end }: RowSpan): Row[] {
  const rows = layout.rows.slice(first, end);
  const opening = rows.find(({ kind }) => kind !== "gap");
  const closing = rows.at(-1);
  if (chart === layout.chart || !opening || !closing) return rows;
  let lineStart = layout.rows.indexOf(opening, first);
  while (layout.rows[lineStart - 1]?.line === opening.line) lineStart--;
  const { top } = layout.rows[lineStart] as Row;
  return layOutLines(chart, layout, opening.line, closing.line + 1, top).filter(
    (row) => row.top + row.height > opening.top && row.top < closing.top + closing.height,
  );
}
