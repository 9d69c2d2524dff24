import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { readSong } from "@/lib/chordpro/readSong";
import { LINE_END } from "@/lib/chordpro/splitLines";
import {
  BLANK_DETAILS,
  songFieldsSchema,
  type SongDetails,
  type SongFields,
} from "@/lib/model/song";

/*
 * An exported song is a standard header, then one directive of our own, then the body. Other
 * readers ignore the directive. For us it ends the header, and holds what the header cannot say.
 */

export const NEW_SONG = /^[ \t\ufeff]*\{[ \t]*(?:new_song|ns)\b[\w :="']{0,80}\}[ \t]*$/i;

const SEAL = /^\{x_songbook: ([^\s{}]*)\}\r?\n/m;
/** Turns a line of the body into a comment for other readers. */
const MUTE = "#songbook ";
const LINES_AND_ENDS = new RegExp(`(${LINE_END.source})`);
const extrasSchema = v.partial(v.omit(songFieldsSchema, ["body"]));

function mapLines(text: string, change: (line: string, index: number) => string): string {
  const parts = text.split(LINES_AND_ENDS);
  return parts.map((part, index) => (index % 2 === 0 ? change(part, index / 2) : part)).join("");
}

function detailsIn(header: string): SongDetails {
  return { ...BLANK_DETAILS, ...fieldsFromText(readSong(header, null), "shapes") };
}

/** `fieldLines` are the body's own statements of its fields, which the header replaces. */
export function writeExport(
  header: string,
  { body, ...details }: SongFields,
  fieldLines: number[],
): string {
  const stated = detailsIn(header);
  const names = Object.keys(BLANK_DETAILS) as (keyof SongDetails)[];
  const extras = names
    .filter((name) => details[name] !== stated[name])
    .map((name) => [name, details[name]]);
  const replaced = new Set(fieldLines);
  const muted = mapLines(body, (line, index) =>
    replaced.has(index) || line.startsWith(MUTE) || NEW_SONG.test(line) ? MUTE + line : line,
  );
  const value = encodeURIComponent(JSON.stringify(Object.fromEntries(extras)));
  return `${header}{x_songbook: ${value}}\n${muted}\n`;
}

function readExtras(value: string): Partial<SongDetails> | null {
  try {
    return v.parse(extrasSchema, JSON.parse(decodeURIComponent(value)));
  } catch {
    return null;
  }
}

export function isSealed(text: string): boolean {
  return text.includes("{x_songbook: ") && SEAL.test(text);
}

/** The song that `writeExport` wrote. Null for any other text, which is then read as plain ChordPro. */
export function readExport(text: string): SongFields | null {
  const match = text.includes("{x_songbook: ") ? SEAL.exec(text) : null;
  const extras = match && match.index < 4096 ? readExtras(match[1] ?? "") : null;
  if (!match || !extras) return null;
  const header = text.slice(0, match.index);
  if (readSong(header, null).lines.length > 0) return null;
  const muted = text.slice(match.index + match[0].length).replace(/\n$/, "");
  const body = mapLines(muted, (line) => (line.startsWith(MUTE) ? line.slice(MUTE.length) : line));
  return { ...detailsIn(header), ...extras, body };
}
