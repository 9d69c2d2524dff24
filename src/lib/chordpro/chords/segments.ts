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

export function placeOf(
  line: SourceLine,
  { text, start, end, bracketed }: Token,
  aboveWords: boolean,
): SourcePlace {
  let [from, to] = [0, text.length - 1];
  while (bracketed && (text[from] === "[" || text[from] === " ")) from++;
  while (bracketed && to > from && (text[to] === "]" || text[to] === " ")) to--;
  return {
    start: offsetAt(line, start + from),
    end: offsetAt(line, end - text.length + to) + 1,
    aboveWords,
  };
}

/** Adds the text from `start` to `end` to the cut before it, and splits it where its style changes. */
function addText(
  segments: Segment[],
  { text, styles }: SourceLine,
  start: number,
  end: number,
  cut: Cut | null,
): void {
  let from = start;
  let to = styles ? Math.min(start + 1, end) : end;
  const skipSameStyle = (): void => {
    while (to < end && styles?.[to] === styles?.[from]) to++;
  };
  if (styles) skipSameStyle();
  const style = styles?.[from] ?? 0;
  if (cut && cut.symbol !== NO_SYMBOL)
    segments.push({ symbol: cut.symbol, text: text.slice(from, to), style, source: cut.source });
  else if (to > from) segments.push({ symbol: NO_SYMBOL, text: text.slice(from, to), style });
  while (to < end) {
    from = to++;
    skipSameStyle();
    segments.push({ symbol: NO_SYMBOL, text: text.slice(from, to), style: styles?.[from] ?? 0 });
  }
}

/** Splits a line, without its indent, at its cuts. These are in order and do not overlap. */
export function splitAtCuts(line: SourceLine, cuts: Cut[]): Segment[] {
  const segments: Segment[] = [];
  let start = indentOf(line.text);
  let open: Cut | null = null;
  for (const cut of cuts) {
    addText(segments, line, start, Math.max(start, cut.start), open);
    start = Math.max(start, cut.end);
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
