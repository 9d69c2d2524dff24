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
const SMALLEST_SIZE = 14;
/** Two columns are set smaller sooner than have more than this share of their rows be wrapped ones. */
const MOST_WRAPPED = 0.12;
type Setting = (typeof SETTINGS)[number];

function paginate(
  chart: Chart,
  options: PageOptions,
  setting: Setting,
  height: number,
): ChartPages {
  const { size, columns } = setting;
  const width = columnWidth(options.width, columns);
  const layout = {
    ...layOutChart(chart, { ...options, width, size, smallestSize: SMALLEST_SIZE }),
    columns,
  };
  const pages: RowSpan[][] = [];
  let next = 0;
  do {
    const page = fillColumns(layout, next, height);
    pages.push(page);
    next = page.at(-1)?.end ?? layout.rows.length;
  } while (next < layout.rows.length);
  return { layout, pages };
}

function wrapsOften({ rows }: ChartLayout): boolean {
  const wrapped = rows.filter(
    (row, index) => row.kind === "sung" && row.line === rows[index - 1]?.line,
  );
  return wrapped.length > rows.length * MOST_WRAPPED;
}

/**
 * Sets a song on the fewest pages, and in the easiest way that needs no more. One that is too long
 * for a page goes on in two columns. No page parts chords from their words.
 */
export function chartPages(chart: Chart, options: PageOptions, height: number): ChartPages {
  let best: ChartPages | null = null;
  let mayFitOneColumn = true;
  for (const setting of SETTINGS) {
    if (setting.columns === 1 && !mayFitOneColumn) continue;
    const tried = paginate(chart, options, setting, height);
    const count = tried.pages.length;
    const neat = setting.columns === 1 || !wrapsOften(tried.layout);
    if (count === 1 && neat) return tried;
    if (setting.columns === 1) {
      mayFitOneColumn = count <= 2;
      continue;
    }
    const fewest = best?.pages.length ?? Infinity;
    if (count < fewest || (best && count === fewest && neat && wrapsOften(best.layout)))
      best = tried;
  }
  return best as ChartPages;
}
