import { LANGUAGES, type Language, type Settings } from "@/lib/model/settings";

export const OWN_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português",
  de: "Deutsch",
  fr: "Français",
  it: "Italiano",
  ja: "日本語",
  id: "Bahasa Indonesia",
};

function supported(tag: string): Language | undefined {
  const [code] = tag.toLowerCase().split(/[-_]/);
  // Android may still report Indonesian by its withdrawn code.
  return code === "in" ? "id" : LANGUAGES.find((language) => language === code);
}

/** The user's choice, else the first supported language in the phone's list, else English. */
export function chooseLanguage(
  choice: Settings["language"],
  phoneTags: readonly string[],
): Language {
  if (choice !== "system") return choice;
  return phoneTags.map(supported).find((language) => language !== undefined) ?? "en";
}
