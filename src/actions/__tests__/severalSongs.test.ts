import { idle, restart } from "@/stores/__tests__/songbookRig";

async function start() {
  const app = await restart();
  const { summaryOf } = require("@/stores/songs");
  return { ...app, summaryOf, ...require("../buildSetlist"), ...require("../markSongs") };
}

test("only the songs that a setlist lacks are added to it, with one Undo", async () => {
  const app = await start();
  const [tram, bus, ferry] = [
    await app.create("Tram"),
    await app.create("Bus"),
    await app.create("Ferry"),
  ];
  const id = await app.createSetlist("Friday", [bus]);
  const songIds = () => app.setlists()[0].entries.map(({ songId }) => songId);
  app.addSongsToSetlist(id, [tram.id, bus.id, ferry.id]);
  expect(songIds()).toEqual([bus.id, tram.id, ferry.id]);
  expect(app.notices()).toEqual(["Added 2 songs to “Friday”."]);
  await app.pressNotice();
  expect(songIds()).toEqual([bus.id]);
});

test("a swapped entry leaves its key, capo and note behind, unless the song is the same", async () => {
  const app = await start();
  const [tram, bus] = [await app.create("Tram"), await app.create("Bus")];
  const id = await app.createSetlist("Friday", [tram]);
  const entry = () => app.setlists()[0].entries[0];
  const own = { keyOverride: "A", capoOverride: 2, note: "Count in" };
  app.changeEntry(id, entry().id, own);
  app.swapEntry(id, entry().id, tram.id);
  expect(entry()).toMatchObject(own);
  app.swapEntry(id, entry().id, bus.id);
  expect(entry()).toMatchObject({
    songId: bus.id,
    keyOverride: null,
    capoOverride: null,
    note: "",
  });
});

test("tagging counts only the songs that it changes, and outlives a restart", async () => {
  const app = await start();
  const songs = [
    await app.create("Tram", { tags: ["Slow", "folk"] }),
    await app.create("Bus"),
    await app.create("Ferry", { tags: ["slow"] }),
  ];
  await app.tagSongs(songs, { added: ["slow"], removedIds: ["folk"] });
  expect(app.notices()).toEqual(["Changed the tags of 2 songs."]);
  await idle();
  const { summaryOf } = await start();
  expect(songs.map(({ id }) => summaryOf(id).tags)).toEqual([["Slow"], ["slow"], ["slow"]]);
});
