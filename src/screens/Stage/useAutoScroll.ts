import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";
import type { Scroller } from "@/hooks/useChartScroll";
import type { ChartLayout } from "@/lib/layout/rows";
import { glideAtPace, glidePosition, leadInMs, type Glide, type Pace } from "@/lib/stage/glide";
import { recordScrollRun } from "@/stores/insights";
import { announce } from "@/stores/notices";

const FRAME_MS = 1000 / 60;

export interface AutoScroll {
  /** When the chart starts to move, by `Date.now()`. Null while paused. */
  startsAt: number | null;
  toggle: () => void;
  pause: () => void;
  /** Jumps, and carries on from there if it was scrolling. */
  moveTo: (y: number) => void;
}

interface Course extends Pace {
  layout: ChartLayout;
  furthest: number;
  visit: string;
}

/** Moves the chart on the UI thread. React hears only of starts and stops. */
export function useAutoScroll(scroller: Scroller, course: Course): AutoScroll {
  const { layout, furthest, visit, durationSec, factor } = course;
  const [startsAt, setStartsAt] = useState<number | null>(null);
  const plan = useRef<Glide | null>(null);
  /** What was left of the lead-in, if it was paused at the top. Going back there starts the song anew. */
  const leadInLeft = useRef<number | null>(null);
  const glide = useSharedValue<Glide | null>(null);
  const frames = useSharedValue(0);
  const dropped = useSharedValue(0);

  function follow(next: Glide | null): void {
    plan.current = next;
    glide.set(next);
  }

  const pause = useLatestCallback(() => {
    if (!plan.current) return;
    const wait = plan.current.startsAt - Date.now();
    leadInLeft.current = scroller.position() < 1 ? Math.max(0, wait) : null;
    follow(null);
    setStartsAt(null);
    recordScrollRun(frames.get(), dropped.get());
  });

  const { view } = scroller;
  const ticker = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        "worklet";
        const current = glide.get();
        const now = Date.now();
        if (!current || now < current.startsAt) return;
        const due = Math.max(1, Math.round((timeSincePreviousFrame ?? 0) / FRAME_MS));
        frames.set(frames.get() + due);
        dropped.set(dropped.get() + due - 1);
        scrollTo(view, 0, glidePosition(current, now), false);
        if (now < current.endsAt) return;
        glide.set(null);
        scheduleOnRN(pause);
      },
      [view, glide, frames, dropped, pause],
    ),
    false,
  );

  const running = startsAt !== null;
  useEffect(() => ticker.setActive(running), [ticker, running]);

  const toggle = useLatestCallback(() => {
    const from = scroller.position();
    if (plan.current) pause();
    else if (from >= furthest - 1) announce((t) => t("stage.nothingToScroll"));
    else {
      const start = Date.now() + (from < 1 ? (leadInLeft.current ?? leadInMs(durationSec)) : 0);
      frames.set(0);
      dropped.set(0);
      follow(glideAtPace(from, furthest, start, course));
      setStartsAt(start);
    }
  });

  /** With `onTime`, the song still ends when it would have. Otherwise it goes on at its pace. */
  const carryOnFrom = useLatestCallback((y: number, onTime: boolean) => {
    if (!plan.current) return;
    const next = glideAtPace(y, furthest, Math.max(Date.now(), plan.current.startsAt), course);
    follow(onTime && durationSec !== null ? { ...next, endsAt: plan.current.endsAt } : next);
  });

  const moveTo = useLatestCallback((y: number) => {
    carryOnFrom(y, false);
    scroller.jumpTo(y);
  });

  useLayoutEffect(() => {
    pause();
    leadInLeft.current = null;
  }, [visit, pause]);
  useLayoutEffect(
    () => carryOnFrom(scroller.position(), true),
    [layout, furthest, scroller, carryOnFrom],
  );
  useLayoutEffect(() => carryOnFrom(scroller.position(), false), [factor, scroller, carryOnFrom]);

  const leave = useEffectEvent(pause);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") leave();
    });
    return () => {
      subscription.remove();
      leave();
    };
  }, []);

  return { startsAt, toggle, pause, moveTo };
}
