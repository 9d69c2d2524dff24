import { useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyDrift } from "@/components/KeyDrift";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { joinFacts } from "@/hooks/setlistWords";
import { useChartScroll } from "@/hooks/useChartScroll";
import { chartOf, type SongInKey } from "@/lib/chart/songInKey";
import { chordAt, rowOf } from "@/lib/layout/places";
import { lightHaptic } from "@/services/haptics";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./Countdown";
import { ProgressLine, PROGRESS_HEIGHT } from "./ProgressLine";
import type { StageQueue } from "./set/useStageQueue";
import { resize, useSpeedFactor } from "./sizeAndSpeed";
import { SongSheets } from "./SongSheets";
import { StageChart } from "./StageChart";
import { headerHeight, PlayerNotes, StageHeader } from "./StageHeader";
import { openSheet, toggleAutoScroll, useStage } from "./stageStore";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useAutoScroll } from "./useAutoScroll";
import { useChartGestures } from "./useChartGestures";
import { usePaging } from "./usePaging";
import { useStageLayout } from "./useStageLayout";
import { useStagePedal } from "./useStagePedal";

/** How far from a chord a long press may land, in pixels. */
const FINGER_REACH = 24;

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
  const atEdge = useRef(false);
  const { turn, marker } = usePaging({
    layout,
    viewport,
    furthest,
    position,
    moveTo,
    onEdge: () => void (atEdge.current = true),
  });
  function turnPage(direction: 1 | -1): boolean {
    atEdge.current = false;
    turn(direction);
    return !atEdge.current;
  }
  useStagePedal({ turnPage, changeSong: step, toggleScroll: toggleAutoScroll });

  const gestures = useChartGestures({
    fontScale,
    onSwipe: (direction) => turnPage(direction) || step(direction),
    onPinch: (from, wanted) => resize(song.id, from, wanted),
    onHold: (x, y) => {
      const symbol = chordAt(layout, x - GUTTER, y, FINGER_REACH);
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
          target={target}
          fontScale={fontScale}
          fitted={fitted}
          toggleFit={toggleFit}
          onClose={onClose}
        />
      )}
      <SongSheets
        visit={visit}
        chart={chart}
        target={target}
        onLine={(line) => moveTo(Math.min(furthest, rowOf(layout, { line, offset: 0 })?.top ?? 0))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sum: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
