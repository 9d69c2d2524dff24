import { Dimensions } from "react-native";
import { i18n } from "@/i18n";
import { chooseLanguage } from "@/lib/language/choose";
import { upgradeSettings } from "@/lib/model/migrations";
import {
  FIRST_RUN_SETTINGS,
  settingsSchema,
  type Language,
  type Settings,
} from "@/lib/model/settings";
import { phoneLanguages } from "@/services/phoneLanguages";
import { applySystemLanguage } from "@/services/systemTheme";
import { persistedStore } from "./persisted";

const { width, height } = Dimensions.get("window");
const isTablet = Math.min(width, height) >= 600;

export const useSettings = persistedStore(
  "settings",
  settingsSchema,
  {
    ...FIRST_RUN_SETTINGS,
    fontScale: isTablet ? 1.3 : FIRST_RUN_SETTINGS.fontScale,
  },
  upgradeSettings,
);

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}

export function languageInForce(): Language {
  return chooseLanguage(useSettings.getState().language, phoneLanguages());
}

/** Brings the interface into the language that the setting and the phone call for. */
export function applyLanguage(): void {
  const language = languageInForce();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  applySystemLanguage(language);
}
