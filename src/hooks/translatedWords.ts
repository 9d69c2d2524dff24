import type { TFunction } from "i18next";
import { useSyncExternalStore } from "react";
import { i18n } from "@/i18n";

function onLanguageChange(changed: () => void): () => void {
  i18n.on("languageChanged", changed);
  return () => i18n.off("languageChanged", changed);
}

/**
 * Makes a hook that returns a set of words in the language in force. They are translated once for
 * each language, where `useTranslation` would look them all up again each time that a song opens.
 */
export function translatedWords<T>(define: (t: TFunction) => T): () => T {
  const byLanguage: Record<string, T> = {};
  const current = (): T => (byLanguage[i18n.language] ??= define(i18n.getFixedT(i18n.language)));
  return function useWords() {
    return useSyncExternalStore(onLanguageChange, current);
  };
}
