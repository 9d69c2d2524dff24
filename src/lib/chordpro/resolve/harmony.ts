import type { Chord } from "@/lib/music/dialect";
import { findHarmony, type Harmony } from "@/lib/music/guessKey";
import type { SymbolTable } from "../chords/symbolTable";
import type { SongSymbol } from "../parsedSong";

/** `symbols` are in the order of first use, and `uses` says how often each is played. */
export function harmonyOf(
  symbols: SongSymbol[],
  uses: number[],
  last: SongSymbol | undefined,
): Harmony {
  const chords: Chord[] = [];
  const counts: number[] = [];
  symbols.forEach(({ pieces }, index) => {
    pieces.forEach((piece) => {
      if (piece.kind !== "chord") return;
      chords.push(piece);
      counts.push(uses[index] ?? 0);
    });
  });
  return findHarmony(chords, counts, last?.pieces.filter((piece) => piece.kind === "chord").at(-1));
}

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
  return harmonyOf(
    within,
    within.map(({ uses }) => uses),
    symbols[last],
  );
}
