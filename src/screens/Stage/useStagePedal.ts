import { useIsFocused } from "@react-navigation/native";
import { usePedal } from "@/hooks/usePedal";
import { createHeldPedalGuard } from "@/lib/stage/heldPedal";
import { showToolbar } from "./stageStore";

/** One for the whole stage, since a pedal can be held from a song into a break. */
const guard = createHeldPedalGuard();

export const dropWaitingPress = guard.cancel;

interface PedalJobs {
  /** False when there is no page left in that direction. */
  turnPage: (direction: 1 | -1) => boolean;
  changeSong: (direction: 1 | -1) => void;
  toggleScroll?: () => void;
}

/** Gives the pedal to the stage, unless another screen covers it. A press hides the toolbar. */
export function useStagePedal({ turnPage, changeSong, toggleScroll }: PedalJobs): void {
  const focused = useIsFocused();
  usePedal((action) => {
    guard.press(action);
    const direction = action === "next" ? 1 : -1;
    if (action === "scroll") guard.unlessHeld(() => toggleScroll?.());
    else if (!turnPage(direction)) guard.unlessHeld(() => changeSong(direction));
    // The page was turned by what the player had seen, so the room gained here skips no line.
    showToolbar(false);
  }, focused);
}
