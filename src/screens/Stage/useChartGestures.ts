import { useMemo } from "react";
import { Gesture, type ComposedGesture, type PanGesture } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import { coverSpot } from "@/stores/tapGuard";
import { isAutoScrolling, pauseAutoScroll, showToolbar, toggleToolbar } from "./stageStore";

/** In pixels: sideways travel that makes a drag a swipe, and that makes a swipe turn the page. */
const SWIPE_STARTS = 16;
const SWIPE_TURNS = 48;
/** A flick counts for as far as it would travel in this many seconds. */
const FLICK_SECONDS = 0.1;
const TAP_SLOP = 12;

interface ChartTouches {
  /** False while the stage opens, since attaching the gestures would hold up its first frame. */
  attached: boolean;
  /** The size on screen, which a pinch starts from. */
  fontScale: number;
  /** Columns do not scroll, so there a swipe up or down turns the page too. */
  inColumns: boolean;
  onPinch: (from: number, wanted: number) => void;
  /** In the chart's own coordinates. */
  onHold: (x: number, y: number) => void;
  /** True if the chart has a use for a tap there, which then leaves the toolbar alone. */
  onTap: (x: number, y: number) => boolean;
  onSwipe: (direction: 1 | -1) => void;
}

/** A swipe to the left goes forward. With `upright`, so does one upwards. */
export function swipeGesture(onSwipe: ChartTouches["onSwipe"], upright = false): PanGesture {
  const start: [number, number] = [-SWIPE_STARTS, SWIPE_STARTS];
  const pan = Gesture.Pan().runOnJS(true).maxPointers(1).activeOffsetX(start);
  return (upright ? pan.activeOffsetY(start) : pan.failOffsetY(start)).onEnd(
    ({ translationX, velocityX, translationY, velocityY }, completed) => {
      const across = translationX + velocityX * FLICK_SECONDS;
      const down = translationY + velocityY * FLICK_SECONDS;
      const travel = upright && Math.abs(down) > Math.abs(across) ? down : across;
      if (completed && Math.abs(travel) > SWIPE_TURNS) onSwipe(travel < 0 ? 1 : -1);
    },
  );
}

function chartGestures(latest: () => ChartTouches, inColumns: boolean): ComposedGesture {
  // The worklets plugin gives each callback its own copy of a variable, so they share an object.
  const touch = { pinchedFrom: 1, pausedScroll: false };
  return Gesture.Race(
    Gesture.Simultaneous(
      // Android's pinch starts after three touch slops, and the scroll view cancels it after one. This
      // takes the touch from the scroll view first. At a distance of 0, a browser would lose the pinch.
      Gesture.Pan().runOnJS(true).minPointers(2).minDistance(1),
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(() => void (touch.pinchedFrom = latest().fontScale))
        .onUpdate(({ scale }) => {
          // A new size replaces the row under the finger, which must outlive the event that it is in.
          requestAnimationFrame(() =>
            latest().onPinch(touch.pinchedFrom, touch.pinchedFrom * scale),
          );
        }),
    ),
    swipeGesture((direction) => latest().onSwipe(direction), inColumns),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(({ x, y }) => latest().onHold(x, y)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onBegin(() => {
        touch.pausedScroll = isAutoScrolling();
        if (!touch.pausedScroll) return;
        pauseAutoScroll();
        showToolbar(true);
      })
      .onEnd(({ x, y, absoluteX, absoluteY }, completed) => {
        if (!completed) return;
        const taken = !touch.pausedScroll && latest().onTap(x, y);
        // The toolbar may come up under the finger, where a second tap would change the key.
        coverSpot({ x: absoluteX, y: absoluteY }, taken ? undefined : toggleToolbar);
        if (!taken && !touch.pausedScroll) toggleToolbar();
      }),
  );
}

/** Any touch pauses auto-scroll and shows the toolbar. Otherwise a tap shows or hides the toolbar. */
export function useChartGestures(touches: ChartTouches): ComposedGesture {
  const latest = useLatestCallback(() => touches);
  const { attached, inColumns } = touches;
  return useMemo(
    () => (attached ? chartGestures(latest, inColumns) : Gesture.Race()),
    [attached, latest, inColumns],
  );
}
