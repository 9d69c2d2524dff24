import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View, type GestureResponderEvent } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { Song } from "@/lib/model/song";
import { beatsInBar, countInAt, type CountIn } from "@/lib/stage/countIn";
import { corners, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";

const MARK_SIZE = 22;

interface Counting extends CountIn {
  /** By `performance.now()`. */
  startedAt: number;
  /** With Reduce Motion, the beats are only counted. */
  flashes: boolean;
}

function BeatMark(counting: Counting): ReactElement | null {
  const styles = useStyles();
  const { startedAt, flashes } = counting;
  const [elapsed, setElapsed] = useState(0);
  const now = countInAt(counting, elapsed);
  const changesAt = now?.changesAt;

  // Each change is timed from the start, so that late timers do not add up.
  useEffect(() => {
    if (changesAt === undefined) return undefined;
    const timer = setTimeout(
      () => setElapsed(changesAt),
      startedAt + changesAt - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [startedAt, changesAt]);

  if (!now) return null;
  const lit = flashes && now.onBeat;
  return (
    <View testID="beat" style={[styles.mark, lit && styles.lit]}>
      <AppText variant="control" ink={lit ? "page" : "lyric"} allowFontScaling={false}>
        {now.beat}
      </AppText>
    </View>
  );
}

/** A tap counts two bars in, in silence. */
export function Tempo({ song, bpm }: { song: Song; bpm: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [counting, setCounting] = useState<Counting | null>(null);

  async function countIn({ currentTarget }: GestureResponderEvent): Promise<void> {
    // A browser would draw a ring around it at the pedal's next press.
    currentTarget.blur();
    const flashes = !(await AccessibilityInfo.isReduceMotionEnabled());
    const beats = beatsInBar(parsedOf(song).details);
    setCounting({ bpm, beats, flashes, startedAt: performance.now() });
  }

  return (
    <Touchable accessibilityHint={t("timing.countIn")} style={styles.tempo} onPress={countIn}>
      <AppText variant="secondary" ink="aside" maxFontSizeMultiplier={MOST_GROWTH}>
        {t("stage.tempo", { bpm })}
      </AppText>
      <View aria-hidden style={styles.mark}>
        {counting && <BeatMark key={counting.startedAt} {...counting} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  // The target reaches over the line below, and adds nothing to the header's height.
  tempo: {
    height: STAGE_TOUCH_TARGET,
    marginTop: -4,
    paddingTop: 4,
    marginBottom: -20,
    paddingBottom: 20,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  mark: {
    ...corners("round"),
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  lit: { backgroundColor: palette.lyric },
}));
