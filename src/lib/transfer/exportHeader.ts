import { capoLift, keyOfText, writtenKey } from "@/lib/chart/keyAndCapo";
import { LINE_END } from "@/lib/chordpro/lines";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { asClock, BLANK_DETAILS, type SongDetails, type SongFields } from "@/lib/model/song";
import { readKey, shiftKey, storedKey } from "@/lib/music/key";

const DIRECTIVE = /^\s*\{\s*(\w+)\s*:(.*)\}\s*$/;

function asDirectiveText(text: string): string {
  return text
    .replace(/[^ -~\u00a0-\u2027\u202a-\uffff]+/g, " ")
    .replace(/[{}\\]/g, "\\$&")
    .trim();
}

/** The song's fields as standard ChordPro, where the key is that of the written chords and a capo raises both. */
export function writeHeader(song: SongFields, parsed: ParsedSong): string {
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

function secondsIn(clock: string): number {
  return clock.split(":").reduce((total, part) => total * 60 + Number(part), 0);
}

/**
 * The details that a header states, or null if it holds more than directives and comments. It does
 * not use the song reader, because an old export must mean the same whatever that reader learns.
 */
export function readHeader(header: string): SongDetails | null {
  const values = new Map<string, string>();
  for (const line of header.split(LINE_END)) {
    const [, name, value = ""] = DIRECTIVE.exec(line) ?? [];
    if (name !== undefined) values.set(name, value.trim().replace(/\\([{}\\])/g, "$1"));
    else if (!/^\s*(?:#|$)/.test(line)) return null;
  }
  const capo = Number(values.get("capo") ?? 0);
  const written = readKey(values.get("key") ?? "");
  return {
    ...BLANK_DETAILS,
    title: values.get("title") ?? "",
    artist: values.get("artist") ?? "",
    key: written && storedKey(shiftKey(written, capo)),
    tempoBpm: Number(values.get("tempo")) || null,
    durationSec: secondsIn(values.get("duration") ?? "") || null,
    defaultCapo: capo,
  };
}
