import { startTransition, useEffect, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";
import { afterPaint } from "@/hooks/useAfterPaint";
import { useChartWords } from "@/hooks/useChartWords";
import type { Chart } from "@/lib/chart/chart";
import { textOf } from "@/lib/chordpro/lines";
import { findFit, layOutFitted, SMALLEST_KEPT } from "@/lib/layout/fit";
import { layOutForScreen } from "@/lib/layout/layOutForScreen";
import { bundledFonts } from "@/lib/layout/measurer";
import { scaleOf, sizeAt } from "@/lib/layout/proportions";
import type { ChartLayout } from "@/lib/layout/rows";
import { announce } from "@/stores/notices";
import { rememberForSong, usePerfStates } from "@/stores/perfStates";
import { useSettings } from "@/stores/settings";
import { GUTTER } from "@/themes/metrics";
import type { ChartHeights } from "./useChartRoom";

/** Laying out more lines than this would hold up a second tap, so it waits until the taps have ended. */
const LONG_CHART_LINES = 500;
const TAPS_END_MS = 500;

export interface ChartOnStage extends ChartHeights {
  songId: string;
  /** When it changes, the chart opens afresh. */
  visit: string;
  chart: Chart;
  width: number;
  /** Auto-scroll needs one column, unless Fit shows the whole song. */
  oneColumn: boolean;
}

export interface StageLayout {
  layout: ChartLayout;
  /** The size on screen, fitted or not. */
  fontScale: number;
  fitted: boolean;
  toggleFit: () => void;
}

/** A new song at once, but a change of key only later, since the rows on screen can be set without it. */
function useChartToLayOut(chart: Chart): Chart {
  const [earlier, setEarlier] = useState(chart);
  useEffect(() => {
    const follow = (): void => startTransition(() => setEarlier(chart));
    if (chart.lines.length <= LONG_CHART_LINES) return afterPaint(follow);
    const timer = setTimeout(follow, TAPS_END_MS);
    return () => clearTimeout(timer);
  }, [chart]);
  return earlier.lines === chart.lines ? earlier : chart;
}

/** The chart as it was when `occasion` last changed. */
function useChartAsOf(chart: Chart, occasion: string): Chart {
  const [kept, setKept] = useState({ chart, occasion });
  if (kept.occasion === occasion) return kept.chart;
  setKept({ chart, occasion });
  return chart;
}

/** How much a chart shows, in characters and chords. A new key or a changed chord leaves it the same. */
function lengthOf(lines: Chart["lines"]): number {
  return lines.reduce(
    (length, { segments }) => length + segments.length + textOf(segments).length,
    0,
  );
}

/** Lays a chart out at its song's own size, or fitted to the screen. */
export function useStageLayout(stage: ChartOnStage): StageLayout {
  const { songId, visit, width, leastHeight, playingHeight, openingHeight } = stage;
  const chart = useChartToLayOut(stage.chart);
  const words = useChartWords();
  const usualScale = useSettings((settings) => settings.fontScale);
  const scale = usePerfStates((states) => states[songId]?.fontScale) ?? usualScale;
  const usuallyFits = useSettings((settings) => settings.fitToScreen);
  const ownFit = usePerfStates((states) => states[songId]?.fitToScreen);
  const wantsFit = ownFit ?? usuallyFits;
  const alwaysOneColumn = useSettings((settings) => settings.oneColumn);
  const screen = useMemo(
    () => ({
      width: width - 2 * GUTTER,
      oneColumn: alwaysOneColumn,
      words,
      measurer: bundledFonts,
    }),
    [width, alwaysOneColumn, words],
  );

  // Fit is worked out once, and again only for another screen or when the player changes what is shown.
  const length = useMemo(() => wantsFit && lengthOf(chart.lines), [wantsFit, chart.lines]);
  const opened = useChartAsOf(
    chart,
    wantsFit ? `${visit} ${width} ${openingHeight} ${length}` : "",
  );
  const smallest = ownFit ? SMALLEST_KEPT : undefined;
  const fit = useMemo(
    () => (wantsFit ? findFit(opened, { ...screen, height: openingHeight }, smallest) : null),
    [wantsFit, opened, screen, openingHeight, smallest],
  );
  // The toolbar and notices change neither the size nor the number of columns.
  const oneColumn = alwaysOneColumn || stage.oneColumn;
  const layout = useMemo(
    () =>
      fit
        ? layOutFitted(chart, { ...screen, height: playingHeight }, fit)
        : layOutForScreen(chart, { ...screen, height: leastHeight, oneColumn }, sizeAt(scale)),
    [fit, chart, screen, playingHeight, leastHeight, oneColumn, scale],
  );

  const toggleFit = useLatestCallback(() => {
    if (fit || findFit(chart, { ...screen, height: openingHeight })) {
      rememberForSong(songId, { fitToScreen: !fit });
    } else announce((t) => t("chart.tooLongToFit"));
  });

  const fontScale = layout.size === sizeAt(scale) ? scale : scaleOf(layout.size);
  return { layout, fontScale, fitted: fit !== null, toggleFit };
}
