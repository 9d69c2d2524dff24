import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { useChartScroll, type Scroller } from "@/hooks/useChartScroll";
import type { ChartSymbol } from "@/lib/chart/chart";
import { chordCellAt, rowIndexOf, startOfLine } from "@/lib/layout/findRows";
import { rowsOnScreen, type Frame } from "@/lib/layout/onScreen";
import type { ChartLayout, ChartPoint, Row } from "@/lib/layout/rows";
import { bookmarkAt, bookmarkFor, positionOf, type Bookmark } from "@/lib/stage/bookmark";
import { firstUnread, pageAfter, pageBefore, showsRow } from "@/lib/stage/paging";
import { placeWholeRows } from "@/lib/stage/placeRows";
import { lightHaptic } from "@/services/haptics";
import { recordTiming } from "@/stores/insights";
import { rememberForSong } from "@/stores/perfStates";
import { GUTTER } from "@/themes/metrics";
import type { Drawing } from "./StageChart";
import { useStageLayout, type ChartOnStage, type StageLayout } from "./useStageLayout";

/** How far from a chord a long press may land, in pixels. */
const FINGER_REACH = 24;

interface StageChartOptions extends ChartOnStage {
  opensAt: Bookmark;
  /** Called before each page turn or jump, with the position that it goes to. */
  onJump: (y: number) => void;
}

/** `line` and `segment` find the chord in `Chart.lines`. */
export interface HeldChord {
  symbol: ChartSymbol;
  line: number;
  segment: number;
}

/** The chart as the rest of the stage sees it. Its functions stay the same from render to render. */
export interface StageChartView extends StageLayout {
  scroller: Scroller;
  /** The furthest scroll position. Columns do not scroll, so there it is 0. */
  furthest: number;
  inColumns: boolean;
  /** Indexes into `Chart.lines`. */
  linesOnScreen: { first: number; last: number };
  /** Turns a page at once, with no animation. False when there is none left in that direction. */
  turn: (direction: 1 | -1) => boolean;
  /** Brings a line to the top of the screen, as far as the chart allows, and marks it. */
  jumpToLine: (line: number) => void;
  /** Jumps to a position, and marks a point as where to read on. */
  moveTo: (y: number, point?: ChartPoint) => void;
  bookmark: () => Bookmark;
  /** Takes a point in the scrolling view's content. */
  chordAt: (x: number, y: number) => HeldChord | null;
  /** Opens the folded tabs if their line is at that point, and says whether it was. */
  openTabsAt: (x: number, y: number) => boolean;
  drawing: Drawing;
}

function useLinesOnScreen(layout: ChartLayout, frame: Frame): StageChartView["linesOnScreen"] {
  const spans = rowsOnScreen(layout, frame);
  const rows = layout.rows.slice(spans[0]?.first, spans.at(-1)?.end);
  const inked = rows.filter(({ kind }) => kind !== "gap");
  const [first, last] = [inked[0]?.line ?? 0, inked.at(-1)?.line ?? 0];
  return useMemo(() => ({ first, last }), [first, last]);
}

export function useStageChart(options: StageChartOptions): StageChartView {
  const { chart, height, visit, opensAt, onJump } = options;
  const stageLayout = useStageLayout(options);
  const { layout } = stageLayout;
  const { scroller, handlers, jumpTo, furthest, top, jumped } = useChartScroll(layout, height, {
    visit,
    opensAt,
  });
  const [marked, setMarked] = useState<{ visit: string; point: ChartPoint } | null>(null);
  const marker = marked?.visit === visit ? marked.point : null;
  const inColumns = layout.columns > 1;
  const frameNow = (): Frame => ({ top: scroller.position(), height });
  const showsPoint = (point: ChartPoint, frame: Frame): boolean =>
    showsRow(layout, frame, rowIndexOf(layout, point));
  const positionFor = (point: ChartPoint): number =>
    positionOf(layout, bookmarkFor(point), height, furthest);

  const moveTo = useLatestCallback((y: number, point?: ChartPoint) => {
    onJump(y);
    jumpTo(y);
    setMarked(point ? { visit, point: { line: point.line, offset: point.offset } } : null);
  });

  const turn = useLatestCallback((direction: 1 | -1) => {
    const askedAt = performance.now();
    const frame = frameNow();
    const y = direction > 0 ? pageAfter(layout, frame) : pageBefore(layout, frame);
    lightHaptic();
    if (y === null) {
      setMarked(null);
      return false;
    }
    const earlierTop = layout.rows[rowsOnScreen(layout, frame)[0]?.first ?? 0];
    moveTo(y, direction > 0 ? firstUnread(layout, frame) : earlierTop);
    requestAnimationFrame(() => recordTiming("pageTurn", performance.now() - askedAt));
    return true;
  });

  const jumpToLine = useLatestCallback((line: number) => {
    const point = startOfLine(line);
    moveTo(positionFor(point), point);
  });

  // A new layout may show less than the old one did. A marked line that was in view stays in view.
  const markerWasSeen = useRef(false);
  const keepMarkerInView = useEffectEvent(() => {
    if (!marker || !markerWasSeen.current || showsPoint(marker, frameNow())) return;
    jumpTo(positionFor(marker));
  });
  useLayoutEffect(() => keepMarkerInView(), [layout]);
  useLayoutEffect(() => {
    markerWasSeen.current = marker !== null && showsPoint(marker, frameNow());
  });

  const bookmark = useLatestCallback(() => bookmarkAt(layout, scroller.position()));

  /** The rows within `reach` of a height in the view, in every column, and how far along each the point is. */
  const rowsAt = (x: number, y: number, reach = 0): { row: Row; along: number }[] =>
    placeWholeRows(layout, chart, frameNow())
      .filter((placed) => y + reach >= placed.top && y - reach < placed.top + placed.row.height)
      .map(({ row, left }) => {
        const inColumn = x - GUTTER - left;
        return { row, along: row.rightToLeft ? layout.width - inColumn : inColumn };
      });

  const chordAt = useLatestCallback((x: number, y: number) => {
    for (const { row, along } of rowsAt(x, y)) {
      const cell = chordCellAt(row, along, FINGER_REACH);
      const line = row.kind === "tabChords" ? row.line - 1 : row.line;
      if (cell?.symbol) return { symbol: cell.symbol, line, segment: cell.segment };
    }
    return null;
  });

  const openTabsAt = useLatestCallback((x: number, y: number) => {
    const hit = rowsAt(x, y, FINGER_REACH / 2).some(
      ({ row: { kind, indent, cells }, along }) =>
        kind === "folded" && along >= 0 && along <= indent + (cells[0]?.width ?? 0) + FINGER_REACH,
    );
    if (hit) rememberForSong(options.songId, { tabsFolded: false });
    return hit;
  });

  const rows = useMemo(
    () => ({ layout, chart, top, height, furthest, marker, wholeRowsOnly: jumped }),
    [layout, chart, top, height, furthest, marker, jumped],
  );
  return {
    ...stageLayout,
    scroller,
    furthest,
    inColumns,
    linesOnScreen: useLinesOnScreen(layout, { top, height }),
    turn,
    jumpToLine,
    moveTo,
    bookmark,
    chordAt,
    openTabsAt,
    drawing: { rows, scroller, handlers },
  };
}
