import fc from "fast-check";
import { withEntryAt } from "@/lib/model/setlist";
import { groupByPeriod } from "@/lib/model/setlistPeriods";

const show = (id, date, createdAt = "2027-01-01T00:00:00.000Z") => ({ id, date, createdAt });

test("upcoming shows come nearest first, then undated, then past shows latest first", () => {
  const groups = groupByPeriod(
    [
      show("last year", "2026-03-01"),
      show("summer", "2027-07-01"),
      show("old idea", null),
      show("yesterday", "2027-03-04"),
      show("new idea", null, "2027-02-01T00:00:00.000Z"),
      show("tonight", "2027-03-05"),
    ],
    "2027-03-05",
  );
  expect(groups.map(({ period, setlists }) => [period, setlists.map(({ id }) => id)])).toEqual([
    ["upcoming", ["tonight", "summer"]],
    ["undated", ["new idea", "old idea"]],
    ["past", ["yesterday", "last year"]],
  ]);
});

test("a period with no setlist is left out", () => {
  expect(groupByPeriod([], "2027-03-05")).toEqual([]);
});

test("a moved entry lands where it was put, and the others keep their order", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.uuid(), { minLength: 1 }),
      fc.nat(),
      fc.integer({ min: -2, max: 14 }),
      (ids, pick, position) => {
        const moved = ids[pick % ids.length];
        const entries = ids.map((id) => ({ id }));
        const after = withEntryAt(entries, moved, position).map(({ id }) => id);
        expect(after.indexOf(moved)).toBe(Math.min(ids.length - 1, Math.max(0, position)));
        expect(after.filter((id) => id !== moved)).toEqual(ids.filter((id) => id !== moved));
      },
    ),
  );
});
