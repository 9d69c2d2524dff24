import * as v from "valibot";
import { NEW_SONG, splitSongs, TITLE_LINE } from "@/lib/chordpro/splitSongs";
import {
  END_DIRECTIVE,
  readDirectiveValue,
  SETLIST_DIRECTIVE,
  SETTINGS_DIRECTIVE,
  SONG_DIRECTIVE,
  uncomment,
} from "./exportSyntax";

/** A whole line that holds one of the app's directives. An editor may have added spaces to it. */
function ownLines(directive: string): RegExp {
  return new RegExp(
    String.raw`^[ \t\ufeff]*\{[ \t]*${directive}[^\S\r\n]*(?:\r\r?\n|[\r\n]|$)`,
    "gim",
  );
}

const VALUE = String.raw`[ \t]*:([^\r\n{}]*)`;
const SONG_LINES = ownLines(String.raw`${SONG_DIRECTIVE}${VALUE}\}`);
/** The closing brace is missing where the file was cut. */
const FILE_LINES = ownLines(String.raw`(${SETLIST_DIRECTIVE}|${SETTINGS_DIRECTIVE})${VALUE}(\}|$)`);
const LAST_LINES = ownLines(String.raw`${END_DIRECTIVE}[ \t]*\}`);
const ANY_OWN_LINE = new RegExp(
  String.raw`^[ \t\ufeff]*\{[ \t]*${SONG_DIRECTIVE}\w*[ \t]*:\s*%7B`,
  "im",
);
const SONG_BREAKS = new RegExp(String.raw`${NEW_SONG.source}(?:\r\n|\r|\n)?`, "im");
/** A line that is neither a directive nor a remark. */
export const CHART_LINE = /^[ \t\ufeff]*[^\s{#]/m;

const extentSchema = v.object({ format: v.number(), bodyLength: v.number() });

/** A song as the app wrote it, perhaps edited since: its header, its directive's value and its text. */
export interface OwnSongText {
  header: string;
  value: string;
  text: string;
}

export interface ExportParts {
  /** In the file's order. Plain text is what someone has pasted in. */
  songs: (OwnSongText | string)[];
  /** The values of the directives, each once. */
  setlists: string[];
  settings: string[];
  hasEnd: boolean;
}

/** Whether the app wrote this text, or part of it. */
export function isOwnExport(text: string): boolean {
  return ANY_OWN_LINE.test(text);
}

/** Where the header starts in the text above a song's directive. */
function headerStart(above: string, opensStretch: boolean): number {
  const titles = [...above.matchAll(TITLE_LINE)];
  const start = titles.at(-1)?.index;
  if (start === undefined) return opensStretch ? 0 : above.length;
  const isOnlyRemarks =
    opensStretch && titles.length === 1 && !CHART_LINE.test(above.slice(0, start));
  return isOnlyRemarks ? 0 : start;
}

/** Whether a song's text is as long as when it was exported. */
export function hasItsLength({ value, text }: OwnSongText): boolean {
  const length = readDirectiveValue(value, extentSchema)?.bodyLength;
  return text.endsWith("\n") && uncomment(text).length - 1 === length;
}

/** How much of the text under a song's directive is its own. The rest has been pasted in. */
function ownLength(song: OwnSongText): number {
  const { header, value, text } = song;
  const titleAt = text.search(TITLE_LINE);
  if (titleAt < 0 || hasItsLength(song)) return text.length;
  // Before format 3, a title that shared its line was not commented out.
  if ((readDirectiveValue(value, extentSchema)?.format ?? 1) >= 3) return titleAt;
  const [first = ""] = splitSongs(header + text);
  return Math.max(0, first.length - header.length);
}

/** The songs between two `{new_song}` lines. There is one, unless someone has pasted others in. */
function splitStretch(stretch: string): ExportParts["songs"] {
  // Splitting leaves the directives' values at the odd places, with the texts around them.
  const pieces = stretch.split(SONG_LINES);
  const songs: ExportParts["songs"] = [];
  let header = "";
  for (let at = 0; at < pieces.length; at += 2) {
    const piece = pieces[at] ?? "";
    const end = at === pieces.length - 1 ? piece.length : headerStart(piece, at === 0);
    const below = piece.slice(0, end);
    const value = pieces[at - 1];
    const pastedAt = value === undefined ? 0 : ownLength({ header, value, text: below });
    if (value !== undefined) songs.push({ header, value, text: below.slice(0, pastedAt) });
    if (/\S/.test(below.slice(pastedAt))) songs.push(below.slice(pastedAt));
    header = piece.slice(end);
  }
  return songs;
}

/** Two sent sets that were joined into one file may both hold a song. */
function withoutRepeats(songs: ExportParts["songs"]): ExportParts["songs"] {
  const seen = new Map<string, OwnSongText>();
  return songs.filter((song) => {
    // The first release wrote no ids, so its twins are alike in every character.
    if (typeof song === "string" || !song.value.includes("%22id%22")) return true;
    const earlier = seen.get(song.value);
    seen.set(song.value, song);
    return (
      earlier?.header.trim() !== song.header.trim() || earlier.text.trim() !== song.text.trim()
    );
  });
}

export function splitExport(text: string): ExportParts {
  const [setlists, settings] = [new Set<string>(), new Set<string>()];
  const hasEnd = text.search(LAST_LINES) >= 0;
  const songsText = text.replace(FILE_LINES, (_, name: string, value: string, brace: string) => {
    if (brace || hasEnd)
      (name.toLowerCase() === SETLIST_DIRECTIVE ? setlists : settings).add(value.trim());
    return "";
  });
  const stretches = songsText.split(LAST_LINES).flatMap((part) => part.split(SONG_BREAKS));
  return {
    songs: withoutRepeats(stretches.flatMap(splitStretch)),
    setlists: [...setlists],
    settings: [...settings],
    hasEnd,
  };
}
