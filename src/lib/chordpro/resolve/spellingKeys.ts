import {
  findHarmony,
  fitsKey,
  foreignShare,
  guessKey,
  type Harmony,
  type PlayedSymbol,
} from "@/lib/music/guessKey";
import type { Key } from "@/lib/music/key";
import { mapSymbols, NO_SYMBOL, type ChartLine, type Segment } from "../lines";
import type { ParsedSong, SongSymbol } from "../parsedSong";

/** A stanza has left its key when this share of its chords is foreign to that key. */
const PLAINLY_FOREIGN = 0.4;
const LEAST_TRIADS = 3;

/** The symbols of a stanza. */
interface Tally {
  /** Each of them once, in the order of first use, with its uses in the stanza. */
  played: PlayedSymbol[];
  first: SongSymbol;
  last: SongSymbol;
}

/** Null for a stanza with no symbols. */
function tallyOf(stanza: ChartLine[], symbols: SongSymbol[]): Tally | null {
  const played: PlayedSymbol[] = [];
  const byIndex: Record<number, PlayedSymbol> = {};
  let first = NO_SYMBOL;
  let last = NO_SYMBOL;
  function count({ symbol }: Segment): void {
    if (symbol === NO_SYMBOL) return;
    last = symbol;
    const known = byIndex[symbol];
    if (known) return void known.uses++;
    if (first === NO_SYMBOL) first = symbol;
    played.push((byIndex[symbol] = { pieces: (symbols[symbol] as SongSymbol).pieces, uses: 1 }));
  }
  stanza.forEach(({ segments }) => segments.forEach(count));
  if (first === NO_SYMBOL) return null;
  return { played, first: symbols[first] as SongSymbol, last: symbols[last] as SongSymbol };
}

/** Replaces the lines between each two gaps, where `replace` gives others for them. */
function replaceStanzas(
  lines: ChartLine[],
  replace: (stanza: ChartLine[]) => ChartLine[] | null,
): void {
  for (let start = 0, end = 0, count = lines.length; start < count; start = ++end) {
    while (end < count && (lines[end] as ChartLine).kind !== "gap") end++;
    replace(lines.slice(start, end))?.forEach((line, index) => (lines[start + index] = line));
  }
}

/** `moved` is the key that the stanza before had moved to. Two chords are enough to stay there. */
function keyMovedTo(harmony: Harmony, home: Key, moved: Key | null): Key | null {
  const foreign = foreignShare(harmony, home);
  if (
    moved &&
    foreignShare(harmony, moved) < foreign &&
    foreignShare(harmony, moved) < PLAINLY_FOREIGN
  )
    return moved;
  const guess =
    foreign > PLAINLY_FOREIGN && harmony.triads.length >= LEAST_TRIADS ? guessKey(harmony) : null;
  return guess && (fitsKey(harmony, guess) || foreignShare(harmony, guess) < foreign / 3)
    ? guess
    : null;
}

/**
 * Finds the stanzas that have moved to another key unannounced, such as "E F#m E/G# A" in a song in
 * E♭, and gives their chords symbols of their own, to be spelt in that key. It changes the song that
 * it is given.
 */
export function addSpellingKeys(song: ParsedSong): void {
  const { key: opening, harmony, keyRegions, symbols, sections } = song;
  if (!opening || (keyRegions.length === 1 && fitsKey(harmony, opening))) return;
  const copies = new Map<string, number>();
  let moved: Key | null = null;
  const respell = (stanza: ChartLine[]): ChartLine[] | null => {
    const tally = tallyOf(stanza, symbols);
    if (!tally || tally.first.key !== tally.last.key) return null;
    const { played, first, last } = tally;
    moved = keyMovedTo(findHarmony(played, last), first.key ?? opening, moved);
    const spellingKey = moved;
    if (!spellingKey) return null;
    return mapSymbols(stanza, (index) => {
      const name = `${index} ${spellingKey.tonic} ${spellingKey.minor}`;
      if (!copies.has(name))
        copies.set(name, symbols.push({ ...(symbols[index] as SongSymbol), spellingKey }) - 1);
      return copies.get(name) as number;
    });
  };
  sections.forEach(({ lines }) => replaceStanzas(lines, respell));
}
