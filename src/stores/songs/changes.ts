import { randomUUID } from "expo-crypto";
import { withReading } from "@/lib/chart/reading";
import { putSong } from "@/lib/model/change";
import type { Song, SongFields } from "@/lib/model/song";
import { commit, type CommitOptions, type Outcome } from "@/stores/saving";
import { openSong } from "./opened";

export type Saving = { song: Song } | { refusal: Exclude<Outcome, "saved"> };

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

export async function createSong(fields: SongFields): Promise<Saving> {
  const song = newSong(withReading(fields));
  const outcome = await commit([putSong(song)]);
  return outcome === "saved" ? { song } : { refusal: outcome };
}

/** Saves some fields over the song's latest version. It is for fields that decide no key. */
export async function changeSong(
  id: string,
  change: Partial<SongFields>,
  options?: CommitOptions,
): Promise<Saving> {
  let song: Song | undefined;
  const outcome = await commit(async () => {
    const before = await openSong(id);
    if (!before) throw new Error(`The song ${id} cannot be read.`);
    song = { ...before, ...change, updatedAt: new Date().toISOString() };
    return [putSong(song)];
  }, options);
  return outcome === "saved" && song ? { song } : { refusal: "saveFailed" };
}
