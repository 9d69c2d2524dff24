import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { setlistSchema, songEntries, type Setlist } from "@/lib/model/setlist";
import { openCollection, type Unreadable } from "@/services/documents";
import { paintDelay } from "@/services/pacing";
import { createQueue } from "@/services/queue";
import { upgradeSetlist } from "@/services/upgradeRecord";
import { announce, withdrawNotice } from "@/stores/notices";
import { reportPreviousVersion } from "@/stores/notices/previousVersion";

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
  /** Documents that are on the disk, and stay there, but cannot be shown. */
  unreadable: Unreadable[];
}

/** Every change shows at once and is saved behind. Each action resolves to whether it was saved. */
export const useSetlists = create<SetlistsState>(() => ({
  setlists: [],
  unsaved: [],
  unreadable: [],
}));

function report(failure: "readFailed" | "saveFailed"): void {
  announce((t) => t(`setlists.${failure}`), "error", { topic: `setlists.${failure}` });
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
  useSetlists.setState(({ setlists, unreadable }) => ({
    setlists: setlists.filter((setlist) => setlist.id !== id),
    unreadable: unreadable.filter((setlist) => setlist.id !== id),
  }));
}

export async function loadSetlists(): Promise<void> {
  try {
    const { documents: setlists, fallbacks, unreadable } = await documents.readAll();
    for (const setlist of setlists) onDisk.set(setlist.id, setlist);
    useSetlists.setState({ setlists, unreadable });
    for (const { id, name } of fallbacks)
      reportPreviousVersion(id, name, () => changeSetlist(id, {}));
  } catch {
    report("readFailed");
  }
}

/** Writes the setlist as it is once the change has been drawn, so a burst of typing costs few writes. */
async function saveLatest(id: string): Promise<boolean> {
  await paintDelay();
  return inTurn(async () => {
    const latest = findSetlist(id);
    if (!latest || latest === onDisk.get(id)) return true;
    try {
      await documents.replace(latest);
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
    if (unsaved.length === 1) withdrawNotice("setlists.saveFailed");
  } else if (!saved && !unsaved.includes(id)) {
    useSetlists.setState({ unsaved: [...unsaved, id] });
    report("saveFailed");
  }
  return saved;
}

export async function changeSetlist(id: string, change: SetlistChange): Promise<boolean> {
  const setlist = findSetlist(id);
  if (!setlist) return false;
  drafts.delete(id);
  put({ ...setlist, ...change, updatedAt: new Date().toISOString() });
  return saveSetlist(id);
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

/** Adds a finished setlist, or replaces the one with its id, even if that one is damaged. */
export function putSetlist(setlist: Setlist): Promise<boolean> {
  useSetlists.setState(({ setlists, unreadable }) => ({
    setlists: [...setlists.filter(({ id }) => id !== setlist.id), setlist],
    unreadable: unreadable.filter(({ id }) => id !== setlist.id),
  }));
  return saveSetlist(setlist.id);
}

/** Adds a setlist with these contents, such as a duplicate, and returns its id. */
export function addSetlist({ name, venue, date, entries }: Required<SetlistChange>): string {
  const id = draftSetlist();
  void changeSetlist(id, { name, venue, date, entries });
  return id;
}

export function discardIfUntouched(id: string): void {
  if (drafts.delete(id)) takeOut(id);
}

/** Removes a setlist for good. False if the disk refused. */
export function removeSetlist(id: string): Promise<boolean> {
  return inTurn(async () => {
    try {
      await documents.remove(id);
    } catch {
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

/** The setlists that the user has made, without an untouched new one. */
export function keptSetlists(): Setlist[] {
  return useSetlists.getState().setlists.filter(({ id }) => !drafts.has(id));
}
