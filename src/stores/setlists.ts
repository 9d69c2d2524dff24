import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { upgradeSetlist } from "@/lib/model/migrations";
import { setlistSchema, songEntries, type Setlist } from "@/lib/model/setlist";
import { openCollection } from "@/services/documents";
import { createQueue } from "@/services/queue";
import { announce } from "./notices";

type SetlistChange = Partial<Pick<Setlist, "name" | "venue" | "date" | "entries">>;

const documents = openCollection("setlists", setlistSchema, upgradeSetlist);
const inTurn = createQueue();
const onDisk = new Map<string, Setlist>();
/** New setlists that nobody has changed yet. */
const drafts = new Set<string>();

interface SetlistsState {
  setlists: Setlist[];
  /** The ids of those whose last save failed. Their changes wait in memory for the next one. */
  unsaved: string[];
}

/** Every change shows at once and is saved behind. Each action resolves to whether it was saved. */
export const useSetlists = create<SetlistsState>(() => ({ setlists: [], unsaved: [] }));

function report(failure: "readFailed" | "saveFailed" | "deleteFailed"): void {
  announce((t) => t(`setlists.${failure}`), "error");
}

export function findSetlist(id: string): Setlist | undefined {
  return useSetlists.getState().setlists.find((setlist) => setlist.id === id);
}

export function useSetlist(id: string | null): Setlist | undefined {
  return useSetlists(({ setlists }) => setlists.find((setlist) => setlist.id === id));
}

function put(changed: Setlist): void {
  useSetlists.setState(({ setlists }) => ({
    setlists: setlists.map((setlist) => (setlist.id === changed.id ? changed : setlist)),
  }));
}

function takeOut(id: string): void {
  useSetlists.setState(({ setlists }) => ({
    setlists: setlists.filter((setlist) => setlist.id !== id),
  }));
}

export async function loadSetlists(): Promise<void> {
  try {
    const { documents: setlists, unreadable } = await documents.readAll();
    for (const setlist of setlists) onDisk.set(setlist.id, setlist);
    useSetlists.setState({ setlists });
    if (unreadable.length > 0) report("readFailed");
  } catch {
    report("readFailed");
  }
}

/** Writes the setlist as it is when its turn comes, so a burst of typing costs few writes. */
function saveLatest(id: string): Promise<boolean> {
  return inTurn(async () => {
    const latest = findSetlist(id);
    if (!latest || latest === onDisk.get(id)) return true;
    try {
      await documents.save(latest);
      onDisk.set(id, latest);
      return true;
    } catch {
      return false;
    }
  });
}

export async function saveSetlist(id: string): Promise<boolean> {
  const saved = await saveLatest(id);
  const { unsaved } = useSetlists.getState();
  if (saved && unsaved.includes(id)) {
    useSetlists.setState({ unsaved: unsaved.filter((other) => other !== id) });
  } else if (!saved && !unsaved.includes(id)) {
    useSetlists.setState({ unsaved: [...unsaved, id] });
    report("saveFailed");
  }
  return saved;
}

function changed(setlist: Setlist, change: SetlistChange): Setlist {
  return { ...setlist, ...change, updatedAt: new Date().toISOString() };
}

export async function changeSetlist(id: string, change: SetlistChange): Promise<boolean> {
  const setlist = findSetlist(id);
  if (!setlist) return false;
  drafts.delete(id);
  put(changed(setlist, change));
  return saveSetlist(id);
}

/** A new setlist reaches the disk with its first change. Returns its id. */
export function draftSetlist(name: string): string {
  const now = new Date().toISOString();
  const draft = {
    id: randomUUID(),
    name,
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

/** Adds a finished setlist, or replaces the one with its id. */
export function putSetlist(setlist: Setlist): Promise<boolean> {
  if (findSetlist(setlist.id)) put(setlist);
  else useSetlists.setState(({ setlists }) => ({ setlists: [...setlists, setlist] }));
  return saveSetlist(setlist.id);
}

/** Adds a setlist with these contents, such as a duplicate, and returns its id. */
export function addSetlist({ name, venue, date, entries }: Required<SetlistChange>): string {
  const id = draftSetlist(name);
  void changeSetlist(id, { venue, date, entries });
  return id;
}

export function discardIfUntouched(id: string): void {
  if (drafts.delete(id)) takeOut(id);
}

export function deleteSetlist(id: string): Promise<boolean> {
  return inTurn(async () => {
    try {
      await documents.remove(id);
    } catch {
      report("deleteFailed");
      return false;
    }
    onDisk.delete(id);
    takeOut(id);
    return true;
  });
}

export function setlistsUsing(songId: string): Setlist[] {
  return useSetlists
    .getState()
    .setlists.filter(({ entries }) =>
      songEntries(entries).some((entry) => entry.songId === songId),
    );
}

/** False when a save failed. That setlist then keeps the song, and the caller says so. */
export async function dropSongEverywhere(songId: string): Promise<boolean> {
  const results = setlistsUsing(songId).map(async (before) => {
    const after = changed(before, {
      entries: before.entries.filter((item) => item.kind === "break" || item.songId !== songId),
    });
    put(after);
    const saved = await saveLatest(before.id);
    if (!saved && findSetlist(before.id) === after) put(before);
    return saved;
  });
  return (await Promise.all(results)).every(Boolean);
}
