import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { isBoxed } from "@/lib/layout/formats";
import { LABEL_PADDING } from "@/lib/layout/proportions";
import type { Cell, Row } from "@/lib/layout/rows";
import { GUTTER } from "@/themes/metrics";
import type { Palette } from "@/themes/palette";
import { drawCell, sameBox } from "./ChartCell";
import { RowContext } from "./ChartSymbolText";
import { ChartText } from "./ChartText";
import { textLook } from "./looks";

interface ChartRowProps {
  row: Row;
  /** Of its column. */
  width: number;
  palette: Palette;
}

function drawTab({ row, width, palette }: ChartRowProps): ReactElement {
  const look = textLook("mono", row.size, row.textHeight, palette.lyric);
  return (
    <View style={{ width: width - row.indent }}>
      <ScrollView horizontal testID="chart-tab" showsHorizontalScrollIndicator={false}>
        <View>
          {row.cells.map(({ text }, index) => (
            <ChartText key={index} text={text || " "} look={look} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function drawCells({ row, palette }: ChartRowProps): ReactElement | ReactElement[] {
  const cells = row.cells.map((cell, index) => drawCell(cell, index, row, palette));
  if (!isBoxed(row.kind)) return cells;
  const backgroundColor = row.kind === "key" ? palette.chord : palette.aside;
  const box = { backgroundColor, paddingHorizontal: row.size * LABEL_PADDING };
  return <View style={[styles.box, box]}>{cells}</View>;
}

const FRAME = [
  "kind",
  "inChorus",
  "left",
  "indent",
  "top",
  "height",
  "size",
  "symbolHeight",
] as const;

function sameFrame(a: ChartRowProps, b: ChartRowProps): boolean {
  return (
    a.width === b.width &&
    a.palette === b.palette &&
    FRAME.every((measure) => a.row[measure] === b.row[measure]) &&
    a.row.cells.length === b.row.cells.length &&
    a.row.cells.every((cell, index) => sameBox(cell, b.row.cells[index] as Cell))
  );
}

const RowFrame = memo(function RowFrame(props: ChartRowProps): ReactElement {
  const { row, width, palette } = props;
  const drawnHeight = row.kind === "tab" ? row.height : row.symbolHeight + row.textHeight;
  const place = {
    left: GUTTER + row.left,
    top: row.top,
    // The gutter takes up any rounding, so that no text is ever made to wrap.
    width: width + GUTTER,
    height: row.height,
    paddingLeft: row.indent,
    paddingBottom: Math.max(0, row.height - drawnHeight),
  };
  return (
    <View testID={`chart-row-${row.kind}`} style={[styles.row, place]}>
      {row.inChorus && <View style={[styles.chorusRule, { backgroundColor: palette.aside }]} />}
      {row.kind === "tab" ? drawTab(props) : drawCells(props)}
    </View>
  );
}, sameFrame);

export const ChartRow = memo(function ChartRow(props: ChartRowProps): ReactElement {
  return (
    <RowContext value={props.row}>
      <RowFrame {...props} />
    </RowContext>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", flexDirection: "row" },
  chorusRule: { position: "absolute", left: 0, top: 0, bottom: 0, width: 3 },
  box: { borderRadius: 6, flexDirection: "row" },
});
