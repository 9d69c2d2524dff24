import { readChord, type WrittenChord } from "./chordGrammar";
import { SHARPEN } from "./note";
import type { WrittenNote } from "./readNote";
import { DEGREES } from "./writeNote";

const DEGREE = "[#b♯♭]?[1-7]";
/** After a degree, a digit can only be a suffix such as 7 or 9, so "12" and "100" are no chords. */
const NUMBER_CHORD = new RegExp(
  String.raw`^(${DEGREE})(?![0-58]|\d\d)(.{0,16}?)(?:/(${DEGREE}))?$`,
);

function readDegree(text: string): WrittenNote {
  const sign = /^[#♯]/.test(text) ? SHARPEN : text.length > 1 ? -SHARPEN : 0;
  return {
    text,
    note: DEGREES.indexOf(text.slice(-1)) - 1 + sign,
    family: "number",
    casing: "title",
  };
}

/** Reads a Nashville number, such as "b7" or "2m7/5". Its notes are intervals from the tonic. */
export function readNumberChord(text: string): WrittenChord | null {
  const [, root, suffix = "", bass] = NUMBER_CHORD.exec(text) ?? [];
  const onC = root === undefined ? null : readChord(`C${suffix}`);
  if (root === undefined || onC?.suffix !== suffix) return null;
  return {
    ...onC,
    text,
    root: readDegree(root),
    link: bass ? "/" : "",
    bass: bass ? readDegree(bass) : null,
  };
}
