import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/themes/metrics";
import { Glass } from "./Glass";
import { Icon, type Glyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface RoundButtonProps extends TouchableProps {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  size?: number;
}

export function RoundButton({
  icon,
  label,
  size = TOUCH_TARGET,
  ...touchable
}: RoundButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchable}>
      <Glass style={[styles.face, { width: size, height: size }]}>
        <Icon name={icon} />
      </Glass>
    </Touchable>
  );
}

const styles = StyleSheet.create({ face: { alignItems: "center", justifyContent: "center" } });
