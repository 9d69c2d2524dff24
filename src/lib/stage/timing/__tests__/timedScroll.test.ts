import fc from "fast-check";
import { chartFrom, optionsFor } from "@/lib/layout/__tests__/charts";
import { layOutChart } from "@/lib/layout/layOutChart";
import { furthestTop, linesOnScreen } from "@/lib/layout/onScreen";
import { plannedPosition } from "../../scrollPlan";
import { joinPlan, momentAt, planTimedSong } from "../timedScroll";
import { sumBetween } from "../timeline";
import { lengthsFor, timelineFrom, versesText } from "./band";

const TEXT = versesText(6);
const TIMELINE = timelineFrom(TEXT);
/** A solo runs from 68 s to 98 s, and the song ends at 156 s. */
const LENGTHS = lengthsFor(20, [[4], [4], [4, 30], [4], [4], [4]]);

function planned(lengths, { size = 22, height = 600, part = "guitar" } = {}) {
  const layout = layOutChart(chartFrom(TEXT, 0, part), optionsFor(700, size));
  const view = { layout, height, furthest: furthestTop(layout, height) };
  return { ...view, plan: planTimedSong(TIMELINE, lengths, view) };
}

const eachSecond = (plan) =>
  Array.from({ length: plan.endsAfter / 1000 + 1 }, (_, second) =>
    plannedPosition(plan, 1000 * second),
  );
const changes = (values) => values.slice(1).map((value, index) => value - values[index]);

test("the line being sung and the next are whole on screen, at any pace, size, part and height", () => {
  const verse = fc.tuple(fc.integer({ min: 1, max: 9 }), fc.constantFrom(0, 2, 40));
  const screens = fc.record({
    size: fc.integer({ min: 18, max: 34 }),
    height: fc.integer({ min: 480, max: 1000 }),
    part: fc.constantFrom("guitar", "words"),
  });
  fc.assert(
    fc.property(fc.array(verse, { minLength: 6, maxLength: 6 }), screens, (verses, screen) => {
      const lengths = lengthsFor(15, verses);
      const { layout, height, plan } = planned(lengths, screen);
      const sung = TIMELINE.spans.flatMap(({ line }, index) =>
        line === null ? [] : { line, index },
      );
      sung.forEach(({ line, index }, at) => {
        const top = plannedPosition(plan, 1000 * sumBetween(lengths, 0, index + 0.9));
        const { first, last } = linesOnScreen(layout, { top, height });
        expect(first).toBeLessThanOrEqual(line);
        expect(last).toBeGreaterThanOrEqual(sung[at + 1]?.line ?? line);
      });
    }),
    { seed: 29, numRuns: 60 },
  );
});

test("the chart rests through an intro and a solo, and ends at its end", () => {
  const { plan, furthest } = planned(LENGTHS);
  const at = eachSecond(plan);
  expect([at[20], at[156]]).toEqual([0, furthest]);
  expect(at[93]).toBeCloseTo(at[73]);
});

test("it never moves back, and its speed changes gently", () => {
  const speeds = changes(eachSecond(planned(LENGTHS).plan));
  expect(Math.min(...speeds)).toBeGreaterThan(-0.001);
  expect(Math.max(...changes(speeds).map(Math.abs))).toBeLessThan(12);
});

describe("joining a timing", () => {
  const { plan } = planned(LENGTHS);
  const due = plannedPosition(plan, 50_000);

  test("resumes from wherever the chart is", () => {
    expect(Math.abs(momentAt(plan, due) - 50_000)).toBeLessThan(300);
  });

  test("scales all that is left by the speed", () => {
    const quick = joinPlan(plan, 50_000, due, 2);
    expect(quick.endsAfter).toBe(53_000);
    expect(plannedPosition(quick, 30_000)).toBeCloseTo(plannedPosition(plan, 110_000));
  });

  test.each([-100, 100])("makes no jump from %i px away, and has caught up in 10 s", (away) => {
    const at = eachSecond(joinPlan(plan, 50_000, due + away, 1));
    expect(at[0]).toBeCloseTo(due + away);
    expect(Math.min(...changes(at))).toBeGreaterThan(-0.001);
    expect(at[10]).toBeCloseTo(plannedPosition(plan, 60_000));
  });
});
