import { getLocales, useLocales } from "expo-localization";

/** The phone's languages as tags, such as "de-CH", with the preferred one first. */
export function phoneLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** The same tags as one text, which changes when they do. */
export function usePhoneLanguages(): string {
  return useLocales()
    .map(({ languageTag }) => languageTag)
    .join();
}
