import AsyncStorage from "@react-native-async-storage/async-storage";
import { billing, STORE_PATIENCE_MS } from "..";
import { erasePurchases, forgetOnDevice, letPlanRunOut } from "../testControls";
import { changeTestAccount, SLOW_ANSWER_MS } from "../testStore";

const NOW = "2027-03-01T12:00:00.000Z";

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test("a new account owns nothing and is offered the trial", async () => {
  expect(await billing.getEntitlement()).toMatchObject({ status: "none", isPro: false });
  expect(await billing.restore()).toBeNull();
  expect(await billing.getProducts()).toMatchObject([
    { id: "yearly", trialDays: 7 },
    { id: "lifetime", trialDays: 0 },
  ]);
});

test("the yearly plan starts as a trial that ends after seven days, offline too", async () => {
  expect(await billing.purchase("yearly")).toEqual({
    status: "trial",
    isPro: true,
    productId: "yearly",
    expiresAt: "2027-03-08T12:00:00.000Z",
    lastCheckedAt: NOW,
  });
  await changeTestAccount({ mode: "unavailable" });
  jest.setSystemTime(new Date("2027-03-08T11:59:59.999Z"));
  expect(await billing.getEntitlement()).toMatchObject({ status: "trial", isPro: true });
  jest.setSystemTime(new Date("2027-03-08T12:00:00.000Z"));
  expect(await billing.getEntitlement()).toMatchObject({ status: "expired", isPro: false });
});

test("after the trial there is no second one, and the plan runs for a year", async () => {
  await billing.purchase("yearly");
  await letPlanRunOut();
  expect(await billing.restore()).toMatchObject({ status: "expired", expiresAt: NOW });
  expect((await billing.getProducts())[0].trialDays).toBe(0);
  expect(await billing.purchase("yearly")).toMatchObject({
    status: "active",
    expiresAt: "2028-03-01T12:00:00.000Z",
  });
  await letPlanRunOut();
  expect(await billing.getEntitlement()).toMatchObject({ status: "expired", isPro: false });
});

test("lifetime replaces a plan, and nothing replaces lifetime", async () => {
  await billing.purchase("yearly");
  await billing.purchase("lifetime");
  await billing.purchase("yearly");
  await letPlanRunOut();
  jest.setSystemTime(new Date("2090-01-01"));
  expect(await billing.getEntitlement()).toMatchObject({ status: "lifetime", isPro: true });
});

test("restore brings back what the device forgot, until the account is erased", async () => {
  await billing.purchase("lifetime");
  await forgetOnDevice();
  expect((await billing.getEntitlement()).isPro).toBe(false);
  await billing.restore();
  expect((await billing.getEntitlement()).status).toBe("lifetime");
  await erasePurchases();
  expect(await billing.restore()).toBeNull();
});

test.each(["unavailable", "cancelled"])("a purchase that is %s changes nothing", async (mode) => {
  const trial = await billing.purchase("yearly");
  await changeTestAccount({ mode });
  await expect(billing.purchase("lifetime")).rejects.toMatchObject({ code: mode });
  expect(await billing.getEntitlement()).toEqual(trial);
});

test("a slow store counts as unavailable, and its late answer sells nothing", async () => {
  await changeTestAccount({ mode: "slow" });
  const calls = Promise.allSettled([
    billing.purchase("lifetime"),
    billing.restore(),
    billing.getProducts(),
  ]);
  await jest.advanceTimersByTimeAsync(STORE_PATIENCE_MS);
  expect((await calls).map((call) => call.reason.code)).toEqual(Array(3).fill("unavailable"));
  await jest.advanceTimersByTimeAsync(SLOW_ANSWER_MS);
  await changeTestAccount({ mode: "working" });
  expect(await billing.restore()).toBeNull();
});

test.each([
  "{",
  "[]",
  '{"isPro":true}',
  `{"status":"active","isPro":true,"productId":"yearly","expiresAt":null,"lastCheckedAt":"${NOW}"}`,
  `{"status":"none","isPro":true,"productId":null,"expiresAt":null,"lastCheckedAt":"${NOW}"}`,
])("the damaged record %s is refused, kept, and mended by a restore", async (damaged) => {
  await billing.purchase("lifetime");
  await AsyncStorage.setItem("entitlement", damaged);
  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: "unavailable" });
  expect(await AsyncStorage.getItem("entitlement")).toBe(damaged);
  await billing.restore();
  expect((await billing.getEntitlement()).status).toBe("lifetime");
});
