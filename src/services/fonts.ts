import { loadAsync } from "expo-font";
import { FONT_ASSET, FONT_FAMILY } from "@/themes/fonts";

const LATIN_FACES = ["regular", "bold", "italic", "boldItalic", "mono"] as const;

/**
 * The Japanese fonts are 11 MB, and loading them here would hash them at every launch. `app.json`
 * builds them into the app instead, and the system opens each when a text first needs it.
 */
export function loadBundledFonts(): Promise<void> {
  return loadAsync(
    Object.fromEntries(LATIN_FACES.map((face) => [FONT_FAMILY[face], FONT_ASSET[face]])),
  );
}
