import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, restart } from "./songbookRig";

const NOT_READ = [expect.stringContaining("could not be read")];
const put = (key, data) => device.preferences.set(key, JSON.stringify({ format: 2, data }));

async function start() {
  const app = await restart();
  await app.useSettings.load();
  return app;
}

test("a new setting takes its default, and resets nothing", async () => {
  put("settings", { pedalNext: "Space" });
  const app = await start();
  expect(app.useSettings.getState()).toMatchObject({ pedalNext: "Space", oneColumn: false });
  app.changeSettings({ theme: "dark" });
  await idle();
  expect((await start()).useSettings.getState()).toMatchObject({
    pedalNext: "Space",
    theme: "dark",
  });
  expect(app.notices()).toEqual([]);
});

test("one bad setting, or one song's bad record, costs only itself", async () => {
  const good = {
    transpose: 2,
    capo: null,
    fontScale: null,
    fitToScreen: null,
    scrollSpeedFactor: 1,
  };
  put("settings", { pedalNext: "Space", theme: "plaid" });
  put("perfStates", { good, bad: { ...good, transpose: 40 }, worse: null });
  const app = await start();
  expect(app.useSettings.getState()).toMatchObject({ pedalNext: "Space", theme: "system" });
  expect(app.usePerfStates.getState()).toEqual({ good });
  expect(app.notices()).toEqual(NOT_READ);
});

test.each(['{"format":1,"da', '{"format":3,"data":{"theme":"dark"}}'])(
  "%s is set aside, and the user is told",
  async (text) => {
    device.preferences.set("settings", text);
    const app = await start();
    expect(app.useSettings.getState().theme).toBe("system");
    expect([device.preferences.get("settings.unreadable"), app.notices()]).toEqual([
      text,
      NOT_READ,
    ]);
  },
);

test("what could not be read is never written over", async () => {
  put("settings", { theme: "dark" });
  const app = await restart();
  jest.spyOn(device.preferences, "get").mockImplementationOnce(() => {
    throw new Error("Busy");
  });
  await app.useSettings.load();
  app.changeSettings({ theme: "light" });
  await idle();
  expect((await start()).useSettings.getState().theme).toBe("dark");
});

test("a full disk is reported once, however many saves fail", async () => {
  const app = await start();
  const told = [];
  device.full = true;
  for (const transpose of [1, 2, 3]) {
    app.rememberForSong("song", { transpose });
    app.changeSettings({ fontScale: transpose });
    await idle();
    told.push(...app.notices());
    app.dismissNotices(app.useNotices.getState().notices);
  }
  expect(told).toEqual([expect.stringContaining("could not be saved")]);
});
