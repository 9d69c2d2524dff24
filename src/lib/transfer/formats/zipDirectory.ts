import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/*
 * fflate's own ZIP reader stops at the first broken entry, returns files by name, and reports neither
 * checksums nor passwords. So the directory is read here, and fflate unpacks one entry at a time.
 * The numbers are the places of the fields in each kind of record.
 */
const END = { signature: 0x06054b50, count: 10, start: 16, length: 22 };
const LOCATOR_64 = { signature: 0x07064b50, end: 8, length: 20 };
const END_64 = { count: 32, start: 48 };
const RECORD = {
  signature: 0x02014b50,
  flags: 8,
  compression: 10,
  checksum: 16,
  size: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerAt: 42,
  length: 46,
};
const HEADER = { nameLength: 26, extraLength: 28, length: 30 };
const LONGEST_COMMENT = 0xffff;
/** A field with this value stands for the next number of the record's ZIP64 block. */
const SEE_ZIP_64 = 0xffffffff;
const ZIP_64_BLOCK = 1;

export interface ZipEntry {
  path: string;
  compression: number;
  encrypted: boolean;
  checksum: number;
  /** In bytes, packed and unpacked. */
  size: number;
  originalSize: number;
  headerAt: number;
}

function viewOf(zip: Uint8Array): DataView {
  return new DataView(zip.buffer, zip.byteOffset, zip.length);
}

function uint64At(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

/** Old tools write names in a code page that the ZIP does not name. Newer ones write UTF-8. */
function pathIn(zip: Uint8Array, start: number, end: number): string {
  return legacyHookDecode(zip.subarray(start, end), "utf-8").replaceAll("\\", "/");
}

function findDirectory(view: DataView): { start: number; count: number } {
  let end = view.byteLength - END.length;
  const earliest = end - LONGEST_COMMENT;
  while (view.getUint32(end, true) !== END.signature) {
    if (--end < earliest) throw new RangeError("The ZIP has no end record.");
  }
  const locator = end - LOCATOR_64.length;
  if (locator < 0 || view.getUint32(locator, true) !== LOCATOR_64.signature) {
    const count = view.getUint16(end + END.count, true);
    return { start: view.getUint32(end + END.start, true), count };
  }
  const end64 = uint64At(view, locator + LOCATOR_64.end);
  const count = uint64At(view, end64 + END_64.count);
  return { start: uint64At(view, end64 + END_64.start), count };
}

/** Each entry of a ZIP's directory. It throws if the directory itself is damaged. */
export function* readZipDirectory(zip: Uint8Array): Generator<ZipEntry> {
  const view = viewOf(zip);
  const uint16At = (place: number): number => view.getUint16(place, true);
  const { start, count } = findDirectory(view);
  let at = start;
  let found = 0;
  for (; view.getUint32(at, true) === RECORD.signature; found++) {
    const nameEnd = at + RECORD.length + uint16At(at + RECORD.nameLength);
    const extraEnd = nameEnd + uint16At(at + RECORD.extraLength);
    let block = nameEnd;
    while (block < extraEnd && uint16At(block) !== ZIP_64_BLOCK) block += 4 + uint16At(block + 2);
    let wideNumbers = 0;
    const numberAt = (field: number): number => {
      const value = view.getUint32(at + field, true);
      return value === SEE_ZIP_64 ? uint64At(view, block + 4 + 8 * wideNumbers++) : value;
    };
    yield {
      path: pathIn(zip, at + RECORD.length, nameEnd),
      compression: uint16At(at + RECORD.compression),
      encrypted: (uint16At(at + RECORD.flags) & 1) === 1,
      checksum: view.getInt32(at + RECORD.checksum, true),
      // The ZIP64 block holds these three in this order.
      originalSize: numberAt(RECORD.originalSize),
      size: numberAt(RECORD.size),
      headerAt: numberAt(RECORD.headerAt),
    };
    at = extraEnd + uint16At(at + RECORD.commentLength);
  }
  if (found < count) throw new RangeError("The ZIP's directory ends early.");
}

/** An entry's bytes as the ZIP holds them. It throws if its own header gives it another name. */
export function packedBytes(zip: Uint8Array, { path, headerAt, size }: ZipEntry): Uint8Array {
  const lengthAt = (field: number): number => viewOf(zip).getUint16(headerAt + field, true);
  const nameEnd = headerAt + HEADER.length + lengthAt(HEADER.nameLength);
  if (pathIn(zip, headerAt + HEADER.length, nameEnd) !== path)
    throw new RangeError("The entry's name is damaged.");
  const start = nameEnd + lengthAt(HEADER.extraLength);
  return zip.subarray(start, start + size);
}
