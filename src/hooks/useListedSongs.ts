import { useMemo } from "react";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { songEntries, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";
import type { Alphabet } from "@/lib/music/writeNote";
import { useSongs } from "@/stores/songs";

export interface ListedSongs {
  /** The one naming system for all the keys in the list. */
  alphabet: Alphabet;
  /** In seconds. Null for a song with no duration, or one that is not in the songbook. */
  durationOf: (entry: SetlistEntry) => number | null;
}

/** What a running order needs to know of all its songs, without reading any song's text. */
export function useListedSongs(items: SetlistItem[]): ListedSongs {
  const summaries = useSongs((state) => state.summaries);
  const byId = useMemo(() => new Map(summaries.map((song) => [song.id, song])), [summaries]);
  return useMemo(() => {
    const listed = songEntries(items).flatMap(({ songId }) => byId.get(songId) ?? []);
    return {
      alphabet: sharedAlphabet(listed.map(({ alphabet }) => alphabet)),
      durationOf: ({ songId }) => byId.get(songId)?.durationSec ?? null,
    };
  }, [items, byId]);
}
