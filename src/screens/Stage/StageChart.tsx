import { createContext, memo, useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type ComposedGesture } from "react-native-gesture-handler";
import Animated, { type ScrollHandlerProcessed } from "react-native-reanimated";
import { ChartRows } from "@/components/ChartView/ChartRows";
import type { Scroller } from "@/hooks/useChartScroll";
import type { ChartLayout } from "@/lib/layout/rows";
import { PageMarker, type Marker } from "./PageMarker";

interface Drawing {
  layout: ChartLayout;
  drawnAt: number;
  viewport: number;
  /** Of all that scrolls. */
  height: number;
}

interface ScrollerProps extends Marker {
  scroller: Scroller;
  onScroll: ScrollHandlerProcessed;
  gestures: ComposedGesture;
}

/** Reaches the rows past the scroll view and its gestures, which are costly to render again. */
const DrawingContext = createContext<Drawing | null>(null);

function Rows(): ReactElement | null {
  const drawing = useContext(DrawingContext);
  if (!drawing) return null;
  const { height, ...rows } = drawing;
  return (
    <View style={{ height }}>
      <ChartRows {...rows} />
    </View>
  );
}

const ScrollingChart = memo(function ScrollingChart({
  scroller,
  onScroll,
  gestures,
  ...marker
}: ScrollerProps): ReactElement {
  return (
    <Animated.ScrollView
      ref={scroller.view}
      testID="chart"
      style={StyleSheet.absoluteFill}
      showsVerticalScrollIndicator={false}
      contentInsetAdjustmentBehavior="never"
      scrollsToTop={false}
      onScroll={onScroll}
    >
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false}>
          <Rows />
          <PageMarker {...marker} />
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
});

export function StageChart({
  drawing,
  ...scrolling
}: ScrollerProps & { drawing: Drawing }): ReactElement {
  return (
    <DrawingContext value={drawing}>
      <ScrollingChart {...scrolling} />
    </DrawingContext>
  );
}
