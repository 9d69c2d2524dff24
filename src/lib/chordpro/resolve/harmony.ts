import { findHarmony, type Harmony } from "@/lib/music/guessKey";
import type { SymbolTable } from "../chords/symbolTable";
import type { SongSymbol } from "../parsedSong";

/** The harmony of the chords written in the key regions from `start` up to `end`. */
export function harmonyOfRegions(
  { regions }: SymbolTable,
  symbols: SongSymbol[],
  start: number,
  end: number,
): Harmony {
  const within = symbols.slice(regions[start]?.firstSymbol, regions[end]?.firstSymbol);
  const last = regions
    .slice(start, end)
    .reduce((found, { lastChord }) => (lastChord < 0 ? found : lastChord), -1);
  return findHarmony(within, last < 0 ? undefined : symbols[last]);
}
