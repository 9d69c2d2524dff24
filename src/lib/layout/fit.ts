import type { Chart } from "@/lib/chart/chart";
import { FONT_SCALE } from "@/lib/model/perfState";
import { columnWidth } from "./columns";
import {
  layOutInColumns,
  mightFit,
  MOST_COLUMNS,
  NARROWEST_COLUMN,
  SMALLEST_READABLE,
  type ScreenOptions,
} from "./layOutForScreen";
import { showsWholeChart } from "./onScreen";
import { sizeAt, spacingAt } from "./proportions";
import type { ChartLayout } from "./rows";

/** A song that the player fitted may go down to this size, to stay fitted above a set's bar or under a note. */
export const SMALLEST_KEPT = 13;
/** In ems. Fit never grows a short song until its lines wrap to single words. */
const NARROWEST_FIT = 10;

export type Fit = Pick<ChartLayout, "size" | "columns">;

/** The largest size that shows the whole chart, and its columns. Null when that is below `smallest`. */
export function findFit(
  chart: Chart,
  screen: ScreenOptions,
  smallest = SMALLEST_READABLE,
): Fit | null {
  let best = null as Fit | null;
  for (let columns = 1; columns <= (screen.oneColumn ? 1 : MOST_COLUMNS); columns++) {
    const narrowest = columns === 1 ? NARROWEST_FIT : NARROWEST_COLUMN;
    let low: number = best ? best.size + 1 : smallest;
    let high = Math.min(
      sizeAt(FONT_SCALE.max),
      Math.floor(columnWidth(screen.width, columns) / narrowest),
    );
    if (!mightFit(chart, screen, low, columns)) continue;
    while (low <= high) {
      const size = Math.floor((low + high) / 2);
      const layout = layOutInColumns(chart, screen, size, columns);
      if (showsWholeChart(layout, screen.height)) [best, low] = [{ size, columns }, size + 1];
      else high = size - 1;
    }
  }
  return best;
}

/**
 * A chart at a size that was fitted earlier. Where a new key or chord has since added a row, the
 * rows close up to keep it on one screen. If that is not enough it has a second page.
 */
export function layOutFitted(
  chart: Chart,
  screen: ScreenOptions,
  { size, columns }: Fit,
): ChartLayout {
  for (let spacing = spacingAt(size); spacing > 0; spacing--) {
    const layout = layOutInColumns(chart, { ...screen, spacing }, size, columns);
    if (showsWholeChart(layout, screen.height)) return layout;
  }
  return layOutInColumns(chart, screen, size, columns);
}
