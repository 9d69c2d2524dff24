import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import { entryKeys } from "@/lib/chart/keyAndCapo";
import { setlistSchema, type Setlist, type SetlistItem } from "@/lib/model/setlist";
import { readKey } from "@/lib/music/key";
import type { ImportedSetlist } from "@/lib/transfer/imported";
import { setlistFingerprint } from "@/lib/transfer/sameness";
import { perfStateOf } from "@/stores/perfStates";
import { keptSetlists, putSetlist } from "@/stores/setlists";
import type { Ask, Outcome } from "./state";

export type FoundSetlist = ImportedSetlist & {
  file: string;
  /** The songbook's id for each `ref` of the same file. */
  songIds: Map<string, string>;
};

/** An export's entry keeps its place even when its song did not arrive, so a later import can fill it. */
function itemsOf({ setlist, stored, songIds }: FoundSetlist): SetlistItem[] {
  return setlist.entries.flatMap((item): SetlistItem[] => {
    const id = stored ? item.id : randomUUID();
    if (item.kind === "break") return [{ ...item, id }];
    const { soundsIn, ...entry } = item;
    const songId = songIds.get(entry.songId) ?? (stored && entry.songId);
    if (!songId) return [];
    const key = soundsIn ? readKey(soundsIn) : null;
    return [{ ...entry, ...(key && entryKeys(key, perfStateOf(songId).transpose)), id, songId }];
  });
}

function setlistToStore(found: FoundSetlist): Setlist {
  const now = new Date().toISOString();
  const identity = found.stored ?? { id: randomUUID(), createdAt: now, updatedAt: now };
  const setlist = { ...identity, ...found.setlist, entries: itemsOf(found) };
  const sentAt = found.purpose === "sent" && found.stored?.sentAt;
  return sentAt ? { ...setlist, updatedAt: sentAt } : setlist;
}

/** The ids of the sets that someone sent, and that have not been edited here since. */
export function uneditedSentSets(): Set<string> {
  const unedited = keptSetlists().filter(({ sentAt, updatedAt }) => sentAt === updatedAt);
  return new Set(unedited.map(({ id }) => id));
}

function isSentLater({ purpose, stored }: FoundSetlist, local: Setlist): boolean {
  return purpose === "sent" && (stored?.sentAt ?? "") > (local.sentAt ?? "");
}

/**
 * Takes in an import's setlists, once their songs are in. Another app's setlist is known by its name
 * and date. A later sending replaces one of the `unedited` sets without a question.
 */
export async function takeInSetlists(
  setlists: FoundSetlist[],
  unedited: Set<string>,
  ask: Ask,
): Promise<Outcome[]> {
  const fingerprints = new Map(keptSetlists().map((local) => [local, setlistFingerprint(local)]));
  const idsInFiles = new Set(setlists.map(({ stored }) => stored?.id));
  /** By file, so that twins in one file both come in, and the same file picked twice does not. */
  const claimedByFile = new Map(setlists.map(({ songIds }) => [songIds, new Set<string>()]));

  async function takeIn(found: FoundSetlist): Promise<Pick<Outcome, "result" | "reason">> {
    let setlist = setlistToStore(found);
    if (!v.is(setlistSchema, setlist)) return { result: "failed", reason: "damaged" };
    const fingerprint = setlistFingerprint(setlist);
    const claimed = claimedByFile.get(found.songIds) ?? new Set();
    const free = keptSetlists().filter(
      ({ id }) => (id === setlist.id || !idsInFiles.has(id)) && !claimed.has(id),
    );
    const same = free.find((local) => fingerprints.get(local) === fingerprint);
    const local =
      same ??
      free.find(({ id, name, date }) =>
        found.stored ? id === setlist.id : name === setlist.name && date === setlist.date,
      );
    if (local) claimed.add(local.id);
    if (same) return { result: "present" };

    const conflict = { kind: "setlist", title: setlist.name, file: found.file } as const;
    const answer =
      local &&
      (unedited.has(local.id) && isSentLater(found, local) ? "replace" : await ask(conflict));
    if (answer === "skip") return { result: "kept" };
    if (local) setlist = { ...setlist, id: answer === "replace" ? local.id : randomUUID() };
    claimed.add(setlist.id);
    fingerprints.set(setlist, fingerprint);
    if (!(await putSetlist(setlist))) return { result: "failed", reason: "saveFailed" };
    return { result: answer === "replace" ? "replaced" : "added" };
  }

  const outcomes: Outcome[] = [];
  for (const found of setlists)
    outcomes.push({
      ...(await takeIn(found)),
      file: found.file,
      title: found.setlist.name,
      isSetlist: true,
    });
  return outcomes;
}
