import { startTransition, useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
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
import type { ChartLayout } from "@/lib/layout/rows";
import { bookmarkAt, positionOf, START, type Bookmark } from "@/lib/stage/bookmark";

/** The rows that are drawn are chosen again each time the chart has moved this far. */
export const REDRAW_STEP = 120;

/** The scrolling view and its position. The object stays the same for as long as the view lives. */
export interface Scroller {
  view: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** Where the chart is, or is about to be after a jump. */
  position: () => number;
  jumpTo: (y: number) => void;
}

export interface ChartScroll {
  scroller: Scroller;
  onScroll: ScrollHandlerProcessed;
  /** The rows around this position are the ones to draw. */
  drawnAt: number;
}

interface Reading {
  /** Names what is being read. When it changes, the chart opens afresh at `opensAt`. */
  subject: string;
  opensAt: Bookmark;
}

const ONE_SUBJECT: Reading = { subject: "", opensAt: START };

/** Scrolls a chart, and keeps the line being read in place when the chart is laid out again. */
export function useChartScroll(
  layout: ChartLayout,
  furthest: number,
  { subject, opensAt }: Reading = ONE_SUBJECT,
): ChartScroll {
  const view = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const lastDrawnAt = useSharedValue(0);
  const [drawn, setDrawn] = useState({ subject, bookmark: opensAt });
  const shown = useRef<{ subject: string; layout: ChartLayout } | null>(null);
  /** The last jump, until the view has had time to make it. */
  const jump = useRef<{ y: number } | null>(null);
  /** Kept while nothing scrolls, so that several changes of size in a row do not drift. */
  const kept = useRef({ bookmark: opensAt, y: 0 });

  const drawAround = useCallback((y: number) => {
    const now = shown.current;
    if (now) setDrawn({ subject: now.subject, bookmark: bookmarkAt(now.layout, y) });
  }, []);

  // These rows are still a page away, so drawing them may wait for the gaps between frames.
  const drawAhead = useCallback((y: number) => startTransition(() => drawAround(y)), [drawAround]);

  const onScroll = useAnimatedScrollHandler(({ contentOffset: { y } }) => {
    offset.set(y);
    if (Math.abs(y - lastDrawnAt.get()) < REDRAW_STEP) return;
    lastDrawnAt.set(y);
    scheduleOnRN(drawAhead, y);
  }, []);

  const scroller = useMemo<Scroller>(() => {
    function jumpTo(y: number): void {
      const target = { y };
      const scroll = (): void => view.current?.scrollTo({ y, animated: false });
      jump.current = target;
      offset.set(y);
      lastDrawnAt.set(y);
      drawAround(y);
      scroll();
      // Android may scroll before the content has its new height, and so stop short.
      afterTwoFrames(() => {
        if (jump.current !== target) return;
        jump.current = null;
        if (offset.get() < y - 1) scroll();
      });
    }
    return { view, offset, jumpTo, position: () => jump.current?.y ?? offset.get() };
  }, [view, offset, lastDrawnAt, drawAround]);

  useLayoutEffect(() => {
    const before = shown.current;
    const was = scroller.position();
    shown.current = { subject, layout };
    let { bookmark } = kept.current;
    if (before?.subject !== subject) bookmark = opensAt;
    else if (Math.abs(was - kept.current.y) > 1) bookmark = bookmarkAt(before.layout, was);
    const y = positionOf(layout, bookmark, furthest);
    kept.current = { bookmark, y };
    if (Math.abs(y - was) > 0.5 || (y > 0 && before?.subject !== subject)) scroller.jumpTo(y);
  }, [layout, furthest, subject, opensAt, scroller]);

  const bookmark = drawn.subject === subject ? drawn.bookmark : opensAt;
  return { scroller, onScroll, drawnAt: positionOf(layout, bookmark, furthest) };
}

function afterTwoFrames(work: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(work));
}
