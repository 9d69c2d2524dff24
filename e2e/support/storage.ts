/** Every stored file, by path. The web build keeps them in IndexedDB. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await done(indexedDB.open("songbook")))
      .transaction("files")
      .objectStore("files");
    const [paths, texts] = await Promise.all([done(files.getAllKeys()), done(files.getAll())]);
    return Object.fromEntries(paths.map((path, index) => [path, texts[index]]));
  });

export async function storedSongs(page) {
  return Object.entries(await storedFiles(page))
    .filter(([path]) => path.startsWith("songs/"))
    .map(([, text]) => JSON.parse(text).data)
    .sort((a, b) => a.title.localeCompare(b.title));
}

/** Writes files behind the app's back. */
export const putFiles = (page, texts) =>
  page.evaluate(async (entries) => {
    const opening = indexedDB.open("songbook");
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction("files", "readwrite");
    for (const [path, text] of entries) writing.objectStore("files").put(text, path);
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, Object.entries(texts));

/** Makes every write fail as on a full disk. Returns a function that frees the space. */
export async function fillDisk(page) {
  const put = await page.evaluateHandle(() => {
    const original = Object.getOwnPropertyDescriptor(IDBObjectStore.prototype, "put");
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
    return original;
  });
  return () =>
    put.evaluate(
      (original) => void Object.defineProperty(IDBObjectStore.prototype, "put", original),
    );
}
