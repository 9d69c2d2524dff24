import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./picker.types";

export function fromBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    release: async () => undefined,
  };
}

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ? fromBrowserFile(file) : [];
  });
}
