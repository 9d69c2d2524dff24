import { NotoSansJP_500Medium } from "@expo-google-fonts/noto-sans-jp/500Medium";
import { NotoSansJP_700Bold } from "@expo-google-fonts/noto-sans-jp/700Bold";
import type { Face } from "@/lib/layout/faces";

/**
 * One family for each face. Never set `fontWeight` or `fontStyle` beside these: Android then drops
 * the bundled font for the system's.
 */
export const FONT_FAMILY: Record<Face, string> = {
  regular: "Songbook-Regular",
  bold: "Songbook-Bold",
  italic: "Songbook-Italic",
  boldItalic: "Songbook-BoldItalic",
  mono: "Songbook-Mono",
  japanese: "NotoSansJP-Medium",
  japaneseBold: "NotoSansJP-Bold",
};

export const FONT_ASSET: Record<Face, number> = {
  regular: require("@assets/fonts/Songbook-Regular.otf"),
  bold: require("@assets/fonts/Songbook-Bold.otf"),
  italic: require("@assets/fonts/Songbook-Italic.otf"),
  boldItalic: require("@assets/fonts/Songbook-BoldItalic.otf"),
  mono: require("@assets/fonts/Songbook-Mono.otf"),
  japanese: NotoSansJP_500Medium,
  japaneseBold: NotoSansJP_700Bold,
};
