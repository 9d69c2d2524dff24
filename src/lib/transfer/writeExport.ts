import { readSong } from "@/lib/chordpro/readSong";
import { FORMAT } from "@/lib/model/migrations";
import type { PerfState } from "@/lib/model/perfState";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import type { Settings } from "@/lib/model/settings";
import type { Song } from "@/lib/model/song";
import { fingerprintOf, plainLines } from "./descent/fingerprints";
import { readHeader, writeHeader } from "./exportHeader";
import {
  commentOut,
  END_DIRECTIVE,
  SETLIST_DIRECTIVE,
  SETTINGS_DIRECTIVE,
  SONG_DIRECTIVE,
  writeDirective,
} from "./exportSyntax";
import type { ExportPurpose } from "./imported";

/** One song's part of a file. */
export interface ExportedSong extends Pick<Song, "id" | "title"> {
  text: string;
}

/** Every stored field that the header does not give back goes into the song's own directive. */
export function exportSong(
  song: Song,
  purpose: ExportPurpose,
  remembered?: Partial<PerfState>,
): ExportedSong {
  const { body, ...stored } = song;
  const header = writeHeader(song);
  const { details, pitchLines } = readHeader(header);
  const stated: Record<string, unknown> = details;
  const fields = Object.fromEntries(
    Object.entries(stored).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(stated[name]),
    ),
  );
  const written = { pitchLines, body: fingerprintOf(plainLines(body)) };
  const data = { format: FORMAT, purpose, bodyLength: body.length, written, fields, remembered };
  const text = commentOut(body, readSong(body, song.germanNames).fieldLines);
  return {
    id: song.id,
    title: song.title,
    text: `${header}${writeDirective(SONG_DIRECTIVE, data)}${text}\n`,
  };
}

/** One ChordPro file that any reader can use, and that `readExport` turns back into its contents. */
export function writeExport(
  purpose: ExportPurpose,
  songs: ExportedSong[],
  setlists: Setlist[],
  settings?: Settings,
): string {
  const titleOf = new Map(songs.map(({ id, title }) => [id, title]));
  const lines = setlists.map((setlist) => {
    const ids = songEntries(setlist.entries).map(({ songId }) => songId);
    const titles = Object.fromEntries(ids.map((id) => [id, titleOf.get(id)]));
    return writeDirective(SETLIST_DIRECTIVE, { format: FORMAT, purpose, setlist, titles });
  });
  if (settings) lines.push(writeDirective(SETTINGS_DIRECTIVE, { format: FORMAT, settings }));
  // They stand at both ends, so that they outlast the deletion of the first song or of the last.
  const besideSongs = lines.join("");
  const texts = songs.map(({ text }) => text).join("{new_song}\n");
  return `${besideSongs}${texts}${besideSongs}{${END_DIRECTIVE}}\n`;
}
