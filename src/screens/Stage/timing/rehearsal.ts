import type { Song } from "@/lib/model/song";
import {
  lengthsOfRun,
  likelyEnd,
  newRun,
  withMark,
  withTurnBack,
  type Run,
} from "@/lib/stage/timing/run";
import { timingOf } from "@/lib/stage/timing/storedTiming";
import { sumBetween, type Timeline } from "@/lib/stage/timing/timeline";
import { addTimingOffer } from "@/stores/timingOffers";
import { setSongEnded } from "../stageStore";

/* This file notes how the song on stage is played, and offers its timing. */

/** A song in the order in force. Its timeline is made only when it is needed. */
export interface PlayedSong {
  song: Song;
  order: string[] | null;
  timeline: () => Timeline;
}

let onStage: PlayedSong | null = null;
/** Null while what the player does is no playing of the whole song. */
let run: Run | null = null;
let reachedEnd = false;
let offerTimer: ReturnType<typeof setTimeout> | undefined;

const secondsNow = (): number => performance.now() / 1000;

function offer(): void {
  if (!onStage || !run?.marks.length || !reachedEnd) return;
  const timeline = onStage.timeline();
  const lengths = lengthsOfRun(run, timeline, secondsNow());
  if (!lengths) return;
  const { id: songId, title, timing } = onStage.song;
  setSongEnded(true);
  addTimingOffer({
    songId,
    title,
    timing: timingOf(lengths, timeline, timing),
    seconds: sumBetween(lengths, 0),
    replaces: timing !== null,
  });
}

/** A player may end a song without a touch, so the offer also comes when it is likely to be over. */
function setRun(next: Run | null): void {
  run = next;
  clearTimeout(offerTimer);
  const end = onStage && run?.marks.length && reachedEnd && likelyEnd(run, onStage.timeline());
  if (end) offerTimer = setTimeout(offer, 1000 * (end - secondsNow()));
}

function leaveEnd(): void {
  reachedEnd = false;
  setSongEnded(false);
}

export function beginRun(song: PlayedSong, atTop: boolean): void {
  onStage = song;
  reachedEnd = false;
  setRun(atTop ? newRun(secondsNow()) : null);
}

/** Auto-scroll has started with the song. */
export function noteStart(): void {
  leaveEnd();
  setRun({ ...newRun(secondsNow()), startedAt: secondsNow() });
}

/** Auto-scroll follows a timing whose spans have these lengths. */
export function noteFollowed(followed: number[]): void {
  setRun(run && { ...run, followed });
}

/** `at` is by `performance.now()`. With `merges`, the move replaces one that was made just before. */
export function noteMove(place: number, merges: boolean, at = performance.now()): void {
  setRun(run && withMark(run, { place, second: at / 1000 }, merges));
}

export function noteOvershoot(overshot: boolean): void {
  setRun(run && { ...run, overshot });
}

export function noteTurnBack(): void {
  leaveEnd();
  setRun(run && withTurnBack(run, secondsNow()));
}

/** A return to the top starts a new run, unless it only takes back a slip. */
export function noteTop(): void {
  leaveEnd();
  const goesOn = run && !run.followed && withMark(run, { place: 0, second: secondsNow() }, false);
  setRun(goesOn ? { ...goesOn, marks: [], overshot: false } : newRun(secondsNow()));
}

/** The last line has come on screen. */
export function noteEnd(): void {
  reachedEnd = true;
  setRun(run);
}

export function abandonRun(): void {
  setRun(null);
}

export function finishRun(): void {
  offer();
  setRun(null);
}
