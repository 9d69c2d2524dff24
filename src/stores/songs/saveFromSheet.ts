import type { Song, SongFields } from "@/lib/model/song";
import type { CommitOptions } from "@/stores/saving";
import { changeSong } from "./changes";

/** Saves a change made in a sheet. On a failure it tells the user and gives null. */
export async function saveSongChange(
  id: string,
  change: Partial<SongFields>,
  options?: CommitOptions,
): Promise<Song | null> {
  const saving = await changeSong(id, change, options);
  return "song" in saving ? saving.song : null;
}
