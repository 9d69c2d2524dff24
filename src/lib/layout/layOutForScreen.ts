import type { Chart } from "@/lib/chart/chart";
import { textOf } from "@/lib/chordpro/lines";
import { columnWidth } from "./columns";
import { faceFor, hasJapanese } from "./faces";
import { layOutChart } from "./layOutChart";
import { widthOf } from "./measurer";
import { showsWholeChart } from "./onScreen";
import { CHORUS_INDENT_PX, SYMBOL_LEADING, TEXT_LEADING, TOP_MARGIN_PX } from "./proportions";
import type { ChartLayout, LayoutOptions } from "./rows";

export const SMALLEST_READABLE = 15;
export const MOST_COLUMNS = 3;
/** In ems. A narrower column would wrap every line several times, and a lower one hold one stanza. */
export const NARROWEST_COLUMN = 13;
const LOWEST_COLUMN = 8;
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
export function mightFit(
  { lines }: Chart,
  screen: ScreenOptions,
  size: number,
  columns: number,
): boolean {
  const shown = lines.filter(({ segments }) => segments.length > 0);
  if (shown.length * LOWEST_LINE * size > columns * screen.height) return false;
  let room = (screen.width * screen.height) / (SMALLEST_CHARACTER * size * size);
  return shown.every(({ segments }) => segments.every(({ text }) => (room -= text.length + 1) > 0));
}

export function layOutInColumns(
  chart: Chart,
  screen: ScreenOptions,
  size: number,
  columns: number,
): ChartLayout {
  const { words, measurer, spacing } = screen;
  const width = columnWidth(screen.width, columns);
  const tallestRow = screen.height - TOP_MARGIN_PX;
  return { ...layOutChart(chart, { width, size, spacing, tallestRow, words, measurer }), columns };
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
      mightFit(chart, screen, size, columns) && layOutInColumns(chart, screen, size, columns);
    if (layout && showsWholeChart(layout, screen.height)) return layout;
  }
  return layOutInColumns(chart, screen, size, most);
}
