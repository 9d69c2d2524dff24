import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { ENTRY_NOTE_LENGTH, type SetlistEntry } from "@/lib/model/setlist";
import type { SongFields } from "@/lib/model/song";
import type { Songbook } from "@/lib/model/songbook";
import { truncate } from "@/lib/music/characters";
import { readKey, usualKey, type Key } from "@/lib/music/key";

/** One device's or one file's copy of a song. */
export interface Copy {
  song: SongFields;
  remembered: PerfState;
}

/** Finds the copy that an entry plays. A setlist may name a song that is missing. */
export type Copies = (songId: string) => Copy | undefined;

export function copiesIn({ songs, remembered }: Pick<Songbook, "songs" | "remembered">): Copies {
  return (id) => {
    const song = songs.get(id);
    return song && { song, remembered: remembered[id] ?? UNTOUCHED };
  };
}

/** The key, capo and order in force for an entry. An empty order is the text's own. */
export function playedAs(
  entry: SetlistEntry,
  copy: Copy | undefined,
): { key: Key | null; capo: number; order: string[] } {
  const order = entry.order ?? copy?.song.order ?? [];
  if (!copy) {
    const key = readKey(entry.pickedKey ?? entry.keyOverride ?? "");
    return { key, capo: entry.capoOverride ?? 0, order };
  }
  const { sounding, capo } = keyAndCapoOf(copy.song, copy.remembered, entry);
  return { key: sounding, capo, order };
}

/** The key itself, or its relative in the other mode: G gives Em. */
export function inMode(key: Key, minor: boolean): Key {
  return key.minor === minor ? key : usualKey(key.pitch + (minor ? 9 : 3), minor);
}

const NOTE_SEPARATOR = " · ";

function partsOf(note: string): string[] {
  return note.split(NOTE_SEPARATOR).filter((part) => part !== "");
}

/** "Count in" and "Slow · Count in" give "Count in · Slow", so a note that is sent back does not grow. */
export function joinNotes(...notes: string[]): string {
  const parts = new Set(notes.flatMap(partsOf));
  return truncate([...parts].join(NOTE_SEPARATOR), ENTRY_NOTE_LENGTH.max);
}

/** An entry's note without what the song's own note says, since the stage shows both. */
export function noteWithout(note: string, songNote: string): string {
  const said = new Set(partsOf(songNote));
  return joinNotes(...partsOf(note).filter((part) => !said.has(part)));
}
