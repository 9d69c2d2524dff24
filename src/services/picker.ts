import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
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
export function asPickedFile(uri: string, name: string, size: number): PickedFile {
  return {
    name,
    size,
    read: async (length) => (length ? readStart(new File(uri), length) : new File(uri).bytes()),
    async release() {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
  };
}

/** The files in the order picked; none after a cancel. ChordPro has no MIME type to filter by. */
export async function pickFiles(): Promise<PickedFile[]> {
  // Android would copy on the main thread, so its files are read where they are.
  const copyToCacheDirectory = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, size = 0 }) => asPickedFile(uri, name, size));
}
