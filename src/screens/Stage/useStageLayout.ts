import { useMemo } from "react";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { fitToScreen } from "@/lib/layout/fitToScreen";
import { layOutChart } from "@/lib/layout/layOutChart";
import { bundledFonts } from "@/lib/layout/measurer";
import { scaleOf, sizeAt } from "@/lib/layout/proportions";
import type { ChartLayout } from "@/lib/layout/rows";
import { announce } from "@/stores/notices";
import { rememberForSong, usePerfStates } from "@/stores/perfStates";
import { useSettings } from "@/stores/settings";
import { GUTTER } from "@/themes/metrics";

interface StageLayout {
  layout: ChartLayout;
  /** The size on screen, fitted or not. */
  fontScale: number;
  fitted: boolean;
  toggleFit: () => void;
}

/** Lays a chart out at its song's own size, or fitted to a screen of this width and height. */
export function useStageLayout(
  songId: string,
  chart: Chart,
  width: number,
  height: number,
): StageLayout {
  const words = useChartWords();
  const usualScale = useSettings((settings) => settings.fontScale);
  const scale = usePerfStates((states) => states[songId]?.fontScale) ?? usualScale;
  const usuallyFits = useSettings((settings) => settings.fitToScreen);
  const wantsFit = usePerfStates((states) => states[songId]?.fitToScreen) ?? usuallyFits;
  const options = useMemo(
    () => ({ width: width - 2 * GUTTER, words, measurer: bundledFonts }),
    [width, words],
  );
  const fit = useMemo(
    () => (wantsFit ? fitToScreen(chart, options, height) : null),
    [wantsFit, chart, options, height],
  );
  const layout = useMemo(
    () => fit ?? layOutChart(chart, { ...options, size: sizeAt(scale) }),
    [fit, chart, options, scale],
  );

  function toggleFit(): void {
    if (fit || fitToScreen(chart, options, height)) rememberForSong(songId, { fitToScreen: !fit });
    else announce((t) => t("stage.size.tooLong"));
  }

  return { layout, fontScale: fit ? scaleOf(fit.size) : scale, fitted: fit !== null, toggleFit };
}
