import { createContext, memo, useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type ComposedGesture } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { ChartRows, type ChartRowsProps } from "@/components/ChartView/ChartRows";
import type { ChartScroll } from "@/hooks/useChartScroll";

export interface Drawing extends Pick<ChartScroll, "scroller" | "handlers"> {
  rows: ChartRowsProps;
}

interface ScrollingChartProps extends Omit<Drawing, "rows"> {
  gestures: ComposedGesture;
  scrolls: boolean;
}

/** Reaches the rows past the scroll view and its gestures, which are costly to render again. */
const RowsContext = createContext<ChartRowsProps | null>(null);

function Rows(): ReactElement | null {
  const rows = useContext(RowsContext);
  return rows && <ChartRows {...rows} />;
}

const ScrollingChart = memo(function ScrollingChart(props: ScrollingChartProps): ReactElement {
  const { scroller, handlers, gestures, scrolls } = props;
  return (
    <Animated.ScrollView
      ref={scroller.view}
      testID="chart"
      style={StyleSheet.absoluteFill}
      scrollEnabled={scrolls}
      showsVerticalScrollIndicator={false}
      contentInsetAdjustmentBehavior="never"
      scrollsToTop={false}
      {...handlers}
    >
      <GestureDetector gesture={gestures} touchAction={scrolls ? "pan-y" : "none"}>
        <View collapsable={false}>
          <Rows />
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
});

export function StageChart({
  drawing: { rows, ...scrolling },
  gestures,
}: {
  drawing: Drawing;
  gestures: ComposedGesture;
}): ReactElement {
  return (
    <RowsContext value={rows}>
      <ScrollingChart {...scrolling} gestures={gestures} scrolls={rows.layout.columns === 1} />
    </RowsContext>
  );
}
