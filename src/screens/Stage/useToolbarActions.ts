import { useMemo } from "react";
import useLatestCallback from "use-latest-callback";
import { FONT_SCALE, SCROLL_FACTOR } from "@/lib/model/perfState";
import { clamp } from "@/lib/model/song";
import { perfStateOf, rememberForSong } from "@/stores/perfStates";
import { stepCapo, stepTranspose, type Tuning } from "./retune";
import type { SheetName } from "./StageSheets";
import type { ToolbarActions } from "./Toolbar";

const SIZE_STEP = 0.1;
const SPEED_STEP = 0.1;

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A size that is chosen by hand ends fit to screen. */
export function resize(songId: string, wanted: number): void {
  const fontScale = clamp(toTenths(wanted), FONT_SCALE);
  const before = perfStateOf(songId);
  if (fontScale === before.fontScale && before.fitToScreen === false) return;
  rememberForSong(songId, { fontScale, fitToScreen: false });
}

function nudgeSpeed(songId: string, step: number): void {
  const wanted = toTenths(perfStateOf(songId).scrollSpeedFactor + step);
  rememberForSong(songId, { scrollSpeedFactor: clamp(wanted, SCROLL_FACTOR) });
}

interface Controls extends Tuning {
  fontScale: number;
  close: () => void;
  open: (sheet: SheetName) => void;
  toggleFit: () => void;
  toggleScroll: () => void;
}

export function useToolbarActions(controls: Controls): ToolbarActions {
  const now = useLatestCallback(() => controls);
  return useMemo(
    () => ({
      close: () => now().close(),
      transposeDown: () => stepTranspose(now(), -1),
      transposeUp: () => stepTranspose(now(), 1),
      openKeys: () => now().open("key"),
      capoDown: () => stepCapo(now(), -1),
      capoUp: () => stepCapo(now(), 1),
      openCapo: () => now().open("capo"),
      smaller: () => resize(now().song.id, now().fontScale - SIZE_STEP),
      larger: () => resize(now().song.id, now().fontScale + SIZE_STEP),
      toggleFit: () => now().toggleFit(),
      slower: () => nudgeSpeed(now().song.id, -SPEED_STEP),
      faster: () => nudgeSpeed(now().song.id, SPEED_STEP),
      toggleScroll: () => now().toggleScroll(),
      openSections: () => now().open("sections"),
    }),
    [now],
  );
}
