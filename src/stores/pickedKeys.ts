import { distance, entryKeys } from "@/lib/chart/keyAndCapo";
import { dayOf } from "@/lib/language/days";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import { readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import { perfStateOf, rememberForSong } from "./perfStates";
import { changeEntry } from "./runningOrder";
import { setlistsUsing } from "./setlists";

/** An entry that has a key of its own. That key and the song's transpose alone say what it sounds in. */
export interface KeyedEntry {
  setlist: Setlist;
  entry: SetlistEntry;
  sounding: Key;
  /** An entry that does not know which key was picked counts the one that it sounds in. */
  picked: Key;
}

export function keyedEntries(songId: string): KeyedEntry[] {
  const { transpose } = perfStateOf(songId);
  return setlistsUsing(songId).flatMap((setlist) =>
    songEntries(setlist.entries).flatMap((entry) => {
      const override = entry.songId === songId && entry.keyOverride && readKey(entry.keyOverride);
      if (!override) return [];
      const sounding = shiftKey(override, transpose);
      const picked = (entry.pickedKey && readKey(entry.pickedKey)) || sounding;
      return [{ setlist, entry, sounding, picked }];
    }),
  );
}

/** The song's entries in upcoming and undated setlists that no longer sound in their picked key. */
export function driftedEntries(songId: string): KeyedEntry[] {
  const today = dayOf(new Date());
  return keyedEntries(songId).filter(
    ({ setlist, sounding, picked }) =>
      (setlist.date ?? today) >= today && distance(sounding, picked) !== 0,
  );
}

export function returnToPickedKeys(songId: string): void {
  const { transpose } = perfStateOf(songId);
  for (const { setlist, entry, picked } of driftedEntries(songId))
    void changeEntry(setlist.id, entry.id, entryKeys(picked, transpose));
}

/** Format 1 stored no picked key. It must be noted before a transpose moves the entry away from it. */
export function notePickedKeys(songId: string): void {
  for (const { setlist, entry, picked } of keyedEntries(songId)) {
    if (entry.pickedKey === null)
      void changeEntry(setlist.id, entry.id, { pickedKey: storedKey(picked) });
  }
}

/** Clears the song's transpose, as saving a new key does. An entry with a key of its own keeps it. */
export function forgetTranspose(songId: string): void {
  for (const { setlist, entry, picked } of keyedEntries(songId)) {
    const keys = entryKeys(picked, 0);
    if (keys.keyOverride !== entry.keyOverride) void changeEntry(setlist.id, entry.id, keys);
  }
  rememberForSong(songId, { transpose: 0 });
}
