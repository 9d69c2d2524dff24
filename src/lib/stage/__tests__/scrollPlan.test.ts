import { lastScreenMs, planScroll, plannedPosition, leadInMs } from "../scrollPlan";

it("waits ten seconds, half of a very short song, and not at all with no duration", () => {
  expect([70, 20, 14, null].map(leadInMs)).toEqual([10_000, 10_000, 7000, 0]);
});

it("reaches the end at the song's duration, and stays there", () => {
  const plan = planScroll(0, 1200, 10_000, { durationSec: 70, speedFactor: 1 });
  expect(
    [0, 10_000, 40_000, 70_000, 99_000].map((elapsed) => plannedPosition(plan, elapsed)),
  ).toEqual([0, 0, 600, 1200, 1200]);
});

it("multiplies the speed by the factor, from wherever it starts", () => {
  expect(planScroll(600, 1200, 0, { durationSec: 70, speedFactor: 2 }).endsAfter).toBe(15_000);
});

it("moves 30 px a second with no duration", () => {
  const plan = planScroll(0, 1200, 0, { durationSec: null, speedFactor: 1 });
  expect(plannedPosition(plan, 2000)).toBeCloseTo(60);
});

it("gives the last screen its share of the song before a segue, or a generous guess", () => {
  const wait = (furthest, durationSec) =>
    lastScreenMs(furthest, 600, { durationSec, speedFactor: 1 });
  expect([wait(1200, 180), wait(0, 180), wait(1200, null), wait(0, null)]).toEqual([
    60_000,
    180_000,
    40_000,
    Infinity,
  ]);
});
