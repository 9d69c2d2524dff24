import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clamp, type Range } from "@/lib/model/song";
import { lightHaptic } from "@/services/haptics";
import { AppText } from "./AppText";
import { RoundButton } from "./RoundButton";

interface StepperProps {
  value: number;
  range: Range;
  /** 1, or a whole fraction of it. */
  step: number;
  /** The value as it is shown. */
  text: string;
  lessLabel: string;
  moreLabel: string;
  onChange: (value: number) => void;
}

/** A number between a minus and a plus. */
export function Stepper({
  value,
  range,
  step,
  text,
  lessLabel,
  moreLabel,
  onChange,
}: StepperProps): ReactElement {
  function move(steps: number): void {
    lightHaptic();
    // Dividing last gives 1.2, where adding tenths gives 1.2000000000000002.
    onChange(clamp((Math.round(value / step) + steps) / (1 / step), range));
  }
  return (
    <View style={styles.row}>
      <RoundButton
        icon="minus"
        label={lessLabel}
        disabled={value <= range.min}
        onPress={() => move(-1)}
      />
      <AppText variant="heading" aria-live="polite" style={styles.value}>
        {text}
      </AppText>
      <RoundButton
        icon="plus"
        label={moreLabel}
        disabled={value >= range.max}
        onPress={() => move(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  value: { flex: 1, textAlign: "center" },
});
