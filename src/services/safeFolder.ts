import { disk } from "./disk";
import type { Place } from "./disk.types";

const STORED = ".json";
const PARTIAL = ".partial";
const WHOLE = ".whole";

interface SafeFolder {
  ids(this: void): Promise<string[]>;
  read(id: string): Promise<string | null>;
  write(id: string, text: string): Promise<void>;
  remove(id: string): Promise<void>;
  stamp(this: void): Promise<string>;
}

function idsEndingIn(ending: string, names: string[]): string[] {
  return names.filter((name) => name.endsWith(ending)).map((name) => name.slice(0, -ending.length));
}

/**
 * Files that survive a crash at any point of a save, on a disk where neither writing nor replacing
 * is atomic. A save is written as `.partial`, renamed `.whole`, then moved over the stored file, so
 * the name of a leftover says whether to drop it or to finish it. Call one operation at a time.
 */
export function openSafeFolder(folder: string): SafeFolder {
  // A folder of their own lets start-up find leftovers without listing every document.
  const saving = `${folder}-saving`;
  const stored = (id: string): Place => ({ folder, name: id + STORED });
  const partial = (id: string): Place => ({ folder: saving, name: id + PARTIAL });
  const whole = (id: string): Place => ({ folder: saving, name: id + WHOLE });
  const wholeIds = async (): Promise<string[]> => idsEndingIn(WHOLE, await disk.list(saving));

  async function clearLeftovers(): Promise<void> {
    const names = await disk.list(saving);
    for (const id of idsEndingIn(WHOLE, names)) await disk.move(whole(id), stored(id));
    for (const id of idsEndingIn(PARTIAL, names)) await disk.remove(partial(id));
  }

  let recovery: Promise<void> | undefined;
  /** If this fails, nothing is lost: `ids`, `read` and `write` all allow for a `.whole` file. */
  const recovered = (): Promise<void> => (recovery ??= clearLeftovers().catch(() => undefined));

  return {
    async ids() {
      await recovered();
      return [...new Set([...idsEndingIn(STORED, await disk.list(folder)), ...(await wholeIds())])];
    },
    async read(id) {
      await recovered();
      return (await disk.read(stored(id))) ?? disk.read(whole(id));
    },
    async write(id, text) {
      await recovered();
      // After a move that failed halfway, this is the only copy.
      if ((await wholeIds()).includes(id)) await disk.move(whole(id), stored(id));
      try {
        await disk.write(partial(id), text);
        await disk.move(partial(id), whole(id));
      } catch (error) {
        await disk.remove(partial(id));
        throw error;
      }
      await disk.move(whole(id), stored(id));
    },
    async remove(id) {
      await recovered();
      await disk.remove(whole(id));
      await disk.remove(stored(id));
    },
    async stamp() {
      await recovered();
      return disk.stamp(folder);
    },
  };
}
