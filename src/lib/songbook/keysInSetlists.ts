import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import type { SongCopy } from "@/lib/chart/keyIntent";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import type { Key } from "@/lib/music/key";

export interface KeyInSetlist {
  key: Key;
  setlist: Setlist;
}

/** The latest show that has been played comes first, then those to come, then those with no date. */
function lastPlayedFirst(setlists: Setlist[], today: string): Setlist[] {
  const dated = setlists
    .filter(({ date }) => date !== null)
    .sort((one, other) => Date.parse(one.date ?? "") - Date.parse(other.date ?? ""));
  return [
    ...dated.filter(({ date }) => (date ?? "") <= today).reverse(),
    ...dated.filter(({ date }) => (date ?? "") > today),
    ...setlists.filter(({ date }) => date === null),
  ];
}

/** Each key that was picked for a song in these setlists, once, with the show that last had it. */
export function keysInSetlists(
  songId: string,
  { song, remembered }: SongCopy,
  setlists: Setlist[],
  today: string,
): KeyInSetlist[] {
  const byPitch = new Map<number, KeyInSetlist>();
  for (const setlist of lastPlayedFirst(setlists, today)) {
    for (const entry of songEntries(setlist.entries)) {
      if (entry.songId !== songId || entry.keyOverride === null) continue;
      const { driftedFrom, sounding } = keyAndCapoOf(song, remembered, entry);
      const key = driftedFrom ?? sounding;
      if (key && !byPitch.has(key.pitch)) byPitch.set(key.pitch, { key, setlist });
    }
  }
  return [...byPitch.values()];
}
