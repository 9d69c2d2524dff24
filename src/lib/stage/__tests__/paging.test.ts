import fc from "fast-check";
import { chartFrom, layoutFrom, screenOf, verses } from "@/lib/layout/__tests__/charts";
import { rowIndexOf } from "@/lib/layout/findRows";
import { layOutForScreen } from "@/lib/layout/layOutForScreen";
import { furthestTop, linesOnScreen, rowsOnScreen, settledPosition } from "@/lib/layout/onScreen";
import { bottomOf } from "@/lib/layout/rows";
import { bookmarkAt, END, positionOf, START } from "../bookmark";
import { pageAfter, pageBefore } from "../paging";
import { placeWholeRows } from "../placeRows";

const inColumns = layOutForScreen(chartFrom(verses(30)), screenOf(1148, 680), 22);

it("turns 85% of the viewport", () => {
  const layout = layoutFrom(verses(20));
  expect(pageAfter(layout, { top: 0, height: 700 })).toBe(595);
  expect(pageBefore(layout, { top: 1000, height: 700 })).toBe(405);
  const there = pageAfter(layout, { top: 0, height: 650 });
  expect(pageBefore(layout, { top: there, height: 650 })).toBe(0);
});

it("turns about 85% of what columns show, so that one page's last stanza leads the next", () => {
  const first = rowsOnScreen(inColumns, { top: 0, height: 680 });
  const top = pageAfter(inColumns, { top: 0, height: 680 });
  const [second] = rowsOnScreen(inColumns, { top, height: 680 });
  expect(second.first / first.at(-1).end).toBeCloseTo(0.85, 1);
  expect(inColumns.rows[second.first].kind).toBe("label");
  expect(pageBefore(inColumns, { top, height: 680 })).toBe(0);
});

it("shows every row whole and in order, both ways, in any number of columns and at any pixel density", () => {
  const stanza = fc.constantFrom(
    verses(1),
    "[G]Row it [C]slow\n[D]Row it home",
    "{soc}\n[C]Carry me [G]home\n{eoc}",
    "{c: Softly}\nplain words",
    `Bridge:\n${"[Am]round and ".repeat(25)}`,
    `{sot}\n${`e|${"--0--2--|".repeat(9)}\n`.repeat(6)}{eot}`,
  );
  const cases = fc.record({
    text: fc
      .array(stanza, { minLength: 1, maxLength: 16, size: "max" })
      .map((all) => all.join("\n\n")),
    size: fc.oneof(fc.integer({ min: 18, max: 30 }), fc.integer({ min: 18, max: 66 })),
    width: fc.integer({ min: 288, max: 1400 }),
    points: fc.integer({ min: 100, max: 900 }),
    density: fc.constantFrom(1, 1.5, 2, 2.625, 2.75, 3, 3.5),
    round: fc.constantFrom(Math.round, Math.floor, Math.ceil),
    shift: fc.constantFrom(0, 2),
  });
  const columnsTried = new Set();
  fc.assert(
    fc.property(cases, ({ text, size, width, points, density, round, shift }) => {
      const onDevice = (length) => round(length * density) / density;
      const height = onDevice(points);
      const chart = chartFrom(text, shift);
      const layout = layOutForScreen(chart, screenOf(width, height), size);
      columnsTried.add(layout.columns);
      const furthest = furthestTop(layout, height);
      const inked = layout.rows.filter((row) => row.kind !== "gap");

      function screensFrom(start, turn) {
        const screens = [];
        for (let asked = start; asked !== null;) {
          // The stage draws from the page's bookmark, and turns from what the device reports.
          const top = positionOf(layout, bookmarkAt(layout, asked), height, furthest);
          const reported = layout.columns === 1 ? onDevice(asked) : asked;
          asked = turn(layout, { top: settledPosition(asked, reported), height });
          const placed = placeWholeRows(layout, chart, { top, height });
          const scrolled = layout.columns === 1 ? reported : 0;
          const cutOff = placed.filter(
            ({ row, left, top: y }) =>
              y < scrolled - 1 ||
              y + bottomOf(row) - row.top > scrolled + height + 1 ||
              left + layout.width > width,
          );
          expect(cutOff).toEqual([]);
          screens.push(placed.map(({ row }) => row).filter((row) => row.kind !== "gap"));
        }
        return screens;
      }

      const end = positionOf(layout, END, height, furthest);
      for (const screens of [screensFrom(0, pageAfter), screensFrom(end, pageBefore).reverse()]) {
        expect([...new Set(screens.flat())].map(({ top }) => top)).toEqual(
          inked.map(({ top }) => top),
        );
      }
    }),
    { numRuns: 200, seed: 12 },
  );
  expect([...columnsTried].sort()).toEqual([1, 2, 3]);
});

it("counts a wrapped line as on screen only when all of its rows are", () => {
  const layout = layoutFrom(verses(2));
  const [, first, second, third] = layout.rows;
  expect(second.line).toBe(first.line);
  expect(linesOnScreen(layout, { top: 0, height: bottomOf(second) })).toEqual({
    first: 0,
    last: 1,
  });
  expect(linesOnScreen(layout, { top: 0, height: bottomOf(second) - 0.5 })).toEqual({
    first: 0,
    last: 0,
  });
  expect(linesOnScreen(layout, { top: second.top, height: bottomOf(third) - second.top })).toEqual({
    first: 2,
    last: 2,
  });
  expect(linesOnScreen(layout, { top: second.top, height: second.height })).toBeNull();
});

it("keeps the line being read from one layout to another, through columns too", () => {
  const small = layoutFrom(verses(30));
  const large = layoutFrom(verses(30), { size: 40, width: 700, transpose: 1 });
  const bookmark = JSON.parse(JSON.stringify(bookmarkAt(small, 1234)));
  const rowIn = (layout) => layout.rows[rowIndexOf(layout, bookmark)];
  expect(rowIn(large).line).toBe(rowIn(small).line);
  expect(rowIn(large).top - positionOf(large, bookmark, 700, 99_999)).toBe(rowIn(small).top - 1234);
  expect(bookmarkAt(inColumns, positionOf(inColumns, bookmark, 680, 0)).line).toBe(bookmark.line);
  expect([START, END].map((end) => positionOf(large, end, 700, 500))).toEqual([0, 500]);
});
