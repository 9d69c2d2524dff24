import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GUTTER, READING_WIDTH } from "@/themes/metrics";

const GAP = 8;
/** Shares of the form's height, while the fields are being filled in. */
const SHARES = { preview: 0.34, body: 0.5 };
/** While typing, the preview gives way to the text, but never shows less than one row of chords and words. */
const WHILE_TYPING = { previewShare: 0.26, leastPreview: 92, leastBody: 110 };

interface PanesProps {
  /** The text fills the screen, and the rest of the form is scrolled out of the way. */
  typing: boolean;
  above: ReactNode;
  preview: ReactNode;
  /** Until there is a text, a phone leaves the preview out. */
  previewIsEmpty: boolean;
  body: ReactNode;
  below: ReactNode;
}

function heightsWhileTyping(room: number, stacked: boolean): { preview: number; body: number } {
  const { previewShare, leastPreview, leastBody } = WHILE_TYPING;
  const fits = stacked && room >= leastPreview + leastBody;
  const preview = fits ? Math.max(leastPreview, room * previewShare) : 0;
  return { preview, body: room - preview - (fits ? 2 : 1) * GAP };
}

/** The form, with the preview above the text, or beside the form on a wide screen. */
export function Panes({ typing, previewIsEmpty, ...parts }: PanesProps): ReactElement {
  const window = useWindowDimensions();
  const stacked = window.width < READING_WIDTH;
  const scroller = useRef<ScrollView>(null);
  // Until the form is measured, a keyboard is taken to need half of the window.
  const [room, setRoom] = useState(window.height / (typing ? 2 : 1));
  const [aboveHeight, setAboveHeight] = useState(0);
  const heights = typing
    ? heightsWhileTyping(room, stacked)
    : { preview: previewIsEmpty ? 0 : room * SHARES.preview, body: room * SHARES.body };

  function showText(): void {
    if (typing) scroller.current?.scrollTo({ y: aboveHeight + GAP, animated: false });
  }
  useEffect(showText, [typing, aboveHeight, room]);

  return (
    <View style={styles.columns}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.form}
        // A screen that is covered by another has no size on the web.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout.height)}
        onContentSizeChange={showText}
      >
        <View
          style={styles.group}
          onLayout={({ nativeEvent }) => setAboveHeight(nativeEvent.layout.height)}
        >
          {parts.above}
        </View>
        {stacked && heights.preview > 0 && (
          <View style={{ height: heights.preview }}>{parts.preview}</View>
        )}
        <View style={{ height: heights.body }}>{parts.body}</View>
        <View style={styles.group}>{parts.below}</View>
      </ScrollView>
      {!stacked && <View style={[styles.fill, styles.beside]}>{parts.preview}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  form: { paddingHorizontal: GUTTER, paddingBottom: 32, gap: GAP },
  group: { gap: 12, paddingBottom: 4 },
  beside: { paddingRight: GUTTER, paddingBottom: GAP },
});
