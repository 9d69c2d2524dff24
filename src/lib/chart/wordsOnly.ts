import { NO_SYMBOL, type ChartLine, type Segment } from "@/lib/chordpro/lines";
import type { Arrangement, SongSymbol } from "@/lib/chordpro/parsedSong";
import { LETTER } from "@/lib/music/characters";

/** While a line is tidied, these private characters stand for a chord and for a character taken out. */
const CHORD = "\ue000";
const REMOVED = "\ue001";

const REPEAT = /[x×] ?\d+|\d{1,3} ?[x×]/i;
/** What an author types around a chord to make room for it: spaces, dashes and underscores. */
const PADDING = /(?<![ _-])[ _-]*\ue000[ _\-\ue000]*/g;
const VOWEL = /[aeiouy]/;

function isLowercase(character: string): boolean {
  return character !== character.toUpperCase();
}

/** What is left of the padding around a chord, given the characters on either side of it. */
function closeUp(padding: string, before: string, after: string): string {
  const typed = padding.replaceAll(CHORD, "");
  if (before === "" || after === "") return "";
  // "good-[C]will" keeps its hyphen.
  if (typed === "" || typed === "-") return typed;
  if (!typed.includes("-")) return " ";
  // In "we [Asus] - [A]need" the dash links two chords.
  if (/^ +\ue000 *-+ *\ue000/.test(padding)) return " ";
  if (!LETTER.test(before) || !isLowercase(after)) return typed.replace(/[ _]+/g, " ");
  // "con - [E]tain" is one word. A held vowel, as in "Glo - [G]o", keeps a hyphen, and so does
  // "I'm [C]- just", where the dash may stand between two words.
  const doubtful = (before === after && VOWEL.test(after)) || /^ +\ue000/.test(padding);
  return doubtful ? "-" : "";
}

/** A singer needs a repeat count such as "x2", and text that was only flagged as a possible chord. */
function sungText({ pieces, unbracketed }: SongSymbol): string {
  const text = pieces.map((piece) => (piece.kind === "chord" ? "" : piece.text)).join("");
  if (unbracketed) return text;
  const count = REPEAT.exec(text)?.[0];
  return count ? ` ${count} ${CHORD}` : CHORD;
}

function withoutChords({ segments }: ChartLine, symbols: SongSymbol[]): Segment[] {
  const texts = segments.map(({ symbol, text }) => {
    const marked = symbols[symbol];
    return marked ? sungText(marked) + text : text;
  });
  // Each replacement keeps its length, so that the line can be cut into its styles again.
  const tidied = texts
    .join("")
    .replace(/\|+:?|:\|+/g, (bar) => CHORD.repeat(bar.length))
    .replace(PADDING, (padding, at: number, line: string) =>
      closeUp(padding, line.charAt(at - 1), line.charAt(at + padding.length)).padEnd(
        padding.length,
        REMOVED,
      ),
    )
    .replace(/ {2,}/g, (spaces) => " ".padEnd(spaces.length, REMOVED));
  const kept: Segment[] = [];
  let start = 0;
  segments.forEach(({ style }, index) => {
    const end = start + (texts[index] ?? "").length;
    const text = tidied.slice(start, end).replaceAll(REMOVED, "");
    const last = kept.at(-1);
    if (last?.style === style) last.text += text;
    else if (text !== "") kept.push({ symbol: NO_SYMBOL, text, style });
    start = end;
  });
  return kept;
}

function hasWords(segments: Segment[]): boolean {
  return segments.some(({ text }) => LETTER.test(text.replace(REPEAT, "")));
}

/** The line as a singer reads it, or null if it has nothing for them. */
function sungLine(line: ChartLine, symbols: SongSymbol[]): ChartLine | null {
  if (line.kind === "tab" || line.kind === "bars") return null;
  if (line.kind === "key" || line.segments.every(({ symbol }) => symbol === NO_SYMBOL)) return line;
  const segments = withoutChords(line, symbols);
  return hasWords(segments) || line.section ? { ...line, segments } : null;
}

const known = new WeakMap<Arrangement, ChartLine[]>();

/**
 * An arrangement's lyrics, labels and comments. A line that is left out stays as an empty one, so
 * that a line has the same index in every part, and a change of part keeps the player's place.
 */
export function wordsOnly(arrangement: Arrangement): ChartLine[] {
  const found = known.get(arrangement);
  if (found) return found;
  let afterGap = true;
  const lines = arrangement.lines.map((line): ChartLine => {
    const shown = line.kind === "gap" && afterGap ? null : sungLine(line, arrangement.symbols);
    if (shown) afterGap = shown.kind === "gap";
    return shown ?? { ...line, kind: "sung", segments: [] };
  });
  known.set(arrangement, lines);
  return lines;
}
