import { create } from "zustand";
import { lyricsOf, type Lyrics } from "@/lib/songbook/searchSongs";
import { songDocuments, useSongs, type SongSummary } from "./songs";

/** Reading pauses this often, so that typing and the stage stay smooth. */
const PAUSE_EVERY_MS = 12;
/** While reading goes on, an open search shows what has been found this often. */
const PUBLISH_EVERY_MS = 400;

/** A save replaces the song's summary, so the words of an edited song are read again. */
const lyricsBySong = new WeakMap<SongSummary, Lyrics>();

interface LyricsState {
  /** A new function whenever more songs have been read. */
  knownLyrics: (song: SongSummary) => Lyrics | undefined;
  reading: boolean;
}

function stateWhile(reading: boolean): LyricsState {
  return { reading, knownLyrics: (song) => lyricsBySong.get(song) };
}

export const useLyrics = create<LyricsState>(() => stateWhile(false));

function unreadSongs(): SongSummary[] {
  return useSongs.getState().summaries.filter((song) => !lyricsBySong.has(song));
}

async function readSongsLyrics(song: SongSummary): Promise<void> {
  const stored = await songDocuments.read(song.id);
  const text = "document" in stored ? stored.document : { body: "", germanNames: null };
  lyricsBySong.set(song, lyricsOf(text));
}

/** Reads the words of the songs that have not been read yet. Only a search calls it, never start-up. */
export async function readLyrics(): Promise<void> {
  if (useLyrics.getState().reading || unreadSongs().length === 0) return;
  useLyrics.setState({ reading: true });
  let pausedAt = performance.now();
  let publishedAt = pausedAt;
  for (let songs = unreadSongs(); songs.length > 0; songs = unreadSongs()) {
    for (const song of songs) {
      await readSongsLyrics(song);
      if (performance.now() - pausedAt < PAUSE_EVERY_MS) continue;
      await new Promise((resume) => setTimeout(resume));
      pausedAt = performance.now();
      if (pausedAt - publishedAt < PUBLISH_EVERY_MS) continue;
      useLyrics.setState(stateWhile(true));
      publishedAt = pausedAt;
    }
  }
  useLyrics.setState(stateWhile(false));
}
