import { create } from "zustand";
import type { Language } from "@/lib/model/settings";
import type { Song } from "@/lib/model/song";
import type { SongSummary } from "@/lib/songbook/summary";
import type { Unreadable } from "@/services/documents";

interface SongsState {
  /** The folder could not be listed, so songs may be missing from the list. */
  listFailed: boolean;
  /** The language by whose rules the list is sorted. */
  language: Language;
  /** Sorted by title. */
  summaries: SongSummary[];
  /** Documents that are on the disk, and stay there, but cannot be shown. */
  unreadable: Unreadable[];
  /** By id, the titles of imported songs that the free limit has kept out so far. */
  waitingTitles: ReadonlyMap<string, string>;
  /** The songs read lately, oldest first. */
  opened: ReadonlyMap<string, Song>;
}

export const useSongs = create<SongsState>(() => ({
  listFailed: false,
  language: "en",
  summaries: [],
  unreadable: [],
  waitingTitles: new Map(),
  opened: new Map(),
}));

const lookups = new WeakMap<SongSummary[], Map<string, SongSummary>>();

export function summaryOf(id: string): SongSummary | undefined {
  const { summaries } = useSongs.getState();
  const lookup = lookups.get(summaries) ?? new Map(summaries.map((song) => [song.id, song]));
  lookups.set(summaries, lookup);
  return lookup.get(id);
}

export function useSummary(id: string | undefined): SongSummary | undefined {
  return useSongs(() => (id === undefined ? undefined : summaryOf(id)));
}

/** It also names a song that is unreadable, or that waits for room under the free limit. */
export function songTitle(id: string): string | null {
  const { unreadable, waitingTitles } = useSongs.getState();
  const known = summaryOf(id) ?? unreadable.find((song) => song.id === id);
  return known?.title ?? waitingTitles.get(id) ?? null;
}

export function useSongTitle(id: string | undefined): string | null {
  return useSongs(() => (id === undefined ? null : songTitle(id)));
}
