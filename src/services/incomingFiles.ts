import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";
import { Platform } from "react-native";
import { copyToCache } from "./picker";
import type { PickedFile } from "./picker.types";
import { createQueue } from "./queue";

const inTurn = createQueue();

/** iOS puts its own copy of each opened file in the app's Inbox, where it also outlasts a kill. */
async function takeInbox(): Promise<PickedFile[]> {
  const inbox = new Directory(Paths.document, "Inbox");
  const files = inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
  return Promise.all(
    files.map(async (file) => {
      const copy = await copyToCache(file);
      file.delete();
      return copy;
    }),
  );
}

/** Shared words become a text file, named by their first line. */
function fromShare({ value }: SharePayload): Promise<PickedFile> | PickedFile {
  if (value.startsWith("content://")) return copyToCache(new File(value));
  const bytes = new TextEncoder().encode(value);
  const name = `${value.trim().split("\n", 1)[0]?.slice(0, 60)}.txt`;
  return { name, size: bytes.length, read: async () => bytes, release: async () => undefined };
}

/** Android holds the last opened address and the last share until they are cleared. */
async function takeIntents(): Promise<PickedFile[]> {
  const [opened, shared] = [getLinkingURL(), getSharedPayloads()];
  clearInitialURL();
  clearSharedPayloads();
  const openedFiles = opened?.startsWith("content://") ? [copyToCache(new File(opened))] : [];
  return Promise.all([...openedFiles, ...shared.map(fromShare)]);
}

/**
 * Reports each file that is opened with the app or shared to it, also the one that started it. The
 * other app's permission to read may end before the stage closes, so each is copied at once.
 */
export function onIncomingFiles(receive: (files: PickedFile[]) => void): () => void {
  function collect(): void {
    void inTurn(Platform.OS === "ios" ? takeInbox : takeIntents).then(receive);
  }
  const subscription = addEventListener("url", collect);
  collect();
  return () => subscription.remove();
}
