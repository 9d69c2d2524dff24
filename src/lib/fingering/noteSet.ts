import { wrapOctave } from "@/lib/music/note";

/** Pitch classes, or intervals within an octave, as the low twelve bits of a number. */
export type NoteSet = number;

export function noteSet(notes: readonly number[]): NoteSet {
  return notes.reduce((set, note) => set | (1 << wrapOctave(note)), 0);
}

export function hasNote(set: NoteSet, note: number): boolean {
  return (set & (1 << wrapOctave(note))) !== 0;
}

export function hasAll(set: NoteSet, others: NoteSet): boolean {
  return (others & ~set) === 0;
}

export function withoutNote(set: NoteSet, note: number): NoteSet {
  return set & ~(1 << wrapOctave(note));
}

export function sizeOf(set: NoteSet): number {
  let size = 0;
  for (let rest = set; rest !== 0; rest &= rest - 1) size++;
  return size;
}
