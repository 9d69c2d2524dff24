import { Appearance } from "react-native";
import type { Language, Settings } from "@/lib/model/settings";

/** Gives the app's theme to what the system draws: the navigation bar, pickers and the keyboard. */
export function applySystemTheme(theme: Settings["theme"]): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}

/** What a phone draws itself stays in the language of its own settings. */
export function applySystemLanguage(_language: Language): void {}
