import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import type { SongFields } from "@/lib/model/song";
import { storedKey } from "@/lib/music/key";
import { keyOfText } from "./keyAndCapo";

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
