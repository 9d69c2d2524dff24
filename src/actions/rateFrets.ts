import type { CapoAdvice, FretRating } from "@/lib/fingering/adviseCapo";

/** The longest that a rating keeps a tap or a frame waiting. */
const SLICE_MS = 8;

/** Null if the time runs out first. */
export function rateFor(rating: FretRating, milliseconds: number): CapoAdvice[] | null {
  const until = performance.now() + milliseconds;
  let step = rating.next();
  while (!step.done && performance.now() < until) step = rating.next();
  return step.done ? step.value : null;
}

/** Finishes a rating between frames, starting after a delay. Returns the function that cancels it. */
export function rateBetweenFrames(
  rating: FretRating,
  onRated: (advice: CapoAdvice[]) => void,
  delayMs = 0,
): () => void {
  let timer = setTimeout(function work() {
    const advice = rateFor(rating, SLICE_MS);
    if (advice) onRated(advice);
    else timer = setTimeout(work);
  }, delayMs);
  return () => clearTimeout(timer);
}
