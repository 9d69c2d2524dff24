import type { ChartLine } from "./lines";
import type { ParsedSong, SongSymbol } from "./parsedSong";

function typedText(symbol: SongSymbol | undefined): string {
  const pieces = symbol?.pieces ?? [];
  return pieces.map((piece) => (piece.kind === "chord" ? "" : piece.text)).join("");
}

/** The lines outside tabs that a shift marks as not transposed, each with its place in the stored text. */
export function flaggedLines(song: ParsedSong): { line: number; text: string }[] {
  const { symbols, preamble, sections, postscript } = song;
  const flags = symbols.map(({ pieces }) => pieces.some(({ kind }) => kind === "untransposed"));
  if (!flags.includes(true)) return [];
  const wordsOf = ({ segments }: ChartLine): string =>
    segments.map(({ symbol, text }) => typedText(symbols[symbol]) + text).join("");
  return [...preamble, ...sections.flatMap(({ lead, lines }) => lead.concat(lines)), ...postscript]
    .filter(({ segments }) => segments.some(({ symbol }) => flags[symbol]))
    .map((line) => ({ line: line.sourceLine, text: wordsOf(line).trim() }));
}
