import * as v from "valibot";
import { keyAsWritten } from "@/lib/chart/keyAndCapo";
import { findReading } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongFields } from "@/lib/model/song";
import { guessKey } from "@/lib/music/guessKey";
import { readKey, storedKey } from "@/lib/music/key";
import { GERMAN } from "@/lib/music/writeNote";

/** A song's row in an earlier release's index, which is the only record of its guess and its names. */
export const indexRowSchema = v.object({
  guessedKey: v.nullable(v.string()),
  alphabet: v.optional(v.nullable(v.object({ bFlat: v.string() }))),
});

/** What is known of how an earlier release read a song. */
export interface Findings extends Partial<v.InferOutput<typeof indexRowSchema>> {
  capo: number;
}

/** Earlier releases ignored a `{transpose}` that names a key. */
const TRANSPOSE_TO_KEY = /\{ *transpose[: ]+[a-z]/i;

function germanNamesOf({ body, germanNames }: SongFields, { alphabet }: Findings): boolean {
  if (germanNames !== null) return germanNames;
  const { main, bareBIsFlat } = parsedOf({ body, germanNames }).dialect;
  const [wasFlat, isFlat] = [alphabet?.bFlat === GERMAN.bFlat, main.bFlat === GERMAN.bFlat];
  return alphabet === undefined || wasFlat === isFlat ? bareBIsFlat : wasFlat;
}

/** The song with the reading that shows the chords that an earlier release showed. */
export function withEarlierReading<Fields extends SongFields>(
  old: Fields,
  found: Findings,
): Fields {
  const song = { ...old, germanNames: germanNamesOf(old, found) };
  const parsed = parsedOf(song);
  const reading = {
    ...findReading(parsed),
    capo: found.capo,
    tunedDown: 0,
    ...(TRANSPOSE_TO_KEY.test(song.body) && { transpose: 0 }),
  };
  if (song.key !== null) return { ...song, reading };
  // The entries' keys were counted from the guess, so the guess must stay.
  const heard = readKey(found.guessedKey ?? "");
  const guess = heard ? keyAsWritten({ ...song, reading }, heard) : guessKey(parsed.harmony);
  return { ...song, reading: { ...reading, key: guess && storedKey(guess), keyGuessed: true } };
}
