import { isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import type { ImportFailure } from "../importFailure";

/** A kind of file that holds no chart that can be read, and how it is recognised. */
interface UnreadableKind {
  failure: ImportFailure;
  extension: RegExp;
  /** Its first bytes, as one character each. */
  signature?: RegExp;
  /** A file inside it, for a kind that is really a ZIP. */
  entry?: RegExp;
}

const KINDS: UnreadableKind[] = [
  { failure: "pdf", extension: /\.pdf$/i, signature: /^%PDF-/ },
  {
    failure: "wordProcessor",
    extension: /\.(?:docx?|rtf|odt|pages)$/i,
    signature: /^(?:\{\\rtf|\xd0\xcf.\xe0)/,
    entry: /^(?:word\/document\.xml|Index\/Document\.iwa|META-INF\/manifest\.xml)$/,
  },
  {
    failure: "picture",
    extension: /\.(?:jpe?g|png|gif|bmp|tiff?|webp|hei[cf]|svg)$/i,
    signature: /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif))/s,
  },
  {
    failure: "webPage",
    extension: /\.(?:x?html?|mht(?:ml)?|webarchive)$/i,
    signature: /^From: <Saved by /,
  },
  {
    failure: "onSongBackup",
    extension: /\.(?:backup|archive|onsongarchive)$/i,
    entry: /(?:^|\/)OnSong\.sqlite3$/i,
  },
  {
    failure: "unknownFormat",
    extension: /\.(?:mp[34]|m4[av]|wav|aiff?|flac|ogg|mov|midi?|rar|7z|gz|xlsx?|pptx?)$/i,
    signature: /^(?:RIFF.{4}WAVE|.{4}ftyp|Rar!\W|7z\xbc\xaf|SQLite format)/s,
    entry: /^\[Content_Types\]\.xml$/,
  },
];

export function failureByName(name: string): ImportFailure | undefined {
  return KINDS.find(({ extension }) => extension.test(name))?.failure;
}

export function failureBySignature(bytes: Uint8Array): ImportFailure | undefined {
  const start = isomorphicDecode(bytes.subarray(0, 32));
  return KINDS.find(({ signature }) => signature?.test(start))?.failure;
}

export function failureByEntries(paths: string[]): ImportFailure | undefined {
  return KINDS.find(({ entry }) => entry && paths.some((path) => entry.test(path)))?.failure;
}
