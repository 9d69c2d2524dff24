import { putDeleted, putSetlist, putSong } from "@/lib/model/change";
import { replacedSetlist, replacedSong } from "@/lib/model/deleted";
import { device } from "@/services/__tests__/fakeFileSystem";
import { RETRY_MS } from "../saving/backlog";
import { idle, pathOf, restart } from "./songbookRig";

const DAY_MS = 24 * 60 * 60 * 1000;
const TRAM = "{title: Tram}\n{key: G}\n[G]Slow [C]down, [D]last [Em]stop";

/** The songs A to D. Friday plays them all, with B twice and once in its own key. Sunday plays B. */
async function songbook() {
  const app = await restart();
  const [A, B, C, D] = await Promise.all([..."ABCD"].map((title) => app.create(title)));
  app.rememberForSong(B.id, { transpose: 2 });
  const friday = await app.createSetlist("Friday", [A, B, C, D, B]);
  app.changeEntry(friday, app.findSetlist(friday).entries[1].id, { keyOverride: "E" });
  await app.createSetlist("Sunday", [B]);
  return { app, A, B, C, friday, whole: await app.everything() };
}

/** Friday plays Tram in A. */
async function withTram() {
  const app = await restart();
  await app.import({ "tram.cho": TRAM });
  const [tram] = app.useSongs.getState().summaries;
  const friday = await app.createSetlist("Friday", [tram]);
  app.changeEntry(friday, app.setlists()[0].entries[0].id, { keyOverride: "A", pickedKey: "A" });
  await idle();
  return { app, id: tram.id, friday };
}

const nameOf = (item) => item.song?.title ?? item.setlist.name;
const deleted = async (app) => (await app.deleted()).map(nameOf).sort();
const putBack = async (app, name) =>
  app.putBack((await app.deleted()).find((item) => nameOf(item) === name));

test("Undo brings several songs back to their places and keys, and a setlist as it was", async () => {
  const { app, B, C, friday, whole } = await songbook();
  await app.deleteSongs([B.id, C.id]);
  expect(app.setlists().map(({ entries }) => entries.length)).toEqual([2, 0]);
  expect([app.titles(), app.usePerfStates.getState()]).toEqual([["A", "D"], {}]);
  expect([app.notices(), await deleted(app)]).toEqual([["Songs deleted: 2"], ["B", "C"]]);
  await app.pressNotice();
  await app.deleteSetlist(friday);
  expect([app.notices(), await deleted(app)]).toEqual([["“Friday” was deleted."], ["Friday"]]);
  await app.pressNotice();
  const later = await restart();
  expect([await later.everything(), await deleted(later)]).toEqual([whole, []]);
});

test.each([
  ["B C Friday", "B C Friday"],
  ["C B Friday", "C B Friday"],
  ["B Friday C", "Friday C B"],
  ["Friday A B", "Friday A B"],
  ["ABC", "C A B"],
])("deleting %s and putting back %s leaves everything as it was", async (deletes, restores) => {
  const { app, whole, friday, ...songs } = await songbook();
  for (const name of deletes.split(" ")) {
    jest.advanceTimersByTime(10);
    await (name === "Friday"
      ? app.deleteSetlist(friday)
      : app.deleteSongs([...name].map((title) => songs[title].id)));
  }
  const later = await restart();
  for (const name of restores.split(" ")) await putBack(later, name);
  expect(await later.everything()).toEqual(whole);
});

test("on a full disk nothing is deleted, until the user deletes it for good", async () => {
  const { app, A, B, friday, whole } = await songbook();
  device.full = true;
  await app.deleteSongs([B.id]);
  expect(app.notices()).toEqual(["There is no room to keep “B” in Recently deleted."]);
  expect(await app.everything()).toEqual(whole);
  await app.pressNotice();
  expect([app.titles(), device.files.has(pathOf(B.id))]).toEqual([["A", "C", "D"], false]);

  // Its setlists now wait for room, which must not hold up making more.
  await app.deleteSetlist(friday);
  await app.pressNotice();
  await app.deleteSongsForGood([A.id]);
  device.full = false;
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  const later = await restart();
  expect([later.titles(), await deleted(later)]).toEqual([["C", "D"], []]);
  expect(later.setlists()).toMatchObject([{ name: "Sunday", entries: [] }]);
});

test("the free limit blocks Undo, and the song stays in Recently deleted", async () => {
  const { app, B } = await songbook();
  await app.deleteSongs([B.id]);
  for (let number = 4; number <= 20; number++) await app.create(`Song ${number}`);
  await app.pressNotice();
  expect(app.notices()).toEqual([expect.stringContaining("The free version is full")]);
  expect(await putBack(app, "B")).toBe("overLimit");
  expect(await putBack(await restart({ pro: true }), "B")).toBe("saved");
});

test("a deleted song is kept for 30 days, or until Recently deleted is emptied", async () => {
  const { app, A, B } = await songbook();
  await app.deleteSongs([A.id]);
  jest.setSystemTime(Date.now() + 29 * DAY_MS);
  await app.deleteSongs([B.id]);
  expect(await deleted(await restart())).toEqual(["A", "B"]);
  jest.setSystemTime(Date.now() + DAY_MS + 1000);
  device.full = true;
  const later = await restart();
  expect(await deleted(later)).toEqual(["B"]);
  await later.emptyDeleted();
  expect([...device.files.values()].filter((text) => /"title":"[AB]"/.test(text))).toEqual([]);
});

test("a newer Tram can be put back after a backup has brought the older one", async () => {
  const { app, id, friday } = await withTram();
  const backup = await app.shared(app.exportSongbook);
  await app.changeSong(id, { body: `${TRAM}\n\n[G]Second verse` });
  await app.deleteSongs([id]);
  await app.import({ "backup.cho": backup }, ["replace"]);
  await putBack(app, "Tram");
  expect([app.titles(), (await app.openSong(id)).body]).toEqual([
    ["Tram"],
    expect.stringContaining("Second"),
  ]);
  expect(app.findSetlist(friday).entries).toMatchObject([{ songId: id, keyOverride: "A" }]);
  expect(await app.deleted()).toContainEqual(
    expect.objectContaining({ replaced: true, song: expect.objectContaining({ body: TRAM }) }),
  );
});

test.each([
  ["the offer", (app) => app.pressNotice()],
  ["Put back", (app) => putBack(app, "Tram")],
])(
  "a deleted song that is imported again returns to Friday by %s, with no twin",
  async (_, accept) => {
    const { app, id, friday } = await withTram();
    await app.deleteSongs([id]);
    await app.import({ "tram.cho": TRAM });
    const [again] = app.useSongs.getState().summaries;
    await app.offerPlacesBack([again.id]);
    expect(app.notices().at(-1)).toBe("“Tram” was in “Friday” before you deleted it.");
    await accept(app);
    expect([app.titles(), await deleted(app)]).toEqual([["Tram"], []]);
    expect(app.findSetlist(friday).entries).toMatchObject([{ songId: again.id, keyOverride: "A" }]);
  },
);

test("one of two songs with one title comes back beside the other", async () => {
  const { app, id } = await withTram();
  await app.create("Tram", { body: TRAM });
  await idle();
  await app.deleteSongs([id]);
  await putBack(app, "Tram");
  expect(app.titles()).toEqual(["Tram", "Tram"]);
});

test("a new song with a deleted one's title and other words stays when that is put back", async () => {
  const { app, id } = await withTram();
  await app.deleteSongs([id]);
  await app.create("Tram", { body: "[D]Quite another [A]story about rails" });
  await putBack(app, "Tram");
  expect(app.titles()).toEqual(["Tram", "Tram"]);
});

test("putting back a replaced version swaps it with today's, also twice at once", async () => {
  const { app, id, friday } = await withTram();
  const [song, setlist] = [await app.openSong(id), app.findSetlist(friday)];
  await app.commit([
    putDeleted(replacedSong({ ...song, note: "first" }, app.deletionNow())),
    putDeleted(replacedSong({ ...song, note: "second" }, app.deletionNow())),
    putSong({ ...song, note: "third" }),
    putDeleted(replacedSetlist(setlist, app.deletionNow())),
    putSetlist({ ...setlist, venue: "Pier" }),
  ]);
  const [first, , earlier] = await app.deleted();
  await Promise.all([first, first, earlier, earlier].map(app.putBack));
  expect([(await app.openSong(id)).note, app.findSetlist(friday).venue]).toEqual(["first", ""]);
  const kept = (await app.deleted()).map((item) => item.song?.note ?? item.setlist.venue);
  expect(kept).toEqual(["second", "third", "Pier"]);
});
