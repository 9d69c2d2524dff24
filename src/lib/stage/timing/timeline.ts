import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { textOf, type ChartLine } from "@/lib/chordpro/lines";
import type { ParsedSong, PlayedSection, Section } from "@/lib/chordpro/parsedSong";
import { LETTER } from "@/lib/music/characters";

/** A line of this many characters has a weight of 1, and an empty one `LEAST_WEIGHT`. */
const USUAL_CHARACTERS = 30;
const LEAST_WEIGHT = 0.75;
/** How likely a solo is at each kind of place. */
const SOLO_ODDS = { inStanza: 0.4, afterStanza: 1, wordless: 8 };

/** A stretch of a song's time: one line that is played, or the rest between two sections. */
export interface Span {
  /** An index into `Chart.lines`, or null for a rest. */
  line: number | null;
  hasWords: boolean;
  /** How long it is likely to last, in usual lines. */
  weight: number;
  soloOdds: number;
}

/** One playing of a section. Its lines are the spans from `first` up to `rest`, its closing rest. */
export interface SectionSpans {
  section: PlayedSection;
  first: number;
  rest: number;
}

/**
 * A song in playing order, cut into spans. The first is the lead-in and the last the lead-out. A
 * place in the song is an index into them, so that 3.5 is the middle of the fourth.
 */
export interface Timeline {
  spans: Span[];
  played: SectionSpans[];
  /** Each section once, as the text has them. */
  written: Section[];
}

function restSpan(soloOdds: number): Span {
  return { line: null, hasWords: false, weight: 0, soloOdds };
}

function wordlessSpan(line: number): Span {
  return { line, hasWords: false, weight: 1, soloOdds: SOLO_ODDS.wordless };
}

function spansOf(lines: ChartLine[], first: number, end: number): Span[] {
  const spans = lines.slice(first, end).flatMap(({ kind, segments }, index): Span[] => {
    const line = first + index;
    if (kind !== "sung" && kind !== "bars" && kind !== "tab") return [];
    const words = textOf(segments).trim();
    if (kind !== "sung" || !LETTER.test(words)) return [wordlessSpan(line)];
    const weight = LEAST_WEIGHT + ((1 - LEAST_WEIGHT) * words.length) / USUAL_CHARACTERS;
    const endsStanza = line + 2 < end && lines[line + 1]?.kind === "gap";
    return [
      {
        line,
        hasWords: true,
        weight,
        soloOdds: SOLO_ODDS[endsStanza ? "afterStanza" : "inStanza"],
      },
    ];
  });
  // A bare label, such as "Solo", is played too.
  return spans.length > 0 ? spans : [wordlessSpan(first)];
}

/** It is made from the song and not from a chart, so that it is the same for every part. */
export function timelineOf(parsed: ParsedSong, order: string[] | null): Timeline {
  const { lines, sections } = arrangeSong(parsed, order);
  const spans = [restSpan(0)];
  const played = sections.map((section, index): SectionSpans => {
    const next = sections[index + 1];
    const first = spans.length;
    for (const span of spansOf(lines, section.firstLine, next?.firstLine ?? lines.length)) {
      spans.push(span);
    }
    return { section, first, rest: spans.push(restSpan(next ? SOLO_ODDS.afterStanza : 0)) - 1 };
  });
  spans.push(restSpan(SOLO_ODDS.afterStanza));
  return { spans, played, written: parsed.sections };
}

/** Visits each span between two places, with the share of it that lies between them. */
export function eachBetween(
  from: number,
  to: number,
  visit: (index: number, share: number) => void,
): void {
  for (let index = Math.floor(from); index < to; index++) {
    visit(index, Math.min(to, index + 1) - Math.max(from, index));
  }
}

/** Adds up a value for each span, such as its length, between two places. */
export function sumBetween(values: number[], from: number, to = values.length): number {
  let sum = 0;
  eachBetween(from, to, (index, share) => (sum += share * (values[index] ?? 0)));
  return sum;
}
