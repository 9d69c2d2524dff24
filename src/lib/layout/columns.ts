import { COLUMN_GAP_PX } from "./proportions";
import { bottomOf, type ChartLayout, type Row, type RowKind, type RowSpan } from "./rows";

/** A column may end this much short of its height, to keep a stanza whole. */
const STANZA_WASTE = 0.22;
const HEADINGS: RowKind[] = ["label", "key", "warning", "tabChords"];

export function columnWidth(pageWidth: number, columns: number): number {
  return Math.floor((pageWidth - COLUMN_GAP_PX * (columns - 1)) / columns);
}

export function columnLeft({ width }: ChartLayout, column: number): number {
  return column * (width + COLUMN_GAP_PX);
}

function isHeading(row: Row | undefined): boolean {
  return row !== undefined && HEADINGS.includes(row.kind);
}

/** Whether a row says something about the next, as a label does, or a comment that opens a stanza. */
export function leadsIn(rows: Row[], index: number): boolean {
  const [before, row, after] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!after) return false;
  if (row?.kind === "gap") return isHeading(before);
  if (row?.kind !== "comment") return isHeading(row);
  return after.kind !== "gap" && (!before || before.kind === "gap" || isHeading(before));
}

/** A column starts with a whole line or a piece of a tab, and takes its label along. */
export function mayStartColumn(rows: Row[], index: number): boolean {
  const { kind, line } = rows[index] as Row;
  return (
    (kind === "tab" || kind === "tabChords" || line !== rows[index - 1]?.line) &&
    !leadsIn(rows, index - 1)
  );
}

export function startsStanza(rows: Row[], index: number): boolean {
  const { kind } = rows[index] as Row;
  const before = rows[index - 1]?.kind;
  const parted = kind === "gap" || kind === "label" || before === "gap" || before === "rule";
  return parted && mayStartColumn(rows, index);
}

/** Where a column that starts at `first` ends. It leaves up to `waste` pixels to end with a stanza. */
function columnEnd(rows: Row[], first: number, height: number, waste: number): number {
  const foot = (rows[first] as Row).top + height;
  let end = first + 1;
  while (end < rows.length && bottomOf(rows[end] as Row) <= foot) end++;
  if (end === rows.length) return end;
  let lineStart = 0;
  for (let index = end; index > first; index--) {
    if (foot - (rows[index] as Row).top <= waste && startsStanza(rows, index)) return index;
    if (lineStart === 0 && mayStartColumn(rows, index)) lineStart = index;
  }
  return lineStart || end;
}

function fillWithWaste(
  layout: ChartLayout,
  from: number,
  height: number,
  waste: number,
): RowSpan[] {
  const { rows, columns } = layout;
  const spans: RowSpan[] = [];
  let first = from;
  while (spans.length < columns) {
    while (rows[first]?.kind === "gap") first++;
    if (first >= rows.length) break;
    const end = columnEnd(rows, first, height, waste);
    spans.push({ first, end });
    first = end;
  }
  return spans;
}

export function reachesTheEnd({ rows }: ChartLayout, page: RowSpan[]): boolean {
  return (page.at(-1)?.end ?? rows.length) === rows.length;
}

/**
 * The columns of one page that starts at the row `first`. Stanzas stay whole where that costs
 * little or nothing, but never at the price of one more page.
 */
export function fillColumns(layout: ChartLayout, first: number, height: number): RowSpan[] {
  const usual = fillWithWaste(layout, first, height, height * STANZA_WASTE);
  const left = layout.height - (layout.rows[first]?.top ?? 0);
  if (left > height * (layout.columns + 1)) return usual;
  const whole = fillWithWaste(layout, first, height, height);
  const tight = fillWithWaste(layout, first, height, 0);
  return [whole, usual, tight].find((page) => reachesTheEnd(layout, page)) ?? usual;
}
