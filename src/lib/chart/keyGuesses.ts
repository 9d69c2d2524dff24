import { parsedOf } from "@/lib/chordpro/parsedOf";
import { UNTOUCHED } from "@/lib/model/perfState";
import type { SongFields } from "@/lib/model/song";
import { rankKeys } from "@/lib/music/guessKey";
import { isSameKey, shiftKey, type Key } from "@/lib/music/key";
import { writtenKey } from "./keyAndCapo";
import { chartOf, putSongInKey, type SongInKey } from "./songInKey";

const GUESSES_OFFERED = 3;
const CHORDS_QUOTED = 4;

/** What a player needs to say which key a song is in. It is all as it sounds with no transpose. */
export interface KeyGuesses {
  /** The guess in force comes first. */
  keys: Key[];
  opening: string[];
  closing: string[];
}

export function keyGuesses({ song, notation }: SongInKey<SongFields>, guess: Key): KeyGuesses {
  const parsed = parsedOf(song);
  const lift = guess.pitch - writtenKey(parsed, song.writtenChords, guess).pitch;
  const others = rankKeys(parsed.harmony)
    .map((key) => shiftKey(key, lift))
    .filter((key) => !isSameKey(key, guess));
  const { lines, symbols } = chartOf(
    putSongInKey(song, UNTOUCHED, null, { ...notation, part: "sounding" }),
  );
  const played = lines
    .flatMap(({ segments }) => segments)
    .flatMap(({ symbol }) => symbols[symbol]?.chordShapes ?? [])
    .map(({ name }) => name)
    .filter((name, index, names) => name !== names[index - 1]);
  return {
    keys: [guess, ...others].slice(0, GUESSES_OFFERED),
    opening: played.slice(0, CHORDS_QUOTED),
    closing: played.slice(-CHORDS_QUOTED),
  };
}
