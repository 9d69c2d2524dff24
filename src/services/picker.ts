import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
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
function unreadableFile(name: string, cause: unknown): PickedFile {
  return { name, size: 0, read: () => Promise.reject(cause), release: async () => undefined };
}

/** A copy into a folder also learns the file's name and size, which a `content://` address does not hold. */
export async function copyToCache(source: File): Promise<PickedFile> {
  try {
    const folder = new Directory(Paths.cache, "incoming", randomUUID());
    folder.create({ intermediates: true });
    await source.copy(folder);
    const [copy] = folder.list() as [File];
    return {
      ...asPickedFile(copy.uri, copy.name, copy.size),
      release: async () => folder.delete(),
    };
  } catch (cause) {
    return unreadableFile(source.name, cause);
  }
}

/** The files in the order picked; none after a cancel. ChordPro has no MIME type to filter by. */
export async function pickFiles(): Promise<PickedFile[]> {
  // Android would copy on the main thread, so its files are read where they are.
  const copyToCacheDirectory = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
  // A cloud provider may report no size. Only a copy then tells whether the file fits in memory.
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, size }) =>
      size ? asPickedFile(uri, name, size) : { ...(await copyToCache(new File(uri))), name },
    ),
  );
}
