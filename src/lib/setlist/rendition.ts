import type { Notation } from "@/lib/chart/chart";
import { pitchInForce, songKeyName, type Pitch } from "@/lib/chart/pitch";
import type { Key } from "@/lib/music/key";
import { parsedOf } from "@/lib/song/parsedOf";
import type { PerfState } from "@/lib/song/perfState";
import type { Song } from "@/lib/song/song";
import { signed } from "@/lib/stage/signed";
import type { SetlistEntry } from "./setlist";

/** A song as it is played, in a setlist or alone. The stage, the row, the shared text and the PDF all start here. */
export interface Rendition {
  song: Song;
  pitch: Pitch;
  /** Names a key as this song's chart does. */
  nameOf: (key: Key) => string;
}

export function renditionOf(
  song: Song,
  remembered: Pick<PerfState, "transpose" | "capo">,
  entry: SetlistEntry | null,
  notation: Notation,
): Rendition {
  const parsed = parsedOf(song);
  return {
    song,
    pitch: pitchInForce(parsed, song, remembered, entry),
    nameOf: (key) => songKeyName(parsed, key, notation),
  };
}

/** The key that the audience will hear. One that rests on a guess ends in a question mark. */
export function soundingName({ pitch, nameOf }: Rendition): string | null {
  return pitch.sounding && nameOf(pitch.sounding) + (pitch.guessed ? "?" : "");
}

/** "B +2 → C♯" when a remembered transpose adds to the entry's own key, and otherwise null. */
export function sumOfParts({ pitch, nameOf }: Rendition): string | null {
  const { override, remembered, sounding } = pitch;
  if (!override || !sounding || remembered === 0) return null;
  return `${nameOf(override)} ${signed(remembered)} → ${nameOf(sounding)}`;
}
