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

export function placeOf(line: SourceLine, { text, start, bracketed }: Token): SourcePlace {
  let first = 0;
  let last = text.length - 1;
  if (bracketed) {
    do first++;
    while (text[first] === "[" || text[first] === " ");
    do last--;
    while (last > first && (text[last] === "]" || text[last] === " "));
  }
  return {
    start: offsetAt(line, start + first),
    end: offsetAt(line, start + last) + 1,
    aboveWords: false,
  };
}

/** Adds the text from `start` to `end` to the cut before it, and splits it where its style changes. */
function addText(
  segments: Segment[],
  line: SourceLine,
  start: number,
  end: number,
  cut: Cut | null,
): void {
  const { styles } = line;
  let from = start;
  do {
    const style = styles?.[from] ?? 0;
    let to = styles ? from : end;
    while (to < end && (styles?.[to] ?? 0) === style) to++;
    const text = line.text.slice(from, to);
    if (cut && from === start && cut.symbol !== NO_SYMBOL)
      segments.push({ symbol: cut.symbol, text, style, source: cut.source });
    else if (text !== "") segments.push({ symbol: NO_SYMBOL, text, style });
    from = to;
  } while (from < end);
}

/** Splits a line, without its indent, at its cuts. These are in order and do not overlap. */
export function splitAtCuts(line: SourceLine, cuts: Cut[]): Segment[] {
  const segments: Segment[] = [];
  let start = indentOf(line.text);
  let open: Cut | null = null;
  for (let index = 0; index < cuts.length; index++) {
    const cut = cuts[index] as Cut;
    addText(segments, line, start, cut.start > start ? cut.start : start, open);
    if (cut.end > start) start = cut.end;
    open = cut;
  }
  addText(segments, line, start, line.text.length, open);
  return segments;
}

/**
 * Puts a chord that stands just before a word's space on that word: "my[Am] heart" is "my [Am]heart".
 * With a space on both sides it stays a beat ahead of the word, unless the author always `spaces` so.
 */
export function moveOntoWords(segments: Segment[], spaces: boolean): Segment[] {
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index] as Segment;
    if (
      segment.symbol === NO_SYMBOL ||
      segment.text[0] !== " " ||
      !LETTER.test(segment.text.charAt(1))
    )
      continue;
    const before = segments[index - 1];
    const touches = before !== undefined && before.text !== "" && !before.text.endsWith(" ");
    if (touches) before.text += " ";
    if (touches || (spaces && before?.text !== "")) segment.text = segment.text.slice(1);
  }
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
