import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import type { SongFields } from "./song";

const parsedSongs = new WeakMap<SongFields, ParsedSong>();

/** A song's text, read once for as long as that version of the song is in memory. */
export function parsedOf(song: SongFields): ParsedSong {
  const parsed = parsedSongs.get(song) ?? readSong(song.body, song.germanNames);
  parsedSongs.set(song, parsed);
  return parsed;
}
