import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { signed } from "@/lib/stage/signed";
import { rememberForSong } from "@/stores/perfStates";
import { GUTTER, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { MOST_GROWTH } from "./StageHeader";
import type { NamedPitch } from "./usePitch";

/** Where a setlist's key and the song's own transpose both apply: their sum, and a tap to reset. */
export const SumStrip = memo(function SumStrip({
  songId,
  pitch: { override, remembered, sounding },
  nameOf,
}: NamedPitch & { songId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!override || !sounding || remembered === 0) return null;
  return (
    <Touchable style={styles.strip} onPress={() => rememberForSong(songId, { transpose: 0 })}>
      <AppText variant="control" ink="chord" maxFontSizeMultiplier={MOST_GROWTH}>
        {t("stage.key.sum", {
          override: nameOf(override),
          steps: signed(remembered),
          key: nameOf(sounding),
        })}
      </AppText>
      <Icon name="reset" size={18} ink="lyric" />
      <AppText
        variant="control"
        ink="lyric"
        maxFontSizeMultiplier={MOST_GROWTH}
        style={styles.reset}
      >
        {t("setlists.entry.resetTo", { key: nameOf(override) })}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: {
    minHeight: STAGE_TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  reset: { flexShrink: 1 },
});
