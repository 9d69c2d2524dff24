import { parsedOf } from "@/lib/chordpro/parsedOf";
import { isSameKey, readKey, shiftKey } from "@/lib/music/key";
import type { FailedImport, ImportedSong } from "../imported";
import { songFromText } from "../songFromText";

/**
 * A song from a format that writes the chords that sound, whatever its capo. Some authors write shapes
 * there all the same: key A and capo 2 over G, C and D.
 */
export function soundingSong(fileName: string, body: string): ImportedSong | FailedImport {
  if (!/^\{capo: [1-9]/m.test(body)) return songFromText(fileName, body);
  const read = songFromText(fileName, body, "sounding");
  if ("failure" in read) return read;
  const { fields, key } = parsedOf(read.song);
  const raised = key && fields.capo ? shiftKey(key, fields.capo) : null;
  const writesShapes = raised !== null && isSameKey(raised, readKey(fields.key ?? ""));
  return writesShapes ? songFromText(fileName, body, "shapes") : read;
}
