import type { Language } from "@/lib/settings/settings";

/** Dictionary order in a language, with "Psalm 9" before "Psalm 23". */
export function alphabeticalIn(language: Language): (a: string, b: string) => number {
  return new Intl.Collator(language, { numeric: true }).compare;
}
