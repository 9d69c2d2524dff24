import { NO_SYMBOL, textSegment, type ChartLine, type Segment } from "@/lib/chordpro/lines";
import type { Chart } from "./chart";
import { chordsOverTab, inTabColumns, isFoldedTab, isString, wordsUnderTab } from "./tabs";

/** Some authors put chords and words in a tab block, only to line them up. Such a block stays. */
function folds({ kind, segments }: ChartLine): boolean {
  if (kind !== "tab") return false;
  const written = segments.filter(({ text }) => text.trim() !== "");
  return written.filter(({ text }) => isString(text)).length > written.length / 2;
}

/** Whether a chart has tabs to fold, or folded ones to open. */
export function hasTabs({ lines }: Chart): boolean {
  return lines.some((line) => isFoldedTab(line) || folds(line));
}

function closedUp(segments: Segment[]): Segment[] {
  return segments.map((segment) => ({ ...segment, text: segment.text.replace(/ +/g, " ") }));
}

/** Puts each chord on the word under it, or else on the next one. */
function chordsOnWords(chords: Segment[], words: string): Segment[] {
  const starts = chords.map(({ column = 0 }) => {
    let start = Math.min(column, words.length);
    while (words.charAt(start) === " ") start++;
    return start < words.length ? words.lastIndexOf(" ", start) + 1 : start;
  });
  const lead = words.slice(0, starts[0]).trimStart();
  const placed = chords.map((chord, index) => ({
    ...chord,
    text: words.slice(starts[index], starts[index + 1]),
  }));
  return lead ? [textSegment(lead), ...placed] : placed;
}

function foldLines({ lines, symbols }: Chart): ChartLine[] {
  const folded = [...lines];
  function rewrite(index: number, segments: Segment[], kind: ChartLine["kind"] = "sung"): void {
    folded[index] = { ...(lines[index] as ChartLine), kind, segments: closedUp(segments) };
  }
  const isChord = ({ symbol }: Segment): boolean => !!symbols[symbol]?.chordShapes.length;
  let inRun = false;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as ChartLine;
    if (!folds(line)) {
      inRun &&= line.kind === "gap" || !!chordsOverTab(lines, index + 1)?.segments.some(isChord);
      continue;
    }
    rewrite(index, [], inRun ? "sung" : "tab");
    inRun = true;
    const over = chordsOverTab(lines, index);
    const under = wordsUnderTab(lines, index);
    if (over && under.length > 0) rewrite(index - 1, []);
    else if (over) rewrite(index - 1, over.segments, over.kind);
    const chords = over?.segments.filter(({ symbol }) => symbol !== NO_SYMBOL) ?? [];
    for (const words of under) rewrite(++index, chordsOnWords(chords, inTabColumns(words)));
  }
  return folded;
}

/** A chart keeps the same array of lines in every key. */
const known = new WeakMap<ChartLine[], ChartLine[]>();

/**
 * Folds each run of tabs to one line. The chords over a stave go onto the words under it. A line
 * that is left out stays as an empty one, so that every line keeps its index.
 */
export function foldTabs(chart: Chart): Chart {
  const lines = known.get(chart.lines) ?? foldLines(chart);
  known.set(chart.lines, lines);
  return { ...chart, lines };
}
