import * as v from "valibot";
import { create } from "zustand";
import { KINDS, removeDeleted } from "@/lib/model/change";
import {
  daysLeft,
  deletedSetlistSchema,
  deletedSongSchema,
  type Deleted,
  type DeletedSetlist,
  type DeletedSong,
} from "@/lib/model/deleted";
import { upgradeSetlist } from "@/lib/model/migrations";
import { withUpgradedSong } from "@/lib/transfer/upgrade/upgradeSongbook";
import { commit } from "./saving";
import { documentKind, type DocumentKind } from "./saving/documentKind";
import { listWithRecords } from "./saving/kinds";

interface DeletedState {
  songs: DeletedSong[];
  setlists: DeletedSetlist[];
}

/** Recently deleted: what the user has deleted, and versions that were replaced. */
export const useDeleted = create<DeletedState>(() => ({ songs: [], setlists: [] }));

export const deletedSongDocuments = documentKind({
  folder: KINDS.deletedSong,
  schema: deletedSongSchema,
  upgrade: withUpgradedSong,
  show: (records) =>
    useDeleted.setState(({ songs }) => ({ songs: listWithRecords(songs, records) })),
});

export const deletedSetlistDocuments = documentKind({
  folder: KINDS.deletedSetlist,
  schema: deletedSetlistSchema,
  upgrade(data, format) {
    const item = v.parse(v.looseObject({}), data);
    return { ...item, setlist: upgradeSetlist(item.setlist, format) };
  },
  show: (records) =>
    useDeleted.setState(({ setlists }) => ({ setlists: listWithRecords(setlists, records) })),
});

/** Removes those whose time is up, and gives the others. Rejects if the folder cannot be listed. */
async function readKept<Item extends Deleted>(kind: DocumentKind<Item>): Promise<Item[]> {
  const { documents } = await kind.readAll();
  const now = new Date();
  void commit(documents.filter((item) => daysLeft(item, now) === 0).map(removeDeleted));
  return documents.filter((item) => daysLeft(item, now) > 0);
}

/** They are read at the start, because a change of key on stage reaches them too. Never rejects. */
export async function loadDeletedSetlists(): Promise<void> {
  useDeleted.setState({ setlists: await readKept(deletedSetlistDocuments).catch(() => []) });
}

let loadingSongs: Promise<void> | undefined;

/** Reads them once, when they are first needed. If that fails, the next call tries again. */
export function loadDeletedSongs(): Promise<void> {
  return (loadingSongs ??= readKept(deletedSongDocuments).then(
    (stored) => {
      const putMeanwhile = new Map(useDeleted.getState().songs.map((item) => [item.id, item]));
      useDeleted.setState({ songs: listWithRecords(stored, putMeanwhile) });
    },
    () => (loadingSongs = undefined),
  ));
}
