import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, STAGE_TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      style={styles.row}
      onPress={() => {
        lightHaptic();
        onChange(!value);
      }}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: STAGE_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
  track: { ...corners("round"), width: 52, padding: 4, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.ink, alignItems: "flex-end" },
  thumb: { ...corners("round"), width: 24, height: 24, backgroundColor: palette.faintInk },
  thumbOn: { backgroundColor: palette.reversedInk },
}));
