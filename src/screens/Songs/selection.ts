import { create } from "zustand";
import { summaryOf, type SongSummary } from "@/stores/songs";
import { guardNextTap } from "@/stores/tapGuard";

/** The selected songs' ids, in the order tapped. Null unless songs are being selected. */
export const useSelection = create<{ ids: ReadonlySet<string> | null }>(() => ({ ids: null }));

export function useIsSelecting(): boolean {
  return useSelection(({ ids }) => ids !== null);
}

/** Starts selecting, if need be. */
export function selectSongs(songs: SongSummary[]): void {
  useSelection.setState(({ ids }) => ({
    ids: new Set([...(ids ?? []), ...songs.map(({ id }) => id)]),
  }));
}

/** Selects these songs, or lets them go if they are all selected already. */
export function toggleSongs(songs: SongSummary[]): void {
  const ids = new Set(useSelection.getState().ids);
  if (songs.some(({ id }) => !ids.has(id))) return selectSongs(songs);
  for (const { id } of songs) ids.delete(id);
  useSelection.setState({ ids });
}

export function stopSelecting(): void {
  // New song takes the place of Done.
  guardNextTap();
  useSelection.setState({ ids: null });
}

/** Without any that has been deleted since it was selected. */
export function selectedSongs(): SongSummary[] {
  return [...(useSelection.getState().ids ?? [])].flatMap((id) => summaryOf(id) ?? []);
}
