import { memo, type ReactElement } from "react";
import { Text, type TextStyle } from "react-native";

interface ChartTextProps {
  text: string;
  look: TextStyle;
  testID?: string;
}

/** The chart has its own size, so it ignores the system's. */
export const ChartText = memo(function ChartText({
  text,
  look,
  testID,
}: ChartTextProps): ReactElement {
  return (
    <Text testID={testID} allowFontScaling={false} textBreakStrategy="simple" style={look}>
      {text}
    </Text>
  );
});
