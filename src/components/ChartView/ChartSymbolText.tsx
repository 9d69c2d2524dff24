import { createContext, useContext, type ReactElement } from "react";
import { StyleSheet, View, type TextStyle } from "react-native";
import type { SymbolPiece } from "@/lib/chart/chart";
import { isBoxed } from "@/lib/layout/formats";
import { LEAST_SYMBOL_GAP } from "@/lib/layout/proportions";
import type { Row } from "@/lib/layout/rows";
import { pieceFace, pieceSize } from "@/lib/layout/symbols";
import type { Palette } from "@/themes/palette";
import { ChartText } from "./ChartText";
import { KIND_INK, ROLE_INK, textLook } from "./looks";

/** Brings a new key's chords past a row and its cells, which then need not be drawn again. */
export const RowContext = createContext<Row | null>(null);

const RAISED_LEADING = 0.7;

interface ChartSymbolTextProps {
  /** Of its cell in the row. */
  index: number;
  palette: Palette;
}

export function ChartSymbolText({ index, palette }: ChartSymbolTextProps): ReactElement | null {
  const row = useContext(RowContext);
  const cell = row?.cells[index];
  if (!row || !cell?.symbol) return null;
  const { pieces, chordShapes } = cell.symbol;
  const height = row.symbolHeight || row.textHeight;
  // Keeps chords apart even over letters that the fonts lack, whose widths are guessed.
  const gap = row.symbolHeight > 0 ? Math.floor(row.size * LEAST_SYMBOL_GAP) : 0;

  const lookOf = (piece: SymbolPiece): TextStyle =>
    textLook(
      pieceFace(piece),
      Math.floor(pieceSize(piece, cell.symbolSize)),
      piece.role === "raised" ? Math.round(height * RAISED_LEADING) : height,
      palette[isBoxed(row.kind) ? KIND_INK[row.kind] : ROLE_INK[piece.role]],
      piece === pieces.at(-1) ? gap : 0,
    );

  const [first, second] = pieces;
  const testID = chordShapes.length > 0 ? "chart-chord" : "chart-mark";
  if (first && !second) return <ChartText testID={testID} text={first.text} look={lookOf(first)} />;
  return (
    <View testID={testID} style={styles.pieces}>
      {pieces.map((piece, place) => (
        <ChartText key={place} text={piece.text} look={lookOf(piece)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pieces: { flexDirection: "row", alignItems: "flex-start" } });
