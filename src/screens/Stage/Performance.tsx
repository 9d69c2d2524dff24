import { useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeySum } from "@/components/KeySum";
import { useChartScroll } from "@/hooks/useChartScroll";
import { useNotation } from "@/hooks/useNotation";
import { usePedal } from "@/hooks/usePedal";
import { buildChart } from "@/lib/chart/buildChart";
import type { SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { chordAt, rowOf } from "@/lib/layout/places";
import { UNTOUCHED } from "@/lib/model/perfState";
import { takeBackButton } from "@/services/backButton";
import { lightHaptic } from "@/services/haptics";
import { announce } from "@/stores/notices";
import { usePerfStates } from "@/stores/perfStates";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./Countdown";
import { ProgressLine, PROGRESS_HEIGHT } from "./ProgressLine";
import { SetBar, SET_BAR_HEIGHT } from "./SetBar";
import { StageChart } from "./StageChart";
import { HEADER_HEIGHT, StageHeader } from "./StageHeader";
import { StageSheets, type OpenSheet } from "./StageSheets";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useAutoScroll } from "./useAutoScroll";
import { useChartGestures } from "./useChartGestures";
import { usePaging } from "./usePaging";
import type { Programme } from "./useProgramme";
import { useStageLayout } from "./useStageLayout";
import { resize, useToolbarActions } from "./useToolbarActions";

/** How far from a chord a long press may land, in pixels. */
const FINGER_REACH = 24;

interface PerformanceProps {
  songInKey: SongInKey;
  programme: Programme;
  /** Inside the safe area. */
  width: number;
  height: number;
  onClose: () => void;
}

/** One song on stage. It stays mounted from song to song, so that the next one is drawn at once. */
export function Performance({
  songInKey,
  programme,
  width,
  height,
  onClose,
}: PerformanceProps): ReactElement {
  const { song, keyAndCapo } = songInKey;
  const { show, visit, opensAt } = programme;
  const [toolsShown, setToolsShown] = useState(true);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  /** What the header and the set's bar take. It is measured, since their text may wrap. */
  const [frameHeight, setFrameHeight] = useState(
    HEADER_HEIGHT + PROGRESS_HEIGHT + (show ? SET_BAR_HEIGHT : 0),
  );

  // The toolbar covers nothing. Hiding it adds as much below the chart as it adds to the screen, so
  // the furthest position stays the same and the chart never moves.
  const leastViewport = height - frameHeight - toolbarHeight(width);
  const viewport = toolsShown ? leastViewport : height - frameHeight;

  const notation = useNotation();
  const chart = useMemo(
    () => buildChart(parsedOf(song), song, keyAndCapo, notation),
    [song, keyAndCapo, notation],
  );
  const { layout, fontScale, fitted, toggleFit } = useStageLayout(
    song.id,
    chart,
    width,
    leastViewport,
  );
  const furthest = Math.max(0, layout.height - leastViewport);
  const { scroller, onScroll, drawnAt } = useChartScroll(layout, furthest, {
    subject: visit,
    opensAt,
  });

  const factor = usePerfStates((states) => (states[song.id] ?? UNTOUCHED).scrollSpeedFactor);
  const course = { layout, furthest, visit, durationSec: song.durationSec, factor };
  const { startsAt, toggle, pause, moveTo } = useAutoScroll(scroller, course);
  const { position } = scroller;
  const { turn, marker } = usePaging({
    layout,
    viewport,
    furthest,
    position,
    moveTo,
    onEdge: programme.step,
  });
  usePedal((action) => (action === "scroll" ? toggle() : turn(action === "next" ? 1 : -1)), true);

  const tuning = { ...songInKey, show };
  const actions = useToolbarActions({
    ...tuning,
    fontScale,
    close: onClose,
    open: (name) => setSheet({ name, visit }),
    toggleFit,
    toggleScroll: toggle,
  });
  const gestures = useChartGestures({
    fontScale,
    onTouch: pause,
    onTap: () => setToolsShown(!toolsShown),
    onSwipe: turn,
    onPinch: (scale) => resize(song.id, scale),
    onHold: (x, y) => {
      const symbol = chordAt(layout, x - GUTTER, y, FINGER_REACH);
      if (!symbol) return;
      lightHaptic();
      setSheet({ name: "diagram", visit, chordShapes: symbol.chordShapes });
    },
  });

  // Android's back gesture starts at the screen's edge, where a swipe for a page may start too.
  useEffect(
    () =>
      takeBackButton(() => {
        setToolsShown(true);
        announce((t) => t("stage.useClose"));
      }),
    [],
  );

  return (
    <>
      <StageHeader songInKey={songInKey} onPressKey={actions.openKeys} />
      <KeySum songInKey={songInKey} style={styles.sum} />
      <ProgressLine offset={scroller.offset} furthest={furthest} />
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) =>
          setFrameHeight(Math.round(height - nativeEvent.layout.height))
        }
      >
        <View style={styles.fill}>
          <StageChart
            drawing={{ layout, drawnAt, viewport, height: furthest + viewport }}
            scroller={scroller}
            onScroll={onScroll}
            gestures={gestures}
            {...marker}
          />
          {startsAt !== null && <Countdown key={startsAt} until={startsAt} />}
        </View>
        {toolsShown && (
          <Toolbar
            width={width}
            shift={keyAndCapo.shift}
            capo={keyAndCapo.capo}
            fitted={fitted}
            scrolling={startsAt !== null}
            speed={factor}
            actions={actions}
          />
        )}
      </View>
      {show && <SetBar show={show} onPress={() => setSheet({ name: "order", visit })} />}
      {sheet?.visit === visit && (
        <StageSheets
          sheet={sheet}
          chart={chart}
          tuning={tuning}
          onLine={(line) =>
            moveTo(Math.min(furthest, rowOf(layout, { line, offset: 0 })?.top ?? 0))
          }
          onEntry={programme.jumpTo}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sum: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
