import { randomUUID } from "expo-crypto";
import { putSong } from "@/lib/model/change";
import type { Song, SongFields } from "@/lib/model/song";
import { commitAtOnce, flushSaves, type CommitOptions, type SaveOutcome } from "@/stores/saving";
import { openSong } from "./opened";
import { useSongs } from "./state";

export type Saving = { song: Song } | { refusal: Exclude<SaveOutcome, "saved"> };

export function newSong(fields: SongFields): Song {
  const now = new Date().toISOString();
  return {
    ...fields,
    id: randomUUID(),
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Changes fields that decide no key, over the song's latest version. It shows at once, so nothing
 * typed is lost on a full disk, and resolves to whether it has been saved.
 */
export async function changeSong(
  id: string,
  change: Partial<SongFields>,
  options?: CommitOptions,
): Promise<boolean> {
  const song = useSongs.getState().opened.get(id) ?? (await openSong(id));
  if (!song) return false;
  commitAtOnce([putSong({ ...song, ...change, updatedAt: new Date().toISOString() })], options);
  return flushSaves();
}
