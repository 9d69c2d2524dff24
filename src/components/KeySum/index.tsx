import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { sumOfParts, type Rendition } from "@/lib/setlist/rendition";
import { rememberForSong } from "@/stores/perfStates";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeySumProps {
  rendition: Rendition;
  style?: StyleProp<ViewStyle>;
}

/** Shown only where the song's remembered transpose adds to the entry's key. Reset forgets the transpose. */
export function KeySum({ rendition, style }: KeySumProps): ReactElement | null {
  const { t } = useTranslation();
  const { song, pitch, nameOf } = rendition;
  const sum = sumOfParts(rendition);
  if (!sum || !pitch.override) return null;
  return (
    <View style={[styles.line, style]}>
      <AppText variant="control">{sum}</AppText>
      <Button
        icon="reset"
        style={styles.reset}
        label={t("setlists.entry.resetTo", { key: nameOf(pitch.override) })}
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
