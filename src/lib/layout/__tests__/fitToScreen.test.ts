import { fitToScreen, SMALLEST_READABLE } from "../fitToScreen";
import { chartFrom, optionsFor, verses } from "./charts";

const fit = (count, width, height) =>
  fitToScreen(chartFrom(verses(count)), optionsFor(width), height);

it("makes a short song large, and a longer one smaller", () => {
  expect(fit(1, 358, 660).size).toBeGreaterThan(30);
  expect(fit(4, 358, 660).size).toBeLessThan(fit(1, 358, 660).size);
});

it.each([
  [2, 788, 1000, 1],
  [10, 788, 1000, 2],
  [14, 1148, 700, 3],
])("shows all of %i verses at %i by %i, in %i columns", (count, width, height, columns) => {
  const layout = fit(count, width, height);
  expect(layout.columns).toBe(columns);
  expect(layout.size).toBeGreaterThanOrEqual(SMALLEST_READABLE);
  expect(layout.rows.filter((row) => row.kind === "label")).toHaveLength(count);
  for (const row of layout.rows) {
    expect(row.top + row.height).toBeLessThanOrEqual(height);
    expect(row.left + layout.width).toBeLessThanOrEqual(width + 0.01);
  }
});

it("never leaves a label at the foot of a column", () => {
  const labelsAlone = [];
  for (let height = 500; height < 1000; height += 7) {
    const rows = fit(9, 1148, height).rows;
    labelsAlone.push(
      ...rows.filter((row, index) => row.kind === "label" && rows[index + 1].left !== row.left),
    );
  }
  expect(labelsAlone).toEqual([]);
});

it("gives up on a song that would be too small to read", () => {
  expect(fit(12, 358, 660)).toBeNull();
});
