import { useIsFocused } from "@react-navigation/native";
import useLatestCallback from "use-latest-callback";
import { usePedal } from "@/hooks/usePedal";
import { createHeldPedalGuard } from "@/lib/stage/heldPedal";
import type { PedalAction } from "@/lib/stage/pedalMapping";
import { showToolbar } from "./stageStore";

/** One for the whole stage, since a pedal can be held from a song into a break. */
const guard = createHeldPedalGuard();

export const dropWaitingPress = guard.cancel;

interface PedalJobs {
  /** False when there is no page left in that direction. */
  turnPage: (direction: 1 | -1) => boolean;
  changeSong: (direction: 1 | -1) => void;
  toggleScroll?: () => void;
  /** Whether "next" would start auto-scroll now, and not turn a page. */
  nextStartsScroll?: () => boolean;
}

/**
 * Gives the pedal to the stage, unless another screen covers it. A press hides the toolbar. The
 * function that it returns makes a press, for the page button.
 */
export function useStagePedal(jobs: PedalJobs): (action: PedalAction) => void {
  const { turnPage, changeSong, toggleScroll, nextStartsScroll } = jobs;
  const press = useLatestCallback((action: PedalAction) => {
    guard.press(action);
    const direction = action === "next" ? 1 : -1;
    if (action === "scroll" || (action === "next" && nextStartsScroll?.())) {
      guard.unlessHeld(() => toggleScroll?.());
    } else if (!turnPage(direction)) guard.unlessHeld(() => changeSong(direction));
    // The page was turned by what the player had seen, so the room gained here skips no line.
    showToolbar(false);
  });
  usePedal(press, useIsFocused());
  return press;
}
