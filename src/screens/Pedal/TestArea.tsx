import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Group } from "@/components/ui/Group";
import { useSpoken } from "@/hooks/useSpoken";
import { PEDAL_KEYS } from "@/lib/stage/pedalKeys";
import { actionFor, type PedalMapping } from "@/lib/stage/pedalMapping";
import { GUTTER } from "@/themes/metrics";
import { keyLabel } from "./keyLabel";

export interface Press {
  key: string;
  /** Counts the presses, so that the same key twice still shows as two. */
  serial: number;
}

interface TestAreaProps {
  press: Press | null;
  mapping: PedalMapping;
}

export function TestArea({ press, mapping }: TestAreaProps): ReactElement {
  const { t } = useTranslation();
  const action = press && actionFor(mapping, press.key);
  const usable = press !== null && PEDAL_KEYS.includes(press.key);
  const job = t(
    action ? `pedal.action.${action}` : usable ? "pedal.test.unused" : "pedal.test.unusable",
  );
  useSpoken(press && `${keyLabel(t, press.key)}. ${job}`);
  return (
    <Group label={t("pedal.test.label")}>
      <Card role="status" aria-live="polite" style={styles.card}>
        {press ? (
          <Animated.View key={press.serial} entering={FadeIn}>
            <AppText variant="heading" style={styles.centred}>
              {keyLabel(t, press.key)}
            </AppText>
            <AppText ink={usable ? "faintInk" : "danger"} style={styles.centred}>
              {job}
            </AppText>
          </Animated.View>
        ) : (
          <AppText ink="faintInk" style={styles.centred}>
            {t("pedal.test.waiting")}
          </AppText>
        )}
      </Card>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 104, padding: GUTTER, justifyContent: "center" },
  centred: { textAlign: "center" },
});
