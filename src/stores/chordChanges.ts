import { create } from "zustand";
import { shallow } from "zustand/shallow";
import type { SongInKey } from "@/lib/chart/songInKey";
import type { ChordEdit } from "@/lib/editing/changeChord";
import type { Song } from "@/lib/model/song";

export interface ChordChange {
  /** The song before the change, in the key, capo and notation on screen. */
  before: SongInKey;
  edit: ChordEdit;
  /** The chord's names on screen. */
  from: string;
  to: string;
}

/** The last chord changed on stage. It can be undone until the song's text changes again. */
export const useLastChordChange = create<{ change: ChordChange | null }>(() => ({ change: null }));

export function canUndo(change: ChordChange, song: Song): boolean {
  return song.id === change.before.song.id && song.body === change.edit.body;
}

/** After a transpose, or in other note names, the chart no longer shows the chords by these names. */
export function namesStillHold(
  { before }: ChordChange,
  { keyAndCapo, notation }: SongInKey,
): boolean {
  const { shift, capo } = before.keyAndCapo;
  return (
    shift === keyAndCapo.shift && capo === keyAndCapo.capo && shallow(before.notation, notation)
  );
}
