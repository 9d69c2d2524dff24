import { createHeldPedalGuard } from "../heldPedal";

jest.useFakeTimers();

/** Presses after each gap, on a chart with this many page turns, and counts the changes of song. */
function songChanges(pageTurns, gaps) {
  const guard = createHeldPedalGuard();
  let page = 0;
  let changes = 0;
  for (const gap of gaps) {
    jest.advanceTimersByTime(gap);
    guard.press("next");
    if (page < pageTurns) page++;
    else
      guard.unlessHeld(() => {
        page = 0;
        changes++;
      });
  }
  jest.runAllTimers();
  return changes;
}

const hold = (firstRepeat, gap, repeats) => [5000, firstRepeat, ...Array(repeats).fill(gap)];

describe.each([33, 50, 100, 140, 200, 250])("a held pedal that repeats every %i ms", (gap) => {
  it.each([gap, 250, 500, 750])("stops at the end, with its first repeat at %i ms", (first) => {
    for (const pageTurns of [1, 2, 3, 12])
      expect(songChanges(pageTurns, hold(first, gap, 40))).toBe(0);
  });

  it("changes the song once if it went down at the end of a chart", () => {
    expect(songChanges(0, hold(500, gap, 40))).toBe(1);
  });

  it("stays in the song when it is let go just as it passes the end", () => {
    expect(songChanges(7, hold(500, gap, 6))).toBe(0);
  });

  it("is heard again once it has been let go", () => {
    expect(songChanges(2, [...hold(500, gap, 40), 300])).toBe(1);
  });
});

it.each([300, 400, 500])("stays in the song through a steady run of presses %i ms apart", (gap) => {
  const uneven = Array.from({ length: 40 }, (_, index) => gap + (index % 2 ? 10 : -10));
  for (const pageTurns of [1, 2, 12]) expect(songChanges(pageTurns, [5000, ...uneven])).toBe(0);
});

it.each([125, 200, 400])("takes two presses %i ms apart for a turn and the next song", (gap) => {
  expect(songChanges(1, [5000, gap])).toBe(1);
});

it.each([600, 750, 1000])("counts every press of a foot, %i ms apart", (gap) => {
  expect(songChanges(0, Array(9).fill(gap))).toBe(9);
  expect(songChanges(2, Array(9).fill(gap))).toBe(3);
});

it("does not make a lone press wait", () => {
  const guard = createHeldPedalGuard();
  const work = jest.fn();
  guard.press("previous");
  guard.press("next");
  guard.unlessHeld(work);
  expect(work).toHaveBeenCalledTimes(1);
});
