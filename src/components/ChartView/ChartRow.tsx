import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { CHORUS_BAR_PX, LABEL_PADDING } from "@/lib/layout/proportions";
import { bottomOf, type Cell, type Row } from "@/lib/layout/rows";
import { isBoxed } from "@/lib/layout/rowStyle";
import type { PlacedRow } from "@/lib/stage/placeRows";
import { GUTTER } from "@/themes/metrics";
import type { Palette } from "@/themes/palette";
import { drawCell, RowContext, sameButForChord } from "./ChartCell";
import { boxFill, CHART_TEXT, textLook } from "./looks";

interface RowContentProps {
  row: Row;
  palette: Palette;
}

function drawContent({ row, palette }: RowContentProps): ReactNode {
  if (row.kind === "rule")
    return <View style={[styles.rule, { backgroundColor: palette.aside }]} />;
  if (row.kind === "tab") {
    return (
      <Text {...CHART_TEXT} style={textLook("mono", row.size, row.textHeight, palette.lyric)}>
        {row.cells.map(({ text }) => text).join("\n")}
      </Text>
    );
  }
  const cells = row.cells.map((cell, index) => drawCell(cell, index, row, palette));
  if (!isBoxed(row.kind)) return cells;
  const fill = boxFill(row);
  const box = {
    backgroundColor: fill ? palette[fill] : undefined,
    borderColor: palette[fill ?? "aside"],
    paddingHorizontal: row.size * LABEL_PADDING - 1,
  };
  return <View style={[styles.box, box]}>{cells}</View>;
}

function sameButForChords(a: RowContentProps, b: RowContentProps): boolean {
  const [one, other] = [a.row, b.row];
  return (
    a.palette === b.palette &&
    one.kind === other.kind &&
    one.inChorus === other.inChorus &&
    one.size === other.size &&
    one.textHeight === other.textHeight &&
    one.cells.length === other.cells.length &&
    one.cells.every((cell, index) => sameButForChord(cell, other.cells[index] as Cell))
  );
}

const RowContent = memo(drawContent, sameButForChords);

/** What a screen reader says for a row, in one stop: "G, D: Hello world". */
function spokenRow({ cells, symbolHeight }: Row): string {
  if (symbolHeight === 0) {
    return cells.map(({ symbol, text }) => (symbol ? `${symbol.text} ` : text)).join("");
  }
  const chords = cells.flatMap(({ symbol }) => symbol?.text ?? []).join(", ");
  const words = cells
    .map(({ text }) => text)
    .join("")
    .trim();
  return chords && words ? `${chords}: ${words}` : chords || words;
}

interface ChartRowProps extends PlacedRow {
  /** Of its column. */
  width: number;
  palette: Palette;
}

function drawRow({ row, left, top, width, palette }: ChartRowProps): ReactElement {
  const bar = row.inChorus ? CHORUS_BAR_PX : 0;
  const place = {
    left: GUTTER + left,
    top,
    // The gutter takes up any rounding, so that no text is ever made to wrap.
    width: row.kind === "rule" ? width : width + GUTTER,
    height: row.height,
    paddingLeft: row.indent - bar,
    paddingBottom: row.top + row.height - bottomOf(row),
  };
  const spoken = row.cells.length > 0;
  return (
    <View
      testID={`chart-row-${row.kind}`}
      accessible={spoken}
      aria-label={spoken ? spokenRow(row) : undefined}
      style={[styles.row, place, bar > 0 && [styles.chorus, { borderLeftColor: palette.lyric }]]}
    >
      <RowContext value={row}>
        <RowContent row={row} palette={palette} />
      </RowContext>
    </View>
  );
}

/** A row that is laid out again with the same chords in the same places is not drawn again. */
function sameRow(a: ChartRowProps, b: ChartRowProps): boolean {
  if (a.left !== b.left || a.top !== b.top || a.width !== b.width) return false;
  if (a.row === b.row) return a.palette === b.palette;
  return (
    a.row.height === b.row.height &&
    a.row.indent === b.row.indent &&
    sameButForChords(a, b) &&
    a.row.cells.every(({ symbol, symbolSize }, index) => {
      const other = b.row.cells[index] as Cell;
      return symbol === other.symbol && symbolSize === other.symbolSize;
    })
  );
}

export const ChartRow = memo(drawRow, sameRow);

const styles = StyleSheet.create({
  row: { position: "absolute", flexDirection: "row" },
  chorus: { borderLeftWidth: CHORUS_BAR_PX },
  rule: { flex: 1, height: 1, alignSelf: "center" },
  box: { flexDirection: "row", borderRadius: 6, borderWidth: 1, marginVertical: -1 },
});
