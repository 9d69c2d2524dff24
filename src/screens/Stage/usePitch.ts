import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNotation } from "@/hooks/useNotation";
import { pitchInForce, songKeyName, type Pitch } from "@/lib/chart/pitch";
import type { Key } from "@/lib/music/key";
import type { SetlistEntry } from "@/lib/setlist/setlist";
import { parsedOf } from "@/lib/song/parsedOf";
import { UNTOUCHED } from "@/lib/song/perfState";
import type { Song } from "@/lib/song/song";
import { usePerfStates } from "@/stores/perfStates";

export interface NamedPitch {
  pitch: Pitch;
  /** Names a key as this song's chart does. */
  nameOf: (key: Key) => string;
}

/** The key and capo in force for a song, in a setlist or on its own. */
export function usePitch(song: Song, entry: SetlistEntry | null): NamedPitch {
  const notation = useNotation();
  const remembered = usePerfStates(
    useShallow((states) => {
      const { transpose, capo } = states[song.id] ?? UNTOUCHED;
      return { transpose, capo };
    }),
  );
  return useMemo(
    () => ({
      pitch: pitchInForce(parsedOf(song), song, remembered, entry),
      nameOf: (key) => songKeyName(parsedOf(song), key, notation),
    }),
    [song, remembered, entry, notation],
  );
}
