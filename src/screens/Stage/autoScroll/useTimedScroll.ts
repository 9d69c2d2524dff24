import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { ROUNDING_PX } from "@/lib/layout/onScreen";
import { plannedPosition, type ScrollPlan } from "@/lib/stage/scrollPlan";
import { lengthsOf } from "@/lib/stage/timing/storedTiming";
import { joinPlan, momentAt, planTimedSong } from "@/lib/stage/timing/timedScroll";
import { sumBetween } from "@/lib/stage/timing/timeline";
import { noteFollowed, noteStart, type PlayedSong } from "../timing/rehearsal";
import type { Scrolling } from "./scrolling";

export interface TimedScroll {
  /** Where the timing has the chart at a place of the song. */
  positionAt: (place: number) => number;
  /** Carries on, now or at the next start, from a place. Null means the place that is on screen. */
  seek: (place: number | null) => void;
}

/** Scrolls a song by its timing. A moment is a time in the song, in milliseconds. */
export function useTimedScroll(scrolling: Scrolling, played: PlayedSong): TimedScroll {
  const { scroller, run, visit, playing, layout, height, furthest, speedFactor, segues } =
    scrolling;
  const { timing } = played.song;
  /** The moment that the running plan started from, when that was, and at which speed. */
  const clock = useRef<{ moment: number; at: number; speed: number } | null>(null);
  /** The moment to resume at. The chart's position cannot say that during an intro or a solo. */
  const resumesAt = useRef<number | null>(null);

  const lengthsNow = (): number[] => (timing ? lengthsOf(timing, played.timeline()) : []);
  const wholeSong = (): ScrollPlan => planTimedSong(played.timeline(), lengthsNow(), scrolling);
  const momentOf = (place: number): number => 1000 * sumBetween(lengthsNow(), 0, place);

  function momentNow(): number | null {
    if (!clock.current) return null;
    const { moment, at, speed } = clock.current;
    return moment + (performance.now() - at) * speed;
  }

  function scrollFrom(known: number | null): void {
    const plan = wholeSong();
    const y = scroller.position();
    const moment = known ?? momentAt(plan, Math.min(y, furthest));
    if (moment === 0) noteStart();
    noteFollowed(lengthsNow().map((length) => length / speedFactor));
    clock.current = { moment, at: performance.now(), speed: speedFactor };
    run(joinPlan(plan, moment, y, speedFactor));
  }

  const start = useEffectEvent(() => {
    const moment = resumesAt.current;
    const goesOn =
      scroller.position() < furthest - ROUNDING_PX && (moment ?? 0) < wholeSong().endsAfter;
    if (segues || goesOn) scrollFrom(moment);
    else scrolling.onNothingToScroll();
  });

  const stop = useEffectEvent(() => {
    resumesAt.current = momentNow();
    clock.current = null;
    run(null);
  });

  const replan = useEffectEvent(() => void (clock.current && scrollFrom(momentNow())));
  useLayoutEffect(() => replan(), [layout, height, furthest, speedFactor, timing]);
  useLayoutEffect(() => {
    if (!playing) return undefined;
    start();
    return () => stop();
  }, [playing]);
  useLayoutEffect(
    () => void (resumesAt.current = null),
    [visit, timing, played.order, played.song.body],
  );

  return {
    positionAt: (place) => plannedPosition(wholeSong(), momentOf(place)),
    seek(place) {
      const moment = place === null ? null : momentOf(place);
      // A chart that does not scroll has one position all through, which tells nothing about the time.
      if (clock.current) scrollFrom(moment ?? (furthest > 0 ? null : momentNow()));
      else resumesAt.current = moment;
    },
  };
}
