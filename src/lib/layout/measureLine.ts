import { type ChartSymbol } from "@/lib/chart/chart";
import { NO_SYMBOL, type Segment } from "@/lib/chordpro/lines";
import { crown, makeRoom, textCell, toPixels, type MeasuredLine, type Type } from "./cells";
import { faceFor, hasJapanese } from "./faces";
import type { Cell, Measurer } from "./rows";
import { symbolWidth, wordsOf } from "./symbols";

/** Returns the function that measures the lines of one chart. */
export function lineMeasurer(
  symbols: ChartSymbol[],
  measurer: Measurer,
): (segments: Segment[], type: Type) => MeasuredLine {
  const symbolWidths = symbols.map((symbol) => symbolWidth(symbol, measurer));
  let scratch = new Uint32Array(256);

  /** Adds a symbol that stands in the line, or is too wide for a row and wraps, before its text. */
  function addApart(
    cells: Cell[],
    cell: Cell,
    symbol: ChartSymbol,
    fits: boolean,
    type: Type,
  ): void {
    const words = fits ? [symbol] : wordsOf(symbol);
    words.forEach((word, index) => {
      const overText = !type.inline && index === words.length - 1;
      const under = overText ? cell : textCell("", cell.start, cell.face, 0);
      crown(under, word, toPixels(symbolWidth(word, measurer), type.size), type);
      cells.push(under);
    });
    if (cell.text !== "" && !cell.symbol) cells.push(cell);
  }

  return (segments, type) => {
    const { size, style, inline, symbolGap } = type;
    const widest = type.room - type.hyphenWidth;
    let text = "";
    for (let index = 0; index < segments.length; index++) text += (segments[index] as Segment).text;
    if (scratch.length <= text.length) scratch = new Uint32Array(text.length * 2);
    const edges = scratch;
    const japanese = hasJapanese(text);
    const cells: Cell[] = [];
    let face = faceFor(style, japanese);
    let widths = measurer(face);
    let faceStyle = 0;
    let offset = 0;
    let distance = 0;

    for (let index = 0; index < segments.length; index++) {
      const { symbol, text: own, style: ownStyle } = segments[index] as Segment;
      if (ownStyle !== faceStyle) {
        faceStyle = ownStyle;
        face = faceFor(style | ownStyle, japanese);
        widths = measurer(face);
      }
      const start = offset;
      const end = start + own.length;
      const before = distance;
      while (offset < end) {
        distance += widths[text.charCodeAt(offset)] as number;
        edges[++offset] = distance;
      }
      const cell = textCell(own, start, face, toPixels(distance - before, size));
      if (symbol !== NO_SYMBOL) {
        const width = toPixels(symbolWidths[symbol] as number, size);
        if (inline || width > widest) {
          addApart(cells, cell, symbols[symbol] as ChartSymbol, width <= widest, type);
          continue;
        }
        crown(cell, symbols[symbol] as ChartSymbol, width, type);
      }
      cells.push(cell);
    }

    for (let index = 1; index < cells.length; index++) {
      const cell = cells[index - 1] as Cell;
      if (cell.symbol && cell.symbolWidth + symbolGap > cell.textWidth) {
        makeRoom(cell, cells[index] as Cell, text, type);
      }
    }
    return { text, wordsEnd: text.trimEnd().length, cells, edges };
  };
}
