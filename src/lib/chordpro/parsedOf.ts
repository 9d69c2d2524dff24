import type { SongFields } from "@/lib/model/song";
import type { ParsedSong } from "./parsedSong";
import { readSong } from "./readSong";

const parsedSongs = new WeakMap<SongFields, ParsedSong>();

/** A song's text, read once for as long as that version of the song is in memory. */
export function parsedOf(song: SongFields): ParsedSong {
  const parsed = parsedSongs.get(song) ?? readSong(song.body, song.germanNames);
  parsedSongs.set(song, parsed);
  return parsed;
}
