import { useState, type ReactElement } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { useNotation } from "@/hooks/useNotation";
import { putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { BLANK_DETAILS, type Song } from "@/lib/model/song";
import { START } from "@/lib/stage/bookmark";
import { StageChart } from "./StageChart";
import { StageHeader } from "./StageHeader";
import { useChartGestures } from "./useChartGestures";
import { useChartRoom } from "./useChartRoom";
import { usePlayedChart } from "./usePlayedChart";
import { useStageChart } from "./useStageChart";

const VISIT = "warm-up";
const LINE = "[G]Lanterns on the wa[C]ter, all the [D/F#]way back [Em7]home\n";
const SONG: Song = {
  ...BLANK_DETAILS,
  id: VISIT,
  title: "Lanterns",
  body: `Verse 1:\n${LINE.repeat(3)}\n{soc}\n${LINE.repeat(3)}{eoc}`,
  createdAt: "",
  updatedAt: "",
};

const ignore = (): void => undefined;

function UnseenChart(): ReactElement {
  const { width, height } = Dimensions.get("window");
  const notation = useNotation();
  const [songInKey] = useState(() => putSongInKey(SONG, UNTOUCHED, null, notation));
  const { heights, outer } = useChartRoom({
    visit: VISIT,
    height,
    takenInPlay: 0,
    takenWithToolbar: 0,
    toolbarShown: false,
  });
  const { drawing, fontScale, inColumns, openTabsAt } = useStageChart({
    ...heights,
    songId: SONG.id,
    chart: usePlayedChart(songInKey, VISIT),
    width,
    visit: VISIT,
    opensAt: START,
    oneColumn: true,
    onJump: ignore,
  });
  const touches = { onPinch: ignore, onHold: ignore, onSwipe: ignore, onTap: openTabsAt };
  const gestures = useChartGestures({ attached: false, fontScale, inColumns, ...touches });
  return (
    <View ref={outer.ref} style={{ width, height }}>
      <StageHeader songInKey={songInKey} alphabet={undefined} growth={1} />
      <StageChart drawing={drawing} gestures={gestures} />
    </View>
  );
}

/**
 * Draws a small chart and removes it before it is painted. Modules run on first use, so this spares
 * the first song after a start that wait. Mount it once the first screen is at rest.
 */
export function StageWarmUp(): ReactElement | null {
  const [done, setDone] = useState(false);
  return done ? null : (
    <View ref={() => setDone(true)} aria-hidden style={styles.unseen}>
      <UnseenChart />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
