import { type ChartSymbol, type PieceRole, type SymbolPiece } from "@/lib/chart/chart";
import { BOLD, ITALIC, textOf } from "@/lib/chordpro/lines";
import { faceFor, hasJapanese, type Face } from "./faces";
import { widthOf } from "./measurer";
import type { Measurer } from "./rows";

const ROLE_SCALE: Record<PieceRole, number> = {
  chord: 1,
  untransposed: 1,
  mark: 1,
  raised: 0.68,
  sounding: 0.72,
};

export function pieceFace({ role, text, borrowed }: SymbolPiece): Face {
  if (borrowed) return faceFor(ITALIC, hasJapanese(text));
  return faceFor(role === "mark" || role === "sounding" ? 0 : BOLD, hasJapanese(text));
}

export function pieceSize({ role }: SymbolPiece, symbolSize: number): number {
  return symbolSize * ROLE_SCALE[role];
}

/** In thousandths of an em. */
export function symbolWidth({ pieces }: ChartSymbol, measurer: Measurer): number {
  const thousandths = pieces.reduce(
    (sum, piece) => sum + widthOf(piece.text, measurer(pieceFace(piece)), pieceSize(piece, 1000)),
    0,
  );
  return Math.round(thousandths);
}

/** So many characters of an unspaced annotation stay readable in a row at the largest size. */
const LONGEST_PART = 8;
const PARTS = new RegExp(` +|[^ ]{1,${LONGEST_PART}}`, "gu");

/** Cuts a symbol that is too wide for any row into its words, so that they can wrap. */
export function wordsOf(symbol: ChartSymbol): ChartSymbol[] {
  const words: SymbolPiece[][] = [[]];
  for (const { role, text, borrowed } of symbol.pieces) {
    const parts =
      text.match(role === "mark" || role === "untransposed" ? PARTS : / +|[^ ]+/g) ?? [];
    parts.forEach((part, index) => {
      if (index > 0 || part.startsWith(" ")) words.push([]);
      if (!part.startsWith(" ")) words.at(-1)?.push({ role, text: part, borrowed });
    });
  }
  return words
    .filter((pieces) => pieces.length > 0)
    .map((pieces) => ({ ...symbol, pieces, text: textOf(pieces) }));
}
