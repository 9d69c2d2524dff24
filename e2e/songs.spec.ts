import { readFileSync } from "node:fs";
import { FORMAT_ONE } from "../src/stores/__tests__/formatOne";
import { button, expect, openSheet, openTab, test } from "./support/app";
import {
  importSongs,
  numberedSongs,
  openSongMenu,
  pickSongs,
  restartWithPro,
  songRow,
  songRows,
} from "./support/songs";
import { putFiles, storedFiles, storedSongs } from "./support/storage";

const LANTERN = Object.keys(FORMAT_ONE).find((path) => FORMAT_ONE[path].includes("Paper Lantern"));

async function restartWith(page, files) {
  await putFiles(page, files);
  await page.reload();
}

async function swipeLeft(row) {
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 30, y + height / 2);
  await mouse.down();
  await mouse.move(x + 60, y + height / 2, { steps: 12 });
  await mouse.up();
}

test("the list is sorted by title, and searched by title or artist", async ({ page }) => {
  await importSongs(page, [
    { name: "z.cho", text: "{title: Zinc}\n{artist: Señor Río}\n{key: F#m}\n[F#m]la" },
    { name: "Évening.TXT", text: "[C]la" },
    { name: "a.pro", text: "{title: apple 10}\n[C]la\n{new_song}\n{title: Apple 9}\n[C]la" },
  ]);
  await expect(songRows(page)).toHaveText([
    "Apple 9C?",
    "apple 10C?",
    "ÉveningC?",
    "ZincSeñor RíoF♯m",
  ]);
  await expect(page.getByText("4 / 20")).toBeVisible();
  const search = page.getByRole("textbox", { name: "Search" });
  await search.fill("senor");
  await expect(songRows(page)).toHaveText([/Zinc/]);
  await search.fill("even");
  await expect(songRows(page)).toHaveText(["ÉveningC?"]);
  await search.fill("polka");
  await expect(page.getByText("No matching songs")).toBeVisible();
  await button(page, "Clear").click();
  await expect(songRows(page)).toHaveCount(4);
});

test("a long list scrolls to its end, and a search from there keeps the keyboard", async ({
  page,
}) => {
  await restartWithPro(page);
  await importSongs(page, numberedSongs(150));
  await songRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(songRow(page, "Song 150")).toBeInViewport({ timeout: 200 });
  }).toPass();
  await page.getByRole("textbox", { name: "Search" }).pressSequentially("song 14", { delay: 50 });
  await expect(songRows(page).first()).toHaveText("Song 14G");
  await expect(songRows(page).first()).toBeInViewport();
});

test("a swipe asks before deleting, and does not open the song", async ({ page }) => {
  await importSongs(page, numberedSongs(2));
  await swipeLeft(songRow(page, "Song 1"));
  await button(await openSheet(page), "Cancel").click();
  await expect(page.getByTestId("chart")).toBeHidden();
  await songRow(page, "Song 1").hover();
  await swipeLeft(songRow(page, "Song 1"));
  await button(await openSheet(page), "Delete").click();
  await expect(songRows(page)).toHaveText(["Song 2G"]);
  await page.reload();
  await expect(songRows(page)).toHaveText(["Song 2G"]);
});

test("deleting a song names its setlists, then takes it out of them", async ({ page }) => {
  await restartWith(page, FORMAT_ONE);
  await button(await openSongMenu(page, "Paper Lantern"), "Delete").click();
  const question = await openSheet(page);
  await expect(question).toContainText(/used in 1 setlist.*Harbour night/s);
  await button(question, "Delete").click();
  await expect(songRows(page)).toHaveCount(2);
  const [, setlist] = Object.entries(await storedFiles(page)).find(([path]) =>
    path.startsWith("setlists/"),
  );
  expect(JSON.parse(setlist).data.entries).toMatchObject([{ keyOverride: null }]);
});

test("each bad file gets its own reason, and the others still import", async ({ page }) => {
  const good = { name: "good.cho", text: "{title: Good}\n{key: G}\n{capo: 2}\n[G]la" };
  const summary = await pickSongs(page, [
    { name: "empty.cho", text: "" },
    { name: "photo.txt", text: [0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 1] },
    { name: "latin.cho", text: Buffer.from("[G]caf\xe9 noir", "latin1") },
    { name: "long.cho", text: "[G]la la\n".repeat(12_000) },
    { name: "huge.cho", text: Buffer.alloc(21 * 1024 * 1024, "a") },
    good,
    { ...good, name: "again.cho" },
  ]);
  for (const line of [
    /Failed: 5/,
    /empty.choThe file is empty/,
    /photo.txtThis is not a text file/,
    /latin.choThe text encoding is not UTF-8. Save the file as UTF-8/,
    /long.choThe song is over 100 KB/,
    /huge.choThe file is over 20 MB/,
    /Added: 1Goodgood.choCapo 2: the chords were read as shapes/,
    /Already in your songbook: 1Goodagain.cho/,
  ]) {
    await expect(summary).toContainText(line);
  }
  expect(await storedSongs(page)).toMatchObject([{ title: "Good", key: "A", defaultCapo: 2 }]);
});

test("a long import shows progress, and can be stopped", async ({ page }) => {
  await restartWithPro(page);
  const text = numberedSongs(20_000)
    .map((file) => file.text)
    .join("\n{new_song}\n");
  const picking = pickSongs(page, [{ name: "all.cho", text }]);
  await expect(page.getByText(/Songs read: [1-9]/)).toBeVisible();
  await button(page, "Stop").click();
  const summary = await picking;
  await expect(summary).toContainText("You stopped the import");
  await expect(summary).toContainText(`Added: ${(await storedSongs(page)).length}Song 1`);
});

test("an export brings every song back in an empty app", async ({ page, browser, baseURL }) => {
  await restartWith(page, FORMAT_ONE);
  await openTab(page, "Settings");
  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export all songs as ChordPro" }).click();
  const download = await downloading;
  const file = { name: download.suggestedFilename(), text: readFileSync(await download.path()) };
  expect(file.name).toMatch(/^songbook-[\d-]{10}\.cho$/);

  const fresh = await browser.newPage({ baseURL, locale: "en-US" });
  await fresh.goto("/");
  await importSongs(fresh, [file]);
  const fieldsIn = async (app) =>
    (await storedSongs(app)).map((song) => ({ ...song, id: 0, createdAt: 0, updatedAt: 0 }));
  expect(await fieldsIn(fresh)).toEqual(await fieldsIn(page));
  await fresh.close();

  await openTab(page, "Songs");
  await expect(await pickSongs(page, [file])).toContainText("Already in your songbook: 3");
});

test("a damaged or newer document costs only itself, and stays on the disk", async ({ page }) => {
  await restartWith(page, FORMAT_ONE);
  await expect
    .poll(async () => (await storedFiles(page))["index/songs.json"])
    .toContain("Paper Lantern");
  const unreadable = {
    [LANTERN]: FORMAT_ONE[LANTERN].slice(0, 90),
    "songs/3e9a7c15-8b20-4d6f-a1c3-f5072e4b9d07.json": '{"format":3,"data":{}}',
  };
  await restartWith(page, unreadable);
  await expect(page.getByRole("alert")).toContainText(
    /1 song could not be read.*1 song was saved by a newer version/,
  );
  await expect(songRows(page)).toHaveText([/Über den Steg/, /朝の坂道/]);
  await importSongs(page, numberedSongs(1));
  expect(await storedFiles(page)).toMatchObject(unreadable);
});

test("a tap opens the stage, also after a restart", async ({ page }) => {
  await importSongs(page, numberedSongs(2));
  await page.reload();
  await songRow(page, "Song 2").click();
  await expect(page.getByTestId("stage-header")).toContainText("Song 2");
  await expect(page.getByTestId("chart-chord")).toHaveText(["G", "D"]);
});

test("the list names a key as the song's own chart does", async ({ page }) => {
  await importSongs(page, [
    { name: "Barca.cho", text: "{key: Sol}\n[Sol]Va [Re]piano" },
    { name: "Kahn.cho", text: "{key: Hm}\n[Hm]Fährt [Fis]leise" },
  ]);
  await expect(songRows(page)).toHaveText(["BarcaSol", "KahnHm"]);
});
