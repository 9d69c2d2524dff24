import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { GUTTER } from "@/themes/metrics";

const THICKNESS = 2;
const POINTER = 12;
const MORE_SIGN = 7;

/** "Read from here": a line above a row, with a pointer in the margin. */
export function PageMarker(place: { left: number; top: number; width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="page-marker" style={[styles.line, place]}>
      <View style={styles.pointer} />
    </View>
  );
}

/** Says that the song goes on. A screen of whole rows would otherwise look like its end. */
export function MoreSign({ foot }: { foot: number }): ReactElement {
  const styles = useStyles();
  return <View testID="chart-more" style={[styles.more, { top: foot - 2 * MORE_SIGN }]} />;
}

const useStyles = themedStyles((palette) => ({
  line: {
    position: "absolute",
    marginLeft: GUTTER,
    marginTop: -2 * THICKNESS,
    height: THICKNESS,
    backgroundColor: palette.aside,
    pointerEvents: "none",
  },
  more: {
    position: "absolute",
    right: 2,
    borderTopWidth: MORE_SIGN + 2,
    borderTopColor: palette.aside,
    borderLeftWidth: MORE_SIGN,
    borderRightWidth: MORE_SIGN,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
    pointerEvents: "none",
  },
  pointer: {
    position: "absolute",
    left: -POINTER - THICKNESS,
    top: 0,
    borderLeftWidth: POINTER,
    borderLeftColor: palette.lyric,
    borderTopWidth: POINTER,
    borderBottomWidth: POINTER,
    borderTopColor: "transparent",
    borderBottomColor: "transparent",
  },
}));
