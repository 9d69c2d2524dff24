/** Long work lets the screen draw, and take a tap, this often. */
const PAUSE_EVERY_MS = 40;

/** A timer with no delay usually fires before the next frame. This one lasts two frames. */
export const PAINT_DELAY_MS = 32;

/** Resolves once a change has been drawn. Unlike a frame callback, it also does so in the background. */
export function paintDelay(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, PAINT_DELAY_MS));
}

/** Resolves in a later task, after the screen has had its turn. */
export function nextTask(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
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
