import {
  EMPTY_LOG,
  joinLogs,
  SAMPLES_KEPT,
  summarizeTimings,
  totalScrolling,
} from "@/lib/model/insights";

test("the log keeps the latest samples of each kind", () => {
  const turns = Array.from({ length: SAMPLES_KEPT + 50 }, (_, index) => index);
  const log = joinLogs({ ...EMPTY_LOG, start: [900] }, { pageTurn: turns });
  expect(log.start).toEqual([900]);
  expect(log.pageTurn).toEqual(turns.slice(50));
});

test("timings are summed up by their median and their slowest", () => {
  expect(summarizeTimings([])).toBeNull();
  expect(summarizeTimings([100, 9, 20])).toEqual({ samples: 3, median: 20, slowest: 100 });
  expect(summarizeTimings([100, 9, 20, 30])).toEqual({ samples: 4, median: 25, slowest: 100 });
});

test("scroll runs add up", () => {
  const runs = [
    { frames: 600, dropped: 2 },
    { frames: 100, dropped: 5 },
  ];
  expect(totalScrolling(runs)).toEqual({ frames: 700, dropped: 7 });
});
