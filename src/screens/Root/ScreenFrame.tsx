import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnySheetOpen } from "@/stores/sheets";
import { guardNextTap } from "@/stores/tapGuard";

interface ScreenFrameProps {
  /** Changes when another screen comes to the front. */
  frontKey: string | undefined;
  children: ReactNode;
}

/** Guards a new screen from a double tap, and hides it from Android's screen reader under a sheet. */
export function ScreenFrame({ frontKey, children }: ScreenFrameProps): ReactElement {
  const covered = useAnySheetOpen();
  useLayoutEffect(() => guardNextTap(), [frontKey]);
  return (
    <View
      collapsable={false}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
      style={styles.frame}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
