import { LETTER } from "@/lib/music/characters";
import type { Token } from "../classify/tokens";
import { NO_SYMBOL, type Segment, type SourcePlace } from "../lines";
import { indentOf, offsetAt, type SourceLine } from "../text/sourceLine";

/** A symbol in a line's text. The text from `start` to `end` gives way to it. */
export interface Cut {
  start: number;
  end: number;
  symbol: number;
  source: SourcePlace;
}

/** Where the columns of a line from `start` up to `end` are in the stored text. */
function placeBetween(line: SourceLine, start: number, end: number): SourcePlace {
  const first = offsetAt(line, start);
  const after = line.offsets ? offsetAt(line, end - 1) + 1 : first + end - start;
  return { start: first, end: after, aboveWords: false };
}

export function placeOf(line: SourceLine, { text, start, end, bracketed }: Token): SourcePlace {
  if (!bracketed) return placeBetween(line, start, end);
  let first = 1;
  let last = text.length - 2;
  if (last > first) {
    while (text[first] === "[" || text[first] === " ") first++;
    while (last > first && (text[last] === "]" || text[last] === " ")) last--;
  }
  return placeBetween(line, start + first, start + last + 1);
}

/** Parts a segment, whose text starts at `start` in its line, wherever the style changes. */
function splitAtStyles(segment: Segment, start: number, styles: number[]): Segment[] {
  const parts = [{ ...segment, text: "", style: styles[start] ?? 0 }];
  for (let at = 0; at < segment.text.length; at++) {
    const style = styles[start + at] ?? 0;
    if (style !== parts.at(-1)?.style) parts.push({ symbol: NO_SYMBOL, text: "", style });
    (parts.at(-1) as Segment).text += segment.text.charAt(at);
  }
  return parts;
}

/** Splits a line, without its indent, at its cuts. These are in order and do not overlap. */
export function splitAtCuts({ text: line, styles }: SourceLine, cuts: Cut[]): Segment[] {
  const segments: Segment[] = [];
  let start = indentOf(line);
  let column = start;
  let symbol = NO_SYMBOL;
  let source: SourcePlace | undefined;
  for (let index = 0; index <= cuts.length; index++) {
    const next = index < cuts.length ? cuts[index] : undefined;
    const text = line.slice(start, next?.start);
    if (symbol !== NO_SYMBOL || text !== "") {
      const segment = {
        symbol,
        text,
        style: 0,
        source: symbol === NO_SYMBOL ? undefined : source,
        column,
      };
      if (styles) splitAtStyles(segment, start, styles).forEach((part) => segments.push(part));
      else segments.push(segment);
    }
    if (!next) break;
    ({ symbol, source, start: column } = next);
    if (next.end > start) start = next.end;
  }
  return segments;
}

/**
 * Puts a chord that stands just before a word's space on that word: "my[Am] heart" is "my [Am]heart".
 * With a space on both sides it stays a beat ahead of the word, unless the author always `spaces` so.
 */
export function moveOntoWords(segments: Segment[], spaces: boolean): Segment[] {
  segments.forEach((segment, index) => {
    const { text } = segment;
    if (text.length < 2 || text[0] !== " " || segment.symbol === NO_SYMBOL) return;
    if (!LETTER.test(text.charAt(1))) return;
    const before = index > 0 ? segments[index - 1] : undefined;
    const touches = before !== undefined && before.text !== "" && !before.text.endsWith(" ");
    if (touches) before.text += " ";
    if (touches || (spaces && before?.text !== "")) segment.text = text.slice(1);
  });
  return segments;
}

/** Chords that follow the last word keep their order, and lose the spaces that lined them up. */
export function closeUpEnding(segments: Segment[]): Segment[] {
  for (let index = segments.length - 1; index >= 0; index--) {
    const segment = segments[index] as Segment;
    const words = segment.text.trimEnd();
    if (words !== segment.text) segment.text = `${words} `;
    if (LETTER.test(words)) break;
  }
  return segments;
}
