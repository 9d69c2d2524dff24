import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyDrift } from "@/components/KeyDrift";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { joinFacts } from "@/hooks/setlistWords";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { lightHaptic } from "@/services/haptics";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./Countdown";
import { ProgressLine, PROGRESS_HEIGHT } from "./ProgressLine";
import type { StageQueue } from "./set/useStageQueue";
import { resize, useSpeedFactor } from "./sizeAndSpeed";
import { SongSheets } from "./SongSheets";
import { StageChart } from "./StageChart";
import { headerHeight, PlayerNotes, StageHeader } from "./StageHeader";
import { openSheet, toggleAutoScroll, useStage, useVisit } from "./stageStore";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useAutoScroll } from "./useAutoScroll";
import { useChartGestures } from "./useChartGestures";
import { useStageChart } from "./useStageChart";
import { useStagePedal } from "./useStagePedal";

interface PerformanceProps {
  songInKey: SongInKey;
  queue: StageQueue;
  width: number;
  height: number;
  growth: number;
  onClose: () => void;
}

/** One song on stage. It stays mounted from song to song, so that the next one is drawn at once. */
export function Performance(props: PerformanceProps): ReactElement {
  const { songInKey, queue, width, height, growth, onClose } = props;
  const { song, entry } = songInKey;
  const { visit, opensAt, step } = queue;
  const target = { songInKey, setlistId: queue.position?.setlist.id ?? null };
  const toolsShown = useStage((state) => state.toolbarShown);
  const notes = joinFacts(song.note, entry?.note);
  const [taken, setTaken] = useState(0);
  const room = height - headerHeight(growth) - PROGRESS_HEIGHT;
  const leastViewport = room - taken - toolbarHeight(width);
  const viewport = toolsShown ? leastViewport : room - taken;

  const chart = useMemo(() => chartOf(songInKey), [songInKey]);
  const oneColumn = useVisit(visit, ({ autoScroll }) => autoScroll !== "off");
  const view = useStageChart({
    songId: song.id,
    chart,
    width,
    height: viewport,
    leastHeight: leastViewport,
    visit,
    opensAt,
    oneColumn,
    onJump: (y) => carryOnFrom(y),
  });
  const { layout, furthest, scroller, fontScale, fitted, toggleFit, turn: turnPage } = view;

  const speedFactor = useSpeedFactor(song.id);
  const carryOnFrom = useAutoScroll(scroller, {
    layout,
    furthest,
    visit,
    durationSec: song.durationSec,
    speedFactor,
  });
  useStagePedal({ turnPage, changeSong: step, toggleScroll: toggleAutoScroll });

  const gestures = useChartGestures({
    fontScale,
    onSwipe: (direction) => turnPage(direction) || step(direction),
    onPinch: (from, wanted) => resize(song.id, from, wanted),
    onHold: (x, y) => {
      const symbol = view.chordAt(x, y)?.symbol;
      if (!symbol) return;
      lightHaptic();
      openSheet({ name: "diagram", chordShapes: symbol.chordShapes });
    },
  });

  return (
    <>
      <StageHeader songInKey={songInKey} growth={growth} />
      {notes !== "" && <PlayerNotes text={notes} growth={growth} mostLines={3} />}
      <KeyDrift {...target} style={styles.sum} />
      <ProgressLine offset={scroller.offset} furthest={furthest} />
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) =>
          setTaken(Math.round(viewport + taken - nativeEvent.layout.height))
        }
      >
        <StageChart drawing={view.drawing} gestures={gestures} />
        <Countdown />
      </View>
      <PassingNotices />
      {toolsShown && (
        <Toolbar
          width={width}
          target={target}
          fontScale={fontScale}
          fitted={fitted}
          toggleFit={toggleFit}
          onClose={onClose}
        />
      )}
      <SongSheets visit={visit} chart={chart} target={target} onLine={view.jumpToLine} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sum: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
