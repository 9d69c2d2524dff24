import type { Language, Settings } from "@/lib/model/settings";
import { DARK, LIGHT } from "@/themes/palette";

const PAGE_COLOUR = { light: LIGHT.page, dark: DARK.page };

/** Gives the app's theme to the browser's own bars, scroll bars and form controls. */
export function applySystemTheme(theme: Settings["theme"]): void {
  const { style } = document.documentElement;
  style.colorScheme = theme === "system" ? "light dark" : theme;
  style.background = theme === "system" ? "" : PAGE_COLOUR[theme];
  for (const scheme of ["light", "dark"] as const) {
    document
      .querySelector(`meta[name="theme-color"][media*="${scheme}"]`)
      ?.setAttribute("content", PAGE_COLOUR[theme === "system" ? scheme : theme]);
  }
}

/** Tells screen readers which voice to use. */
export function applySystemLanguage(language: Language): void {
  document.documentElement.lang = language;
}
