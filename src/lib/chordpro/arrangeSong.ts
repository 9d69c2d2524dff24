import { isSameKey, shiftKey, type Key } from "@/lib/music/key";
import { NO_SYMBOL, type ChartLine } from "./lines";
import type { KeyRegion, ParsedSong, Section, SongSymbol } from "./parsedSong";
import { findSections } from "./structure/sectionIds";

/** One playing of a section. Its lines run from `firstLine` up to the next one's. */
export interface PlayedSection extends Pick<
  Section,
  "id" | "kind" | "label" | "number" | "opening"
> {
  firstLine: number;
}

/** A song's sections, written out in playing order. */
export interface Arrangement {
  lines: ChartLine[];
  /** The parsed song's symbols, then those of repeats in other keys. `uses` counts this order. */
  symbols: SongSymbol[];
  sections: PlayedSection[];
  /** The ids in the order whose section is no longer in the text. */
  missing: string[];
  leftOut: Section[];
}

/** Repeats may add this many characters to a song. After that only their labels show. */
const MAX_REPEATED_SIZE = 100_000;
/** What a segment counts for beside its text, so that a chorus of chords alone has a size too. */
const SEGMENT_SIZE = 4;
const MAX_KEPT_ORDERS = 8;

function sizeOf(lines: ChartLine[], symbols: SongSymbol[]): number {
  let size = 0;
  for (const { segments } of lines) {
    for (const { symbol, text } of segments) {
      size += SEGMENT_SIZE + text.length;
      for (const piece of symbols[symbol]?.pieces ?? [])
        size += (piece.kind === "chord" ? piece.written : piece).text.length;
    }
  }
  return size;
}

function keyHeardIn({ key, keyRegions }: ParsedSong, region: number): Key | null {
  const { key: own, move } = keyRegions[region] as KeyRegion;
  return key && shiftKey(own ?? key, move);
}

/**
 * A repeat follows the key in force: a chorus in G is repeated in A after a change to A. A section
 * that changes key itself stays as written, and so does a bridge in B♭ once the song is back in G.
 */
function regionOfRepeat(parsed: ParsedSong, section: Section, inForce: number): number {
  const follows =
    inForce > section.playedIn &&
    section.endsIn === section.writtenIn &&
    !isSameKey(keyHeardIn(parsed, inForce), keyHeardIn(parsed, 0));
  return follows ? inForce : section.playedIn;
}

/** A change from major to minor moves no chord. A `{transpose}` always does. */
function distanceBetween({ key, keyRegions }: ParsedSong, written: number, played: number): number {
  const [from, to] = [keyRegions[written], keyRegions[played]] as [KeyRegion, KeyRegion];
  const [fromKey, toKey] = [from.key ?? key, to.key ?? key];
  const step = fromKey && toKey && fromKey.minor === toKey.minor ? toKey.pitch - fromKey.pitch : 0;
  return (to.move - from.move + step) % 12;
}

/** Returns the function that moves lines to another key. It adds the moved chords to `symbols`. */
function lineMover(symbols: SongSymbol[]): (lines: ChartLine[], semitones: number) => ChartLine[] {
  const moved = new Map<string, number>();
  function moveSymbol(index: number, semitones: number): number {
    const symbol = symbols[index];
    if (!symbol) return NO_SYMBOL;
    const name = `${index} ${semitones}`;
    if (!moved.has(name))
      moved.set(name, symbols.push({ ...symbol, move: symbol.move + semitones }) - 1);
    return moved.get(name) as number;
  }
  return (lines, semitones) =>
    lines.map((line) => ({
      ...line,
      segments: line.segments.map((part) => ({
        ...part,
        symbol: moveSymbol(part.symbol, semitones),
      })),
    }));
}

function lineBefore({ lines }: Section, kind: "gap" | "key", symbol = NO_SYMBOL): ChartLine {
  const segments = symbol === NO_SYMBOL ? [] : [{ symbol, text: "", style: 0 }];
  return { kind, segments, inChorus: false, section: null, sourceLine: lines[0]?.sourceLine ?? 0 };
}

function countUses(lines: ChartLine[], symbols: SongSymbol[]): void {
  for (const { kind, segments } of lines) {
    if (kind === "key") continue;
    for (let at = 0; at < segments.length; at++) {
      const symbol = symbols[segments[at]?.symbol ?? NO_SYMBOL];
      if (symbol) symbol.uses++;
    }
  }
}

function writeOut(parsed: ParsedSong, order: Section[]): Omit<Arrangement, "missing"> {
  const symbols = parsed.symbols.map((symbol) => ({ ...symbol, uses: 0 }));
  const move = lineMover(symbols);
  const lines = [...parsed.preamble];
  const add = (line: ChartLine): void => {
    if (line.kind !== "gap" || (lines.at(-1)?.kind ?? "gap") !== "gap") lines.push(line);
  };
  const writtenBefore = new Map(
    parsed.sections.map((section, at) => [section, parsed.sections[at - 1]]),
  );
  const played = new Set<Section>();
  const written = new Set<ChartLine | undefined>();
  let inForce = 0;
  let repeatedSize = 0;

  const sections = order.map((section, index): PlayedSection => {
    const again = played.has(section);
    if (again || order[index - 1] !== writtenBefore.get(section)) add(lineBefore(section, "gap"));
    if (!again) section.lead.forEach(add);
    const firstLine = lines.length;
    const region = again ? regionOfRepeat(parsed, section, inForce) : section.playedIn;
    if (!isSameKey(keyHeardIn(parsed, region), keyHeardIn(parsed, inForce))) {
      const announced = {
        pieces: [],
        bare: false,
        spellingKey: null,
        uses: 0,
        ...(parsed.keyRegions[region] as KeyRegion),
      };
      add(lineBefore(section, "key", symbols.push(announced) - 1));
    }
    const repeat = written.has(section.lines.at(-1));
    const whole = !repeat || repeatedSize < MAX_REPEATED_SIZE;
    const own = whole
      ? section.lines
      : section.lines.slice(0, 1).filter(({ kind }) => kind === "label");
    if (repeat) repeatedSize += sizeOf(own, symbols);
    const semitones = distanceBetween(parsed, section.writtenIn, region);
    (semitones === 0 ? own : move(own, semitones)).forEach(add);
    inForce = section.endsIn === section.writtenIn ? region : section.endsIn;
    played.add(section);
    written.add(section.lines.at(-1));
    const { id, kind, label, number, opening } = section;
    return { id, kind, label, number, opening, firstLine };
  });

  parsed.postscript.forEach(add);
  if (lines.at(-1)?.kind === "gap") lines.pop();
  countUses(lines, symbols);
  return {
    lines,
    symbols,
    sections,
    leftOut: parsed.sections.filter((section) => !played.has(section)),
  };
}

function arrange(parsed: ParsedSong, order: string[]): Arrangement {
  const found = findSections(order, parsed.sections);
  const missing = [...new Set(order)].filter((id) => !found.has(id));
  if (found.size === 0 && order !== parsed.order) return { ...arrangeSong(parsed, null), missing };
  return {
    ...writeOut(
      parsed,
      order.flatMap((id) => found.get(id) ?? []),
    ),
    missing,
  };
}

const arrangements = new WeakMap<ParsedSong, Map<string, Arrangement>>();

/**
 * Writes a song out in an order of section ids. Null, or an order with no section left, gives the
 * text's own. The same song and ids give the same object, so a key change keeps the same lines.
 */
export function arrangeSong(parsed: ParsedSong, order: string[] | null): Arrangement {
  const known = arrangements.get(parsed) ?? new Map<string, Arrangement>();
  const name = order?.join("\n") ?? "";
  const arrangement = known.get(name) ?? arrange(parsed, order?.length ? order : parsed.order);
  if (known.size > MAX_KEPT_ORDERS) known.clear();
  arrangements.set(parsed, known.set(name, arrangement));
  return arrangement;
}
