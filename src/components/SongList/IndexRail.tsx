import { memo, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useLanguage } from "@/hooks/useLanguage";
import { themedStyles } from "@/hooks/usePalette";
import { initialsOf } from "@/lib/language/initials";
import { clamp } from "@/lib/model/song";
import { lightHaptic } from "@/services/haptics";
import type { SongSummary } from "@/stores/songs";
import { corners, TOUCH_TARGET } from "@/themes/metrics";

export const RAIL_WIDTH = TOUCH_TARGET;
const LETTER_HEIGHT = { min: 14, max: 24 };
const BUBBLE_SIZE = 56;

interface IndexRailProps {
  /** Sorted by title. */
  songs: SongSummary[];
  onJump: (index: number) => void;
}

/** The list's initials down its edge. A finger taps one, or slides along them. */
export const IndexRail = memo(function IndexRail({ songs, onJump }: IndexRailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const initials = useMemo(
    () =>
      initialsOf(
        songs.map(({ title }) => title),
        language,
      ),
    [songs, language],
  );
  const [height, setHeight] = useState(0);
  const [place, setPlace] = useState(0);
  const [touched, setTouched] = useState(false);
  const topOnPage = useRef(0);
  const step = Math.min(LETTER_HEIGHT.max, height / (initials.length + 1));
  const margin = (height - step * initials.length) / 2;
  const middleOf = (at: number): number => margin + (at + 0.5) * step;
  // A short rail draws only every second or third letter. A finger still reaches them all.
  const drawnEvery = Math.ceil(LETTER_HEIGHT.min / step);

  function goTo(wanted: number): void {
    const next = clamp(wanted, { min: 0, max: initials.length - 1 });
    if (touched && next === place) return;
    lightHaptic();
    setPlace(next);
    onJump(initials[next]?.index ?? 0);
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    goTo(Math.floor((nativeEvent.pageY - topOnPage.current - margin) / step));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("songs.index")}
      aria-valuetext={initials[place]?.letter}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        goTo(place + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      style={styles.rail}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        topOnPage.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
        setTouched(true);
        follow(event);
      }}
      onResponderMove={follow}
      onResponderRelease={() => setTouched(false)}
      onResponderTerminate={() => setTouched(false)}
    >
      {height > 0 &&
        initials.map(
          ({ letter }, at) =>
            at % drawnEvery === 0 && (
              <AppText
                key={letter}
                variant="caption"
                ink={touched && at === place ? "ink" : "faintInk"}
                allowFontScaling={false}
                style={[styles.letter, { top: middleOf(at) - LETTER_HEIGHT.min / 2 }]}
              >
                {letter}
              </AppText>
            ),
        )}
      {touched && (
        <View style={[styles.bubble, { top: Math.max(0, middleOf(place) - BUBBLE_SIZE) }]}>
          <AppText variant="heading" ink="reversedInk" allowFontScaling={false}>
            {initials[place]?.letter}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  rail: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: RAIL_WIDTH,
    // The rail itself takes every touch, so that a touch's place is measured from its top.
    pointerEvents: "box-only",
    // For browsers, which would otherwise scroll the page or select the letters under a sliding finger.
    touchAction: "none",
    userSelect: "none",
    cursor: "pointer",
  },
  letter: { position: "absolute", width: RAIL_WIDTH, fontSize: 12, textAlign: "center" },
  bubble: {
    ...corners("round"),
    position: "absolute",
    right: RAIL_WIDTH + 12,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.ink,
  },
}));
