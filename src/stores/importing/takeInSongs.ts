import { randomUUID } from "expo-crypto";
import { findKeyChange } from "@/lib/chart/keyChange";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import type { Song } from "@/lib/model/song";
import type { ImportedSong } from "@/lib/transfer/imported";
import { songFingerprint } from "@/lib/transfer/sameness";
import { entryKeepingKey } from "@/lib/transfer/sending";
import { perfStateOf, rememberForSong, usePerfStates } from "@/stores/perfStates";
import { changeSetlist, setlistsUsing } from "@/stores/setlists";
import { keepPickedKeys, renameEntryKeys } from "@/stores/setlists/pickedKeys";
import { newSong, type PutSong } from "@/stores/songs";
import type { KnownSongs } from "./knownSongs";
import type { Outcome } from "./state";
import type { WaitingSong } from "./waiting";

/** Each change of the remembered states copies and saves them all, so an import sets them in ever larger batches. */
const BATCH_GROWTH = 1.25;

export type FoundSong = ImportedSong & { file: string };
type SongInFile = Pick<FoundSong, "file" | "song" | "namesCapo">;

/** The line for the summary, and the id that the file's setlists should play. */
export interface TakenSong {
  outcome: Outcome;
  id?: string;
}

export interface SongIntake {
  /** Adds a song, or puts it in the place of a damaged one. */
  add(put: PutSong, found: FoundSong): Promise<TakenSong>;
  replace(put: PutSong, found: FoundSong, local: Song): Promise<TakenSong>;
  /** The songbook has this very song. Only what it remembers, or who sent it, may be new. */
  confirm(put: PutSong, found: FoundSong, local: Song): Promise<TakenSong>;
  /** Sets the last batch of remembered states. */
  applyRemembered(): void;
  /** Those that waited before this import and still do, and those that the limit has now kept out. */
  stillWaiting(): WaitingSong[];
}

export function outcomeOf(
  result: Outcome["result"],
  { file, song, namesCapo }: SongInFile,
): Outcome {
  const { title, writtenChords, defaultCapo } = song;
  const capoReading = namesCapo && result === "added" ? { writtenChords, defaultCapo } : undefined;
  return { result, file, title, capoReading };
}

export function failureToSave(found: SongInFile): Outcome {
  return { ...outcomeOf("failed", found), reason: "saveFailed" };
}

/** A sent song notes the sender's id and version, so that a later one can update it. */
function songToStore({ song, stored, purpose }: ImportedSong, id: string): Song {
  if (!stored) return { ...newSong(song), id };
  const sent = purpose === "sent" && { received: { id: stored.id, updatedAt: stored.updatedAt } };
  return { ...stored, ...sent, id };
}

/**
 * A song sent alone opens in the sender's key, and a sent song may have been rewritten in another.
 * Either way the receiver's setlists keep the keys that they had, which `song` still gives.
 */
function followSender({ remembered: sent }: FoundSong, song: Song, chordsMoved: boolean): void {
  const remembered = perfStateOf(song.id);
  const transpose = sent?.transpose ?? remembered.transpose;
  if (transpose === remembered.transpose && !chordsMoved) return;
  for (const { id, entries } of setlistsUsing(song.id)) {
    const kept = entries.map((item) =>
      item.kind === "song" && item.songId === song.id
        ? entryKeepingKey(item, song, remembered, transpose)
        : item,
    );
    void changeSetlist(id, { entries: kept });
  }
  if (transpose !== remembered.transpose) rememberForSong(song.id, { transpose });
}

export function openSongIntake(known: KnownSongs, waitingBefore: WaitingSong[]): SongIntake {
  const waiting = new Map(waitingBefore.map((one) => [one.song.id, one]));
  const waitingIds = new Map<string, string[]>();
  for (const { song } of waitingBefore) {
    const fingerprint = songFingerprint(song);
    waitingIds.set(fingerprint, [...(waitingIds.get(fingerprint) ?? []), song.id]);
  }
  let newStates: Record<string, PerfState> = {};
  let statesSeen = 0;
  let nextBatchAt = 0;

  function remember(id: string, state: Partial<PerfState> | undefined): void {
    if (!state) return;
    newStates[id] = { ...UNTOUCHED, ...state };
    if (++statesSeen >= nextBatchAt) applyRemembered();
  }

  function applyRemembered(): void {
    if (Object.keys(newStates).length > 0) usePerfStates.setState(newStates);
    newStates = {};
    nextBatchAt = statesSeen * BATCH_GROWTH;
  }

  /** A song that was kept out before comes in under the id that its setlists already name. */
  function freeIdFor({ song, stored, purpose }: FoundSong): string {
    if (stored && !known.has(stored.id)) return stored.id;
    const ids = waitingIds.get(songFingerprint(song));
    // Twins in the app's own export take an id each. Those in other files are one song.
    return (purpose ? ids?.shift() : ids?.[0]) ?? randomUUID();
  }

  async function store(
    put: PutSong,
    found: FoundSong,
    id: string,
    result: "added" | "replaced",
  ): Promise<TakenSong> {
    const song = songToStore(found, id);
    const saving = await put(song);
    if ("song" in saving) {
      known.note(song);
      waiting.delete(id);
      return { id, outcome: outcomeOf(result, found) };
    }
    if (saving.refusal === "saveFailed") return { outcome: failureToSave(found) };
    waiting.set(id, { file: found.file, namesCapo: found.namesCapo, song });
    if (!found.purpose) waitingIds.set(songFingerprint(song), [id]);
    return { id, outcome: outcomeOf("skipped", found) };
  }

  /** A backup's transpose moves no key that was picked in a setlist on this device. */
  function rememberAsBackedUp(id: string, state: Partial<PerfState> | undefined): void {
    const { transpose } = { ...UNTOUCHED, ...state };
    if (transpose !== perfStateOf(id).transpose) keepPickedKeys(id, transpose);
    remember(id, state);
  }

  return {
    async add(put, found) {
      const damagedId = known.takeDamaged(found.stored?.id, found.song.title);
      const taken = await store(
        put,
        found,
        damagedId ?? freeIdFor(found),
        damagedId ? "replaced" : "added",
      );
      const hasOwnState = damagedId !== undefined && damagedId in usePerfStates.getState();
      if (taken.id && !hasOwnState) remember(taken.id, found.remembered);
      return taken;
    },
    async replace(put, found, local) {
      const taken = await store(put, found, local.id, "replaced");
      // The file's setlists then play the version that is here.
      if (!taken.id) return { ...taken, id: local.id };
      const song = songToStore(found, local.id);
      const keyChange = findKeyChange(local, song);
      const chordsMoved = keyChange?.movesChords ?? false;
      renameEntryKeys(local.id, keyChange);
      if (found.purpose === "sent") followSender(found, chordsMoved ? local : song, chordsMoved);
      if (found.purpose === "backup" && found.stored)
        rememberAsBackedUp(
          local.id,
          found.remembered ?? (usePerfStates.getState()[local.id] && {}),
        );
      return taken;
    },
    async confirm(put, found, local) {
      const { purpose, stored, remembered } = found;
      if (purpose === "backup" && !(local.id in usePerfStates.getState()))
        rememberAsBackedUp(local.id, remembered);
      if (purpose === "sent") followSender(found, local, false);
      const isOwn = local.id === stored?.id && !local.received;
      const isNoted = local.received?.id === stored?.id && local.updatedAt === stored?.updatedAt;
      // If this is not saved, the sender's next version asks before it replaces the song.
      if (purpose === "sent" && !isOwn && !isNoted) await store(put, found, local.id, "replaced");
      return { id: local.id, outcome: outcomeOf("present", found) };
    },
    applyRemembered,
    stillWaiting: () => [...waiting.values()],
  };
}
