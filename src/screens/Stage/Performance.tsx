import { useEffect, useEffectEvent, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { KeyDrift } from "@/components/KeyDrift";
import { PassingNotices } from "@/components/ui/NoticeBar";
import { joinFacts } from "@/hooks/setlistWords";
import { useAfterPaint, useFirstFrameDone } from "@/hooks/useAfterPaint";
import { orderInForce, type SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { showsWholeChart } from "@/lib/layout/onScreen";
import { START } from "@/lib/stage/bookmark";
import { timelineOf } from "@/lib/stage/timing/timeline";
import { lightHaptic } from "@/services/haptics";
import { useSettings } from "@/stores/settings";
import { GUTTER } from "@/themes/metrics";
import { Countdown } from "./autoScroll/Countdown";
import { useAutoScroll } from "./autoScroll/useAutoScroll";
import { PAGE_BUTTON_HEIGHT, PageButton } from "./PageButton";
import type { StageQueue } from "./set/useStageQueue";
import { resize, type Size } from "./sizeAndSpeed";
import { mapHeight, SongMap } from "./SongMap";
import { SongSheets } from "./SongSheets";
import { StageChart } from "./StageChart";
import { headerHeight, PlayerNotes, StageHeader } from "./StageHeader";
import { openSheet, toggleAutoScroll, useStage, useVisit } from "./stageStore";
import { Toolbar, toolbarHeight } from "./Toolbar";
import { useChartGestures } from "./useChartGestures";
import { useChartRoom } from "./useChartRoom";
import { useFreshChordNames } from "./useFreshChordNames";
import { sectionAt, usePlayedChart } from "./usePlayedChart";
import { usePlayerMoves } from "./usePlayerMoves";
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
  const hasPageButton = useSettings((settings) => settings.pageButton);
  const low = height < LOW_SCREEN;
  // A song of one section has nowhere to jump to, and so no map.
  const mapRoom = chart.sections.length > 1 ? mapHeight(growth) : 0;
  const mapShown = mapRoom > 0 && !(low && toolbarShown);
  const { heights, outer, inner } = useChartRoom({
    visit,
    height: height - headerHeight(growth) - (hasPageButton ? PAGE_BUTTON_HEIGHT : 0),
    takenInPlay: mapRoom,
    takenWithToolbar: toolbarHeight(width) + (low ? 0 : mapRoom),
    toolbarShown,
  });

  const hasScrolled = useVisit(visit, (state) => state.autoScroll !== "off");
  const view = useStageChart({
    songId: song.id,
    chart,
    width,
    ...heights,
    visit,
    opensAt,
    oneColumn: hasScrolled,
    onJump: (y) => autoScroll.beforeJump(y),
  });
  const { linesOnScreen, fontScale, bookmark } = view;
  useEffect(() => markBookmark(bookmark()), [linesOnScreen, markBookmark, bookmark]);

  const detour = useVisit(visit, (state) => state.detour);
  const order = detour?.order ?? orderInForce(songInKey);
  const played = { song, order, timeline: () => timelineOf(parsedOf(song), order) };
  const { playingHeight } = heights;
  const autoScroll = useAutoScroll(view, played, queue);
  const { turn, jumpToSection } = usePlayerMoves({
    view,
    played,
    autoScroll,
    visit,
    playingHeight,
  });
  const takeDetour = useEffectEvent(jumpToSection);
  useEffect(() => void (detour && takeDetour(detour.section)), [detour]);

  const pressPedal = useStagePedal({
    turnPage: turn,
    changeSong: step,
    toggleScroll: toggleAutoScroll,
    nextStartsScroll: () =>
      useSettings.getState().nextStartsTiming &&
      song.timing !== null &&
      !hasScrolled &&
      bookmark() === START &&
      !showsWholeChart(view.layout, playingHeight),
  });
  const gestures = useChartGestures({
    attached: opened,
    fontScale,
    inColumns: view.inColumns,
    onPinch: (from, wanted) => resize(song.id, from, wanted),
    onSwipe: (direction) => turn(direction) || step(direction),
    onTap: view.openTabsAt,
    onHold: (x, y) => {
      const held = view.chordAt(x, y);
      if (!held) return;
      lightHaptic();
      openSheet({ name: "chord", held });
    },
  });

  return (
    <>
      <StageHeader songInKey={songInKey} alphabet={queue.position?.alphabet} growth={growth} />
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
      {hasPageButton && <PageButton onPress={pressPedal} />}
      <SongSheets
        played={played}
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
