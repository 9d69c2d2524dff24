import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import type { SongInKey } from "@/lib/chart/songInKey";
import { signed } from "@/lib/music/note";
import { corners, GUTTER, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { openKeySheet } from "./stageStore";

export const HEADER_HEIGHT = 58;

interface StageHeaderProps {
  songInKey: SongInKey;
}

const TitleLine = memo(function TitleLine({
  title,
  tempoBpm,
}: Pick<SongInKey["song"], "title" | "tempoBpm">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.titleLine}>
      <AppText
        variant="strong"
        ink="lyric"
        role="heading"
        testID="user-text"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_GROWTH}
        style={styles.title}
      >
        {title}
      </AppText>
      {tempoBpm !== null && (
        <AppText
          variant="secondary"
          ink="aside"
          maxFontSizeMultiplier={MOST_GROWTH}
          style={styles.tempo}
        >
          {t("stage.tempo", { bpm: tempoBpm })}
        </AppText>
      )}
    </View>
  );
});

export const StageHeader = memo(function StageHeader({
  songInKey: { song, keyAndCapo, nameOf },
}: StageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { original, sounding, shift, capo, guessed } = keyAndCapo;
  const key = sounding && nameOf(sounding);
  const from =
    original && shift !== 0 && `${nameOf(original)}${guessed ? "?" : ""} ${signed(shift)}`;
  const caption = from || t(guessed ? "stage.key.guess" : "stage.key.short");
  return (
    <View testID="stage-header" style={styles.header}>
      <View style={styles.lines}>
        <TitleLine title={song.title} tempoBpm={song.tempoBpm} />
        {capo > 0 && (
          <AppText variant="control" ink="chord" maxFontSizeMultiplier={MOST_GROWTH}>
            {key ? t("stage.capo.note", { fret: capo, key }) : t("stage.capo.at", { fret: capo })}
          </AppText>
        )}
      </View>
      {key && (
        <Touchable
          aria-label={t(guessed ? "stage.key.changeGuess" : "stage.key.change", { key })}
          style={styles.key}
          onPress={openKeySheet}
        >
          <AppText variant="heading" ink="chord" maxFontSizeMultiplier={MOST_GROWTH}>
            {key}
          </AppText>
          <AppText variant="caption" ink="aside" maxFontSizeMultiplier={MOST_GROWTH}>
            {caption}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  lines: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flexShrink: 1 },
  tempo: { flexShrink: 0 },
  key: {
    ...corners("medium"),
    minWidth: 64,
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
}));
