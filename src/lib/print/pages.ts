import type { Chart } from "@/lib/chart/chart";
import { blocksOf } from "@/lib/layout/blocks";
import { fitToScreen } from "@/lib/layout/fitToScreen";
import { layOutChart } from "@/lib/layout/layOutChart";
import type { LayoutOptions, Row } from "@/lib/layout/rows";

/** 13.5 points: readable on a music stand. */
const PRINT_SIZE = 18;

function heightOf(rows: Row[]): number {
  return rows.reduce((sum, row) => sum + row.height, 0);
}

/** Paper does not scroll sideways, so a wide tab goes on below, all its strings cut at one column. */
function folded(row: Row, width: number): Row[] {
  const room = width - row.indent;
  if (row.kind !== "tab" || row.cells.every((cell) => cell.textWidth <= room)) return [row];
  const longest = Math.max(...row.cells.map(({ text }) => text.length));
  const widest = Math.max(...row.cells.map(({ textWidth }) => textWidth));
  const columns = Math.floor((longest * room) / widest);
  return Array.from({ length: Math.ceil(longest / columns) }, (_, part) => ({
    ...row,
    height: row.height + row.textHeight,
    cells: row.cells.map((cell) => ({
      ...cell,
      text: cell.text.slice(part * columns, (part + 1) * columns),
    })),
  }));
}

function paginate(rows: Row[], height: number): Row[][] {
  const pages: Row[][] = [[]];
  let used = 0;
  const groups = blocksOf(rows).flatMap((block) =>
    heightOf(block) > height ? block.map((row) => [row]) : [block],
  );
  for (const group of groups) {
    const needed = heightOf(group);
    if (used + needed > height) {
      if (group[0]?.kind === "gap") {
        used = height;
        continue;
      }
      pages.push([]);
      used = 0;
    }
    pages.at(-1)?.push(...group);
    used += needed;
  }
  return pages;
}

/**
 * A chart's rows, a page at a time. A long song is set smaller or in columns where that saves a
 * page turn. A row holds chords with their words, so no page parts them.
 */
export function chartPages(
  chart: Chart,
  options: Omit<LayoutOptions, "size">,
  height: number,
): Row[][] {
  const { rows } = layOutChart(chart, { ...options, size: PRINT_SIZE });
  const pages = paginate(
    rows.flatMap((row) => folded(row, options.width)),
    height,
  );
  if (pages.length === 1 || rows.some(({ kind }) => kind === "tab")) return pages;
  const fitted = fitToScreen(chart, options, height);
  return fitted ? [fitted.rows] : pages;
}
