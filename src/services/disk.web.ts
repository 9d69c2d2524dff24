import { createStore, del, get, promisifyRequest, set } from "idb-keyval";
import type { Disk, Place } from "./disk.types";

const files = createStore("songbook", "files");

function pathOf({ folder, name }: Place): string {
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
  async read(place) {
    return (await get<string>(pathOf(place), files)) ?? null;
  },
  write(place, text) {
    return set(pathOf(place), text, files);
  },
  move(from, to) {
    return files("readwrite", (store) => {
      const source = store.get(pathOf(from));
      source.onsuccess = () => {
        // Another tab may have moved it already, and nothing must replace the target then.
        if (source.result === undefined) return;
        store.put(source.result, pathOf(to));
        store.delete(pathOf(from));
      };
      return promisifyRequest(store.transaction);
    });
  },
  remove(place) {
    return del(pathOf(place), files);
  },
  async stamp(folder) {
    const texts = await files("readonly", (store) =>
      promisifyRequest<string[]>(store.getAll(pathsIn(folder))),
    );
    return [texts.length, texts.reduce((size, text) => size + text.length, 0)].join(":");
  },
};
