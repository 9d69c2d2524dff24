import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, keyName, readKey, shiftKey, storedKey, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { wrapOctave } from "@/lib/music/note";

export type ChartSource = Pick<SongFields, "key" | "keptGuess" | "defaultCapo" | "writtenChords">;
type WrittenChords = SongFields["writtenChords"];

/** The key and capo in force. The keys are null only for a song with no key and no chords. */
export interface KeyAndCapo {
  /** What the audience hears when nothing is shifted. */
  original: Key | null;
  guessed: boolean;
  /** The key that was picked for the entry, if the song's transpose has since moved it to another. */
  driftedFrom: Key | null;
  /** The distance to the override plus the remembered transpose, from -11 to 11. */
  shift: number;
  sounding: Key | null;
  capo: number;
  shapes: Key | null;
}

/** How far the text's own capo raises its written chords. */
export function capoLift(parsed: ParsedSong, reading: WrittenChords): number {
  return reading === "shapes" ? (parsed.fields.capo ?? 0) : 0;
}

function openingLift(parsed: ParsedSong, reading: WrittenChords): number {
  return parsed.openingMove + capoLift(parsed, reading);
}

/** The key that the text sounds in, named or guessed. */
export function keyOfText(parsed: ParsedSong, reading: WrittenChords): Key | null {
  const lift = openingLift(parsed, reading);
  const heard = parsed.key && shiftKey(parsed.key, lift);
  const named = lift === 0 || parsed.fields.key === null ? null : readKey(parsed.fields.key);
  return isSameKey(named, heard) ? named : heard;
}

/** What the audience hears when nothing is shifted: the stored key, or else the guess in force. */
export function originalKey(parsed: ParsedSong, song: ChartSource): Key | null {
  const stored = song.key ?? song.keptGuess;
  return stored === null ? keyOfText(parsed, song.writtenChords) : readKey(stored);
}

export function isKeyGuessed(parsed: ParsedSong, song: ChartSource): boolean {
  return song.key === null && parsed.fields.key === null;
}

/** The key that the opening chords are written in, given the key that they sound in. */
export function writtenKey(parsed: ParsedSong, reading: WrittenChords, original: Key): Key {
  const key = shiftKey(original, -openingLift(parsed, reading));
  return key !== original && parsed.key && isSameKey(key, parsed.key) ? parsed.key : key;
}

/** The key of the chords on screen, when they are `semitones` above the song's original key. */
export function shownKey(
  parsed: ParsedSong,
  reading: WrittenChords,
  original: Key,
  semitones: number,
): Key {
  return shiftKey(writtenKey(parsed, reading, original), openingLift(parsed, reading) + semitones);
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
  entry: Pick<SetlistEntry, "keyOverride" | "pickedKey" | "capoOverride"> | null,
): KeyAndCapo {
  const original = originalKey(parsed, song);
  const wanted = entry?.keyOverride ? readKey(entry.keyOverride) : null;
  const step = original && wanted ? distance(original, wanted) : 0;
  const shift = (step + remembered.transpose) % 12 || 0;
  const capo = entry?.capoOverride ?? remembered.capo ?? song.defaultCapo;
  const shapes = original && shownKey(parsed, song.writtenChords, original, shift - capo);
  const heard = original && shiftKey(original, shift);
  const picked = entry?.pickedKey ? readKey(entry.pickedKey) : null;
  const drift = heard && picked ? distance(heard, picked) : 0;
  return {
    original,
    guessed: original !== null && isKeyGuessed(parsed, song),
    driftedFrom: original && drift !== 0 ? shiftKey(original, shift + drift) : null,
    shift,
    sounding: capo === 0 ? shapes : heard,
    capo,
    shapes,
  };
}

/**
 * What an entry stores so that `picked` sounds, given the song's remembered transpose. The override
 * is kept even when it is the song's own key, so that the entry holds if that key is changed.
 */
export function entryKeys(
  picked: Key,
  remembered: number,
): Pick<SetlistEntry, "keyOverride" | "pickedKey"> {
  return { keyOverride: storedKey(shiftKey(picked, -remembered)), pickedKey: storedKey(picked) };
}

/** As `keyName`, but names "as written" follow the song's own system, such as Sol or H. */
export function songKeyName(
  parsed: ParsedSong,
  key: Key,
  notation: Pick<Notation, "spelling" | "names">,
): string {
  return keyName(key, notation, parsed.dialect.main);
}
