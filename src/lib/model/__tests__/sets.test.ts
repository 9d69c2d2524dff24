import { divideIntoSets, playingTime, seguesOn, songNumbers } from "../sets";

/** Letters are songs, and figures are breaks. */
const itemsOf = (ids) => [...ids].map((id) => ({ id, kind: /\d/.test(id) ? "break" : "song" }));
const idsOf = (items) => items.map(({ id }) => id).join("");

test.each([
  ["", []],
  ["1", []],
  ["abc", ["|abc|"]],
  ["ab1c", ["|ab|1", "|c|"]],
  ["1a23b4", ["1|a|23", "|b|4"]],
])("%s divides into %j", (ids, sets) => {
  const parts = (set) => [set.breaksBefore, set.entries, set.breaksAfter].map(idsOf).join("|");
  expect(divideIntoSets(itemsOf(ids)).map(parts)).toEqual(sets);
});

test("numbers run through the night and pass over breaks", () => {
  expect(Object.fromEntries(songNumbers(itemsOf("1ab2c")))).toEqual({ a: 1, b: 2, c: 3 });
});

test.each([
  [[200, 190, null], 7, 1],
  [[10], 1, 0],
  [[null, null], 0, 2],
])("%j seconds are %i minutes and %i untimed", (durations, minutes, untimed) => {
  expect(playingTime(durations)).toEqual({ minutes, untimed });
});

test("a segue leads into a song, and never into a break or past the end", () => {
  const items = itemsOf("abc1d").map((item) => ({ ...item, segue: item.id !== "b" }));
  expect(idsOf(items.filter((_, index) => seguesOn(items, index)))).toBe("a");
});
