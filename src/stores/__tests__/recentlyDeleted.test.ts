import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, restart, stopAtEachStep } from "./songbookRig";

const DAY_MS = 24 * 60 * 60 * 1000;

/** The songs A to D. Friday plays them all, with B twice and once in its own key. Sunday plays B. */
async function songbook() {
  const app = await restart();
  const [a, b, c, d] = [
    await app.create("A"),
    await app.create("B"),
    await app.create("C"),
    await app.create("D"),
  ];
  app.rememberForSong(b.id, { transpose: 2 });
  const friday = await app.createSetlist("Friday", [a, b, c, d, b]);
  await app.changeEntry(friday, app.findSetlist(friday).entries[1].id, { keyOverride: "E" });
  await app.createSetlist("Sunday", [b]);
  return { app, a, b, c, friday, whole: await contents(app) };
}

/** Taking a song out of a setlist and putting it back is a change, so `updatedAt` is left out. */
async function contents(app) {
  const { setlists, ...rest } = await app.everything();
  return {
    ...rest,
    titles: app.titles(),
    setlists: setlists.map((setlist) => ({ ...setlist, updatedAt: null })),
  };
}

async function deleted(app) {
  await app.loadDeleted();
  return Object.values(app.useDeleted.getState())
    .filter(app.isStillDeleted)
    .map((item) => item.song?.title ?? item.setlist.name);
}

async function pressUndo(app) {
  app.useNotices.getState().notices.at(-1).action.onPress();
  await idle();
}

test("Undo brings a song back to its places and keys, and a setlist as it was", async () => {
  const { app, b, friday, whole } = await songbook();
  await app.deleteSong(b.id);
  expect(app.setlists().map(({ entries }) => entries.length)).toEqual([3, 0]);
  expect([app.titles(), app.usePerfStates.getState()]).toEqual([["A", "C", "D"], {}]);
  await pressUndo(app);
  await app.deleteSetlist(friday);
  expect([app.notices(), await deleted(app)]).toEqual([["“Friday” was deleted."], ["Friday"]]);
  await pressUndo(app);
  const later = await restart();
  expect([await contents(later), await deleted(later)]).toEqual([whole, []]);
});

test.each([
  ["b c friday", "b c friday"],
  ["c b friday", "c b friday"],
  ["b friday c", "friday c b"],
  ["friday a b", "friday a b"],
])("deleting %s and restoring %s leaves everything as it was", async (deletes, restores) => {
  const { app, whole, ...made } = await songbook();
  for (const name of deletes.split(" ")) {
    jest.advanceTimersByTime(10);
    await (name === "friday" ? app.deleteSetlist(made.friday) : app.deleteSong(made[name].id));
  }
  const later = await restart();
  for (const name of restores.split(" "))
    await (name === "friday"
      ? later.restoreSetlist(made.friday)
      : later.restoreSong(made[name].id));
  expect(await contents(later)).toEqual(whole);
});

describe.each([
  ["song", (app, { b }) => app.deleteSong(b.id), (app, { b }) => app.restoreSong(b.id)],
  [
    "setlist",
    (app, { friday }) => app.deleteSetlist(friday),
    (app, { friday }) => app.restoreSetlist(friday),
  ],
])("stopped after each file operation in turn, a %s", (_, remove, restore) => {
  /** Every stop leaves all or nothing, and what is deleted can still be restored. */
  async function statesAfter(made, work, gone) {
    const seen = new Set();
    await stopAtEachStep(
      (app) => work(app, made),
      async (app) => {
        const isDeleted = (await deleted(app)).length > 0;
        seen.add(isDeleted ? "deleted" : "whole");
        expect(await contents(app)).toEqual(isDeleted ? gone : made.whole);
        if (isDeleted) await restore(app, made);
        expect(await contents(app)).toEqual(made.whole);
      },
    );
    return [...seen];
  }

  test("is deleted or not, and restored or not, and never half", async () => {
    const made = await songbook();
    await remove(made.app, made);
    const gone = await contents(made.app);
    expect(await statesAfter(made, restore, gone)).toEqual(["deleted", "whole"]);
    await restore(await restart(), made);
    expect(await statesAfter(made, remove, gone)).toEqual(["whole", "deleted"]);
  });
});

test("on a full disk nothing is deleted, and the user is told", async () => {
  const { app, b, friday, whole } = await songbook();
  device.full = true;
  await app.deleteSetlist(friday);
  await app.deleteSong(b.id);
  expect(app.notices()).toEqual(["“B” could not be deleted. Free some storage and try again."]);
  expect([await contents(app), await contents(await restart())]).toEqual([whole, whole]);
});

test("the free limit blocks a restore, and the song stays in Recently deleted", async () => {
  const { app, b } = await songbook();
  await app.deleteSong(b.id);
  for (let number = 4; number <= 20; number++) await app.create(`Song ${number}`);
  await pressUndo(app);
  expect(app.notices()).toEqual([expect.stringContaining("The free version is full")]);
  const later = await restart({ pro: true });
  expect(await deleted(later)).toEqual(["B"]);
  expect(await later.restoreSong(b.id)).toBe("restored");
});

test("a deleted song is kept for 30 days, or until Recently deleted is emptied", async () => {
  const { app, a, b } = await songbook();
  await app.deleteSong(a.id);
  jest.setSystemTime(Date.now() + 29 * DAY_MS);
  await app.deleteSong(b.id);
  expect((await deleted(await restart())).sort()).toEqual(["A", "B"]);
  jest.setSystemTime(Date.now() + DAY_MS + 1000);
  const later = await restart();
  expect(await deleted(later)).toEqual(["B"]);
  await later.emptyDeleted();
  expect(
    [...device.files.keys()].filter((path) => path.includes(a.id) || path.includes(b.id)),
  ).toEqual([]);
});

test("a deleted setlist keeps its chords when its song's guessed key gets another name", async () => {
  let app = await restart();
  const song = await app.create("Gulls");
  await app.changeSong(song.id, { key: null, body: "[G]One [Em]two [C]three [Em]four [G]five" });
  const friday = await app.createSetlist("Friday", [song]);
  const keys = { keyOverride: "A", pickedKey: "A" };
  await app.changeEntry(friday, app.findSetlist(friday).entries[0].id, keys);
  await app.deleteSetlist(friday);

  app = await restart();
  await app.changeSong(song.id, { key: "Em" });
  await app.restoreSetlist(friday);
  expect(app.findSetlist(friday).entries).toMatchObject([{ keyOverride: "F#m", pickedKey: "F#m" }]);
});
