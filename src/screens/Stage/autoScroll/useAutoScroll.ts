import { useLayoutEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";
import { announce } from "@/stores/notices";
import type { StageQueue } from "../set/useStageQueue";
import { useSpeedFactor } from "../sizeAndSpeed";
import { pauseAutoScroll, stopAutoScroll, useVisit } from "../stageStore";
import type { PlayedSong } from "../timing/rehearsal";
import type { StageChartView } from "../useStageChart";
import { useEvenScroll } from "./useEvenScroll";
import { usePlanRunner } from "./usePlanRunner";
import { useTimedScroll, type TimedScroll } from "./useTimedScroll";

export interface AutoScroll extends TimedScroll {
  playing: boolean;
  /** Call it before each jump, with the position that it goes to. */
  beforeJump: (y: number) => void;
}

/** Scrolls the chart while the stage's store says so: by the song's timing, or else evenly. */
export function useAutoScroll(
  view: StageChartView,
  played: PlayedSong,
  queue: StageQueue,
): AutoScroll {
  const { scroller, layout, furthest } = view;
  const { id, timing, durationSec } = played.song;
  const { visit, opensScrolling } = queue;
  const segues = queue.position?.segues ?? false;
  const playing = useVisit(visit, ({ autoScroll }) => autoScroll === "playing");
  const onEnd = useLatestCallback(() => {
    if (segues) return queue.step(1);
    // The view reports its last movement later, when it would pass for a drag.
    view.moveTo(furthest);
    pauseAutoScroll();
  });

  // A player who has pressed nothing needs no answer.
  const unasked = useRef(false);
  useLayoutEffect(() => void (unasked.current = opensScrolling), [visit, opensScrolling]);
  function onNothingToScroll(): void {
    stopAutoScroll();
    if (!unasked.current) announce((t) => t("stage.nothingToScroll"));
  }

  const scrolling = {
    scroller,
    layout,
    furthest,
    height: view.drawing.rows.height,
    run: usePlanRunner(scroller, playing, onEnd),
    visit,
    speedFactor: useSpeedFactor(id),
    segues,
    onNothingToScroll,
  };
  const beforeJump = useEvenScroll({ ...scrolling, playing: playing && !timing }, durationSec);
  const timed = useTimedScroll({ ...scrolling, playing: playing && timing !== null }, played);
  useLayoutEffect(() => void (playing && (unasked.current = false)), [playing]);
  return { ...timed, playing, beforeJump };
}
