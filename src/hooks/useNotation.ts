import { useShallow } from "zustand/react/shallow";
import type { Notation } from "@/lib/music/notation";
import { useSettings } from "@/stores/settings";

/** How the user wants chords and keys named. The object changes only when a setting does. */
export function useNotation(): Notation {
  return useSettings(
    useShallow(({ notation, noteNames, part, tunedDown }) => ({
      spelling: notation,
      names: noteNames,
      part,
      tunedDown,
    })),
  );
}
