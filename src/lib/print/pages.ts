import type { Chart } from "@/lib/chart/chart";
import { columnWidth, fillColumns } from "@/lib/layout/columns";
import { layOutChart } from "@/lib/layout/layOutChart";
import type { ChartLayout, LayoutOptions, RowSpan } from "@/lib/layout/rows";

/** The columns of each page, as spans of the layout's rows. */
export interface ChartPages {
  layout: ChartLayout;
  pages: RowSpan[][];
}

type PageOptions = Omit<LayoutOptions, "size">;

/**
 * The ways to set a song, from the easiest to read to the most compact. Sizes are in CSS pixels:
 * 18 is 13.5 points, and 14 is 10.5.
 */
const SETTINGS = [
  { size: 18, columns: 1 },
  { size: 17, columns: 1 },
  { size: 16, columns: 1 },
  { size: 18, columns: 2 },
  { size: 17, columns: 2 },
  { size: 16, columns: 2 },
  { size: 15, columns: 1 },
  { size: 15, columns: 2 },
  { size: 14, columns: 1 },
  { size: 14, columns: 2 },
];
type Setting = (typeof SETTINGS)[number];

function paginate(
  chart: Chart,
  options: PageOptions,
  setting: Setting,
  height: number,
): ChartPages {
  const { size, columns } = setting;
  const width = columnWidth(options.width, columns);
  const layout = { ...layOutChart(chart, { ...options, width, size }), columns };
  const pages: RowSpan[][] = [];
  let next = 0;
  do {
    const page = fillColumns(layout, next, height);
    pages.push(page);
    next = page.at(-1)?.end ?? layout.rows.length;
  } while (next < layout.rows.length);
  return { layout, pages };
}

/**
 * Sets a song in the easiest way that takes one page. One that no way fits on a page goes on in two
 * columns, as large as its fewest pages allow. No page parts chords from their words.
 */
export function chartPages(chart: Chart, options: PageOptions, height: number): ChartPages {
  let best: ChartPages | null = null;
  for (const setting of SETTINGS) {
    const tried = paginate(chart, options, setting, height);
    if (tried.pages.length === 1) return tried;
    if (setting.columns > 1 && tried.pages.length < (best?.pages.length ?? Infinity)) best = tried;
  }
  return best as ChartPages;
}
