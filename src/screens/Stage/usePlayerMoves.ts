import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { REPORT_STEP } from "@/hooks/useChartScroll";
import { startOfLine } from "@/lib/layout/findRows";
import { ROUNDING_PX, showsWholeChart, type Frame } from "@/lib/layout/onScreen";
import { placeBeingRead, placeOfTurn } from "@/lib/stage/timing/places";
import { lightHaptic } from "@/services/haptics";
import type { AutoScroll } from "./autoScroll/useAutoScroll";
import { showChartEnd } from "./stageStore";
import {
  beginRun,
  finishRun,
  noteEnd,
  noteMove,
  noteOvershoot,
  noteTop,
  noteTurnBack,
  type PlayedSong,
} from "./timing/rehearsal";
import { useDrags } from "./timing/useDrags";
import type { StageChartView } from "./useStageChart";

/** A correction that would move the chart by less than this share of the screen turns a page instead. */
const LEAST_CORRECTION = 0.15;

interface SongOnStage {
  view: StageChartView;
  played: PlayedSong;
  autoScroll: AutoScroll;
  visit: string;
  playingHeight: number;
}

interface PlayerMoves {
  /** False when there is no page left in that direction. */
  turn: (direction: 1 | -1) => boolean;
  /** Takes an index into the chart's sections. */
  jumpToSection: (index: number) => void;
}

/** The player's ways through a song. Each tells auto-scroll and the rehearsal where the band is. */
export function usePlayerMoves(stage: SongOnStage): PlayerMoves {
  const { view, played, autoScroll, visit, playingHeight } = stage;
  const { layout, scroller } = view;
  const { top, height, wholeRowsOnly: jumped } = view.drawing.rows;
  const { playing, seek } = autoScroll;
  const { body, timing } = played.song;
  const followsTiming = playing && timing !== null;
  const frameAt = (y: number): Frame => ({ top: y, height });
  const isAtTop = (): boolean => scroller.position() < ROUNDING_PX;

  const begin = useEffectEvent(() => beginRun(played, isAtTop()));
  useLayoutEffect(() => {
    begin();
    return finishRun;
  }, [visit, body, timing, played.order]);

  // A scrolling chart's position is reported in steps, and the last part of the way never is.
  const nearlyThere = !jumped && !view.inColumns && view.furthest - top <= 3 * REPORT_STEP;
  const atEnd = nearlyThere || view.linesOnScreen.last >= (layout.rows.at(-1)?.line ?? 0);
  const reachEnd = useEffectEvent(() => void (showsWholeChart(layout, playingHeight) || noteEnd()));
  useEffect(() => {
    showChartEnd(atEnd);
    if (atEnd) reachEnd();
  }, [atEnd, visit]);

  useDrags(view, playing, ({ from, to, startedAt }) => {
    seek(null);
    if (isAtTop()) return noteTop();
    if (to - from > height || to < from) noteOvershoot(to > from);
    const timeline = played.timeline();
    const lastSeen = placeOfTurn(timeline, layout, frameAt(from), 1);
    noteMove(Math.min(lastSeen, placeBeingRead(timeline, layout, frameAt(to))), true, startedAt);
  });

  const turn = useLatestCallback((direction: 1 | -1) => {
    const timeline = played.timeline();
    const from = scroller.position();
    const place = placeOfTurn(timeline, layout, frameAt(from), direction);
    // The line that the player pressed at goes to where a timing keeps the line being sung.
    const corrected = followsTiming ? autoScroll.positionAt(place) : from;
    if (direction * (corrected - from) >= LEAST_CORRECTION * height) {
      lightHaptic();
      view.moveTo(corrected, startOfLine(timeline.spans[Math.floor(place)]?.line ?? 0));
      seek(place);
    } else if (view.turn(direction)) {
      const isSungThere = followsTiming ? isAtTop() : direction > 0;
      seek(isSungThere ? place : null);
    } else return false;

    if (isAtTop() && !followsTiming) noteTop();
    else if (direction < 0 && !playing) noteTurnBack();
    else noteMove(place, playing);
    return true;
  });

  // The first section's place is the very top, with whatever is written before it.
  const jumpToSection = useLatestCallback((index: number) => {
    const later = index > 0 ? played.timeline().played[index] : undefined;
    view.jumpToLine(later?.section.firstLine ?? 0);
    if (later) noteMove(later.first, playing);
    else noteTop();
    seek(later?.first ?? 0);
  });

  return { turn, jumpToSection };
}
