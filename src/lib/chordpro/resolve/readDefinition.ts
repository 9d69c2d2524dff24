import { toHalfWidth } from "@/lib/music/characters";
import { readChord } from "@/lib/music/chordGrammar";
import { fullSuffix, settleChord, type Dialect } from "@/lib/music/dialect";
import { pitchOf } from "@/lib/music/note";
import type { OwnFingering } from "../parsedSong";

const POSITION = /^(?:-1|\d{1,2}|[xn-])$/;

function positionsAfter(words: string[], keyword: string): string[] {
  const rest = words.slice(words.indexOf(keyword) + 1 || words.length);
  const end = rest.findIndex((word) => !POSITION.test(word));
  return end < 0 ? rest : rest.slice(0, end);
}

function toNumbers(positions: string[], unplayed: number): number[] {
  return positions.map((position) => (/^\d/.test(position) ? Number(position) : unplayed));
}

/** Reads the value of a `{define}`: "Am base-fret 1 frets x 0 2 2 1 0 fingers 0 0 2 3 1 0". */
export function readDefinition(value: string, dialect: Dialect): OwnFingering | null {
  const [name = "", ...rest] = toHalfWidth(value).split(/[ :]+/);
  const words = rest.map((word) => word.toLowerCase().replace("_", "-"));
  const written = readChord(name);
  const chord = written && settleChord(written, dialect);
  const frets = toNumbers(positionsAfter(words, "frets"), -1);
  if (chord?.kind !== "chord" || chord.root === null || frets.length < 4) return null;
  const fingers = toNumbers(positionsAfter(words, "fingers"), 0);
  return {
    root: pitchOf(chord.root),
    bass: chord.bass === null ? null : pitchOf(chord.bass),
    suffix: fullSuffix(chord),
    baseFret: Math.max(1, ...toNumbers(positionsAfter(words, "base-fret").slice(0, 1), 1)),
    frets,
    fingers: fingers.length === frets.length ? fingers : null,
  };
}
