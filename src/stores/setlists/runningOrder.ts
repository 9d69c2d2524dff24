import { randomUUID } from "expo-crypto";
import {
  withEntryAt,
  type SetBreak,
  type Setlist,
  type SetlistEntry,
  type SetlistItem,
} from "@/lib/model/setlist";
import { commitAtOnce, type CommitOptions } from "@/stores/saving";
import { useSetInPlay } from "@/stores/setInPlay";
import { songTitle } from "@/stores/songs/state";
import { addSetlist, changeSetlist, findSetlist } from "./index";

type EntryChange = Partial<Omit<SetlistEntry, "kind" | "id" | "songId">>;

function changeEntries(
  id: string,
  change: (entries: SetlistItem[]) => SetlistItem[],
  options?: CommitOptions,
): void {
  changeSetlist(id, { entries: change(findSetlist(id)?.entries ?? []) }, options);
}

/** Puts a break with no name or length at `position`, counted from 0. */
export function addBreak(setlistId: string, position: number): void {
  const added: SetBreak = { kind: "break", id: randomUUID(), name: "", minutes: null };
  changeEntries(setlistId, (items) => withEntryAt([...items, added], added.id, position));
}

export function changeBreak(
  setlistId: string,
  breakId: string,
  patch: Partial<Pick<SetBreak, "name" | "minutes">>,
): void {
  changeEntries(setlistId, (items) =>
    items.map((item) => (item.id === breakId ? { ...item, ...patch } : item)),
  );
}

/** Changes a saved entry, or the temporary entry of a request on stage. */
export function changeEntry(
  setlistId: string,
  entryId: string,
  patch: EntryChange,
  options?: CommitOptions,
): void {
  const patched = <Item extends SetlistItem>(item: Item): Item =>
    item.id === entryId ? { ...item, ...patch } : item;
  const { requests } = useSetInPlay.getState();
  if (!requests.some(({ entry }) => entry.id === entryId))
    return changeEntries(setlistId, (entries) => entries.map(patched), options);
  const changed = requests.map((request) => ({ ...request, entry: patched(request.entry) }));
  commitAtOnce(useSetInPlay.put({ requests: changed }), options);
}

export function moveEntry(setlistId: string, entryId: string, position: number): void {
  changeEntries(setlistId, (entries) => withEntryAt(entries, entryId, position));
}

/** Removes an entry or a break, and offers Undo, since its key, order and note go with it. */
export function removeEntry(setlistId: string, entryId: string): void {
  const item = findSetlist(setlistId)?.entries.find(({ id }) => id === entryId);
  if (!item) return;
  const title = item.kind === "song" ? songTitle(item.songId) : item.name;
  changeEntries(setlistId, (entries) => entries.filter((entry) => entry !== item), {
    undo: (t) => (title ? t("storage.removed.named", { title }) : t("storage.removed.unnamed")),
  });
}

/** Saves a copy with every key, capo, order, note and break, and no date. Returns the copy's id. */
export function duplicateSetlist({ venue, entries }: Setlist, name: string): string {
  const copies = entries.map((item) => ({ ...item, id: randomUUID() }));
  return addSetlist({ name, venue, date: null, entries: copies });
}
