import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import { plainFileName } from "@/lib/print/fileName";
import { copyToCache, newCacheFolder, onlyFileIn, unreadableFile } from "./picker";
import type { PickedFile } from "./picker.types";
import { createQueue } from "./queue";

/** iOS copies an opened file to `Documents/Inbox`, or to a folder such as `tmp/<app>-Inbox`. */
const IN_AN_INBOX = /\/(?:Documents\/|tmp\/[^/]*-)Inbox\/[^/]+$/;

const inTurn = createQueue();

/** Each file waits in a folder of its own here until it has been imported, also across a kill. */
function waitingRoom(): Directory {
  return new Directory(Paths.document, "incoming");
}

/** The folder is filled in the cache and then moved, so that half a file never waits. */
async function keep(name: string, fill: () => Promise<Directory>): Promise<PickedFile> {
  try {
    const folder = await fill();
    waitingRoom().create({ idempotent: true });
    const kept = new Directory(waitingRoom(), folder.name);
    await folder.move(waitingRoom());
    return onlyFileIn(kept);
  } catch (cause) {
    return unreadableFile(name, cause);
  }
}

function keepFile(file: File): Promise<PickedFile> {
  return keep(file.name, () => copyToCache(file));
}

/** Shared words become a text file, named by their first line. */
function keepWords(words: string): Promise<PickedFile> {
  const name = `${plainFileName(words.trim().split("\n", 1)[0] ?? "", "song")}.txt`;
  return keep(name, async () => {
    const folder = newCacheFolder();
    new File(folder, name).write(words);
    return folder;
  });
}

async function takeLeftOvers(): Promise<PickedFile[]> {
  const room = waitingRoom();
  return (room.exists ? room.list() : [])
    .filter((entry) => entry instanceof Directory)
    .filter((folder) => folder.list().length > 0)
    .sort((one, other) => (one.name < other.name ? -1 : 1))
    .map(onlyFileIn);
}

async function takeOpenedFile(file: File): Promise<PickedFile> {
  const kept = await keepFile(file);
  if (IN_AN_INBOX.test(file.uri)) file.delete();
  return kept;
}

/** expo-linking holds only the last address, so the Inbox is read for the files that came with it. */
async function takeOnIos(url: string | null): Promise<PickedFile[]> {
  clearInitialURL();
  const inbox = new Directory(Paths.document, "Inbox");
  const files = inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
  const taken = await Promise.all(files.map(takeOpenedFile));
  const elsewhere = url?.startsWith("file://") ? new File(url) : null;
  return elsewhere?.exists ? [...taken, await takeOpenedFile(elsewhere)] : taken;
}

/** Android holds the last opened address and the last share until they are cleared. */
async function takeOnAndroid(): Promise<PickedFile[]> {
  const [opened, shared] = [getLinkingURL(), getSharedPayloads()];
  clearInitialURL();
  clearSharedPayloads();
  const openedFiles = opened?.startsWith("content://") ? [keepFile(new File(opened))] : [];
  const sharedFiles = shared.map(({ value }) =>
    value.startsWith("content://") ? keepFile(new File(value)) : keepWords(value),
  );
  return Promise.all([...openedFiles, ...sharedFiles]);
}

/**
 * Reports each file that is opened with the app or shared to it: first those that still waited when
 * the app last stopped, and the one that started it. The other app's permission to read may end before
 * the stage closes, so each is copied at once.
 */
export function onIncomingFiles(receive: (files: PickedFile[]) => void): () => void {
  const take = Platform.OS === "ios" ? takeOnIos : takeOnAndroid;
  const subscription = addEventListener("url", ({ url }) => {
    void inTurn(() => take(url)).then(receive);
  });
  void inTurn(async () => [...(await takeLeftOvers()), ...(await take(getLinkingURL()))]).then(
    receive,
  );
  return () => subscription.remove();
}
