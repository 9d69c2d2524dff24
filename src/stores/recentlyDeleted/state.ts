import { create } from "zustand";
import type { Setlist, SetlistItem } from "@/lib/model/setlist";
import {
  daysLeft,
  deletedSetlistSchema,
  deletedSongSchema,
  type Deleted,
  type DeletedSetlist,
  type DeletedSong,
} from "@/lib/songbook/deleted";
import { openCollection } from "@/services/documents";
import { createQueue } from "@/services/queue";
import { announce, withdrawNotice } from "@/stores/notices";

const UNDO_TOPIC = "undoDelete";

const deletedSongs = openCollection("deleted-songs", deletedSongSchema);
const deletedSetlists = openCollection("deleted-setlists", deletedSetlistSchema);
const inTurn = createQueue();
let loading: Promise<void> | undefined;

/** The copies kept of deleted songs and setlists, by id. */
export const useDeleted = create<Record<string, Deleted>>(() => ({}));

export function deletedSongList(): DeletedSong[] {
  return Object.values(useDeleted.getState()).filter((item) => "song" in item);
}

export function deletedSetlistList(): DeletedSetlist[] {
  return Object.values(useDeleted.getState()).filter((item) => "setlist" in item);
}

/** Rejects if the disk refuses. */
export async function keepCopy(item: Deleted): Promise<void> {
  await ("song" in item ? deletedSongs.replace(item) : deletedSetlists.replace(item));
  useDeleted.setState({ [item.id]: item });
}

/** Rejects if the disk refuses. */
export async function dropCopy(item: Deleted): Promise<void> {
  await ("song" in item ? deletedSongs : deletedSetlists).remove(item.id);
  useDeleted.setState(({ [item.id]: _dropped, ...others }) => others, true);
}

/** Saves each deleted setlist whose items `itemsOf` changes. Rejects if the disk refuses. */
export async function changeDeletedSetlists(
  itemsOf: (setlist: Setlist) => SetlistItem[],
): Promise<void> {
  for (const copy of deletedSetlistList()) {
    const entries = itemsOf(copy.setlist);
    if (entries !== copy.setlist.entries)
      await keepCopy({ ...copy, setlist: { ...copy.setlist, entries } });
  }
}

async function readCopies(): Promise<void> {
  const folders = await Promise.all([deletedSongs.readAll(), deletedSetlists.readAll()]);
  const items = folders.flatMap(({ documents }): Deleted[] => documents);
  useDeleted.setState(Object.fromEntries(items.map((item) => [item.id, item])));
  for (const item of items) if (daysLeft(item, new Date()) === 0) await dropCopy(item);
}

/** Reads the copies once, and drops those whose time is up. If that fails, the next call tries again. */
export function loadDeleted(): Promise<void> {
  return (loading ??= readCopies().catch(() => (loading = undefined)));
}

/** Runs one delete or restore at a time, with the copies loaded. */
export function changeDeleted<T>(change: () => Promise<T>): Promise<T> {
  return inTurn(() => loadDeleted().then(change));
}

export function emptyDeleted(): Promise<void> {
  withdrawNotice(UNDO_TOPIC);
  return changeDeleted(async () => {
    for (const item of Object.values(useDeleted.getState())) await dropCopy(item);
  }).catch(() => announce((t) => t("storage.deleted.emptyFailed"), "error"));
}

export function offerUndo(title: string, undo: () => Promise<unknown>): void {
  announce((t) => t("storage.deleted.notice", { title: title || t("setlists.untitled") }), "info", {
    topic: UNDO_TOPIC,
    action: { label: (t) => t("common.undo"), onPress: () => void undo() },
  });
}

export function reportFailure(
  failure: "deleteFailed" | "restoreFailed" | "noRoom",
  title: string,
): void {
  announce(
    (t) => t(`storage.deleted.${failure}`, { title: title || t("setlists.untitled") }),
    "error",
    { topic: UNDO_TOPIC },
  );
}
