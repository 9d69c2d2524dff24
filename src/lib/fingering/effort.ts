import { barresOf, type Fingering, MUTED, OPEN, reachOf } from "./fingering";

const COST = {
  finger: 0.2,
  /** All four fingers take longer to land than three. */
  wholeHand: 0.3,
  barre: 0.7,
  /** No open string rings, so the hand does all the work. */
  closed: 2,
  /** For each fret that the hand moves up the neck. */
  position: 0.25,
  /** For each fret of reach beyond three. */
  stretch: 1.2,
  /** A finger two frets back on a bass string, between two that are not, as in the open G minor. */
  backwards: 4,
  /** The strum must miss a low string, stop short of a high one, or damp one in the middle. */
  mutedLow: 0.3,
  mutedHigh: 1.5,
  mutedInside: 0.6,
  /** Open strings against a hand far up the neck are seldom what a player expects. */
  openFromAfar: 2.5,
};

function mutingCost(frets: number[]): number {
  const sounding = frets.map((fret) => fret !== MUTED);
  const first = sounding.indexOf(true);
  const last = sounding.lastIndexOf(true);
  const inside = sounding.slice(first, last).filter((sounds) => !sounds).length;
  return (
    first * COST.mutedLow + inside * COST.mutedInside + (frets.length - 1 - last) * COST.mutedHigh
  );
}

function reachesBackwards({ frets }: Fingering): boolean {
  return frets.slice(0, -4).some((fret, string) => {
    const next = frets[string + 1] ?? OPEN;
    return next > OPEN && fret - next >= 2 && frets.includes(fret, string + 1);
  });
}

/** How hard a fingering is to strum: about 1 for an open chord, and 4 for a full barre. */
export function effortOf(fingering: Fingering): number {
  const { frets, fingers } = fingering;
  const { lowest, highest } = reachOf(frets);
  const fingersDown = new Set(fingers.filter((finger) => finger > 0)).size;
  return (
    fingersDown * COST.finger +
    (fingersDown === 4 ? COST.wholeHand : 0) +
    (barresOf(fingering).length > 0 ? COST.barre : 0) +
    (frets.includes(OPEN) ? 0 : COST.closed) +
    Math.max(0, lowest - 2) * COST.position +
    Math.max(0, highest - lowest - 2) * COST.stretch +
    (highest > 4 && frets.includes(OPEN) ? COST.openFromAfar : 0) +
    (reachesBackwards(fingering) ? COST.backwards : 0) +
    mutingCost(frets)
  );
}

/** A barre chord as players mean it. One finger on two strings of an open chord is not one. */
export function needsBarre(fingering: Fingering): boolean {
  return barresOf(fingering).length > 0 && !fingering.frets.includes(OPEN);
}
