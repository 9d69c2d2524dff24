import * as v from "valibot";
import { keyAsWritten } from "@/lib/chart/keyAndCapo";
import { findReading } from "@/lib/chart/reading";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { songFieldsSchema, type SongFields } from "@/lib/model/song";
import { fitsKey, guessKey } from "@/lib/music/guessKey";
import { readKey, storedKey, type Key } from "@/lib/music/key";
import { isBareB } from "@/lib/music/readNote";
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

const TRANSPOSE_TO_KEY = /(\{ *)(transpose[: ]+[a-z])/gi;
const GERMAN_NOTE = /^(?:[Hh]|Es|As|Des)$/;
/** The tonics of F, B♭, E♭ and A♭, and of their minors, on the line of fifths. */
const WITH_B_FLAT = { major: [-1, -2, -3, -4], minor: [2, 1, 0, -1] };

/** Earlier releases ignored `{transpose: D}`. It becomes `{x_transpose: D}`, which every reader ignores. */
function withoutTransposeToKey(body: string): string {
  const renamed = body.replace(TRANSPOSE_TO_KEY, "$1x_$2");
  return v.is(songFieldsSchema.entries.body, renamed) ? renamed : body;
}

/** Without H or Es, a bare B was B flat only where the chords fitted no key otherwise, and a flat key so. */
function wasReadAsGerman(body: string): boolean {
  const fittingKey = ({ key, harmony }: ParsedSong): Key | null =>
    key && harmony.triads.length > 2 && fitsKey(harmony, key) ? key : null;
  const natural = parsedOf({ body, germanNames: false });
  const notes = natural.symbols
    .flatMap(({ pieces }) => pieces)
    .flatMap((piece) => (piece.kind === "chord" ? [piece.written.root, piece.written.bass] : []));
  if (notes.some((note) => note && GERMAN_NOTE.test(note.text))) return true;
  if (!notes.some((note) => note && isBareB(note))) return true;
  const key = fittingKey(natural) ? null : fittingKey(parsedOf({ body, germanNames: true }));
  return key !== null && WITH_B_FLAT[key.minor ? "minor" : "major"].includes(key.tonic);
}

function germanNamesOf({ body, germanNames }: SongFields, { alphabet }: Findings): boolean {
  if (germanNames !== null) return germanNames;
  const { main, bareBIsFlat } = parsedOf({ body, germanNames }).dialect;
  if (alphabet === undefined) return bareBIsFlat && wasReadAsGerman(body);
  const [wasFlat, isFlat] = [alphabet?.bFlat === GERMAN.bFlat, main.bFlat === GERMAN.bFlat];
  return wasFlat === isFlat ? bareBIsFlat : wasFlat;
}

/** The song with the reading that shows the chords that an earlier release showed. */
export function withEarlierReading<Fields extends SongFields>(
  old: Fields,
  found: Findings,
): Fields {
  const song = {
    ...old,
    body: withoutTransposeToKey(old.body),
    germanNames: germanNamesOf(old, found),
  };
  const parsed = parsedOf(song);
  const reading = { ...findReading(parsed), capo: found.capo, tunedDown: 0 };
  if (song.key !== null) return { ...song, reading };
  // The entries' keys were counted from the guess, so the guess must stay.
  const heard = readKey(found.guessedKey ?? "");
  const guess = heard ? keyAsWritten({ ...song, reading }, heard) : guessKey(parsed.harmony);
  return { ...song, reading: { ...reading, key: guess && storedKey(guess), keyGuessed: true } };
}
