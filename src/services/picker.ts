import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "./picker.types";

/** The files in the order picked; none after a cancel. ChordPro has no MIME type to filter by. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return {
      name,
      size: copy.size,
      read: () => copy.bytes(),
      async release() {
        if (copy.exists) copy.delete();
      },
    };
  });
}
