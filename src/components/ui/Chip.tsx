import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Icon, type Glyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  selected: boolean;
  /** After the label. */
  icon?: Glyph;
  onPress: () => void;
}

/** A small pill that is on or off, and inverted when on. It is a checkbox unless given another role. */
export function Chip({
  label,
  selected,
  icon,
  style,
  onPress,
  ...touchable
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? "reversedInk" : "ink";
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      {...touchable}
      style={[styles.chip, selected && styles.selected, style]}
      onPress={() => {
        lightHaptic();
        onPress();
      }}
    >
      <AppText variant="control" ink={ink} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={14} ink={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    ...corners("sheet"),
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    backgroundColor: palette.well,
  },
  selected: { backgroundColor: palette.ink },
  label: { flexShrink: 1 },
}));
