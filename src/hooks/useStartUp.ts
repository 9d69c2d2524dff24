import { useLocales } from "expo-localization";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { protectSongbook } from "@/actions/protectSongbook";
import { startUp } from "@/actions/startUp";
import { prepareLibrary } from "@/lib/fingering/library";
import { applySystemTheme } from "@/services/systemTheme";
import { applyLanguage, useSettings } from "@/stores/settings";

/** The first screen has been drawn by then, and its first tap is seldom this early. */
const PREPARE_AFTER_MS = 300;

/** In a browser, the songbook may be open in another tab. */
type Phase = "loading" | "open" | "openElsewhere";

function afterFirstScreen(work: () => void): () => void {
  const timer = setTimeout(work, PREPARE_AFTER_MS);
  return () => clearTimeout(timer);
}

/** Loads the app, and keeps its language and theme in step from then on. */
export function useStartUp(): Phase {
  const [phase, setPhase] = useState<Phase>("loading");
  const open = phase === "open";
  const phoneLocales = useLocales();
  const choice = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);
  const instrument = useSettings((settings) => settings.instrument);

  useEffect(() => {
    const onLost = (): void => setPhase("openElsewhere");
    const onLoaded = (): void => setPhase((now) => (now === "loading" ? "open" : now));
    void startUp(onLost).then((ours) => (ours ? onLoaded() : onLost()));
  }, []);
  useEffect(() => applyLanguage(), [phoneLocales, choice]);
  useEffect(() => applySystemTheme(theme), [theme]);
  useEffect(() => (phase === "loading" ? undefined : hideSplash()), [phase]);
  useEffect(() => (open ? afterFirstScreen(protectSongbook) : undefined), [open]);
  useEffect(
    () => (open ? afterFirstScreen(() => prepareLibrary(instrument)) : undefined),
    [open, instrument],
  );
  return phase;
}
