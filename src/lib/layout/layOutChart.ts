import type { Chart, ChartSymbol, SymbolPiece } from "@/lib/chart/chart";
import { chordsOverTab, inTabColumns, isFoldedTab, wordsUnderTab } from "@/lib/chart/tabs";
import { NO_SYMBOL, textOf, textSegment, type ChartLine, type Segment } from "@/lib/chordpro/lines";
import { measureLine } from "./measureLine";
import { spacingAt, TOP_MARGIN_PX } from "./proportions";
import { keepLettersJoined, runsRightToLeft } from "./rightToLeft";
import type {
  ChartLayout,
  ChartWords,
  LayoutOptions,
  LinePart,
  Row,
  RowKind,
  RowSpan,
  TextPart,
  WrappedLine,
} from "./rows";
import { isBoxed, rowStyleOf, type RowStyle } from "./rowStyle";
import { symbolWidth } from "./symbols";
import { chordsOverPiece, tabChordsOf, type TabChord } from "./tabChords";
import { wrapLine } from "./wrapLine";
import { looksTheSame } from "./wrappedLine";
import { wrapTab, type TabPart } from "./wrapTab";

const NO_CELLS: LinePart = { cells: [], indent: 0, offset: 0 };

function plain(text: string): Segment[] {
  return [textSegment(text)];
}

/** What a label or a key change says, with the app's own words put in. */
function headingShown(line: ChartLine, chart: Chart, words: ChartWords): Segment[] {
  const { kind, section, segments } = line;
  if (section) return plain(words.section(section, textOf(segments).trim()));
  if (kind !== "key") return segments;
  return plain(words.keyChange(chart.symbols[segments[0]?.symbol ?? NO_SYMBOL]?.text ?? ""));
}

function isUntransposed({ role }: SymbolPiece): boolean {
  return role === "untransposed";
}

function untransposedIn(segments: Segment[], symbols: ChartSymbol[]): string {
  return segments
    .flatMap(({ symbol }) => symbols[symbol]?.pieces ?? [])
    .filter(isUntransposed)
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
  const anyUntransposed = symbols.some(({ pieces }) => pieces.some(isUntransposed));
  const spacing = options.spacing ?? spacingAt(options.size);
  const plainStyles: Partial<Record<RowKind, RowStyle>> = {};
  const chorusStyles: Partial<Record<RowKind, RowStyle>> = {};
  const symbolWidths = symbols.map((symbol) => symbolWidth(symbol, measurer));
  // Each keystroke leaves one more version of a line behind.
  if (wrappedLines.size > 2 * lines.length) wrappedLines.clear();
  const rows: Row[] = [];
  let top = firstTop;
  let line = firstLine;
  let inChorus = false;

  function styleFor(kind: RowKind): RowStyle {
    const known = inChorus ? chorusStyles : plainStyles;
    return (known[kind] ??= rowStyleOf(kind, inChorus, options));
  }

  function addRow(
    kind: RowKind,
    style: RowStyle,
    { cells, indent, offset }: LinePart,
    symbolHeight: number,
    textHeight: number,
    height: number,
    rightToLeft = false,
  ): void {
    rows.push({
      kind,
      inChorus,
      rightToLeft,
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
  function wrap(style: RowStyle, segments: Segment[]): TextPart[] {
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

  function addText(kind: RowKind, segments: Segment[]): void {
    const style = styleFor(kind);
    const rightToLeft = runsRightToLeft(textOf(segments));
    const parts = wrap(style, rightToLeft ? keepLettersJoined(segments) : segments);
    const count = parts.length;
    for (let index = 0; index < count; index++) {
      const part = parts[index] as TextPart;
      const { hasSymbol, hasText } = part;
      if (!hasSymbol && !hasText) continue;
      if (kind === "warning") part.offset = index - count;
      const above = hasSymbol ? style.symbolHeight : 0;
      const below = hasText || style.inline ? style.textHeight : 0;
      addRow(kind, style, part, above, below, above + below + spacing, rightToLeft);
    }
  }

  function addTabChords(chords: TabChord[], piece: TabPart): void {
    const style = styleFor("tabChords");
    const { symbolHeight } = style;
    addRow(
      "tabChords",
      style,
      chordsOverPiece(chords, piece, style),
      symbolHeight,
      0,
      symbolHeight,
    );
  }

  /** Takes the chords above the tab and the words under it along. */
  function addTab(segments: Segment[]): void {
    if (chart.shifted) addText("warning", plain(words.tabUntransposed));
    const style = styleFor("tab");
    const { textHeight } = style;
    const chords = tabChordsOf(chordsOverTab(lines, line)?.segments ?? [], symbols);
    const sung = wordsUnderTab(lines, line).map(inTabColumns);
    let placed = 0;
    for (const piece of wrapTab(
      segments.map(({ text }) => text),
      sung,
      style,
      options.tallestRow,
    )) {
      const first = placed;
      while ((chords[placed]?.column ?? Infinity) < piece.end) placed++;
      if (placed > first) addTabChords(chords.slice(first, placed), piece);
      const under = piece.spaced ? 2 * spacing : 0;
      addRow("tab", style, piece, 0, textHeight, piece.cells.length * textHeight + under);
    }
    line += sung.length;
  }

  function addGap(): void {
    const above = rows[rows.length - 1];
    // Words alone drops whole stanzas of chords, whose gaps would add up.
    if (!above || above.kind === "gap") return;
    const style = styleFor("gap");
    addRow("gap", style, NO_CELLS, 0, 0, style.size);
  }

  function addRule(): void {
    const style = styleFor("rule");
    addRow("rule", style, NO_CELLS, 0, style.size, style.size + spacing);
  }

  function makeRoomForBox(): void {
    const above = rows[rows.length - 1];
    if (!above || above.kind === "gap" || isBoxed(above.kind)) return;
    above.height += spacing;
    top += spacing;
  }

  for (; line < endLine; line++) {
    const source = lines[line] as ChartLine;
    const { kind } = source;
    let { segments } = source;
    inChorus = source.inChorus;
    if (kind === "gap") addGap();
    else if (kind === "rule") addRule();
    else if (isFoldedTab(source)) addText("folded", plain(words.foldedTab ?? "…"));
    else if (kind === "tab") addTab(segments);
    else if (!chordsOverTab(lines, line + 1)) {
      const untransposed = anyUntransposed ? untransposedIn(segments, symbols) : "";
      if (isBoxed(kind)) {
        makeRoomForBox();
        segments = headingShown(source, chart, words);
      }
      if (untransposed) addText("warning", plain(words.untransposed(untransposed)));
      addText(kind, segments);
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
