import * as v from "valibot";
import { KINDS } from "@/lib/model/change";
import { perfStateSchema, UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { persistedStore } from "./persisted";

/** By song id. A song that was never adjusted has no record. */
export const usePerfStates = persistedStore<Record<string, PerfState>>(
  KINDS.remembered,
  v.record(v.string(), perfStateSchema),
  {},
);

export function perfStateOf(songId: string): PerfState {
  return usePerfStates.getState()[songId] ?? UNTOUCHED;
}

export function rememberForSong(songId: string, change: Partial<PerfState>): void {
  usePerfStates.setState({ [songId]: { ...perfStateOf(songId), ...change } });
}
