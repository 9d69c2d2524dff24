import { keyAsWritten, songKey } from "@/lib/chart/keyAndCapo";
import { capoOfText, readingOf } from "@/lib/chart/reading";
import { readDuration, readTempo } from "@/lib/chordpro/classify/fieldValues";
import { LINE_END } from "@/lib/chordpro/lines";
import {
  ARTIST_LENGTH,
  asClock,
  BLANK_DETAILS,
  TITLE_LENGTH,
  type SongDetails,
  type SongFields,
} from "@/lib/model/song";
import { readKey, shiftKey, storedKey } from "@/lib/music/key";
import { shorten } from "./songFromText";

const FIELD = /^\s*\{\s*(title|artist|key|capo|tempo|duration)\s*:(.*)\}\s*$/i;
const FRET = /^(?:\d|1[01])$/;

export interface Header {
  details: SongDetails;
  /** Its `{key}` and `{capo}` lines, as an export writes them. */
  pitchLines: string;
  /** The lines that no export writes, which someone has added. */
  added: string[];
}

function asDirectiveText(text: string): string {
  return text
    .replace(/[^ -~\u00a0-\u2027\u202a-\uffff]+/g, " ")
    .replace(/[{}\\]/g, "\\$&")
    .trim();
}

function writeLines(values: Record<string, string | number | null | undefined>): string {
  return Object.entries(values)
    .map(([name, value]) => (value ? `{${name}: ${value}}\n` : ""))
    .join("");
}

/** The song's fields as standard ChordPro, where the key is that of the written chords and a capo raises both. */
export function writeHeader(song: SongFields): string {
  const heard = song.key === null && readingOf(song).keyGuessed ? null : songKey(song);
  return writeLines({
    title: asDirectiveText(song.title),
    artist: asDirectiveText(song.artist),
    key: heard && storedKey(keyAsWritten(song, heard)),
    capo: capoOfText(song),
    tempo: song.tempoBpm,
    duration: song.durationSec && asClock(song.durationSec),
  });
}

/** The key and capo are not left to the song reader, since an old export must mean the same whatever that learns. */
export function readHeader(header: string): Header {
  const values = new Map<string, string>();
  const added: string[] = [];
  for (const line of header.split(LINE_END)) {
    const [, name = "", value = ""] = FIELD.exec(line) ?? [];
    if (name !== "" && !values.has(name.toLowerCase()))
      values.set(name.toLowerCase(), value.trim().replace(/\\([{}\\])/g, "$1"));
    else if (line.trim() !== "") added.push(line);
  }
  const valueOf = (name: string): string => values.get(name) ?? "";
  const capo = FRET.test(valueOf("capo")) ? Number(valueOf("capo")) : 0;
  const written = readKey(valueOf("key"));
  const details = {
    ...BLANK_DETAILS,
    title: shorten(valueOf("title"), TITLE_LENGTH),
    artist: shorten(valueOf("artist"), ARTIST_LENGTH),
    key: written && storedKey(shiftKey(written, capo)),
    tempoBpm: readTempo(valueOf("tempo")),
    durationSec: readDuration(valueOf("duration")),
    defaultCapo: capo,
  };
  return { details, pitchLines: writeLines({ key: valueOf("key"), capo: valueOf("capo") }), added };
}
