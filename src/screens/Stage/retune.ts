import { distance, overrideFor } from "@/lib/chart/keyAndCapo";
import type { SongInKey } from "@/lib/chart/songInKey";
import { TRANSPOSE_STEPS } from "@/lib/model/perfState";
import { CAPO_FRET, clamp } from "@/lib/model/song";
import { shiftKey, type Key } from "@/lib/music/key";
import { rememberForSong } from "@/stores/perfStates";
import { changeEntry } from "@/stores/runningOrder";
import type { Show } from "./useProgramme";

/** What a change of key or capo is made to: a setlist's entry if there is one, else the song. */
export interface Tuning extends SongInKey {
  show: Show | null;
}

/** Makes `key` the key that sounds, and `capo` the fret, each if it is given. */
export function retune({ song, show, keyAndCapo }: Tuning, key: Key | null, capo?: number): void {
  if (show) {
    void changeEntry(show.setlist.id, show.entry.id, {
      ...(key && { keyOverride: overrideFor(keyAndCapo, key) }),
      ...(capo !== undefined && { capoOverride: capo }),
    });
  } else {
    rememberForSong(song.id, {
      ...(key && keyAndCapo.original && { transpose: distance(keyAndCapo.original, key) }),
      ...(capo !== undefined && { capo }),
    });
  }
}

export function stepTranspose(tuning: Tuning, step: number): void {
  const { song, show, keyAndCapo } = tuning;
  if (show) retune(tuning, keyAndCapo.sounding && shiftKey(keyAndCapo.sounding, step));
  else
    rememberForSong(song.id, { transpose: clamp(keyAndCapo.remembered + step, TRANSPOSE_STEPS) });
}

export function stepCapo(tuning: Tuning, step: number): void {
  retune(tuning, null, clamp(tuning.keyAndCapo.capo + step, CAPO_FRET));
}
