import { findSetlist, putSetlist, removeSetlist, useSetlists } from "@/stores/setlists";
import { changeDeleted, dropCopy, keepCopy, offerUndo, reportFailure, useDeleted } from "./state";

/** The copy is saved before the setlist is removed, so wherever this stops, one of them is whole. */
export function deleteSetlist(id: string): Promise<void> {
  return changeDeleted(async () => {
    const setlist = findSetlist(id);
    if (!setlist) return;
    const deleted = await keepCopy({ id, deletedAt: new Date().toISOString(), setlist }).then(
      () => removeSetlist(id),
      () => false,
    );
    if (deleted) offerUndo(setlist.name, () => restoreSetlist(id));
    else reportFailure("deleteFailed", setlist.name);
  });
}

/** A failed save is reported as any setlist's is, and the copy then stays. */
export function restoreSetlist(id: string): Promise<void> {
  return changeDeleted(async () => {
    const copy = useDeleted.getState()[id];
    if (!copy || !("setlist" in copy) || findSetlist(id)) return;
    if (await putSetlist(copy.setlist)) await dropCopy(copy).catch(() => undefined);
  });
}

/** Removes a setlist that cannot be read. There is nothing to keep a copy of. */
export async function removeUnreadableSetlist(id: string): Promise<void> {
  const name = useSetlists.getState().unreadable.find((setlist) => setlist.id === id)?.title;
  if (!(await removeSetlist(id))) reportFailure("deleteFailed", name ?? "");
}
