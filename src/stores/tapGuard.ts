import { create } from "zustand";

/** The second tap of a double tap has ended within this time. */
const GUARD_MS = 400;
/** A change that comes later than this after a touch was not caused by it. */
const TOUCH_MEMORY_MS = 2000;

interface Spot {
  x: number;
  y: number;
}

/** The spot on the screen that is covered just now, and what a tap there does instead. */
export const useTapGuard = create<{ spot: Spot | null; onTap?: () => void }>(() => ({
  spot: null,
}));

let lastTouch: (Spot & { at: number }) | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export function noteTouch(spot: Spot): void {
  lastTouch = { ...spot, at: performance.now() };
}

/**
 * Makes the second half of a double tap do nothing, by covering the place of the last touch for a
 * moment. Screens and sheets call it as they come and go. The rest of the screen stays live.
 */
export function guardNextTap(): void {
  if (!lastTouch || performance.now() - lastTouch.at > TOUCH_MEMORY_MS) return;
  coverSpot(lastTouch);
}

/** Keeps the second half of a double tap from whatever the first half has brought under the finger. */
export function coverSpot(spot: Spot, onTap?: () => void): void {
  useTapGuard.setState({ spot, onTap });
  clearTimeout(timer);
  timer = setTimeout(() => useTapGuard.setState({ spot: null }), GUARD_MS);
}
