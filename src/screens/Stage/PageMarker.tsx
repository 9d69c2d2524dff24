import { memo, type ReactElement } from "react";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { themedStyles } from "@/hooks/usePalette";

export interface Marker {
  /** In the chart's own coordinates. */
  top: SharedValue<number>;
  opacity: SharedValue<number>;
}

/** A line across the chart where the last page ended, for the eye to find its place again. */
export const PageMarker = memo(function PageMarker({ top, opacity }: Marker): ReactElement {
  const styles = useStyles();
  const place = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: opacity.get() > 0 ? top.get() : 0 }],
  }));
  return <Animated.View testID="page-marker" style={[styles.line, place]} />;
});

const useStyles = themedStyles((palette) => ({
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    top: -3,
    height: 3,
    backgroundColor: palette.chord,
    pointerEvents: "none",
  },
}));
