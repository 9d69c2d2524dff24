import { readSong } from "@/lib/chordpro/readSong";
import { FORMAT } from "@/lib/model/migrations";
import type { PerfState } from "@/lib/model/perfState";
import type { Setlist } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import { readHeader, writeHeader } from "./exportHeader";
import {
  commentOut,
  END_DIRECTIVE,
  SETLIST_DIRECTIVE,
  SONG_DIRECTIVE,
  writeDirective,
} from "./exportSyntax";
import type { ExportPurpose } from "./imported";

/** One song's part of a file. The file's setlists go between the first song's head and its text. */
export interface ExportedSong {
  head: string;
  text: string;
}

/** Every stored field that the header does not give back goes into the song's own directive. */
export function exportSong(
  song: Song,
  purpose: ExportPurpose,
  remembered?: Partial<PerfState>,
): ExportedSong {
  const { body, ...stored } = song;
  const parsed = readSong(body, song.germanNames);
  const header = writeHeader(song, parsed);
  const stated: Record<string, unknown> = { ...readHeader(header) };
  const fields = Object.fromEntries(
    Object.entries(stored).filter(([name, value]) => value !== stated[name]),
  );
  const data = { format: FORMAT, purpose, bodyLength: body.length, fields, remembered };
  return {
    head: header + writeDirective(SONG_DIRECTIVE, data),
    text: `${commentOut(body, parsed.fieldLines)}\n`,
  };
}

/** One ChordPro file that any reader can use, and that `readExport` turns back into its contents. */
export function writeExport(
  purpose: ExportPurpose,
  [first = { head: "", text: "" }, ...others]: ExportedSong[],
  setlists: Setlist[],
): string {
  return [
    first.head,
    ...setlists.map((setlist) =>
      writeDirective(SETLIST_DIRECTIVE, { format: FORMAT, purpose, setlist }),
    ),
    first.text,
    ...others.map(({ head, text }) => `{new_song}\n${head}${text}`),
    `{${END_DIRECTIVE}}\n`,
  ].join("");
}
