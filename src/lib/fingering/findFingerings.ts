import type { Instrument } from "@/lib/model/settings";
import { effortOf } from "./effort";
import { type Fingering, MUTED, OPEN, reachOf } from "./fingering";
import { libraryFingerings } from "./library";
import { searchFingerings } from "./search";
import { isPowerChord, type Shape, type Target, targetOf } from "./target";

const MOST_POSITIONS = 3;
/** The cost of each place down the database's list, which starts with the best known. */
const LESS_USUAL = 0.6;
/** The cost of each string held otherwise than in the plain chord, which the hand already knows. */
const UNFAMILIAR = 0.35;

/** Keyed by notes, so that every way of writing a chord shares an entry. */
const found = new Map<string, Fingering[]>();

function stringsChanged({ frets }: Fingering, from: Fingering): number {
  return frets.filter((fret, string) => fret !== from.frets[string]).length;
}

function easiestFirst(
  fingerings: Fingering[],
  extraCost: (fingering: Fingering, index: number) => number,
): Fingering[] {
  return fingerings
    .map((fingering, index) => ({
      fingering,
      cost: effortOf(fingering) + extraCost(fingering, index),
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ fingering }) => fingering);
}

/** Guitarists play a power chord from its open string, or else low on the two bass strings. */
function powerChordRank({ frets }: Fingering): number {
  const string = frets.findIndex((fret) => fret !== MUTED);
  const fret = frets[string] ?? OPEN;
  return fret + (string > 1 && fret !== OPEN ? 12 : 0);
}

function candidates(shape: Shape, target: Target): Fingering[] {
  if (isPowerChord(target) && target.lowest === target.root)
    return searchFingerings(target).sort((a, b) => powerChordRank(a) - powerChordRank(b));
  const slash = shape.bass !== null && shape.bass !== shape.root;
  const printed = slash && target.lowest !== null ? [] : libraryFingerings(target);
  if (printed.length > 0) return easiestFirst(printed, (_, index) => index * LESS_USUAL);
  const [plain] = slash ? findFingerings({ ...shape, bass: null }, target.instrument) : [];
  return easiestFirst(searchFingerings(target), (fingering) =>
    plain ? stringsChanged(fingering, plain) * UNFAMILIAR : 0,
  );
}

/** Keeps the first at each place on the neck, so that the others are really other positions. */
function spreadAlongNeck(fingerings: Fingering[]): Fingering[] {
  const byPlace = new Map<number, Fingering>();
  for (const fingering of fingerings) {
    const place = reachOf(fingering.frets).highest;
    if (!byPlace.has(place)) byPlace.set(place, fingering);
  }
  return [...byPlace.values()].slice(0, MOST_POSITIONS);
}

/** Ways to hold a chord, the usual one first. Empty if its suffix is unknown or no hand can play it. */
export function findFingerings(shape: Shape, instrument: Instrument): Fingering[] {
  const target = targetOf(shape, instrument);
  if (!target) return [];
  const key = Object.values(target).join();
  const fingerings = found.get(key) ?? spreadAlongNeck(candidates(shape, target));
  found.set(key, fingerings);
  return fingerings;
}
