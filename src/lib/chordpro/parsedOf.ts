import type { SongFields } from "@/lib/model/song";
import type { ParsedSong } from "./parsedSong";
import { readSong } from "./readSong";

type SongText = Pick<SongFields, "body" | "germanNames">;

const parsedSongs = new WeakMap<SongText, ParsedSong>();
/** Saving a note or an order makes a new version of a song with the same text. */
let latest: (SongText & { parsed: ParsedSong }) | null = null;

function read({ body, germanNames }: SongText): ParsedSong {
  if (latest?.body !== body || latest.germanNames !== germanNames)
    latest = { body, germanNames, parsed: readSong(body, germanNames) };
  return latest.parsed;
}

/** A song's text, read once for as long as that version of the song is in memory. */
export function parsedOf(song: SongText): ParsedSong {
  const parsed = parsedSongs.get(song) ?? read(song);
  parsedSongs.set(song, parsed);
  return parsed;
}
