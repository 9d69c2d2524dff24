import { device, putFile, wipeDevice } from "@/services/__tests__/fakeFileSystem";
import { FORMAT_ONE } from "./formatOne";
import { fields, idle, INDEX, pathOf, restart } from "./songbookRig";

const LANTERN = "0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01";
const songReads = () => device.reads.filter((path) => path.startsWith("documents/songs/"));

/** A songbook of three songs and a setlist, with its index written. */
async function openFormatOne() {
  wipeDevice();
  for (const [path, text] of Object.entries(FORMAT_ONE)) putFile(`documents/${path}`, text);
  const app = await restart();
  await idle();
  return app;
}

const ALL = ["Paper Lantern", "Über den Steg", "朝の坂道"];

test("a songbook of format 1 opens whole", async () => {
  const app = await openFormatOne();
  expect(app.titles()).toEqual(ALL);
  expect(await app.openSong(LANTERN)).toMatchObject({
    artist: "The Night Ferries",
    key: "A",
    tempoBpm: 96,
    durationSec: 185,
    defaultCapo: 2,
    body: "{key: G}\r\n{capo: 2}\r\n[G]Hang the [D]lantern on the [C]line\r\n",
  });
  expect(app.useSetlists.getState().setlists).toMatchObject([
    {
      name: "Harbour night",
      date: "2027-03-13",
      entries: [{}, { songId: LANTERN, keyOverride: "B", capoOverride: 4 }],
    },
  ]);
});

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
    const song = await app.openSong(LANTERN);
    await app.updateSong(song, { ...song, title: "Zaper Lantern" });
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
  for (let steps = 0; steps < 18; steps++) {
    const before = await openFormatOne();
    const song = await before.openSong(LANTERN);
    device.stepsLeft = steps;
    await before.updateSong(song, { ...song, title: "Oil Lamp", body: "[C]new" });
    await idle();
    const app = await restart();
    const { title, body } = await app.openSong(LANTERN);
    expect(app.titles()).toEqual([title, ...ALL.slice(1)]);
    seen.add(`${title}: ${body}`);
  }
  expect([...seen]).toEqual([
    expect.stringMatching(/^Paper Lantern: .*line\r\n$/s),
    "Oil Lamp: [C]new",
  ]);
});

test("a delete stopped after each file operation never leaves a setlist naming a lost song", async () => {
  const seen = new Set();
  for (let steps = 0; steps < 12; steps++) {
    const before = await openFormatOne();
    device.stepsLeft = steps;
    await before.deleteSong({ id: LANTERN, title: "Paper Lantern" });
    const told = before.notices().length > 0;
    const app = await restart();
    const exists = device.files.has(pathOf(LANTERN));
    expect(told).toBe(exists);
    seen.add(`song: ${exists}, entries: ${app.useSetlists.getState().setlists[0].entries.length}`);
  }
  expect([...seen]).toEqual([
    "song: true, entries: 2",
    "song: true, entries: 1",
    "song: false, entries: 1",
  ]);
});

test("on a full disk a save is refused and nothing changes", async () => {
  const app = await openFormatOne();
  const song = await app.openSong(LANTERN);
  device.full = true;
  expect(await app.updateSong(song, fields("Other"))).toEqual({ refusal: "saveFailed" });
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

test("an unreadable song is reported at each start, and comes back once it can be read", async () => {
  await openFormatOne();
  device.files.delete(INDEX);
  device.locked.add(pathOf(LANTERN));
  for (const reads of [3, 1]) {
    const app = await restart();
    await idle();
    expect(app.useSongs.getState().unreadable).toEqual([{ id: LANTERN, problem: "damaged" }]);
    expect(songReads()).toHaveLength(reads);
  }
  device.locked.clear();
  const app = await restart();
  await idle();
  expect(app.titles()).toEqual(ALL);
  expect(app.useSongs.getState().unreadable).toEqual([]);
});

test("opening a song that has been damaged names it, and leaves its file alone", async () => {
  const app = await openFormatOne();
  putFile(pathOf(LANTERN), "???");
  expect(await app.openSong(LANTERN)).toBeNull();
  expect(app.notices()).toEqual([expect.stringContaining("“Paper Lantern” could not be read")]);
  expect(device.files.get(pathOf(LANTERN))).toBe("???");
});

test.each([
  [{ title: "Other" }, { transpose: 3, capo: 5 }],
  [{ key: "C" }, { transpose: 0, capo: 5 }],
  [{ defaultCapo: 0 }, { transpose: 3, capo: null }],
])("saving %j leaves %j remembered", async (change, left) => {
  const app = await openFormatOne();
  const song = await app.openSong(LANTERN);
  app.rememberForSong(LANTERN, { transpose: 3, capo: 5, fontScale: 2 });
  await app.updateSong(song, { ...song, ...change });
  expect(app.perfStateOf(LANTERN)).toMatchObject({ ...left, fontScale: 2 });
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
