import { useLocales } from "expo-localization";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { applyLanguage, useSettings } from "@/stores/settings";
import { startUp } from "@/stores/startUp";

/** Loads the app, and keeps its language in step from then on. True once a frame can be drawn. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  const phoneLocales = useLocales();
  const choice = useSettings((settings) => settings.language);

  useEffect(() => void startUp().then(() => setReady(true)), []);
  useEffect(() => applyLanguage(), [phoneLocales, choice]);
  useEffect(() => (ready ? hideSplash() : undefined), [ready]);
  return ready;
}
