import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { screenBoundary } from "@/components/Boundary";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/usePalette";
import { DraftOffer } from "@/screens/Editor/DraftOffer";
import { SetlistsTab } from "@/screens/Setlists";
import { SettingsTab } from "@/screens/Settings";
import { SongsTab } from "@/screens/Songs";
import { useInstallation } from "@/services/installation";
import { useLastBackup } from "@/stores/exportStatus";
import { corners, MOST_GROWTH, READING_COLUMN } from "@/themes/metrics";

const TABS = [
  { name: "Songs", screen: () => SongsTab, icon: "song", label: "common.tabs.songs" },
  { name: "Setlists", screen: () => SetlistsTab, icon: "list", label: "common.tabs.setlists" },
  { name: "Settings", screen: () => SettingsTab, icon: "settings", label: "common.tabs.settings" },
] as const;

const Tab = createBottomTabNavigator();

/** Leads to the warning in Settings, while a browser holds the only copy of the songs and may clear it. */
function RiskDot(): ReactElement | null {
  const styles = useStyles();
  const mayBeCleared = useInstallation()?.mayBeCleared;
  const backedUp = useLastBackup(({ madeAt }) => madeAt !== null);
  return mayBeCleared && !backedUp ? <View testID="risk-dot" style={styles.dot} /> : null;
}

function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, label }, index) => {
          const selected = index === state.index;
          const ink = selected ? "ink" : "faintInk";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={icon} size={24} ink={ink} />
              {name === "Settings" && <RiskDot />}
              <AppText
                variant="control"
                ink={ink}
                maxFontSizeMultiplier={MOST_GROWTH}
                style={styles.label}
              >
                {t(label)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screenBoundary}
        tabBar={(bar) => <TabStrip {...bar} />}
      >
        {TABS.map(({ name, screen }) => (
          <Tab.Screen key={name} name={name} getComponent={screen} />
        ))}
      </Tab.Navigator>
      <ErrorBoundary fallback={null}>
        <DraftOffer />
      </ErrorBoundary>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.page },
  tabs: { ...READING_COLUMN, flexDirection: "row" },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: 2 },
  dot: {
    ...corners("round"),
    position: "absolute",
    top: 6,
    left: "50%",
    marginLeft: 12,
    width: 8,
    height: 8,
    backgroundColor: palette.danger,
  },
  label: { fontSize: 12, lineHeight: 16 },
}));
