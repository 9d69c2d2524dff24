import { FONT_SCALE, SCROLL_FACTOR, UNTOUCHED } from "@/lib/model/perfState";
import { clamp } from "@/lib/model/song";
import { perfStateOf, rememberForSong, usePerfStates } from "@/stores/perfStates";

/** One press changes the size or the speed by this much. */
export const STEP = 0.1;

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/**
 * Sets a song's size by hand, which ends fit to screen. `from` is the size on screen. A fitted
 * chart can be smaller than the least size, and asking for smaller must not then make it larger.
 */
export function resize(songId: string, from: number, wanted: number): void {
  const fontScale = clamp(toTenths(wanted), FONT_SCALE);
  if ((fontScale - from) * (wanted - from) < 0) return;
  const before = perfStateOf(songId);
  if (fontScale === before.fontScale && before.fitToScreen === false) return;
  rememberForSong(songId, { fontScale, fitToScreen: false });
}

export function useSpeedFactor(songId: string): number {
  return usePerfStates((states) => (states[songId] ?? UNTOUCHED).scrollSpeedFactor);
}

export function nudgeSpeed(songId: string, step: number): void {
  const wanted = toTenths(perfStateOf(songId).scrollSpeedFactor + step);
  rememberForSong(songId, { scrollSpeedFactor: clamp(wanted, SCROLL_FACTOR) });
}
