import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { pickKey, type KeyTarget } from "@/actions/changeKey";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { distance } from "@/lib/chart/keyAndCapo";
import { keyName, type Key } from "@/lib/music/key";
import { signed } from "@/lib/music/note";
import type { Alphabet } from "@/lib/music/writeNote";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface KeyDriftProps extends KeyTarget {
  listAlphabet?: Alphabet;
  style?: StyleProp<ViewStyle>;
}

/** "B +2 → C♯", where a transpose of the song has moved an entry from its picked key. Else nothing. */
export function KeyDrift({ listAlphabet, style, ...target }: KeyDriftProps): ReactElement | null {
  const { t } = useTranslation();
  const { keyAndCapo, notation, nameOf } = target.songInKey;
  const { driftedFrom, sounding } = keyAndCapo;
  if (!driftedFrom || !sounding) return null;
  const name = (key: Key): string =>
    listAlphabet ? keyName(key, notation, listAlphabet) : nameOf(key);
  const sum = `${name(driftedFrom)} ${signed(distance(driftedFrom, sounding))} → ${name(sounding)}`;
  return (
    <View style={[styles.line, style]}>
      <AppText variant="control">{sum}</AppText>
      <Button
        icon="reset"
        style={styles.reset}
        label={t("setlists.entry.resetTo", { key: name(driftedFrom) })}
        onPress={() => pickKey(target, driftedFrom)}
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
