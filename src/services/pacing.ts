import { AppState } from "react-native";

/** Long work lets the screen draw, and take a tap, this often. */
const PAUSE_EVERY_MS = 40;

/** A timer with no delay usually fires before the next frame. This one lasts two frames. */
export const PAINT_DELAY_MS = 32;

/**
 * Out of sight, Android stops timers and a browser slows them, and there is no screen to wait for.
 * So a pause ends when the app leaves the front, and none starts until it is back.
 */
function pauseFor(ms: number): Promise<void> {
  const { currentState } = AppState;
  if (currentState === "background" || currentState === "inactive") return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resume, ms);
    const leaving = AppState.addEventListener("change", resume);
    function resume(): void {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    }
  });
}

/** Resolves once a change has been drawn. */
export function paintDelay(): Promise<void> {
  return pauseFor(PAINT_DELAY_MS);
}

/** Resolves in a later task, after the screen has had its turn. */
export function nextTask(): Promise<void> {
  return pauseFor(0);
}

/** Returns a function for a long loop to await at each step. Now and then it reports and pauses. */
export function createPacer(onPause?: () => void): () => Promise<void> {
  let pausedAt = performance.now();
  return async () => {
    if (performance.now() - pausedAt < PAUSE_EVERY_MS) return;
    onPause?.();
    await nextTask();
    pausedAt = performance.now();
  };
}
