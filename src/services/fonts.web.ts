import { NotoSansJP_700Bold } from "@expo-google-fonts/noto-sans-jp/700Bold";
import { loadAsync } from "expo-font";
import type { Face } from "@/lib/layout/faces";
import { FONT_ASSET, FONT_FAMILY } from "@/themes/fonts";

/** A browser has no built-in fonts of the app's, so it loads every face. */
export function loadBundledFonts(): Promise<void> {
  const files = Object.entries({ ...FONT_ASSET, japaneseBold: NotoSansJP_700Bold });
  return loadAsync(
    Object.fromEntries(files.map(([face, file]) => [FONT_FAMILY[face as Face], file])),
  );
}
