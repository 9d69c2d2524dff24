import type { ChartSymbol } from "@/lib/chart/chart";
import type { Segment } from "@/lib/chordpro/lines";
import type { WrappedLine } from "./rows";
import type { RowStyle } from "./rowStyle";

function haveSamePieces(one: ChartSymbol | undefined, other: ChartSymbol | undefined): boolean {
  if (!one || !other) return one === other;
  return (
    one.text === other.text &&
    one.pieces.length === other.pieces.length &&
    one.pieces.every(({ role }, index) => role === other.pieces[index]?.role)
  );
}

/** Whether a line with the same words as an earlier one, perhaps of another chart, is drawn as that one is. */
export function looksTheSame(
  earlier: WrappedLine,
  { kind, inChorus }: RowStyle,
  segments: Segment[],
  symbols: ChartSymbol[],
): boolean {
  return (
    earlier.kind === kind &&
    earlier.inChorus === inChorus &&
    earlier.segments.length === segments.length &&
    earlier.segments.every((old, index) => {
      const { symbol, text, style } = segments[index] as Segment;
      // Within one chart a likeness is not enough: after a key change, the number 1 is another chord.
      const sameSymbol =
        earlier.symbols === symbols
          ? old.symbol === symbol
          : haveSamePieces(earlier.symbols[old.symbol], symbols[symbol]);
      return sameSymbol && old.text === text && old.style === style;
    })
  );
}
