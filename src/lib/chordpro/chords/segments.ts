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

/** Where a token is in the stored text, without its brackets and their padding. */
export function placeOf(line: SourceLine, { text, start, bracketed }: Token): SourcePlace {
  let first = Number(bracketed);
  let last = text.length - 1 - first;
  while (bracketed && first < last && (text[first] === "[" || text[first] === " ")) first++;
  while (bracketed && last > first && (text[last] === "]" || text[last] === " ")) last--;
  const end = offsetAt(line, start + last) + 1;
  return { start: offsetAt(line, start + first), end, aboveWords: false };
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
  for (let index = 0; index <= cuts.length; index++) {
    const cut = index > 0 ? cuts[index - 1] : undefined;
    const symbol = cut?.symbol ?? NO_SYMBOL;
    start = Math.max(start, cut?.end ?? 0);
    const text = line.slice(start, cuts[index]?.start);
    if (symbol === NO_SYMBOL && text === "") continue;
    const source = symbol === NO_SYMBOL ? undefined : cut?.source;
    const segment = { symbol, text, style: 0, source, column: cut?.start ?? start };
    if (styles) splitAtStyles(segment, start, styles).forEach((part) => segments.push(part));
    else segments.push(segment);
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
