import { FORMAT } from "@/lib/model/migrations";
import { UNTOUCHED } from "@/lib/model/perfState";
import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, restart } from "./songbookRig";

const NOT_READ = [expect.stringContaining("could not be read")];
const put = (key, data) => device.preferences.set(key, JSON.stringify({ format: FORMAT, data }));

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
  const good = { ...UNTOUCHED, transpose: 2 };
  put("settings", { pedalNext: "Space", theme: "plaid" });
  put("perfStates", { good, bad: { ...good, transpose: 40 }, worse: null });
  const app = await start();
  expect(app.useSettings.getState()).toMatchObject({ pedalNext: "Space", theme: "system" });
  expect(app.usePerfStates.getState()).toEqual({ good });
  expect(app.notices()).toEqual(NOT_READ);
});

test.each(['{"format":1,"da', '{"format":9,"data":{"theme":"dark"}}'])(
  "%s is set aside, and the user is told",
  async (text) => {
    device.preferences.set("settings", text);
    const app = await start();
    expect(app.useSettings.getState().theme).toBe("system");
    app.changeSettings({ theme: "light" });
    await idle();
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
  expect(app.notices()).toEqual([expect.stringContaining("could not be saved")]);
  expect((await start()).useSettings.getState().theme).toBe("dark");
});
