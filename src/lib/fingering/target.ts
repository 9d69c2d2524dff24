import type { ChordShape } from "@/lib/chart/chart";
import type { Instrument } from "@/lib/model/settings";
import { wrapOctave } from "@/lib/music/note";
import { notesOf, TUNINGS } from "./fingering";
import { formulaOf } from "./formula";
import { hasAll, type NoteSet, noteSet } from "./noteSet";

export type Shape = Pick<ChordShape, "root" | "bass" | "suffix">;

/** What a fingering must sound to be a given chord on a given instrument. */
export interface Target {
  instrument: Instrument;
  root: number;
  /** The id of its formula. */
  formula: string;
  needed: NoteSet;
  /** What may sound above the bass. */
  allowed: NoteSet;
  /** The lowest note. Null on a ukulele, which has no bass strings and plays any inversion. */
  lowest: number | null;
}

export function targetOf({ root, bass, suffix }: Shape, instrument: Instrument): Target | null {
  const formula = formulaOf(suffix);
  if (!formula) return null;
  const fromRoot = (intervals: number[]): number[] => intervals.map((step) => root + step);
  const slash = bass === null ? [] : [bass];
  const wanted = [...new Set([...fromRoot(formula.needed), ...slash].map(wrapOctave))];
  // With more notes than strings, the root is the one that players leave to the band.
  const crowded = wanted.length + Math.min(formula.optional.length, 1) > TUNINGS[instrument].length;
  const needed = noteSet(crowded && formula.needed.length > 3 ? wanted.slice(1) : wanted);
  const allowed = noteSet(fromRoot([...formula.needed, ...formula.optional]));
  const chord = { instrument, root, formula: formula.id, needed };
  return instrument === "guitar"
    ? { ...chord, allowed, lowest: bass ?? root }
    : { ...chord, allowed: allowed | noteSet(slash), lowest: null };
}

export function lowestNote(frets: number[], instrument: Instrument): number {
  return wrapOctave(Math.min(...notesOf(frets, instrument)));
}

export function soundsTarget(frets: number[], target: Target): boolean {
  const sounded = noteSet(notesOf(frets, target.instrument));
  return (
    hasAll(sounded, target.needed) &&
    hasOnly(sounded, target) &&
    (target.lowest === null || lowestNote(frets, target.instrument) === target.lowest)
  );
}

export function hasOnly(sounded: NoteSet, { allowed, needed }: Target): boolean {
  return hasAll(allowed | needed, sounded);
}

export function isPowerChord({ root, allowed }: Target): boolean {
  return allowed === noteSet([root, root + 7]);
}
