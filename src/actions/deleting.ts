import { randomUUID } from "expo-crypto";
import { putDeleted, removeDeleted, removeSetlist, removeSong } from "@/lib/model/change";
import type { Deletion } from "@/lib/model/deleted";
import { deletingSongs, forgettingSongs } from "@/lib/songbook/deleted";
import { loadDeletedSongs, useDeleted } from "@/stores/deleted";
import type { Words } from "@/stores/notices";
import { commit, commitAtOnce, type CommitOptions } from "@/stores/saving";
import { findSetlist } from "@/stores/setlists";
import { songTitle } from "@/stores/songs";
import { readSongbook, songbookNow } from "./readSongbook";

export function deletionNow(): Deletion {
  return { id: randomUUID(), deletedAt: new Date().toISOString() };
}

/** Recently deleted needs room, and making room may be the very reason for the delete. */
function offerToDeleteForGood(words: Words, remove: () => Promise<void>): CommitOptions["failure"] {
  return {
    words,
    action: { label: (t) => t("storage.deleted.forGood"), onPress: () => void remove() },
  };
}

/** Keeps no copy, so it also removes a song that cannot be read, and works on a full disk. */
export async function deleteSongsForGood(ids: string[]): Promise<void> {
  const removals = ids.map(removeSong);
  const outcome = await commit(() => [...removals, ...forgettingSongs(songbookNow(), ids)]);
  // With no room to save the setlists, the files go first, and so make it.
  if (outcome !== "saved" && (await commit(removals)) === "saved")
    commitAtOnce(forgettingSongs(songbookNow(), ids));
}

export async function deleteSetlistForGood(id: string): Promise<void> {
  await commit([removeSetlist(id)]);
}

/** Moves songs to Recently deleted and out of their setlists, with one Undo. True if that was saved. */
export async function deleteSongs(ids: string[]): Promise<boolean> {
  const title = ids.length === 1 ? ids.map(songTitle)[0] : null;
  const total = ids.length;
  const outcome = await commit(async () => deletingSongs(await readSongbook(ids), deletionNow), {
    undo: (t) =>
      title ? t("storage.deleted.notice", { title }) : t("storage.deleted.several", { total }),
    failure: offerToDeleteForGood(
      (t) => (title ? t("storage.deleted.full", { title }) : t("storage.deleted.fullForSeveral")),
      () => deleteSongsForGood(ids),
    ),
  });
  return outcome === "saved";
}

export async function deleteSetlist(id: string): Promise<void> {
  const name = findSetlist(id)?.name;
  const named =
    (message: "notice" | "full"): Words =>
    (t) =>
      t(`storage.deleted.${message}`, { title: name || t("setlists.untitled") });
  await commit(
    () => {
      const setlist = findSetlist(id);
      if (!setlist) return [];
      return [removeSetlist(id), putDeleted({ ...deletionNow(), replaced: false, setlist })];
    },
    {
      undo: named("notice"),
      failure: offerToDeleteForGood(named("full"), () => deleteSetlistForGood(id)),
    },
  );
}

export async function emptyDeleted(): Promise<void> {
  await commit(async () => {
    await loadDeletedSongs();
    const { songs, setlists } = useDeleted.getState();
    return [...songs, ...setlists].map(removeDeleted);
  });
}
