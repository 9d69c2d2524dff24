import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useChartScroll } from "@/hooks/useChartScroll";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts } from "@/lib/layout/measurer";
import { sizeAt } from "@/lib/layout/proportions";
import { GUTTER } from "@/themes/metrics";
import { ChartRows } from "./ChartRows";

interface ChartViewProps {
  chart: Chart;
  fontScale: number;
}

interface Box {
  width: number;
  height: number;
}

function MeasuredChart({ chart, fontScale, width, height }: ChartViewProps & Box): ReactElement {
  const words = useChartWords();
  const layout = useMemo(
    () =>
      layOutChart(chart, {
        width: width - 2 * GUTTER,
        size: sizeAt(fontScale),
        words,
        measurer: bundledFonts,
      }),
    [chart, width, fontScale, words],
  );
  const { scroller, onScroll, drawnAt } = useChartScroll(
    layout,
    Math.max(0, layout.height - height),
  );
  return (
    <Animated.ScrollView
      ref={scroller.view}
      testID="chart"
      nestedScrollEnabled
      onScroll={onScroll}
      style={StyleSheet.absoluteFill}
    >
      <View style={{ height: layout.height }}>
        <ChartRows layout={layout} drawnAt={drawnAt} viewport={height} />
      </View>
    </Animated.ScrollView>
  );
}

/** A chart with no controls, drawn as the stage draws it. It scrolls in the box that `style` gives it. */
export function ChartView({
  style,
  ...chart
}: ChartViewProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const [box, setBox] = useState<Box | null>(null);
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another has no size on the web.
        if (layout.width > 4 * GUTTER) setBox({ width: layout.width, height: layout.height });
      }}
    >
      {box && <MeasuredChart {...chart} {...box} />}
    </View>
  );
}
