import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import {
  actionFor,
  keysFor,
  PEDAL_ACTIONS,
  type PedalAction,
  type PedalMapping,
} from "@/lib/stage/pedalMapping";
import { useSettings } from "@/stores/settings";
import { useKeys } from "./useKeys";

export function usePedalMapping(): PedalMapping {
  return useSettings(
    useShallow(({ pedalNext, pedalPrev, pedalScroll }) => ({ pedalNext, pedalPrev, pedalScroll })),
  );
}

/** Takes the mapped keys while enabled, and reports one action for each press. */
export function usePedal(onAction: (action: PedalAction) => void, enabled: boolean): void {
  const mapping = usePedalMapping();
  const keys = useMemo(
    () => PEDAL_ACTIONS.flatMap((action) => keysFor(mapping, action)),
    [mapping],
  );
  useKeys(
    keys,
    (key) => {
      const action = actionFor(mapping, key);
      if (action) onAction(action);
    },
    enabled,
  );
}
