import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

/** A drag must go this far up or down, which leaves sideways swipes to the system's way back. */
const DRAG_DISTANCE = 8;

interface DragGesture {
  pan: PanGesture;
  /** A row lifted after the finger has left would stay lifted, and move with the next scroll. */
  isFingerDown: () => boolean;
}

export function useDragGesture(): DragGesture {
  const down = useSharedValue(false);
  return useMemo(
    () => ({
      pan: Gesture.Pan()
        .activeOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
        .onTouchesDown(() => down.set(true))
        .onTouchesUp(() => down.set(false))
        .onTouchesCancelled(() => down.set(false)),
      isFingerDown: () => down.get(),
    }),
    [down],
  );
}
