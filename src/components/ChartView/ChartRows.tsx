import { memo, useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { REPORT_STEP } from "@/hooks/useChartScroll";
import { usePalette } from "@/hooks/usePalette";
import type { Chart } from "@/lib/chart/chart";
import { rowIndexOf } from "@/lib/layout/findRows";
import { rowsOnScreen, type Frame } from "@/lib/layout/onScreen";
import type { ChartLayout, ChartPoint } from "@/lib/layout/rows";
import { firstUnread } from "@/lib/stage/paging";
import {
  placeScrollingRows,
  placeWholeRows,
  rowsTouching,
  type PlacedRow,
} from "@/lib/stage/placeRows";
import { ChartRow } from "./ChartRow";
import { MoreSign, PageMarker } from "./PageMarker";

export interface ChartRowsProps extends Frame {
  layout: ChartLayout;
  /** The layout's own chart, or the same song in a key that it has yet to be laid out in. */
  chart: Chart;
  /** The furthest scroll position. */
  furthest: number;
  /** Leaves out the rows that the screen's edges cut. */
  wholeRowsOnly: boolean;
  marker: ChartPoint | null;
}

/** The rows on screen, and from the next frame on a page either side, so that no scroll shows a blank. */
function useDrawnRows({ layout, chart, top, height, wholeRowsOnly }: ChartRowsProps): PlacedRow[] {
  const { lines } = chart;
  const painted = useAfterPaint(useMemo(() => ({ lines, top }), [lines, top]));
  const frame = { top, height };
  if (layout.columns > 1) return placeWholeRows(layout, chart, frame);
  const seen = rowsTouching(layout, frame, wholeRowsOnly ? 0 : REPORT_STEP);
  const ready =
    painted?.lines === lines ? rowsTouching(layout, { top: painted.top, height }, height) : seen;
  const [whole = null] = wholeRowsOnly ? rowsOnScreen(layout, frame) : [];
  return placeScrollingRows(layout, chart, seen, ready, whole);
}

/** All that is inside a chart's scrolling view. */
export const ChartRows = memo(function ChartRows(props: ChartRowsProps): ReactElement {
  const { layout, chart, top, height, furthest, wholeRowsOnly, marker } = props;
  const palette = usePalette();
  const drawn = useDrawnRows(props);
  const markedRow = marker && layout.rows[rowIndexOf(layout, marker)];
  const marked = markedRow && drawn.find(({ row }) => row.top === markedRow.top);
  const inColumns = layout.columns > 1;
  const goesOn = (inColumns || wholeRowsOnly) && firstUnread(layout, props) !== undefined;
  return (
    <View style={{ height: furthest + height, overflow: "hidden" }}>
      {drawn
        .filter(({ row }) => row.kind !== "gap" || row.inChorus)
        .map((placed) => (
          <ChartRow
            key={`${placed.row.line} ${placed.row.offset}`}
            {...placed}
            width={layout.width}
            palette={palette}
            awaitsLayout={chart !== layout.chart}
          />
        ))}
      {marked && <PageMarker left={marked.left} top={marked.top} width={layout.width} />}
      {goesOn && <MoreSign foot={(inColumns ? 0 : top) + height} />}
    </View>
  );
});
