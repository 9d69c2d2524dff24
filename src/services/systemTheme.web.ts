import type { Settings } from "@/lib/model/settings";

/** Gives the app's theme to the browser's scroll bars and form controls. */
export function applySystemTheme(theme: Settings["theme"]): void {
  document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
}
