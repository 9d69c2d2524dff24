import fc from "fast-check";
import { hasTabs } from "@/lib/chart/foldTabs";
import { layOutChart } from "../layOutChart";
import { bundledFonts, widthOf } from "../measurer";
import { rowsOnScreen } from "../onScreen";
import { chartWith, drawn, layoutFrom, optionsFor } from "./charts";

const tabRows = (strings, width) =>
  layoutFrom(`{sot}\n${strings.join("\n")}\n{eot}`, { width }).rows.map(({ cells }) =>
    cells.map(({ text }) => text),
  );

const STAVE = [
  "  Am                                   G",
  "|---0-----0-----0--|---0-----0-----0-|---3-----3-----3-|",
  "|-----1-----1------|-----1-----1-----|-----0-----0-----|",
  "  Row      it        slowly       homeward    now",
].join("\n");

describe("a tab wider than the screen", () => {
  it("wraps at its bars, with all strings together and named again", () => {
    const bars = (name, fret) => `${name}|${`--${fret}---${fret}---${fret}--|`.repeat(3)}`;
    expect(tabRows([bars("e", 0), bars("B", 1)])).toEqual([
      ["e|--0---0---0--|--0---0---0--|", "B|--1---1---1--|--1---1---1--|"],
      ["e|--0---0---0--|", "B|--1---1---1--|"],
    ]);
  });

  it("draws no bar line where it cuts inside a bar", () => {
    const rows = tabRows([`e|${"--0".repeat(20)}-|`, `B|${"--1".repeat(20)}-|`]);
    expect(rows.map(([high]) => high.slice(0, 2))).toEqual(["e|", "e "]);
  });

  it("loses nothing, parts no fret number, and leaves no piece with only a bar line or a count", () => {
    const tabs = fc.record({
      beats: fc.integer({ min: 1, max: 20 }),
      bars: fc.integer({ min: 1, max: 4 }),
      after: fc.constantFrom("", "|", " (x4)", " x2"),
      width: fc.integer({ min: 288, max: 500 }),
    });
    fc.assert(
      fc.property(tabs, ({ beats, bars, after, width }) => {
        const string = (beat) => `${beat.repeat(beats)}-|`.repeat(bars);
        const rows = tabRows([`e|${string("-12-10")}${after}`, `B|${string("------")}`], width);
        const pieces = rows.map(([high]) => high.slice(2));
        expect(pieces.join("")).toBe(string("-12-10") + after);
        expect(pieces.filter((piece) => piece.endsWith("1") || !piece.includes("-"))).toEqual([]);
        expect(rows.filter(([high]) => widthOf(high, bundledFonts("mono"), 14) > width)).toEqual(
          [],
        );
      }),
      { numRuns: 300 },
    );
  });

  it("keeps each chord over its beat and each word under the bar that it starts in", () => {
    const layout = layoutFrom(STAVE);
    const [am, first, g, second] = layout.rows;
    expect(layout.rows.map(({ kind }) => kind)).toEqual(["tabChords", "tab", "tabChords", "tab"]);
    expect([first, second].map(({ cells }) => cells[2].text.trim().split(/ +/))).toEqual([
      ["Row", "it", "slowly", "homeward"],
      ["now"],
    ]);
    const columnOf = ({ indent }) => Math.round(indent / widthOf("-", bundledFonts("mono"), 14));
    expect(columnOf(am)).toBe(2);
    expect(second.cells[0].text.slice(columnOf(g))).toBe("--3-----3-----3-|");
  });

  it("transposes the chords over it, and never shows them without their piece", () => {
    const layout = layoutFrom(`${STAVE}\n\n${STAVE}`, { transpose: 2 });
    expect(drawn(layout).filter((row) => row.startsWith("["))).toEqual([
      "[Bm]",
      "[A]",
      "[Bm]",
      "[A]",
    ]);
    for (let height = 160; height < layout.height; height += 5) {
      const [{ end }] = rowsOnScreen(layout, { top: 0, height });
      expect(layout.rows[end - 1].kind).not.toBe("tabChords");
    }
  });
});

describe("folded tabs", () => {
  const rowsOf = (...song) => drawn(layOutChart(chartWith(...song), optionsFor(600)));

  it("are one line for a run of staves, and leave their chords on their words", () => {
    expect(rowsOf(`${STAVE}\n\n${STAVE}`, { tabsFolded: true, transpose: 2 })).toEqual([
      "Tab …",
      "[Bm]Row it slowly [A]homeward now",
      "",
      "[Bm]Row it slowly [A]homeward now",
    ]);
  });

  it.each([
    ["guitar", null, false],
    ["both", null, false],
    ["sounding", null, true],
    ["bb", null, true],
    ["sounding", false, false],
  ])("for the part %s, with %s remembered, are %s", (part, tabsFolded, folded) => {
    expect(rowsOf(STAVE, { tabsFolded }, part).includes("Tab …")).toBe(folded);
  });

  it("do not hide a block that only lines chords up with words", () => {
    const text = "{sot}\nEm      D\nRow it slow\n{eot}";
    expect(hasTabs(chartWith(text, {}))).toBe(false);
    expect(rowsOf(text, { tabsFolded: true })).toEqual(rowsOf(text, {}));
  });
});
