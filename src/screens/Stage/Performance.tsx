import { useEffect, useEffectEvent, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { KeyDrift } from "@/components/KeyDrift";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { joinFacts } from "@/hooks/setlistWords";
import { useAfterPaint, useFirstFrameDone } from "@/hooks/useAfterPaint";
import { useFreshChordNames } from "@/hooks/useFreshChordNames";
import type { SongInKey } from "@/lib/chart/songInKey";
import { lightHaptic } from "@/services/haptics";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./Countdown";
import type { StageQueue } from "./set/useStageQueue";
import { resize, useSpeedFactor, type Size } from "./sizeAndSpeed";
import { mapHeight, SongMap } from "./SongMap";
import { SongSheets } from "./SongSheets";
import { StageChart } from "./StageChart";
import { headerHeight, PlayerNotes, StageHeader } from "./StageHeader";
import { openSheet, toggleAutoScroll, useStage, useVisit } from "./stageStore";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useAutoScroll } from "./useAutoScroll";
import { useChartGestures } from "./useChartGestures";
import { useChartRoom } from "./useChartRoom";
import { sectionAt, usePlayedChart } from "./usePlayedChart";
import { useStageChart } from "./useStageChart";
import { useStagePedal } from "./useStagePedal";

/** A phone on its side has no room for the map beside the toolbar, or for a long note. */
const LOW_SCREEN = 400;

/** One element, so that it is not rendered again with the chart. */
const NOTICES = <PassingNotices />;

interface PerformanceProps extends Size {
  songInKey: SongInKey;
  queue: StageQueue;
  /** How much larger than usual the text around the chart is. */
  growth: number;
  onClose: () => void;
}

/** One song on stage. It stays mounted from song to song, so that the next one is drawn at once. */
export function Performance(props: PerformanceProps): ReactElement {
  const { songInKey, queue, width, height, growth, onClose } = props;
  const { song, entry } = songInKey;
  const { visit, opensAt, step, markBookmark } = queue;
  const target = { songInKey, setlistId: queue.position?.setlist.id ?? null };
  const chart = usePlayedChart(songInKey, visit);
  useFreshChordNames(songInKey);
  const notes = joinFacts(song.note, entry?.note);

  // The chart is painted first. The toolbar's numbers follow it, and so do the toolbar's buttons and
  // the map when the stage opens.
  const opened = useFirstFrameDone();
  const painted = useAfterPaint(songInKey);
  const latestTarget = useLatestCallback(() => target);

  const toolbarShown = useStage((state) => state.toolbarShown);
  const low = height < LOW_SCREEN;
  // A song of one section has nowhere to jump to, and so no map.
  const mapRoom = chart.sections.length > 1 ? mapHeight(growth) : 0;
  const mapShown = mapRoom > 0 && !(low && toolbarShown);
  const { heights, outer, inner } = useChartRoom({
    visit,
    height: height - headerHeight(growth),
    takenInPlay: mapRoom,
    takenWithToolbar: toolbarHeight(width) + (low ? 0 : mapRoom),
    toolbarShown,
  });

  const view = useStageChart({
    songId: song.id,
    chart,
    width,
    ...heights,
    visit,
    opensAt,
    oneColumn: useVisit(visit, ({ autoScroll }) => autoScroll !== "off"),
    onJump: (y) => scrollOnFrom(y),
  });
  const { layout, furthest, linesOnScreen, fontScale, bookmark } = view;
  const speedFactor = useSpeedFactor(song.id);
  const { durationSec } = song;
  const scrollOnFrom = useAutoScroll(view.scroller, {
    layout,
    furthest,
    visit,
    durationSec,
    speedFactor,
  });
  useEffect(() => markBookmark(bookmark()), [linesOnScreen, markBookmark, bookmark]);

  // The first section's place is the very top, with whatever is written before it.
  const jumpToSection = useLatestCallback((index: number) =>
    view.jumpToLine(index === 0 ? 0 : (chart.sections[index]?.firstLine ?? 0)),
  );
  const detour = useVisit(visit, (state) => state.detour);
  const takeDetour = useEffectEvent(jumpToSection);
  useEffect(() => void (detour && takeDetour(detour.section)), [detour]);

  useStagePedal({ turnPage: view.turn, changeSong: step, toggleScroll: toggleAutoScroll });
  const gestures = useChartGestures({
    attached: opened,
    fontScale,
    inColumns: view.inColumns,
    onPinch: (from, wanted) => resize(song.id, from, wanted),
    onSwipe: (direction) => view.turn(direction) || step(direction),
    onHold: (x, y) => {
      const held = view.chordAt(x, y);
      if (!held) return;
      lightHaptic();
      openSheet({ name: "chord", held });
    },
  });

  return (
    <>
      <StageHeader songInKey={songInKey} growth={growth} />
      {notes !== "" && <PlayerNotes text={notes} growth={growth} mostLines={low ? 1 : 4} />}
      {songInKey.keyAndCapo.driftedFrom && <KeyDrift {...target} style={styles.drift} />}
      <View style={styles.fill} {...outer}>
        {mapShown && !painted && <View style={{ height: mapRoom }} />}
        {mapShown && painted && (
          <SongMap
            sections={chart.sections}
            firstLit={sectionAt(chart, linesOnScreen.first)}
            lastLit={sectionAt(chart, linesOnScreen.last)}
            width={width}
            growth={growth}
            onJump={jumpToSection}
          />
        )}
        <View style={styles.fill} {...inner}>
          <StageChart drawing={view.drawing} gestures={gestures} />
          <Countdown />
        </View>
        {NOTICES}
        {toolbarShown && !opened && (
          <View role="toolbar" style={{ height: toolbarHeight(width) }} />
        )}
        {toolbarShown && opened && (
          <Toolbar
            songInKey={painted?.song.id === song.id ? painted : songInKey}
            target={latestTarget}
            width={width}
            fontScale={fontScale}
            fitted={view.fitted}
            toggleFit={view.toggleFit}
            onClose={onClose}
          />
        )}
      </View>
      <SongSheets
        visit={visit}
        chart={chart}
        target={target}
        bookmark={bookmark}
        onJump={jumpToSection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  drift: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
