import { createInstance, type ResourceLanguage } from "i18next";
import { initReactI18next } from "react-i18next";
import { LANGUAGES, type Language } from "@/lib/model/settings";
import { TRANSLATIONS } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

// Hermes has no Intl.PluralRules.
if (!Intl.PluralRules) require("intl-pluralrules");

function loadedOnUse(language: Language): ResourceLanguage {
  return {
    get translation() {
      return TRANSLATIONS[language];
    },
  };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, loadedOnUse(language)])),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React and the PDF's template escape for themselves.
  interpolation: { escapeValue: false },
});
