import { randomUUID } from "expo-crypto";
import { plainEntry, songEntries, type Setlist } from "@/lib/model/setlist";
import { changeSetlist, findSetlist } from "@/stores/setlists";
import { songTitle } from "@/stores/songs";

/** Puts a song before an item of a setlist, or at its end. */
export function insertSong(setlistId: string, songId: string, beforeId: string | null): void {
  const entries = [...(findSetlist(setlistId)?.entries ?? [])];
  const place = entries.findIndex(({ id }) => id === beforeId);
  entries.splice(place < 0 ? entries.length : place, 0, plainEntry(randomUUID(), songId));
  changeSetlist(setlistId, { entries });
}

/** The new song plays as it is set itself, since the entry's key, capo, order and note were meant for the old one. */
export function swapEntry(setlistId: string, entryId: string, songId: string): void {
  const items = findSetlist(setlistId)?.entries ?? [];
  const entry = songEntries(items).find(({ id }) => id === entryId);
  if (!entry || entry.songId === songId) return;
  const entries = items.map((item) => (item === entry ? plainEntry(randomUUID(), songId) : item));
  const [title, old] = [songTitle(songId), songTitle(entry.songId) ?? entry.missingTitle];
  changeSetlist(
    setlistId,
    { entries },
    {
      undo: (t) => t("setlists.entry.swapped", { title, old: old ?? t("setlists.entry.missing") }),
    },
  );
}

export function songsNotIn({ entries }: Setlist, songIds: string[]): string[] {
  const present = new Set(songEntries(entries).map(({ songId }) => songId));
  return songIds.filter((id) => !present.has(id));
}

/** Puts those of the songs that a setlist lacks at its end, with one Undo. */
export function addSongsToSetlist(setlistId: string, songIds: string[]): void {
  const setlist = findSetlist(setlistId);
  if (!setlist) return;
  const added = songsNotIn(setlist, songIds).map((songId) => plainEntry(randomUUID(), songId));
  const count = added.length;
  if (count === 0) return;
  changeSetlist(
    setlistId,
    { entries: [...setlist.entries, ...added] },
    {
      undo: (t) =>
        t("songs.addToSetlist.added", { count, name: setlist.name || t("setlists.untitled") }),
    },
  );
}
