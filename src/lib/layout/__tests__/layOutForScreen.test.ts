import { fillColumns } from "../columns";
import { fitToScreen, layOutForScreen, showsWholeChart } from "../layOutForScreen";
import { bottomOf } from "../rows";
import { chartFrom, screenOf, verses } from "./charts";

const SHORT_LINES = "[G]Row it [C]slow\n".repeat(60);
const LONG_LINES = `${"[G]Lanterns on the water ".repeat(3)}\n`.repeat(30);

it.each([
  ["a phone", verses(20), screenOf(358, 730), 1],
  ["a tablet, when one column shows it all", verses(2), screenOf(1148, 680), 1],
  ["a tablet", verses(20), screenOf(1148, 680), 2],
  ["a tablet, when its lines are short", SHORT_LINES, screenOf(1148, 680), 3],
  ["a tablet, when its lines are long", LONG_LINES, screenOf(1148, 680), 1],
  ["a tablet set to one column", verses(20), { ...screenOf(1148, 680), oneColumn: true }, 1],
])("chooses a song's columns on %s", (_name, text, screen, columns) => {
  expect(layOutForScreen(chartFrom(text), screen, 22).columns).toBe(columns);
});

it("keeps every row lower than a very low screen", () => {
  const tab = `{sot}\n${"e|--0--2--|\n".repeat(6)}{eot}`;
  const { rows } = layOutForScreen(chartFrom(`${verses(2)}\n${tab}`), screenOf(536, 99), 66);
  expect(rows.filter((row) => bottomOf(row) - row.top > 99)).toEqual([]);
  expect(rows.filter((row) => row.kind === "tab").map(({ cells }) => cells.length)).toEqual([6]);
});

it("ends a column with a whole stanza where that costs little, and never with a label", () => {
  for (let height = 520; height < 1000; height += 7) {
    const layout = layOutForScreen(chartFrom(verses(40)), screenOf(1148, height), 22);
    const page = fillColumns(layout, 0, height);
    expect(page.map(({ first }) => layout.rows[first].kind)).toEqual(["label", "label"]);
  }
});

describe("fit to screen", () => {
  const fit = (count, width, height) =>
    fitToScreen(chartFrom(verses(count)), screenOf(width, height));

  it("makes a short song large but not a word a row, and a longer one smaller", () => {
    expect(fit(1, 358, 660).size).toBe(35);
    expect(fit(4, 358, 660).size).toBeLessThan(30);
  });

  it.each([
    [2, 788, 1000, 1],
    [10, 788, 1000, 2],
    [14, 1148, 700, 3],
  ])("shows all of %i verses at %i by %i, in %i columns", (count, width, height, columns) => {
    const layout = fit(count, width, height);
    expect(layout.columns).toBe(columns);
    expect(showsWholeChart(layout, height)).toBe(true);
  });

  it("gives up on a song that would be too small to read", () => {
    expect(fit(12, 358, 660)).toBeNull();
  });
});
