import { create } from "zustand";
import { upgradeSong } from "@/lib/model/migrations";
import { songSchema, type Song } from "@/lib/model/song";
import type { SongSummary } from "@/lib/songbook/summary";
import { openCollection, type Unreadable } from "@/services/documents";

interface SongsState {
  /** The folder could not be listed, so songs may be missing from the list. */
  listFailed: boolean;
  /** Sorted by title. */
  summaries: SongSummary[];
  /** Documents that are on the disk, and stay there, but can't be shown. */
  unreadable: Unreadable[];
  /** The songs read lately, oldest first. */
  opened: ReadonlyMap<string, Song>;
}

export const useSongs = create<SongsState>(() => ({
  listFailed: false,
  summaries: [],
  unreadable: [],
  opened: new Map(),
}));

export const songDocuments = openCollection("songs", songSchema, upgradeSong);
