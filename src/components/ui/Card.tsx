import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { corners } from "@/themes/metrics";

/** The bordered surface of a row or a group of controls. It has no padding of its own. */
export function Card({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...corners("medium"),
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
