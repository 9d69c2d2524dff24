import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { AppState } from "react-native";
import {
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Scroller } from "@/hooks/useChartScroll";
import type { ChartLayout } from "@/lib/layout/rows";
import {
  leadInMs,
  plannedPosition,
  planScroll,
  type Pace,
  type ScrollPlan,
} from "@/lib/stage/scrollPlan";
import { recordScrollRun } from "@/stores/insights";
import { announce } from "@/stores/notices";
import { pauseAutoScroll, setCountdown, stopAutoScroll, useVisit } from "./stageStore";

const FRAME_MS = 1000 / 60;
/** Scroll positions are rounded, so a chart within this many pixels of an end is at that end. */
const SLACK = 1;

interface ScrolledChart extends Pace {
  layout: ChartLayout;
  furthest: number;
  visit: string;
}

/**
 * Gives plans to the UI thread, which moves the chart and pauses at a plan's end. Null stops it.
 * Both threads have a monotonic clock, but on iOS only one of the two counts time asleep. So no
 * reading crosses threads: the UI thread times each plan from the first frame that sees it.
 */
function usePlanRunner({ view }: Scroller, playing: boolean): (plan: ScrollPlan | null) => void {
  const running = useSharedValue<{ plan: ScrollPlan; seenAt: number | null } | null>(null);
  const frames = useSharedValue(0);
  const dropped = useSharedValue(0);

  const ticker = useFrameCallback(
    useCallback(
      ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
        "worklet";
        const current = running.get();
        if (!current) return;
        const { plan, seenAt } = current;
        if (seenAt === null) running.set({ plan, seenAt: timestamp });
        const elapsed = timestamp - (seenAt ?? timestamp);
        if (elapsed < plan.startsAfter) return;
        const due = Math.max(1, Math.round((timeSincePreviousFrame ?? 0) / FRAME_MS));
        frames.set(frames.get() + due);
        dropped.set(dropped.get() + due - 1);
        scrollTo(view, 0, plannedPosition(plan, elapsed), false);
        if (elapsed < plan.endsAfter) return;
        running.set(null);
        scheduleOnRN(pauseAutoScroll);
      },
      [view, running, frames, dropped],
    ),
    false,
  );

  useEffect(() => {
    if (!playing) return undefined;
    frames.set(0);
    dropped.set(0);
    ticker.setActive(true);
    return () => {
      ticker.setActive(false);
      recordScrollRun(frames.get(), dropped.get());
    };
  }, [playing, ticker, frames, dropped]);

  return useCallback((plan) => running.set(plan && { plan, seenAt: null }), [running]);
}

/**
 * Scrolls the chart while the stage's store says so. Call the function that it returns before each
 * jump, so that auto-scroll carries on from there.
 */
export function useAutoScroll(scroller: Scroller, chart: ScrolledChart): (y: number) => void {
  const { layout, furthest, visit, durationSec, speedFactor } = chart;
  const playing = useVisit(visit, ({ autoScroll }) => autoScroll === "playing");
  const run = usePlanRunner(scroller, playing);
  /** When the running plan starts and ends, by `performance.now()`. */
  const times = useRef<{ startsAt: number; endsAt: number } | null>(null);
  /** What is left of a lead-in that was paused at the top. Leaving the top forgets it. */
  const leadInLeft = useSharedValue<number | null>(null);

  const { offset } = scroller;
  useAnimatedReaction(
    () => offset.get() >= SLACK,
    (away) => {
      if (away) leadInLeft.set(null);
    },
    [offset, leadInLeft],
  );

  function waitLeft(): number {
    return Math.max(0, (times.current?.startsAt ?? 0) - performance.now());
  }

  /** Without `endsAt`, the song's pace decides when the plan ends. */
  function scrollFrom(y: number, wait: number, endsAt?: number): void {
    const now = performance.now();
    const plan = planScroll(y, furthest, wait, chart);
    const endsAfter = endsAt === undefined ? plan.endsAfter : endsAt - now;
    times.current = { startsAt: now + wait, endsAt: now + endsAfter };
    run({ ...plan, endsAfter });
    setCountdown(wait > 0 ? now + wait : null);
  }

  const start = useEffectEvent(() => {
    const y = scroller.position();
    if (y < furthest - SLACK) {
      scrollFrom(y, y < SLACK ? (leadInLeft.get() ?? leadInMs(durationSec)) : 0);
      return;
    }
    stopAutoScroll();
    announce((t) => t("stage.nothingToScroll"));
  });

  const stop = useEffectEvent(() => {
    if (times.current) leadInLeft.set(scroller.position() < SLACK ? waitLeft() : null);
    times.current = null;
    run(null);
    setCountdown(null);
  });

  const replan = useEffectEvent((keepEnd: boolean) => {
    if (!times.current) return;
    const endsAt = keepEnd && durationSec !== null ? times.current.endsAt : undefined;
    scrollFrom(scroller.position(), waitLeft(), endsAt);
  });

  // A new size, key or screen moves the lines, but the song still ends when it would have.
  useLayoutEffect(() => replan(true), [layout, furthest]);
  useLayoutEffect(() => replan(false), [speedFactor]);
  useLayoutEffect(() => {
    if (!playing) return undefined;
    start();
    return () => stop();
  }, [playing]);
  useLayoutEffect(() => leadInLeft.set(null), [visit, leadInLeft]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") pauseAutoScroll();
    });
    return () => subscription.remove();
  }, []);

  return (y) => {
    leadInLeft.set(null);
    if (times.current) scrollFrom(y, y < SLACK ? leadInMs(durationSec) : waitLeft());
  };
}
