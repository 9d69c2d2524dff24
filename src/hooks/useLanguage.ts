import { useTranslation } from "react-i18next";
import type { Language } from "@/lib/model/settings";

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
