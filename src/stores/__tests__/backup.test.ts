import fc from "fast-check";
import { anyPerfState, anySetlistOf, anySong } from "@/lib/transfer/__tests__/anySongbook";
import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { idle, install, LIFETIME, pathOf, restart, stopAtEachStep } from "./songbookRig";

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

test("any songbook comes back equal in an empty app, and a second import changes nothing", async () => {
  const anySongbook = fc
    .uniqueArray(anySong, { selector: ({ id }) => id, minLength: 1, maxLength: 4 })
    .chain((songs) =>
      fc.record({
        songs: fc.constant(songs),
        setlists: fc.uniqueArray(anySetlistOf(songs), { selector: ({ id }) => id, maxLength: 3 }),
        states: fc.array(fc.option(anyPerfState), { minLength: songs.length }),
      }),
    );
  const property = fc.asyncProperty(
    anySongbook,
    fc.uuid(),
    fc.uuid(),
    async ({ songs, setlists, states }, ...twinIds) => {
      const old = await install();
      await old.putSongs(async (put) => {
        for (const song of [...songs, { ...songs[0], id: twinIds[0] }]) await put(song);
      });
      for (const setlist of setlists) await old.putSetlist(setlist);
      if (setlists[0]) await old.putSetlist({ ...setlists[0], id: twinIds[1] });
      for (const [index, { id }] of songs.entries())
        if (states[index]) old.rememberForSong(id, states[index]);
      const [stored, backup] = [await old.everything(), await backUp(old)];

      await (await install()).import(backup);
      const fresh = await restart();
      expect(await fresh.everything()).toEqual(stored);
      expect((await fresh.import(backup)).filter((line) => !line.endsWith(" present"))).toEqual([]);
      expect(await fresh.everything()).toEqual(stored);
    },
  );
  await fc.assert(property, { numRuns: 25, seed: 16 });
});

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

describe("a song and a setlist that have changed since the backup", () => {
  async function changedSongbook() {
    const made = await smallSongbook();
    const { app, songs, setlistId } = made;
    app.rememberForSong(songs[0].id, { transpose: 5 });
    await app.changeSong(songs[1].id, { body: "[G]newer" });
    await app.changeSetlist(setlistId, { venue: "Pier" });
    return { ...made, changed: await app.everything() };
  }

  test("are replaced after one question for all", async () => {
    const { app, backup, original } = await changedSongbook();
    expect(await app.import(backup, ["replace", true])).toEqual([
      "Anchor?",
      "Anchor replaced",
      "Buoy replaced",
      "Friday replaced",
    ]);
    expect(await app.everything()).toEqual(original);
  });

  test("stay as they are when each is skipped", async () => {
    const { app, backup, changed } = await changedSongbook();
    expect(await app.import(backup)).toEqual([
      "Anchor?",
      "Buoy?",
      "Friday?",
      "Anchor kept",
      "Buoy kept",
      "Friday kept",
    ]);
    expect(await app.everything()).toEqual(changed);
  });

  test("get copies that belong together, and only once", async () => {
    const { app, backup, songs } = await changedSongbook();
    await app.import(backup, ["keepBoth", true]);
    const [anchor, buoy] = app.setlists().find(({ venue }) => venue === "").entries;
    expect([
      app.perfStateOf(anchor.songId).transpose,
      app.perfStateOf(songs[0].id).transpose,
    ]).toEqual([2, 5]);
    expect(await app.openSong(buoy.songId)).toMatchObject({ body: "[G]la" });
    expect(await app.import(backup)).toEqual(["Anchor present", "Buoy present", "Friday present"]);
  });
});

test("a phone that has the same songs from other files gets the setlists, and no second copies", async () => {
  const { backup } = await smallSongbook();
  const app = await install();
  const anchor = await app.create("Anchor", { key: "G" });
  expect(await app.import(backup)).toEqual(["Buoy added", "Anchor present", "Friday added"]);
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

test("a song stays after a restore that follows a delete which the disk left unfinished", async () => {
  const { app, songs, backup, original } = await smallSongbook();
  const stopWatching = app.useSongs.subscribe(({ summaries }) => {
    device.full = summaries.length === 1;
  });
  await app.deleteSong(songs[0].id);
  stopWatching();
  device.full = false;
  await app.import(backup, ["replace"]);
  await idle();
  expect(await (await restart()).everything()).toEqual(original);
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
  expect(await app.openSong(songs[1].id)).toEqual(songs[1]);
  app = await restart({ pro: true });
  await idle();
  expect([app.titles().length, app.useImport.getState().summary]).toEqual([21, null]);
});

test("an export past the size limit of other files is imported", async () => {
  const { backup } = await smallSongbook();
  const padded = backup["backup.cho"] + `{new_song}\n${" ".repeat(21 * 1024 ** 2)}`;
  expect(await (await install()).import({ "renamed.bin": padded })).toHaveLength(3);
});

test("an export holds what can be read, says what is missing, and is noted as the last backup", async () => {
  const app = await restart();
  const [, lost] = [await app.create("C"), await app.create("B"), await app.create("A")];
  putFile(pathOf(lost.id), "{");
  const text = await app.shared(app.exportSongbook);
  expect(text.match(/\{title: .\}/g)).toEqual(["{title: A}", "{title: C}"]);
  expect(app.notices()).toEqual(["1 song or setlist could not be read, and is not in the file."]);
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
    "The file could not be made. Free some storage and try again.",
  ]);
  expect(app.useLastBackup.getState().madeAt).toBeNull();
});
