import type { Instrument } from "@/lib/model/settings";
import { wrapOctave } from "@/lib/music/note";
import {
  absoluteFrets,
  FEWEST_STRINGS,
  type Fingering,
  holdFrets,
  MUTED,
  TUNINGS,
} from "./fingering";
import { formulaOf } from "./formula";
import { soundsTarget, type Target } from "./target";

interface Position {
  frets: number[];
  fingers: number[];
  baseFret: number;
}

interface Database {
  /** The twelve roots, from C upwards. */
  keys: string[];
  chords: Record<string, { suffix: string; positions: Position[] }[]>;
}

/** Required on first use, so that starting the app does not pay for 450 KB of chords. */
function database(instrument: Instrument): Database {
  return instrument === "guitar"
    ? require("@tombatossals/chords-db/lib/guitar.json")
    : require("@tombatossals/chords-db/lib/ukulele.json");
}

/** Loads the database and reads its suffixes, which the first capo sheet or diagram would otherwise wait for. */
export function prepareLibrary(instrument: Instrument): void {
  database(instrument).chords.C?.forEach(({ suffix }) => formulaOf(suffix));
}

function filedPositions({ root, formula, instrument }: Target): Position[] {
  const { keys, chords } = database(instrument);
  const onRoot = chords[keys[root]?.replace("#", "sharp") ?? ""] ?? [];
  return onRoot
    .filter(({ suffix }) => formulaOf(suffix)?.id === formula)
    .flatMap(({ positions }) => positions);
}

/** The database often rings the fifth below the root. Muting it leaves the usual shape. */
function muteBelowBass(frets: number[], { instrument, lowest }: Target): number[] {
  if (lowest === null) return frets;
  const bassString = TUNINGS[instrument].findIndex((open, string) => {
    const fret = frets[string] ?? MUTED;
    return fret !== MUTED && wrapOctave(open + fret) === lowest;
  });
  return frets.map((fret, string) => (string < bassString ? MUTED : fret));
}

function soundsEnoughStrings(frets: number[]): boolean {
  return frets.filter((fret) => fret !== MUTED).length >= FEWEST_STRINGS;
}

/** The database's fingerings, the usual one first. Some are wrong, so each is checked by its notes. */
export function libraryFingerings(target: Target): Fingering[] {
  return filedPositions(target).flatMap((position) => {
    const frets = muteBelowBass(absoluteFrets(position.frets, position.baseFret), target);
    if (!soundsEnoughStrings(frets) || !soundsTarget(frets, target)) return [];
    return holdFrets(frets, position.fingers) ?? [];
  });
}
