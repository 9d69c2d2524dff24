import type { SongFields } from "@/lib/model/song";
import type { ParsedSong } from "./parsedSong";
import { readSong } from "./readSong";

/** A parsed song is ten times the size of its text, and an import holds thousands of songs at once. */
const KEPT_CHARACTERS = 1_000_000;

const parsedSongs = new Map<string, Map<boolean | null, ParsedSong>>();
let charactersKept = 0;

/** A song's text, read once while it is in use. Callers must not count on the same object. */
export function parsedOf({
  body,
  germanNames,
}: Pick<SongFields, "body" | "germanNames">): ParsedSong {
  const ofText = parsedSongs.get(body) ?? new Map<boolean | null, ParsedSong>();
  const known = ofText.get(germanNames);
  if (known) return known;
  if (charactersKept > KEPT_CHARACTERS) {
    parsedSongs.clear();
    charactersKept = 0;
  }
  charactersKept += body.length;
  const parsed = readSong(body, germanNames);
  parsedSongs.set(body, ofText.set(germanNames, parsed).set(parsed.dialect.bareBIsFlat, parsed));
  return parsed;
}
