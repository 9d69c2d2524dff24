import type { Chart } from "@/lib/chart/chart";
import { textOf } from "@/lib/chordpro/lines";
import { FONT_SCALE } from "@/lib/model/perfState";
import { columnWidth, fillColumns, reachesTheEnd } from "./columns";
import { faceFor, hasJapanese } from "./faces";
import { layOutChart } from "./layOutChart";
import { widthOf } from "./measurer";
import {
  CHORUS_INDENT_PX,
  sizeAt,
  SYMBOL_LEADING,
  TEXT_LEADING,
  TOP_MARGIN_PX,
} from "./proportions";
import type { ChartLayout, LayoutOptions } from "./rows";

const SMALLEST_READABLE = 15;
const MOST_COLUMNS = 3;
/** In ems. A narrower column would wrap every line several times, and a lower one hold one stanza. */
const NARROWEST_COLUMN = 13;
const LOWEST_COLUMN = 8;
/** In ems. Fit never grows a short song until its lines wrap to single words. */
const NARROWEST_FIT = 10;
/** The share of a song's lines that may wrap, by the number of columns. A third saves less than a second. */
const MOST_WRAPPED: Record<number, number> = { 2: 0.5, 3: 0.25 };
const LINES_SAMPLED = 120;
/** In ems. No line is lower than this, and in square ems, no text takes less for each character. */
const LOWEST_LINE = 0.6;
const SMALLEST_CHARACTER = 0.3;

/** The area that a chart is shown in. */
export interface ScreenOptions extends Omit<LayoutOptions, "size" | "tallestRow"> {
  height: number;
  oneColumn: boolean;
}

/** Rules out a long song at a glance, before any time is spent on laying it out. */
function mightFit({ lines }: Chart, screen: ScreenOptions, size: number, columns: number): boolean {
  if (lines.length * LOWEST_LINE * size > columns * screen.height) return false;
  let room = (screen.width * screen.height) / (SMALLEST_CHARACTER * size * size);
  return lines.every(({ segments }) => segments.every(({ text }) => (room -= text.length + 1) > 0));
}

function inColumns(
  chart: Chart,
  screen: ScreenOptions,
  size: number,
  columns: number,
): ChartLayout {
  const { words, measurer } = screen;
  const width = columnWidth(screen.width, columns);
  const tallestRow = screen.height - TOP_MARGIN_PX;
  return { ...layOutChart(chart, { width, size, tallestRow, words, measurer }), columns };
}

/** Whether a screen of this height shows the whole chart at once. */
export function showsWholeChart(layout: ChartLayout, height: number): boolean {
  if (layout.columns === 1) return layout.height <= height;
  return reachesTheEnd(layout, fillColumns(layout, 0, height - TOP_MARGIN_PX));
}

/** How many columns of this song's lines fit. Only the words count, so the key changes nothing. */
function columnsThatFit({ lines }: Chart, screen: ScreenOptions, size: number): number {
  if (screen.oneColumn || screen.height < LOWEST_COLUMN * size) return 1;
  let columns = MOST_COLUMNS;
  while (columns > 1 && columnWidth(screen.width, columns) < NARROWEST_COLUMN * size) columns--;
  if (columns === 1) return 1;

  const widths = lines
    .slice(0, LINES_SAMPLED)
    .filter(({ kind }) => kind === "sung")
    .map(({ segments, inChorus }) => {
      const text = textOf(segments);
      const face = faceFor(0, hasJapanese(text));
      return (
        widthOf(text.trimEnd(), screen.measurer(face), size) + (inChorus ? CHORUS_INDENT_PX : 0)
      );
    });
  const wrappedIn = (count: number): number =>
    widths.filter((width) => width > columnWidth(screen.width, count)).length;
  while (columns > 1 && wrappedIn(columns) > widths.length * (MOST_WRAPPED[columns] ?? 0))
    columns--;
  return columns;
}

/**
 * A chart at the player's size, in the fewest columns that show all of it, or else in as many as
 * fit. The size gives way only on a screen too low for one chord over its words.
 */
export function layOutForScreen(chart: Chart, screen: ScreenOptions, wanted: number): ChartLayout {
  const largest = Math.floor((screen.height - TOP_MARGIN_PX) / (SYMBOL_LEADING + TEXT_LEADING));
  const size = Math.min(wanted, Math.max(SMALLEST_READABLE, largest));
  const most = columnsThatFit(chart, screen, size);
  for (let columns = 1; columns < most; columns++) {
    const layout =
      mightFit(chart, screen, size, columns) && inColumns(chart, screen, size, columns);
    if (layout && showsWholeChart(layout, screen.height)) return layout;
  }
  return inColumns(chart, screen, size, most);
}

/** The whole chart at the largest size that the screen allows. Null when that is too small to read. */
export function fitToScreen(chart: Chart, screen: ScreenOptions): ChartLayout | null {
  let best = null as ChartLayout | null;
  for (let columns = 1; columns <= (screen.oneColumn ? 1 : MOST_COLUMNS); columns++) {
    const narrowest = columns === 1 ? NARROWEST_FIT : NARROWEST_COLUMN;
    let low: number = best ? best.size + 1 : SMALLEST_READABLE;
    let high = Math.min(
      sizeAt(FONT_SCALE.max),
      Math.floor(columnWidth(screen.width, columns) / narrowest),
    );
    if (!mightFit(chart, screen, low, columns)) continue;
    while (low <= high) {
      const size = Math.floor((low + high) / 2);
      const layout = inColumns(chart, screen, size, columns);
      if (showsWholeChart(layout, screen.height)) [best, low] = [layout, size + 1];
      else high = size - 1;
    }
  }
  return best;
}
