import { isSameKey, shiftKey, type Key } from "@/lib/music/key";
import { mapSymbols, NO_SYMBOL, type ChartLine, type Segment } from "./lines";
import type {
  Arrangement,
  KeyRegion,
  ParsedSong,
  PlayedSection,
  Section,
  SongSymbol,
} from "./parsedSong";
import { matchIds } from "./structure/sectionIds";

export type { PlayedSection };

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

function changesKey(parsed: ParsedSong, { playedIn, keyChanges }: Section): boolean {
  return keyChanges.some(
    ({ region }) => !isSameKey(keyHeardIn(parsed, region), keyHeardIn(parsed, playedIn)),
  );
}

/**
 * The key region that a section is played in. A repeat follows the key in force: a chorus in G is
 * repeated in A after a change to A. A section that changes key itself stays as written, and so
 * does a bridge in B♭ once the song is back in G.
 */
function regionFor(parsed: ParsedSong, section: Section, inForce: number, again: boolean): number {
  const written = section.repeats ?? section;
  if (changesKey(parsed, written)) return written.playedIn;
  const follows =
    again &&
    inForce > section.playedIn &&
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

/** A song while it is written out. */
interface Writing {
  parsed: ParsedSong;
  lines: ChartLine[];
  symbols: SongSymbol[];
  /** The symbols of repeats in other keys, by the original's index and the distance. */
  moved: Map<string, number>;
  /** The key region in force. */
  region: number;
}

/** No gap or rule comes first, and none comes twice in a row. A rule stands in for the gaps beside it. */
function addLine({ lines }: Writing, line: ChartLine): void {
  if (line.kind !== "gap" && line.kind !== "rule") return void lines.push(line);
  const last = lines.at(-1)?.kind ?? "rule";
  if (last === "gap" && line.kind === "rule") lines.pop();
  if (last !== "rule" && last !== line.kind) lines.push(line);
}

function lineOf(kind: "gap" | "key", symbol: number, next: ChartLine | undefined): ChartLine {
  const segments = symbol === NO_SYMBOL ? [] : [{ symbol, text: "", style: 0 }];
  return { kind, segments, inChorus: false, section: null, sourceLine: next?.sourceLine ?? 0 };
}

/** Announces the key of a region, if it is not the one already heard. */
function enterRegion(writing: Writing, region: number, next: ChartLine | undefined): void {
  const { parsed, symbols } = writing;
  if (
    region !== writing.region &&
    !isSameKey(keyHeardIn(parsed, region), keyHeardIn(parsed, writing.region))
  ) {
    const { key, move } = parsed.keyRegions[region] as KeyRegion;
    const symbol =
      symbols.push({
        pieces: [],
        unbracketed: false,
        key,
        spellingKey: null,
        move,
        uses: 0,
      }) - 1;
    addLine(writing, lineOf("key", symbol, next));
  }
  writing.region = region;
}

function moveLines(
  { symbols, moved }: Writing,
  lines: ChartLine[],
  semitones: number,
): ChartLine[] {
  if (semitones === 0) return lines;
  return mapSymbols(lines, (index) => {
    const name = `${index} ${semitones}`;
    const symbol = symbols[index] as SongSymbol;
    if (!moved.has(name))
      moved.set(name, symbols.push({ ...symbol, move: symbol.move + semitones }) - 1);
    return moved.get(name) as number;
  });
}

/** Adds a section's lines from `start` up to `end`, in the key in force. */
function addLines(writing: Writing, section: Section, start: number, end: number): void {
  const { parsed, region } = writing;
  const semitones =
    region === section.playedIn ? 0 : distanceBetween(parsed, section.playedIn, region);
  const changes = changesKey(parsed, section) ? section.keyChanges : [];
  let next = 0;
  moveLines(writing, section.lines.slice(start, end), semitones).forEach((line, index) => {
    const change = next < changes.length ? changes[next] : undefined;
    if (change?.line === start + index) {
      enterRegion(writing, change.region, line);
      next++;
    }
    addLine(writing, line);
  });
}

function labelLength({ lines }: Section): number {
  return lines[0]?.kind === "label" ? 1 : 0;
}

function countUses(lines: ChartLine[], symbolCount: number): number[] {
  const uses = Array<number>(symbolCount).fill(0);
  lines.forEach(({ kind, segments }) => {
    for (let at = 0; kind !== "key" && at < segments.length; at++) {
      const { symbol } = segments[at] as Segment;
      if (symbol !== NO_SYMBOL) (uses[symbol] as number)++;
    }
  });
  return uses;
}

function writeOut(parsed: ParsedSong, order: Section[], missing: string[]): Arrangement {
  const symbols = parsed.symbols.slice();
  const writing: Writing = { parsed, lines: [], symbols, moved: new Map(), region: 0 };
  const { lines } = writing;
  const add = (line: ChartLine): void => addLine(writing, line);
  const places = new Map(parsed.sections.map((section, index) => [section, index]));
  const played = new Set<Section>();
  let repeatedSize = 0;

  parsed.preamble.forEach(add);
  const sections = order.map((section, index): PlayedSection => {
    const { id, kind, label, number, opening, repeats } = section;
    const again = played.has(section);
    const followsOn =
      !again && !repeats && order[index - 1] === parsed.sections[(places.get(section) ?? 0) - 1];
    if (!followsOn) add(lineOf("gap", NO_SYMBOL, section.lines[0]));
    if (!again) section.lead.forEach(add);
    const firstLine = lines.length;
    enterRegion(writing, regionFor(parsed, section, writing.region, again), section.lines[0]);
    const room = repeatedSize < MAX_REPEATED_SIZE;
    addLines(writing, section, 0, room || !again ? Infinity : labelLength(section));
    if (repeats && room) addLines(writing, repeats, labelLength(repeats), Infinity);
    if (again || repeats) repeatedSize += sizeOf(lines.slice(firstLine), symbols);
    played.add(section);
    return { id, kind, label, number, opening, firstLine };
  });
  parsed.postscript.forEach(add);

  if (lines.at(-1)?.kind === "gap" || lines.at(-1)?.kind === "rule") lines.pop();
  const uses = countUses(lines, symbols.length);
  return {
    lines,
    symbols: symbols.map((symbol, index) =>
      symbol.uses === uses[index] ? symbol : { ...symbol, uses: uses[index] as number },
    ),
    sections,
    missing,
    leftOut: parsed.sections.filter((section) => !played.has(section)),
  };
}

function arrange(parsed: ParsedSong, order: string[]): Arrangement {
  const found = matchIds(order, parsed.sections);
  const missing = [...new Set(order.filter((id) => !found.has(id)))];
  if (found.size === 0 && order !== parsed.order) return { ...arrangeSong(parsed, null), missing };
  const sections = order.map((id) => found.get(id)).filter((section) => section !== undefined);
  return writeOut(parsed, sections, missing);
}

/**
 * Writes a song out in an order of section ids. Null, or an order with no section left, gives the
 * text's own. The same song and ids give the same object, so a key change keeps the same lines.
 */
export function arrangeSong(parsed: ParsedSong, order: string[] | null): Arrangement {
  const known = (parsed.arrangements ??= new Map<string, Arrangement>());
  const name = order?.join("\n") ?? "";
  const arrangement = known.get(name) ?? arrange(parsed, order?.length ? order : parsed.order);
  if (known.size > MAX_KEPT_ORDERS) known.clear();
  known.set(name, arrangement);
  return arrangement;
}
