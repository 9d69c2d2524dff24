import { useEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeySum } from "@/components/KeySum";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { useChartScroll } from "@/hooks/useChartScroll";
import { usePedal } from "@/hooks/usePedal";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { chordAt, rowOf } from "@/lib/layout/places";
import { takeBackButton } from "@/services/backButton";
import { lightHaptic } from "@/services/haptics";
import { announce } from "@/stores/notices";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./Countdown";
import { ProgressLine, PROGRESS_HEIGHT } from "./ProgressLine";
import { SetBar, SET_BAR_HEIGHT } from "./SetBar";
import { resize, useSpeedFactor } from "./sizeAndSpeed";
import { StageChart } from "./StageChart";
import { HEADER_HEIGHT, StageHeader } from "./StageHeader";
import { StageSheets } from "./StageSheets";
import { openSheet, showToolbar, toggleAutoScroll, useStage } from "./stageStore";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useAutoScroll } from "./useAutoScroll";
import { useChartGestures } from "./useChartGestures";
import { usePaging } from "./usePaging";
import type { Programme } from "./useProgramme";
import { useStageLayout } from "./useStageLayout";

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
  const { song } = songInKey;
  const { show, visit, opensAt } = programme;
  const toolsShown = useStage((state) => state.toolbarShown);
  /** What the header and the set's bar take. It is measured, since their text may wrap. */
  const [frameHeight, setFrameHeight] = useState(
    HEADER_HEIGHT + PROGRESS_HEIGHT + (show ? SET_BAR_HEIGHT : 0),
  );

  // The toolbar covers nothing. Hiding it adds as much below the chart as it adds to the screen, so
  // the furthest position stays the same and the chart never moves.
  const leastViewport = height - frameHeight - toolbarHeight(width);
  const viewport = toolsShown ? leastViewport : height - frameHeight;

  const chart = useMemo(() => chartOf(songInKey), [songInKey]);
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

  const speedFactor = useSpeedFactor(song.id);
  const moveTo = useAutoScroll(scroller, {
    layout,
    furthest,
    visit,
    durationSec: song.durationSec,
    speedFactor,
  });
  const { position } = scroller;
  const { turn, marker } = usePaging({
    layout,
    viewport,
    furthest,
    position,
    moveTo,
    onEdge: programme.step,
  });
  usePedal(
    (action) => (action === "scroll" ? toggleAutoScroll() : turn(action === "next" ? 1 : -1)),
    true,
  );

  const tuning = { ...songInKey, show };
  const gestures = useChartGestures({
    fontScale,
    onSwipe: turn,
    onPinch: (from, wanted) => resize(song.id, from, wanted),
    onHold: (x, y) => {
      const symbol = chordAt(layout, x - GUTTER, y, FINGER_REACH);
      if (!symbol) return;
      lightHaptic();
      openSheet({ name: "diagram", chordShapes: symbol.chordShapes });
    },
  });

  // Android's back gesture starts at the screen's edge, where a swipe for a page may start too.
  useEffect(
    () =>
      takeBackButton(() => {
        showToolbar(true);
        announce((t) => t("stage.useClose"));
      }),
    [],
  );

  return (
    <>
      <StageHeader songInKey={songInKey} />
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
          <Countdown />
        </View>
        <PassingNotices />
        {toolsShown && (
          <Toolbar
            width={width}
            songInKey={tuning}
            fontScale={fontScale}
            fitted={fitted}
            toggleFit={toggleFit}
            onClose={onClose}
          />
        )}
      </View>
      {show && <SetBar show={show} onPress={() => openSheet({ name: "runningOrder" })} />}
      <StageSheets
        visit={visit}
        chart={chart}
        tuning={tuning}
        onLine={(line) => moveTo(Math.min(furthest, rowOf(layout, { line, offset: 0 })?.top ?? 0))}
        onEntry={programme.jumpTo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sum: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
