import { randomUUID } from "expo-crypto";
import { findKeyChange } from "@/lib/chart/keyChange";
import { SAMPLE_SONG_ID, type Song, type SongFields } from "@/lib/model/song";
import { insertSorted, summarise } from "@/lib/songbook/summary";
import { songDocuments } from "@/services/songDocuments";
import { songRoom } from "@/stores/entitlement";
import { rememberForSong } from "@/stores/perfStates";
import { forgetTranspose, renameEntryKeys } from "@/stores/setlists/pickedKeys";
import { changeSongs, listWithout, songOrder } from "./listing";
import { openedWith, openedWithout, openSong } from "./opened";
import { useSongs } from "./state";

export type Saving = { song: Song } | { refusal: "overLimit" | "saveFailed" };
/** Adds a song, or replaces the one with its id, even if that one is damaged. */
export type PutSong = (song: Song) => Promise<Saving>;

export function newSong(fields: SongFields): Song {
  const now = new Date().toISOString();
  return { ...fields, id: randomUUID(), createdAt: now, updatedAt: now, received: undefined };
}

/**
 * The one way that songs reach the disk, and so the one place of the free limit. Each song is saved
 * when `put` resolves. The list is redrawn once, when `work` ends.
 */
export function putSongs<T>(work: (put: PutSong) => Promise<T>): Promise<T> {
  return changeSongs(() => {
    const summaries = [...useSongs.getState().summaries];
    const listed = new Map(summaries.map((summary) => [summary.id, summary]));
    let { unreadable } = useSongs.getState();
    const order = songOrder();

    const put: PutSong = async (song) => {
      const earlier = listed.get(song.id);
      const repairs = unreadable.some(({ id }) => id === song.id);
      if (!earlier && !repairs && songRoom(summaries.length) < 1) return { refusal: "overLimit" };
      try {
        await songDocuments.replace(song);
      } catch {
        return { refusal: "saveFailed" };
      }
      if (earlier) summaries.splice(summaries.indexOf(earlier), 1);
      if (repairs) unreadable = unreadable.filter(({ id }) => id !== song.id);
      if (useSongs.getState().opened.has(song.id)) useSongs.setState({ opened: openedWith(song) });
      const summary = summarise(song);
      listed.set(song.id, summary);
      insertSorted(summaries, summary, order);
      return { song };
    };
    return work(put).finally(() => useSongs.setState({ summaries, unreadable }));
  });
}

export function createSong(fields: SongFields): Promise<Saving> {
  return putSongs((put) => put(newSong(fields)));
}

/** Saves some fields over the song's latest version. What the stage remembers is left alone. */
export async function changeSong(id: string, change: Partial<SongFields>): Promise<Saving> {
  const changed = (song: Song): Song => ({
    ...song,
    ...change,
    updatedAt: new Date().toISOString(),
  });
  const sample = id === SAMPLE_SONG_ID && useSongs.getState().opened.get(id);
  if (sample) {
    const song = changed(sample);
    useSongs.setState({ opened: openedWith(song) });
    return { song };
  }
  return putSongs(async (put) => {
    const before = await openSong(id);
    if (!before) return { refusal: "saveFailed" };
    const saving = await put(changed(before));
    if ("song" in saving) renameEntryKeys(id, findKeyChange(before, saving.song));
    return saving;
  });
}

/** A new key or default capo replaces what the stage remembered, which would otherwise hide it. */
export async function updateSong(before: Song, fields: SongFields): Promise<Saving> {
  const saving = await changeSong(before.id, fields);
  if ("refusal" in saving) return saving;
  if (saving.song.key !== before.key) forgetTranspose(before.id);
  if (saving.song.defaultCapo !== before.defaultCapo) rememberForSong(before.id, { capo: null });
  return saving;
}

/** Takes a song off the list, and resolves to whether its file is gone too. Setlists are left alone. */
export function removeSong(id: string): Promise<boolean> {
  return changeSongs(async () => {
    useSongs.setState({ ...listWithout(id), opened: openedWithout(id) });
    return songDocuments.remove(id).then(
      () => true,
      () => false,
    );
  });
}
