import { capoLift, keyOfText, writtenKey } from "@/lib/chart/keyAndCapo";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import { asClock, type SongFields } from "@/lib/model/song";
import { readKey, storedKey } from "@/lib/music/key";
import { writeExport } from "./envelope";

function asDirectiveText(text: string): string {
  return text
    .replace(/[^ -~\u00a0-\u2027\u202a-\uffff]+/g, " ")
    .replace(/[{}\\]/g, "\\$&")
    .trim();
}

/** In standard ChordPro the key is that of the written chords, and a capo raises both. */
function headerOf(song: SongFields, parsed: ParsedSong): string {
  const named = parsed.fields.key === null ? null : keyOfText(parsed, song.writtenChords);
  const heard = song.key === null ? named : readKey(song.key);
  const values = {
    title: asDirectiveText(song.title),
    artist: asDirectiveText(song.artist),
    key: heard && storedKey(writtenKey(parsed, song.writtenChords, heard)),
    capo: capoLift(parsed, song.writtenChords),
    tempo: song.tempoBpm,
    duration: song.durationSec && asClock(song.durationSec),
  };
  return Object.entries(values)
    .map(([name, value]) => (value ? `{${name}: ${value}}\n` : ""))
    .join("");
}

/** One ChordPro file that any reader can use, and that `importFile` turns back into these songs. */
export function exportSongs(songs: SongFields[]): string {
  return songs
    .map((song) => {
      const parsed = readSong(song.body, song.germanNames);
      return writeExport(headerOf(song, parsed), song, parsed.fieldLines);
    })
    .join("{new_song}\n");
}
