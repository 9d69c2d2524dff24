import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { SongFields } from "@/lib/model/song";
import { rankKeys, scoreKey } from "@/lib/music/guessKey";
import { isSameKey } from "@/lib/music/key";
import { keyAsWritten, songKey } from "./keyAndCapo";
import { misfits, readingOf, textKey } from "./reading";

/**
 * - `misfit`: the key that the song or its text states is plainly not that of its chords, or the
 *   two disagree.
 * - `unsure`: the key is a guess, and another key fits the chords almost as well.
 */
export type KeyDoubt = "misfit" | "unsure";

/** By how much a sure guess outscores every other key. */
const SURE_LEAD = 2;

/** Why a song's key needs a look. Null for a sure guess, a settled key, or a song with no chords. */
export function keyDoubt(song: SongFields): KeyDoubt | null {
  const key = songKey(song);
  if (!key || (song.key !== null && song.keyConfirmed)) return null;
  const { harmony, fields } = parsedOf(song);
  const written = keyAsWritten(song, key);
  const { keyGuessed } = readingOf(song);
  if (!keyGuessed && harmony.triads.length > 0 && !isSameKey(key, textKey(song))) return "misfit";
  if (song.key !== null || !keyGuessed) return misfits(harmony, written) ? "misfit" : null;
  if (fields.key !== null) return "misfit";
  const rival = rankKeys(harmony).find((other) => !isSameKey(other, written));
  const isClose = rival && scoreKey(harmony, written) - scoreKey(harmony, rival) < SURE_LEAD;
  return isClose ? "unsure" : null;
}
