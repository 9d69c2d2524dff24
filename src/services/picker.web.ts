import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./picker.types";

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, size = 0, uri, file }) => ({
    name,
    size,
    read: async () => new Uint8Array(await (file as Blob).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  }));
}
