import type { Notation } from "@/lib/chart/chart";
import { pitchInForce, songKeyName, type Pitch } from "@/lib/chart/pitch";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import type { PerfState } from "@/lib/song/perfState";
import type { Song } from "@/lib/song/song";
import type { SetlistEntry } from "./setlist";

/** A song as one entry of a setlist plays it. The row, the shared text and the PDF all start here. */
export interface Rendition {
  song: Song;
  parsed: ParsedSong;
  pitch: Pitch;
}

const parsedSongs = new WeakMap<Song, ParsedSong>();

export function renditionOf(song: Song, remembered: PerfState, entry: SetlistEntry): Rendition {
  const parsed = parsedSongs.get(song) ?? readSong(song.body, song.germanNames);
  parsedSongs.set(song, parsed);
  return { song, parsed, pitch: pitchInForce(parsed, song, remembered, entry) };
}

/** The key that the audience will hear. One that rests on a guess ends in a question mark. */
export function soundingName({ parsed, pitch }: Rendition, notation: Notation): string | null {
  if (!pitch.sounding) return null;
  return songKeyName(parsed, pitch.sounding, notation) + (pitch.guessed ? "?" : "");
}

/** "B +2 → C♯" when a remembered transpose adds to the entry's own key, and otherwise null. */
export function sumOfParts({ parsed, pitch }: Rendition, notation: Notation): string | null {
  const { override, remembered, sounding } = pitch;
  if (!override || !sounding || remembered === 0) return null;
  const steps = `${remembered > 0 ? "+" : "−"}${Math.abs(remembered)}`;
  return `${songKeyName(parsed, override, notation)} ${steps} → ${songKeyName(parsed, sounding, notation)}`;
}
