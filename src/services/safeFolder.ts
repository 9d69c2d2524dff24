import { disk } from "./disk";
import type { FilePath } from "./disk.types";

const STORED = ".json";
const PARTIAL = ".partial";
const WHOLE = ".whole";

interface SafeFolder {
  ids(this: void): Promise<string[]>;
  read(id: string): Promise<string | null>;
  /** The text that the last save replaced. */
  readPrevious(id: string): Promise<string | null>;
  write(id: string, text: string): Promise<void>;
  remove(id: string): Promise<void>;
  stamp(this: void): Promise<string>;
}

function idsEndingIn(ending: string, names: string[]): string[] {
  return names.filter((name) => name.endsWith(ending)).map((name) => name.slice(0, -ending.length));
}

/**
 * Files that survive a crash at any point of a save, on a disk where neither writing nor replacing
 * is atomic. A save is written as `.partial` and renamed `.whole`, so the name of a leftover says
 * whether to drop it or to finish it. The stored file then becomes the previous version, and the
 * whole one takes its place. Call one operation at a time.
 */
export function openSafeFolder(folder: string): SafeFolder {
  // A folder of their own lets start-up find leftovers without listing every document.
  const saving = `${folder}-saving`;
  const stored = (id: string): FilePath => ({ folder, name: id + STORED });
  const previous = (id: string): FilePath => ({ folder: `${folder}-previous`, name: id + STORED });
  const partial = (id: string): FilePath => ({ folder: saving, name: id + PARTIAL });
  const whole = (id: string): FilePath => ({ folder: saving, name: id + WHOLE });

  async function finishSave(id: string): Promise<void> {
    await disk.move(stored(id), previous(id));
    await disk.move(whole(id), stored(id));
  }

  async function clearLeftovers(): Promise<void> {
    const names = await disk.list(saving);
    for (const id of idsEndingIn(WHOLE, names)) await finishSave(id);
    for (const id of idsEndingIn(PARTIAL, names)) await disk.remove(partial(id));
  }

  let recovery: Promise<void> | undefined;
  /** If this fails, nothing is lost: `ids`, `read` and `write` all allow for a `.whole` file. */
  const recovered = (): Promise<void> => (recovery ??= clearLeftovers().catch(() => undefined));

  return {
    async ids() {
      await recovered();
      const storedIds = idsEndingIn(STORED, await disk.list(folder));
      return [...new Set([...storedIds, ...idsEndingIn(WHOLE, await disk.list(saving))])];
    },
    async read(id) {
      await recovered();
      return (await disk.read(stored(id))) ?? disk.read(whole(id));
    },
    readPrevious: (id) => disk.read(previous(id)),
    async write(id, text) {
      await recovered();
      // After a move that failed halfway, this is the only copy.
      if ((await disk.read(whole(id))) !== null) await finishSave(id);
      try {
        await disk.write(partial(id), text);
        await disk.move(partial(id), whole(id));
      } catch (error) {
        await disk.remove(partial(id));
        throw error;
      }
      await finishSave(id);
    },
    async remove(id) {
      await recovered();
      for (const path of [previous(id), whole(id), stored(id)]) await disk.remove(path);
    },
    async stamp() {
      await recovered();
      return disk.stamp(folder);
    },
  };
}
