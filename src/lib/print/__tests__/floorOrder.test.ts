import { floorSections, layOutFloorSet } from "../floorOrder";
import { A4, printableArea } from "../paper";

const linesOf = (count, title = "Tin Roof") =>
  Array.from({ length: count }, (_, index) => ({
    number: String(index + 1),
    title,
    key: "B♭",
    detail: "Capo 3",
  }));

test.each([1, 12, 40, 300])("a set of %i songs stays on its page, whole and in order", (count) => {
  const lines = linesOf(count);
  const { columns } = layOutFloorSet(lines, A4);
  expect(columns.flat()).toMatchObject(lines);
  for (const rows of columns) {
    expect(rows.reduce((sum, row) => sum + row.height, 0)).toBeLessThan(printableArea(A4).height);
  }
});

test("twelve songs are set at over 40 points", () => {
  expect(layOutFloorSet(linesOf(12), A4).size).toBeGreaterThan(54);
});

test.each(["A very long way home ".repeat(5).trim(), "雨".repeat(120)])(
  "the longest title wraps, loses nothing and leaves the type large",
  (title) => {
    const lines = linesOf(12);
    lines[0].title = title;
    const { size, columns } = layOutFloorSet(lines, A4);
    expect(size).toBeGreaterThan(32);
    expect(columns[0][0].titleLines.join(title.includes(" ") ? " " : "")).toBe(title);
  },
);

test("markup in a title or a header stays text", () => {
  const { html } = floorSections([{ header: "<img>", lines: linesOf(1, "<script>") }], A4);
  expect(html).not.toMatch(/<img|<script/);
  expect(html).toContain("&lt;script&gt;");
});
