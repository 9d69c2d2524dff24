import type { ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PaletteContext } from "@/hooks/usePalette";
import { useStartUp } from "@/hooks/useStartUp";
import { Root } from "@/screens/Root";
import { OpenElsewhere } from "@/screens/Root/OpenElsewhere";
import { useSettings } from "@/stores/settings";
import { DARK, LIGHT } from "@/themes/palette";

export function App(): ReactElement | null {
  const phase = useStartUp();
  const phoneTheme = useColorScheme();
  const theme = useSettings((settings) => settings.theme);
  if (phase === "loading") return null;
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={(theme === "system" ? phoneTheme : theme) === "dark" ? DARK : LIGHT}>
          {phase === "open" ? <Root /> : <OpenElsewhere />}
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
