import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GUTTER, READING_WIDTH } from "@/themes/metrics";

/** Shares of the window's height. The body stays short enough to show whole above a keyboard. */
const SHARES = { stacked: { body: 0.3, preview: 0.34 }, columns: { body: 0.4, preview: 0.64 } };

interface PanesProps {
  details: ReactNode;
  body: (height: number) => ReactNode;
  preview: (height: number) => ReactNode;
  bodyHasFocus: () => boolean;
}

/** The form with the preview under it, or beside it on a wide screen. */
export function Panes({ details, body, preview, bodyHasFocus }: PanesProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const wide = width >= READING_WIDTH;
  const shares = SHARES[wide ? "columns" : "stacked"];
  const scroller = useRef<ScrollView>(null);
  const bodyTop = useRef(0);

  // The keyboard has made the view shorter, and may be covering the body.
  function revealBody(): void {
    if (bodyHasFocus()) scroller.current?.scrollTo({ y: bodyTop.current });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, wide && styles.columns]}
      onLayout={revealBody}
    >
      <View style={[styles.pane, wide && styles.column]}>
        <View onLayout={({ nativeEvent }) => (bodyTop.current = nativeEvent.layout.height)}>
          {details}
        </View>
        {body(Math.round(height * shares.body))}
      </View>
      <View style={[styles.pane, wide && styles.column]}>
        {preview(Math.round(height * shares.preview))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: 32, gap: 12 },
  columns: { flexDirection: "row", gap: 24 },
  pane: { gap: 12 },
  column: { flex: 1 },
});
