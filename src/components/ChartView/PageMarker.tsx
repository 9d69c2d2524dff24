import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/hooks/usePalette";
import { GUTTER } from "@/themes/metrics";

const THICKNESS = 2;
const POINTER = 12;

/** "Read from here": a line above a row, with a pointer in the margin. */
export function PageMarker(place: { left: number; top: number; width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="page-marker" style={[styles.line, place]}>
      <View style={styles.pointer} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    position: "absolute",
    marginLeft: GUTTER,
    marginTop: -2 * THICKNESS,
    height: THICKNESS,
    backgroundColor: palette.chord,
    pointerEvents: "none",
  },
  pointer: {
    position: "absolute",
    left: -POINTER - THICKNESS,
    top: 0,
    borderLeftWidth: POINTER,
    borderLeftColor: palette.chord,
    borderTopWidth: POINTER,
    borderBottomWidth: POINTER,
    borderTopColor: "transparent",
    borderBottomColor: "transparent",
  },
}));
