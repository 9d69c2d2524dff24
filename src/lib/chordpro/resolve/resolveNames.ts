import type { WrittenChord } from "@/lib/music/chordGrammar";
import { findDialect, settleChord, type Chord, type Dialect } from "@/lib/music/dialect";
import { guessKey, scoreKey } from "@/lib/music/guessKey";
import type { Key } from "@/lib/music/key";
import { B_FLAT } from "@/lib/music/note";
import { isBareB } from "@/lib/music/readNote";
import type { Remark, WrittenPiece } from "@/lib/music/readWord";
import { settleKey } from "@/lib/music/settleKey";
import type { SymbolTable } from "../chords/symbolTable";
import type { SongSymbol } from "../parsedSong";
import { harmonyOfRegions } from "./harmony";

export interface NamedSymbols {
  dialect: Dialect;
  symbols: SongSymbol[];
}

const F_SHARP = 6;
const FAR_BETTER = 0.8;
/** The tonics of F, B♭, E♭ and A♭, and of their minors, whose scales have B flat. */
const WITH_B_FLAT = { major: [-1, -2, -3, -4], minor: [2, 1, 0, -1] };

function nameSymbols({ symbols }: SymbolTable, dialect: Dialect): NamedSymbols {
  const settle = (piece: WrittenPiece): Chord | Remark =>
    piece.kind === "chord" ? settleChord(piece, dialect) : piece;
  return {
    dialect,
    symbols: symbols.map(({ pieces, unbracketed, capoMove, uses }) => ({
      pieces: pieces.map(settle),
      unbracketed,
      key: null,
      spellingKey: null,
      move: 0,
      capo: 0,
      capoMove,
      uses,
    })),
  };
}

/** B is played as a major chord, and nothing speaks for B natural, as Bm, G/B, Bb or A# would. */
function mayMeanBFlat(chords: WrittenChord[]): boolean {
  const onB = chords.filter(({ root }) => root && isBareB(root));
  const against = chords.some(
    ({ root, bass }) =>
      root?.note === B_FLAT ||
      (root !== null && root.note > F_SHARP) ||
      bass?.note === B_FLAT ||
      (bass && isBareB(bass) && /^[GE]$/.test(root?.text ?? "")),
  );
  const qualities = onB.map(({ quality }) => quality).join();
  return !against && /major|open/.test(qualities) && !/minor|diminished/.test(qualities);
}

/** How well the opening chords fit a key, when they are read in one way. A named key is the only candidate. */
function findFit(
  table: SymbolTable,
  { dialect, symbols }: NamedSymbols,
  capo: boolean,
): { key: Key; score: number } | null {
  const harmony = harmonyOfRegions(table, symbols, 0, 1);
  const named = capo ? null : table.regions[0]?.named;
  const key = named ? settleKey(named, dialect, harmony) : guessKey(harmony);
  if (!key || harmony.triads.length < (named ? 2 : 3)) return null;
  return { key, score: scoreKey(harmony, key) };
}

/**
 * Decides how the chart names its notes, from its sure chords alone, and gives each chord its notes.
 * "F B C" fits no key with B natural, and F major with B flat, so that chart is in German.
 */
export function resolveNames(
  table: SymbolTable,
  germanNames: boolean | null,
  capo: boolean,
): NamedSymbols {
  const chords = table.symbols
    .flatMap(({ pieces, sure }) => (sure ? pieces : []))
    .filter((piece) => piece.kind === "chord");
  const tonics = table.regions
    .map(({ named }) => named?.tonic)
    .filter((tonic) => tonic !== undefined);
  const asWritten = nameSymbols(table, findDialect(chords, tonics, germanNames));
  if (germanNames !== null || asWritten.dialect.bareBIsFlat || !mayMeanBFlat(chords))
    return asWritten;
  const german = nameSymbols(table, findDialect(chords, tonics, true));
  const [natural, flat] = [findFit(table, asWritten, capo), findFit(table, german, capo)];
  if (!natural || !flat) return asWritten;
  // A chart with lowercase minors is German already, so there any better fit is enough.
  const better = asWritten.dialect.lowercaseIsMinor
    ? flat.score > natural.score
    : flat.score > natural.score + FAR_BETTER &&
      WITH_B_FLAT[flat.key.minor ? "minor" : "major"].includes(flat.key.tonic);
  return better ? german : asWritten;
}
