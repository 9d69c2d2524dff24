import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { readSong } from "@/lib/chordpro/readSong";
import {
  BLANK_DETAILS,
  MAX_BODY_BYTES,
  songFieldsSchema,
  TITLE_LENGTH,
  type SongFields,
} from "@/lib/model/song";
import { isSealed, NEW_SONG, readExport } from "./envelope";

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export type ImportFailure = "empty" | "binary" | "encoding" | "songTooLarge" | "fileTooLarge";
export type Imported = { song: SongFields; namesCapo: boolean } | { failure: ImportFailure };

/** An exported song is longer than its body, by its header and by the lines that it mutes. */
const MAX_SEALED_LENGTH = 4 * MAX_BODY_BYTES;
const UTF_16_MARKS = ["255,254", "254,255"];
const SONG_BREAK = new RegExp(`${NEW_SONG.source}(?:\\r\\n|\\r|\\n)?`, "gim");

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Text has hardly any control bytes, unless it is UTF-16, which says so in its first two. */
function isBinary(bytes: Uint8Array): boolean {
  const start = bytes.subarray(0, 4096);
  if (UTF_16_MARKS.includes(start.subarray(0, 2).join())) return false;
  return start.filter((byte) => byte < 8).length > start.length / 100;
}

function* splitSongs(text: string): Generator<string> {
  let start = 0;
  for (const match of text.matchAll(SONG_BREAK)) {
    yield text.slice(start, match.index);
    start = match.index + match[0].length;
  }
  yield text.slice(start);
}

function titleFromName(name: string): string {
  const title =
    name
      .normalize("NFC")
      .replace(/\.\w{1,8}$/, "")
      .trim() ||
    name.trim() ||
    "?";
  return title.slice(0, TITLE_LENGTH.max).replace(/[\ud800-\udbff]$/, "");
}

/** Null when the text holds nothing: no line to show, and no title. */
function importSong(name: string, text: string): Imported | null {
  const sealed = text.length <= MAX_SEALED_LENGTH ? readExport(text) : null;
  const body = sealed?.body ?? text;
  if (body.length > MAX_BODY_BYTES || !v.is(songFieldsSchema.entries.body, body)) {
    return { failure: "songTooLarge" };
  }
  const parsed = readSong(body, null);
  const namesCapo = (parsed.fields.capo ?? 0) > 0;
  if (sealed) return { song: { ...sealed, title: sealed.title || titleFromName(name) }, namesCapo };
  if (parsed.lines.length === 0 && parsed.fields.title === null) return null;
  const writtenChords = /\.onsong$/i.test(name) ? "sounding" : parsed.writtenChords;
  const stated = fieldsFromText(parsed, writtenChords);
  return {
    song: { ...BLANK_DETAILS, title: titleFromName(name), ...stated, writtenChords, body },
    namesCapo,
  };
}

/** Reads a file's songs one at a time, so that the caller can show progress between them. */
export function* importFile(name: string, bytes: Uint8Array): Generator<Imported> {
  if (bytes.length > MAX_FILE_BYTES) return yield { failure: "fileTooLarge" };
  const text = decode(bytes);
  if (text === null) return yield { failure: isBinary(bytes) ? "binary" : "encoding" };
  if ((isBinary(bytes) && !isSealed(text)) || /^(?:\{\\rtf|%PDF-)/.test(text))
    return yield { failure: "binary" };
  let count = 0;
  let first = true;
  for (const songText of splitSongs(text)) {
    const blank = songText.trim() === "";
    const result = blank ? null : importSong(name, songText);
    // Comments and settings may stand before the first song.
    if (result || !(blank || first)) {
      count++;
      yield result ?? { failure: "empty" };
    }
    first = false;
  }
  if (count === 0) yield { failure: "empty" };
}
