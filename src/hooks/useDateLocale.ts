import { useLocales } from "expo-localization";
import type { DateLocale } from "@/lib/language/days";
import { useLanguage } from "./useLanguage";

/** Dates are worded in the app's language, and ordered as the phone's region orders them. */
export function useDateLocale(): DateLocale {
  const language = useLanguage();
  const [{ regionCode }] = useLocales();
  return regionCode ? `${language}-${regionCode}` : language;
}
