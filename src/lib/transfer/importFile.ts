import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { splitSongs } from "@/lib/chordpro/splitSongs";
import { isMarkup, readMarkup } from "./formats/markup";
import { isSongbookProData, readSongbookPro, SONGBOOK_PRO_DATA } from "./formats/songbookPro";
import { failureByName, failureBySignature } from "./formats/unreadable";
import { fullAllowance, isZip, unpackZip, type Allowance } from "./formats/zip";
import type { Imported } from "./imported";
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, type ImportFailure } from "./importFailure";
import { readExport } from "./readExport";
import { songFromText, titleFromName } from "./songFromText";
import { isOwnExport } from "./splitExport";

/** This much of a file's start tells its kind. */
const START_BYTES = 4096;
const ARCHIVE_NAME = /\.(?:zip|sbp|sbpbackup)$/i;
/** A ZIP may hold a SongbookPro file, which is a ZIP itself. Deeper ones are not opened. */
const MAX_ARCHIVE_DEPTH = 2;
/** UTF-32, and UTF-16 without its mark, pass as UTF-8 with zeros between the letters. */
const NOT_TEXT = /[^\0]\0{1,3}[^\0]\0|^\0/;

function startOf(bytes: Uint8Array): string {
  return isomorphicDecode(bytes.subarray(0, START_BYTES));
}

/** UTF-8, or UTF-16 where its mark says so. Null for anything else. */
function decode(bytes: Uint8Array): string | null {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true });
  // A backup that was cut in the middle of a character still gives the songs before the cut.
  const mayBeCut = isOwnExport(startOf(bytes));
  try {
    return decoder.decode(bytes, { stream: mayBeCut });
  } catch {
    return null;
  }
}

/** Why a file is too large to be read, judged from its size and its first START_BYTES. */
function failureBySize(name: string, size: number, start: Uint8Array): ImportFailure | undefined {
  if (size <= MAX_FILE_BYTES) return undefined;
  const text = startOf(start);
  if (isOwnExport(text)) return undefined;
  if (!isZip(start) && !isSongbookProData(text)) {
    return failureBySignature(start) ?? failureByName(name) ?? "fileTooLarge";
  }
  return size > MAX_ARCHIVE_BYTES ? (failureByName(name) ?? "archiveTooLarge") : undefined;
}

function* readChordPro(name: string, text: string): Generator<Imported> {
  const writtenChords = /\.onsong$/i.test(name) ? "sounding" : undefined;
  for (const songText of splitSongs(text)) {
    const read = songFromText(name, songText, writtenChords);
    if ("song" in read && read.song.body !== songText)
      yield { ...read, asTyped: { title: titleFromName(name), body: songText } };
    // Remarks and settings may stand before, between and after the songs.
    else if ("song" in read || read.failure !== "empty") yield read;
  }
}

function readText(name: string, text: string): Iterable<Imported> {
  if (isOwnExport(text)) return readExport(text, (songText) => readChordPro(name, songText));
  if (NOT_TEXT.test(text.slice(0, 200))) return [{ failure: failureByName(name) ?? "encoding" }];
  if (isSongbookProData(text)) return readSongbookPro(text);
  return isMarkup(text) ? [readMarkup(name, text)] : readChordPro(name, text);
}

function* readArchive(zip: Uint8Array, allowance: Allowance, depth: number): Generator<Imported> {
  if (depth > MAX_ARCHIVE_DEPTH) return yield { failure: "unknownFormat" };
  for (const file of unpackZip(zip, allowance)) {
    if ("failure" in file) {
      yield file;
      continue;
    }
    const name = file.path.slice(file.path.lastIndexOf("/") + 1);
    const outer = file.path === SONGBOOK_PRO_DATA ? "" : file.path;
    for (const item of readFile(name, file.bytes, allowance, depth)) {
      yield { ...item, path: [outer, item.path].filter(Boolean).join("/") || undefined };
    }
  }
}

function* readFile(
  name: string,
  bytes: Uint8Array,
  allowance: Allowance,
  depth: number,
): Generator<Imported> {
  const refusal = failureBySize(name, bytes.length, bytes) ?? failureBySignature(bytes);
  if (refusal) return yield { failure: refusal };
  if (isZip(bytes)) return yield* readArchive(bytes, allowance, depth + 1);
  const text = decode(bytes);
  const named = ARCHIVE_NAME.test(name) ? "damaged" : failureByName(name);
  if (text === null) return yield { failure: named ?? "encoding" };
  if (named === "damaged" && !isMarkup(text)) return yield { failure: named };
  let found = false;
  for (const item of readText(name, text)) {
    found = true;
    yield item;
  }
  if (!found) yield { failure: "empty" };
}

/**
 * What a file holds, judged by its content. Songs are read one at a time, so that the caller can
 * show progress between them. It yields at least one item.
 */
export function importFile(name: string, bytes: Uint8Array): Generator<Imported> {
  return readFile(name, bytes, fullAllowance(), 0);
}

/** A file that has not been read yet. */
export interface UnreadFile {
  name: string;
  /** In bytes. */
  size: number;
  /** The whole file, or at least its first `length` bytes. */
  read: (length?: number) => Promise<Uint8Array>;
}

/** As `importFile`. A file past the limits is refused unread, since a video would not fit in memory. */
export async function readAndImport({ name, size, read }: UnreadFile): Promise<Iterable<Imported>> {
  const failure = size > MAX_FILE_BYTES && failureBySize(name, size, await read(START_BYTES));
  return failure ? [{ failure }] : importFile(name, await read());
}
