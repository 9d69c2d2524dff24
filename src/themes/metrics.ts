import type { ViewStyle } from "react-native";

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const STAGE_TOUCH_TARGET = 48;
/** Text in a bar or a badge follows the system's size only this far, to leave the screen to the rest. */
export const MOST_GROWTH = 1.3;
/** Lists and forms stay this narrow on a tablet. */
export const READING_WIDTH = 720;

const CORNER_RADIUS = { small: 10, medium: 14, large: 20, sheet: 28, round: 999 };

export function corners(size: keyof typeof CORNER_RADIUS): ViewStyle {
  return { borderRadius: CORNER_RADIUS[size], borderCurve: "continuous" };
}

export const READING_COLUMN: ViewStyle = {
  width: "100%",
  maxWidth: READING_WIDTH,
  alignSelf: "center",
};
