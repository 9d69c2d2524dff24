import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { capoLift, distance, keyOfText } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, readKey, shiftKey, storedKey } from "@/lib/music/key";
import { wrapOctave } from "@/lib/music/note";
import { firstReleaseCapo } from "./upgrade/firstReleaseCapo";

/*
 * Today's reader finds capos that the first release missed. Written chords beside a capo are shapes,
 * so the same stored fields would now show other chords. These functions keep the shapes. A song
 * gains the capo and key of a fresh import, and where the user had chosen a capo or a setlist's key,
 * the key that was named on stage stays too.
 */

export const songShiftSchema = v.object({
  /** How many semitones higher the same text now sounds. */
  capoShift: v.number(),
  /** How far that moved the song's key: the same, or 0 if the text had named the sounding key. */
  keyShift: v.number(),
  /** How far today's guess of a missing key is from the first release's guess. */
  guessShift: v.number(),
  /** The song's key today, named or guessed. */
  key: v.nullable(v.string()),
  oldDefaultCapo: v.number(),
});

export type SongShift = v.InferOutput<typeof songShiftSchema>;
export type TransposeAndCapo = Pick<PerfState, "transpose" | "capo">;

function shiftStoredKey(key: string | null, semitones: number): string | null {
  const read = key === null ? null : readKey(key);
  return read && semitones % 12 !== 0 ? storedKey(shiftKey(read, semitones)) : key;
}

/**
 * `oldGuess` is the key that the first release showed for a song with none. For example, a song in
 * G whose "Capo on the second fret" was missed becomes a song in A with capo 2.
 */
export function upgradeSongFields<Fields extends SongFields>(
  old: Fields,
  oldGuess: string | null = null,
): { song: Fields; shift: SongShift } {
  // Format 1 stored false where the user had not chosen.
  const germanNames = old.germanNames || null;
  const parsed = parsedOf({ body: old.body, germanNames });
  const oldCapo = firstReleaseCapo(old.body, parsed);
  const capoWasMissed = oldCapo === 0 && (parsed.fields.capo ?? 0) > 0;
  // A default capo that the user typed has always been counted from sounding chords.
  const chordsSound = old.defaultCapo > 0 || parsed.writtenChords === "sounding";
  const writtenChords = capoWasMissed && chordsSound ? "sounding" : old.writtenChords;
  const capoShift = writtenChords === "shapes" ? capoLift(parsed, writtenChords) - oldCapo : 0;

  const stated = fieldsFromText(parsed, writtenChords);
  const textKey = keyOfText(parsed, writtenChords);
  const namedTheSound = old.key !== null && stated.key && isSameKey(readKey(old.key), textKey);
  const keyShift = namedTheSound ? 0 : capoShift;
  const key = shiftStoredKey(old.key, keyShift) ?? stated.key ?? null;
  const guessed = old.key === null && oldGuess !== null ? readKey(oldGuess) : null;
  const song = {
    ...old,
    artist: old.artist || (stated.artist ?? ""),
    key,
    tempoBpm: old.tempoBpm ?? stated.tempoBpm ?? null,
    durationSec: old.durationSec ?? stated.durationSec ?? null,
    defaultCapo: wrapOctave(old.defaultCapo + capoShift),
    writtenChords,
    germanNames,
  };
  const shift = {
    capoShift,
    keyShift,
    guessShift: guessed && textKey ? distance(shiftKey(guessed, capoShift), textKey) : 0,
    key: key ?? (textKey && storedKey(textKey)),
    oldDefaultCapo: old.defaultCapo,
  };
  return { song, shift };
}

/** A player who had picked a capo keeps the key that was named. Any other follows the song. */
export function upgradeRemembered(
  { transpose, capo }: TransposeAndCapo,
  { capoShift, keyShift }: SongShift,
): TransposeAndCapo {
  if (capo === null) return { transpose, capo };
  return {
    transpose: (transpose - keyShift) % 12 || 0,
    capo: wrapOctave(capo + capoShift - keyShift),
  };
}

/** An entry with a key or capo of its own keeps its key and its shapes. Any other follows the song. */
export function upgradeEntry(
  entry: SetlistEntry,
  shift: SongShift,
  oldRemembered: TransposeAndCapo,
): SetlistEntry {
  if (entry.keyOverride === null && entry.capoOverride === null) return entry;
  const { capoShift, keyShift, guessShift, oldDefaultCapo } = shift;
  const remembered = upgradeRemembered(oldRemembered, shift);
  const lostTranspose = oldRemembered.transpose - remembered.transpose;
  const step = (lostTranspose - keyShift) % 12;
  const keyOverride =
    shiftStoredKey(entry.keyOverride, lostTranspose + guessShift) ??
    (step === 0 ? null : shiftStoredKey(shift.key, step));

  const oldCapo = entry.capoOverride ?? oldRemembered.capo ?? oldDefaultCapo;
  const capo = wrapOctave(oldCapo + capoShift - keyShift);
  const songCapo = remembered.capo ?? wrapOctave(oldDefaultCapo + capoShift);
  const followsSong = entry.capoOverride === null && capo === songCapo;
  return { ...entry, keyOverride, capoOverride: followsSong ? null : capo };
}
