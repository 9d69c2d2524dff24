import { type ChartLine, textOf } from "@/lib/chordpro/lines";
import type { SongSymbol } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import { anyOf, pattern } from "@/lib/chordpro/words/anyOf";

/**
 * - `music`: chords with their words, a row of several chords, or a tab.
 * - `chord`: one chord that stands alone, as in a site's list of diagrams.
 * - `label`: a section's name, or a ChordPro directive.
 * - `site`: a site's own words.
 * - `text`: anything else, such as a title, a remark or a verse with no chords.
 */
type PageLineKind = "music" | "chord" | "label" | "site" | "text" | "blank";

export interface PageLine {
  text: string;
  kind: PageLineKind;
  /** What is sung on it, if it is music. */
  words: string;
}

/** Two characters that are neither digits, spaces nor punctuation. */
export const A_WORD = /[^\s\d!-@[-`{-~]{2}/;

/** An address, a site's name, a trail of links, an index of letters. */
const SITE_SIGNS = String.raw`https?://|www\.|\w\.(?:com|net|org)\b|►|^»|\s»\s.*»|\s>\s.+\s>\s|^#? ?A B C D E F G H I\b`;
const SITE_NAMES = "ultimate.guitar|cifra ?club|lacuerda|chordwiki|u-?fret|chordtela";
const SITE_PHRASE = pattern`${SITE_SIGNS}|${SITE_NAMES}|^(?:difficulty|author|tabbed by)\b|${anyOf("sitePhrase")}`;
const SITE_BUTTON = pattern`^(?:x|[-+−]\d?|[\d.,]+(?: min| bpm)?|[★☆& ]+|(?:\+ ?)?${anyOf("siteButton")})$`;
/** A setting that a site puts above the song, with its value on the same line or the next. */
const SETTING_NAME = "Key|Capo|Tuning|Tom|Tono|Tonart|Tonalité|Tonalità|Afinação|Afinación";
const SITE_NEIGHBOURS = 3;
const LONGEST_SITE_LINE = 200;
const SETTING = new RegExp(`^(?:${SETTING_NAME}) ?:`, "i");

/** A site may copy as "Key:" and then "A", which is no chord over the next line. */
const SETTING_WITHOUT_VALUE = new RegExp(`${SETTING.source}$`, "i");

/** A button's word counts only near more of the site's words: "Home" alone may end a verse. */
function findSiteLines(texts: string[]): Set<number> {
  const filled = texts.flatMap((text, line) => {
    if (text === "" || text.startsWith("{")) return [];
    return {
      line,
      phrase: SITE_PHRASE.test(text.slice(0, LONGEST_SITE_LINE)),
      button: SITE_BUTTON.test(text),
      text,
    };
  });
  const site = filled.filter(({ line, phrase, button, text }, at) => {
    const isValue = SETTING_WITHOUT_VALUE.test(texts[line - 1] ?? "") && !/[:[]/.test(text);
    if (phrase || isValue) return true;
    if (!button) return false;
    const near = filled.slice(Math.max(0, at - SITE_NEIGHBOURS), at + SITE_NEIGHBOURS + 1);
    return near.some(
      (other) => other.phrase || (other.button && other.text !== text && A_WORD.test(other.text)),
    );
  });
  return new Set(site.map(({ line }) => line));
}

function kindOf({ kind, segments }: ChartLine, words: string, symbols: SongSymbol[]): PageLineKind {
  const chords = segments.filter(({ symbol }) => symbols[symbol]?.unbracketed === false).length;
  if (kind === "tab" || chords > 1) return "music";
  if (kind === "label") return "label";
  if (chords === 0) return "text";
  return words.length > 8 ? "music" : "chord";
}

/** Says what each line of a copied page is. The site's lines are hidden from the song's reader. */
export function readPageLines(page: string): PageLine[] {
  const lines = page.split("\n");
  const texts = lines.map((line) => line.trim());
  const site = findSiteLines(texts);
  const shown = lines.map((line, at) => (site.has(at) || SETTING.test(line) ? "" : line));
  const { preamble, sections, postscript, symbols } = readSong(shown.join("\n"), null);
  const result = texts.map((text, at): PageLine => {
    const plain = text === "" ? "blank" : text.startsWith("{") ? "label" : "text";
    return { text, kind: site.has(at) ? "site" : plain, words: "" };
  });
  for (const line of [...preamble, ...sections.flatMap((part) => part.lines), ...postscript]) {
    const pageLine = result[line.sourceLine];
    // "[Intro] G C D" gives a label and then a line of chords, and counts as the chords.
    if (line.kind === "gap" || (pageLine?.kind !== "text" && pageLine?.kind !== "label")) continue;
    if (pageLine.text.startsWith("{")) continue;
    const text = textOf(line.segments);
    pageLine.words = line.kind === "sung" ? text.replace(/\s+/g, " ").trim() : "";
    pageLine.kind = kindOf(line, pageLine.words, symbols);
  }
  return result;
}

/** The lines that state a key, capo, tempo, duration or unusual tuning, each on a line of its own. */
export function findSettings(lines: PageLine[]): string[] {
  const candidates = lines
    .map(({ text }) => text)
    .join("\n")
    .replace(new RegExp(`(?<=[^\\s{])(?=(?:${SETTING_NAME}):)`, "g"), "\n")
    .replace(new RegExp(`^(${SETTING_NAME}) ?:\\s+`, "gim"), "$1: ")
    .split("\n");
  return [...new Set(candidates)].filter(isSetting);
}

function isSetting(text: string): boolean {
  if (/^(?:tuning|afina\S+):/i.test(text)) return !/standard|E ?A ?D ?G ?B ?E$/i.test(text);
  const { key, capo, tempoBpm, durationSec } = readSong(text, null).fields;
  return (key ?? capo ?? tempoBpm ?? durationSec) !== null;
}

/** One line of a site's words may be the author's own link. */
export function isSiteHeader(head: PageLine[]): boolean {
  return head.filter(({ kind }) => kind === "site").length > 1;
}

export function namesSetting({ text, words }: PageLine): boolean {
  return SETTING.test(text) || (words === "" && isSetting(text));
}
