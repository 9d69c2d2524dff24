import * as v from "valibot";
import { perfStateSchema, UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { SAMPLE_SONG_ID } from "@/lib/model/song";
import { PERF_STATES_KEY, upgradePerfStates } from "@/services/upgradeRecord";
import { persistedStore } from "./persisted";

/** By song id. A song that was never adjusted has no record. */
export const usePerfStates = persistedStore<Record<string, PerfState>>(
  PERF_STATES_KEY,
  v.record(v.string(), perfStateSchema),
  {},
  upgradePerfStates,
  ({ [SAMPLE_SONG_ID]: _sample, ...songs }) => songs,
);

export function perfStateOf(songId: string): PerfState {
  return usePerfStates.getState()[songId] ?? UNTOUCHED;
}

export function rememberForSong(songId: string, change: Partial<PerfState>): void {
  usePerfStates.setState({ [songId]: { ...perfStateOf(songId), ...change } });
}

export function forgetSong(songId: string): void {
  usePerfStates.setState(({ [songId]: _forgotten, ...rest }) => rest, true);
}
