import { parsedOf } from "@/lib/chordpro/parsedOf";
import { UNTOUCHED } from "@/lib/model/perfState";
import type { SongFields } from "@/lib/model/song";
import { rankKeys } from "@/lib/music/guessKey";
import { isSameKey, readKey, shiftKey, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { keyDoubt } from "./keyDoubt";
import { liftOfText } from "./reading";
import { playedChords, putSongInKey, type SongInKey } from "./songInKey";

const GUESSES_OFFERED = 3;
const CHORDS_QUOTED = 4;

/** What a player needs to say which key a song is in. It is all as it sounds with no transpose. */
export interface KeyGuesses extends Pick<SongInKey, "nameOf"> {
  /** The likeliest first. */
  keys: Key[];
  /** A stated key that does not fit the chords. */
  doubted: Key | null;
  opening: string[];
  closing: string[];
}

/** Null for a song with no key and no chords. */
export function keyGuesses(song: SongFields, notation: Notation): KeyGuesses | null {
  const sounding = putSongInKey(song, UNTOUCHED, null, { ...notation, part: "sounding" });
  const { original } = sounding.keyAndCapo;
  if (!original) return null;
  const { harmony, fields } = parsedOf(song);
  const misfit = keyDoubt(song) === "misfit";
  const ranked = rankKeys(harmony).map((key) => shiftKey(key, liftOfText(song)));
  const keys =
    misfit && song.key !== null
      ? ranked
      : [original, ...ranked.filter((key) => !isSameKey(key, original))];
  const played = playedChords(sounding);
  return {
    keys: keys.slice(0, GUESSES_OFFERED),
    doubted: misfit ? readKey(song.key ?? fields.key ?? "") : null,
    opening: played.slice(0, CHORDS_QUOTED),
    closing: played.slice(-CHORDS_QUOTED),
    nameOf: sounding.nameOf,
  };
}
