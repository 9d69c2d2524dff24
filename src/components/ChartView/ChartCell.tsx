import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View, type TextStyle } from "react-native";
import type { ChartSymbol, SymbolPiece } from "@/lib/chart/chart";
import { isBoxed } from "@/lib/layout/layOutChart";
import { LEAST_SYMBOL_GAP } from "@/lib/layout/proportions";
import type { Cell, Row } from "@/lib/layout/rows";
import { pieceFace, pieceSize } from "@/lib/layout/symbols";
import type { Palette } from "@/themes/palette";
import { KIND_INK, ROLE_INK, textLook } from "./looks";

const HYPHEN = "-";

interface RunProps {
  text: string;
  look: TextStyle;
  testID?: string;
}

/** The chart has its own size, so it ignores the system's. */
export const ChartText = memo(function ChartText({ text, look, testID }: RunProps): ReactElement {
  return (
    <Text testID={testID} allowFontScaling={false} textBreakStrategy="simple" style={look}>
      {text}
    </Text>
  );
});

function drawSymbol(symbol: ChartSymbol, cell: Cell, row: Row, palette: Palette): ReactElement {
  const height = row.symbolHeight || row.textHeight;
  // Keeps chords apart even over letters that the fonts lack, whose widths are guessed.
  const gap = row.symbolHeight > 0 ? Math.floor(row.size * LEAST_SYMBOL_GAP) : 0;
  function lookOf(piece: SymbolPiece): TextStyle {
    const size = Math.floor(pieceSize(piece, cell.symbolSize));
    const ink = isBoxed(row.kind) ? KIND_INK[row.kind] : ROLE_INK[piece.role];
    const lineHeight = piece.role === "raised" ? Math.round(height * 0.7) : height;
    return textLook(
      pieceFace(piece),
      size,
      lineHeight,
      palette[ink],
      piece === symbol.pieces.at(-1) ? gap : 0,
    );
  }
  const [first, second] = symbol.pieces;
  const testID = symbol.grips.length > 0 ? "chart-chord" : "chart-mark";
  if (first && !second) return <ChartText testID={testID} text={first.text} look={lookOf(first)} />;
  return (
    <View testID={testID} style={styles.pieces}>
      {symbol.pieces.map((piece, index) => (
        <ChartText key={index} text={piece.text} look={lookOf(piece)} />
      ))}
    </View>
  );
}

/**
 * A chord over its text, in one box, so that they line up whatever the text really measures. The
 * box is given a width only when the chord is what decides it.
 */
export function drawCell(cell: Cell, key: number, row: Row, palette: Palette): ReactElement {
  const { symbol, text, face, width, textWidth, hyphen } = cell;
  const look = textLook(face, row.size, row.textHeight, palette[KIND_INK[row.kind]]);
  return (
    <View
      key={key}
      style={[symbol ? styles.cell : styles.textAlone, width > textWidth && { minWidth: width }]}
    >
      {symbol && drawSymbol(symbol, cell, row, palette)}
      {text !== "" && row.textHeight > 0 && (
        <ChartText
          testID={row.kind === "sung" ? "chart-lyric" : undefined}
          text={text}
          look={look}
        />
      )}
      {hyphen && row.textHeight > 0 && (
        <View aria-hidden style={[styles.hyphen, { left: textWidth }]}>
          <ChartText testID="chart-hyphen" text={HYPHEN} look={look} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "flex-start" },
  textAlone: { alignItems: "flex-start", justifyContent: "flex-end" },
  pieces: { flexDirection: "row", alignItems: "flex-start" },
  hyphen: { position: "absolute", right: 0, bottom: 0, alignItems: "center" },
});
