import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import {
  idle,
  install,
  LIFETIME,
  pathOf,
  restart,
  stopAtEachStep,
} from "@/stores/__tests__/songbookRig";

const backUp = async (app) => ({ "backup.cho": await app.shared(app.exportSongbook) });

/** Two songs, one remembered at +2, and a setlist that gives the other a key. */
async function smallSongbook() {
  const app = await restart();
  const songs = [await app.create("Anchor", { key: "G" }), await app.create("Buoy", { key: "G" })];
  app.rememberForSong(songs[0].id, { transpose: 2 });
  const setlistId = await app.createSetlist("Friday", songs);
  await app.changeEntry(setlistId, app.setlists()[0].entries[1].id, { keyOverride: "B" });
  return { app, songs, setlistId, backup: await backUp(app), original: await app.everything() };
}

test("a restore stopped after each file operation in turn is completed by importing again", async () => {
  const { backup, original } = await smallSongbook();
  await install();
  await stopAtEachStep(
    (app) => app.import(backup),
    async (app) => {
      expect(app.useSongs.getState().unreadable).toEqual([]);
      expect((await app.import(backup)).join()).not.toContain("?");
      expect(await app.everything()).toEqual(original);
    },
  );
});

test("it is older than a song and a setlist that have changed since, and changes nothing", async () => {
  const { app, songs, setlistId, backup } = await smallSongbook();
  app.rememberForSong(songs[0].id, { transpose: 5 });
  await app.changeSong(songs[1].id, { body: "[G]newer" });
  app.changeSetlist(setlistId, { venue: "Pier" });
  const changed = await app.everything();
  expect(await app.import(backup)).toEqual(["Anchor older", "Buoy older", "Friday older"]);
  expect(await app.everything()).toEqual(changed);
});

test("a full disk takes none of it, and with room it then comes in whole", async () => {
  const { backup, original } = await smallSongbook();
  const app = await install();
  device.full = true;
  expect(await app.import(backup)).toEqual([
    "Anchor saveFailed",
    "Buoy saveFailed",
    "Friday saveFailed",
  ]);
  expect([app.titles(), app.setlists()]).toEqual([[], []]);
  device.full = false;
  expect(await app.import(backup)).toEqual(["Anchor added", "Buoy added", "Friday added"]);
  expect(await (await restart()).everything()).toEqual(original);
});

test("its settings are offered where they differ, and never taken unasked", async () => {
  const { app } = await smallSongbook();
  app.useSettings.setState({ part: "eb", pedalNext: "Space" });
  const backup = await backUp(app);
  const offeredBy = async (phone) => {
    const bytes = Buffer.from(backup["backup.cho"]);
    await phone.importFiles([{ name: "a.cho", size: 1, read: async () => bytes, release() {} }]);
    return phone.useImport.getState().settings;
  };
  expect(await offeredBy(app)).toBeNull();
  const fresh = await install();
  expect(await offeredBy(fresh)).toMatchObject({ part: "eb", pedalNext: "Space" });
  expect(fresh.useSettings.getState().part).toBe("guitar");
});

test("a phone that has the same songs from other files gets the setlists, and no second copies", async () => {
  const { backup } = await smallSongbook();
  const app = await install();
  const anchor = await app.create("Anchor", { key: "G" });
  expect(await app.import(backup)).toEqual(["Anchor updated", "Buoy added", "Friday added"]);
  expect(app.setlists()[0].entries[0].songId).toBe(anchor.id);
  expect(app.perfStateOf(anchor.id).transpose).toBe(2);
});

test("a backup's transpose moves no key that was picked in another setlist", async () => {
  const { backup } = await smallSongbook();
  const app = await install();
  const id = await app.createSetlist("Mine", [await app.create("Anchor", { key: "G" })]);
  const [entry] = app.findSetlist(id).entries;
  await app.changeEntry(id, entry.id, { keyOverride: "E", pickedKey: "E" });
  await app.import(backup);
  expect(app.perfStateOf(entry.songId).transpose).toBe(2);
  expect(app.findSetlist(id).entries).toMatchObject([{ keyOverride: "D", pickedKey: "E" }]);
});

test("at the free limit setlists keep their places, and a later purchase completes the import", async () => {
  const { backup, original, songs } = await smallSongbook();
  let app = await install();
  for (let number = 1; number < 20; number++) await app.create(`Song ${number}`);
  expect(await app.import(backup)).toEqual(["Anchor added", "Buoy skipped", "Friday added"]);
  app = await restart();
  await idle();
  expect(app.setlists()).toEqual(original.setlists);
  expect(app.songTitle(songs[1].id)).toBe("Buoy");
  expect((await backUp(app))["backup.cho"]).toContain("{title: Buoy}");

  app.useEntitlement.setState({ entitlement: LIFETIME });
  await idle();
  expect(app.takeSummary()).toEqual(["Buoy added"]);
  expect(original.songs).toContainEqual(await app.openSong(songs[1].id));
  app = await restart({ pro: true });
  await idle();
  expect([app.titles().length, app.useImport.getState().summary]).toEqual([21, null]);
});

test("an export holds what can be read, and says what is missing", async () => {
  let app = await restart();
  const [, lost] = [await app.create("C"), await app.create("B"), await app.create("A")];
  await idle();
  app = await restart();
  putFile(pathOf(lost.id), "{");
  const text = await app.shared(app.exportSongbook);
  expect(text.match(/\{title: .\}/g)).toEqual(["{title: A}", "{title: C}"]);
  expect(app.notices()).toEqual(["1 song or setlist could not be read, and is not in the file."]);
});

test("a share sheet that may have been cancelled is no backup until the user says so", async () => {
  const { app } = await smallSongbook();
  expect(app.useExport.getState().isBackupInDoubt).toBe(true);
  app.settleBackup(false);
  expect(app.useLastBackup.getState().madeAt).toBeNull();
  await backUp(app);
  app.settleBackup(true);
  await idle();
  expect((await restart()).useLastBackup.getState().madeAt).not.toBeNull();
});

test("nothing is shared from an empty songbook or a full disk, and the user is told why", async () => {
  const app = await restart();
  expect(await app.shared(app.exportSongbook)).toBeNull();
  await app.create("A");
  device.full = true;
  expect(await app.shared(app.exportSongbook)).toBeNull();
  expect(app.notices()).toEqual([
    "There are no songs to export yet.",
    expect.stringContaining("Free some storage"),
    "The file could not be made. Free some storage and try again.",
  ]);
  expect(app.useLastBackup.getState().madeAt).toBeNull();
});
