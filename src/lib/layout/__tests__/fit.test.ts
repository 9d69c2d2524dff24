import { findFit, layOutFitted, SMALLEST_KEPT } from "../fit";
import { layOutInColumns, mightFit } from "../layOutForScreen";
import { showsWholeChart } from "../onScreen";
import { bottomOf } from "../rows";
import { chartFrom, layoutFrom, screenOf, verses } from "./charts";

const fit = (count, width, height, smallest) =>
  findFit(chartFrom(verses(count)), screenOf(width, height), smallest);

it("makes a short song large but not a word a row, and a longer one smaller", () => {
  expect(fit(1, 358, 660).size).toBe(35);
  expect(fit(4, 358, 660).size).toBeLessThan(30);
});

it.each([
  [2, 788, 1000, 1],
  [10, 788, 1000, 2],
  [14, 1148, 700, 3],
])("shows all of %i verses at %i by %i, in %i columns", (count, width, height, columns) => {
  const layout = layOutFitted(
    chartFrom(verses(count)),
    screenOf(width, height),
    fit(count, width, height),
  );
  expect(layout.columns).toBe(columns);
  expect(showsWholeChart(layout, height)).toBe(true);
});

it("rules out at a glance no song that would fit, however many of its lines are left out", () => {
  const screen = screenOf(358, 660);
  const fitting = [verses(3), verses(6), "la\n".repeat(26), `${"[G] [C]\n".repeat(90)}Row it slow`]
    .flatMap((text) => [chartFrom(text), chartFrom(text, 0, "words")])
    .flatMap((chart) => [13, 15, 22].map((size) => layOutInColumns(chart, screen, size, 1)))
    .filter((layout) => showsWholeChart(layout, screen.height));
  expect(fitting.length).toBeGreaterThan(12);
  expect(fitting.filter(({ chart, size }) => !mightFit(chart, screen, size, 1))).toHaveLength(0);
});

it("gives up on a song that would be too small to read", () => {
  expect(fit(12, 358, 660)).toBeNull();
});

it("keeps a song that only just fitted alone on one screen above a set's bar", () => {
  const alone = bottomOf(layoutFrom(verses(6), { size: 15 }).rows.at(-1));
  expect(fit(6, 358, alone).size).toBe(15);
  expect(fit(6, 358, alone - 49)).toBeNull();
  expect(fit(6, 358, alone - 49, SMALLEST_KEPT).size).toBe(14);
});

it("closes the rows up, at the same size, when a new key wraps one more line", () => {
  const text = `${verses(3)}\n[G] [C] [D] [G] [C] [D] [G] [C] [D] [G] [C] [D]`;
  const [written, raised] = [layoutFrom(text), layoutFrom(text, { transpose: 1 })];
  expect(raised.rows.length).toBeGreaterThan(written.rows.length);
  const screen = screenOf(358, bottomOf(written.rows.at(-1)));
  const layout = layOutFitted(raised.chart, screen, findFit(written.chart, screen));
  expect(layout.size).toBe(22);
  expect(showsWholeChart(layout, screen.height)).toBe(true);
});
