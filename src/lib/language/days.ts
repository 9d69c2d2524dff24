import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { id } from "date-fns/locale/id";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { ptBR } from "date-fns/locale/pt-BR";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "@/lib/model/settings";

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, es, pt: ptBR, de, fr, it, ja, id };
const ISO_DAY = "yyyy-MM-dd";
const PATTERNS = { typed: "P", short: "PP", full: "PPPP" };

/** The calendar day of a moment, where the phone is. */
export function dayOf(moment: Date): string {
  return format(moment, ISO_DAY);
}

/** `typed` is the all-figures form that `parseDay` reads back. */
export function formatDay(day: string, language: Language, form: keyof typeof PATTERNS): string {
  return format(parseISO(day), PATTERNS[form], { locale: DATE_LOCALES[language] });
}

/**
 * Reads a day typed in the language's order, or year first, with any separators. A two-figure year
 * is in this century. Returns null for anything else.
 */
export function parseDay(text: string, language: Language): string | null {
  const figures = /^(\d+)[-/.,\s年]+(\d+)[-/.,\s月]+(\d+)[.日]?$/.exec(
    text.normalize("NFKC").trim(),
  );
  if (!figures) return null;
  const locale = DATE_LOCALES[language];
  const usual = locale.formatLong.date({ width: "short" }).replace(/\W/g, " ");
  const order = figures[1]?.length === 4 ? "y MM dd" : usual;
  const yearFigures = figures[order.startsWith("y") ? 1 : 3]?.length;
  if (yearFigures !== 2 && yearFigures !== 4) return null;
  const pattern = order.replace(/y+/, "y".repeat(yearFigures));
  const day = parse(figures.slice(1).join(" "), pattern, new Date(2050, 0), { locale });
  return Number.isNaN(day.getTime()) ? null : dayOf(day);
}
