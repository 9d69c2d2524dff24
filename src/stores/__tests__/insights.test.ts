import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY_LOG } from "@/lib/model/insights";
import {
  clearInsights,
  holdInsightWrites,
  loadInsights,
  QUIET_MS,
  recordScrollRun,
  recordTiming,
  useInsights,
} from "../insights";

const stored = async () => JSON.parse(await AsyncStorage.getItem("insights"));

beforeEach(() => {
  jest.useFakeTimers();
  holdInsightWrites(false);
  clearInsights();
  AsyncStorage.setItem.mockClear();
});
afterEach(() => jest.useRealTimers());

test("nothing is written while a chart scrolls, not even a write that was waiting", async () => {
  recordTiming("openChart", 41.6);
  holdInsightWrites(true);
  recordTiming("pageTurn", 8);
  jest.advanceTimersByTime(100 * QUIET_MS);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();

  recordScrollRun(600, 3);
  holdInsightWrites(false);
  jest.advanceTimersByTime(QUIET_MS);
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect(await stored()).toEqual({
    start: [],
    openChart: [42],
    pageTurn: [8],
    scrollRuns: [{ frames: 600, dropped: 3 }],
  });
});

test("a sample taken before the log has loaded is kept with it", async () => {
  await AsyncStorage.setItem("insights", JSON.stringify({ ...EMPTY_LOG, start: [700] }));
  recordTiming("start", 500);
  await loadInsights();
  expect(useInsights.getState().start).toEqual([700, 500]);
});

test("a damaged log, or a clock that ran backwards, leaves no sample", async () => {
  await AsyncStorage.setItem("insights", '{"start":["fast"]}');
  await loadInsights();
  recordTiming("start", -5);
  recordTiming("start", NaN);
  expect(useInsights.getState()).toEqual(EMPTY_LOG);
});

test("clearing empties the stored log at once", async () => {
  recordTiming("start", 500);
  jest.advanceTimersByTime(QUIET_MS);
  clearInsights();
  expect(await stored()).toEqual(EMPTY_LOG);
});
