import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { pickCapo, type KeyTarget } from "@/actions/changeKey";
import { describeFret } from "@/actions/keyNotices";
import { CapoSheet } from "@/components/CapoSheet";
import { useCapoAdvice } from "@/components/CapoSheet/useCapoAdvice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { clearlyEasierFret } from "@/lib/fingering/adviseCapo";
import { capoChoice, chordsWithoutCapo } from "@/lib/fingering/capoChoices";
import { guardNextTap } from "@/stores/tapGuard";
import { STAGE_TOUCH_TARGET } from "@/themes/metrics";

/**
 * The shapes that the key gives at the capo in force, and a clearly easier fret if there is one. It
 * has a button either way, so that the sheet does not move under a finger that is trying keys.
 */
export function ShapesAndCapo(target: KeyTarget): ReactElement | null {
  const { songInKey } = target;
  const { t } = useTranslation();
  const [comparing, setComparing] = useState(false);
  const chords = useMemo(() => chordsWithoutCapo(songInKey), [songInKey]);
  const { capo } = songInKey.keyAndCapo;
  const easier = clearlyEasierFret(useCapoAdvice(chords), capo);
  if (chords.length === 0) return null;
  const shapes = capoChoice(songInKey, chords, capo).chords.map(({ name }) => name);
  const compare = { label: t("keys.shapes.compare"), onPress: () => setComparing(true) };
  return (
    <Card testID="key-shapes" style={styles.card}>
      <View aria-live="polite">
        <AppText variant="secondary">{describeFret(songInKey, capo, t)}</AppText>
        <AppText variant="strong" ink="chord">
          {shapes.join("  ")}
        </AppText>
      </View>
      {easier === null ? (
        <Button icon="list" style={styles.button} {...compare} />
      ) : (
        <View style={styles.offer}>
          <Button
            kind="primary"
            icon="swap"
            label={describeFret(songInKey, easier, t)}
            style={[styles.button, styles.fill]}
            onPress={() => {
              guardNextTap();
              pickCapo(target, easier);
            }}
          />
          <RoundButton icon="list" size={STAGE_TOUCH_TARGET} {...compare} />
        </View>
      )}
      {comparing && <CapoSheet {...target} onClose={() => setComparing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10 },
  offer: { flexDirection: "row", alignItems: "center", gap: 8 },
  button: { minHeight: STAGE_TOUCH_TARGET },
  fill: { flex: 1 },
});
