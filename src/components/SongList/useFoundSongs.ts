import { useEffect, useMemo } from "react";
import { searchSongs, type SongMatch } from "@/lib/songbook/searchSongs";
import { readLyrics, useLyrics } from "@/stores/lyrics";
import type { SongSummary } from "@/stores/songs";

/** The songs that a query finds. More may follow while the songbook's lyrics are being read. */
export function useFoundSongs(songs: SongSummary[], query: string): SongMatch[] {
  const knownLyrics = useLyrics((state) => state.knownLyrics);
  const searching = query.trim() !== "";
  useEffect(() => {
    if (searching) void readLyrics();
  }, [searching, songs]);
  return useMemo(() => searchSongs(songs, query, knownLyrics), [songs, query, knownLyrics]);
}
