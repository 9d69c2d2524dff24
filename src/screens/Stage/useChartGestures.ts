import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

/** In pixels: sideways travel that makes a drag a swipe, and that makes a swipe turn the page. */
const SWIPE_STARTS = 16;
const SWIPE_TURNS = 48;
const TAP_SLOP = 12;

interface ChartTouches {
  /** The scale that a pinch would start from. */
  fontScale: number;
  onTouch: () => void;
  onTap: () => void;
  /** In the chart's own coordinates. */
  onHold: (x: number, y: number) => void;
  onSwipe: (direction: 1 | -1) => void;
  onPinch: (fontScale: number) => void;
}

function gesturesFor(latest: () => ChartTouches): ComposedGesture {
  let pinchedFrom = 1;
  return Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(() => void (pinchedFrom = latest().fontScale))
      .onUpdate(({ scale }) => latest().onPinch(pinchedFrom * scale)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
      .failOffsetY([-SWIPE_STARTS, SWIPE_STARTS])
      .onEnd(({ translationX, velocityX }, completed) => {
        const travel = translationX + velocityX * 0.1;
        if (completed && Math.abs(travel) > SWIPE_TURNS) latest().onSwipe(travel < 0 ? 1 : -1);
      }),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(({ x, y }) => latest().onHold(x, y)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onBegin(() => latest().onTouch())
      .onEnd((_event, completed) => completed && latest().onTap()),
  );
}

export function useChartGestures(touches: ChartTouches): ComposedGesture {
  const latest = useLatestCallback(() => touches);
  return useMemo(() => gesturesFor(latest), [latest]);
}
