import { memo, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { themedStyles } from "@/hooks/usePalette";
import { corners, GUTTER, MOST_GROWTH } from "@/themes/metrics";
import { useStage } from "../stageStore";

function Seconds({ until }: { until: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [now, setNow] = useState(() => performance.now());
  const left = until - now;

  useEffect(() => {
    if (left <= 0) return undefined;
    const timer = setTimeout(() => setNow(performance.now()), left % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [left]);

  if (left <= 0) return null;
  return (
    <View role="timer" style={styles.badge}>
      <AppText variant="heading" ink="page" maxFontSizeMultiplier={MOST_GROWTH}>
        {t("stage.countdown", { seconds: Math.ceil(left / 1000) })}
      </AppText>
    </View>
  );
}

/** The seconds left of the lead-in. It sits at the foot of the screen, away from the first lines. */
export const Countdown = memo(function Countdown(): ReactElement | null {
  const until = useStage((state) => state.countdownEndsAt);
  return until === null ? null : <Seconds key={until} until={until} />;
});

const useStyles = themedStyles((palette) => ({
  badge: {
    ...corners("round"),
    position: "absolute",
    right: GUTTER,
    bottom: 12,
    paddingHorizontal: 18,
    paddingVertical: 8,
    backgroundColor: palette.lyric,
    pointerEvents: "none",
  },
}));
