import type { ChordShape } from "@/lib/chart/chart";
import { pitchOf, simplify, wrapOctave, type Note } from "@/lib/music/note";
import { formulaOf } from "./formula";

/** A chord on a keyboard. Keys are counted in semitones from a C. */
export interface Voicing {
  bassKey: number;
  /** The chord's own notes from the root up, all at or above the bass. */
  keys: number[];
  bass: Note;
  notes: Note[];
}

/** Each distance from the root as an interval on the line of fifths: 1 ♭9 9 ♭3 3 4 ♭5 5 ♯5 6 ♭7 7. */
const INTERVALS = [0, -5, 2, -3, 4, -1, -6, 1, 8, 3, -2, 5];
/** Beside a major third, ♭3 is ♯9. Beside a plain fifth, ♭5 is ♯11 and ♯5 is ♭13. */
const RESPELT: Record<number, { beside: number; interval: Note }> = {
  3: { beside: 4, interval: 9 },
  6: { beside: 7, interval: 6 },
  8: { beside: 7, interval: -4 },
};

function intervalOf(step: number, steps: number[]): Note {
  const other = RESPELT[step];
  return other && steps.includes(other.beside) ? other.interval : (INTERVALS[step] ?? 0);
}

/** The chord in root position over its bass. Null if `suffix` is not understood. */
export function voiceChord(
  { rootNote, bassNote }: Pick<ChordShape, "rootNote" | "bassNote">,
  suffix: string,
): Voicing | null {
  const formula = formulaOf(suffix);
  if (!formula) return null;
  const steps = [...formula.needed, ...formula.optional].sort((a, b) => a - b);
  const bass = bassNote ?? rootNote;
  const bassKey = pitchOf(bass);
  const rootKey = bassKey + wrapOctave(pitchOf(rootNote) - bassKey);
  // Over a third, the note a step or two above the root is a ninth, and is played an octave up.
  const hasThird = steps.includes(3) || steps.includes(4);
  const isExtension = (step: number): boolean =>
    hasThird && ([1, 2, 5].includes(step) || (step === 3 && steps.includes(4)));
  const rising = steps.map((step) => (isExtension(step) ? step + 12 : step)).sort((a, b) => a - b);
  return {
    bassKey,
    keys: rising.map((step) => rootKey + step),
    bass,
    notes: rising.map((step) => simplify(rootNote + intervalOf(step % 12, steps))),
  };
}
