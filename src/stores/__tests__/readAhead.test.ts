import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { idle, pathOf, restart } from "./songbookRig";

/** A started app whose one song has been changed once, and is not in memory. */
async function withSong() {
  const before = await restart();
  const { id } = await before.create("Anchor");
  await before.changeSong(id, { body: "[C]second" });
  await idle();
  const app = await restart();
  await idle();
  return { app, id };
}

test("a song that was read ahead opens without another read", async () => {
  const { app, id } = await withSong();
  await app.readSongAhead(id);
  device.reads = [];
  expect(await app.openSong(id)).toMatchObject({ body: "[C]second" });
  expect(device.reads).toEqual([]);
});

test("a change that is saved during the read is the version that opens", async () => {
  const { app, id } = await withSong();
  await Promise.all([app.readSongAhead(id), app.changeSong(id, { body: "[D]third" })]);
  expect(await app.openSong(id)).toMatchObject({ body: "[D]third" });
});

test("a song that is removed during the read does not stay in memory", async () => {
  const { app, id } = await withSong();
  await Promise.all([app.readSongAhead(id), app.deleteSongs([id])]);
  expect(app.useSongs.getState().opened.has(id)).toBe(false);
});

test("damage is reported when the song is opened, and not when it is read ahead", async () => {
  const { app, id } = await withSong();
  putFile(pathOf(id), "");
  await app.readSongAhead(id);
  expect(app.notices()).toEqual([]);
  expect(await app.openSong(id)).toMatchObject({ body: "[G]la" });
  expect(app.notices()).toEqual([expect.stringContaining("“Anchor” was damaged")]);
});
