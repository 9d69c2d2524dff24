import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { sumOfParts, type SongInKey } from "@/lib/chart/songInKey";
import { rememberForSong } from "@/stores/perfStates";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeySumProps {
  songInKey: SongInKey;
  style?: StyleProp<ViewStyle>;
}

/** Shown only where the song's remembered transpose adds to the entry's key. Reset forgets the transpose. */
export function KeySum({ songInKey, style }: KeySumProps): ReactElement | null {
  const { t } = useTranslation();
  const { song, keyAndCapo, nameOf } = songInKey;
  const sum = sumOfParts(songInKey);
  if (!sum || !keyAndCapo.override) return null;
  return (
    <View style={[styles.line, style]}>
      <AppText variant="control">{sum}</AppText>
      <Button
        icon="reset"
        style={styles.reset}
        label={t("setlists.entry.resetTo", { key: nameOf(keyAndCapo.override) })}
        onPress={() => rememberForSong(song.id, { transpose: 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  reset: { minHeight: STAGE_TOUCH_TARGET },
});
