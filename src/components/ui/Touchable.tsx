import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.off]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, off: { opacity: 0.35 } });
