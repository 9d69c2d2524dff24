import { createContext, useContext, type ReactElement } from "react";
import { StyleSheet, Text, View, type TextStyle } from "react-native";
import type { SymbolPiece } from "@/lib/chart/chart";
import { LEAST_SYMBOL_GAP } from "@/lib/layout/proportions";
import { markedRightToLeft } from "@/lib/layout/rightToLeft";
import type { Cell, Row } from "@/lib/layout/rows";
import { pieceFace, pieceSize } from "@/lib/layout/symbols";
import { INK_ROOM } from "@/services/inkRoom";
import type { Palette } from "@/themes/palette";
import { CHART_TEXT, pieceInk, textInk, textLook } from "./looks";

const HYPHEN = "-";
/** In ems. */
const HYPHEN_ROOM = 0.4;
const RAISED_LEADING = 0.7;

/** Brings a new key's chords past the cells of a row, which then need not be drawn again. */
export const RowContext = createContext<Row | null>(null);

/** The symbol of the cell at `index` in its row. Its margin widens a cell that it is too wide for. */
function CellSymbol({ index, palette }: { index: number; palette: Palette }): ReactElement | null {
  const row = useContext(RowContext);
  const cell = row?.cells[index];
  if (!row || !cell?.symbol) return null;
  const { pieces, chordShapes } = cell.symbol;
  const height = row.symbolHeight || row.textHeight;
  // The least gap keeps chords apart even over letters that the fonts lack, whose widths are guessed.
  const leastGap = row.symbolHeight > 0 ? Math.floor(row.size * LEAST_SYMBOL_GAP) : 0;
  const textDecides = row.textHeight > 0 && cell.width === cell.textWidth;
  const gap = textDecides ? 0 : cell.width - cell.symbolWidth;
  const [first, second] = pieces;
  const bare = !second && !row.rightToLeft;
  const lookOf = (piece: SymbolPiece): TextStyle =>
    textLook(
      pieceFace(piece),
      Math.floor(pieceSize(piece, cell.symbolSize)),
      piece.role === "raised" ? Math.round(height * RAISED_LEADING) : height,
      palette[pieceInk(row, piece.role)],
      false,
      bare ? leastGap : 0,
    );

  const testID = chordShapes.length > 0 ? "chart-chord" : "chart-mark";
  if (first && bare) {
    const look = lookOf(first);
    return (
      <Text
        {...CHART_TEXT}
        testID={testID}
        style={gap > leastGap ? [look, { paddingRight: gap - leastGap }] : look}
      >
        {first.text + INK_ROOM}
      </Text>
    );
  }
  const margin = { [row.rightToLeft ? "marginLeft" : "marginRight"]: Math.max(gap, leastGap) };
  return (
    <View testID={testID} style={[styles.pieces, margin]}>
      {pieces.map((piece, place) => (
        <Text {...CHART_TEXT} key={place} style={lookOf(piece)}>
          {piece.text + INK_ROOM}
        </Text>
      ))}
    </View>
  );
}

/** Whether two cells look the same, but for their chords' names. */
export function sameButForChord(a: Cell, b: Cell): boolean {
  return (
    a.text === b.text &&
    a.face === b.face &&
    a.highlighted === b.highlighted &&
    a.hyphen === b.hyphen &&
    a.textWidth === b.textWidth &&
    !a.symbol === !b.symbol
  );
}

/** A chord over its text, in one box, so that they line up whatever the text really measures. */
export function drawCell(cell: Cell, index: number, row: Row, palette: Palette): ReactElement {
  const { symbol, text, face, textWidth, hyphen, highlighted } = cell;
  const { rightToLeft } = row;
  const look = textLook(face, row.size, row.textHeight, palette[textInk(row)], rightToLeft);
  const boxed = symbol !== null || hyphen;
  const words = text !== "" && row.textHeight > 0 && (
    <Text
      {...CHART_TEXT}
      key={index}
      testID={row.kind === "sung" ? "chart-lyric" : undefined}
      style={[look, !boxed && styles.foot, highlighted && { backgroundColor: palette.outline }]}
    >
      {(rightToLeft ? markedRightToLeft(text) : text) + INK_ROOM}
    </Text>
  );
  if (!boxed) return words || <View key={index} style={{ width: textWidth }} />;
  return (
    <View
      key={index}
      style={[
        rightToLeft ? styles.cellFromRight : styles.cell,
        !symbol && styles.foot,
        hyphen && { minWidth: textWidth + row.size * HYPHEN_ROOM },
      ]}
    >
      {symbol && <CellSymbol index={index} palette={palette} />}
      {words}
      {hyphen && row.textHeight > 0 && (
        <View aria-hidden style={[styles.hyphen, { [rightToLeft ? "right" : "left"]: textWidth }]}>
          <Text {...CHART_TEXT} testID="chart-hyphen" style={[look, styles.noMargin]}>
            {HYPHEN}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "flex-start" },
  cellFromRight: { alignItems: "flex-end" },
  foot: { alignSelf: "flex-end", flexShrink: 0 },
  noMargin: { marginLeft: 0, marginRight: 0 },
  pieces: { flexDirection: "row", alignItems: "flex-start" },
  hyphen: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center" },
});
