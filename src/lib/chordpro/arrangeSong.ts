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
  if (keyChanges.length === 0) return false;
  const opening = keyHeardIn(parsed, playedIn);
  return keyChanges.some(({ region }) => !isSameKey(keyHeardIn(parsed, region), opening));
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
function addLines(lines: ChartLine[], added: ChartLine[]): void {
  added.forEach((line) => {
    const { kind } = line;
    if (kind === "gap" || kind === "rule") {
      const last = lines.length > 0 ? (lines[lines.length - 1] as ChartLine).kind : "rule";
      if (last === "rule" || last === kind) return;
      if (last === "gap") lines.pop();
    }
    lines.push(line);
  });
}

function lineOf(kind: "gap" | "key", symbol: number, next: ChartLine | undefined): ChartLine {
  const segments = symbol === NO_SYMBOL ? [] : [{ symbol, text: "", style: 0 }];
  return { kind, segments, inChorus: false, section: null, sourceLine: next?.sourceLine ?? 0 };
}

/** Announces the key of a region, if it is not the one already heard. */
function enterRegion(writing: Writing, region: number, next: ChartLine | undefined): void {
  if (region === writing.region) return;
  const { parsed, symbols } = writing;
  if (!isSameKey(keyHeardIn(parsed, region), keyHeardIn(parsed, writing.region))) {
    const entered = parsed.keyRegions[region] as KeyRegion;
    const symbol =
      symbols.push({ ...entered, pieces: [], unbracketed: false, spellingKey: null, uses: 0 }) - 1;
    writing.lines.push(lineOf("key", symbol, next));
  }
  writing.region = region;
}

/** Moves lines to the key region in force. A change from major to minor moves no chord, and a `{transpose}` always does. */
function moveLines(
  { parsed, symbols, moved, region }: Writing,
  lines: ChartLine[],
  writtenIn: number,
): ChartLine[] {
  const [from, to] = [parsed.keyRegions[writtenIn], parsed.keyRegions[region]] as [
    KeyRegion,
    KeyRegion,
  ];
  const [fromKey, toKey] = [from.key ?? parsed.key, to.key ?? parsed.key];
  const step = fromKey && toKey && fromKey.minor === toKey.minor ? toKey.pitch - fromKey.pitch : 0;
  const semitones = (to.move - from.move + step) % 12;
  if (semitones === 0 && to.capo === from.capo) return lines;
  return mapSymbols(lines, (index) => {
    const name = `${index} ${semitones} ${to.capo}`;
    const symbol = symbols[index] as SongSymbol;
    if (!moved.has(name))
      moved.set(
        name,
        symbols.push({ ...symbol, move: symbol.move + semitones, capo: to.capo }) - 1,
      );
    return moved.get(name) as number;
  });
}

/** Adds a run of a section's lines, which starts at its line `start`, in the key in force. */
function addInKey(writing: Writing, section: Section, run: ChartLine[], start: number): void {
  const { parsed, lines, region } = writing;
  const { playedIn } = section;
  const moved = region === playedIn ? run : moveLines(writing, run, playedIn);
  if (!changesKey(parsed, section)) return addLines(lines, moved);
  let added = 0;
  for (const change of section.keyChanges) {
    const end = change.line - start;
    if (end < added || end >= moved.length) break;
    addLines(lines, moved.slice(added, end));
    enterRegion(writing, change.region, moved[end]);
    added = end;
  }
  addLines(lines, moved.slice(added));
}

function labelLength({ lines }: Section): number {
  return lines[0]?.kind === "label" ? 1 : 0;
}

function withUsesIn(lines: ChartLine[], symbols: SongSymbol[]): SongSymbol[] {
  const uses = symbols.map(() => 0);
  const count = ({ symbol }: Segment): void => {
    if (symbol !== NO_SYMBOL) (uses[symbol] as number)++;
  };
  lines.forEach(({ kind, segments }) => {
    if (kind !== "key" && kind !== "gap") segments.forEach(count);
  });
  return symbols.map((symbol, index) =>
    symbol.uses === uses[index] ? symbol : { ...symbol, uses: uses[index] as number },
  );
}

/** `order` holds indexes into the song's sections. */
function writeOut(parsed: ParsedSong, order: number[], missing: string[]): Arrangement {
  const symbols = parsed.symbols.slice();
  const lines: ChartLine[] = [];
  const writing: Writing = { parsed, lines, symbols, moved: new Map(), region: 0 };
  const played = parsed.sections.map(() => false);
  let previous = -1;
  let repeatedSize = 0;

  addLines(lines, parsed.preamble);
  const sections = order.map((place): PlayedSection => {
    const section = parsed.sections[place] as Section;
    const { id, kind, label, number, opening, repeats, lines: own } = section;
    const again = played[place] as boolean;
    const followsOn = !again && !repeats && place === previous + 1;
    if (!followsOn) addLines(lines, [lineOf("gap", NO_SYMBOL, own[0])]);
    if (!again) addLines(lines, section.lead);
    const firstLine = lines.length;
    enterRegion(writing, regionFor(parsed, section, writing.region, again), own[0]);
    const room = repeatedSize < MAX_REPEATED_SIZE;
    addInKey(writing, section, room || !again ? own : own.slice(0, labelLength(section)), 0);
    if (repeats && room) {
      const start = labelLength(repeats);
      addInKey(writing, repeats, repeats.lines.slice(start), start);
    }
    if (again || repeats) repeatedSize += sizeOf(lines.slice(firstLine), symbols);
    played[place] = true;
    previous = place;
    return { id, kind, label, number, opening, firstLine };
  });
  addLines(lines, parsed.postscript);

  const last = lines.at(-1)?.kind;
  if (last === "gap" || last === "rule") lines.pop();
  return {
    lines,
    symbols: withUsesIn(lines, symbols),
    sections,
    missing,
    leftOut: parsed.sections.filter((_, place) => !played[place]),
  };
}

function arrange(parsed: ParsedSong, order: string[]): Arrangement {
  const { sections } = parsed;
  const found = matchIds(order, sections);
  const former = new Set(sections.map(({ formerId }) => formerId));
  const missing = [...new Set(order.filter((id) => !found.has(id) && !former.has(id)))];
  if (found.size === 0 && order !== parsed.order) return { ...arrangeSong(parsed, null), missing };
  const places = order.map((id) => found.get(id)).filter((place) => place !== undefined);
  return writeOut(parsed, places, missing);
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
