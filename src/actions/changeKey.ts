import { distance, entryKeys } from "@/lib/chart/keyAndCapo";
import type { SongInKey } from "@/lib/chart/songInKey";
import { TRANSPOSE_STEPS } from "@/lib/model/perfState";
import { CAPO_FRET, clamp, type Song } from "@/lib/model/song";
import { shiftKey, storedKey, type Key } from "@/lib/music/key";
import { announce, withdrawNotice } from "@/stores/notices";
import { perfStateOf, rememberForSong } from "@/stores/perfStates";
import { driftedEntries, notePickedKeys, returnToPickedKeys } from "@/stores/setlists/pickedKeys";
import { changeEntry } from "@/stores/setlists/runningOrder";
import { saveSongChange } from "@/stores/songs/saveFromSheet";

/** What a change of key or capo is made to: the entry if the song is in a setlist, else the song. */
export interface KeyTarget {
  songInKey: SongInKey;
  setlistId: string | null;
}

/** Says which coming shows the song's transpose has moved from their picked key, and offers to keep it. */
function warnOfMovedSetlists(songId: string): void {
  const topic = `movedSetlists:${songId}`;
  const moved = new Set(driftedEntries(songId).map(({ setlist }) => setlist));
  const [first] = moved;
  if (!first) return withdrawNotice(topic);
  announce(
    (t) =>
      moved.size === 1
        ? t("keys.moved.one", { name: first.name || t("setlists.untitled") })
        : t("keys.moved.several", { number: moved.size }),
    "info",
    {
      topic,
      action: {
        label: (t) => t(moved.size === 1 ? "keys.moved.keepOne" : "keys.moved.keepSeveral"),
        onPress: () => returnToPickedKeys(songId),
      },
    },
  );
}

/** Sets the song's remembered transpose, which also moves it in every setlist. */
function transposeSong(songId: string, transpose: number): void {
  notePickedKeys(songId);
  rememberForSong(songId, { transpose });
  warnOfMovedSetlists(songId);
}

/** Makes `key` the key that the audience hears. */
export function pickKey({ songInKey, setlistId }: KeyTarget, key: Key): void {
  const { song, entry, keyAndCapo } = songInKey;
  if (setlistId && entry)
    void changeEntry(setlistId, entry.id, entryKeys(key, perfStateOf(song.id).transpose));
  else if (keyAndCapo.original) transposeSong(song.id, distance(keyAndCapo.original, key));
}

/** Stores the original key of a song whose key was a guess. No chord moves, here or in any setlist. */
export function confirmGuessedKey({ song }: SongInKey, key: Key): Promise<Song | null> {
  return saveSongChange(song.id, { key: storedKey(key), keptGuess: null, keyConfirmed: true });
}

export function stepTranspose(target: KeyTarget, step: number): void {
  const { song, entry, keyAndCapo } = target.songInKey;
  if (!target.setlistId || !entry)
    transposeSong(song.id, clamp(perfStateOf(song.id).transpose + step, TRANSPOSE_STEPS));
  else if (keyAndCapo.sounding) pickKey(target, shiftKey(keyAndCapo.sounding, step));
}

/** Keeps the pitch, and changes the shapes. */
export function pickCapo({ songInKey: { song, entry }, setlistId }: KeyTarget, fret: number): void {
  if (setlistId && entry) void changeEntry(setlistId, entry.id, { capoOverride: fret });
  else rememberForSong(song.id, { capo: fret });
}

export function stepCapo(target: KeyTarget, step: number): void {
  pickCapo(target, clamp(target.songInKey.keyAndCapo.capo + step, CAPO_FRET));
}

/** The entry goes back to following the song's own key and capo. */
export function clearEntryKeyAndCapo(setlistId: string, entryId: string): void {
  void changeEntry(setlistId, entryId, { keyOverride: null, pickedKey: null, capoOverride: null });
}
