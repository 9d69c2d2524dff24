import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Chip } from "./Chip";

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          style={pillStyle}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
