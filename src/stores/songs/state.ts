import { create } from "zustand";
import { songSchema, type Song } from "@/lib/song/song";
import type { SongSummary } from "@/lib/song/summary";
import { openCollection, type Unreadable } from "@/services/documents";

interface SongsState {
  /** "failed": the folder could not be listed, so the list holds only songs saved since. */
  status: "loading" | "ready" | "failed";
  /** Sorted by title. */
  summaries: SongSummary[];
  /** Documents that are on the disk, and stay there, but can't be shown. */
  unreadable: Unreadable[];
  /** The songs read lately, oldest first. */
  opened: ReadonlyMap<string, Song>;
}

export const useSongs = create<SongsState>(() => ({
  status: "loading",
  summaries: [],
  unreadable: [],
  opened: new Map(),
}));

export const songDocuments = openCollection("songs", songSchema);
