import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, keyName, readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { wrapOctave } from "@/lib/music/note";

export type ChartSource = Pick<SongFields, "key" | "defaultCapo" | "writtenChords">;
type Reading = SongFields["writtenChords"];

/** The key and capo in force. The keys are null only for a song with no key and no chords. */
export interface KeyAndCapo {
  /** What the audience hears when nothing is shifted. */
  original: Key | null;
  guessed: boolean;
  override: Key | null;
  remembered: number;
  /** The distance to the override plus the remembered transpose, from -11 to 11. */
  shift: number;
  sounding: Key | null;
  capo: number;
  shapes: Key | null;
}

/** How far the text's own capo raises its written chords. */
export function capoLift(parsed: ParsedSong, reading: Reading): number {
  return reading === "shapes" ? (parsed.fields.capo ?? 0) : 0;
}

function openingLift(parsed: ParsedSong, reading: Reading): number {
  return parsed.openingMove + capoLift(parsed, reading);
}

/** The key that the text sounds in, named or guessed. */
export function keyOfText(parsed: ParsedSong, reading: Reading): Key | null {
  const lift = openingLift(parsed, reading);
  const heard = parsed.key && shiftKey(parsed.key, lift);
  const named = lift === 0 || parsed.fields.key === null ? null : readKey(parsed.fields.key);
  return isSameKey(named, heard) ? named : heard;
}

/** The key that the opening chords are written in, given the key that they sound in. */
export function writtenKey(parsed: ParsedSong, reading: Reading, original: Key): Key {
  const key = shiftKey(original, -openingLift(parsed, reading));
  return key !== original && parsed.key && isSameKey(key, parsed.key) ? parsed.key : key;
}

/** The shorter way from one tonic to another, from 5 down to 6 up. */
export function distance(from: Key, to: Key): number {
  return wrapOctave(to.pitch - from.pitch + 5) - 5;
}

/** The one place that says what a song sounds in, for the stage, the setlist and every export. */
export function resolveKeyAndCapo(
  parsed: ParsedSong,
  song: ChartSource,
  remembered: Pick<PerfState, "transpose" | "capo">,
  entry: Pick<SetlistEntry, "keyOverride" | "capoOverride"> | null,
): KeyAndCapo {
  const stored = song.key === null ? null : readKey(song.key);
  const original = stored ?? keyOfText(parsed, song.writtenChords);
  const wanted = entry?.keyOverride ? readKey(entry.keyOverride) : null;
  const step = original && wanted ? distance(original, wanted) : 0;
  const shift = (step + remembered.transpose) % 12 || 0;
  const capo = entry?.capoOverride ?? remembered.capo ?? song.defaultCapo;
  const written = original && writtenKey(parsed, song.writtenChords, original);
  const shapes =
    written && shiftKey(written, openingLift(parsed, song.writtenChords) + shift - capo);
  const heard = original && shiftKey(original, shift);
  return {
    original,
    guessed: original !== null && stored === null && parsed.fields.key === null,
    override: original && wanted && shiftKey(original, step),
    remembered: remembered.transpose,
    shift,
    sounding: capo === 0 ? shapes : heard,
    capo,
    shapes,
  };
}

/** The override that makes `sounding` the key heard, or null when it needs none. */
export function overrideFor({ original, remembered }: KeyAndCapo, sounding: Key): string | null {
  if (!original) return null;
  const override = shiftKey(original, sounding.pitch - remembered - original.pitch);
  return override === original ? null : storedKey(override);
}

/** As `keyName`, but names "as written" follow the song's own system, such as Sol or H. */
export function songKeyName(
  parsed: ParsedSong,
  key: Key,
  notation: Pick<Notation, "spelling" | "names">,
): string {
  return keyName(key, notation, parsed.dialect.main);
}
