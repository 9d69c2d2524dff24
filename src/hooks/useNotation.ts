import { useShallow } from "zustand/react/shallow";
import { usesCapo } from "@/lib/chart/parts";
import type { Notation } from "@/lib/music/notation";
import { useSettings } from "@/stores/settings";

/** How the user wants chords and keys named. The object changes only when a setting does. */
export function useNotation(): Notation {
  return useSettings(
    useShallow(({ notation, noteNames, part, tunedDown }) => ({
      spelling: notation,
      names: noteNames,
      part,
      // Settings shows the tuning only to a guitarist, so it must not reach anyone else's PDF.
      tunedDown: usesCapo(part) ? tunedDown : 0,
    })),
  );
}
