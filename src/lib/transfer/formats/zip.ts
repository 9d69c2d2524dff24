import { inflateSync, ZipPassThrough } from "fflate";
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILES, type ImportFailure } from "../importFailure";
import { failureByEntries, failureByName } from "./unreadable";
import { packedBytes, readZipDirectory, type ZipEntry } from "./zipDirectory";

/** Folders, hidden files, and what macOS, Windows, Word, OpenSong and SongbookPro keep for themselves. */
const SYSTEM_FILE =
  /\/$|(?:^|\/)(?:__MACOSX\/|\.[_a-z]|~\$|(?:thumbs\.db|desktop\.ini|Icon\r|_cache|dataFile\.hash)$)|\.hive$/i;
const STORED = 0;
const DEFLATED = 8;
/** Deflating cannot pack anything smaller than this share of its size. */
const TIGHTEST_PACKING = 1 / 1032;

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

function listEntries(zip: Uint8Array): ZipEntry[] | ImportFailure {
  const entries: ZipEntry[] = [];
  try {
    for (const entry of readZipDirectory(zip)) {
      // A Mac adds a hidden twin for each file, and folders are listed too.
      if (entries.push(entry) > 3 * MAX_ARCHIVE_FILES) return "archiveTooLarge";
    }
    return entries;
  } catch {
    return "damaged";
  }
}

function checksumOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough("");
  file.ondata = () => undefined;
  file.push(bytes, true);
  return file.crc | 0;
}

/** Known without unpacking, so that recordings and PDFs beside the songs cost no time. */
function failureOf(entry: ZipEntry): ImportFailure | undefined {
  const { path, encrypted, compression, size, originalSize } = entry;
  if (encrypted) return "password";
  if (compression !== STORED && compression !== DEFLATED) return "unknownFormat";
  if (compression === DEFLATED && size < originalSize * TIGHTEST_PACKING) return "damaged";
  // Packing never makes a file much larger, so this one would unpack to more than it admits.
  return size > 2 * originalSize + 1024 ? "damaged" : failureByName(path);
}

function unpackEntry(zip: Uint8Array, entry: ZipEntry): Unpacked {
  const { path, compression, originalSize, checksum } = entry;
  const failure = failureOf(entry);
  if (failure) return { path, failure };
  try {
    const packed = packedBytes(zip, entry);
    const bytes =
      compression === STORED ? packed : inflateSync(packed, { out: new Uint8Array(originalSize) });
    return checksumOf(bytes) === checksum ? { path, bytes } : { path, failure: "damaged" };
  } catch {
    return { path, failure: "damaged" };
  }
}

/** Each file of a ZIP in turn, without the system's own. The limits are checked before any is unpacked. */
export function* unpackZip(zip: Uint8Array, allowance: Allowance): Generator<Unpacked> {
  const listed = listEntries(zip);
  if (typeof listed === "string") return yield { failure: listed };
  const otherKind = failureByEntries(listed.map(({ path }) => path));
  if (otherKind) return yield { failure: otherKind };

  const entries = listed.filter(({ path }) => !SYSTEM_FILE.test(path));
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
  for (const entry of entries) yield unpackEntry(zip, entry);
}
