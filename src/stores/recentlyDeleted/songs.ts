import * as v from "valibot";
import type { Setlist, SetlistItem } from "@/lib/model/setlist";
import { itemsWith, itemsWithout, placesOf, type DeletedSong } from "@/lib/songbook/deleted";
import { openCollection } from "@/services/documents";
import { forgetSong, rememberForSong, usePerfStates } from "@/stores/perfStates";
import { changeSetlist, saveSetlist, useSetlists } from "@/stores/setlists";
import { openSong, putSongs, removeSong, songTitle, summaryOf } from "@/stores/songs";
import { isStillDeleted } from "./isStillDeleted";
import {
  changeDeleted,
  changeDeletedSetlists,
  deletedSetlistList,
  deletedSongList,
  dropCopy,
  keepCopy,
  offerUndo,
  reportFailure,
} from "./state";

/*
 * Deleting or restoring a song changes many files. A marker is saved first and removed last, and a
 * start that finds one does the work again. Every step is safe to repeat.
 */

const markers = openCollection(
  "unfinished",
  v.object({ id: v.string(), action: v.picklist(["delete", "restore"]) }),
);

export type Restoring = "restored" | "overLimit" | "saveFailed";

function succeeds(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}

function copyOf(id: string): DeletedSong | undefined {
  return deletedSongList().find((copy) => copy.id === id);
}

/** Changes every setlist, the deleted ones too, and saves the remembered states. True if all were saved. */
async function changeEverySetlist(itemsOf: (setlist: Setlist) => SetlistItem[]): Promise<boolean> {
  const saves = [usePerfStates.save()];
  const { setlists, unsaved } = useSetlists.getState();
  for (const setlist of setlists) {
    const entries = itemsOf(setlist);
    if (entries !== setlist.entries) saves.push(changeSetlist(setlist.id, { entries }));
    else if (unsaved.includes(setlist.id)) saves.push(saveSetlist(setlist.id));
  }
  saves.push(succeeds(changeDeletedSetlists(itemsOf)));
  return (await Promise.all(saves)).every(Boolean);
}

async function finishDelete(id: string): Promise<void> {
  const removed = await removeSong(id);
  forgetSong(id);
  const saved = await changeEverySetlist((setlist) => itemsWithout(setlist, id));
  if (removed && saved) await succeeds(markers.remove(id));
}

async function finishRestore(copy: DeletedSong): Promise<Restoring> {
  const saving = summaryOf(copy.id) ? null : await putSongs((put) => put(copy.song));
  if (saving && "refusal" in saving) {
    await succeeds(markers.remove(copy.id));
    return saving.refusal;
  }
  if (copy.remembered) rememberForSong(copy.id, copy.remembered);
  if (await changeEverySetlist((setlist) => itemsWith(setlist, copy)))
    await succeeds(dropCopy(copy).then(() => markers.remove(copy.id)));
  return "restored";
}

/** Saves the copy and then the marker. Until both are on the disk, nothing has been deleted. */
async function beginDelete(id: string): Promise<boolean> {
  const song = await openSong(id);
  if (!song) return false;
  const deletedSetlists = deletedSetlistList().filter(isStillDeleted);
  const setlists = [
    ...useSetlists.getState().setlists,
    ...deletedSetlists.map(({ setlist }) => setlist),
  ];
  const copy = {
    id,
    deletedAt: new Date().toISOString(),
    song,
    remembered: usePerfStates.getState()[id] ?? null,
    places: placesOf(id, setlists, deletedSongList()),
  };
  return succeeds(keepCopy(copy).then(() => markers.replace({ id, action: "delete" })));
}

export function deleteSong(id: string): Promise<void> {
  return changeDeleted(async () => {
    const title = summaryOf(id)?.title;
    if (title === undefined) return;
    if (!(await beginDelete(id))) return reportFailure("deleteFailed", title);
    await finishDelete(id);
    offerUndo(title, async () => {
      if ((await restoreSong(id)) === "overLimit") reportFailure("noRoom", title);
    });
  });
}

/** Brings a song back with what it remembered, and to its places in its setlists. It reports a failed save. */
export function restoreSong(id: string): Promise<Restoring> {
  return changeDeleted(async () => {
    const copy = copyOf(id);
    if (!copy) return "restored";
    const begun = await succeeds(markers.replace({ id, action: "restore" }));
    const outcome = begun ? await finishRestore(copy) : "saveFailed";
    if (outcome === "saveFailed") reportFailure("restoreFailed", copy.song.title);
    return outcome;
  });
}

/** Removes a song that cannot be read, and its entries. There is nothing to keep a copy of. */
export function removeUnreadableSong(id: string): Promise<void> {
  return changeDeleted(async () => {
    if (await succeeds(markers.replace({ id, action: "delete" }))) await finishDelete(id);
    else reportFailure("deleteFailed", songTitle(id) ?? "?");
  });
}

/** Finishes the deletes and restores that a kill or a full disk has stopped. Never rejects. */
export async function finishInterruptedChanges(): Promise<void> {
  const found = await markers.readAll().catch(() => null);
  for (const { id, action } of found?.documents ?? []) {
    await changeDeleted(async () => {
      const copy = copyOf(id);
      if (action === "delete") await finishDelete(id);
      else if (copy) await finishRestore(copy);
      else await succeeds(markers.remove(id));
    });
  }
}
