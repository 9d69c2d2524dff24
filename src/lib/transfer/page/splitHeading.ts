import { anyOf, pattern } from "@/lib/chordpro/words/anyOf";

/** What else is known of the song that a heading names. */
export interface Hints {
  isSung: (words: string) => boolean;
  isFileName: (words: string) => boolean;
}

/** What a site calls a chart, as in "Tin Roof Chords (ver 2)" or "Kunci Gitar Tin Roof". */
export const CHART_WORD = String.raw`(?:guitar |ukulele )?${anyOf("siteChart")}(?: \(ver \d+\))?`;
export const CHART_WORDS = pattern`^${CHART_WORD} | ${CHART_WORD}$`;
const ARTIST_FIRST = /^(?:kunci gitar|chord) /i;
/** "Stand by Me by Ben" is split at its last "by". */
const BY = /^(.+) (?:by|BY) (.+)$/;
const DASH = /^(.+?) [-–—/／] (.+)$/;
const COMMA = /^([^,]+), ([^,]+)$/;
const SURE_SPLITS = [
  /^(.+?) +(?:recorded|performed) by (.+?)(?:\. .*)?$/i,
  /^(.*?\S) {3,}\(?(.+?)\)?$/,
];

export function tidyName(name = ""): string {
  return name
    .replace(CHART_WORDS, "")
    .replace(/\s+/g, " ")
    .replace(/(?<=[a-z]{2})\.$/, "")
    .trim()
    .replace(/^["“«*=#]+ ?(.+?) ?["”»*=#]+$/, "$1");
}

/** Whether all but the short words have capitals, as in "Florence and the Gulls". */
export function isCapitalised(text: string): boolean {
  return !/^[a-zà-ÿ]| [a-zà-ÿ]{4}/.test(text.replace(/ \(.*\)$/, ""));
}

function findParts(line: string, { isSung, isFileName }: Hints): string[] | null {
  const parts = (split: RegExp): string[] | null =>
    split.exec(line)?.slice(1).map(tidyName) ?? null;
  const [by, comma] = [parts(BY), parts(COMMA)];
  const sure = SURE_SPLITS.map(parts).find(Boolean);
  if (sure || isFileName(line)) return sure ?? parts(DASH);
  const namesArtist = ([title = "", artist = ""]: string[]): boolean =>
    isFileName(title) ||
    (/^[^a-zà-ÿ]/.test(artist) && !isSung(artist) && !/^(?:Me|My|Your?)\b/i.test(artist));
  if (by && namesArtist(by)) return by;
  const [title = "", artist = ""] = comma ?? [];
  const parted = isFileName(title) || (isSung(title) && !isSung(artist) && isCapitalised(artist));
  return parts(DASH) ?? (parted ? comma : null);
}

/**
 * "Tin Roof - The Gulls" is a title and an artist, unless only the second part is sung. A line that
 * is sung whole or names the file, such as "Down by the River", is not split.
 */
export function splitHeading(text: string, hints: Hints): [title: string, artist: string] {
  const line = tidyName(text);
  const [first = line, second = ""] =
    (hints.isSung(line) ? null : findParts(text.replace(CHART_WORDS, ""), hints)) ?? [];
  const isTitle = (words: string): boolean => hints.isFileName(words) || hints.isSung(words);
  const swapped =
    DASH.test(line) && (ARTIST_FIRST.test(text) || (isTitle(second) && !isTitle(first)));
  return swapped && second ? [second, first] : [first, second];
}
