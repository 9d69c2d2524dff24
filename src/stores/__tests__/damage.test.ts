import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { RETRY_MS } from "../saving/backlog";
import { idle, INDEX, pathOf, restart } from "./songbookRig";

const unreadable = (app) => app.useSongs.getState().unreadable;

/** The song Buoy is damaged after a backup, and has no previous version. */
async function withDamagedSong(text = "") {
  const before = await restart();
  const [anchor, buoy] = [await before.create("Anchor"), await before.create("Buoy")];
  await before.createSetlist("Friday", [anchor, buoy]);
  const backup = await before.shared(before.exportSongbook);
  await idle();
  putFile(pathOf(buoy.id), text);
  device.files.delete(`documents/songs-previous/${buoy.id}.json`);
  const app = await restart();
  await idle();
  return { app, buoy, backup };
}

test("a damaged song or setlist falls back to the version before, and says so until that is kept", async () => {
  const before = await restart();
  const { id } = await before.create("Anchor");
  await before.changeSong(id, { body: "[C]second" });
  const setlistId = await before.createSetlist("Friday", [{ id }]);
  before.changeSetlist(setlistId, { venue: "Pier" });
  await before.flushSaves();
  putFile(pathOf(id), "");
  putFile(`documents/setlists/${setlistId}.json`, "{");

  const app = await restart();
  expect(await app.openSong(id)).toMatchObject({ body: "[G]la" });
  expect(app.setlists()).toMatchObject([{ name: "Friday", venue: "", entries: [{ songId: id }] }]);
  expect(app.notices()).toEqual([
    expect.stringContaining("“Friday” was damaged"),
    expect.stringContaining("“Anchor” was damaged"),
  ]);
  expect(device.files.get(pathOf(id))).toBe("");
  for (const { action } of app.useNotices.getState().notices) action.onPress();
  await idle();
  const later = await restart();
  await later.openSong(id);
  expect(later.notices()).toEqual([]);
});

test("“Keep it” on a full disk says so, and is saved once there is room", async () => {
  const before = await restart();
  const { id } = await before.create("Anchor");
  await before.changeSong(id, { note: "second" });
  putFile(pathOf(id), "");
  const app = await restart();
  device.full = true;
  await app.pressNotice();
  expect(app.notices()).toEqual([expect.stringContaining("could not be saved")]);
  device.full = false;
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  expect([device.files.get(pathOf(id)), app.notices()]).toEqual([
    expect.stringContaining("Anchor"),
    [],
  ]);
});

test("an unreadable song leaves the list, is named at each start, and stays on the disk", async () => {
  const { app, buoy } = await withDamagedSong();
  const named = [{ id: buoy.id, problem: "damaged", title: "Buoy" }];
  expect([app.titles(), unreadable(app)]).toEqual([["Anchor"], named]);
  expect(unreadable(await restart())).toEqual(named);
  expect(device.files.get(pathOf(buoy.id))).toBe("");
});

test("damage that the start missed is found when the song is opened", async () => {
  const app = await restart();
  const { id } = await app.create("Anchor");
  putFile(pathOf(id), "???");
  expect(await app.openSong(id)).toBeNull();
  await idle();
  expect([app.titles(), unreadable(app)]).toEqual([
    [],
    [{ id, problem: "damaged", title: "Anchor" }],
  ]);
});

test("a song that could not be read once comes back by itself", async () => {
  const { id } = await (await restart()).create("Anchor");
  device.files.delete(INDEX);
  device.locked.add(pathOf(id));
  expect(unreadable(await restart())).toHaveLength(1);
  await idle();
  device.locked.clear();
  const app = await restart();
  await idle();
  expect([app.titles(), unreadable(app)]).toEqual([["Anchor"], []]);
});

test.each(["backup", "own file"])(
  "importing a damaged song's %s makes its setlists play it again",
  async (kind) => {
    const { app, buoy, backup } = await withDamagedSong();
    expect(await app.import({ "Buoy.cho": kind === "backup" ? backup : "[D]anew" })).toContain(
      "Buoy replaced",
    );
    expect([app.titles(), unreadable(app)]).toEqual([["Anchor", "Buoy"], []]);
    expect(app.setlists()[0].entries[1].songId).toBe(buoy.id);
    expect(await app.openSong(buoy.id)).toMatchObject({ title: "Buoy" });
  },
);

test("removing a damaged song ends the warning, and takes it out of its setlists", async () => {
  const { app, buoy } = await withDamagedSong();
  await app.deleteSongsForGood([buoy.id]);
  const later = await restart();
  expect([unreadable(later), later.setlists()[0].entries.length]).toEqual([[], 1]);
});

test("a song from a newer version is never replaced", async () => {
  const { app, buoy, backup } = await withDamagedSong('{"format":9}');
  expect(await app.import({ "backup.cho": backup })).toContain("Buoy added");
  await app.deleteSongsForGood([buoy.id]);
  expect(device.files.get(pathOf(buoy.id))).toBe('{"format":9}');
});

test("a damaged setlist costs only itself, is named, and can be removed", async () => {
  await (await restart()).createSetlist("Friday", []);
  putFile("documents/setlists/torn.json", '{"format":2,"data":{"name":"Sunday","ven');
  const app = await restart();
  expect(app.useSetlists.getState()).toMatchObject({
    setlists: [{ name: "Friday" }],
    unreadable: [{ title: "Sunday" }],
  });
  await app.deleteSetlistForGood("torn");
  expect((await restart()).useSetlists.getState().unreadable).toEqual([]);
});
