import { putRemembered, putSong, type Change } from "@/lib/model/change";
import { clamp, DURATION_SEC } from "@/lib/model/song";
import type { Songbook } from "@/lib/model/songbook";
import { commit } from "@/stores/saving";
import type { TimingOffer } from "@/stores/timingOffers";
import { readSongbook } from "./readSongbook";

/** A timing is in the band's own seconds, so it ends any nudge of the speed. */
function keeping(book: Songbook, { songId, timing, seconds }: TimingOffer): Change {
  const song = book.songs.get(songId);
  if (!song) return [];
  const durationSec = song.durationSec ?? clamp(Math.round(seconds), DURATION_SEC);
  const remembered = book.remembered[songId];
  return [
    putSong({ ...song, timing, durationSec, updatedAt: new Date().toISOString() }),
    ...(remembered ? [putRemembered(songId, { ...remembered, scrollSpeedFactor: 1 })] : []),
  ];
}

/** Saves these timings together, with Undo. A run cannot be played again, so a failure offers to retry. */
export async function keepTimings(offers: TimingOffer[]): Promise<void> {
  async function plan(): Promise<Change> {
    const book = await readSongbook(offers.map(({ songId }) => songId));
    return offers.flatMap((offer) => keeping(book, offer));
  }
  await commit(plan, {
    undo: (t) => t("timing.kept"),
    failure: {
      words: (t) => t("storage.saveFailed"),
      action: { label: (t) => t("timing.keep"), onPress: () => void keepTimings(offers) },
    },
  });
}
