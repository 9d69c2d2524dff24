import type { SongInKey } from "@/lib/chart/songInKey";
import * as actions from "@/stores/keyActions";
import type { Show } from "./useProgramme";

export interface Tuning extends SongInKey {
  show: Show | null;
}

export function targetOf(tuning: Tuning): actions.KeyTarget {
  return { songInKey: tuning, setlistId: tuning.show?.setlist.id ?? null };
}

export function stepTranspose(tuning: Tuning, step: number): void {
  actions.stepTranspose(targetOf(tuning), step);
}

export function stepCapo(tuning: Tuning, step: number): void {
  actions.stepCapo(targetOf(tuning), step);
}
