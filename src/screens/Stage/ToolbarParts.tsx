import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glass } from "@/components/ui/Glass";
import { Icon, type Glyph } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface SlotProps extends Omit<TouchableProps, "children" | "onPress" | "style"> {
  label: string;
  /** An icon or a value, over an optional small caption. */
  icon?: Glyph;
  value?: string;
  caption?: string;
  inverted?: boolean;
  onPress: () => void;
}

/** One round control in a pill. */
export const Slot = memo(function Slot({
  label,
  icon,
  value,
  caption,
  inverted,
  onPress,
  ...touchable
}: SlotProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[styles.slot, inverted && styles.inverted]}
      onPress={() => {
        lightHaptic();
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={caption ? 20 : 22} ink={inverted ? "page" : "lyric"} />}
      {value !== undefined && (
        <AppText variant="control" ink="lyric" maxFontSizeMultiplier={MOST_GROWTH}>
          {value}
        </AppText>
      )}
      {caption && (
        <AppText
          variant="caption"
          ink={inverted ? "page" : "aside"}
          maxFontSizeMultiplier={MOST_GROWTH}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
});

export function Pill({ children }: { children: ReactNode }): ReactElement {
  return <Glass style={useStyles().pill}>{children}</Glass>;
}

export function ToolbarRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", justifyContent: "space-evenly" },
  pill: { flexDirection: "row" },
  slot: {
    ...corners("round"),
    width: STAGE_TOUCH_TARGET,
    height: STAGE_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  inverted: { backgroundColor: palette.lyric },
}));
