import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { themedStyles } from "@/hooks/usePalette";

export const PROGRESS_HEIGHT = 3;

interface ProgressLineProps {
  offset: SharedValue<number>;
  furthest: number;
}

export const ProgressLine = memo(function ProgressLine({
  offset,
  furthest,
}: ProgressLineProps): ReactElement {
  const styles = useStyles();
  const share = useAnimatedStyle(() => {
    const read = furthest > 0 ? offset.get() / furthest : 1;
    return { transform: [{ scaleX: Math.max(0.001, Math.min(1, read)) }] };
  });
  return (
    <View style={styles.track}>
      <Animated.View testID="chart-progress" style={[styles.read, share]} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  track: { height: PROGRESS_HEIGHT, backgroundColor: palette.outline },
  read: { flex: 1, transformOrigin: "left", backgroundColor: palette.chord },
}));
