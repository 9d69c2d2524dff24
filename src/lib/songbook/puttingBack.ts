import { applyKeyIntent, carryEntry, type SongRecords } from "@/lib/chart/keyIntent";
import {
  putDeleted,
  putRemembered,
  putSetlist,
  putSong,
  removeDeleted,
  type Change,
} from "@/lib/model/change";
import {
  replacedSetlist,
  replacedSong,
  type DeletedSetlist,
  type DeletedSong,
  type Deletion,
} from "@/lib/model/deleted";
import { UNTOUCHED } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import { changeEntries, changeItems, entriesOf, type Songbook } from "@/lib/model/songbook";
import { haveSameWords } from "@/lib/transfer/plan/sameWords";
import { currentSetlists, itemsWith } from "./deleted";

/** These say which copy a record is, and not what it holds. */
const BOOKKEEPING = new Set(["id", "createdAt", "updatedAt", "descent"]);

function holdsTheSame<T extends Song | Setlist>(one: T, other: T): boolean {
  const names = Object.keys({ ...one, ...other }).filter((name) => !BOOKKEEPING.has(name));
  return (names as (keyof T)[]).every(
    (name) => JSON.stringify(one[name]) === JSON.stringify(other[name]),
  );
}

/** Whether a song of the songbook is the deleted one: by its id, or as one that was imported again since. */
export function standsFor(song: Song, { song: gone, replaced, deletedAt }: DeletedSong): boolean {
  if (song.id === gone.id) return true;
  const cameSince = !replaced && Date.parse(song.createdAt) >= Date.parse(deletedAt);
  return cameSince && song.title === gone.title && haveSameWords(song, gone);
}

function standIn(book: Songbook, item: DeletedSong): Song | undefined {
  return (
    book.songs.get(item.song.id) ?? [...book.songs.values()].find((song) => standsFor(song, item))
  );
}

function recordsOf(book: Songbook, song: Song): SongRecords {
  const remembered = book.remembered[song.id] ?? UNTOUCHED;
  return { song, remembered, entries: entriesOf(book, song.id) };
}

function plays({ entries }: Setlist, songId: string): boolean {
  return songEntries(entries).some((entry) => entry.songId === songId);
}

/** The setlists that lost a deleted song, and do not play the song that stands for it. */
export function setlistsMissing(book: Songbook, item: DeletedSong, song: Song): Setlist[] {
  const ids = new Set(item.places.map(({ setlistId }) => setlistId));
  return book.setlists.filter((setlist) => ids.has(setlist.id) && !plays(setlist, song.id));
}

/** Gives a song's entries their new keys, and adds those of the deleted song, sounding as they did. */
function changeToEntries(book: Songbook, item: DeletedSong, after: SongRecords): Change {
  const songId = after.song.id;
  const revised = new Map(entriesOf(book, songId).map((entry, at) => [entry, after.entries[at]]));
  const revise = (entry: SetlistEntry): SetlistEntry => revised.get(entry) ?? entry;
  const asDeleted = { song: item.song, remembered: item.remembered ?? UNTOUCHED };
  const carry = (entry: SetlistEntry): SetlistEntry =>
    after.song === item.song ? entry : { ...carryEntry(entry, asDeleted, after), songId };
  return [
    ...changeEntries(book, revise),
    ...changeItems(currentSetlists(book), (setlist) => {
      const place = item.places.find(({ setlistId }) => setlistId === setlist.id);
      if (!place || (book.songs.has(songId) && plays(setlist, songId))) return setlist.entries;
      const items = setlist.entries.map((other) => (other.kind === "song" ? revise(other) : other));
      return itemsWith(items, { ...place, entries: place.entries.map(carry) });
    }),
  ];
}

/**
 * Brings a song back with what it remembered, and to its places. A song that stands for it, which
 * `book.songs` must hold, gives way and is kept as a replaced version, so that no twin is made.
 */
export function puttingBackSong(book: Songbook, item: DeletedSong, deletion: Deletion): Change {
  const live = standIn(book, item);
  if (!live) {
    const remembered = item.remembered ? [putRemembered(item.song.id, item.remembered)] : [];
    const entries = changeToEntries(book, item, recordsOf(book, item.song));
    return [removeDeleted(item), putSong(item.song), ...remembered, ...entries];
  }
  const before = recordsOf(book, live);
  const after = applyKeyIntent(before, {
    kind: "revise",
    fields: {
      ...item.song,
      id: live.id,
      descent: item.song.descent,
      updatedAt: deletion.deletedAt,
    },
    remembered: item.remembered ?? undefined,
  });
  const remembers = after.remembered !== before.remembered;
  const replaced = replacedSong(live, deletion, remembers ? before.remembered : null);
  return [
    removeDeleted(item),
    putSong(after.song),
    ...(remembers ? [putRemembered(live.id, after.remembered)] : []),
    ...(holdsTheSame(live, item.song) ? [] : [putDeleted(replaced)]),
    ...changeToEntries(book, item, after),
  ];
}

/** Gives a deleted song's places to the song that stands for it. The copy stays if it holds anything else. */
export function givingBackPlaces(book: Songbook, item: DeletedSong): Change {
  const live = standIn(book, item);
  if (!live) return [];
  const isSpent = holdsTheSame(live, item.song) && !item.remembered;
  return [
    isSpent ? removeDeleted(item) : putDeleted({ ...item, places: [] }),
    ...changeToEntries(book, item, recordsOf(book, live)),
  ];
}

/** A setlist with its id gives way, and is kept as a replaced version. */
export function puttingBackSetlist(
  book: Songbook,
  item: DeletedSetlist,
  deletion: Deletion,
): Change {
  const live = book.setlists.find(({ id }) => id === item.setlist.id);
  if (!live) return [removeDeleted(item), putSetlist(item.setlist)];
  if (holdsTheSame(live, item.setlist)) return [removeDeleted(item)];
  return [
    removeDeleted(item),
    putSetlist({ ...item.setlist, updatedAt: deletion.deletedAt }),
    putDeleted(replacedSetlist(live, deletion)),
  ];
}
