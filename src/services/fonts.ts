import { loadAsync } from "expo-font";
import type { Face } from "@/lib/layout/faces";
import { FONT_ASSET, FONT_FAMILY } from "@/themes/fonts";

export function loadBundledFonts(): Promise<void> {
  const faces = Object.keys(FONT_FAMILY) as Face[];
  return loadAsync(Object.fromEntries(faces.map((face) => [FONT_FAMILY[face], FONT_ASSET[face]])));
}
