import { NotoSansJP_500Medium } from "@expo-google-fonts/noto-sans-jp/500Medium";
import { Platform } from "react-native";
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
  // These two are built into the app. Android knows such a font by its file, and iOS by its own name.
  japanese: Platform.OS === "android" ? "NotoSansJP_500Medium" : "NotoSansJP-Medium",
  japaneseBold: Platform.OS === "android" ? "NotoSansJP_700Bold" : "NotoSansJP-Bold",
};

/** The files that are loaded at run time or put into a PDF, which has one Japanese weight only. */
export const FONT_ASSET: Record<Face, number> = {
  regular: require("@assets/fonts/Songbook-Regular.otf"),
  bold: require("@assets/fonts/Songbook-Bold.otf"),
  italic: require("@assets/fonts/Songbook-Italic.otf"),
  boldItalic: require("@assets/fonts/Songbook-BoldItalic.otf"),
  mono: require("@assets/fonts/Songbook-Mono.otf"),
  japanese: NotoSansJP_500Medium,
  japaneseBold: NotoSansJP_500Medium,
};

/** Holds only 日本語, so that the list of languages needs none of the large Japanese fonts. */
export const LANGUAGE_NAME_FAMILY = "Songbook-LanguageName";

/** The files that are loaded at every start, by family. */
export const SMALL_FONTS: Record<string, number> = {
  [FONT_FAMILY.regular]: FONT_ASSET.regular,
  [FONT_FAMILY.bold]: FONT_ASSET.bold,
  [FONT_FAMILY.italic]: FONT_ASSET.italic,
  [FONT_FAMILY.boldItalic]: FONT_ASSET.boldItalic,
  [FONT_FAMILY.mono]: FONT_ASSET.mono,
  [LANGUAGE_NAME_FAMILY]: require("@assets/fonts/Songbook-LanguageName.otf"),
};
