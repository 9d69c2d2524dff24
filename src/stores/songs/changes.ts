import { randomUUID } from "expo-crypto";
import type { Song, SongFields } from "@/lib/model/song";
import { insertSorted, summarise, type SongSummary } from "@/lib/songbook/summary";
import { songRoom } from "@/stores/entitlement";
import { rememberForSong } from "@/stores/perfStates";
import { changeSongs, songOrder } from "./listing";
import { openedWith, openedWithout, openSong } from "./opened";
import { songDocuments, useSongs } from "./state";

export type Saving = { song: Song } | { refusal: "overLimit" | "saveFailed" };
export type AddSong = (fields: SongFields) => Promise<Saving>;

function store(song: Song): Promise<Saving> {
  return songDocuments.save(song).then(
    () => ({ song }),
    () => ({ refusal: "saveFailed" }),
  );
}

function summariesWithout(id: string): SongSummary[] {
  return useSongs.getState().summaries.filter((summary) => summary.id !== id);
}

/**
 * The one way that songs come into being, and so the one place of the free limit. Each song is on
 * the disk when `add` resolves; the list is redrawn once, when `work` ends.
 */
export function addSongs<T>(work: (add: AddSong) => Promise<T>): Promise<T> {
  return changeSongs(() => {
    const summaries = [...useSongs.getState().summaries];
    const order = songOrder();
    const add: AddSong = async (fields) => {
      if (songRoom(summaries.length) < 1) return { refusal: "overLimit" };
      const now = new Date().toISOString();
      const saving = await store({ ...fields, id: randomUUID(), createdAt: now, updatedAt: now });
      if ("song" in saving) insertSorted(summaries, summarise(saving.song), order);
      return saving;
    };
    return work(add).finally(() => useSongs.setState({ summaries }));
  });
}

export function createSong(fields: SongFields): Promise<Saving> {
  return addSongs((add) => add(fields));
}

async function storeChange(before: Song, change: Partial<SongFields>): Promise<Saving> {
  const song = { ...before, ...change, updatedAt: new Date().toISOString() };
  const saving = await store(song);
  if ("refusal" in saving) return saving;
  const summaries = summariesWithout(song.id);
  insertSorted(summaries, summarise(song), songOrder());
  useSongs.setState({ summaries, opened: openedWith(song) });
  return saving;
}

/** A new key or default capo replaces what the stage remembered, which would otherwise hide it. */
export function updateSong(before: Song, fields: SongFields): Promise<Saving> {
  return changeSongs(async () => {
    const saving = await storeChange(before, fields);
    if ("refusal" in saving) return saving;
    if (fields.key !== before.key) rememberForSong(before.id, { transpose: 0 });
    if (fields.defaultCapo !== before.defaultCapo) rememberForSong(before.id, { capo: null });
    return saving;
  });
}

/** Saves some fields over the song's latest version. What the stage remembers is left alone. */
export function changeSong(id: string, change: Partial<SongFields>): Promise<Saving> {
  return changeSongs(async () => {
    const before = await openSong(id);
    return before ? storeChange(before, change) : { refusal: "saveFailed" };
  });
}

/** False if the disk refused. Take the song out of its setlists first. */
export function removeSong(id: string): Promise<boolean> {
  return changeSongs(async () => {
    try {
      await songDocuments.remove(id);
    } catch {
      return false;
    }
    useSongs.setState({ summaries: summariesWithout(id), opened: openedWithout(id) });
    return true;
  });
}
