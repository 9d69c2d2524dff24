import { carryEntry, type SongCopy } from "@/lib/chart/keyIntent";
import { fileAlias } from "@/lib/model/descent";
import { UNTOUCHED } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import { changeEntries, isSameList } from "@/lib/model/songbook";
import { copiesIn } from "../playedEntry";
import { gapsIn } from "./addSong";
import { createCarrier, inSongsMode } from "./carrySetlist";
import { createSetlistFinder } from "./matchSetlists";
import { aliasesOfArrival, arrivalOf, firstVersionOf, titleAlias } from "./matchSongs";
import type { Given, ImportBook, ImportPlan, Parcel } from "./plan";
import { planSetlists } from "./planSetlists";
import { planSongs } from "./planSongs";

/**
 * The listed songs that a parcel's plan depends on. The others need not be read from the disk. Thousands
 * of loose songs may share one title, so those that were `justAdded` are found by their first version.
 */
export function songsToRead(
  listed: { id: string; title: string; aliases: string[] }[],
  setlists: Setlist[],
  parcel: Parcel,
  justAdded: ReadonlySet<string | undefined> = new Set(),
): string[] {
  const isLoose = parcel.setlists.length === 0 && parcel.songs.every(({ purpose }) => !purpose);
  const known = new Set(isLoose ? listed.flatMap(({ aliases }) => aliases) : []);
  const find = createSetlistFinder(setlists, parcel.setlists);
  const compared = new Set(parcel.setlists.flatMap((found) => find(found).candidates));
  const wanted = new Set([
    ...parcel.songs.map(arrivalOf).flatMap((arrival) => {
      const first = firstVersionOf(arrival);
      return first.some((version) => known.has(version)) ? first : aliasesOfArrival(arrival);
    }),
    ...[...compared].flatMap(({ entries }) => songEntries(entries).map(({ songId }) => songId)),
    ...gapsIn(setlists).map(({ id }) => id),
    ...parcel.setlists.flatMap(({ setlist, namesFiles, titles }) =>
      songEntries(setlist.entries).flatMap(({ songId }) =>
        namesFiles ? [fileAlias(songId), titleAlias(titles[songId] ?? "")] : songId,
      ),
    ),
  ]);
  return listed
    .filter(
      ({ id, title, aliases }) =>
        [id, ...aliases].some((alias) => wanted.has(alias)) ||
        (!(isLoose && justAdded.has(id)) && wanted.has(titleAlias(title))),
    )
    .map(({ id }) => id);
}

/**
 * What a file does to a songbook. Each song and setlist is added, updated, left, or asked about. The
 * setlists depend on the songs, so they are planned only once every song has its answer.
 */
export function planImport(book: ImportBook, parcel: Parcel, given: Given): ImportPlan {
  const songs = planSongs(book, parcel.songs, given);
  if (songs.conflicts.length > 0)
    return { conflicts: songs.conflicts, change: [], waiting: book.waiting, outcomes: [] };

  const isSent = parcel.songs.some(({ purpose }) => purpose === "sent");
  function move(entry: SetlistEntry): SetlistEntry {
    const arrived = book.songs.has(entry.songId) ? undefined : songs.songs.get(entry.songId);
    if (!arrived) return songs.movedEntries.get(entry) ?? entry;
    // The entry has waited for this song, which may name its key in the other mode.
    const filled = inSongsMode(songs.movedEntries.get(entry) ?? entry, arrived);
    if (entry.missingTitle === undefined) return filled;
    // A sent song's transpose is not meant for this entry, as a backup's is.
    const copyIn = ({ remembered }: Pick<ImportBook, "remembered">): SongCopy => ({
      song: arrived,
      remembered: remembered[arrived.id] ?? UNTOUCHED,
    });
    const kept = isSent ? carryEntry(filled, copyIn(book), copyIn(songs)) : filled;
    return { ...kept, missingTitle: undefined };
  }
  const moved = (setlist: Setlist): Setlist => ({
    ...setlist,
    entries: setlist.entries.map((item) => (item.kind === "song" ? move(item) : item)),
  });
  const scene = { before: copiesIn(book), after: copiesIn(songs), moved };
  const carried = parcel.setlists.map(createCarrier(songs, book.setlists, given));
  const setlists = planSetlists(book.setlists, carried, scene, given);

  const waiting = [...songs.waiting.values()];
  return {
    conflicts: setlists.conflicts,
    change: [...songs.change, ...changeEntries(book, move), ...setlists.change],
    waiting: isSameList(waiting, book.waiting) ? book.waiting : waiting,
    outcomes: [...songs.outcomes.values(), ...setlists.outcomes],
  };
}
