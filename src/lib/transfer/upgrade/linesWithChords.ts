import type { ChartLine } from "@/lib/chordpro/lines";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";

/** The lines that hold a chord, in the text's order. */
export function linesWithChords({ preamble, sections, symbols }: ParsedSong): ChartLine[] {
  const isChord = (symbol: number): boolean =>
    symbols[symbol]?.pieces.some(({ kind }) => kind === "chord") ?? false;
  return [...preamble, ...sections.flatMap(({ lead, lines }) => [...lead, ...lines])].filter(
    ({ segments }) => segments.some(({ symbol }) => isChord(symbol)),
  );
}
