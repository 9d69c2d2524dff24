import type { ChartSymbol, ChordShape } from "@/lib/chart/chart";

/** The chords that a song uses most, the commonest first. */
export function mainChords(symbols: ChartSymbol[], count: number): ChordShape[] {
  const byName = new Map<string, { chordShape: ChordShape; uses: number }>();
  for (const { chordShapes, uses } of symbols) {
    for (const chordShape of chordShapes) {
      byName.set(chordShape.name, {
        chordShape,
        uses: uses + (byName.get(chordShape.name)?.uses ?? 0),
      });
    }
  }
  return [...byName.values()]
    .sort((a, b) => b.uses - a.uses)
    .slice(0, count)
    .map(({ chordShape }) => chordShape);
}
