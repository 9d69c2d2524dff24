import { useLocales } from "expo-localization";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { loadSongbook } from "@/actions/loadSongbook";
import { loadBundledFonts } from "@/services/fonts";
import { applySystemTheme } from "@/services/systemTheme";
import { useEditorDrafts } from "@/stores/editorDrafts";
import { loadEntitlement } from "@/stores/entitlement";
import { loadInsights } from "@/stores/insights";
import { useSetInPlay } from "@/stores/setInPlay";
import { applyLanguage, useSettings } from "@/stores/settings";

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

  useEffect(() => void startUp().then(() => setReady(true)), []);
  useEffect(() => applyLanguage(), [phoneLocales, choice]);
  useEffect(() => applySystemTheme(theme), [theme]);
  useEffect(() => (ready ? hideSplash() : undefined), [ready]);
  return ready;
}
