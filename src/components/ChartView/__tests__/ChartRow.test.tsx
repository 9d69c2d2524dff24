import { render, screen } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";
import { layoutFrom } from "@/lib/layout/__tests__/charts";
import { bundledFonts, widthOf } from "@/lib/layout/measurer";
import { FONT_FAMILY } from "@/themes/fonts";
import { LIGHT } from "@/themes/palette";
import { ChartRow } from "../ChartRow";

/** In ems, on both sides together. The y of "joy" overhangs by 0.15. */
const OVERHANG = 0.4;

/** Android 15 rounds a font size up, sizes a text by its advances, and wraps it by its ink. */
function onAndroid({ props }, density, room) {
  const { fontFamily, fontSize, marginRight } = StyleSheet.flatten(props.style);
  const face = Object.keys(FONT_FAMILY).find((each) => FONT_FAMILY[each] === fontFamily);
  const advance = (text) =>
    widthOf(text, bundledFonts(face), Math.ceil(fontSize * density) / density);
  const box = Math.min(room, advance(props.children));
  return {
    wraps: advance(props.children.trimEnd()) + OVERHANG * fontSize > box,
    takes: box + marginRight,
  };
}

it.each(["[G]Sing for [Cmaj]joy", "{c: Drums only}", `${"lanterns ".repeat(19)}of joy`])(
  "gives no text of %s a reason to wrap on Android",
  (line) => {
    const [row] = layoutFrom(line, { width: 2000, size: 15 }).rows;
    const width = row.cells.reduce((sum, cell) => sum + cell.width, 0);
    render(<ChartRow row={row} left={0} top={0} width={width} palette={LIGHT} />);
    const room = StyleSheet.flatten(screen.getByTestId(`chart-row-${row.kind}`).props.style).width;
    const texts = screen.UNSAFE_getAllByType(Text);
    for (const density of [1.5, 2.625, 3]) {
      expect(texts.filter((text) => onAndroid(text, density, room).wraps)).toHaveLength(0);
    }
    expect(onAndroid(texts.at(-1), 3, room).takes).toBeCloseTo(row.cells.at(-1).textWidth, 0);
  },
);
