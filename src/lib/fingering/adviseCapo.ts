import type { Instrument } from "@/lib/model/settings";
import { CAPO_FRET } from "@/lib/model/song";
import { wrapOctave } from "@/lib/music/note";
import { effortOf, needsBarre } from "./effort";
import { findFingerings } from "./findFingerings";
import { formulaOf, readingsOf } from "./formula";
import type { Shape } from "./target";

export interface CapoAdvice {
  fret: number;
  /** The effort of the song's average chord, plus a cost for the fret. Lower is easier. */
  cost: number;
  /** How many of the song's different chords need a barre. */
  barres: number;
  easiest: boolean;
}

export interface UsedChord extends Shape {
  uses: number;
}

/** A rating under way. */
export type FretRating = Generator<void, CapoAdvice[]>;

/** The cost of a chord that no hand can play at this fret. */
const UNPLAYABLE = 8;
/** A fret that costs no more than this above the best is as good as the best. */
const AS_EASY = 0.25;
/** Moving the capo is worth offering when it saves this much: from B shapes, but not from A or E. */
const CLEARLY_EASIER = 1.5;

/** Each fret up thins the sound a little. Past the seventh, the hand also runs out of room. */
function fretCost(fret: number): number {
  return fret * 0.1 + Math.max(0, fret - 7) * 0.3;
}

/** Counts Bm, B- and Bmin as one chord, and leaves out those that are not understood. */
function distinctChords(used: UsedChord[]): UsedChord[] {
  const chords = new Map<string, UsedChord>();
  for (const { root, bass, suffix, uses } of used) {
    const formula = formulaOf(suffix);
    if (!formula) continue;
    const key = [root, bass, formula.id].join();
    const chord = chords.get(key) ?? { root, bass, suffix, uses: 0 };
    chords.set(key, { ...chord, uses: chord.uses + uses });
  }
  return [...chords.values()];
}

/** The easiest way to sound a chord from behind a capo, in whichever reading of its name. */
function easiestHold(
  { root, bass, suffix }: Shape,
  fret: number,
  instrument: Instrument,
): { effort: number; barre: boolean } {
  const shape = {
    root: wrapOctave(root - fret),
    bass: bass === null ? null : wrapOctave(bass - fret),
  };
  const holds = readingsOf(suffix)
    .flatMap((reading) => findFingerings({ ...shape, suffix: reading }, instrument).slice(0, 1))
    .map((fingering) => ({ effort: effortOf(fingering), barre: needsBarre(fingering) }));
  return holds.sort((a, b) => a.effort - b.effort)[0] ?? { effort: UNPLAYABLE, barre: false };
}

/**
 * Rates every fret for a song's sounding chords, and returns them in fret order. It yields after
 * each chord at each fret, so that a song with hundreds of chords can be rated between frames.
 */
export function* adviseCapo(sounding: UsedChord[], instrument: Instrument): FretRating {
  const chords = distinctChords(sounding);
  const allUses = chords.reduce((sum, { uses }) => sum + uses, 0);
  const rated: Omit<CapoAdvice, "easiest">[] = [];
  for (let fret = 0; fret <= CAPO_FRET.max; fret++) {
    let cost = fretCost(fret);
    let barres = 0;
    for (const chord of chords) {
      const { effort, barre } = easiestHold(chord, fret, instrument);
      cost += (effort * chord.uses) / allUses;
      if (barre) barres += 1;
      yield;
    }
    rated.push({ fret, cost, barres });
  }
  const [best = 0, second = 0] = rated.map(({ cost }) => cost).sort((a, b) => a - b);
  const limit = chords.length > 0 && second - best <= AS_EASY ? second : best;
  return rated.map((advice) => ({ ...advice, easiest: advice.cost <= limit }));
}

/** The easiest fret, if it is clearly easier than `fret`. Null too while the frets are unrated. */
export function clearlyEasierFret(advice: CapoAdvice[], fret: number): number | null {
  const now = advice[fret];
  if (!now) return null;
  const best = advice.reduce((one, other) => (other.cost < one.cost ? other : one));
  return now.cost - best.cost >= CLEARLY_EASIER && best.barres < now.barres ? best.fret : null;
}
