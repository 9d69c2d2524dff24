import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { fields, idle, INDEX, pathOf, putFixture, restart, stopAtEachStep } from "./songbookRig";

const LANTERN = "0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01";
const songReads = () => device.reads.filter((path) => path.startsWith("documents/songs/"));

/** A songbook of three songs and a setlist, with its index written. */
async function openFormatOne() {
  putFixture(1);
  const app = await restart();
  await idle();
  return app;
}

const ALL = ["Paper Lantern", "Über den Steg", "朝の坂道"];

describe("the index", () => {
  test("spares a start from reading any song", async () => {
    await openFormatOne();
    const app = await restart();
    await idle();
    expect(app.titles()).toEqual(ALL);
    expect(songReads()).toEqual([]);
  });

  test("is not written by a save, and never hides one", async () => {
    const app = await openFormatOne();
    await app.changeSong(LANTERN, { title: "Zaper Lantern" });
    expect(device.files.has(INDEX)).toBe(false);
    expect((await restart()).titles()).toEqual(["Über den Steg", "Zaper Lantern", "朝の坂道"]);
  });

  test.each(["", "{", '{"format":1,"data":{"id":"songs"}}', '{"format":9}'])(
    "is rebuilt when it holds %j",
    async (text) => {
      await openFormatOne();
      const good = device.files.get(INDEX);
      putFile(INDEX, text);
      const app = await restart();
      expect(app.titles()).toEqual(ALL);
      await idle();
      expect(device.files.get(INDEX)).toBe(good);
      expect(app.notices()).toEqual([]);
    },
  );

  test("is corrected when the documents changed behind it, even after a quick save", async () => {
    await openFormatOne();
    device.files.delete(pathOf(LANTERN));
    const app = await restart();
    await app.create("Anchor");
    await idle();
    expect(app.titles()).toEqual(["Anchor", ...ALL.slice(1)]);
  });

  test("is rebuilt when another version of the reader made it", async () => {
    await openFormatOne();
    const good = device.files.get(INDEX);
    putFile(INDEX, good.replace('"reader":""', '"reader":"other"').replace("Paper", "Stale"));
    await restart();
    await idle();
    expect(device.files.get(INDEX)).toBe(good);
  });

  test("is not written from a folder that could not be listed", async () => {
    await openFormatOne();
    device.files.delete(INDEX);
    device.locked.add("documents/songs");
    const app = await restart();
    expect(app.useSongs.getState().listFailed).toBe(true);
    device.locked.clear();
    await app.create("Anchor");
    await idle();
    expect((await restart()).titles()).toEqual(["Anchor", ...ALL]);
  });
});

test("a save stopped after each file operation leaves list and song both old or both new", async () => {
  const seen = new Set();
  await openFormatOne();
  await stopAtEachStep(
    (app) => app.changeSong(LANTERN, { title: "Oil Lamp", body: "[C]new" }),
    async (app) => {
      const { title, body } = await app.openSong(LANTERN);
      expect(app.titles()).toEqual([title, ...ALL.slice(1)]);
      seen.add(`${title}: ${body}`);
    },
  );
  expect([...seen]).toEqual([
    expect.stringMatching(/^Paper Lantern: .*line\r\n$/s),
    "Oil Lamp: [C]new",
  ]);
});

test("on a full disk a save is refused and nothing changes", async () => {
  const app = await openFormatOne();
  const song = await app.openSong(LANTERN);
  device.full = true;
  expect(
    await app.saveEdit({ saved: song, draftId: "draft" }, { fields: fields("Other") }),
  ).toEqual({ refusal: "saveFailed" });
  expect(await app.createSong(fields("Other"))).toEqual({ refusal: "saveFailed" });
  await idle();
  expect(await app.openSong(LANTERN)).toEqual(song);
  expect([app.titles(), (await restart()).titles()]).toEqual([ALL, ALL]);
});

test("two songs saved at once can't both take the last free place", async () => {
  const app = await restart();
  for (let number = 1; number < 20; number++) await app.create(`Song ${number}`);
  const savings = await Promise.all([app.createSong(fields("A")), app.createSong(fields("B"))]);
  expect(savings).toMatchObject([{ song: { title: "A" } }, { refusal: "overLimit" }]);
  expect((await restart()).titles()).toHaveLength(20);
});

test("over the limit without Pro, a song can still be edited, and none added", async () => {
  const pro = await restart({ pro: true });
  for (let number = 1; number <= 22; number++) await pro.create(`Song ${number}`);
  const app = await restart();
  const saved = await app.openSong(app.useSongs.getState().summaries[0].id);
  await app.saveEdit({ saved, draftId: "draft" }, { fields: { ...saved, title: "Anthem" } });
  expect(await app.createSong(fields("More"))).toEqual({ refusal: "overLimit" });
  expect([app.titles()[0], app.titles().length]).toEqual(["Anthem", 22]);
});

test("the order follows the language, now and after a restart in another", async () => {
  const app = await restart();
  for (const title of ["Ñandú", "Nube"]) await app.create(title);
  expect(app.titles()).toEqual(["Ñandú", "Nube"]);
  app.changeSettings({ language: "es" });
  app.applyLanguage();
  await idle();
  expect(app.titles()).toEqual(["Nube", "Ñandú"]);
  expect((await restart()).titles()).toEqual(["Ñandú", "Nube"]);
});

test("few songs stay in memory, but one on a screen always does", async () => {
  const app = await restart({ pro: true });
  const ids = [];
  for (let number = 0; number < 60; number++) ids.push((await app.create(`Song ${number}`)).id);
  const release = app.holdSong(ids[0]);
  for (const id of ids) await app.openSong(id);
  const opened = () => [...app.useSongs.getState().opened.keys()];
  expect(opened()).toEqual([ids[0], ...ids.slice(20)]);
  release();
  await app.openSong(ids[59]);
  expect(opened()).toEqual(ids.slice(20));
});
