import { createStore, get, promisifyRequest } from "idb-keyval";
import type { Disk, FileChange } from "./disk.types";

const files = createStore("songbook", "files");

function pathsIn(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

function request(store: IDBObjectStore, { path, text, keepAs }: FileChange): void {
  if (keepAs !== undefined) {
    const replaced = store.get(path);
    replaced.onsuccess = () => replaced.result !== undefined && store.put(replaced.result, keepAs);
  }
  if (text === null) store.delete(path);
  else store.put(text, path);
}

/** The phone's files, kept in IndexedDB under their paths. A change is one transaction. */
export const disk: Disk = {
  async list(folder) {
    const paths = await files("readonly", (store) =>
      promisifyRequest(store.getAllKeys(pathsIn(folder))),
    );
    return paths.map((path) => String(path).slice(folder.length + 1));
  },
  async read(path) {
    return (await get<string>(path, files)) ?? null;
  },
  change(changes) {
    return files("readwrite", (store) => {
      try {
        for (const change of changes) request(store, change);
      } catch (error) {
        // The requests that were already made would otherwise go through.
        store.transaction.abort();
        throw error;
      }
      return promisifyRequest(store.transaction);
    });
  },
  async stamp(folder) {
    const texts = await files("readonly", (store) =>
      promisifyRequest<string[]>(store.getAll(pathsIn(folder))),
    );
    return [texts.length, texts.reduce((size, text) => size + text.length, 0)].join(":");
  },
};
