import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { KINDS } from "@/lib/model/change";
import { upgradeSetlist } from "@/lib/model/migrations";
import { setlistSchema, songEntries, type Setlist } from "@/lib/model/setlist";
import type { Unreadable } from "@/services/documents";
import { announce } from "@/stores/notices";
import { reportPreviousVersion } from "@/stores/notices/previousVersion";
import { commitAtOnce, type CommitOptions } from "@/stores/saving";
import { documentKind } from "@/stores/saving/documentKind";
import { listWithRecords, type Records } from "@/stores/saving/kinds";

type SetlistChange = Partial<Pick<Setlist, "name" | "venue" | "date" | "entries">>;

/** New setlists that nobody has changed yet. */
const drafts = new Set<string>();

interface SetlistsState {
  setlists: Setlist[];
  /** Documents that are on the disk, and stay there, but cannot be shown. */
  unreadable: Unreadable[];
}

export const useSetlists = create<SetlistsState>(() => ({
  setlists: [],
  unreadable: [],
}));

export function findSetlist(id: string): Setlist | undefined {
  return useSetlists.getState().setlists.find((setlist) => setlist.id === id);
}

export function useSetlist(id: string | null): Setlist | undefined {
  return useSetlists(({ setlists }) => setlists.find((setlist) => setlist.id === id));
}

function show(records: Records<Setlist>): void {
  for (const id of records.keys()) drafts.delete(id);
  useSetlists.setState(({ setlists, unreadable }) => ({
    setlists: listWithRecords(setlists, records),
    unreadable: unreadable.some(({ id }) => records.has(id))
      ? unreadable.filter(({ id }) => !records.has(id))
      : unreadable,
  }));
}

const setlistDocuments = documentKind({
  folder: KINDS.setlist,
  schema: setlistSchema,
  upgrade: upgradeSetlist,
  current: findSetlist,
  show,
});

export async function loadSetlists(): Promise<void> {
  try {
    const { documents: setlists, fallbacks, unreadable } = await setlistDocuments.readAll();
    useSetlists.setState({ setlists, unreadable });
    for (const { id, name } of fallbacks) reportPreviousVersion(setlistDocuments, id, name);
  } catch {
    announce((t) => t("setlists.readFailed"), "error");
  }
}

/** The change shows at once. */
export function changeSetlist(id: string, change: SetlistChange, options?: CommitOptions): void {
  const setlist = findSetlist(id);
  if (!setlist) return;
  const changed = { ...setlist, ...change, updatedAt: new Date().toISOString() };
  commitAtOnce([setlistDocuments.put(changed)], options);
}

/** A new setlist reaches the disk with its first change. Returns its id. */
export function draftSetlist(): string {
  const now = new Date().toISOString();
  const draft = {
    id: randomUUID(),
    name: "",
    venue: "",
    date: null,
    entries: [],
    createdAt: now,
    updatedAt: now,
  };
  drafts.add(draft.id);
  useSetlists.setState(({ setlists }) => ({ setlists: [...setlists, draft] }));
  return draft.id;
}

/** Adds a setlist with these contents, such as a duplicate, and returns its id. */
export function addSetlist({ name, venue, date, entries }: Required<SetlistChange>): string {
  const id = draftSetlist();
  changeSetlist(id, { name, venue, date, entries });
  return id;
}

export function discardIfUntouched(id: string): void {
  if (drafts.has(id)) show(new Map([[id, undefined]]));
}

export function setlistsUsing(...songIds: string[]): Setlist[] {
  const wanted = new Set(songIds);
  return useSetlists
    .getState()
    .setlists.filter(({ entries }) =>
      songEntries(entries).some(({ songId }) => wanted.has(songId)),
    );
}

/** The setlists that the user has made, without an untouched new one. */
export function keptSetlists(): Setlist[] {
  return useSetlists.getState().setlists.filter(({ id }) => !drafts.has(id));
}
