import { create } from "zustand";
import { lyricsOf, type Lyrics } from "@/lib/songbook/searchLyrics";
import { namesOf } from "@/lib/songbook/searchNames";
import { createPacer } from "@/services/pacing";
import { songDocuments, useSongs, type SongSummary } from "./songs";

/** While reading goes on, an open search is brought up to date after this many songs. */
const SONGS_PER_UPDATE = 200;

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

async function readLyricsOf(song: SongSummary): Promise<void> {
  const stored = await songDocuments.read(song.id);
  const text = "document" in stored ? stored.document : { body: "", germanNames: null };
  lyricsBySong.set(song, lyricsOf(text));
}

/** Reads the words of the songs that have not been read yet. Only a search calls it, never start-up. */
export async function readLyrics(): Promise<void> {
  if (useLyrics.getState().reading || unreadSongs().length === 0) return;
  useLyrics.setState({ reading: true });
  const pace = createPacer();
  // The first keystroke needs every song's names, so they are folded while the keyboard opens.
  for (const song of unreadSongs()) {
    namesOf(song);
    await pace();
  }
  for (let songs = unreadSongs(); songs.length > 0; songs = unreadSongs()) {
    for (const song of songs.slice(0, SONGS_PER_UPDATE)) {
      await readLyricsOf(song);
      await pace();
    }
    useLyrics.setState(stateWhile(true));
  }
  useLyrics.setState(stateWhile(false));
}
