import type { ChartSymbol } from "@/lib/chart/chart";
import type { ChartLayout, Place, Row } from "./rows";

/** The number of leading rows that are `before`, which must hold for none after the first that is not. */
function countWhile(rows: Row[], before: (row: Row) => boolean): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (before(rows[middle] as Row)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** In one column, the index of the row that `y` lies in. Past the end, the number of rows. */
export function rowIndexAt({ rows }: ChartLayout, y: number): number {
  return countWhile(rows, (row) => row.top + row.height <= y);
}

/** The row that shows a place, which may have come from another layout of the same song. */
export function rowOf({ rows }: ChartLayout, { line, offset }: Place): Row | undefined {
  const passed = countWhile(
    rows,
    (row) => row.line < line || (row.line === line && row.offset <= offset),
  );
  return rows[Math.max(0, passed - 1)];
}

/** The chord under a finger, or the nearest one in that row within `reach` pixels. */
export function chordAt(
  layout: ChartLayout,
  x: number,
  y: number,
  reach: number,
): ChartSymbol | null {
  const row = layout.rows.find(
    ({ top, height, left }) => y >= top && y < top + height && x < left + layout.width + reach,
  );
  let nearest: ChartSymbol | null = null;
  let least = reach;
  let left = row ? row.left + row.indent : 0;
  for (const { symbol, symbolWidth, width } of row?.cells ?? []) {
    const distance = Math.max(0, left - x, x - left - symbolWidth);
    if (symbol?.chordShapes.length && distance < least) [nearest, least] = [symbol, distance];
    left += width;
  }
  return nearest;
}
