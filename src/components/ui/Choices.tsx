import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface Choice<T> {
  value: T;
  label: string;
}

export interface ChoicesProps<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One of several, as pills that wrap. The selected one is inverted. */
export function Choices<T>({
  label,
  options,
  value,
  onChange,
  pillStyle,
}: ChoicesProps<T> & { pillStyle?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            style={[styles.pill, selected && styles.selected, pillStyle]}
            onPress={() => {
              lightHaptic();
              onChange(option.value);
            }}
          >
            <AppText variant="control" ink={selected ? "reversedInk" : "ink"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  pill: {
    ...corners("sheet"),
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.ink },
}));
