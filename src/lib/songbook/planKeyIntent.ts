import { applyKeyIntent, type KeyIntent } from "@/lib/chart/keyIntent";
import { putRemembered, putSong, type Change } from "@/lib/model/change";
import { UNTOUCHED } from "@/lib/model/perfState";
import type { Song } from "@/lib/model/song";
import { changeEntries, entriesOf, type Songbook } from "@/lib/model/songbook";

/** A change to the songbook, and the song as it then is. */
export interface PlannedSong {
  change: Change;
  song: Song;
}

/** The records that an intent changes. */
export function planKeyIntent(
  book: Songbook,
  before: Song,
  intent: KeyIntent,
  now: Date,
): PlannedSong {
  const { id } = before;
  const remembered = book.remembered[id] ?? UNTOUCHED;
  const after = applyKeyIntent({ song: before, remembered, entries: entriesOf(book, id) }, intent);
  const song = after.song === before ? before : { ...after.song, updatedAt: now.toISOString() };
  let index = 0;
  const change = [
    ...(song === before ? [] : [putSong(song)]),
    ...(after.remembered === remembered ? [] : [putRemembered(id, after.remembered)]),
    ...changeEntries(book, (entry) => (entry.songId === id && after.entries[index++]) || entry),
  ];
  return { change, song };
}
