import type { Chart } from "@/lib/chart/chart";
import { FONT_SCALE } from "@/lib/model/perfState";
import { blocksOf } from "./blocks";
import { layOutChart } from "./layOutChart";
import { COLUMN_GAP_PX, sizeAt, TOP_MARGIN_PX } from "./proportions";
import type { ChartLayout, LayoutOptions, Row } from "./rows";

export const SMALLEST_READABLE = 15;
const MOST_COLUMNS = 3;
/** In ems. A narrower column would wrap every line several times. */
const NARROWEST_COLUMN = 13;

function stanzasOf(rows: Row[]): Row[][] {
  const stanzas: Row[][] = [];
  for (const block of blocksOf(rows)) {
    if (block[0]?.kind === "gap" || stanzas.length === 0) stanzas.push([]);
    stanzas.at(-1)?.push(...block);
  }
  return stanzas;
}

/** Deals whole groups of rows into columns. Null when they do not all fit. */
function dealt(
  groups: Row[][],
  column: ChartLayout,
  columns: number,
  height: number,
): Row[] | null {
  const rows: Row[] = [];
  let index = 0;
  let top = TOP_MARGIN_PX;
  for (const group of groups) {
    const needed = group.reduce((sum, row) => sum + row.height, 0);
    if (top > TOP_MARGIN_PX && top + needed > height) {
      index++;
      top = TOP_MARGIN_PX;
    }
    for (const row of group) {
      if (top === TOP_MARGIN_PX && row.kind === "gap") continue;
      rows.push({ ...row, left: index * (column.width + COLUMN_GAP_PX), top });
      top += row.height;
      if (index >= columns || top > height) return null;
    }
  }
  return rows;
}

function inColumns(
  chart: Chart,
  options: LayoutOptions,
  columns: number,
  height: number,
): ChartLayout | null {
  const width = (options.width - COLUMN_GAP_PX * (columns - 1)) / columns;
  if (columns > 1 && width < options.size * NARROWEST_COLUMN) return null;
  const column = layOutChart(chart, { ...options, width });
  if (column.height > (height + options.size) * columns) return null;
  const rows =
    dealt(stanzasOf(column.rows), column, columns, height) ??
    dealt(blocksOf(column.rows), column, columns, height);
  return rows && { ...column, rows, height, columns };
}

/**
 * The whole chart at the largest size that one to three columns of this height allow, with stanzas
 * kept whole where that costs nothing. Null when that size would be too small to read.
 */
export function fitToScreen(
  chart: Chart,
  options: Omit<LayoutOptions, "size">,
  height: number,
): ChartLayout | null {
  if (chart.lines.length > (MOST_COLUMNS * 2 * height) / SMALLEST_READABLE) return null;
  let best = null as ChartLayout | null;
  for (let columns = 1; columns <= MOST_COLUMNS; columns++) {
    let low: number = best ? best.size + 1 : SMALLEST_READABLE;
    let high = sizeAt(FONT_SCALE.max);
    while (low <= high) {
      const size = Math.floor((low + high) / 2);
      const fitted = inColumns(chart, { ...options, size }, columns, height);
      if (fitted) low = size + 1;
      else high = size - 1;
      best = fitted ?? best;
    }
  }
  return best;
}
