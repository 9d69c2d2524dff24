import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/usePalette";
import { corners, TOUCH_TARGET } from "@/themes/metrics";
import { AppText } from "./AppText";
import { Icon, type Glyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const INKS = { primary: "reversedInk", plain: "ink", danger: "danger" } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: Glyph;
  kind?: keyof typeof INKS;
}

/** A pill. A long label wraps. */
export function Button({
  label,
  icon,
  kind = "plain",
  style,
  ...touchable
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={[styles.pill, styles[kind], style]}>
      {icon && <Icon name={icon} size={18} ink={INKS[kind]} />}
      <AppText variant="control" ink={INKS[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    ...corners("sheet"),
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderWidth: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  primary: { backgroundColor: palette.ink, borderColor: palette.ink },
  plain: { backgroundColor: palette.card, borderColor: palette.outline },
  danger: { backgroundColor: palette.card, borderColor: palette.danger },
  label: { flexShrink: 1, textAlign: "center" },
}));
