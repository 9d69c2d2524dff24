import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChartRow } from "@/components/ChartView/ChartRow";
import { useChartWords } from "@/hooks/useChartWords";
import { usePalette } from "@/hooks/usePalette";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts } from "@/lib/layout/measurer";
import { SYMBOL_LEADING, TEXT_LEADING } from "@/lib/layout/proportions";
import type { Row } from "@/lib/layout/rows";
import { GUTTER } from "@/themes/metrics";

const LARGEST = 20;
/** The line is set in the first of these sizes at which it needs one row. At the last it may be cut. */
const SIZES = [LARGEST, 18, 16, 14];

export function firstLineHeight(growth: number): number {
  return Math.ceil(LARGEST * growth * (SYMBOL_LEADING + TEXT_LEADING));
}

interface FirstLineProps {
  songInKey: SongInKey;
  width: number;
  growth: number;
}

/** The first line that this part plays or sings of a song, drawn as its chart draws it. */
export function FirstLine({ songInKey, width: outerWidth, growth }: FirstLineProps): ReactElement {
  const palette = usePalette();
  const words = useChartWords();
  const chart = chartOf(songInKey);
  const first = chart.lines.find(
    ({ kind, segments }) => (kind === "sung" || kind === "bars") && segments.length > 0,
  );
  const opening = { ...chart, lines: first ? [{ ...first, inChorus: false }] : [] };
  const width = outerWidth - 2 * GUTTER;
  let rows: Row[] = [];
  for (const usual of SIZES) {
    const size = Math.round(usual * growth);
    rows = layOutChart(opening, { width, size, words, measurer: bundledFonts }).rows;
    if (rows.length === 1) break;
  }
  const row = rows.find(({ kind }) => kind !== "warning");
  return (
    <View
      testID="segue-line"
      style={[styles.line, { width: outerWidth, height: firstLineHeight(growth) }]}
    >
      {row && (
        <ChartRow row={row} left={0} top={0} width={width} palette={palette} awaitsLayout={false} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { overflow: "hidden" } });
