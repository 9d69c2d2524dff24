import { useSyncExternalStore } from "react";

/** expo-localization also formats numbers in each language, which holds up a start by several frames. */
export function phoneLanguages(): readonly string[] {
  return navigator.languages;
}

function onChange(changed: () => void): () => void {
  addEventListener("languagechange", changed);
  return () => removeEventListener("languagechange", changed);
}

export function usePhoneLanguages(): string {
  return useSyncExternalStore(onChange, () => phoneLanguages().join());
}
