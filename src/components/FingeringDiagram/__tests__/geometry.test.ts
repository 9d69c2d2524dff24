import { neckFor, WIDTH } from "../geometry";

test("the nut is drawn only for a chord within the first four frets", () => {
  expect(neckFor([-1, 2, 4, 4, 3, 2], false).frets).toEqual([1, 2, 3, 4]);
  expect(neckFor([-1, 3, 5, 5, 4, 3], false).frets).toEqual([3, 4, 5, 6]);
  expect(neckFor([0, 0, 0, 0], false).frets).toEqual([1, 2, 3, 4]);
});

test("a wide fingering from a song gets as many frets as it needs", () => {
  expect(neckFor([2, 0, 7, 0, 0, 0], false).frets).toEqual([2, 3, 4, 5, 6, 7]);
});

test("the left-handed neck is the mirror image, with the strings in the same order", () => {
  const [right, left] = [false, true].map((leftHanded) => neckFor([-1, 3, 2, 0, 1, 0], leftHanded));
  expect(right.dotX(1)).toBeLessThan(right.dotX(3));
  expect(left.dotX(3)).toBeCloseTo(WIDTH - right.dotX(3));
  expect(left.markX).toBeCloseTo(WIDTH - right.markX);
  expect(left.stringY(0)).toBe(right.stringY(0));
  expect(right.stringY(5)).toBeLessThan(right.stringY(0));
});
