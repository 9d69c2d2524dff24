import { NO_SYMBOL, type ChartSymbol, type Segment } from "@/lib/chart/chart";
import { faceFor, hasJapanese, type Face } from "./faces";
import type { Measurer } from "./rows";
import { symbolEms, wordsOf } from "./symbols";

/** A segment with its place in the line's text. */
export interface Span {
  symbol: ChartSymbol | null;
  symbolEms: number;
  face: Face;
  start: number;
  end: number;
}

export interface MeasuredLine {
  text: string;
  /** Where `text` ends, but for spaces. */
  wordsEnd: number;
  spans: Span[];
  /** The distance to each offset of `text`, in thousandths of an em. The next line overwrites it. */
  edges: Uint32Array;
}

/** How a line is set: its style bits, whether its symbols stand in it, and the widest symbol that fits. */
export interface Setting {
  style: number;
  inline: boolean;
  widestEms: number;
}

/** Returns the function that measures the lines of one chart. */
export function lineMeasurer(
  symbols: ChartSymbol[],
  measurer: Measurer,
): (segments: Segment[], setting: Setting) => MeasuredLine {
  const ems = symbols.map((symbol) => symbolEms(symbol, measurer));
  let edges = new Uint32Array(256);

  return (segments, { style, inline, widestEms }) => {
    let text = "";
    for (let index = 0; index < segments.length; index++) text += (segments[index] as Segment).text;
    if (edges.length <= text.length) edges = new Uint32Array(text.length * 2);
    const japanese = hasJapanese(text);
    const spans: Span[] = [];
    const distances = edges;
    let face = faceFor(style, japanese);
    let widths = measurer(face);
    let faceStyle = 0;
    let offset = 0;
    let distance = 0;

    for (let index = 0; index < segments.length; index++) {
      const segment = segments[index] as Segment;
      if (segment.style !== faceStyle) {
        faceStyle = segment.style;
        face = faceFor(style | faceStyle, japanese);
        widths = measurer(face);
      }
      const start = offset;
      const end = start + segment.text.length;
      while (offset < end) {
        distance += widths[text.charCodeAt(offset)] as number;
        distances[++offset] = distance;
      }
      if (segment.symbol === NO_SYMBOL) {
        spans.push({ symbol: null, symbolEms: 0, face, start, end });
        continue;
      }
      const symbol = symbols[segment.symbol] as ChartSymbol;
      const whole = ems[segment.symbol] as number;
      if (whole <= widestEms) spans.push({ symbol, symbolEms: whole, face, start, end: start });
      else {
        for (const word of wordsOf(symbol)) {
          spans.push({
            symbol: word,
            symbolEms: symbolEms(word, measurer),
            face,
            start,
            end: start,
          });
        }
      }
      if (!inline && spans.length > 0) (spans[spans.length - 1] as Span).end = end;
      else if (end > start) spans.push({ symbol: null, symbolEms: 0, face, start, end });
    }
    return { text, wordsEnd: text.trimEnd().length, spans, edges: distances };
  };
}
