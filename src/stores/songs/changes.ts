import { randomUUID } from "expo-crypto";
import { findKeyChange } from "@/lib/chart/keyChange";
import { withReading } from "@/lib/chart/reading";
import { putSong } from "@/lib/model/change";
import type { Song, SongFields } from "@/lib/model/song";
import { rememberForSong } from "@/stores/perfStates";
import { commit, type CommitOptions, type Outcome } from "@/stores/saving";
import { forgetTranspose, renameEntryKeys } from "@/stores/setlists/pickedKeys";
import { openSong } from "./opened";

export type Saving = { song: Song } | { refusal: Exclude<Outcome, "saved"> };
/** Adds a song, or replaces the one with its id, even if that one is damaged. */
export type PutSong = (song: Song) => Promise<Saving>;

export function newSong(fields: SongFields): Song {
  const now = new Date().toISOString();
  return {
    ...fields,
    id: randomUUID(),
    createdAt: now,
    updatedAt: now,
    received: undefined,
  };
}

async function saveSong(song: Song): Promise<Saving> {
  const outcome = await commit([putSong(song)]);
  return outcome === "saved" ? { song } : { refusal: outcome };
}

/** For the callers that do not write through `commit` yet. */
export function putSongs<T>(work: (put: PutSong) => Promise<T>): Promise<T> {
  return work(saveSong);
}

export function createSong(fields: SongFields): Promise<Saving> {
  return saveSong(newSong(withReading(fields)));
}

/** Saves some fields over the song's latest version. What the stage remembers is left alone. */
export async function changeSong(
  id: string,
  change: Partial<SongFields>,
  options?: CommitOptions,
): Promise<Saving> {
  let song: Song | undefined;
  let before: Song | null | undefined;
  const outcome = await commit(async () => {
    before = await openSong(id);
    if (!before) throw new Error(`The song ${id} cannot be read.`);
    song = { ...before, ...change, updatedAt: new Date().toISOString() };
    return [putSong(song)];
  }, options);
  if (outcome !== "saved" || !song || !before) return { refusal: "saveFailed" };
  renameEntryKeys(id, findKeyChange(before, song));
  return { song };
}

/** A new key or default capo replaces what the stage remembered, which would otherwise hide it. */
export async function updateSong(before: Song, fields: SongFields): Promise<Saving> {
  const saving = await changeSong(before.id, fields);
  if ("refusal" in saving) return saving;
  if (saving.song.key !== before.key) forgetTranspose(before.id);
  if (saving.song.defaultCapo !== before.defaultCapo) rememberForSong(before.id, { capo: null });
  return saving;
}
