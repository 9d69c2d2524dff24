import { floorSections, layOutFloorSet } from "../floorOrder";
import { A4, printableArea } from "../paper";

const linesOf = (count, title = "Tin Roof") =>
  Array.from({ length: count }, (_, index) => ({
    number: String(index + 1),
    title,
    key: "B♭",
    detail: "Capo 3",
  }));

test.each([1, 12, 40, 300])("a set of %i songs stays on its page", (count) => {
  const { rows, columns, rowHeight, size } = layOutFloorSet(linesOf(count), A4);
  expect(rows * columns).toBeGreaterThanOrEqual(count);
  expect(rows * rowHeight).toBeLessThan(printableArea(A4).height);
  expect(rowHeight).toBeGreaterThan(size);
});

test("twelve songs are set at over 45 points, and one long title does not make them small", () => {
  const lines = linesOf(12);
  expect(layOutFloorSet(lines, A4).size).toBeGreaterThan(60);
  lines[0].title = "A very long title ".repeat(6);
  expect(layOutFloorSet(lines, A4).size).toBe(40);
});

test("markup in a title or a header stays text", () => {
  const { html } = floorSections([{ header: "<img>", lines: linesOf(1, "<script>") }], A4);
  expect(html).not.toMatch(/<img|<script/);
  expect(html).toContain("&lt;script&gt;");
});
