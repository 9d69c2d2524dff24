import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { noteTouch, useTapGuard } from "@/stores/tapGuard";

/** How far the second tap of a double tap may land from the first, in pixels. */
const REACH = 44;

function watchTouch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  return false;
}

function Cover(): ReactElement | null {
  const { spot, onTap } = useTapGuard();
  if (!spot) return null;
  return (
    <View
      testID="tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={onTap}
      style={[styles.cover, { left: spot.x - REACH, top: spot.y - REACH }]}
    />
  );
}

/** Notes where each touch lands, and draws the cover that `guardNextTap` asks for. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.app}>
      <View style={styles.app} onStartShouldSetResponderCapture={watchTouch}>
        {children}
      </View>
      <Cover />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  // On Android, Gesture Handler looks through a view that has no background.
  cover: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    backgroundColor: "#80808001",
  },
});
