import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { unzipSync, ZipPassThrough, type UnzipFileInfo, type UnzipOptions } from "fflate";
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILES, type ImportFailure } from "../importFailure";
import { failureByEntries, failureByName } from "./unreadable";

/** Files are unpacked this much at a time, so that memory stays small and progress shows. */
const BATCH_BYTES = 1024 ** 2;
/** Folders, hidden files, and what macOS, Windows, Word, OpenSong and SongbookPro keep for themselves. */
const SYSTEM_FILE =
  /\/$|(?:^|\/)(?:__MACOSX\/|\.[_a-z]|~\$|(?:thumbs\.db|desktop\.ini|Icon\r|_cache|dataFile\.hash|settings\.hive)$)/i;
/** SongbookPro keeps everything in this one file. The others beside it are its settings. */
export const SONGBOOK_PRO_DATA = "dataFile.txt";
/** Each broken file costs another pass over its batch, so the rest of a badly broken batch is given up. */
const RETRIES = 3;
const STORED = 0;
const DEFLATED = 8;
/** Where the fields that fflate does not report stand in a record of the ZIP's directory. */
const RECORD = { signature: 0x02014b50, flags: 8, checksum: 16, length: 46 };
/** Old tools write names in a code page that the ZIP does not name. Newer ones write UTF-8. */
const NAMES: UnzipOptions = { filenameDecoder: (name) => legacyHookDecode(name, "utf-8") };

interface Entry extends UnzipFileInfo {
  index: number;
  path: string;
  checksum: number;
  encrypted: boolean;
}

/** What an archive, together with the archives inside it, may still unpack. */
export interface Allowance {
  files: number;
  bytes: number;
}

export type Unpacked =
  | { path?: string; failure: ImportFailure }
  | { path: string; bytes: Uint8Array };

export function fullAllowance(): Allowance {
  return { files: MAX_ARCHIVE_FILES, bytes: MAX_ARCHIVE_BYTES };
}

export function isZip([p, k, kind = 0]: Uint8Array): boolean {
  return p === 0x50 && k === 0x4b && (kind === 3 || kind === 5);
}

/** fflate checks neither checksums nor passwords, so both are taken from the directory, at the ZIP's end. */
function withChecksums(zip: Uint8Array, files: UnzipFileInfo[]): Entry[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  let at = zip.length;
  const entries: Entry[] = [];
  for (const [index, file] of [...files.entries()].reverse()) {
    at -= RECORD.length;
    while (view.getUint32(at, true) !== RECORD.signature) at--;
    const checksum = view.getInt32(at + RECORD.checksum, true);
    const encrypted = (view.getUint8(at + RECORD.flags) & 1) === 1;
    entries.push({ ...file, index, path: file.name.replaceAll("\\", "/"), checksum, encrypted });
  }
  return entries.reverse();
}

/** Reads the directory only. Nothing is unpacked. */
function listEntries(zip: Uint8Array): Entry[] | ImportFailure {
  const files: UnzipFileInfo[] = [];
  // A Mac adds a hidden twin for each file, and folders are listed too.
  const tooMany = (): boolean => files.length > 3 * MAX_ARCHIVE_FILES;
  try {
    unzipSync(zip, {
      ...NAMES,
      filter(file) {
        files.push(file);
        if (tooMany()) throw new RangeError("Too many entries.");
        return false;
      },
    });
    return withChecksums(zip, files);
  } catch {
    return tooMany() ? "archiveTooLarge" : "damaged";
  }
}

function checksumOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough("");
  file.ondata = () => undefined;
  file.push(bytes, true);
  return file.crc | 0;
}

/** Known without unpacking, so that recordings and PDFs beside the songs cost no time. */
function failureOf({
  path,
  encrypted,
  compression,
  size,
  originalSize,
}: Entry): ImportFailure | undefined {
  if (encrypted) return "password";
  if (compression !== STORED && compression !== DEFLATED) return "unknownFormat";
  // Packing never makes a file much larger, so this one would unpack to more than it admits.
  return size > 2 * originalSize + 1024 ? "damaged" : failureByName(path);
}

/** A ZIP may list one name twice, and fflate returns files by name, so a repeat starts a new batch. */
function* batchesOf(entries: Entry[]): Generator<Entry[]> {
  let batch = new Map<string, Entry>();
  let bytes = 0;
  for (const entry of entries) {
    if (bytes >= BATCH_BYTES || batch.has(entry.name)) {
      yield [...batch.values()];
      batch = new Map();
      bytes = 0;
    }
    batch.set(entry.name, entry);
    bytes += failureOf(entry) ? 0 : entry.originalSize;
  }
  yield [...batch.values()];
}

function unpackBatch(
  zip: Uint8Array,
  batch: Entry[],
  retries = RETRIES,
): Record<string, Uint8Array> {
  const wanted = new Set(batch.filter((entry) => !failureOf(entry)).map(({ index }) => index));
  let index = 0;
  try {
    return unzipSync(zip, { ...NAMES, filter: () => wanted.has(index++) });
  } catch {
    // One broken file stops fflate. It is the last one that it asked about.
    const intact = batch.filter((entry) => entry.index !== index - 1);
    return retries > 0 ? unpackBatch(zip, intact, retries - 1) : {};
  }
}

/** Each file of a ZIP in turn, without the system's own. The limits are checked before any is unpacked. */
export function* unpackZip(zip: Uint8Array, allowance: Allowance): Generator<Unpacked> {
  const listed = listEntries(zip);
  if (typeof listed === "string") return yield { failure: listed };
  const otherKind = failureByEntries(listed.map(({ path }) => path));
  if (otherKind) return yield { failure: otherKind };

  const isSongbookPro = listed.some(({ path }) => path === SONGBOOK_PRO_DATA);
  const entries = listed.filter(({ path }) =>
    isSongbookPro ? path === SONGBOOK_PRO_DATA : !SYSTEM_FILE.test(path),
  );
  if (entries.length === 0) return yield { failure: "empty" };
  const bytes = entries.reduce(
    (sum, entry) => sum + (failureOf(entry) ? 0 : entry.originalSize),
    0,
  );
  if (entries.length > allowance.files || bytes > allowance.bytes) {
    return yield { failure: "archiveTooLarge" };
  }
  allowance.files -= entries.length;
  allowance.bytes -= bytes;

  for (const batch of batchesOf(entries)) {
    const files = unpackBatch(zip, batch);
    for (const entry of batch) {
      const { path, name, checksum } = entry;
      const file = files[name];
      if (file && checksumOf(file) === checksum) yield { path, bytes: file };
      else yield { path, failure: failureOf(entry) ?? "damaged" };
    }
  }
}
