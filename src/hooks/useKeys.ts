import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { listenForKeys } from "@/services/pedal";

/** Reports presses of these keys while enabled. A new `onKey` does not disturb the listener. */
export function useKeys(
  keys: readonly string[],
  onKey: (key: string) => void,
  enabled: boolean,
): void {
  const report = useLatestCallback(onKey);
  useEffect(() => (enabled ? listenForKeys(keys, report) : undefined), [keys, report, enabled]);
}
