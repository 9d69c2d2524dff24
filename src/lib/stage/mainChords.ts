import type { ChartSymbol, Grip } from "@/lib/chart/chart";

/** The chords that a song uses most, the commonest first. */
export function mainChords(symbols: ChartSymbol[], count: number): Grip[] {
  const byName = new Map<string, { grip: Grip; uses: number }>();
  for (const { grips, uses } of symbols) {
    for (const grip of grips) {
      byName.set(grip.name, { grip, uses: uses + (byName.get(grip.name)?.uses ?? 0) });
    }
  }
  return [...byName.values()]
    .sort((a, b) => b.uses - a.uses)
    .slice(0, count)
    .map(({ grip }) => grip);
}
