import { fillColumns } from "../columns";
import { layOutForScreen } from "../layOutForScreen";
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
