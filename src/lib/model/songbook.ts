import { KINDS, putDeleted, putSetlist, type Change } from "./change";
import type { DeletedSetlist, DeletedSong } from "./deleted";
import type { PerfState } from "./perfState";
import { songEntries, type Setlist, type SetlistEntry, type SetlistItem } from "./setlist";
import type { Song } from "./song";

/** Everything that a change is planned from, as it was at one moment. */
export interface Songbook {
  /** By id. It holds only the songs that were asked for. */
  songs: ReadonlyMap<string, Song>;
  /** By song id. A song that was never adjusted has no record. */
  remembered: Record<string, PerfState>;
  setlists: Setlist[];
  deletedSetlists: DeletedSetlist[];
  deletedSongs: DeletedSong[];
  /** The songs called during the set in play. */
  requests: { entry: SetlistEntry }[];
}

type Setlists = Pick<Songbook, "setlists" | "deletedSetlists">;
type Entries = Setlists & Pick<Songbook, "requests">;

/** A song's entries in the setlists, in those of Recently deleted, and among the requests. */
export function entriesOf(book: Entries, songId: string): SetlistEntry[] {
  return [
    ...book.setlists.flatMap(({ entries }) => songEntries(entries)),
    ...book.deletedSetlists.flatMap(({ setlist }) => songEntries(setlist.entries)),
    ...book.requests.map(({ entry }) => entry),
  ].filter((entry) => entry.songId === songId);
}

export function isSameList<T>(one: T[], other: T[]): boolean {
  return one.length === other.length && one.every((item, index) => item === other[index]);
}

/** Puts each setlist, also in Recently deleted, for which `itemsOf` gives other items than its own. */
export function changeItems(book: Setlists, itemsOf: (setlist: Setlist) => SetlistItem[]): Change {
  function changed(setlist: Setlist): Setlist[] {
    const entries = itemsOf(setlist);
    return isSameList(entries, setlist.entries) ? [] : [{ ...setlist, entries }];
  }
  return [
    ...book.setlists.flatMap(changed).map(putSetlist),
    ...book.deletedSetlists.flatMap((item) =>
      changed(item.setlist).map((setlist) => putDeleted({ ...item, setlist })),
    ),
  ];
}

/** Puts each record that holds an entry for which `change` gives a new object. A request has no setlist. */
export function changeEntries(
  book: Entries,
  change: (entry: SetlistEntry, setlist: Setlist | null) => SetlistEntry,
): Change {
  const writes = changeItems(book, (setlist) =>
    setlist.entries.map((item) => (item.kind === "song" ? change(item, setlist) : item)),
  );
  const requests = book.requests.map((request) => {
    const entry = change(request.entry, null);
    return entry === request.entry ? request : { ...request, entry };
  });
  return isSameList(requests, book.requests)
    ? writes
    : [...writes, { kind: KINDS.setInPlay, id: "requests", value: requests }];
}
