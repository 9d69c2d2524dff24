import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, keyName, readKey, shiftKey, type Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { shorterWay } from "@/lib/music/note";
import { liftOfText, readingOf, textKey, writtenKeyOfText, type ReadText } from "./reading";

export type ChartSource = ReadText & Pick<SongFields, "key" | "defaultCapo">;
export type TransposeAndCapo = Pick<PerfState, "transpose" | "capo">;
type EntryKeyAndCapo = Pick<SetlistEntry, "keyOverride" | "pickedKey" | "capoOverride">;

/** The key and capo in force. The keys are null only for a song with no key and no chords. */
export interface KeyAndCapo {
  /** What the audience hears when nothing is shifted. */
  original: Key | null;
  guessed: boolean;
  /** The key that was picked for the entry, if the song's transpose has since moved it to another. */
  driftedFrom: Key | null;
  /** The remembered transpose, or for an entry with a key the shorter way from the original to it. */
  shift: number;
  sounding: Key | null;
  capo: number;
  /** The semitones by which the guitar is tuned down: as the text says, else as the player's is. */
  tunedDown: number;
  shapes: Key | null;
}

/** What the audience hears when nothing is shifted: the stored key, or else the stored guess. */
export function songKey(song: ChartSource): Key | null {
  return song.key === null ? textKey(song) : readKey(song.key);
}

/** The key that the opening chords are written in, given the key that they sound in. */
export function keyAsWritten(song: ReadText, original: Key): Key {
  const key = shiftKey(original, -liftOfText(song));
  const written = key === original ? null : writtenKeyOfText(song);
  return written && isSameKey(key, written) ? written : key;
}

/** The key of the chords on screen, when they are `semitones` above the song's original key. */
export function shownKey(song: ReadText, original: Key, semitones: number): Key {
  return shiftKey(keyAsWritten(song, original), liftOfText(song) + semitones);
}

export function distance(from: Key, to: Key): number {
  return shorterWay(to.pitch - from.pitch);
}

/** The one place that says what a song sounds in, for the stage, the setlist and every export. */
export function keyAndCapoOf(
  song: ChartSource,
  { transpose, capo: rememberedCapo }: TransposeAndCapo,
  entry: EntryKeyAndCapo | null,
  ownTuning = 0,
): KeyAndCapo {
  const reading = readingOf(song);
  const original = songKey(song);
  const wanted = entry?.keyOverride ? readKey(entry.keyOverride) : null;
  const shift =
    original && wanted ? shorterWay(distance(original, wanted) + transpose) : transpose % 12 || 0;
  const capo = entry?.capoOverride ?? rememberedCapo ?? song.defaultCapo;
  const tunedDown = reading.tunedDown || ownTuning;
  const shapes = original && shownKey(song, original, shift - capo + tunedDown);
  const heard = original && shiftKey(original, shift);
  const picked = entry?.pickedKey ? readKey(entry.pickedKey) : null;
  const drift = heard && picked ? distance(heard, picked) : 0;
  return {
    original,
    guessed: original !== null && song.key === null && reading.keyGuessed,
    driftedFrom: original && drift !== 0 ? shiftKey(original, shift + drift) : null,
    shift,
    sounding: capo === tunedDown ? shapes : heard,
    capo,
    tunedDown,
    shapes,
  };
}

/** As `keyName`, but names "as written" follow the song's own system, such as Sol or H. */
export function songKeyName(
  parsed: ParsedSong,
  key: Key,
  notation: Pick<Notation, "spelling" | "names">,
): string {
  return keyName(key, notation, parsed.dialect.main);
}
