import { NO_SYMBOL, textOf, type Segment } from "@/lib/chordpro/lines";
import { placeBySyllable } from "./placeBySyllable";
import type { Syllable } from "./syllables";

/** A sung line, with its index into `Chart.lines`. */
export interface SungLine {
  index: number;
  segments: Segment[];
  syllables: Syllable[];
}

interface PlacedSymbol {
  symbol: number;
  offset: number;
}

const LETTER = /\p{L}/u;

/** Each symbol of a line, with the index of its syllable. One between words goes with the next, or past the last. */
export function symbolsBySyllable({
  segments,
  syllables,
}: SungLine): { symbol: number; syllable: number }[] {
  const line = textOf(segments);
  let offset = 0;
  let next = 0;
  return segments.flatMap(({ symbol, text }) => {
    while ((syllables[next]?.start ?? Infinity) <= offset) next++;
    const syllable = LETTER.test(line.charAt(offset)) ? Math.max(0, next - 1) : next;
    offset += text.length;
    return symbol === NO_SYMBOL ? [] : [{ symbol, syllable }];
  });
}

/** Parts a line's segments at each of the symbols, which are in order. */
function withSymbols(segments: Segment[], symbols: PlacedSymbol[]): Segment[] {
  let start = 0;
  return segments.flatMap(({ text, style }, index) => {
    const from = start;
    start += text.length;
    const isLast = index === segments.length - 1;
    const own = symbols.filter(({ offset }) => offset >= from && (offset < start || isLast));
    return [{ symbol: NO_SYMBOL, offset: from }, ...own]
      .map(({ symbol, offset }, place) => ({
        symbol,
        text: text.slice(offset - from, (own[place]?.offset ?? start) - from),
        style,
      }))
      .filter((part) => part.symbol !== NO_SYMBOL || part.text !== "");
  });
}

/** A bare line with the symbols of another. `borrowedAs` gives the symbol to draw for each, or none. */
export function borrowLine(
  from: SungLine,
  to: SungLine,
  borrowedAs: (symbol: number) => number,
): Segment[] {
  const chords = symbolsBySyllable(from).filter(({ symbol }) => borrowedAs(symbol) !== NO_SYMBOL);
  const sources = [...new Set(chords.map(({ syllable }) => syllable))].filter(
    (syllable) => syllable < from.syllables.length,
  );
  const targets = placeBySyllable(from.syllables, sources, to.syllables);
  const { length } = textOf(to.segments);
  const placed = chords.map(({ symbol, syllable }) => ({
    symbol: borrowedAs(symbol),
    offset: to.syllables[targets[sources.indexOf(syllable)] ?? -1]?.start ?? length,
  }));
  return withSymbols(to.segments, placed);
}
