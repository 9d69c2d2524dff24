import { randomUUID } from "expo-crypto";
import {
  plainEntry,
  withEntryAt,
  type SetBreak,
  type Setlist,
  type SetlistEntry,
  type SetlistItem,
} from "@/lib/model/setlist";
import { changeRequest, isRequest } from "@/stores/setInPlay";
import { addSetlist, changeSetlist, findSetlist } from "./index";

type EntryChange = Partial<Omit<SetlistEntry, "kind" | "id" | "songId">>;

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

/** Puts a break with no name or length at `position`, counted from 0. */
export function addBreak(setlistId: string, position: number): Promise<boolean> {
  const added: SetBreak = { kind: "break", id: randomUUID(), name: "", minutes: null };
  return changeEntries(setlistId, (items) => withEntryAt([...items, added], added.id, position));
}

export function changeBreak(
  setlistId: string,
  breakId: string,
  patch: Partial<Pick<SetBreak, "name" | "minutes">>,
): Promise<boolean> {
  return changeEntries(setlistId, (items) =>
    items.map((item) => (item.id === breakId ? { ...item, ...patch } : item)),
  );
}

/** Changes a saved entry, or the temporary entry of a request on stage. */
export async function changeEntry(
  setlistId: string,
  entryId: string,
  patch: EntryChange,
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

/** Saves a copy with every key, capo, order, note and break, and no date. Returns the copy's id. */
export function duplicateSetlist({ venue, entries }: Setlist, name: string): string {
  const copies = entries.map((item) => ({ ...item, id: randomUUID() }));
  return addSetlist({ name, venue, date: null, entries: copies });
}
