import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, readKey, storedKey } from "@/lib/music/key";
import { findReading, textKey } from "./reading";

/** The key that the text names, as it sounds. G♭ keeps its spelling, and does not become F♯. */
export function namedKey(
  parsed: ParsedSong,
  writtenChords: SongFields["writtenChords"],
): string | null {
  const { key } = parsed.fields;
  if (key === null) return null;
  const reading = { ...findReading(parsed), key: parsed.key && storedKey(parsed.key) };
  const heard = textKey({ body: "", germanNames: null, writtenChords, reading });
  return isSameKey(readKey(key), heard) ? key : heard && storedKey(heard);
}

/** The fields that the text can fill. The key is the one that sounds, and is never a guess or in doubt. */
export function fieldsFromText(
  parsed: ParsedSong,
  writtenChords: SongFields["writtenChords"],
): Partial<SongFields> {
  const { title, artist, tempoBpm, durationSec, capo } = parsed.fields;
  const key = findReading(parsed).keyGuessed ? null : namedKey(parsed, writtenChords);
  return {
    ...(title !== null && { title }),
    ...(artist !== null && { artist }),
    ...(key !== null && { key }),
    ...(tempoBpm !== null && { tempoBpm }),
    ...(durationSec !== null && { durationSec }),
    ...(capo !== null && { defaultCapo: capo }),
  };
}
