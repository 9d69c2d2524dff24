import { reachOf } from "@/lib/fingering/fingering";

export const WIDTH = 168;
const STRING_GAP = 19;
export const DOT_RADIUS = 8.5;
const FEWEST_FRETS = 4;
/** Room for the open and muted marks beside the nut, and for the fret's number underneath. */
const MARGIN = { nut: 22, far: 4, top: 11, bottom: 28 };

export interface Neck {
  height: number;
  firstFret: number;
  /** The frets drawn, after the wire at `firstFret - 1`. */
  frets: number[];
  markX: number;
  wireX: (fret: number) => number;
  dotX: (fret: number) => number;
  stringY: (string: number) => number;
}

/** The neck as its player looks down on it, like tablature: the highest string is on top. */
export function neckFor(frets: number[], leftHanded: boolean): Neck {
  const { lowest, highest } = reachOf(frets);
  const firstFret = highest <= FEWEST_FRETS ? 1 : lowest;
  const count = Math.max(FEWEST_FRETS, highest - firstFret + 1);
  const fretGap = (WIDTH - MARGIN.nut - MARGIN.far) / count;
  const mirrored = (x: number): number => (leftHanded ? WIDTH - x : x);
  const wireX = (fret: number): number => mirrored(MARGIN.nut + (fret - firstFret + 1) * fretGap);
  const stringY = (string: number): number => MARGIN.top + (frets.length - 1 - string) * STRING_GAP;
  return {
    height: stringY(0) + MARGIN.bottom,
    firstFret,
    frets: Array.from({ length: count }, (_, index) => firstFret + index),
    markX: mirrored(MARGIN.nut / 2 - 2),
    wireX,
    dotX: (fret) => wireX(fret - 0.5),
    stringY,
  };
}
