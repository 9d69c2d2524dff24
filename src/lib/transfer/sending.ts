import { entryKeys, resolveKeyAndCapo } from "@/lib/chart/keyAndCapo";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";

/** An entry that states its key, capo and order itself, so that it depends on nothing that the sender remembers. */
export function entryToSend(entry: SetlistEntry, song: Song, remembered: PerfState): SetlistEntry {
  const { sounding, capo } = resolveKeyAndCapo(parsedOf(song), song, remembered, entry);
  return {
    ...entry,
    ...(sounding && entryKeys(sounding, 0)),
    capoOverride: capo,
    order: entry.order ?? song.order,
  };
}

/** The entry that sounds as this one does now, once the song's remembered transpose has become `transpose`. */
export function entryKeepingKey(
  entry: SetlistEntry,
  song: Song,
  remembered: PerfState,
  transpose: number,
): SetlistEntry {
  const { sounding } = resolveKeyAndCapo(parsedOf(song), song, remembered, entry);
  if (!sounding) return entry;
  const { keyOverride, pickedKey } = entryKeys(sounding, transpose);
  return { ...entry, keyOverride, pickedKey: entry.pickedKey ?? pickedKey };
}
