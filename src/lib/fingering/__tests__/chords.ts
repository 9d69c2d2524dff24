import { Note } from "tonal";
import type { Fingering } from "../fingering";

/** "Bbm7/F" as a shape. */
export function shape(name: string) {
  const [, root, suffix, bass] = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/.exec(name)!;
  return { root: Note.chroma(root), suffix, bass: bass ? Note.chroma(bass) : null };
}

export const written = ({ frets }: Fingering) =>
  frets.map((fret) => (fret < 0 ? "x" : fret)).join("");
