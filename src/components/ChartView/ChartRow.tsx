import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { textOf } from "@/lib/chordpro/lines";
import { CHORUS_BAR_PX, LABEL_PADDING } from "@/lib/layout/proportions";
import { bottomOf, type Cell, type Row } from "@/lib/layout/rows";
import { isBoxed } from "@/lib/layout/rowStyle";
import type { PlacedRow } from "@/lib/stage/placeRows";
import { INK_ROOM } from "@/services/inkRoom";
import { GUTTER } from "@/themes/metrics";
import type { Palette } from "@/themes/palette";
import { drawCell, RowContext, sameButForChord } from "./ChartCell";
import { boxFill, CHART_TEXT, textLook } from "./looks";

interface ChartRowProps extends PlacedRow {
  /** Of its column. */
  width: number;
  palette: Palette;
  /** The key has just changed. Only the chords are drawn again, and the spoken label follows later. */
  awaitsLayout: boolean;
}

function drawContent({ row, palette }: ChartRowProps): ReactNode {
  if (row.kind === "rule")
    return <View style={[styles.rule, { backgroundColor: palette.aside }]} />;
  if (row.kind === "tab") {
    return (
      <Text {...CHART_TEXT} style={textLook("mono", row.size, row.textHeight, palette.lyric)}>
        {row.cells.map(({ text }) => text + INK_ROOM).join("\n")}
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
  return <View style={[styles.box, box, row.rightToLeft && styles.reversed]}>{cells}</View>;
}

/** What a screen reader says for a row, in one stop: "G, D: Hello world". */
function spokenRow({ cells, symbolHeight }: Row): string {
  if (symbolHeight === 0) {
    return cells.map(({ symbol, text }) => (symbol ? `${symbol.text} ` : text)).join("");
  }
  const chords = cells.flatMap(({ symbol }) => symbol?.text ?? []).join(", ");
  const words = textOf(cells).trim();
  return chords && words ? `${chords}: ${words}` : chords || words;
}

/** No text may be made to wrap, and Android widens all of it by rounding font sizes up to its own pixels. */
function spareWidth({ row, width }: ChartRowProps): number {
  return Math.ceil(width / row.size) + 2 * row.size;
}

function drawFrame(props: ChartRowProps): ReactElement {
  const { row, left, top, width, palette } = props;
  const bar = row.inChorus ? CHORUS_BAR_PX : 0;
  const place = {
    left: GUTTER + left,
    top,
    width: row.kind === "rule" || row.rightToLeft ? width : width + spareWidth(props),
    height: row.height,
    paddingLeft: row.rightToLeft ? 0 : row.indent - bar,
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
      {row.rightToLeft ? (
        <View
          style={[styles.fromRight, { marginLeft: -spareWidth(props), marginRight: row.indent }]}
        >
          {drawContent(props)}
        </View>
      ) : (
        drawContent(props)
      )}
    </View>
  );
}

function sameFrame(before: ChartRowProps, after: ChartRowProps): boolean {
  const [old, row] = [before.row, after.row];
  return (
    before.left === after.left &&
    before.top === after.top &&
    before.width === after.width &&
    before.palette === after.palette &&
    old.kind === row.kind &&
    old.inChorus === row.inChorus &&
    old.size === row.size &&
    old.height === row.height &&
    old.indent === row.indent &&
    old.cells.length === row.cells.length &&
    old.cells.every((oldCell, index) => {
      const cell = row.cells[index] as Cell;
      const sameLabel = after.awaitsLayout || oldCell.symbol?.text === cell.symbol?.text;
      return sameLabel && sameButForChord(oldCell, cell);
    })
  );
}

const RowFrame = memo(drawFrame, sameFrame);

export const ChartRow = memo(function ChartRow(props: ChartRowProps): ReactElement {
  return (
    <RowContext value={props.row}>
      <RowFrame {...props} />
    </RowContext>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", flexDirection: "row" },
  fromRight: { flex: 1, flexDirection: "row-reverse" },
  reversed: { flexDirection: "row-reverse" },
  chorus: { borderLeftWidth: CHORUS_BAR_PX },
  rule: { flex: 1, height: 1, alignSelf: "center" },
  box: { flexDirection: "row", borderRadius: 6, borderWidth: 1, marginVertical: -1 },
});
