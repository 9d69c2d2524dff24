import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { startUp } from "@/actions/startUp";
import { usePhoneLanguages } from "@/services/phoneLanguages";
import { applySystemTheme } from "@/services/systemTheme";
import { applyLanguage, useSettings } from "@/stores/settings";

/** In a browser, the songbook may be open in another tab. */
type Phase = "loading" | "open" | "openElsewhere";

/** Loads the app, and keeps its language and theme in step from then on. */
export function useStartUp(): Phase {
  const [phase, setPhase] = useState<Phase>("loading");
  const phoneLanguages = usePhoneLanguages();
  const choice = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);

  useEffect(() => {
    const onLost = (): void => setPhase("openElsewhere");
    const onLoaded = (): void => setPhase((now) => (now === "loading" ? "open" : now));
    void startUp(onLost).then((ours) => (ours ? onLoaded() : onLost()));
  }, []);
  useEffect(() => applyLanguage(), [phoneLanguages, choice]);
  useEffect(() => applySystemTheme(theme), [theme]);
  useEffect(() => (phase === "loading" ? undefined : hideSplash()), [phase]);
  return phase;
}
