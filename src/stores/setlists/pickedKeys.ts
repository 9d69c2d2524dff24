import { distance, entryKeys } from "@/lib/chart/keyAndCapo";
import type { KeyChange } from "@/lib/chart/keyChange";
import { dayOf } from "@/lib/language/days";
import {
  songEntries,
  type Setlist,
  type SetlistEntry,
  type SetlistItem,
} from "@/lib/model/setlist";
import { readKey, shiftKey, storedKey, usualKey, type Key } from "@/lib/music/key";
import { announce } from "@/stores/notices";
import { perfStateOf, rememberForSong } from "@/stores/perfStates";
import { changeDeleted, changeDeletedSetlists } from "@/stores/recentlyDeleted/state";
import { useSetInPlay } from "@/stores/setInPlay";
import { findSetlist, setlistsUsing } from "./index";
import { changeEntry } from "./runningOrder";

type EntryKeys = ReturnType<typeof entryKeys>;

/** An entry that has a key of its own. That key and the song's transpose alone say what it sounds in. */
interface KeyedEntry {
  setlist: Setlist;
  entry: SetlistEntry;
  override: Key;
  sounding: Key;
  /** An entry that does not know which key was picked counts the one that it sounds in. */
  picked: Key;
}

/** The saved setlists that play the song, and the set on stage with only its requests as entries. */
function placesPlaying(songId: string): Setlist[] {
  const { place, requests } = useSetInPlay.getState();
  const onStage = place && findSetlist(place.setlistId);
  const requested = onStage ? [{ ...onStage, entries: requests.map(({ entry }) => entry) }] : [];
  return [...setlistsUsing(songId), ...requested];
}

function keyedEntriesIn(setlist: Setlist, songId: string, transpose: number): KeyedEntry[] {
  return songEntries(setlist.entries).flatMap((entry) => {
    const override = entry.songId === songId && entry.keyOverride && readKey(entry.keyOverride);
    if (!override) return [];
    const sounding = shiftKey(override, transpose);
    const picked = (entry.pickedKey && readKey(entry.pickedKey)) || sounding;
    return [{ setlist, entry, override, sounding, picked }];
  });
}

function keyedEntries(songId: string): KeyedEntry[] {
  const { transpose } = perfStateOf(songId);
  return placesPlaying(songId).flatMap((setlist) => keyedEntriesIn(setlist, songId, transpose));
}

/** Gives new keys to the song's entries, also in deleted setlists, which may be restored. */
function rewriteKeys(songId: string, keysFor: (keyed: KeyedEntry) => EntryKeys): void {
  const { transpose } = perfStateOf(songId);
  const changesIn = (setlist: Setlist): [string, EntryKeys][] =>
    keyedEntriesIn(setlist, songId, transpose).flatMap((keyed) => {
      const keys = keysFor(keyed);
      return keys.keyOverride === keyed.entry.keyOverride ? [] : [[keyed.entry.id, keys]];
    });
  function itemsOf(setlist: Setlist): SetlistItem[] {
    const changes = new Map(changesIn(setlist));
    if (changes.size === 0) return setlist.entries;
    return setlist.entries.map((item) => ({ ...item, ...changes.get(item.id) }));
  }
  for (const setlist of placesPlaying(songId))
    for (const [entryId, keys] of changesIn(setlist)) void changeEntry(setlist.id, entryId, keys);
  changeDeleted(() => changeDeletedSetlists(itemsOf)).catch(() =>
    announce((t) => t("setlists.saveFailed"), "error"),
  );
}

/** The song's entries in upcoming and undated setlists that no longer sound in their picked key. */
export function driftedEntries(songId: string): KeyedEntry[] {
  return keyedEntries(songId).filter(
    ({ setlist: { date }, sounding, picked }) =>
      distance(sounding, picked) !== 0 && (date === null || date >= dayOf(new Date())),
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

/** Prepares every entry that has a key of its own, so that it stays in its picked key at this transpose. */
export function keepPickedKeys(songId: string, transpose: number): void {
  rewriteKeys(songId, ({ picked }) => entryKeys(picked, transpose));
}

export function transposeAroundPickedKeys(songId: string, transpose: number): void {
  keepPickedKeys(songId, transpose);
  rememberForSong(songId, { transpose });
}

/** Saving a new key clears the song's transpose. */
export function forgetTranspose(songId: string): void {
  transposeAroundPickedKeys(songId, 0);
}

/**
 * A song that was guessed to be in G is now in Em, with the same chords. An entry that was called A
 * becomes F♯m, so that none of its chords moves.
 */
export function renameEntryKeys(songId: string, change: KeyChange | null): void {
  if (!change?.guessed || change.movesChords) return;
  const { from, to } = change;
  const renamed = (key: Key): string =>
    storedKey(usualKey(key.pitch + to.pitch - from.pitch, to.minor));
  rewriteKeys(songId, ({ override, picked }) => ({
    keyOverride: renamed(override),
    pickedKey: renamed(picked),
  }));
}
