import { readSong } from "@/lib/chordpro/readSong";
import type { Edits } from "@/lib/editing/songForm";
import { TITLE_LENGTH } from "@/lib/model/song";
import { findHeading, type Heading } from "@/lib/transfer/page/findHeading";
import {
  A_WORD,
  findSettings,
  isSiteHeader,
  readPageLines,
  type PageLine,
} from "@/lib/transfer/page/pageLines";

/** What surrounds the song in a pasted text, and the text without it. */
export interface Clutter {
  before: string[];
  after: string[];
  trimmed: string;
}

export interface PastedChart {
  /** Everything that was pasted. A key or capo that the clutter hides is repeated at its top. */
  text: string;
  /** A title and an artist, where the text does not state them in a way that the reader knows. */
  proposed: Pick<Edits, "title" | "artist">;
  clutter: Clutter | null;
}

/** An advertisement in mid-song is no more than this many of the site's lines. */
const MOST_SITE_LINES_IN_SONG = 2;
/** Fewer lines of music than this, away from the song, are a reader's comment or a list of chords. */
const LEAST_MUSIC = 4;
const MOST_LINES_ABOVE = 600;
const MOST_MENU_WORDS = 3;
const LONGEST_FIRST_LINE = 48;
/** These buttons could as well be a song's last line, so a site's footer never starts at one. */
const OFTEN_SUNG = /^(?:home|help|search|save|share|cerca|cari|buscar)$/i;
const REMARK = /^\(|.\d|\b(?:capo|tab|riff)\b/i;

/** The first and the last line of the song's music. A text with no chords is taken by its plain lines. */
function findMusic(lines: PageLine[]): { first: number; last: number } {
  const hasChords = lines.some(({ kind }) => kind === "music");
  const groups: number[][] = [];
  let siteLines = Infinity;
  lines.forEach(({ kind, text }, at) => {
    if (kind === "site") siteLines++;
    if (hasChords ? kind !== "music" : kind !== "text" || text.length < 20) return;
    if (siteLines > MOST_SITE_LINES_IN_SONG) groups.push([]);
    groups.at(-1)?.push(at);
    siteLines = 0;
  });
  const least = Math.min(LEAST_MUSIC, Math.max(...groups.map(({ length }) => length)));
  const music = groups.filter(({ length }) => length >= least).flat();
  return { first: music[0] ?? 0, last: music.at(-1) ?? lines.length };
}

/** "Top songs" or a lone "Em" may be left of a site's header. "[Intro]" and "Em 022000" are the author's. */
function isMenuLine({ kind, text }: PageLine): boolean {
  return (
    kind !== "label" && text.split(/\s+/).length <= MOST_MENU_WORDS && !/[\dx]{3}|[[:]/.test(text)
  );
}

/** The song starts after the site's last line above it, any menu that follows, and its own heading. */
function endOfTopClutter(head: PageLine[], heading: Heading | null): number {
  let end = head.findLastIndex(({ kind }) => kind === "site") + 1;
  const lastBreak = isSiteHeader(head) ? head.findLastIndex(({ kind }) => kind === "blank") : 0;
  while (end < lastBreak && isMenuLine(head[end] as PageLine)) end++;
  const [first = -1, last = first] = heading?.lines ?? [];
  const comesNext = head.slice(end, first).every(({ kind }) => kind === "blank");
  return last >= end && comesNext ? last + 1 : end;
}

/** Verses with no chords often follow the last chord, so only the site's own words end a song. */
function startOfBottomClutter(lines: PageLine[], lastMusic: number): number {
  const site = lines.flatMap(({ kind, text }, at) =>
    kind === "site" && at > lastMusic && !OFTEN_SUNG.test(text) ? at : [],
  );
  const [first = lines.length] = site;
  return site.length > 1 || /https?:|www\./.test(lines[first]?.text ?? "") ? first : lines.length;
}

/** A song with no heading is named by its first line, as a hymn is. "(4 bars)" or "Riff 2" is not that line. */
function firstSungWords(lines: PageLine[]): string {
  const sung = lines.filter(({ words }) => A_WORD.test(words) && !REMARK.test(words));
  const words = (sung.find(({ kind }) => kind === "music") ?? sung[0])?.words ?? "";
  const short =
    words.length > LONGEST_FIRST_LINE
      ? words.slice(0, LONGEST_FIRST_LINE).replace(/ \S*$/, "")
      : words;
  return short.replace(/^\d+\. ?|^\/+|_+|[\s,;:.]+$/g, "");
}

function withoutBlankEnds(lines: string[]): string {
  const filled = (line: string): boolean => line.trim() !== "";
  return lines.slice(lines.findIndex(filled), lines.findLastIndex(filled) + 1).join("\n");
}

/** Finds the song in a text from the clipboard, which may be a whole web page. It removes nothing. */
export function readPastedChart(pasted: string): PastedChart {
  const lines = readPageLines(pasted);
  const music = findMusic(lines);
  const head = lines.slice(0, Math.min(music.first, MOST_LINES_ABOVE));
  const whole = readSong(pasted, null).fields;
  const isChordPro = whole.title !== null && head.some(({ text }) => text.startsWith("{"));
  const namesItself = isChordPro || (whole.title !== null && !isSiteHeader(head));
  const heading = namesItself ? null : findHeading(lines, head.length);
  const start = isChordPro ? 0 : endOfTopClutter(head, heading);
  const end = startOfBottomClutter(lines, music.last);

  const settings = findSettings(lines.slice(0, start));
  const song = withoutBlankEnds(pasted.split("\n").slice(start, end));
  const trimmed = [...settings.filter((setting) => !song.includes(setting)), song].join("\n");
  const inTrimmed = readSong(trimmed, null).fields;
  const hidden = inTrimmed.key !== whole.key || inTrimmed.capo !== whole.capo;

  const proposed: PastedChart["proposed"] = {};
  for (const field of ["title", "artist"] as const) {
    const lastResort = field === "title" ? firstSungWords(lines.slice(music.first, end)) : "";
    const value = heading?.[field] || (inTrimmed[field] ?? whole[field] ?? lastResort);
    const statedEitherWay = value === inTrimmed[field] && value === whole[field];
    if (value && !statedEitherWay) proposed[field] = value.slice(0, TITLE_LENGTH.max);
  }

  const filled = (part: PageLine[]): string[] => part.map(({ text }) => text).filter(Boolean);
  const before = filled(lines.slice(0, start)).filter((text) => !settings.includes(text));
  const after = filled(lines.slice(end));
  return {
    text: [...(hidden ? findSettings(head) : []), pasted].join("\n"),
    proposed,
    clutter: before.length + after.length > 0 ? { before, after, trimmed } : null,
  };
}
