import type { ChartLine, SourcePlace } from "@/lib/chordpro/lines";

/** The new text of each symbol that changes, by where it starts in the song's text. */
export type NewSymbols = ReadonlyMap<number, string>;

interface Replacement {
  start: number;
  end: number;
  text: string;
}

const FULL_WIDTH = /[！-～\u3000]/g;
const SPACES_HERE = /[ \u00a0\u3000]*/y;
const REST_OF_LINE = /[^\r\n]*/y;
/** In a double-spaced chart, an empty line lies between a row of chords and its words. */
const REST_AND_WORDS = /[^\r\n]*\s*[^\r\n]*/y;
const CLOSER_HERE = /[\])]?/y;

function matchAt(pattern: RegExp, text: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0] ?? "";
}

function columnsOf(chords: string): number {
  return chords.length + (chords.match(FULL_WIDTH)?.length ?? 0);
}

/**
 * Replaces a chord in a row above words, taking or giving spaces so that the next keeps its column.
 * Null if there is no room, as for Cmaj7 in place of the C of "C  D".
 */
function replaceInRow(body: string, place: SourcePlace, text: string): Replacement | null {
  const closer = matchAt(CLOSER_HERE, body, place.end);
  const end =
    place.end + closer.length + matchAt(SPACES_HERE, body, place.end + closer.length).length;
  if (matchAt(REST_OF_LINE, body, end) === "") return { ...place, text };
  const spaces = columnsOf(body.slice(place.start, end)) - columnsOf(text + closer);
  const touched = end === place.end + closer.length;
  if (spaces < (touched ? 0 : 1)) return null;
  return { start: place.start, end, text: text + closer + " ".repeat(spaces) };
}

/** Turns a row of chords and its words into one line with the chords in brackets. */
function bracketRow(body: string, line: ChartLine, at: number, symbols: NewSymbols): Replacement {
  const start = Math.max(body.lastIndexOf("\n", at), body.lastIndexOf("\r", at)) + 1;
  const parts = line.segments.map(({ source, text }) =>
    source ? `[${symbols.get(source.start) ?? body.slice(source.start, source.end)}]${text}` : text,
  );
  const typed = matchAt(REST_AND_WORDS, body, at);
  // The words may follow a label on their line, as in "Ref.: Hol mich über".
  const label = typed
    .split(/[\r\n]/)
    .at(-1)
    ?.slice(0, line.segments[0]?.column)
    .trimStart();
  return { start, end: at + typed.length, text: label + parts.join("") };
}

function replaceInLine(
  body: string,
  line: ChartLine,
  symbols: NewSymbols,
  bracketed: boolean,
): Replacement[] {
  const changes = line.segments.flatMap(({ source }) => {
    const text = source && symbols.get(source.start);
    return source && text !== undefined ? [{ source, text }] : [];
  });
  const row = changes.find(({ source }) => source.aboveWords)?.source;
  const replacements = changes.map(({ source, text }) => {
    if (source.aboveWords) return bracketed ? null : replaceInRow(body, source, text);
    const needsBrackets = bracketed && body.charAt(source.start - 1) !== "[";
    return { ...source, text: needsBrackets ? `[${text}]` : text };
  });
  if (row && replacements.includes(null)) return [bracketRow(body, line, row.start, symbols)];
  return replacements.filter((replacement) => replacement !== null);
}

/**
 * The song's text with some symbols replaced. `bracketed` also puts them in brackets, for a chord
 * that would otherwise be read as a word, such as a lone "A".
 */
export function rewriteSymbols(
  body: string,
  lines: ChartLine[],
  symbols: NewSymbols,
  bracketed: boolean,
): string {
  const replacements = lines
    .flatMap((line) => replaceInLine(body, line, symbols, bracketed))
    .sort((one, other) => one.start - other.start);
  let rewritten = "";
  let copied = 0;
  for (const { start, end, text } of replacements) {
    // A repeated section names the same places again.
    if (start < copied) continue;
    rewritten += body.slice(copied, start) + text;
    copied = end;
  }
  return rewritten + body.slice(copied);
}
