import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Cell, Row } from "@/lib/layout/rows";
import type { Palette } from "@/themes/palette";
import { ChartSymbolText } from "./ChartSymbolText";
import { ChartText } from "./ChartText";
import { KIND_INK, textLook } from "./looks";

const HYPHEN = "-";

/** A cell is given a width only when its chord, and not its text, decides it. */
function leastWidth({ width, textWidth }: Cell): number | null {
  return width > textWidth ? width : null;
}

/** Whether two cells look the same, but for their chords' names. */
export function sameBox(a: Cell, b: Cell): boolean {
  return (
    a.text === b.text &&
    a.face === b.face &&
    a.hyphen === b.hyphen &&
    !a.symbol === !b.symbol &&
    leastWidth(a) === leastWidth(b)
  );
}

/** A chord over its text, in one box, so that they line up whatever the text really measures. */
export function drawCell(cell: Cell, index: number, row: Row, palette: Palette): ReactElement {
  const { symbol, text, face, textWidth, hyphen } = cell;
  const look = textLook(face, row.size, row.textHeight, palette[KIND_INK[row.kind]]);
  const minWidth = leastWidth(cell);
  return (
    <View
      key={index}
      style={[symbol ? styles.cell : styles.textAlone, minWidth !== null && { minWidth }]}
    >
      {symbol && <ChartSymbolText index={index} palette={palette} />}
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
  hyphen: { position: "absolute", right: 0, bottom: 0, alignItems: "center" },
});
