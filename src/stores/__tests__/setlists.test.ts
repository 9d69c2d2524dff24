import { randomUUID } from "node:crypto";
import { device, putFile, wipeDevice } from "@/services/__tests__/fakeFileSystem";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("expo-crypto", () => require("node:crypto"));

const [OPENER, BALLAD] = [randomUUID(), randomUUID()];

async function restart() {
  jest.resetModules();
  device.stepsLeft = Infinity;
  const store = require("../setlists");
  const { useNotices } = require("../notices");
  await store.loadSetlists();
  return {
    ...store,
    ...require("../runningOrder"),
    all: () => store.useSetlists.getState().setlists,
    notices: () => useNotices.getState().notices.map(({ words }) => words(String)),
  };
}

async function make(app, songIds) {
  const id = app.draftSetlist("Friday");
  await Promise.all(songIds.map((songId) => app.addEntry(id, songId)));
  return id;
}

const songsOf = (setlist) => setlist.entries.map(({ songId }) => songId);

beforeEach(wipeDevice);

test("changes show at once, and all of a burst of them survive a restart", async () => {
  const app = await restart();
  const id = await make(app, [OPENER, BALLAD, OPENER]);
  const [first, second, third] = app.all()[0].entries;
  const saves = Promise.all([
    app.changeSetlist(id, { venue: "Corn Exchange" }),
    app.changeEntry(id, third.id, { keyOverride: "Bb" }),
    app.moveEntry(id, third.id, 0),
    app.removeEntry(id, second.id),
  ]);
  const shown = app.all();
  expect(shown).toMatchObject([
    { venue: "Corn Exchange", entries: [{ ...third, keyOverride: "Bb" }, first] },
  ]);
  expect(await saves).toEqual([true, true, true, true]);
  expect((await restart()).all()).toEqual(shown);
});

test("a new setlist is kept only once something in it has changed", async () => {
  const app = await restart();
  app.discardIfUntouched(app.draftSetlist("Untouched"));
  const id = await make(app, [OPENER]);
  app.discardIfUntouched(id);
  expect(app.all()).toMatchObject([{ id }]);
  expect((await restart()).all()).toMatchObject([{ id }]);
});

test("a failed save is reported once, loses nothing, and can be tried again", async () => {
  const app = await restart();
  const id = await make(app, [OPENER]);
  device.full = true;
  expect(await app.changeSetlist(id, { name: "Sat" })).toBe(false);
  expect(await app.changeSetlist(id, { name: "Saturday" })).toBe(false);
  expect(app.notices()).toEqual(["setlists.saveFailed"]);
  expect(app.useSetlists.getState().unsaved).toEqual([id]);
  device.full = false;
  expect(await app.saveSetlist(id)).toBe(true);
  expect(app.useSetlists.getState().unsaved).toEqual([]);
  expect((await restart()).all()).toMatchObject([{ name: "Saturday" }]);
});

test("a change that races a delete does not bring the setlist back", async () => {
  const app = await restart();
  const id = await make(app, [OPENER]);
  await Promise.all([app.deleteSetlist(id), app.changeSetlist(id, { name: "Late" })]);
  expect(app.all()).toEqual([]);
  expect((await restart()).all()).toEqual([]);
});

test("a damaged setlist is reported, costs only itself, and stays on the disk", async () => {
  const id = await make(await restart(), [OPENER]);
  putFile("documents/setlists/torn.json", '{"format":1,"da');
  const app = await restart();
  expect(app.all()).toMatchObject([{ id }]);
  expect(app.notices()).toEqual(["setlists.readFailed"]);
  expect(device.files.get("documents/setlists/torn.json")).toBe('{"format":1,"da');
});

test("a song that could not be dropped stays in its setlists", async () => {
  const app = await restart();
  await make(app, [OPENER, BALLAD]);
  device.full = true;
  expect(await app.dropSongEverywhere(OPENER)).toBe(false);
  expect(app.setlistsUsing(OPENER)).toHaveLength(1);
});

test("dropping a song, stopped at any step, leaves every setlist whole", async () => {
  for (let steps = 0, finished = false; !finished; steps++) {
    wipeDevice();
    const app = await restart();
    await make(app, [OPENER, BALLAD, OPENER]);
    await make(app, [OPENER, BALLAD, OPENER]);
    device.stepsLeft = steps;
    finished = await app.dropSongEverywhere(OPENER);
    const after = (await restart()).all().map(songsOf);
    const allowed = finished ? [[BALLAD]] : [[BALLAD], [OPENER, BALLAD, OPENER]];
    expect(after).toHaveLength(2);
    for (const songs of after) expect(allowed).toContainEqual(songs);
  }
});
