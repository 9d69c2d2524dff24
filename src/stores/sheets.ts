import { create } from "zustand";

/** The ids of the sheets that are open, with the topmost last. */
export const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lists a sheet as open until the function returned is called. */
export function registerSheet(id: string): () => void {
  useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

export function useAnySheetOpen(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}
