import { useEffect } from "react";

/**
 * A browser drops the lock whenever the page is hidden, and Safari may grant one only after a touch
 * or a key. So it is asked for again at each of these events, unless it is still held.
 */
const CHANCES = ["visibilitychange", "pointerup", "keydown"];

function keepScreenAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> = Promise.resolve(undefined);
  function hold(): void {
    lock = lock
      .then((held) => (held?.released === false ? held : navigator.wakeLock.request("screen")))
      .catch(() => undefined);
  }
  hold();
  for (const event of CHANCES) addEventListener(event, hold, true);
  return () => {
    for (const event of CHANCES) removeEventListener(event, hold, true);
    void lock.then((held) => held?.release());
  };
}

export function useScreenAwake(): void {
  useEffect(() => keepScreenAwake(), []);
}
