import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { SongFields } from "@/lib/model/song";
import { isSameKey, readKey, storedKey } from "@/lib/music/key";
import { findReading, textKey } from "./reading";

/** The key that the text names, as it sounds. G♭ keeps its spelling, and does not become F♯. */
function namedKey(parsed: ParsedSong, writtenChords: SongFields["writtenChords"]): string | null {
  const { key } = parsed.fields;
  const reading = findReading(parsed);
  if (key === null || reading.keyGuessed) return null;
  const heard = textKey({ body: "", germanNames: null, writtenChords, reading });
  return isSameKey(readKey(key), heard) ? key : heard && storedKey(heard);
}

/** The fields that the text can fill. The key is the one that sounds, and is never a guess. */
export function fieldsFromText(
  parsed: ParsedSong,
  writtenChords: SongFields["writtenChords"],
): Partial<SongFields> {
  const { title, artist, tempoBpm, durationSec, capo } = parsed.fields;
  const key = namedKey(parsed, writtenChords);
  return {
    ...(title !== null && { title }),
    ...(artist !== null && { artist }),
    ...(key !== null && { key }),
    ...(tempoBpm !== null && { tempoBpm }),
    ...(durationSec !== null && { durationSec }),
    ...(capo !== null && { defaultCapo: capo }),
  };
}
