import { useCallback, useEffect } from "react";
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Scroller } from "@/hooks/useChartScroll";
import { plannedPosition, type ScrollPlan } from "@/lib/stage/scrollPlan";
import { recordScrollRun } from "@/stores/insights";

const FRAME_MS = 1000 / 60;

/** Null stops the chart. The end is reported `holdMs` after the plan's own. */
export type RunPlan = (plan: ScrollPlan | null, holdMs?: number) => void;

interface Running {
  plan: ScrollPlan;
  holdMs: number;
  seenAt: number | null;
}

/**
 * Gives plans to the UI thread, which moves the chart. `onEnd` must stay the same function.
 * Both threads have a monotonic clock, but on iOS only one of the two counts time asleep. So no
 * reading crosses threads: the UI thread times each plan from the first frame that sees it.
 */
export function usePlanRunner({ view }: Scroller, playing: boolean, onEnd: () => void): RunPlan {
  const running = useSharedValue<Running | null>(null);
  const frames = useSharedValue(0);
  const dropped = useSharedValue(0);

  const ticker = useFrameCallback(
    useCallback(
      ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
        "worklet";
        const current = running.get();
        if (!current) return;
        const { plan, holdMs, seenAt } = current;
        if (seenAt === null) running.set({ plan, holdMs, seenAt: timestamp });
        const elapsed = timestamp - (seenAt ?? timestamp);
        if (elapsed < plan.startsAfter) return;
        const due = Math.max(1, Math.round((timeSincePreviousFrame ?? 0) / FRAME_MS));
        frames.set(frames.get() + due);
        dropped.set(dropped.get() + due - 1);
        scrollTo(view, 0, plannedPosition(plan, elapsed), false);
        if (elapsed < plan.endsAfter + holdMs) return;
        running.set(null);
        scheduleOnRN(onEnd);
      },
      [view, running, frames, dropped, onEnd],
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

  return useCallback(
    (plan, holdMs = 0) => running.set(plan && { plan, holdMs, seenAt: null }),
    [running],
  );
}
