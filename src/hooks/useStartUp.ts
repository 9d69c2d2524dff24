import { useLocales } from "expo-localization";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { loadSongbook } from "@/actions/loadSongbook";
import { prepareLibrary } from "@/lib/fingering/library";
import { loadBundledFonts } from "@/services/fonts";
import { applySystemTheme } from "@/services/systemTheme";
import { useEditorDrafts } from "@/stores/editorDrafts";
import { loadEntitlement } from "@/stores/entitlement";
import { loadInsights } from "@/stores/insights";
import { useSetInPlay } from "@/stores/setInPlay";
import { applyLanguage, useSettings } from "@/stores/settings";

/** The first screen has been drawn by then, and its first tap is seldom this early. */
const PREPARE_AFTER_MS = 300;

/** Everything that the first frame needs. A part that fails reports itself and stops no other. */
async function startUp(): Promise<void> {
  await Promise.allSettled([
    loadBundledFonts(),
    useSettings.load().then(applyLanguage).then(loadSongbook),
    useSetInPlay.load(),
    useEditorDrafts.load(),
    loadEntitlement(),
    loadInsights(),
  ]);
}

/** Loads the app, and keeps its language and theme in step from then on. True once a frame can be drawn. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  const phoneLocales = useLocales();
  const choice = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);
  const instrument = useSettings((settings) => settings.instrument);

  useEffect(() => void startUp().then(() => setReady(true)), []);
  useEffect(() => applyLanguage(), [phoneLocales, choice]);
  useEffect(() => applySystemTheme(theme), [theme]);
  useEffect(() => (ready ? hideSplash() : undefined), [ready]);
  useEffect(() => {
    if (!ready) return undefined;
    const timer = setTimeout(() => prepareLibrary(instrument), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready, instrument]);
  return ready;
}
