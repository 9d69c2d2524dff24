import { readFileSync } from "node:fs";
import { fixtureOf } from "../src/stores/__tests__/fixtures";
import { button, expect, openSheet, openTab, test } from "./support/app";
import { entryRows, makeSetlist, openSetlist, overrideEntry } from "./support/setlists";
import {
  importSongs,
  numberedSongs,
  openSongMenu,
  pickSongs,
  restartWithPro,
  songRow,
  songRows,
} from "./support/songs";
import { closeStage, header, openOnStage, press } from "./support/stage";
import { putFiles, storedFiles, storedSongs } from "./support/storage";

const LANTERN = "songs/0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01.json";
const HARBOUR = "setlists/9a3b5d71-0c84-4f29-a6e5-1b7c8d2f4e04.json";

async function backUp(page) {
  await openTab(page, "Settings");
  const download = page.waitForEvent("download");
  await button(page, "Export all songs as ChordPro").click();
  const file = await download;
  return { name: file.suggestedFilename(), text: readFileSync(await file.path()) };
}

async function newInstall(browser, baseURL) {
  const page = await (await browser.newContext({ baseURL, locale: "en-US" })).newPage();
  await page.goto("/");
  return page;
}

async function songbookOf(page) {
  const files = Object.entries(await storedFiles(page)).filter(([path]) =>
    /^(songs|setlists)\//.test(path),
  );
  return { files, remembered: await page.evaluate(() => localStorage.getItem("perfStates")) };
}

async function openFormatOne(page, changedFiles = {}) {
  await putFiles(page, { ...fixtureOf(1).files, ...changedFiles });
  await page.reload();
  await songRow(page, "Über den Steg").waitFor();
}

async function deleteSong(page, title) {
  await button(await openSongMenu(page, title), "Delete").click();
  await button(page.getByRole("dialog", { name: "Delete this song?" }), "Delete").click();
  await expect(songRow(page, title)).toBeHidden();
}

test("a backup brings songs, setlists and keys to an empty app, and asks about what has changed since", async ({
  page,
  browser,
  baseURL,
}) => {
  await importSongs(page, numberedSongs(2));
  await openOnStage(page, "Song 1");
  await press(page.getByTestId("transpose-up"), 2);
  await closeStage(page);
  await makeSetlist(page, { songs: ["Song 2", "Song 1"] });
  await overrideEntry(page, 0, { key: "B" });
  await button(page, "Back").click();
  const backup = await backUp(page);
  await expect(page.getByText(/^Last backup: /)).toBeVisible();

  const other = await newInstall(browser, baseURL);
  await importSongs(other, [backup]);
  expect(await songbookOf(other)).toEqual(await songbookOf(page));
  await openOnStage(other, "Song 1");
  await expect(header(other)).toContainText("A");
  await press(other.getByTestId("transpose-up"), 1);
  await closeStage(other);

  const question = await pickSongs(other, [backup]);
  await expect(question).toContainText("Your “Song 1” differs");
  await button(question, "Replace").click();
  await expect(other.getByRole("dialog")).toContainText(
    /Setlists: 1.*Already here.*Replaced: 1.*Song 1.*Already in your songbook: 1/,
  );
  expect(await songbookOf(other)).toEqual(await songbookOf(page));
});

test("a restore that the free limit stopped is completed by a later purchase", async ({
  page,
  browser,
  baseURL,
}) => {
  await restartWithPro(page);
  await importSongs(page, numberedSongs(21));
  await makeSetlist(page, { songs: ["Song 21", "Song 9"] });
  await button(page, "Back").click();
  const backup = await backUp(page);

  const other = await newInstall(browser, baseURL);
  await importSongs(other, [backup]);
  await button(other, "Buy").waitFor();
  await other.reload();
  await openSetlist(other, "Friday");
  await expect(entryRows(other)).toContainText(["Song 21", "Song 9"]);
  await other.reload();
  await button(other, "New song").click();
  await button(other, "Buy").click();
  await expect.poll(() => storedSongs(other)).toEqual(await storedSongs(page));
});

test("a deleted song comes back to its setlists, by Undo or from Recently deleted", async ({
  page,
}) => {
  await openFormatOne(page);
  await deleteSong(page, "Paper Lantern");
  await button(page, "Undo").click();
  await deleteSong(page, "Paper Lantern");
  await page.reload();
  await openSetlist(page, "Harbour night");
  await expect(entryRows(page)).toHaveCount(1);
  await button(page, "Back").click();

  await openTab(page, "Settings");
  await button(page, "Recently deleted").click();
  const sheet = await openSheet(page);
  await expect(sheet).toContainText(/Paper Lantern.*30 days left/);
  await button(sheet, "Put back").click();
  await expect(sheet).toContainText("Nothing has been deleted");
  await button(sheet, "Dismiss").first().click();
  await openSetlist(page, "Harbour night");
  await expect(entryRows(page)).toContainText(["Über den Steg", /Paper Lantern.*Capo 4/]);
});

test("the delete warning tells setlists of one name apart, and stays usable with 200", async ({
  page,
}) => {
  const { data } = JSON.parse(fixtureOf(1).files[HARBOUR]);
  const copies = Array.from({ length: 199 }, (_, index) => {
    const id = data.id.slice(0, -3) + String(index).padStart(3, "0");
    const date = new Date(Date.UTC(2090, 0, index + 1)).toISOString().slice(0, 10);
    return [`setlists/${id}.json`, JSON.stringify({ format: 1, data: { ...data, id, date } })];
  });
  await openFormatOne(page, Object.fromEntries(copies));
  await button(await openSongMenu(page, "Paper Lantern"), "Delete").click();
  const warning = page.getByRole("dialog", { name: "Delete this song?" });
  await expect(warning).toContainText(
    /200 setlists.*Harbour night · Jan 1, 2090.*Harbour night · Jan 2, 2090.*Other setlists: 195/s,
  );
  await expect(button(warning, "Cancel")).toBeInViewport();
});

test("a damaged song is named, and an import puts it back in its setlist", async ({ page }) => {
  await openFormatOne(page, { [LANTERN]: fixtureOf(1).files[LANTERN].slice(0, 200) });
  const warning = page.getByText("“Paper Lantern” could not be read.");
  await expect(warning).toBeVisible({ timeout: 10_000 });
  await expect(songRows(page)).toHaveCount(2);
  await importSongs(page, [{ name: "Paper Lantern.cho", text: "{key: A}\n[A]Hang it high" }]);
  await expect(warning).toBeHidden();
  await openSetlist(page, "Harbour night");
  await expect(entryRows(page).last()).toContainText(/Paper Lantern.*Capo 4/);
});
