import { memo, type ReactElement } from "react";
import { REDRAW_STEP } from "@/hooks/useChartScroll";
import { usePalette } from "@/hooks/usePalette";
import { rowIndexAt } from "@/lib/layout/places";
import type { ChartLayout } from "@/lib/layout/rows";
import { ChartRow } from "./ChartRow";

interface ChartRowsProps {
  layout: ChartLayout;
  drawnAt: number;
  viewport: number;
}

/** Draws the rows on screen and a page either side, so that a page turn never shows a blank. */
export const ChartRows = memo(function ChartRows({
  layout,
  drawnAt,
  viewport,
}: ChartRowsProps): ReactElement[] {
  const palette = usePalette();
  const margin = viewport + REDRAW_STEP;
  const scrolls = layout.columns === 1;
  const first = scrolls ? rowIndexAt(layout, drawnAt - margin) : 0;
  const last = scrolls ? rowIndexAt(layout, drawnAt + viewport + margin) : layout.rows.length;
  return layout.rows
    .slice(first, last + 1)
    .map((row, index) => (
      <ChartRow key={first + index} row={row} width={layout.width} palette={palette} />
    ));
});
