import { pinEntry } from "@/lib/chart/keyIntent";
import { putSetlist, putSong, type Change } from "@/lib/model/change";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import type { Songbook } from "@/lib/model/songbook";
import { setlistDescent, songDescent } from "./descent/descentNow";
import { setlistFingerprint, sharedName } from "./descent/fingerprints";
import { copiesIn, joinNotes, type Copy } from "./playedEntry";

/** What a file is to hold, and the change that records which versions have left the songbook. */
export interface ExportPlan {
  songs: { song: Song; remembered?: Partial<PerfState> }[];
  setlists: Setlist[];
  change: Change;
}

type Book = Pick<Songbook, "songs" | "remembered" | "setlists">;

function recordSongs(book: Book, ids: Iterable<string>): { songs: Song[]; change: Change } {
  const songs = [...new Set(ids)].flatMap((id) => {
    const song = book.songs.get(id);
    return song ? { ...song, descent: songDescent(song, book.remembered[id]) } : [];
  });
  const edited = songs.filter(({ id, descent }) => descent !== book.songs.get(id)?.descent);
  return { songs, change: edited.map(putSong) };
}

function withSongs(book: Book, more: Song[]): Book {
  return {
    ...book,
    songs: new Map([...more.map((song) => [song.id, song] as const), ...book.songs]),
  };
}

/** Everything, with the player's own marks. `waiting` are the songs that the free limit keeps out. */
export function planBackup(book: Book, ids: string[], waiting: Song[] = []): ExportPlan {
  const { songs, change } = recordSongs(book, ids);
  const every = [...songs, ...waiting];
  const copies = copiesIn(withSongs(book, waiting));
  const setlists = book.setlists.map((setlist) => {
    const descent = setlistDescent(setlist, copies);
    return descent === setlist.descent ? setlist : { ...setlist, descent };
  });
  const edited = setlists.filter((setlist, at) => setlist !== book.setlists[at]);
  return {
    songs: every.map((song) => ({ song, remembered: book.remembered[song.id] })),
    setlists,
    change: [...change, ...edited.map(putSetlist)],
  };
}

function songToSend(song: Song): Song {
  return { ...song, dismissedDoubts: [] };
}

/** Each song in the key, and with the capo, that it opens in from Songs. */
export function planSentSongs(book: Book, ids: string[]): ExportPlan {
  const { songs, change } = recordSongs(book, ids);
  const sent = songs.map((song) => {
    const { transpose, capo } = book.remembered[song.id] ?? UNTOUCHED;
    return { song: songToSend(song), remembered: { transpose, capo } };
  });
  return { songs: sent, setlists: [], change };
}

/**
 * An entry that depends on nothing that the sender remembers. A key or capo that is simply the song's
 * is left unstated, so that the entry follows an edit of the song in the file.
 */
function entryToSend(entry: SetlistEntry, { song, remembered }: Copy): SetlistEntry {
  const followsKey = entry.keyOverride === null && remembered.transpose === 0;
  const followsCapo = entry.capoOverride === null && remembered.capo === null;
  return {
    ...pinEntry(entry, { song, remembered }),
    ...(followsKey && { keyOverride: null, pickedKey: null }),
    ...(followsCapo && { capoOverride: null }),
    order: entry.order ?? song.order ?? [],
    note: joinNotes(song.note, entry.note),
  };
}

/** A setlist with its songs. The sender's keys, capos, orders and notes travel on its entries. */
export function planSentSetlist(stored: Book, setlist: Setlist, waiting: Song[] = []): ExportPlan {
  const book = withSongs(stored, waiting);
  const copies = copiesIn(book);
  const ids = songEntries(setlist.entries).map(({ songId }) => songId);
  const { songs, change: recorded } = recordSongs(book, ids);
  const change = recorded.filter(({ id }) => stored.songs.has(id));
  const entries = setlist.entries.map((item) => {
    const copy = item.kind === "song" && copies(item.songId);
    return copy ? entryToSend(item, copy) : item;
  });
  const sent = { ...setlist, name: sharedName(setlist), entries };
  const descent = setlistDescent(setlist, copies, sent);
  // The receiver tells by this whether the file was edited.
  const fingerprint = setlistFingerprint(sent, copiesIn({ ...book, remembered: {} }));
  const shared = { ...descent.shared, fingerprint };
  return {
    songs: songs.map((song) => ({ song: songToSend(song) })),
    setlists: [{ ...sent, descent: { ids: descent.ids, shared, own: descent.own } }],
    change: descent === setlist.descent ? change : [...change, putSetlist({ ...setlist, descent })],
  };
}
