import type { SongFields } from "@/lib/model/song";
import type { ParsedSong } from "./parsedSong";
import { readSong } from "./readSong";

type SongText = Pick<SongFields, "body" | "germanNames">;

/**
 * A reading is ten times the size of its text, and an import holds thousands of songs at once. So
 * all readings are let go whenever this many characters have been read.
 */
const KEPT_CHARACTERS = 1_000_000;

let parsedSongs = new WeakMap<SongText, ParsedSong>();
let charactersRead = 0;
/** Saving a note or an order makes a new version of a song with the same text. */
let latest: (SongText & { parsed: ParsedSong }) | null = null;

function read({ body, germanNames }: SongText): ParsedSong {
  if (latest?.body === body && latest.germanNames === germanNames) return latest.parsed;
  if (charactersRead > KEPT_CHARACTERS) {
    parsedSongs = new WeakMap();
    charactersRead = 0;
  }
  charactersRead += body.length;
  latest = { body, germanNames, parsed: readSong(body, germanNames) };
  return latest.parsed;
}

/** A song's text, read once for that version of the song. Callers must not count on the same object. */
export function parsedOf(song: SongText): ParsedSong {
  const parsed = parsedSongs.get(song) ?? read(song);
  parsedSongs.set(song, parsed);
  return parsed;
}
