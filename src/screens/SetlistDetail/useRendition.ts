import { useNotation } from "@/hooks/useNotation";
import { useSong } from "@/hooks/useSong";
import { renditionOf, type Rendition } from "@/lib/setlist/rendition";
import type { SetlistEntry } from "@/lib/setlist/setlist";
import { usePerfState } from "@/stores/perfStates";
import { useSongs } from "@/stores/songs";

interface EntrySong {
  /** Known before the song's text has been read. Null for a song that is not in the songbook. */
  title: string | null;
  rendition: Rendition | null;
}

export function useRendition(entry: SetlistEntry): EntrySong {
  const title = useSongs(({ summaries }) => summaries.find(({ id }) => id === entry.songId)?.title);
  const song = useSong(entry.songId);
  const remembered = usePerfState(entry.songId);
  const notation = useNotation();
  return {
    title: title ?? null,
    rendition: song ? renditionOf(song, remembered, entry, notation) : null,
  };
}
