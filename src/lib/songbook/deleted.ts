import { putDeleted, removeRemembered, removeSong, type Change } from "@/lib/model/change";
import { newestFirst, type DeletedSong, type Deletion } from "@/lib/model/deleted";
import { songEntries, type Setlist, type SetlistItem } from "@/lib/model/setlist";
import { changeItems, type Songbook } from "@/lib/model/songbook";

/** An entry notes this many of the items before it, so that deleting a long set takes little room. */
const ITEMS_NOTED = 50;

type Place = DeletedSong["places"][number];

/**
 * The items with a deleted song's entries back, each after the nearest item that stood before it
 * and is still there.
 */
export function itemsWith(items: SetlistItem[], { entries, order }: Place): SetlistItem[] {
  const all = [...items];
  for (const entry of entries) {
    const positions = new Map(all.map(({ id }, position) => [id, position]));
    if (positions.has(entry.id)) continue;
    const before = order.slice(0, order.indexOf(entry.id)).findLast((id) => positions.has(id));
    all.splice((positions.get(before ?? "") ?? -1) + 1, 0, entry);
  }
  return all;
}

/**
 * The setlists that a deleted song leaves and returns to: the one version of each that counts. An
 * earlier version keeps its entries, and plays the song again once that is back.
 */
export function currentSetlists(book: Songbook): Pick<Songbook, "setlists" | "deletedSetlists"> {
  const seen = new Set(book.setlists.map(({ id }) => id));
  const deletedSetlists = newestFirst(book.deletedSetlists).filter(
    ({ replaced, setlist }) => !replaced && !seen.has(setlist.id) && seen.add(setlist.id),
  );
  return { setlists: book.setlists, deletedSetlists };
}

/** Where each of `book.songs` stands. Songs deleted earlier count, so that they can come back in any order. */
function placesBySong(book: Songbook): Map<string, Place[]> {
  const { setlists, deletedSetlists } = currentSetlists(book);
  const earlier = newestFirst(book.deletedSongs).flatMap(({ places }) => places);
  const found = new Map<string, Place[]>();
  function note({ id: setlistId, entries: items }: Setlist): void {
    const leaving = songEntries(items).filter(({ songId }) => book.songs.has(songId));
    if (leaving.length === 0) return;
    const gone = earlier.filter((place) => place.setlistId === setlistId);
    const ids = gone.reduce(itemsWith, items).map(({ id }) => id);
    const positions = new Map(ids.map((id, position) => [id, position]));
    for (const entry of leaving) {
      const places = found.get(entry.songId) ?? [];
      const sameSet = places.at(-1)?.setlistId === setlistId ? places.pop() : undefined;
      const end = (positions.get(entry.id) ?? 0) + 1;
      const near = ids.slice(Math.max(0, end - ITEMS_NOTED), end);
      places.push({
        setlistId,
        entries: [...(sameSet?.entries ?? []), entry],
        order: [...new Set([...(sameSet?.order ?? []), ...near])],
      });
      found.set(entry.songId, places);
    }
  }
  [...setlists, ...deletedSetlists.map(({ setlist }) => setlist)].forEach(note);
  return found;
}

/** Removes what the songbook holds about these songs: what they remember, and their entries. */
export function forgettingSongs(book: Songbook, songIds: string[]): Change {
  const ids = new Set(songIds);
  return [
    ...songIds.filter((id) => id in book.remembered).map(removeRemembered),
    ...changeItems(currentSetlists(book), ({ entries }) =>
      entries.filter((item) => item.kind !== "song" || !ids.has(item.songId)),
    ),
  ];
}

/** Moves each of `book.songs` to Recently deleted, with what it remembers and with its places. */
export function deletingSongs(book: Songbook, newDeletion: () => Deletion): Change {
  const places = placesBySong(book);
  return [
    ...[...book.songs.values()].flatMap((song) => [
      removeSong(song.id),
      putDeleted({
        ...newDeletion(),
        replaced: false,
        song,
        remembered: book.remembered[song.id] ?? null,
        places: places.get(song.id) ?? [],
      }),
    ]),
    ...forgettingSongs(book, [...book.songs.keys()]),
  ];
}
