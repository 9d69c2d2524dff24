import { create } from "zustand";

/** The second tap of a double tap has ended within this time. */
const GUARD_MS = 400;
/** A change that comes later than this after a touch was not caused by it. */
const TOUCH_MEMORY_MS = 2000;

interface Spot {
  x: number;
  y: number;
}

/** The spot on the screen that takes no tap just now. */
export const useTapGuard = create<{ spot: Spot | null }>(() => ({ spot: null }));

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
  useTapGuard.setState({ spot: lastTouch });
  clearTimeout(timer);
  timer = setTimeout(() => useTapGuard.setState({ spot: null }), GUARD_MS);
}
