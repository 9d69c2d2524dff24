import { loadAsync } from "expo-font";
import { SMALL_FONTS } from "@/themes/fonts";

export function loadBundledFonts(): Promise<void> {
  return loadAsync(SMALL_FONTS);
}

/**
 * The Japanese fonts are 11 MB, and loading them here would hash them at every launch. `app.json`
 * builds them into the app instead, and the system opens each when a text first needs it.
 */
export function keepJapaneseFonts(): void {}
