import {
  findHarmony,
  fitsKey,
  foreignShare,
  guessKey,
  type Harmony,
  type PlayedSymbol,
} from "@/lib/music/guessKey";
import type { Key } from "@/lib/music/key";
import { mapSymbols, type ChartLine, type Segment } from "../lines";
import type { ParsedSong, SongSymbol } from "../parsedSong";

/** A stanza has left its key when this share of its chords is foreign to that key. */
const PLAINLY_FOREIGN = 0.4;
const LEAST_TRIADS = 3;
const STANZAS_REMEMBERED = 12;

/** Each symbol of a stanza once, in the order of first use, with its uses there. */
function tallyOf(played: SongSymbol[]): PlayedSymbol[] {
  const uses = new Map<SongSymbol, number>();
  played.forEach((symbol) => uses.set(symbol, (uses.get(symbol) ?? 0) + 1));
  return [...uses].map(([{ pieces }, count]) => ({ pieces, uses: count }));
}

/** Runs of lines, each ending after a gap. */
function splitAtGaps(lines: ChartLine[]): ChartLine[][] {
  const stanzas: ChartLine[][] = [[]];
  lines.forEach((line) => {
    stanzas.at(-1)?.push(line);
    if (line.kind === "gap") stanzas.push([]);
  });
  return stanzas;
}

/** `visited` are the keys of the earlier stanzas, the latest last. Two chords are enough to return to one. */
function keyMovedTo(harmony: Harmony, home: Key, visited: Key[]): Key | null {
  const foreign = foreignShare(harmony, home);
  const limit = Math.min(foreign, PLAINLY_FOREIGN);
  const recent = visited.slice(
    harmony.triads.length < LEAST_TRIADS && foreign > PLAINLY_FOREIGN ? -STANZAS_REMEMBERED : -1,
  );
  const again = recent.findLast((key) => foreignShare(harmony, key) < limit);
  if (again) return again;
  const guess =
    foreign > PLAINLY_FOREIGN && harmony.triads.length >= LEAST_TRIADS ? guessKey(harmony) : null;
  return guess && (fitsKey(harmony, guess) || foreignShare(harmony, guess) < foreign / 3)
    ? guess
    : null;
}

/**
 * Finds the stanzas that have moved to another key unannounced, such as "E F#m E/G# A" in a song in
 * E♭, and gives their chords symbols of their own, to be spelt in that key.
 */
export function withSpellingKeys(song: ParsedSong): ParsedSong {
  const { key: opening, harmony, keyRegions } = song;
  if (!opening || (keyRegions.length === 1 && fitsKey(harmony, opening))) return song;
  const symbols = song.symbols.slice();
  const copies = new Map<string, number>();
  const visited: Key[] = [];
  const respell = (stanza: ChartLine[]): ChartLine[] => {
    const played: SongSymbol[] = [];
    const add = ({ symbol }: Segment): unknown =>
      symbol >= 0 && played.push(symbols[symbol] as SongSymbol);
    stanza.forEach(({ segments }) => segments.forEach(add));
    const [first, last] = [played[0], played.at(-1)];
    if (!first || first.key !== last?.key) return stanza;
    const home = first.key ?? opening;
    const spellingKey = keyMovedTo(findHarmony(tallyOf(played), last), home, visited);
    visited.push(spellingKey ?? home);
    if (!spellingKey) return stanza;
    return mapSymbols(stanza, (index) => {
      const name = `${index} ${spellingKey.tonic} ${spellingKey.minor}`;
      if (!copies.has(name))
        copies.set(name, symbols.push({ ...(symbols[index] as SongSymbol), spellingKey }) - 1);
      return copies.get(name) as number;
    });
  };
  const lines = song.sections.map((section) => splitAtGaps(section.lines).map(respell));
  if (copies.size === 0) return song;
  const sections = song.sections.map((each, index) => ({
    ...each,
    lines: lines[index]?.flat() ?? [],
  }));
  const respelt = new Map(sections.map((section) => [section.id, section]));
  for (const section of sections) section.repeats &&= respelt.get(section.repeats.id) ?? null;
  return { ...song, symbols, sections };
}
