import { useSharedValue, withDelay, withSequence, withTiming } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import type { ChartLayout } from "@/lib/layout/rows";
import { firstUnread, pageAfter, pageBefore, showsTheEnd, showsTheStart } from "@/lib/stage/paging";
import { lightHaptic } from "@/services/haptics";
import { recordTiming } from "@/stores/insights";
import type { Marker } from "./PageMarker";

const MARKER_STAYS_MS = 1400;

interface Pages {
  layout: ChartLayout;
  viewport: number;
  furthest: number;
  position: () => number;
  moveTo: (y: number) => void;
  /** Called in place of a page turn when there is no page left in that direction. */
  onEdge: (direction: 1 | -1) => void;
}

/** Turns pages at once, with no animation to wait for or to interrupt. */
export function usePaging({ layout, viewport, furthest, position, moveTo, onEdge }: Pages): {
  turn: (direction: 1 | -1) => void;
  marker: Marker;
} {
  const top = useSharedValue(0);
  const opacity = useSharedValue(0);

  const turn = useLatestCallback((direction: 1 | -1) => {
    const askedAt = performance.now();
    const frame = { top: position(), height: viewport };
    const forward = direction > 0;
    lightHaptic();
    if (forward ? showsTheEnd(layout, frame) : showsTheStart(frame)) {
      opacity.set(0);
      onEdge(direction);
      return;
    }
    moveTo(forward ? Math.min(furthest, pageAfter(layout, frame)) : pageBefore(layout, frame));
    top.set(firstUnread(layout, forward ? frame : { ...frame, height: 0 }));
    opacity.set(
      withSequence(withTiming(1, { duration: 0 }), withDelay(MARKER_STAYS_MS, withTiming(0))),
    );
    requestAnimationFrame(() => recordTiming("pageTurn", performance.now() - askedAt));
  });

  return { turn, marker: { top, opacity } };
}
