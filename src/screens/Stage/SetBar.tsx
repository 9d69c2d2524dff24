import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { useSong } from "@/hooks/useSong";
import { useEntrySong } from "@/hooks/useSongInKey";
import { songEntries } from "@/lib/model/setlist";
import { GUTTER, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { describeKeyAndCapo } from "./describeKeyAndCapo";
import type { Show } from "./useProgramme";

export const SET_BAR_HEIGHT = STAGE_TOUCH_TARGET;

/** The place in the set and the song that comes next. A tap opens the running order. */
export function SetBar({ show, onPress }: { show: Show; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setlist, index, over } = show;
  const next = over ? undefined : songEntries(setlist.entries)[index + 1];
  const { title, songInKey } = useEntrySong(next ?? null);
  // Like the next song, the one before is read ahead of the pedal.
  useSong(songEntries(setlist.entries)[index - 1]?.songId);
  const ink = over ? "page" : "lyric";
  const ending = t(over ? "stage.set.over" : "stage.set.last");
  return (
    <Touchable
      testID="set-bar"
      accessibilityHint={t("setlists.runningOrder")}
      style={[styles.bar, over && styles.over]}
      onPress={onPress}
    >
      <AppText variant="strong" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
        {t("stage.set.place", { place: index + 1, total: setlist.entries.length })}
      </AppText>
      <View aria-live="polite" style={styles.next}>
        <AppText
          variant="control"
          ink={ink}
          testID={next && "user-text"}
          numberOfLines={next && 1}
          maxFontSizeMultiplier={MOST_GROWTH}
        >
          {next ? t("stage.set.next", { title: title ?? t("setlists.entry.missing") }) : ending}
        </AppText>
        {next && (
          <AppText variant="control" ink="chord" maxFontSizeMultiplier={MOST_GROWTH}>
            {describeKeyAndCapo(songInKey, t) || " "}
          </AppText>
        )}
      </View>
      <Icon name="up" ink={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: SET_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
  over: { backgroundColor: palette.chord },
  next: { flex: 1 },
}));
