import * as v from "valibot";
import { KINDS, type Change } from "@/lib/model/change";
import { FORMAT, type Stored } from "@/lib/model/migrations";
import { leftOverSchema, upgradeSongbook } from "@/lib/transfer/upgrade/upgradeSongbook";
import {
  formatOneNotes,
  indexedRows,
  obsoletePaths,
  storedDocuments,
} from "@/services/olderStorage";
import { inTurn } from "@/services/storage";
import { deletedSetlistDocuments, deletedSongDocuments } from "@/stores/deleted";
import { usePerfStates } from "@/stores/perfStates";
import { commitAtOnce } from "@/stores/saving";
import { unsavedWrites } from "@/stores/saving/backlog";
import { documentKind, type DocumentKind } from "@/stores/saving/documentKind";
import { declareKind } from "@/stores/saving/kinds";
import { olderKeys, useOlderData } from "@/stores/saving/olderData";
import { waitingLists } from "@/stores/waitingLists";

const LEFT_OVER = "left-over";
const OBSOLETE_FILE = "obsolete file";

const leftOvers = documentKind({
  folder: "upgrade",
  schema: v.object({ id: v.string(), songs: v.record(v.string(), leftOverSchema) }),
});

declareKind(OBSOLETE_FILE, {
  current: () => undefined,
  show: () => undefined,
  texts: (paths) => [...paths.keys()].map((path) => ({ path, text: null })),
});

async function storedOrUnsaved(kind: string): Promise<Map<string, Stored | null>> {
  const documents = await storedDocuments(kind);
  for (const { id, value } of unsavedWrites(kind)) {
    if (value) documents.set(id, { format: FORMAT, data: value });
    else documents.delete(id);
  }
  return documents;
}

/** For documents that depend on no other. */
async function upgradeEach<T>(kind: DocumentKind<T>): Promise<Change> {
  return [...(await storedOrUnsaved(kind.name))].flatMap(([id, stored]) => {
    const document = stored && stored.format < FORMAT && kind.documentFrom(id, stored);
    return document ? [kind.put(document)] : [];
  });
}

async function planUpgrade(): Promise<Change> {
  const apart = [
    ...(await upgradeEach(deletedSongDocuments)),
    ...(await upgradeEach(deletedSetlistDocuments)),
    ...(await upgradeEach(waitingLists)),
  ];
  const obsolete = await obsoletePaths([...Object.values(KINDS), waitingLists.name]);
  const { change, leftOver } = upgradeSongbook({
    indexed: await indexedRows(),
    noted: await formatOneNotes(),
    leftOver: (await leftOvers.readAll([LEFT_OVER])).documents[0]?.songs ?? {},
    songs: await storedOrUnsaved(KINDS.song),
    // These two are read last, since a tap can change them.
    setlists: await storedOrUnsaved(KINDS.setlist),
    remembered: {
      format: olderKeys.get(KINDS.remembered) ?? FORMAT,
      data: usePerfStates.getState(),
    },
  });
  return [
    ...change,
    ...apart,
    // A write to any field of a key stores them all, and a key may have none.
    ...[...olderKeys.keys()].map((kind) => ({ kind, id: "", value: undefined })),
    ...obsolete.map((id) => ({ kind: OBSOLETE_FILE, id, value: undefined })),
    Object.keys(leftOver).length > 0
      ? leftOvers.put({ id: LEFT_OVER, songs: leftOver })
      : leftOvers.remove(LEFT_OVER),
  ];
}

/**
 * Brings everything that can be read into today's format, as one change. It is shown at once, so the
 * songbook also opens on a full disk. If a folder cannot be listed, the next start tries again.
 */
export function upgradeStored(): Promise<void> {
  return inTurn(async () => {
    if (!useOlderData.getState()) return;
    commitAtOnce(await planUpgrade().catch(() => []));
    olderKeys.clear();
    useOlderData.setState(false);
  });
}
