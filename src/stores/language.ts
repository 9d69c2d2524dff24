import { getLocales } from "expo-localization";
import { i18n } from "@/i18n";
import { chooseLanguage } from "@/lib/language/choose";
import type { Language } from "@/lib/settings/settings";
import { useSettings } from "./settings";

export function languageInForce(): Language {
  const phoneTags = getLocales().map((locale) => locale.languageTag);
  return chooseLanguage(useSettings.getState().language, phoneTags);
}

/** Brings the interface into the language that the setting and the phone call for. */
export function applyLanguage(): void {
  const language = languageInForce();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
