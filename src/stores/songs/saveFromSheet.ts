import type { Song, SongFields } from "@/lib/model/song";
import { announce, withdrawNotice } from "@/stores/notices";
import { changeSong } from "@/stores/songs";

const TOPIC = "songChangeFailed";

/** Saves a change made in a sheet. On a failure it tells the user and gives null. */
export async function saveSongChange(
  id: string,
  change: Partial<SongFields>,
): Promise<Song | null> {
  const saving = await changeSong(id, change);
  if ("song" in saving) {
    withdrawNotice(TOPIC);
    return saving.song;
  }
  announce((t) => t("rehearsal.saveFailed"), "error", { topic: TOPIC });
  return null;
}
