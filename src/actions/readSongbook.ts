import type { Songbook } from "@/lib/model/songbook";
import { loadDeletedSongs, useDeleted } from "@/stores/deleted";
import { usePerfStates } from "@/stores/perfStates";
import { useSetInPlay } from "@/stores/setInPlay";
import { keptSetlists } from "@/stores/setlists";
import { readSongs, useSongs } from "@/stores/songs";

/** What memory holds, for a tap: only the songs opened lately, and perhaps not every deleted song. */
export function songbookNow(): Songbook {
  const deleted = useDeleted.getState();
  return {
    songs: useSongs.getState().opened,
    remembered: usePerfStates.getState(),
    setlists: keptSetlists(),
    deletedSetlists: deleted.setlists,
    deletedSongs: deleted.songs,
    requests: useSetInPlay.getState().requests,
  };
}

/** The songbook with these songs, as far as they can be read, and with all of Recently deleted. */
export async function readSongbook(songIds: string[]): Promise<Songbook> {
  const [songs] = await Promise.all([readSongs(songIds), loadDeletedSongs()]);
  return { ...songbookNow(), songs };
}
