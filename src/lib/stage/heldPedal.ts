/** A foot does not press again this soon, and a pedal's auto-repeat does. */
const REPEAT_GAP_MS = 120;
/** Auto-repeat sends its first repeat no later than this after the real press. */
const FIRST_REPEAT_MS = 800;
/** This many gaps in a row, each within a quarter of the first, come from a machine. */
const STEADY_GAPS = 4;
const STEADY_SPREAD = 0.25;
/** No keyboard repeats faster. Shorter gaps are presses that waited together in a queue. */
const FASTEST_REPEAT_MS = 25;

export interface HeldPedalGuard {
  /** Call it at every press, before `unlessHeld`. */
  press: (key: string) => void;
  /** Does `work` for the last press, unless that press turns out to be a repeat. */
  unlessHeld: (work: () => void) => void;
  /** Drops work that is still waiting. */
  cancel: () => void;
}

function isSteady(gaps: number[]): boolean {
  const recent = gaps.slice(-STEADY_GAPS);
  const [first = 0] = recent;
  return (
    recent.length === STEADY_GAPS &&
    first >= FASTEST_REPEAT_MS &&
    recent.every((gap) => Math.abs(gap - first) <= first * STEADY_SPREAD)
  );
}

/**
 * Tells a foot from a held pedal whose repeats arrive as separate presses. The first repeat looks
 * like a deliberate second press, so work for such a press waits to see whether another follows.
 * Of presses at 0, 500, 550 and 600 ms only the first is deliberate. At 0, 200 and 400 ms all are.
 */
export function createHeldPedalGuard(): HeldPedalGuard {
  let last = { key: "", at: 0 };
  let mayBeRepeat = false;
  let held = false;
  let quickGaps: number[] = [];
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(waiting);
    waiting = undefined;
  }

  function press(key: string): void {
    const now = performance.now();
    const gap = key === last.key ? now - last.at : Number.POSITIVE_INFINITY;
    if (key !== last.key) cancel();
    last = { key, at: now };
    mayBeRepeat = gap < FIRST_REPEAT_MS;
    if (gap < REPEAT_GAP_MS) {
      quickGaps = [...quickGaps.slice(-STEADY_GAPS), gap];
      held ||= waiting !== undefined || isSteady(quickGaps);
      cancel();
    } else {
      quickGaps = [];
      held = false;
    }
  }

  function unlessHeld(work: () => void): void {
    if (held) return;
    if (!mayBeRepeat) return work();
    waiting = setTimeout(() => {
      waiting = undefined;
      work();
    }, REPEAT_GAP_MS);
  }

  return { press, unlessHeld, cancel };
}
