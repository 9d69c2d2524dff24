import { FONT_SCALE, SCROLL_FACTOR, UNTOUCHED } from "@/lib/model/perfState";
import { clamp } from "@/lib/model/song";
import { perfStateOf, rememberForSong, usePerfStates } from "@/stores/perfStates";
import { useSettings } from "@/stores/settings";

/** One press changes the size or the speed by this much. */
export const STEP = 0.1;

/** The header and the set's bar grow half as fast as the chart, and no further than this. */
const MOST_TEXT_GROWTH = 1.6;
/** They keep their usual size on a screen this small, and may grow in step with a larger one. */
const SMALLEST_GROWING: Size = { width: 280, height: 440 };

export interface Size {
  width: number;
  height: number;
}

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

/**
 * How much larger than usual the text around the chart is: 1.25 for a chart at 150%. It follows the
 * chosen size and not a fitted one, which itself depends on the room that this text leaves.
 */
export function useTextGrowth(songId: string | undefined, { width, height }: Size): number {
  const usualScale = useSettings((settings) => settings.fontScale);
  const scale = usePerfStates((states) => states[songId ?? ""]?.fontScale) ?? usualScale;
  const room = Math.min(width / SMALLEST_GROWING.width, height / SMALLEST_GROWING.height);
  return Math.max(1, Math.min((1 + scale) / 2, room, MOST_TEXT_GROWTH));
}

export function useSpeedFactor(songId: string): number {
  return usePerfStates((states) => (states[songId] ?? UNTOUCHED).scrollSpeedFactor);
}

export function nudgeSpeed(songId: string, step: number): void {
  const wanted = toTenths(perfStateOf(songId).scrollSpeedFactor + step);
  rememberForSong(songId, { scrollSpeedFactor: clamp(wanted, SCROLL_FACTOR) });
}
