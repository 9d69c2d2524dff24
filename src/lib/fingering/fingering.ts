import type { Instrument } from "@/lib/model/settings";

export const MUTED = -1;
export const OPEN = 0;
/** A strummed chord sounds at least this many strings. */
export const FEWEST_STRINGS = 4;

/** The open strings as MIDI notes, from the string nearest the player's face. */
export const TUNINGS: Record<Instrument, number[]> = {
  guitar: [40, 45, 50, 55, 59, 64],
  ukulele: [67, 60, 64, 69],
};

/** One way to hold a chord. Both lists have an entry for each string, in the tuning's order. */
export interface Fingering {
  /** MUTED, OPEN, or the fret counted from the nut or capo. */
  frets: number[];
  /** From 1 for the index to 4 for the little finger, and 0 for none or unknown. */
  fingers: number[];
}

/** One finger laid across the strings `from` to `to`. */
export interface Barre {
  fret: number;
  from: number;
  to: number;
}

const FINGERS = [1, 2, 3, 4];

/** Diagrams count frets from their own first one, `baseFret`. */
export function absoluteFrets(frets: number[], baseFret: number): number[] {
  return frets.map((fret) => (fret > OPEN ? fret + Math.max(baseFret, 1) - 1 : fret));
}

export function notesOf(frets: number[], instrument: Instrument): number[] {
  return TUNINGS[instrument]
    .map((open, string) => open + (frets[string] ?? OPEN))
    .filter((_, string) => (frets[string] ?? MUTED) !== MUTED);
}

/** The lowest and highest frets pressed, both 0 when none is. */
export function reachOf(frets: number[]): { lowest: number; highest: number } {
  const pressed = frets.filter((fret) => fret > OPEN);
  if (pressed.length === 0) return { lowest: 0, highest: 0 };
  return { lowest: Math.min(...pressed), highest: Math.max(...pressed) };
}

export function barresOf({ frets, fingers }: Fingering): Barre[] {
  const barres: Barre[] = [];
  FINGERS.forEach((finger) => {
    const from = fingers.indexOf(finger);
    const to = fingers.lastIndexOf(finger);
    if (to > from) barres.push({ fret: frets[from] ?? OPEN, from, to });
  });
  return barres;
}

/** Whether a hand can do it: a finger on every pressed string, and no barre over a lower note. */
function isHoldable(fingering: Fingering): boolean {
  const { frets, fingers } = fingering;
  const placed = frets.every((fret, string) => {
    const finger = fingers[string] ?? 0;
    return fret <= OPEN || (FINGERS.includes(finger) && frets[fingers.indexOf(finger)] === fret);
  });
  return (
    placed &&
    barresOf(fingering).every(({ fret, from, to }) =>
      frets.slice(from, to).every((under) => under >= fret || under === MUTED),
    )
  );
}

/** Puts the fingers down in order of fret, skipping one for a skipped fret where there is one to spare. */
function placeFingers(frets: number[], barre: boolean): Fingering {
  const { lowest } = reachOf(frets);
  const fingers: number[] = frets.map((fret) => (barre && fret === lowest ? 1 : 0));
  const waiting = frets
    .map((fret, string) => ({ fret, string }))
    .filter(({ fret, string }) => fret > OPEN && fingers[string] === 0)
    .sort((a, b) => a.fret - b.fret || a.string - b.string);
  let finger = barre ? 1 : 0;
  waiting.forEach(({ fret, string }, index) => {
    const lastAllowed = FINGERS.length - (waiting.length - 1 - index);
    finger = Math.max(finger + 1, Math.min(fret - lowest + 1, lastAllowed));
    fingers[string] = finger;
  });
  return { frets, fingers };
}

/** Holds the frets with the fingers given if that can be done, else works some out, else is null. */
export function holdFrets(frets: number[], given: number[] | null): Fingering | null {
  if (given) {
    const fingers = frets.map((fret, string) => (fret > OPEN ? (given[string] ?? 0) : 0));
    if (isHoldable({ frets, fingers })) return { frets, fingers };
  }
  const pressed = frets.filter((fret) => fret > OPEN).length;
  const { lowest } = reachOf(frets);
  const barreFirst = pressed >= FINGERS.length && frets[frets.length - 1] === lowest;
  const hold = (barre: boolean): Fingering | null => {
    const way = placeFingers(frets, barre);
    return isHoldable(way) && !opensUnderIndex(way) ? way : null;
  };
  return hold(barreFirst) ?? hold(!barreFirst);
}

/** The index finger, laid flat, also covers every string beyond its last note. */
function opensUnderIndex(fingering: Fingering): boolean {
  return barresOf(fingering).some(({ to }) => fingering.frets.includes(OPEN, to));
}
