import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { putSongInKey, type SongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import { usePerfStates } from "@/stores/perfStates";
import { useNotation } from "./useNotation";

/** A song in the key and capo in force, for an entry or on its own. It changes only when they do. */
export function useSongInKey(song: Song | undefined, entry: SetlistEntry | null): SongInKey | null {
  const notation = useNotation();
  const remembered = usePerfStates(
    useShallow((states) => {
      const { transpose, capo, tabsFolded, borrowsChords } = states[song?.id ?? ""] ?? UNTOUCHED;
      return { transpose, capo, tabsFolded, borrowsChords };
    }),
  );
  return useMemo(
    () => (song ? putSongInKey(song, remembered, entry, notation) : null),
    [song, remembered, entry, notation],
  );
}
