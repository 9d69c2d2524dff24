import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { renditionOf, type Rendition } from "@/lib/setlist/rendition";
import type { SetlistEntry } from "@/lib/setlist/setlist";
import { UNTOUCHED } from "@/lib/song/perfState";
import type { Song } from "@/lib/song/song";
import { usePerfStates } from "@/stores/perfStates";
import { useSongs } from "@/stores/songs";
import { useNotation } from "./useNotation";
import { useSong } from "./useSong";

/** A song in the key and capo in force, for an entry or on its own. It changes only when they do. */
export function useRendition(song: Song | undefined, entry: SetlistEntry | null): Rendition | null {
  const notation = useNotation();
  const remembered = usePerfStates(
    useShallow((states) => {
      const { transpose, capo } = states[song?.id ?? ""] ?? UNTOUCHED;
      return { transpose, capo };
    }),
  );
  return useMemo(
    () => (song ? renditionOf(song, remembered, entry, notation) : null),
    [song, remembered, entry, notation],
  );
}

interface EntrySong {
  /** Known before the song's text has been read. Null for a song that is not in the songbook. */
  title: string | null;
  rendition: Rendition | null;
}

export function useEntrySong(entry: SetlistEntry | null): EntrySong {
  const songId = entry?.songId;
  const title = useSongs(({ summaries }) => summaries.find(({ id }) => id === songId)?.title);
  return { title: title ?? null, rendition: useRendition(useSong(songId), entry) };
}
