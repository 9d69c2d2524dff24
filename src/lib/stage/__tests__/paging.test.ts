import fc from "fast-check";
import { layoutFrom, verses } from "@/lib/layout/__tests__/charts";
import { rowOf } from "@/lib/layout/places";
import { bookmarkAt, END, positionOf, START } from "../bookmark";
import { pageAfter, pageBefore, showsTheEnd, showsTheStart } from "../paging";

it("turns 85% of the viewport", () => {
  const layout = layoutFrom(verses(20));
  expect(pageAfter(layout, { top: 0, height: 700 })).toBe(595);
  expect(pageBefore(layout, { top: 1000, height: 700 })).toBe(405);
});

it("shows every line whole on the way down, and on the way up", () => {
  const screens = fc.record({
    size: fc.integer({ min: 18, max: 66 }),
    height: fc.integer({ min: 190, max: 900 }),
  });
  fc.assert(
    fc.property(screens, ({ size, height }) => {
      const layout = layoutFrom(verses(6), { size });
      const unseen = (tops) =>
        layout.rows.filter(
          (row) =>
            row.kind !== "gap" &&
            !tops.some((top) => row.top >= top - 1 && row.top + row.height <= top + height + 1),
        );
      const down = [0];
      while (!showsTheEnd(layout, { top: down.at(-1), height })) {
        down.push(pageAfter(layout, { top: down.at(-1), height }));
      }
      const up = [Math.max(0, layout.height - height)];
      while (!showsTheStart({ top: up.at(-1), height }))
        up.push(pageBefore(layout, { top: up.at(-1), height }));
      expect([unseen(down), unseen(up)]).toEqual([[], []]);
    }),
  );
});

it("keeps the line being read in place from one layout to another", () => {
  const [small, large] = [
    layoutFrom(verses(20)),
    layoutFrom(verses(20), { size: 40, width: 700, transpose: 1 }),
  ];
  const bookmark = bookmarkAt(small, 1234);
  const y = positionOf(large, bookmark, 99_999);
  expect(rowOf(large, bookmark).line).toBe(rowOf(small, bookmark).line);
  expect(rowOf(large, bookmark).top - y).toBe(rowOf(small, bookmark).top - 1234);
  expect([positionOf(large, START, 500), positionOf(large, END, 500)]).toEqual([0, 500]);
});
