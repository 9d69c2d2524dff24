import { Dimensions } from "react-native";
import { FIRST_RUN_SETTINGS, settingsSchema, type Settings } from "@/lib/settings/settings";
import { persistedStore } from "./persisted";

const { width, height } = Dimensions.get("window");
const isTablet = Math.min(width, height) >= 600;

export const useSettings = persistedStore("settings", settingsSchema, {
  ...FIRST_RUN_SETTINGS,
  fontScale: isTablet ? 1.3 : FIRST_RUN_SETTINGS.fontScale,
});

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
