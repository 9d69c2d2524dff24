import type { Song } from "@/lib/model/song";
import { songDocuments, useSongs } from "@/stores/songs";

/** The songbook as one import sees it. A stored song is read only when its title or id comes up. */
export interface KnownSongs {
  titled(title: string): Promise<Song[]>;
  /** The songs with this id, or that were received under it. Those that were received come first. */
  linkedTo(id: string): Promise<Song[]>;
  /** The id of a damaged song with this id, or else with this title. It is given only once. */
  takeDamaged(id: string | undefined, title: string): string | undefined;
  has(id: string): boolean;
  note(song: Song): void;
}

function addTo(lookup: Map<string, Set<string>>, key: string, id: string): void {
  lookup.set(key, (lookup.get(key) ?? new Set<string>()).add(id));
}

export function openKnownSongs(): KnownSongs {
  const { summaries, unreadable } = useSongs.getState();
  const ids = new Set(summaries.map(({ id }) => id));
  const byTitle = new Map<string, Set<string>>();
  const byReceivedId = new Map<string, Set<string>>();
  for (const { id, title, receivedId } of summaries) {
    addTo(byTitle, title, id);
    if (receivedId) addTo(byReceivedId, receivedId, id);
  }
  const read = new Map<string, Song | null>();
  let damaged = unreadable.filter(({ problem }) => problem === "damaged");

  /** A song that opens only in its previous version counts as that version. */
  async function readSongs(wanted: Iterable<string>): Promise<Song[]> {
    const songs: Song[] = [];
    for (const id of wanted) {
      if (!read.has(id)) {
        const result = await songDocuments.read(id);
        read.set(id, "document" in result ? result.document : null);
        if ("problem" in result && result.problem !== "newer") {
          const title = summaries.find((summary) => summary.id === id)?.title ?? null;
          damaged.push({ id, problem: "damaged", title });
        }
      }
      const song = read.get(id);
      if (song) songs.push(song);
    }
    return songs;
  }

  return {
    titled: (title) => readSongs(byTitle.get(title) ?? []),
    linkedTo: (id) =>
      readSongs(new Set([...(byReceivedId.get(id) ?? []), ...(ids.has(id) ? [id] : [])])),
    takeDamaged(id, title) {
      const found =
        damaged.find((one) => one.id === id) ?? damaged.find((one) => one.title === title);
      damaged = damaged.filter((one) => one !== found);
      return found?.id;
    },
    has: (id) => ids.has(id),
    note(song) {
      ids.add(song.id);
      read.set(song.id, song);
      addTo(byTitle, song.title, song.id);
      if (song.received) addTo(byReceivedId, song.received.id, song.id);
    },
  };
}
