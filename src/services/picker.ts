import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from "@/lib/transfer/importFailure";
import type { PickedFile } from "./picker.types";

function readStart(file: File, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Only a file in the app's cache is a copy. Deleting a `content://` address would delete the user's own file. */
function asPickedFile(uri: string, name: string, size: number): PickedFile {
  return {
    name,
    size,
    read: async (length) => (length ? readStart(new File(uri), length) : new File(uri).bytes()),
    async release() {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
  };
}

/** Stands for a file that could not be fetched, so that the import's summary says so. */
export function unreadableFile(name: string, cause: unknown): PickedFile {
  return { name, size: 0, read: () => Promise.reject(cause), release: async () => undefined };
}

/** The one file in a folder of the app's own. Releasing it deletes the folder. */
export function onlyFileIn(folder: Directory): PickedFile {
  const [{ uri, name, size }] = folder.list() as [File];
  return { ...asPickedFile(uri, name, size), release: async () => folder.delete() };
}

/** Its name starts with the time, so that such folders sort in the order that they were made. */
export function newCacheFolder(): Directory {
  const folder = new Directory(Paths.cache, "incoming", `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  return folder;
}

/** A copy into a folder also learns the file's name and size, which a `content://` address does not hold. */
export async function copyToCache(source: File): Promise<Directory> {
  const folder = newCacheFolder();
  await source.copy(folder);
  const [copy] = folder.list() as [File];
  // Android copies as many bytes as the file's channel reports, and a provider's pipe reports none.
  if (copy.size === 0) {
    if (source.size > MAX_ARCHIVE_BYTES) throw new RangeError("The file would not fit in memory.");
    copy.write(await source.bytes());
  }
  return folder;
}

/**
 * A cloud provider may report no size, and only a copy then tells whether the file fits in memory.
 * A large file is judged by its start, which cannot be read from a pipe.
 */
function needsCopy(size: number): boolean {
  return (
    Platform.OS !== "ios" && (size === 0 || (size > MAX_FILE_BYTES && size <= MAX_ARCHIVE_BYTES))
  );
}

/** The files in the order picked; none after a cancel. ChordPro has no MIME type to filter by. */
export async function pickFiles(): Promise<PickedFile[]> {
  // Android would copy on the main thread, so its files are read where they are.
  const copyToCacheDirectory = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, size }) => {
      if (!needsCopy(size ?? 0)) return asPickedFile(uri, name, size ?? 0);
      return copyToCache(new File(uri)).then(
        (folder) => ({ ...onlyFileIn(folder), name }),
        (cause: unknown) => unreadableFile(name, cause),
      );
    }),
  );
}
