import type { ChartSymbol } from "@/lib/chart/chart";
import type { Segment } from "@/lib/chordpro/lines";
import { textCell } from "./measureLine";
import { toPixels } from "./measurer";
import type { LinePart } from "./rows";
import type { RowStyle } from "./rowStyle";
import { symbolWidth } from "./symbols";
import type { TabPart } from "./wrapTab";

/** A chord, or a word between the chords, and the column of the tab that it stands over. */
export interface TabChord {
  segment: number;
  symbol: ChartSymbol;
  column: number;
}

export function tabChordsOf(segments: Segment[], symbols: ChartSymbol[]): TabChord[] {
  return segments.flatMap(({ symbol: index, text, source, column = 0 }, segment) => {
    const symbol = symbols[index];
    const textColumn = column + (source ? source.end - source.start : 0);
    const marks = Array.from(text.matchAll(/\S+/g), ({ 0: word, index: at }): TabChord => ({
      segment,
      symbol: { text: word, pieces: [{ role: "mark", text: word }], chordShapes: [], uses: 0 },
      column: textColumn + at,
    }));
    return symbol ? [{ segment, symbol, column }, ...marks] : marks;
  });
}

/** Sets chords over their columns of one piece of a tab, as nearly as their widths allow. */
export function chordsOverPiece(chords: TabChord[], piece: TabPart, style: RowStyle): LinePart {
  const { measurer, room, leastSymbolGap } = style;
  const widths = chords.map(({ symbol }) => toPixels(symbolWidth(symbol, measurer), style.size));
  let needed = widths.reduce((sum, width) => sum + width + leastSymbolGap, 0);
  const scale = Math.min(1, room / needed);
  let free = 0;
  const lefts = chords.map(({ column }, index) => {
    const left = Math.floor(Math.max(free, Math.min(piece.leftOf(column), room - needed * scale)));
    const taken = (widths[index] as number) + leastSymbolGap;
    free = left + taken * scale;
    needed -= taken;
    return left;
  });
  const cells = chords.map(({ segment, symbol }, index) => {
    const own = Math.floor((widths[index] as number) * scale);
    const [left = 0, next = left + own] = lefts.slice(index, index + 2);
    const symbolSize = Math.max(1, Math.floor(style.size * scale));
    return {
      ...textCell(segment, "", 0, "regular", 0),
      symbol,
      symbolSize,
      symbolWidth: own,
      width: next - left,
    };
  });
  return { cells, indent: lefts[0] ?? 0, offset: piece.offset - 0.5 };
}
