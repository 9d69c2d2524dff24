import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { ROUNDING_PX } from "@/lib/layout/onScreen";
import { lastScreenMs, leadInMs, planScroll } from "@/lib/stage/scrollPlan";
import { setCountdown } from "../stageStore";
import { noteStart } from "../timing/rehearsal";
import type { Scrolling } from "./scrolling";

/** Scrolls a song with no timing at one speed. Call the function that it returns before each jump. */
export function useEvenScroll(
  scrolling: Scrolling,
  durationSec: number | null,
): (y: number) => void {
  const { scroller, run, visit, playing, layout, height, furthest, speedFactor, segues } =
    scrolling;
  const pace = { durationSec, speedFactor };
  /** When the running plan starts and ends, by `performance.now()`. */
  const times = useRef<{ startsAt: number; endsAt: number } | null>(null);
  /** The pedal has taken the chart ahead of the song's duration. */
  const early = useRef(false);
  /** What is left of a lead-in that was paused at the top. Leaving the top forgets it. */
  const leadInLeft = useSharedValue<number | null>(null);

  const { offset } = scroller;
  useAnimatedReaction(
    () => offset.get() >= ROUNDING_PX,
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
    const plan = planScroll(y, furthest, wait, pace);
    const endsAfter = endsAt === undefined ? plan.endsAfter : endsAt - now;
    times.current = { startsAt: now + wait, endsAt: now + endsAfter };
    const endsWithSong = durationSec !== null && endsAfter > 0 && !early.current;
    run({ ...plan, endsAfter }, segues && !endsWithSong ? lastScreenMs(furthest, height, pace) : 0);
    setCountdown(wait > 0 ? now + wait : null);
  }

  const start = useEffectEvent(() => {
    const y = scroller.position();
    early.current &&= y >= ROUNDING_PX;
    if (y >= furthest - ROUNDING_PX)
      return segues ? scrollFrom(y, 0) : scrolling.onNothingToScroll();
    if (y >= ROUNDING_PX) return scrollFrom(y, 0);
    noteStart();
    scrollFrom(y, leadInLeft.get() ?? leadInMs(durationSec));
  });

  const stop = useEffectEvent(() => {
    if (times.current) leadInLeft.set(scroller.position() < ROUNDING_PX ? waitLeft() : null);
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
  useLayoutEffect(() => replan(true), [layout, furthest, segues]);
  useLayoutEffect(() => replan(false), [speedFactor]);
  useLayoutEffect(() => {
    if (!playing) return undefined;
    start();
    return () => stop();
  }, [playing]);
  useLayoutEffect(() => {
    leadInLeft.set(null);
    early.current = false;
  }, [visit, leadInLeft]);

  return (y) => {
    leadInLeft.set(null);
    early.current = y >= ROUNDING_PX && (early.current || y > scroller.position());
    if (times.current) scrollFrom(y, y < ROUNDING_PX ? leadInMs(durationSec) : waitLeft());
  };
}
