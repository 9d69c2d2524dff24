import { createStore, del, entries, set } from "idb-keyval";
import { MAX_ARCHIVE_BYTES } from "@/lib/transfer/importFailure";
import type { PickedFile } from "./picker.types";
import { fromBrowserFile } from "./picker.web";

/** The files of each drop wait here, under its time, until they have been imported. */
const waitingRoom = createStore("incoming", "drops");

function asPickedFiles([key, files]: [number, File[]]): PickedFile[] {
  let released: Promise<void> | undefined;
  const release = (): Promise<void> => (released ??= del(key, waitingRoom));
  return files.map((file) => ({ ...fromBrowserFile(file), release }));
}

/** If the browser refuses the copies, the files are still imported unless the page closes first. */
function keep(files: File[]): PickedFile[] {
  const key = Date.now();
  const importable = files.filter(({ size }) => size <= MAX_ARCHIVE_BYTES);
  set(key, importable, waitingRoom).catch(() => undefined);
  return asPickedFiles([key, files]);
}

/** In a browser, files come in by being dropped on the page. Those that still waited at a reload come first. */
export function onIncomingFiles(receive: (files: PickedFile[]) => void): () => void {
  function accept(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    if (event.type === "drop") receive(keep([...event.dataTransfer.files]));
  }
  const listening = new AbortController();
  addEventListener("dragover", accept, { signal: listening.signal });
  addEventListener("drop", accept, { signal: listening.signal });
  entries<number, File[]>(waitingRoom).then(
    (drops) => receive(drops.flatMap(asPickedFiles)),
    () => undefined,
  );
  return () => listening.abort();
}
