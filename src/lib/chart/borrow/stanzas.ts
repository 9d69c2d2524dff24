import { NO_SYMBOL, textOf } from "@/lib/chordpro/lines";
import type { SectionRole } from "@/lib/chordpro/parsedSong";
import type { Chart } from "../chart";
import type { SungLine } from "./borrowLine";
import { looksEnglish, syllablesOf } from "./syllables";

/** Lines of words that stand together. */
export interface Stanza {
  kind: SectionRole;
  /** How many key changes come before it. */
  region: number;
  lines: SungLine[];
}

/** In characters. A longer line is prose. */
const LONGEST_LINE = 200;
/** A line with this many more chords than syllables is played, and its words are a remark. */
const MOST_UNSUNG_CHORDS = 6;
/** How far the counts of syllables may differ, as a share: in any one line, and on average. */
const MOST_UNEVEN = { line: 0.45, stanza: 0.2 };

export function hasChords({ segments }: SungLine): boolean {
  return segments.some(({ symbol }) => symbol !== NO_SYMBOL);
}

export function stanzasOf({ lines, sections }: Chart): Stanza[] {
  const english = lines.some(
    ({ kind, segments }) => kind === "sung" && looksEnglish(textOf(segments)),
  );
  const kinds = new Map(sections.map(({ firstLine, kind }) => [firstLine, kind]));
  const stanzas: Stanza[] = [];
  let open: Stanza = { kind: "other", region: 0, lines: [] };
  lines.forEach(({ kind, segments }, index) => {
    if (kind === "gap" || kind === "key" || kinds.has(index)) {
      const region = open.region + (kind === "key" ? 1 : 0);
      open = { kind: kinds.get(index) ?? open.kind, region, lines: [] };
    }
    const text = kind === "sung" ? textOf(segments) : "";
    const syllables = text.length <= LONGEST_LINE ? syllablesOf(text, english) : [];
    if (syllables.length === 0 || segments.length > syllables.length + MOST_UNSUNG_CHORDS) return;
    if (open.lines.push({ index, segments, syllables }) === 1) stanzas.push(open);
  });
  return stanzas;
}

/** How far two stanzas are from one tune: 0 for the same count of syllables in each line. Null if they do not match. */
export function distanceBetween(one: SungLine[], other: SungLine[]): number | null {
  if (one.length !== other.length) return null;
  const shares = one.map(({ syllables: { length } }, index) => {
    const otherLength = (other[index] as SungLine).syllables.length;
    return Math.abs(length - otherLength) / Math.max(length, otherLength);
  });
  const mean = shares.reduce((sum, share) => sum + share, 0) / shares.length;
  return mean <= MOST_UNEVEN.stanza && shares.every((share) => share <= MOST_UNEVEN.line)
    ? mean
    : null;
}
