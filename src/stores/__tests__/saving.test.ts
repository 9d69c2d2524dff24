import { putRemembered, putSetlist, putSong } from "@/lib/model/change";
import { UNTOUCHED } from "@/lib/model/perfState";
import { device } from "@/services/__tests__/fakeFileSystem";
import { RETRY_MS } from "../saving/backlog";
import { idle, install, restart } from "./songbookRig";

const NOT_SAVED = [expect.stringContaining("could not be saved")];
const DRAFT = { songId: null, title: "Tram", body: "[G]Slow", edits: {}, basedOn: null };

async function start() {
  const app = { ...(await restart()), ...require("../editorDrafts") };
  await Promise.all([app.useSettings.load(), app.useEditorDrafts.load()]);
  return app;
}

/** A change of a file and of a key in AsyncStorage. */
const renamedAndTransposed = (song) => [
  putSong({ ...song, title: "Bus" }),
  putRemembered(song.id, { ...UNTOUCHED, transpose: 2 }),
];

test("on a full disk each change shows, is reported, and is saved once there is room", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  const friday = await app.createSetlist("Friday", [tram]);
  device.full = true;
  for (const change of [
    () => app.changeSettings({ theme: "dark" }),
    () => app.rememberForSong(tram.id, { transpose: 2 }),
    () => app.keepDraft("draft", DRAFT),
    () => app.changeSetlist(friday, { venue: "Pier" }),
  ]) {
    app.dismissNotices(app.useNotices.getState().notices);
    change();
    await idle();
    expect([app.notices(), app.useUnsaved.getState()]).toEqual([NOT_SAVED, true]);
  }
  expect(app.perfStateOf(tram.id).transpose).toBe(2);

  device.full = false;
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  expect([app.notices(), app.useUnsaved.getState()]).toEqual([[], false]);
  const later = await start();
  expect([
    later.useSettings.getState().theme,
    later.perfStateOf(tram.id).transpose,
    later.useEditorDrafts.getState().draft.body,
    later.findSetlist(friday).venue,
  ]).toEqual(["dark", 2, "[G]Slow", "Pier"]);
});

test("a commit that the disk refuses changes nothing, and is not saved later", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  device.full = true;
  expect(await app.commit(renamedAndTransposed(tram))).toBe("saveFailed");
  expect([app.titles(), app.perfStateOf(tram.id), app.notices()]).toEqual([
    ["Tram"],
    UNTOUCHED,
    NOT_SAVED,
  ]);
  device.full = false;
  app.rememberForSong(tram.id, { capo: 1 });
  await idle();
  const later = await start();
  expect([later.titles(), later.perfStateOf(tram.id)]).toEqual([
    ["Tram"],
    { ...UNTOUCHED, capo: 1 },
  ]);
});

test("a backup that a full disk refused comes in whole at the second try", async () => {
  const before = await start();
  await before.createSetlist("Friday", [await before.create("Tram")]);
  const file = { "backup.cho": await before.shared(before.exportSongbook) };
  const app = await install();
  device.writesLeft = 1;
  expect(await app.import(file)).toEqual(["Tram saveFailed", "Friday saveFailed"]);
  device.writesLeft = Infinity;
  expect(await app.import(file)).toEqual(["Tram added", "Friday added"]);
  expect((await start()).setlists()).toMatchObject([{ name: "Friday" }]);
});

test("a change stays whole, and later ones count, when only AsyncStorage is full", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  const full = jest.spyOn(device.preferences, "set").mockImplementation(() => {
    throw new Error("Quota exceeded");
  });
  expect(await app.commit(renamedAndTransposed(tram))).toBe("saved");
  full.mockRestore();
  const later = await start();
  expect([later.titles(), later.perfStateOf(tram.id).transpose]).toEqual([["Bus"], 2]);
  later.rememberForSong(tram.id, { transpose: 3 });
  await idle();
  expect((await start()).perfStateOf(tram.id).transpose).toBe(3);
});

test("a commit also saves the taps before it, on which it may build", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  device.full = true;
  app.rememberForSong(tram.id, { transpose: 2 });
  await idle();
  device.full = false;
  await app.changeSong(tram.id, { note: "In A" });
  expect((await start()).perfStateOf(tram.id).transpose).toBe(2);
});

test("a tap during a save is saved too", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  jest.spyOn(device.preferences, "set").mockImplementationOnce(() => {
    app.rememberForSong(tram.id, { transpose: 2 });
  });
  app.rememberForSong(tram.id, { transpose: 1 });
  await idle();
  expect((await start()).perfStateOf(tram.id).transpose).toBe(2);
});

test("a tap during a commit to the same setlist loses neither", async () => {
  const app = await start();
  const friday = await app.createSetlist("Friday", []);
  device.afterStep = jest
    .fn()
    .mockImplementationOnce(() => app.changeSetlist(friday, { venue: "Pier" }));
  await app.commit([putSetlist({ ...app.findSetlist(friday), name: "Sunday" })]);
  await idle();
  expect((await start()).setlists()).toMatchObject([{ name: "Sunday", venue: "Pier" }]);
});

test("a burst of taps is one write, after the paint, and touches no file", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  await idle();
  device.stepsLeft = 10;
  for (const transpose of [1, 2, 3]) app.rememberForSong(tram.id, { transpose });
  expect(device.stepsLeft).toBe(10);
  await idle();
  expect(device.stepsLeft).toBe(9);
});

test("a record that breaks its schema is refused, and holds up no other", async () => {
  const app = await start();
  const friday = await app.createSetlist("Friday", []);
  app.changeSetlist(friday, { date: "2027-02-30" });
  expect(app.notices()).toEqual(NOT_SAVED);
  app.changeSetlist(friday, { venue: "Pier" });
  await idle();
  expect((await start()).setlists()).toMatchObject([{ date: null, venue: "Pier" }]);
});

test("a save needs no timer once the app has left the front", async () => {
  const app = await start();
  const { AppState } = require("react-native");
  const stored = () => JSON.parse(device.preferences.get("settings")).data.theme;
  jest.spyOn(globalThis, "setTimeout").mockImplementation(() => 0);
  app.changeSettings({ theme: "dark" });
  AppState.currentState = "background";
  AppState.addEventListener.mock.lastCall[1]("background");
  await new Promise(setImmediate);
  expect(stored()).toBe("dark");
  app.changeSettings({ theme: "light" });
  await new Promise(setImmediate);
  expect(stored()).toBe("light");
});

test("stopping saves what is waiting and then writes nothing, and a full disk prevents it", async () => {
  const app = await start();
  const tram = await app.create("Tram");
  device.full = true;
  app.rememberForSong(tram.id, { transpose: 2 });
  expect(await app.stopSaving()).toBe(false);
  device.full = false;
  expect(await app.stopSaving()).toBe(true);
  device.stepsLeft = 10;
  app.rememberForSong(tram.id, { transpose: 5 });
  await app.create("Bus");
  await idle();
  expect(device.stepsLeft).toBe(10);
  expect((await start()).perfStateOf(tram.id).transpose).toBe(2);
});
