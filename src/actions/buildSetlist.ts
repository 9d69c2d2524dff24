import { randomUUID } from "expo-crypto";
import { plainEntry, songEntries } from "@/lib/model/setlist";
import { announce } from "@/stores/notices";
import { changeSetlist, findSetlist } from "@/stores/setlists";
import { songTitle } from "@/stores/songs";

/** Puts a song before an item of a setlist, or at its end. */
export function insertSong(setlistId: string, songId: string, beforeId: string | null): void {
  const entries = [...(findSetlist(setlistId)?.entries ?? [])];
  const place = entries.findIndex(({ id }) => id === beforeId);
  entries.splice(place < 0 ? entries.length : place, 0, plainEntry(randomUUID(), songId));
  void changeSetlist(setlistId, { entries });
}

/** The new song plays as it is set itself, since the entry's key, capo, order and note were meant for the old one. */
export function swapEntry(setlistId: string, entryId: string, songId: string): void {
  const setlist = findSetlist(setlistId);
  const old = songEntries(setlist?.entries ?? []).find(({ id }) => id === entryId);
  if (!setlist || !old || old.songId === songId) return;
  const entries = setlist.entries.map((item) =>
    item === old ? plainEntry(randomUUID(), songId) : item,
  );
  const [title, oldTitle] = [songTitle(songId), songTitle(old.songId) ?? old.missingTitle];
  void changeSetlist(setlistId, { entries });
  announce((t) =>
    t("setlists.entry.swapped", { title, old: oldTitle ?? t("setlists.entry.missing") }),
  );
}
