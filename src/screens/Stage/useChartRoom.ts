import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import useLatestCallback from "use-latest-callback";

/** Heights as they are worked out, so that the first paint is right. */
interface ExpectedRoom {
  visit: string;
  /** Of the view that holds the map, the chart, the notices and the toolbar. */
  height: number;
  /** What the map takes of it while the toolbar is hidden. */
  takenInPlay: number;
  /** What the map and the toolbar take of it while the toolbar is shown. */
  takenWithToolbar: number;
  toolbarShown: boolean;
}

export interface ChartHeights {
  /** Of the chart's area as it is now. */
  height: number;
  /** With the toolbar shown, and no notice. */
  leastHeight: number;
  /** While the song is played, with neither. */
  playingHeight: number;
  /** The playing height when the song opened, or when the screen last changed its size. */
  openingHeight: number;
}

interface Measured {
  ref: RefObject<View | null>;
  onLayout: () => void;
}

export interface ChartRoom {
  heights: ChartHeights;
  /** For the view that holds the map, the chart, the notices and the toolbar. */
  outer: Measured;
  /** For the view that holds the chart alone. */
  inner: Measured;
}

/** Reports how much lower than expected a view is. A screen that is covered has no size on the web. */
function measure(view: View | null, expected: number, report: (shortfall: number) => void): void {
  const box = view?.getBoundingClientRect?.();
  if (box?.width) report(Math.round(expected - box.height));
}

/** The chart's heights. Only what notes, notices and wrapped text take from them is measured. */
export function useChartRoom(expected: ExpectedRoom): ChartRoom {
  const { visit, height, takenInPlay, takenWithToolbar, toolbarShown } = expected;
  const chartHeight = height - (toolbarShown ? takenWithToolbar : takenInPlay);
  const outer = useRef<View>(null);
  const inner = useRef<View>(null);
  const [lostAtOpening, setLostAtOpening] = useState(0);
  const [lostToFrame, setLostToFrame] = useState(0);
  const [lostNow, setLostNow] = useState(0);

  const onLayout = useLatestCallback(() => {
    measure(outer.current, height, setLostToFrame);
    measure(inner.current, chartHeight, setLostNow);
  });
  // A song's notes are measured before it is painted, so that Fit never shows two sizes.
  useLayoutEffect(() => {
    measure(outer.current, height, setLostAtOpening);
    onLayout();
  }, [visit, height, onLayout]);

  return {
    heights: {
      height: chartHeight - lostNow,
      leastHeight: height - takenWithToolbar - lostToFrame,
      playingHeight: height - takenInPlay - lostToFrame,
      openingHeight: height - takenInPlay - lostAtOpening,
    },
    outer: { ref: outer, onLayout },
    inner: { ref: inner, onLayout },
  };
}
