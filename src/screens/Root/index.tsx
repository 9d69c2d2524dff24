import { PortalProvider } from "@gorhom/portal";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { screenBoundary } from "@/components/Boundary";
import { usePalette } from "@/hooks/usePalette";
import { EditorScreen } from "@/screens/Editor";
import { NeedsALookScreen } from "@/screens/NeedsALook";
import { PaywallScreen } from "@/screens/Paywall";
import { PedalScreen } from "@/screens/Pedal";
import { SetlistDetailScreen } from "@/screens/SetlistDetail";
import { StageScreen } from "@/screens/Stage";
import { TimingReview } from "@/screens/Stage/timing/TimingReview";
import { followBackGesture } from "@/services/backButton";
import { recordStartUp } from "@/stores/insights";
import { AfterFirstScreen } from "./AfterFirstScreen";
import { ResumeOffer } from "./ResumeOffer";
import type { Routes } from "./routes";
import { ScreenFrame } from "./ScreenFrame";
import { Tabs } from "./Tabs";
import { TapGuard } from "./TapGuard";

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();

/** With the back gesture off, a swipe for a page cannot leave the stage. */
const STAGE_OPTIONS = {
  gestureEnabled: false,
  animation: "none",
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;

function goBack(): boolean {
  const possible = navigation.canGoBack();
  if (possible) navigation.goBack();
  return possible;
}

/**
 * No route is a native modal: sheets would be drawn beneath it. With `getComponent`, a screen's
 * code first runs when the screen is opened.
 */
export function Root(): ReactElement {
  const palette = usePalette();
  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  useEffect(() => followBackGesture(goBack), []);
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
      documentTitle={{ enabled: false }}
      onReady={recordStartUp}
    >
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <TapGuard>
        <PortalProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenBoundary}
            layout={({ state, children }) => (
              <ScreenFrame frontKey={state.routes[state.index]?.key}>{children}</ScreenFrame>
            )}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
            <Stack.Screen name="SetlistDetail" getComponent={() => SetlistDetailScreen} />
            <Stack.Screen name="NeedsALook" getComponent={() => NeedsALookScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            <Stack.Screen name="Pedal" getComponent={() => PedalScreen} />
            <Stack.Screen name="Stage" getComponent={() => StageScreen} options={STAGE_OPTIONS} />
          </Stack.Navigator>
          <ErrorBoundary fallback={null}>
            <ResumeOffer />
            <TimingReview />
          </ErrorBoundary>
          <ErrorBoundary fallback={null}>
            <AfterFirstScreen />
          </ErrorBoundary>
        </PortalProvider>
      </TapGuard>
    </NavigationContainer>
  );
}
