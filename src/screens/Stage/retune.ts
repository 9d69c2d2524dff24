import { distance, overrideFor } from "@/lib/chart/pitch";
import { shiftKey, type Key } from "@/lib/music/key";
import type { Rendition } from "@/lib/setlist/rendition";
import { TRANSPOSE_STEPS } from "@/lib/song/perfState";
import { CAPO_FRET, clamp } from "@/lib/song/song";
import { rememberForSong } from "@/stores/perfStates";
import { changeEntry } from "@/stores/setlists";
import type { Show } from "./useProgramme";

/** What a change of key or capo is made to: a setlist's entry if there is one, else the song. */
export interface Tuning extends Rendition {
  show: Show | null;
}

/** Makes `key` the key that sounds, and `capo` the fret, each if it is given. */
export function retune({ song, show, pitch }: Tuning, key: Key | null, capo?: number): void {
  if (show) {
    void changeEntry(show.setlist.id, show.entry.id, {
      ...(key && { keyOverride: overrideFor(pitch, key) }),
      ...(capo !== undefined && { capoOverride: capo }),
    });
  } else {
    rememberForSong(song.id, {
      ...(key && pitch.original && { transpose: distance(pitch.original, key) }),
      ...(capo !== undefined && { capo }),
    });
  }
}

export function stepTranspose(tuning: Tuning, step: number): void {
  const { song, show, pitch } = tuning;
  if (show) retune(tuning, pitch.sounding && shiftKey(pitch.sounding, step));
  else rememberForSong(song.id, { transpose: clamp(pitch.remembered + step, TRANSPOSE_STEPS) });
}

export function stepCapo(tuning: Tuning, step: number): void {
  retune(tuning, null, clamp(tuning.pitch.capo + step, CAPO_FRET));
}
