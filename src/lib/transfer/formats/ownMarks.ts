import { NOTE_LENGTH, type SongFields } from "@/lib/model/song";
import { tidyTags } from "@/lib/model/tags";
import { shorten } from "../songFromText";
import { writeDirectives } from "./writeChordPro";

function oneLine(note: string): string {
  return note.replace(/\s+/g, " ").trim();
}

/** A note that is too long for its field is kept whole, as the chart's last line. */
export function longNoteLines(note: string): string[] {
  return oneLine(note).length > NOTE_LENGTH.max ? writeDirectives({ comment: note }) : [];
}

/** The song with the note and tags that another app keeps beside its text. */
export function withNoteAndTags(song: SongFields, note: string, tags: string[]): SongFields {
  return {
    ...song,
    note: shorten(oneLine(note), NOTE_LENGTH),
    tags: tidyTags([...song.tags, ...tags]),
  };
}
