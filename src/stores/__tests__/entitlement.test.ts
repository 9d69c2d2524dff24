import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { billing } from "@/services/billing";
import { letPlanRunOut } from "@/services/billing/testControls";
import { changeTestAccount } from "@/services/billing/testStore";
import {
  buyPro,
  loadEntitlement,
  restorePro,
  songRoom,
  useEntitlement,
  useIsPro,
} from "../entitlement";

const DAY_MS = 86_400_000;
const status = () => useEntitlement.getState().entitlement.status;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-02-01T12:00:00Z") });
  await AsyncStorage.clear();
  await loadEntitlement();
});
afterEach(() => jest.useRealTimers());

test("a free user has room up to twenty songs, and none past them", () => {
  expect([0, 18, 19, 20, 21, 500].map(songRoom)).toEqual([20, 2, 1, 0, 0, 0]);
});

test("trial, active and lifetime lift the limit, and expired brings it back", async () => {
  const seen = [];
  const lapse = () => letPlanRunOut().then(loadEntitlement);
  for (const step of [
    () => buyPro("yearly"),
    lapse,
    () => buyPro("yearly"),
    () => buyPro("lifetime"),
  ]) {
    await step();
    seen.push([status(), songRoom(25)]);
  }
  expect(seen).toEqual([
    ["trial", Infinity],
    ["expired", 0],
    ["active", Infinity],
    ["lifetime", Infinity],
  ]);
});

test("a plan that ends while the app is open ends on screen too", async () => {
  await buyPro("yearly");
  const { result } = renderHook(useIsPro);
  act(() => jest.advanceTimersByTime(7 * DAY_MS - 1));
  expect(result.current).toBe(true);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe(false);
  expect(status()).toBe("expired");
});

test("a plan that ended while the phone slept gives no room, before any timer has run", async () => {
  await buyPro("yearly");
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  expect(songRoom(20)).toBe(0);
});

test("a double tap on Buy buys once", async () => {
  const purchase = jest.spyOn(billing, "purchase");
  expect(await Promise.all([buyPro("lifetime"), buyPro("lifetime")])).toEqual(["pro", "busy"]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test("each answer of the store has its own outcome", async () => {
  expect(await restorePro()).toBe("nothing");
  await changeTestAccount({ mode: "cancelled" });
  expect(await buyPro("yearly")).toBe("cancelled");
  await changeTestAccount({ mode: "unavailable" });
  expect(await buyPro("yearly")).toBe("unavailable");
  expect(status()).toBe("none");
  await changeTestAccount({ mode: "working" });
  await buyPro("yearly");
  await letPlanRunOut();
  expect(await restorePro()).toBe("lapsed");
});
