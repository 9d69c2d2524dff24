import { useEffect, useLayoutEffect, useRef } from "react";
import { listenForKeys } from "@/services/pedal";

/** Reports presses of these keys while enabled. A new `onKey` does not disturb the listener. */
export function useKeys(
  keys: readonly string[],
  onKey: (key: string) => void,
  enabled: boolean,
): void {
  const latest = useRef(onKey);
  useLayoutEffect(() => {
    latest.current = onKey;
  });
  useEffect(
    () => (enabled ? listenForKeys(keys, (key) => latest.current(key)) : undefined),
    [keys, enabled],
  );
}
