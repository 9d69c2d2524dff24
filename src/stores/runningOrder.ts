import { randomUUID } from "expo-crypto";
import { plainEntry, withEntryAt, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";
import { changeRequest, isRequest } from "./setInPlay";
import { changeSetlist, findSetlist } from "./setlists";

export type Overrides = Omit<SetlistEntry, "kind" | "id" | "songId">;

function changeEntries(
  id: string,
  change: (entries: SetlistItem[]) => SetlistItem[],
): Promise<boolean> {
  return changeSetlist(id, { entries: change(findSetlist(id)?.entries ?? []) });
}

export function addEntry(setlistId: string, songId: string): Promise<boolean> {
  const entry = plainEntry(randomUUID(), songId);
  return changeEntries(setlistId, (entries) => [...entries, entry]);
}

/** Changes a saved entry, or the temporary entry of a request on stage. */
export async function changeEntry(
  setlistId: string,
  entryId: string,
  patch: Partial<Overrides>,
): Promise<boolean> {
  if (isRequest(entryId)) {
    changeRequest(entryId, patch);
    return true;
  }
  return changeEntries(setlistId, (entries) =>
    entries.map((entry) => (entry.id === entryId ? { ...entry, ...patch } : entry)),
  );
}

export function moveEntry(setlistId: string, entryId: string, position: number): Promise<boolean> {
  return changeEntries(setlistId, (entries) => withEntryAt(entries, entryId, position));
}

export function removeEntry(setlistId: string, entryId: string): Promise<boolean> {
  return changeEntries(setlistId, (entries) => entries.filter((entry) => entry.id !== entryId));
}
