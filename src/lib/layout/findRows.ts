import type { Cell, ChartLayout, ChartPoint, Row } from "./rows";

/** How many rows from the start pass a test, by binary search. No later row may pass it. */
function countWhile(rows: Row[], passes: (row: Row) => boolean): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(rows[middle] as Row)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the row that `y` lies in. Past the end, the number of rows. */
export function rowIndexAt({ rows }: ChartLayout, y: number): number {
  return countWhile(rows, (row) => row.top + row.height <= y);
}

/**
 * The index of the row that shows a point, which may have come from another layout of the song.
 * A line that has no row here, such as chords when only words are shown, gives the next row.
 */
export function rowIndexOf({ rows }: ChartLayout, { line, offset }: ChartPoint): number {
  const passed = countWhile(
    rows,
    (row) => row.line < line || (row.line === line && row.offset <= offset),
  );
  if (rows[passed - 1]?.line === line) return passed - 1;
  return Math.max(0, Math.min(passed, rows.length - 1));
}

/** The point that `rowIndexOf` takes to the very first row of a line, above any warning. */
export function startOfLine(line: number): ChartPoint {
  return { line, offset: Number.MIN_SAFE_INTEGER };
}

/** The cell whose chord is nearest to `x`, within `reach` pixels. `x` counts from the edge that the row starts at. */
export function chordCellAt({ indent, cells }: Row, x: number, reach: number): Cell | null {
  let nearest: Cell | null = null;
  let least = reach;
  let left = indent;
  for (const cell of cells) {
    const distance = Math.max(0, left - x, x - left - cell.symbolWidth);
    const isChord = cell.symbol?.pieces.some(({ role }) => role !== "mark");
    if (isChord && distance < least) [nearest, least] = [cell, distance];
    left += cell.width;
  }
  return nearest;
}
