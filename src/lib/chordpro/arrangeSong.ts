import { isSameKey, shiftKey } from "@/lib/music/key";
import { chartLine, mapSymbols, NO_SYMBOL, textOf, type ChartLine, type Segment } from "./lines";
import type { Arrangement, KeyRegion, ParsedSong, Section, SongSymbol } from "./parsedSong";
import { findMissing, matchIds } from "./structure/sectionIds";

/** Repeats may add this many characters to a song. After that only their labels show. */
const MAX_REPEATED_SIZE = 100_000;
/** What a segment counts for beside its text, so that a chorus of chords alone has a size too. */
const SEGMENT_SIZE = 4;
const MAX_KEPT_ORDERS = 8;

/** A song while it is written out. */
interface Writing extends Pick<Arrangement, "lines" | "symbols"> {
  parsed: ParsedSong;
  /** The symbols of repeats in other keys, by the original's index and the distance. */
  moved: Map<string, number>;
  /** The key region in force. */
  region: number;
}

function sizeOf(lines: ChartLine[]): number {
  const segments = lines.flatMap((line) => line.segments);
  const symbols = segments.reduce(
    (sum, { source }) => sum + (source ? source.end - source.start : 0),
    0,
  );
  return SEGMENT_SIZE * segments.length + textOf(segments).length + symbols;
}

function soundAlike({ key, keyRegions }: ParsedSong, one: number, other: number): boolean {
  if (one === other) return true;
  const [from, to] = [keyRegions[one], keyRegions[other]] as [KeyRegion, KeyRegion];
  return !key || isSameKey(shiftKey(from.key ?? key, from.move), shiftKey(to.key ?? key, to.move));
}

function changesKey(parsed: ParsedSong, { regions }: Section): boolean {
  return regions.some((region) => !soundAlike(parsed, region, regions[0]));
}

/**
 * The key region that a section is played in. A repeat follows the key in force: a chorus in G is
 * repeated in A after a change to A. A section that changes key itself stays as written, and so
 * does a bridge in B♭ once the song is back in G.
 */
function regionFor({ parsed, region }: Writing, section: Section, again: boolean): number {
  const written = section.repeats ?? section;
  if (changesKey(parsed, written)) return written.regions[0];
  const follows = again && region > section.regions[0] && !soundAlike(parsed, region, 0);
  return follows ? region : section.regions[0];
}

/** No gap or rule comes first, and none comes twice in a row. A rule stands in for the gaps beside it. */
function addLine(lines: ChartLine[], line: ChartLine): void {
  if (line.kind === "gap" || line.kind === "rule") {
    const last = lines.at(-1)?.kind ?? "rule";
    if (last === "rule" || last === line.kind) return;
    if (last === "gap") lines.pop();
  }
  lines.push(line);
}

/** Announces the key of a region, if it is not the one already heard. */
function enterRegion(writing: Writing, region: number, sourceLine = 0): void {
  const { parsed, symbols, lines } = writing;
  if (!soundAlike(parsed, region, writing.region)) {
    const entered = parsed.keyRegions[region] as KeyRegion;
    lines.push(chartLine("key", [{ symbol: symbols.length, text: "", style: 0 }], sourceLine));
    symbols.push({ ...entered, pieces: [], unbracketed: false, spellingKey: null, uses: 0 });
  }
  writing.region = region;
}

/** Moves lines to the key region in force. A change from major to minor moves no chord, and a `{transpose}` always does. */
function moveLines(writing: Writing, lines: ChartLine[], writtenIn: number): ChartLine[] {
  if (writtenIn === writing.region) return lines;
  const { key, keyRegions } = writing.parsed;
  const [from, to] = [keyRegions[writtenIn], keyRegions[writing.region]] as [KeyRegion, KeyRegion];
  const [fromKey, toKey] = [from.key ?? key, to.key ?? key];
  const step = fromKey && toKey && fromKey.minor === toKey.minor ? toKey.pitch - fromKey.pitch : 0;
  const semitones = (to.move - from.move + step) % 12;
  if (semitones === 0 && to.capo === from.capo) return lines;
  const { symbols, moved } = writing;
  return mapSymbols(lines, (index) => {
    const [name, symbol] = [`${index} ${semitones} ${to.capo}`, symbols[index] as SongSymbol];
    if (!moved.has(name)) {
      const copy = { ...symbol, move: symbol.move + semitones, capo: to.capo };
      moved.set(name, symbols.push(copy) - 1);
    }
    return moved.get(name) as number;
  });
}

/** Adds some of a section's lines, in the key in force and with the section's own key changes. */
function addInKey(writing: Writing, section: Section, lines: ChartLine[]): void {
  let next = changesKey(writing.parsed, section) ? 1 : Infinity;
  moveLines(writing, lines, section.regions[0]).forEach((line) => {
    const enters = line.region && line.region === section.regions[next];
    if (enters) enterRegion(writing, section.regions[next++] as number, line.sourceLine);
    addLine(writing.lines, line);
  });
}

function labelLength({ lines }: Section): number {
  return lines[0]?.kind === "label" ? 1 : 0;
}

function withUses({ lines, symbols }: Writing): SongSymbol[] {
  const uses = symbols.map(() => 0);
  const count = ({ symbol }: Segment): unknown =>
    symbol !== NO_SYMBOL && (uses[symbol] as number)++;
  lines.forEach(({ kind, segments }) => kind !== "key" && segments.forEach(count));
  return symbols.map((each, at) =>
    each.uses === uses[at] ? each : { ...each, uses: uses[at] ?? 0 },
  );
}

function arrange(parsed: ParsedSong, order: string[]): Arrangement {
  const found = matchIds(order, parsed.sections);
  const missing = findMissing(
    order.filter((id) => !found.has(id)),
    parsed,
  );
  if (found.size === 0 && order !== parsed.order) return { ...arrangeSong(parsed, null), missing };
  const lines: ChartLine[] = [];
  const writing = { parsed, lines, symbols: parsed.symbols.slice(), moved: new Map(), region: 0 };
  const played = new Set<Section>();
  let previous = -1;
  let repeatedSize = 0;

  parsed.preamble.forEach((line) => addLine(lines, line));
  const places = order.map((id) => found.get(id)).filter((place) => place !== undefined);
  const sections = places.map((place) => {
    const section = parsed.sections[place] as Section;
    const { id, kind, label, number, opening, repeats, lines: own } = section;
    const again = played.has(section);
    if (again || repeats || place !== previous + 1)
      addLine(lines, chartLine("gap", [], own[0]?.sourceLine));
    if (!again) section.lead.forEach((line) => addLine(lines, line));
    const firstLine = lines.length;
    enterRegion(writing, regionFor(writing, section, again), own[0]?.sourceLine);
    const room = repeatedSize < MAX_REPEATED_SIZE;
    addInKey(writing, section, room || !again ? own : own.slice(0, labelLength(section)));
    if (repeats && room) addInKey(writing, repeats, repeats.lines.slice(labelLength(repeats)));
    if (again || repeats) repeatedSize += sizeOf(lines.slice(firstLine));
    played.add(section);
    previous = place;
    return { id, kind, label, number, opening, firstLine };
  });
  parsed.postscript.forEach((line) => addLine(lines, line));
  if (lines.at(-1)?.kind === "gap" || lines.at(-1)?.kind === "rule") lines.pop();
  const leftOut = parsed.sections.filter((section) => !played.has(section));
  return { lines, symbols: withUses(writing), sections, missing, leftOut };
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
