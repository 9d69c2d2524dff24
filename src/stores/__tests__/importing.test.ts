import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { pathOf, restart } from "./songbookRig";

const mockPick = jest.fn();
const mockShare = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));
jest.mock("expo-sharing", () => ({ shareAsync: mockShare }));

beforeEach(() => void mockShare.mockReset());

/** Imports files given by name, and returns a line for each entry of the summary. */
async function importFiles(app, files: Record<string, string>) {
  const assets = Object.keys(files).map((name) => ({ name, uri: `cache/${name}` }));
  for (const { name, uri } of assets) putFile(uri, files[name]);
  mockPick.mockResolvedValue({ assets });
  await app.pickAndImport();
  const { outcomes } = app.useImport.getState();
  app.closeSummary();
  return outcomes.map(({ file, result, reason }) => `${file} ${reason ?? result}`);
}

test("files are taken in the order picked, and a failed or known one uses no place", async () => {
  const app = await restart();
  for (let number = 1; number <= 18; number++) await app.create(`Song ${number}`);
  device.locked.add("cache/cloud.cho");
  const summary = await importFiles(app, {
    "z.cho": "[G]one",
    "empty.cho": "",
    "cloud.cho": "[G]far",
    "Song 1.cho": "[G]la",
    "two.cho": "{title: B}\n[G]two\n{new_song}\n{title: A}\n[G]three",
    "Song 2.cho": "[G]la\r\n",
  });
  expect(summary).toEqual([
    "z.cho added",
    "empty.cho empty",
    "cloud.cho readFailed",
    "Song 1.cho present",
    "two.cho added",
    "two.cho skipped",
    "Song 2.cho present",
  ]);
  expect((await restart()).titles()).toEqual(app.titles());
  expect(app.titles().filter((title) => !title.startsWith("Song"))).toEqual(["B", "z"]);
  expect([...device.files.keys()].filter((path) => path.startsWith("cache/"))).toEqual([]);
});

test("another version of a song is added beside it", async () => {
  const app = await restart();
  await app.create("Song");
  await app.create("Other", { key: "D" });
  const summary = await importFiles(app, { "Song.cho": "[A]la", "Other.cho": "[G]la" });
  expect(summary).toEqual(["Song.cho added", "Other.cho added"]);
});

test("a damaged song can be imported again", async () => {
  const app = await restart();
  const { id } = await app.create("Song");
  putFile(pathOf(id), "");
  expect(await importFiles(app, { "Song.cho": "[G]la" })).toEqual(["Song.cho added"]);
  expect(device.files.get(pathOf(id))).toBe("");
});

test("a file that is too large is refused unread", async () => {
  const app = await restart();
  expect(await importFiles(app, { "film.mov": "a".repeat(21 * 1024 ** 2) })).toEqual([
    "film.mov fileTooLarge",
  ]);
  expect(device.reads).not.toContain("cache/film.mov");
});

test("on a full disk a song is listed as failed", async () => {
  const app = await restart();
  device.full = true;
  expect(await importFiles(app, { "a.cho": "[G]la" })).toEqual(["a.cho saveFailed"]);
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
  expect(app.useImport.getState()).toEqual({ phase: "idle" });
});

describe("export", () => {
  test("shares the songs that can be read, and says what is missing", async () => {
    const app = await restart();
    const [, lost] = [await app.create("C"), await app.create("B"), await app.create("A")];
    putFile(pathOf(lost.id), "{");
    await app.exportSongbook();
    const text = device.files.get(mockShare.mock.calls[0][0]);
    expect(text.match(/\{title: .\}/g)).toEqual(["{title: A}", "{title: C}"]);
    expect(app.notices()).toEqual(["1 song could not be read, and is not in the export."]);
  });

  test("shares nothing from an empty songbook or a full disk, and says why", async () => {
    const app = await restart();
    await app.exportSongbook();
    await app.create("A");
    device.full = true;
    await app.exportSongbook();
    expect(mockShare).not.toHaveBeenCalled();
    expect(app.notices()).toEqual([
      "There are no songs to export yet.",
      "The songs could not be exported. Try again.",
    ]);
  });
});
