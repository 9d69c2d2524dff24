import { NO_SYMBOL, type ChartLine } from "@/lib/chordpro/lines";
import type { Chart, ChartSymbol } from "../chart";
import { borrowLine, type SungLine } from "./borrowLine";
import { distanceBetween, hasChords, stanzasOf, type Stanza } from "./stanzas";

/** A bare stanza is compared with no more than this many of its kind, key and length. */
const MOST_LENDERS = 8;

function wordsOf({ lines }: Stanza): string {
  return lines.flatMap(({ syllables }) => syllables.map(({ word }) => word)).join(" ");
}

/** The stanza with the same words, or else the nearest in its syllables. One line alone proves no tune. */
function bestLender(bare: Stanza, lenders: Stanza[]): Stanza | undefined {
  const words = wordsOf(bare);
  let best = lenders.find((lender) => wordsOf(lender) === words);
  if (best || bare.lines.length === 1) return best;
  let least = Infinity;
  for (const lender of lenders) {
    const distance = distanceBetween(lender.lines, bare.lines) ?? Infinity;
    if (distance < least) [best, least] = [lender, distance];
  }
  return best;
}

/** Each line of a bare stanza, with the line of an earlier one that it takes its chords from. */
function findLoans(chart: Chart): { from: SungLine; to: SungLine }[] {
  const lenders = new Map<string, Stanza[]>();
  // The tonic that the song has moved to unannounced, as of the last stanza with chords.
  let movedTo: number | undefined;
  return stanzasOf(chart).flatMap((stanza) => {
    const { kind, region, lines } = stanza;
    const chord = lines
      .flatMap(({ segments }) => segments)
      .find(({ symbol }) => symbol !== NO_SYMBOL);
    if (chord) movedTo = chart.symbols[chord.symbol]?.written?.spellingKey?.pitch;
    const shape = `${kind} ${region} ${movedTo} ${lines.length}`;
    const earlier = lenders.get(shape) ?? [];
    if (lines.some(hasChords)) {
      lenders.set(shape, [...earlier, stanza].slice(0, MOST_LENDERS));
      return [];
    }
    const lender = bestLender(stanza, earlier);
    return lender?.lines.map((from, index) => ({ from, to: lines[index] as SungLine })) ?? [];
  });
}

export function canBorrowChords(chart: Chart): boolean {
  return findLoans(chart).length > 0;
}

function borrowedLines(chart: Chart): ChartLine[] {
  const { symbols } = chart;
  // A remark such as "(softly)" belongs to its own verse. A rest is part of the harmony.
  const lends = ({ pieces, text }: ChartSymbol): boolean =>
    pieces.some(({ role }) => role === "chord") || /^\(?N\.?C\b/i.test(text);
  const borrowedAs = (symbol: number): number =>
    lends(symbols[symbol] as ChartSymbol) ? symbols.length + symbol : NO_SYMBOL;
  const lines = [...chart.lines];
  for (const { from, to } of findLoans(chart)) {
    lines[to.index] = {
      ...(lines[to.index] as ChartLine),
      segments: borrowLine(from, to, borrowedAs),
    };
  }
  return lines;
}

function asBorrowed(symbol: ChartSymbol): ChartSymbol {
  return {
    ...symbol,
    uses: 0,
    pieces: symbol.pieces.map((piece) => ({ ...piece, borrowed: true })),
  };
}

/** A chart keeps the same array of lines in every key. */
const known = new WeakMap<ChartLine[], ChartLine[]>();

/**
 * Gives each stanza without chords those of the matching earlier one. They are a second copy of the
 * chart's symbols, and have no place in the text.
 */
export function borrowChords(chart: Chart): Chart {
  const lines = known.get(chart.lines) ?? borrowedLines(chart);
  known.set(chart.lines, lines);
  return { ...chart, lines, symbols: [...chart.symbols, ...chart.symbols.map(asBorrowed)] };
}
