import type { Song } from "@/lib/model/song";
import type { ImportedSong } from "@/lib/transfer/imported";
import { isSameRemembered, songFingerprint } from "@/lib/transfer/sameness";
import { createPacer } from "@/services/pacing";
import { usePerfStates } from "@/stores/perfStates";
import type { KnownSongs } from "./knownSongs";

/** How a song in a file relates to the songbook. An `update` is a newer version of a song that was sent before. */
export type Match = { is: "new" } | { is: "same" | "update" | "conflict"; local: Song };

export interface Matcher {
  /** Null when the answer depends on the file's other songs. `matchRest` then gives it. */
  match(item: ImportedSong): Promise<Match | null>;
  /** Call it once the whole file has been read. Identical songs are paired before similar ones. */
  matchRest<Item extends ImportedSong>(items: Item[]): Promise<[Item, Match][]>;
  /** Says that a song of the songbook now stands for one of this file's. */
  claim(id: string): void;
}

function hasSameFields(item: ImportedSong, local: Song): boolean {
  return songFingerprint(item.song) === songFingerprint(local);
}

/** A backup also holds what a song remembers. A song that remembers nothing here takes that without a question. */
function isSame(item: ImportedSong, local: Song): boolean {
  const remembered = item.purpose === "backup" && item.stored && usePerfStates.getState()[local.id];
  return (
    hasSameFields(item, local) &&
    (!remembered || isSameRemembered(remembered, item.remembered ?? {}))
  );
}

function isUpdate({ purpose, stored }: ImportedSong, { received, updatedAt }: Song): boolean {
  if (purpose !== "sent" || !stored || received?.id !== stored.id) return false;
  return updatedAt === received.updatedAt && stored.updatedAt >= received.updatedAt;
}

/**
 * Matches the songs of one file. Another app's song is either in the songbook unchanged, or new.
 * Each song of the app's own export pairs with a song of its own, so identical twins both come back.
 */
export function createMatcher(known: KnownSongs): Matcher {
  const claimed = new Set<string>();
  const idsInFile = new Set<string>();

  /** The songs that could be this one, the likeliest first. */
  async function candidatesFor({ song, stored }: ImportedSong): Promise<Song[]> {
    const linked = stored ? await known.linkedTo(stored.id) : [];
    const namesakes = (await known.titled(song.title)).filter(
      ({ id, artist, received }) =>
        artist === song.artist && !idsInFile.has(id) && !idsInFile.has(received?.id ?? ""),
    );
    return [...linked, ...namesakes].filter(({ id }) => !claimed.has(id));
  }

  function pair(is: "same" | "update" | "conflict", local: Song | undefined): Match | null {
    if (local) claimed.add(local.id);
    return local ? { is, local } : null;
  }

  return {
    claim: (id) => void claimed.add(id),
    async match(item) {
      if (!item.purpose) {
        const local = (await known.titled(item.song.title)).find((song) => isSame(item, song));
        return local ? { is: "same", local } : { is: "new" };
      }
      if (item.stored) idsInFile.add(item.stored.id);
      const candidates = await candidatesFor(item);
      if (candidates.length === 0) return { is: "new" };
      return pair(
        "same",
        candidates.find((song) => song.id === item.stored?.id && isSame(item, song)),
      );
    },
    async matchRest(items) {
      const pace = createPacer();
      const identical = new Map<ImportedSong, Match | null>();
      for (const item of items) {
        await pace();
        const candidates = await candidatesFor(item);
        identical.set(
          item,
          pair(
            "same",
            candidates.find((song) => isSame(item, song)),
          ),
        );
      }
      const matches: [(typeof items)[number], Match][] = [];
      for (const item of items) {
        await pace();
        const candidates = await candidatesFor(item);
        const match =
          identical.get(item) ??
          pair(
            "update",
            candidates.find((song) => isUpdate(item, song)),
          ) ??
          pair("conflict", candidates[0]);
        matches.push([item, match ?? { is: "new" }]);
      }
      return matches;
    },
  };
}
