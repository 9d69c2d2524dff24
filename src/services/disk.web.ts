import { createStore, del, get, promisifyRequest, set } from "idb-keyval";
import type { Disk, FilePath } from "./disk.types";

const files = createStore("songbook", "files");

function keyOf({ folder, name }: FilePath): string {
  return `${folder}/${name}`;
}

function pathsIn(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

/** The phone's files, kept in IndexedDB under their paths. */
export const disk: Disk = {
  async list(folder) {
    const paths = await files("readonly", (store) =>
      promisifyRequest(store.getAllKeys(pathsIn(folder))),
    );
    return paths.map((path) => String(path).slice(folder.length + 1));
  },
  async read(path) {
    return (await get<string>(keyOf(path), files)) ?? null;
  },
  write(path, text) {
    return set(keyOf(path), text, files);
  },
  move(from, to) {
    return files("readwrite", (store) => {
      const source = store.get(keyOf(from));
      source.onsuccess = () => {
        if (source.result === undefined) return;
        store.put(source.result, keyOf(to));
        store.delete(keyOf(from));
      };
      return promisifyRequest(store.transaction);
    });
  },
  remove(path) {
    return del(keyOf(path), files);
  },
  async stamp(folder) {
    const texts = await files("readonly", (store) =>
      promisifyRequest<string[]>(store.getAll(pathsIn(folder))),
    );
    return [texts.length, texts.reduce((size, text) => size + text.length, 0)].join(":");
  },
};
