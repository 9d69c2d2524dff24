import { zipSync } from "fflate";
import { device } from "@/services/__tests__/fakeFileSystem";
import { idle, LIFETIME, restart } from "./songbookRig";

const mockPick = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));

/** A SongbookPro file with one song in G, remembered a tone up, that its set plays in B. */
function songbookProFile(name: string) {
  const song = { Id: 1, name, content: "[G]Slow [C]tram [D]home", key: 10, KeyShift: 2 };
  const set = {
    details: { name: `${name} night`, date: "2027-03-13T00:00:00.000" },
    contents: [{ SongId: 1, Order: 0, keyOfset: 4 }],
  };
  return zipSync({
    "dataFile.txt": Buffer.from(`1.0\n${JSON.stringify({ songs: [song], sets: [set] })}`),
  });
}

async function withSongs(count: number) {
  const app = await restart();
  for (let number = 1; number <= count; number++) await app.create(`Song ${number}`);
  return app;
}

test("files are taken in the order picked, and a failed or known one uses no place", async () => {
  const app = await withSongs(18);
  const summary = await app.import({
    "z.cho": "[G]one",
    "empty.cho": "",
    "Song 1.cho": "[G]la",
    "three.cho": `{title: B}\n[G]two\n{new_song}\n{title: Long}\n${"la ".repeat(40_000)}\n{new_song}\n{title: A}\n[G]three`,
    "Song 2.cho": "[G]la\r\n",
  });
  expect(summary).toEqual([
    "z added",
    "empty.cho empty",
    "Song 1 present",
    "B added",
    "Long songTooLarge",
    "A skipped",
    "Song 2 present",
  ]);
  expect((await restart()).titles()).toEqual(app.titles());
  expect(app.titles().filter((title) => !title.startsWith("Song"))).toEqual(["B", "z"]);
});

test("another version of a song is added beside it", async () => {
  const app = await restart();
  await app.create("Song");
  await app.create("Other", { key: "D" });
  expect(await app.import({ "Song.cho": "[A]la", "Other.cho": "[G]la" })).toEqual([
    "Song added",
    "Other added",
  ]);
});

test("another app's songs and sets come in once, each set with its own file's songs", async () => {
  const app = await restart();
  const file = {
    "all.zip": zipSync({ "a.sbp": songbookProFile("Tram"), "b.sbp": songbookProFile("Bus") }),
  };
  expect(await app.import(file)).toEqual([
    "Tram added",
    "Bus added",
    "Tram night added",
    "Bus night added",
  ]);
  const entries = app.setlists().map((setlist) => setlist.entries[0]);
  expect(entries.map(({ songId }) => app.songTitle(songId))).toEqual(["Tram", "Bus"]);
  expect(entries[0]).toMatchObject({ keyOverride: "A", pickedKey: "B" });
  expect(app.perfStateOf(entries[0].songId).transpose).toBe(2);
  const before = await app.everything();
  expect(await app.import(file)).toEqual([
    "Tram present",
    "Bus present",
    "Tram night present",
    "Bus night present",
  ]);
  expect(await app.everything()).toEqual(before);
});

test("a song that the limit kept out twice comes in once, where its set expects it", async () => {
  const app = await withSongs(20);
  const file = { "a.sbp": songbookProFile("Tram") };
  expect([...(await app.import(file)), ...(await app.import(file))]).toEqual([
    "Tram skipped",
    "Tram night added",
    "Tram skipped",
    "Tram night present",
  ]);
  app.useEntitlement.setState({ entitlement: LIFETIME });
  await idle();
  expect(app.takeSummary()).toEqual(["Tram added"]);
  expect(app.summaryOf(app.setlists()[0].entries[0].songId)).toMatchObject({ title: "Tram" });
});

test("files that arrive during an import follow it, in one summary, and all are released", async () => {
  const app = await restart();
  const release = jest.fn();
  const file = (name, read) => ({ name, size: 5, read, release });
  await Promise.all([
    app.importFiles([file("cloud.cho", () => Promise.reject(new Error("Offline")))]),
    app.importFiles([file("b.cho", async () => Buffer.from("[G]la"))]),
  ]);
  expect(app.takeSummary()).toEqual(["cloud.cho readFailed", "b added"]);
  expect(release).toHaveBeenCalledTimes(2);
});

test("on a full disk a song is listed as failed", async () => {
  const app = await restart();
  device.full = true;
  expect(await app.import({ "a.cho": "[G]la" })).toEqual(["a saveFailed"]);
  expect(app.titles()).toEqual([]);
});

test("a cancelled picker says nothing, and a broken one says so", async () => {
  const app = await restart();
  mockPick.mockResolvedValue({ canceled: true, assets: null });
  await app.pickAndImport();
  expect(app.notices()).toEqual([]);
  mockPick.mockRejectedValue(new Error("No picker"));
  await app.pickAndImport();
  expect(app.notices()).toEqual(["The files could not be opened. Try again."]);
  expect(app.useImport.getState().summary).toBeNull();
});
