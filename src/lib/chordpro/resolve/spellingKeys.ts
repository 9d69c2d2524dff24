import { fitsKey, foreignShare, guessKey, type Harmony } from "@/lib/music/guessKey";
import type { Key } from "@/lib/music/key";
import { mapSymbols, NO_SYMBOL, type ChartLine } from "../lines";
import type { ParsedSong, SongSymbol } from "../parsedSong";
import { harmonyOf } from "./harmony";

/** A stanza has left its key when this share of its chords is foreign to that key. */
const PLAINLY_FOREIGN = 0.4;
const LEAST_TRIADS = 3;

function splitAtGaps(lines: ChartLine[]): ChartLine[][] {
  const stanzas: ChartLine[][] = [[]];
  lines.forEach((line) => {
    if (line.kind === "gap") stanzas.push([line]);
    else stanzas[stanzas.length - 1]?.push(line);
  });
  return stanzas;
}

function symbolsPlayedIn(lines: ChartLine[], symbols: SongSymbol[]): SongSymbol[] {
  const played: SongSymbol[] = [];
  lines.forEach(({ segments }) =>
    segments.forEach(
      ({ symbol }) => symbol === NO_SYMBOL || played.push(symbols[symbol] as SongSymbol),
    ),
  );
  return played;
}

function harmonyOfPlayed(played: SongSymbol[]): Harmony {
  const uses = new Map<SongSymbol, number>();
  played.forEach((symbol) => uses.set(symbol, (uses.get(symbol) ?? 0) + 1));
  return harmonyOf([...uses.keys()], [...uses.values()], played.at(-1));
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
 * E♭, and gives their chords symbols of their own, to be spelt in that key.
 */
export function addSpellingKeys(song: ParsedSong): ParsedSong {
  const { key: opening, harmony, keyRegions } = song;
  if (!opening || (keyRegions.length === 1 && fitsKey(harmony, opening))) return song;
  const symbols = [...song.symbols];
  const copies = new Map<string, number>();
  let moved: Key | null = null;
  const respell = (stanza: ChartLine[]): ChartLine[] => {
    const played = symbolsPlayedIn(stanza, symbols);
    const home = played[0]?.key ?? null;
    if (played.length === 0 || played.at(-1)?.key !== home) return stanza;
    const spellingKey = (moved = keyMovedTo(harmonyOfPlayed(played), home ?? opening, moved));
    if (!spellingKey) return stanza;
    return mapSymbols(stanza, (index) => {
      const name = `${index} ${spellingKey.tonic} ${spellingKey.minor}`;
      if (!copies.has(name))
        copies.set(name, symbols.push({ ...(symbols[index] as SongSymbol), spellingKey }) - 1);
      return copies.get(name) as number;
    });
  };
  const respelt = new Map(
    song.sections.map((section) => [
      section,
      { ...section, lines: splitAtGaps(section.lines).flatMap(respell) },
    ]),
  );
  const sections = [...respelt.values()];
  for (const section of sections) section.repeats &&= respelt.get(section.repeats) ?? null;
  return { ...song, symbols, sections };
}
