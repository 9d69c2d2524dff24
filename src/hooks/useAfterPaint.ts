import { startTransition, useEffect, useState } from "react";

export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(work));
}

/** A value as it was at the last paint, and null before the first. What is computed from it delays no paint. */
export function useAfterPaint<T>(value: T): T | null {
  const [painted, setPainted] = useState<T | null>(null);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}

/** False for a component's first frame, and true from its second on. */
export function useFirstFrameDone(): boolean {
  const [done, setDone] = useState(false);
  // A timer that is set in a frame runs once that frame is painted.
  useEffect(() => void requestAnimationFrame(() => setTimeout(() => setDone(true))), []);
  return done;
}
