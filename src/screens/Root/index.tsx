import { PortalProvider } from "@gorhom/portal";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { usePalette } from "@/hooks/usePalette";
import { EditorScreen } from "@/screens/Editor";
import { PaywallScreen } from "@/screens/Paywall";
import { PedalScreen } from "@/screens/Pedal";
import { SetlistDetailScreen } from "@/screens/SetlistDetail";
import { StageScreen } from "@/screens/Stage";
import { recordStartUp } from "@/stores/insights";
import { ResumeOffer } from "./ResumeOffer";
import type { Routes } from "./routes";
import { ScreenFrame } from "./ScreenFrame";
import { Tabs } from "./Tabs";
import { TapGuard } from "./TapGuard";

const Stack = createNativeStackNavigator<Routes>();

/** With the back gesture off, a swipe for a page cannot leave the stage. */
const STAGE_OPTIONS = {
  gestureEnabled: false,
  animation: "none",
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;

/** No route is a native modal: sheets would be drawn beneath it. */
export function Root(): ReactElement {
  const palette = usePalette();
  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
      documentTitle={{ enabled: false }}
      onReady={recordStartUp}
    >
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <TapGuard>
        <PortalProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            layout={({ state, children }) => (
              <ScreenFrame frontKey={state.routes[state.index]?.key}>{children}</ScreenFrame>
            )}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="SetlistDetail" component={SetlistDetailScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Pedal" component={PedalScreen} />
            <Stack.Screen name="Stage" component={StageScreen} options={STAGE_OPTIONS} />
          </Stack.Navigator>
          <ResumeOffer />
        </PortalProvider>
      </TapGuard>
    </NavigationContainer>
  );
}
