/** Auto-repeat sends its first repeat no later than this after the real press. */
const FIRST_REPEAT_MS = 800;
/** Most pedals then repeat at least this often, and none less often than the slowest. */
const USUAL_REPEAT_MS = 250;
const SLOWEST_REPEAT_MS = 500;
/** No keyboard repeats faster. Shorter gaps are presses that waited together in a queue. */
const FASTEST_REPEAT_MS = 25;
/** A machine's gaps differ by no more than this share, or than the radio's own delay. */
const STEADY_SPREAD = 0.1;
const RADIO_DELAY_MS = 30;

export interface HeldPedalGuard {
  /** Call it at every press, before `unlessHeld`. */
  press: (key: string) => void;
  /** Does `work` for the last press, unless that press turns out to be a repeat. */
  unlessHeld: (work: () => void) => void;
  /** Drops work that is still waiting. */
  cancel: () => void;
}

function leeway(gap: number): number {
  return Math.max(RADIO_DELAY_MS, gap * STEADY_SPREAD);
}

function mayRepeatEvery(gap: number): boolean {
  return gap >= FASTEST_REPEAT_MS && gap <= SLOWEST_REPEAT_MS + RADIO_DELAY_MS;
}

/** How soon a held pedal would send its next repeat, if the last one came after `gap`. */
function nextRepeatWithin(gap: number): number {
  return Math.max(USUAL_REPEAT_MS + RADIO_DELAY_MS, mayRepeatEvery(gap) ? gap + leeway(gap) : 0);
}

/**
 * Tells a foot from a held pedal whose repeats arrive as separate presses. The first repeat looks
 * like a deliberate second press, so work for such a press waits to see whether another follows.
 * Of presses at 0, 500, 700 and 900 ms only the first is deliberate. At 0, 700 and 1,400 ms all are.
 */
export function createHeldPedalGuard(): HeldPedalGuard {
  let last = { key: "", at: 0, gap: Infinity };
  let held = false;
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(waiting);
    waiting = undefined;
  }

  function press(key: string): void {
    const at = performance.now();
    const gap = key === last.key ? at - last.at : Infinity;
    const steady = mayRepeatEvery(gap) && Math.abs(gap - last.gap) <= leeway(gap);
    const runsOn = (held || waiting !== undefined) && gap <= nextRepeatWithin(last.gap);
    held = steady || runsOn;
    last = { key, at, gap };
    cancel();
  }

  function unlessHeld(work: () => void): void {
    if (held) return;
    if (last.gap >= FIRST_REPEAT_MS) return work();
    waiting = setTimeout(() => {
      waiting = undefined;
      work();
    }, nextRepeatWithin(last.gap));
  }

  return { press, unlessHeld, cancel };
}
