import type { Chart, ChartSymbol } from "@/lib/chart/chart";
import type { ChartLine } from "@/lib/chordpro/lines";
import type { PlayedSection } from "@/lib/chordpro/parsedSong";
import { readChord } from "@/lib/music/chordGrammar";

const SECTION_NAMES = { chorus: "Chorus", verse: "Verse", bridge: "Bridge" };

/** Text that is not drawn as a chord gets ChordPro's annotation star where it could pass for one. */
function starChordlike(text: string): string {
  return text.replace(/[^\s|]+/g, (word) =>
    /^[A-Z]/.test(word) && readChord(word) ? `*${word}` : word,
  );
}

function writeSymbol({ text, pieces, unbracketed }: ChartSymbol): string {
  if (unbracketed) return text;
  const chordless = pieces.every(({ role }) => role === "mark" || role === "untransposed");
  return `[${chordless ? starChordlike(text) : text}]`;
}

/** One string for a line, and one for each string of a tab. */
export function writeLine(
  { kind, segments, section }: ChartLine,
  symbols: ChartSymbol[],
): string[] {
  if (kind === "tab") {
    return segments.map(({ text }) =>
      text.replace(/\[([^[\]]*)\]/g, (_, inner: string) => `[${starChordlike(inner)}]`),
    );
  }
  if (kind === "sung" && segments.length === 0) return [];
  const parts = segments.map(({ symbol, text }) => {
    const drawn = symbols[symbol];
    if (!drawn) return text;
    return kind === "key" ? `Key: ${drawn.text}` : writeSymbol(drawn) + text;
  });
  return [`${section ? SECTION_NAMES[section] : ""} ${parts.join("")}`.trim()];
}

function isFlagged({ kind, segments }: ChartLine, { symbols, shifted }: Chart): boolean {
  if (kind === "tab") return shifted;
  return segments.some(({ symbol }) =>
    symbols[symbol]?.pieces.some(({ role }) => role === "untransposed"),
  );
}

/** The author's label, or the English name of one that the app supplies, as for `{soc}`. */
function labelOf({ label, firstLine }: PlayedSection, { lines, symbols }: Chart): string {
  const first = lines.slice(firstLine, firstLine + 2).find(({ kind }) => kind !== "key");
  return label || (first?.section ? writeLine(first, symbols).join("") : "");
}

/** Each line that the stage shows, unwrapped, with its chords in brackets. */
export function chartText(chart: Chart): {
  lines: string[];
  flagged: number[];
  sections: string[];
} {
  const written = chart.lines.flatMap((line) =>
    writeLine(line, chart.symbols).map((text) => ({ text, flagged: isFlagged(line, chart) })),
  );
  return {
    lines: written.map(({ text }) => text),
    flagged: written.flatMap(({ flagged }, index) => (flagged ? [index] : [])),
    sections: chart.sections.map((section) => labelOf(section, chart)),
  };
}
