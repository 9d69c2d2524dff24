import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { de } from "date-fns/locale/de";
import { enCA } from "date-fns/locale/en-CA";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { frCA } from "date-fns/locale/fr-CA";
import { id } from "date-fns/locale/id";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { ptBR } from "date-fns/locale/pt-BR";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "@/lib/model/settings";

/** The app's language, with the phone's region if it has one: "en-GB", or "de". */
export type DateLocale = Language | `${Language}-${string}`;

const LOCALE_BY_LANGUAGE: Record<Language, Locale> = { en: enUS, es, pt: ptBR, de, fr, it, ja, id };
/** English follows the order of the region. Regions that are in neither list put the day first. */
const MONTH_FIRST_REGIONS = "AS GU MH MP PH PR UM US VI".split(" ");
const YEAR_FIRST_REGIONS = "CA CN HU JP KR LT SE TW ZA".split(" ");
const ISO_DAY = "yyyy-MM-dd";
const WORDED_PATTERNS = { short: "PP", full: "PPPP" };

function localeFor(dateLocale: DateLocale): Locale {
  const [language, region] = dateLocale.split("-") as [Language, string?];
  if (language === "fr" && region === "CA") return frCA;
  if (language !== "en" || !region || MONTH_FIRST_REGIONS.includes(region)) {
    return LOCALE_BY_LANGUAGE[language];
  }
  return YEAR_FIRST_REGIONS.includes(region) ? enCA : enGB;
}

/** The pattern of a typed day, such as "dd/MM/yyyy". */
export function typedDayPattern(dateLocale: DateLocale): string {
  return localeFor(dateLocale).formatLong.date({ width: "short" }).replace(/y+/, "yyyy");
}

/** The calendar day of a moment, where the phone is. */
export function dayOf(moment: Date): string {
  return format(moment, ISO_DAY);
}

/** `typed` is the all-figures form that `parseDay` reads back. */
export function formatDay(
  day: string,
  dateLocale: DateLocale,
  form: "typed" | "short" | "full",
): string {
  const pattern = form === "typed" ? typedDayPattern(dateLocale) : WORDED_PATTERNS[form];
  return format(parseISO(day), pattern, { locale: localeFor(dateLocale) });
}

/**
 * Reads a day typed in the locale's order, or year first, with any separators. A two-figure year
 * is in this century. Returns null for anything else.
 */
export function parseDay(text: string, dateLocale: DateLocale): string | null {
  const figures = /^(\d+)[-/.,\s年]+(\d+)[-/.,\s月]+(\d+)[.日]?$/.exec(
    text.normalize("NFKC").trim(),
  );
  if (!figures) return null;
  const usual = typedDayPattern(dateLocale).replace(/\W/g, " ");
  const order = figures[1]?.length === 4 ? "y MM dd" : usual;
  const yearFigures = figures[order.startsWith("y") ? 1 : 3]?.length;
  if (yearFigures !== 2 && yearFigures !== 4) return null;
  const pattern = order.replace(/y+/, "y".repeat(yearFigures));
  const day = parse(figures.slice(1).join(" "), pattern, new Date(2050, 0));
  return Number.isNaN(day.getTime()) ? null : dayOf(day);
}
