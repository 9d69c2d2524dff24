import { announce } from "./notices";
import { forgetSong } from "./perfStates";
import { dropSongEverywhere } from "./setlists";
import { removeSong, type SongSummary } from "./songs";

/** Setlists first: wherever this stops, no setlist is left naming a song that is gone. */
export async function deleteSong({ id, title }: SongSummary): Promise<void> {
  const deleted = (await dropSongEverywhere(id)) && (await removeSong(id));
  if (deleted) forgetSong(id);
  else announce((t) => t("songs.delete.failed", { title }), "error");
}
