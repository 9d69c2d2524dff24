import { NO_SYMBOL, textOf, type ChartLine } from "@/lib/chordpro/lines";

const STRING_LINE = /--.*?[-|]|\|-\d+-/;
/** So many verses may stand under one stave. */
const MOST_WORD_LINES = 4;

/** Whether a line of a tab is a string, and not words or chord names. */
export function isString(text: string | undefined): boolean {
  return text !== undefined && STRING_LINE.test(text);
}

/** A folded tab keeps its place in the chart, and has no strings. */
export function isFoldedTab({ kind, segments }: ChartLine): boolean {
  return kind === "tab" && segments.length === 0;
}

/** The row of chords that is typed just above the tab at `index`, each over its beat. */
export function chordsOverTab(lines: ChartLine[], index: number): ChartLine | null {
  const tab = lines[index];
  if (tab?.kind !== "tab" || isFoldedTab(tab)) return null;
  const above = lines[index - 1];
  if (above?.kind !== "sung" && above?.kind !== "bars") return null;
  const chords = above.segments.filter(({ symbol }) => symbol !== NO_SYMBOL);
  const inColumns = chords.length > 0 && chords.every(({ column }) => column !== undefined);
  const wordless = above.kind === "bars" || textOf(above.segments).trim() === "";
  return inColumns && wordless && above.sourceLine === tab.sourceLine - 1 ? above : null;
}

/** Words are lined up with the bars if they are indented or spaced out: "  Time    it needs  time". */
function isLinedUp({ kind, segments }: ChartLine): boolean {
  const [words, more] = segments;
  if (kind !== "sung" || !words || more || words.symbol !== NO_SYMBOL) return false;
  return (words.column ?? 0) > 0 || words.text.includes("   ");
}

/** The lines of words that are typed just under the tab at `index`, each word under its beat. */
export function wordsUnderTab(lines: ChartLine[], index: number): ChartLine[] {
  const { sourceLine, segments } = lines[index] as ChartLine;
  const below = lines.slice(index + 1, index + 1 + MOST_WORD_LINES);
  const end = below.findIndex(
    (line, place) => line.sourceLine !== sourceLine + segments.length + place || !isLinedUp(line),
  );
  return end < 0 ? below : below.slice(0, end);
}

/** A line of words with its indent put back, so that its columns are the tab's. */
export function inTabColumns({ segments }: ChartLine): string {
  return " ".repeat(segments[0]?.column ?? 0) + textOf(segments);
}
