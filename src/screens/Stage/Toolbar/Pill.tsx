import { memo, type ReactElement, type ReactNode } from "react";
import { AppText, type Ink } from "@/components/ui/AppText";
import { Glass } from "@/components/ui/Glass";
import { Icon, type Glyph } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { lightHaptic } from "@/services/haptics";
import { corners, MOST_GROWTH, STAGE_TOUCH_TARGET } from "@/themes/metrics";

interface ToolButtonProps extends Omit<TouchableProps, "children" | "onPress" | "style"> {
  label: string;
  /** An icon or a value, over an optional small caption. */
  icon?: Glyph;
  /** A small − or + after the icon. */
  sign?: "minus" | "plus";
  value?: string;
  caption?: string;
  ink?: Ink;
  inverted?: boolean;
  /** Buttons are memoised, so pass the same function at each render. */
  onPress: () => void;
}

/** One round control in a pill. */
export const ToolButton = memo(function ToolButton({
  label,
  icon,
  sign,
  value,
  caption,
  ink = "lyric",
  inverted,
  onPress,
  ...touchable
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[styles.button, sign && styles.signed, inverted && styles.inverted]}
      onPress={() => {
        lightHaptic();
        onPress();
      }}
    >
      {icon && <Icon name={icon} size={caption ? 20 : 22} ink={inverted ? "page" : ink} />}
      {sign && <Icon name={sign} size={14} ink={ink} />}
      {value !== undefined && (
        <AppText variant="control" ink={ink} maxFontSizeMultiplier={MOST_GROWTH}>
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

const useStyles = themedStyles((palette) => ({
  pill: { flexDirection: "row" },
  button: {
    ...corners("round"),
    width: STAGE_TOUCH_TARGET,
    height: STAGE_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  signed: { flexDirection: "row" },
  inverted: { backgroundColor: palette.lyric },
}));
