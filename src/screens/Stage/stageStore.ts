import { create } from "zustand";
import type { HeldChord } from "./useStageChart";

export type StageSheet =
  | { name: "key" | "capo" | "runningOrder" | "menu" }
  | { name: "sections" | "arrange" | "note" | "details" | "part" | "timing" }
  | { name: "chord"; held: HeldChord };

/** A playing order with a left-out section put into it, at the index `section`. It is never saved. */
interface Detour {
  order: string[];
  section: number;
}

/** What belongs to one visit to a song, and goes when the next song opens. */
interface VisitState {
  sheet: StageSheet | null;
  detour: Detour | null;
  /** "off" until it is first played. A paused chart keeps the single column that it scrolled in. */
  autoScroll: "off" | "playing" | "paused";
  /** When the lead-in ends, by `performance.now()`. */
  countdownEndsAt: number | null;
  /** The chart's last line is on screen. */
  endShown: boolean;
  /** The song has been played to its end, and the player has not gone back into it. */
  songEnded: boolean;
}

interface StageState extends VisitState {
  visit: string | null;
  toolbarShown: boolean;
}

const NEW_VISIT: VisitState = {
  sheet: null,
  detour: null,
  autoScroll: "off",
  countdownEndsAt: null,
  endShown: false,
  songEnded: false,
};
const NEW_STAGE: StageState = { ...NEW_VISIT, visit: null, toolbarShown: true };

export const useStage = create<StageState>(() => NEW_STAGE);

/** Reads a visit's state. A new song is rendered once before `beginVisit`, and must not see the last song's. */
export function useVisit<T>(visit: string, select: (state: VisitState) => T): T {
  return useStage((state) => select(state.visit === visit ? state : NEW_VISIT));
}

export function beginVisit(visit: string, scrolling: boolean): void {
  useStage.setState({ ...NEW_VISIT, visit, autoScroll: scrolling ? "playing" : "off" });
}

export function resetStage(): void {
  useStage.setState(NEW_STAGE);
}

export function openSheet(sheet: StageSheet): void {
  useStage.setState({ sheet });
}

export function openKeySheet(): void {
  openSheet({ name: "key" });
}

export function closeSheet(): void {
  useStage.setState({ sheet: null });
}

export function setDetour(detour: Detour | null): void {
  useStage.setState({ detour });
}

export function showToolbar(toolbarShown: boolean): void {
  useStage.setState({ toolbarShown });
}

export function toggleToolbar(): void {
  showToolbar(!useStage.getState().toolbarShown);
}

export function isAutoScrolling(): boolean {
  return useStage.getState().autoScroll === "playing";
}

export function pauseAutoScroll(): void {
  if (isAutoScrolling()) useStage.setState({ autoScroll: "paused" });
}

export function stopAutoScroll(): void {
  useStage.setState({ autoScroll: "off" });
}

export function toggleAutoScroll(): void {
  useStage.setState({ autoScroll: isAutoScrolling() ? "paused" : "playing" });
}

export function showChartEnd(endShown: boolean): void {
  useStage.setState({ endShown });
}

export function setSongEnded(songEnded: boolean): void {
  useStage.setState({ songEnded });
}

export function setCountdown(countdownEndsAt: number | null): void {
  useStage.setState({ countdownEndsAt });
}
