import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useChartScroll } from "@/hooks/useChartScroll";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { rowIndexOf, startOfLine } from "@/lib/layout/findRows";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts } from "@/lib/layout/measurer";
import { sizeAt } from "@/lib/layout/proportions";
import { bottomOf, type LayoutOptions } from "@/lib/layout/rows";
import { GUTTER } from "@/themes/metrics";
import { ChartRows } from "./ChartRows";

interface ChartViewProps {
  chart: Chart;
  fontScale: number;
  /** An index into `chart.lines`. That line is marked, and kept in view. */
  line?: number | null;
}

interface Box {
  width: number;
  height: number;
}

function MeasuredChart(props: ChartViewProps & Box): ReactElement {
  const { chart, fontScale, line = null, width, height } = props;
  const words = useChartWords();
  const options = useMemo<LayoutOptions>(
    () => ({
      width: width - 2 * GUTTER,
      size: sizeAt(fontScale),
      words,
      measurer: bundledFonts,
      wrappedLines: new Map(),
    }),
    [width, fontScale, words],
  );
  const layout = useMemo(() => layOutChart(chart, options), [chart, options]);
  const { scroller, handlers, jumpTo, furthest, top } = useChartScroll(layout, height);
  const marker = useMemo(() => (line === null ? null : startOfLine(line)), [line]);

  const showLine = useEffectEvent(() => {
    const first = marker && layout.rows[rowIndexOf(layout, marker)];
    const last = first && layout.rows[rowIndexOf(layout, { line: first.line, offset: Infinity })];
    const y = scroller.position();
    if (!first || !last || (first.top >= y && bottomOf(last) <= y + height)) return;
    const above = Math.max(0, (height - (bottomOf(last) - first.top)) / 2);
    jumpTo(Math.max(0, Math.min(furthest, first.top - above)));
  });
  useEffect(() => showLine(), [marker, layout, height]);

  return (
    <Animated.ScrollView
      ref={scroller.view}
      testID="chart"
      nestedScrollEnabled
      style={StyleSheet.absoluteFill}
      {...handlers}
    >
      <ChartRows {...{ layout, chart, top, height, furthest, marker }} wholeRowsOnly={false} />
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
    <View style={style}>
      <View
        style={styles.inside}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another has no size on the web.
          if (layout.width > 4 * GUTTER) setBox({ width: layout.width, height: layout.height });
        }}
      >
        {box && <MeasuredChart {...chart} {...box} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ inside: { flex: 1 } });
