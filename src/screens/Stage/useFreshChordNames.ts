import { useEffect } from "react";
import { withdrawChordNames } from "@/actions/keyNotices";
import type { SongInKey } from "@/lib/chart/songInKey";

/** Takes back a notice that names chords once the song leaves the stage, or is shown in other names. */
export function useFreshChordNames({ song, entry, notation }: SongInKey): void {
  const shown = entry?.id ?? song.id;
  useEffect(() => withdrawChordNames, [shown, notation]);
}
