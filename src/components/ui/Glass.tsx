import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { themedStyles, usePalette } from "@/hooks/usePalette";
import { corners } from "@/themes/metrics";

const HAS_GLASS = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
const ROUND = corners("round");

/** A round surface: the system's glass where there is one, and a solid fill elsewhere. */
export function Glass({ style, ...view }: ViewProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  if (HAS_GLASS) return <GlassView {...view} colorScheme={palette.scheme} style={[ROUND, style]} />;
  return <View {...view} style={[styles.solid, style]} />;
}

const useStyles = themedStyles((palette) => ({
  solid: { ...ROUND, backgroundColor: palette.well },
}));
