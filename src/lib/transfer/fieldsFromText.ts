import { keyOfText } from "@/lib/chart/pitch";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { storedKey } from "@/lib/music/key";
import type { SongFields } from "@/lib/song/song";

/** The fields that the text can fill. The key is the one that sounds, and is never a guess. */
export function fieldsFromText(
  parsed: ParsedSong,
  writtenChords: SongFields["writtenChords"],
): Partial<SongFields> {
  const { title, artist, key, tempoBpm, durationSec, capo } = parsed.fields;
  const heard = key === null ? null : keyOfText(parsed, writtenChords);
  return {
    ...(title !== null && { title }),
    ...(artist !== null && { artist }),
    ...(heard !== null && { key: storedKey(heard) }),
    ...(tempoBpm !== null && { tempoBpm }),
    ...(durationSec !== null && { durationSec }),
    ...(capo !== null && { defaultCapo: capo }),
  };
}
