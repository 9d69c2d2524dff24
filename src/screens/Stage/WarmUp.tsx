import {
  NavigationProvider,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { useNotation } from "@/hooks/useNotation";
import { putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { BLANK_DETAILS, type Song } from "@/lib/model/song";
import { START } from "@/lib/stage/bookmark";
import { Performance } from "./Performance";
import type { StageQueue } from "./set/useStageQueue";

const VISIT = "warm-up";
const LINE = "[G]Lanterns on the wa[C]ter, all the [D/F#]way back [Em7]home\n";
const SONG: Song = {
  ...BLANK_DETAILS,
  id: VISIT,
  title: "Lanterns",
  key: "G",
  tempoBpm: 96,
  body: `{c: Verse}\n${LINE.repeat(4)}\n{soc}\n${LINE.repeat(3)}{eoc}`,
  createdAt: "",
  updatedAt: "",
};

const ignore = (): void => undefined;

const NO_QUEUE: StageQueue = {
  songInKey: null,
  position: null,
  visit: VISIT,
  opensAt: START,
  opensScrolling: false,
  step: ignore,
  jumpTo: ignore,
  request: ignore,
  markBookmark: ignore,
};

/** Its route is never the focused one, so it takes no pedal key and shows no notice. */
function UnseenChart(): ReactElement {
  const { width, height } = Dimensions.get("window");
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const notation = useNotation();
  const [songInKey] = useState(() => putSongInKey(SONG, UNTOUCHED, null, notation));
  return (
    <NavigationProvider route={{ key: VISIT, name: VISIT }} navigation={navigation}>
      <View style={{ width, height }}>
        <Performance
          {...{ songInKey, width, height }}
          queue={NO_QUEUE}
          growth={1}
          onClose={ignore}
        />
      </View>
    </NavigationProvider>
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
