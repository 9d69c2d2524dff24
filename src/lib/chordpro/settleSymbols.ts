import type { WrittenChord } from "@/lib/music/chordGrammar";
import { findDialect, settleChord, type Chord, type Dialect } from "@/lib/music/dialect";
import { findHarmony, type Harmony } from "@/lib/music/guessKey";
import type { WrittenNote } from "@/lib/music/readNote";
import type { SongSymbol } from "./parsedSong";
import { recallDistance, type SettledKeys } from "./settleKeys";
import type { DraftSymbol, SymbolTable } from "./symbolTable";

export function dialectOf({ symbols, parts }: SymbolTable, germanNames: boolean | null): Dialect {
  const chords: WrittenChord[] = [];
  const tonics: WrittenNote[] = [];
  for (const { pieces } of symbols) {
    for (const piece of pieces) if (piece.kind === "chord") chords.push(piece);
  }
  for (const { named } of parts) if (named) tonics.push(named.tonic);
  return findDialect(chords, tonics, germanNames === true);
}

/** Settles each symbol's notes, and counts its uses. */
export function settleSymbols({ symbols, played }: SymbolTable, dialect: Dialect): SongSymbol[] {
  const settled = symbols.map(({ pieces, bare }): SongSymbol => ({
    pieces: pieces.map((piece) => (piece.kind === "chord" ? settleChord(piece, dialect) : piece)),
    bare,
    key: null,
    spellingKey: null,
    move: 0,
    uses: 0,
  }));
  for (let index = 0; index < played.length; index++)
    (settled[played[index] as number] as SongSymbol).uses++;
  return settled;
}

/** The harmony of the chords written in the parts from `start` up to `end`. */
export function harmonyOf(
  table: SymbolTable,
  symbols: SongSymbol[],
  start: number,
  end: number,
): Harmony {
  const [from, to] = [table.parts[start], table.parts[end]];
  const chords: Chord[] = [];
  const counts: number[] = [];
  for (let index = from?.firstSymbol ?? 0; index < (to?.firstSymbol ?? symbols.length); index++) {
    const { home, part } = table.symbols[index] as DraftSymbol;
    const { pieces, uses } = symbols[index] as SongSymbol;
    for (const piece of home === part ? pieces : []) {
      if (piece.kind !== "chord") continue;
      chords.push(piece);
      counts.push(uses);
    }
  }
  let last: Chord | undefined;
  for (
    let at = (to?.firstPlayed ?? table.played.length) - 1;
    !last && at >= (from?.firstPlayed ?? 0);
    at--
  ) {
    last = symbols[table.played[at] as number]?.pieces
      .filter((piece) => piece.kind === "chord")
      .pop();
  }
  return findHarmony(chords, counts, last);
}

/** Gives each symbol the key that it is written in, and the distance that the text moves it. */
export function placeInKeys(table: SymbolTable, symbols: SongSymbol[], keys: SettledKeys): void {
  table.symbols.forEach(({ part, home }, index) => {
    const symbol = symbols[index] as SongSymbol;
    symbol.key = keys.parts[home] ?? null;
    symbol.move = table.parts[part]?.transpose ?? 0;
    if (part === home) return;
    symbol.move += recallDistance(symbol.key ?? keys.opening, keys.parts[part] ?? keys.opening);
  });
}
