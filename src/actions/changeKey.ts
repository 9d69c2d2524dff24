import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import { applyKeyIntent, type KeyIntent } from "@/lib/chart/keyIntent";
import { putSongInKey, type SongInKey } from "@/lib/chart/songInKey";
import { dayOf } from "@/lib/language/days";
import { TRANSPOSE_STEPS } from "@/lib/model/perfState";
import { songEntries, type SetlistEntry } from "@/lib/model/setlist";
import { CAPO_FRET, clamp, type Song } from "@/lib/model/song";
import { entriesOf } from "@/lib/model/songbook";
import { shiftKey, type Key } from "@/lib/music/key";
import { planKeyIntent } from "@/lib/songbook/planKeyIntent";
import { announce, withdrawNotice } from "@/stores/notices";
import { perfStateOf } from "@/stores/perfStates";
import { commitAtOnce, type CommitOptions } from "@/stores/saving";
import { setlistsUsing } from "@/stores/setlists";
import { changeEntry } from "@/stores/setlists/runningOrder";
import { offerEasierFret, withdrawChordNames } from "./keyNotices";
import { songbookNow } from "./readSongbook";
import { saveKeyIntent } from "./saveSong";

/** A run of taps on transpose has ended after this long. */
const LAST_STEP_MS = 900;

/** What a change of key or capo is made to: the entry if the song is in a setlist, else the song. */
export interface KeyTarget {
  songInKey: SongInKey;
  setlistId: string | null;
}

function applyAtOnce(song: Song, intent: KeyIntent): void {
  commitAtOnce(planKeyIntent(songbookNow(), song, intent, new Date()).change);
}

/** Returns the target as it is after the change. */
function changeTarget(
  { songInKey: { song, entry, notation }, setlistId }: KeyTarget,
  intentFor: (entry: number | null) => KeyIntent,
): KeyTarget {
  withdrawChordNames();
  let changed = entry;
  if (setlistId && entry) {
    const records = { song, remembered: perfStateOf(song.id), entries: [entry] };
    const intent = intentFor(0);
    changed = applyKeyIntent(records, intent).entries[0] ?? entry;
    const { keyOverride, pickedKey, capoOverride } = changed;
    // An offered fret can be accepted after the entry's key has been renamed, so it writes no key.
    const keys = intent.kind === "pickCapo" ? {} : { keyOverride, pickedKey };
    changeEntry(setlistId, entry.id, { ...keys, capoOverride });
  } else applyAtOnce(song, intentFor(null));
  return { songInKey: putSongInKey(song, perfStateOf(song.id), changed, notation), setlistId };
}

/** The upcoming and undated setlists where the song no longer sounds in its picked key. */
function driftedSetlists(song: Song): { name: string; entries: SetlistEntry[] }[] {
  const hasDrifted = (entry: SetlistEntry): boolean =>
    entry.songId === song.id &&
    keyAndCapoOf(song, perfStateOf(song.id), entry).driftedFrom !== null;
  return setlistsUsing(song.id)
    .map(({ name, date, entries }) => ({
      name,
      date,
      entries: songEntries(entries).filter(hasDrifted),
    }))
    .filter(({ entries }) => entries.length > 0)
    .filter(({ date }) => date === null || date >= dayOf(new Date()));
}

function returnToPickedKeys(transposed: Song): void {
  const book = songbookNow();
  const song = book.songs.get(transposed.id) ?? transposed;
  const drifted = driftedSetlists(song).flatMap(({ entries }) => entries);
  const entries = entriesOf(book, song.id).flatMap((entry, index) =>
    drifted.includes(entry) ? [index] : [],
  );
  applyAtOnce(song, { kind: "returnToPickedKeys", entries });
}

/** Says which coming shows the song's transpose has moved from their picked key, and offers to keep it. */
function warnOfMovedSetlists(song: Song): void {
  const topic = `movedSetlists:${song.id}`;
  const moved = driftedSetlists(song);
  const [first, second] = moved;
  if (!first) return withdrawNotice(topic);
  announce(
    (t) =>
      second
        ? t("keys.moved.several", { number: moved.length })
        : t("keys.moved.one", { name: first.name || t("setlists.untitled") }),
    "info",
    {
      topic,
      action: {
        label: (t) => t(second ? "keys.moved.keepSeveral" : "keys.moved.keepOne"),
        onPress: () => returnToPickedKeys(song),
      },
    },
  );
}

function transposeSong(target: KeyTarget, intent: KeyIntent): KeyTarget {
  const transposed = changeTarget(target, () => intent);
  warnOfMovedSetlists(target.songInKey.song);
  return transposed;
}

/** Makes `key` the key that the audience hears, and returns the target in that key. */
export function pickKey(target: KeyTarget, key: Key): KeyTarget {
  return target.setlistId && target.songInKey.entry
    ? changeTarget(target, (entry) => ({ kind: "pickKey", key, entry }))
    : transposeSong(target, { kind: "pickKey", key, entry: null });
}

/** Keeps the pitch, and changes the shapes. */
export function pickCapo(target: KeyTarget, fret: number): void {
  changeTarget(target, (entry) => ({ kind: "pickCapo", fret, entry }));
}

/** Offers a guitarist a clearly easier fret for the key in force. The capo moves only if they accept. */
export function offerCapo(target: KeyTarget, delayMs = 0): void {
  offerEasierFret(target.songInKey, (fret) => pickCapo(target, fret), delayMs);
}

export function stepTranspose(target: KeyTarget, step: number): void {
  const { song, entry, keyAndCapo } = target.songInKey;
  const transpose = clamp(perfStateOf(song.id).transpose + step, TRANSPOSE_STEPS);
  const stepped =
    target.setlistId && entry
      ? keyAndCapo.sounding && pickKey(target, shiftKey(keyAndCapo.sounding, step))
      : transposeSong(target, { kind: "transpose", transpose });
  // A capo that is on was chosen for the old key. A player with none is left alone.
  if (stepped && keyAndCapo.capo > 0) offerCapo(stepped, LAST_STEP_MS);
}

export function stepCapo(target: KeyTarget, step: number): void {
  pickCapo(target, clamp(target.songInKey.keyAndCapo.capo + step, CAPO_FRET));
}

/** Stores a song's original key. No chord moves, here or in any setlist. Null if it was not saved. */
export async function nameKey(
  songId: string,
  key: Key,
  options?: CommitOptions,
): Promise<Song | null> {
  const saving = await saveKeyIntent(songId, { kind: "nameKey", key }, options);
  return "song" in saving ? saving.song : null;
}

/** The entry goes back to following the song's own key and capo. */
export function followSong(target: KeyTarget): void {
  changeTarget(target, () => ({ kind: "followSong", entry: 0 }));
}
