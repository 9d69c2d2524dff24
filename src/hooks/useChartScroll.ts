import { startTransition, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import type Animated from "react-native-reanimated";
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";
import { furthestTop, ROUNDING_PX, settledPosition } from "@/lib/layout/onScreen";
import type { ChartLayout } from "@/lib/layout/rows";
import { bookmarkAt, positionOf, START, type Bookmark } from "@/lib/stage/bookmark";
import { afterPaint } from "./useAfterPaint";

/** While the chart scrolls, React hears of its position each time it has moved this far. */
export const REPORT_STEP = 40;

/** The scrolling view and its position. The object stays the same for as long as the view lives. */
export interface Scroller {
  view: AnimatedRef<Animated.ScrollView>;
  /** In columns nothing scrolls, and this is the top of the page's first row. */
  offset: SharedValue<number>;
  /** Where the chart is, or is about to be. After a jump it is exact, however the device rounds. */
  position: () => number;
}

export interface ChartScroll {
  scroller: Scroller;
  /** For the scrolling view. */
  handlers: { onScroll: ScrollHandlerProcessed; onContentSizeChange: () => void };
  jumpTo: (y: number) => void;
  /** The furthest scroll position, which is 0 in columns. */
  furthest: number;
  /** The position as React last heard it. */
  top: number;
  /** The chart opened here or came by a jump, and has not scrolled since, so `top` is exact. */
  jumped: boolean;
}

interface Opening {
  /** When it changes, the chart opens afresh at `opensAt`. */
  visit: string;
  opensAt: Bookmark;
}

const ONE_VISIT: Opening = { visit: "", opensAt: START };

/** Scrolls a chart in a view of this height, and keeps the line being read through any new layout. */
export function useChartScroll(
  layout: ChartLayout,
  height: number,
  { visit, opensAt }: Opening = ONE_VISIT,
): ChartScroll {
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  /** The position last reported, and how far from it the next report is due. Null in columns. */
  const reported = useSharedValue<{ y: number; step: number } | null>({ y: 0, step: ROUNDING_PX });
  const [heard, setHeard] = useState({ visit, bookmark: opensAt, jumped: true });
  /** When the view grows at the chart's end, blank space below keeps the chart from moving. */
  const [overhang, setOverhang] = useState<{ layout: ChartLayout; y: number } | null>(null);
  const shown = useRef<{ visit: string; layout: ChartLayout; furthest: number } | null>(null);
  /** The last jump, until the view has had time to make it. */
  const jump = useRef<{ y: number } | null>(null);
  /** Kept while nothing scrolls, so that several changes of size in a row do not drift. */
  const kept = useRef({ bookmark: opensAt, y: 0 });
  /** Android scrolls before new content mounts, and stops short. So this scroll is made again. */
  const awaitsContent = useRef(0);

  const current = heard.visit === visit ? heard : { bookmark: opensAt, jumped: true };
  const inColumns = layout.columns > 1;
  const end = useMemo(() => furthestTop(layout, height), [layout, height]);
  const furthest = end > 0 && overhang?.layout === layout ? Math.max(end, overhang.y) : end;

  const scroller = useMemo<Scroller>(
    () => ({
      view,
      offset,
      position: () => jump.current?.y ?? settledPosition(kept.current.y, offset.get()),
    }),
    [view, offset],
  );

  const report = useLatestCallback(() => {
    if (jump.current || inColumns) return;
    const bookmark = bookmarkAt(layout, offset.get());
    // The rows for this position are already drawn, so React may wait for a gap between frames.
    startTransition(() => setHeard({ visit, bookmark, jumped: false }));
  });

  const onScroll = useAnimatedScrollHandler(
    ({ contentOffset: { y } }) => {
      const last = reported.get();
      if (!last) return;
      offset.set(y);
      if (Math.abs(y - last.y) <= last.step) return;
      reported.set({ y, step: REPORT_STEP });
      scheduleOnRN(report);
    },
    [report],
  );

  /** Scrolls the view, and goes by `y` and not by what the view reports until it has had time to. */
  function scrollView(y: number, next?: () => void): void {
    const target = { y };
    jump.current = target;
    offset.set(y);
    view.current?.scrollTo({ y: inColumns ? 0 : y, animated: false });
    afterPaint(() => {
      if (jump.current !== target) return;
      jump.current = null;
      if (next) next();
      else if (Math.abs(offset.get() - y) > ROUNDING_PX) report();
    });
  }

  function moveTo(y: number, bookmark: Bookmark, jumped: boolean): void {
    kept.current = { bookmark, y };
    awaitsContent.current = inColumns ? 0 : y;
    reported.set(inColumns ? null : { y, step: jumped ? ROUNDING_PX : REPORT_STEP });
    setHeard({ visit, bookmark, jumped });
    scrollView(y);
  }

  const jumpTo = useLatestCallback((y: number) => {
    setOverhang(null);
    moveTo(y, bookmarkAt(layout, y), true);
  });

  const onContentSizeChange = useLatestCallback(() => {
    const y = awaitsContent.current;
    awaitsContent.current = 0;
    // This event is sent before the content is mounted, so the same frame may still be too early.
    if (y > 0) scrollView(y, () => scrollView(y));
  });

  const keepPlace = useEffectEvent(() => {
    const before = shown.current;
    shown.current = { visit, layout, furthest };
    if (!jump.current) awaitsContent.current = 0;
    const was = scroller.position();
    const opens = before?.visit !== visit;
    const scrolled = !opens && Math.abs(was - kept.current.y) > ROUNDING_PX;
    let bookmark = opens ? opensAt : kept.current.bookmark;
    if (scrolled) bookmark = bookmarkAt(before.layout, was);

    const onlyGrew = !opens && furthest > 0 && before.layout === layout && was > furthest;
    const y = onlyGrew ? was : positionOf(layout, bookmark, height, furthest);
    if (onlyGrew) setOverhang({ layout, y });
    kept.current = { bookmark, y };
    const reshaped = (before?.layout.columns ?? 1) !== layout.columns;
    const resized = y > 0 && (opens || before.furthest !== furthest);
    if (reshaped || resized || Math.abs(y - was) > ROUNDING_PX) {
      moveTo(y, bookmark, opens || (current.jumped && !scrolled));
    } else if (opens && !inColumns) reported.set({ y, step: ROUNDING_PX });
  });
  useLayoutEffect(() => keepPlace(), [layout, height, furthest, visit]);

  const top = useMemo(
    () => positionOf(layout, current.bookmark, height, furthest),
    [layout, current.bookmark, height, furthest],
  );
  const handlers = useMemo(
    () => ({ onScroll, onContentSizeChange }),
    [onScroll, onContentSizeChange],
  );
  return { scroller, handlers, jumpTo, furthest, top, jumped: current.jumped };
}
