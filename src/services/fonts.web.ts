import { NotoSansJP_700Bold } from "@expo-google-fonts/noto-sans-jp/700Bold";
import { Asset } from "expo-asset";
import { FONT_ASSET, FONT_FAMILY, SMALL_FONTS } from "@/themes/fonts";
import { JAPANESE_FONT_CACHE } from "./offline.names";

const JAPANESE_FONTS = {
  [FONT_FAMILY.japanese]: FONT_ASSET.japanese,
  [FONT_FAMILY.japaneseBold]: NotoSansJP_700Bold,
};

/** The browser fetches a declared font when a text first needs it, and shows its own until then. */
function declare(fonts: Record<string, number>): FontFace[] {
  return Object.entries(fonts).map(([family, file]) => {
    const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: "swap" });
    document.fonts.add(font);
    return font;
  });
}

async function cacheJapaneseFonts(): Promise<void> {
  await navigator.serviceWorker.ready;
  const cache = await caches.open(JAPANESE_FONT_CACHE);
  for (const file of Object.values(JAPANESE_FONTS)) {
    const { uri } = Asset.fromModule(file);
    if (!(await cache.match(uri))) await cache.add(uri);
  }
}

let keeping: Promise<void> | null = null;

/** Keeps the 11 MB of Japanese fonts for use offline, now or when the network is back. */
export function keepJapaneseFonts(): void {
  keeping ??= cacheJapaneseFonts().catch(() => {
    keeping = null;
    addEventListener("online", keepJapaneseFonts, { once: true });
  });
}

export async function loadBundledFonts(): Promise<void> {
  for (const font of declare(JAPANESE_FONTS))
    font.loaded.then(keepJapaneseFonts, keepJapaneseFonts);
  await Promise.all(declare(SMALL_FONTS).map((font) => font.load()));
}
