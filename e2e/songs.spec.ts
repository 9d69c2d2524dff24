import { SAMPLE_SONG_ID } from "../src/lib/model/song";
import { openSongOf, songbookProOf, zipOf } from "../src/lib/transfer/__tests__/madeFiles";
import { button, expect, openSheet, openTab, test, wordsIn } from "./support/app";
import {
  editSong,
  importSongs,
  numberedSongs,
  openSongMenu,
  pickSongs,
  restartWithPro,
  songRow,
  songRows,
} from "./support/songs";
import { storedFiles, storedSongs } from "./support/storage";

const ENGLISH = wordsIn("en");

async function swipeLeft(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 30, y + height / 2);
  await mouse.down();
  await mouse.move(x + 60, y + height / 2, { steps: 12 });
  await mouse.up();
}

test("a song is found by its artist or words, edited, sent, and deleted by a swipe", async ({
  page,
}) => {
  await importSongs(page, [
    { name: "Awning.cho", text: "{key: G}\n[G]Under the [D]har[Em]bour lights\nwe wait" },
    { name: "Harbour.TXT", text: "{artist: Señor Río}\n[C]la" },
  ]);
  await page.reload();
  await expect(songRows(page)).toHaveText(["AwningG", "HarbourSeñor RíoC?"]);
  await expect(page.getByText("2 / 20")).toBeVisible();
  const search = page.getByRole("textbox", { name: "Search" });
  await search.fill("senor");
  await expect(songRows(page)).toHaveText([/^Harbour/]);
  await button(page, "Clear").click();
  await expect(songRows(page)).toHaveCount(2);
  await search.fill("harbour");
  await expect(songRows(page)).toHaveText([/^Harbour/, "Awning“Under the harbour lights”G"]);
  await editSong(page, "Awning");
  await page.locator("textarea").first().fill("{key: G}\n[G]Back in the harbour");
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText([/^Harbour/, "Awning“Back in the harbour”G"]);

  await test.step("a new song is in view although a search was active", async () => {
    await search.fill("polka");
    await expect(page.getByText("No matching songs")).toBeVisible();
    await button(page, "New song").click();
    await page.getByRole("textbox", { name: "Title", exact: true }).fill("Zinc");
    await page.locator("textarea").first().fill("[G]la");
    await button(page, "Save").click();
    await expect(songRows(page)).toHaveText([/Awning/, /Harbour/, /Zinc/]);
  });

  const downloading = page.waitForEvent("download");
  await button(await openSongMenu(page, "Zinc"), "Send").click();
  expect((await downloading).suggestedFilename()).toBe("Zinc.cho");

  await swipeLeft(songRow(page, "Zinc"));
  await button(await openSheet(page), "Cancel").click();
  await expect(page.getByTestId("chart")).toBeHidden();
  await swipeLeft(songRow(page, "Zinc"));
  await button(await openSheet(page), "Delete").click();
  await expect(songRows(page)).toHaveCount(2);
  await page.reload();
  await expect(songRows(page)).toHaveText([/Awning/, /Harbour/]);
});

test("a summary gives each bad file its reason, a long one starts with its totals, and 20 songs make a plain list", async ({
  page,
}) => {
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
    /photo.txtThis is a picture/,
    /latin.choThis is not text, or its encoding is not UTF-8. Save the song as UTF-8/,
    /long.choThe song is over 100 KB/,
    /huge.choThe file is over 20 MB/,
    /Added: 1Goodgood.choCapo 2: the chords were read as shapes/,
    /Already in your songbook: 1Goodagain.cho/,
  ]) {
    await expect(summary).toContainText(line);
  }
  expect(await storedSongs(page)).toMatchObject([{ title: "Good", key: "A", defaultCapo: 2 }]);
  await button(summary, "Done").click();

  const text = numberedSongs(32)
    .map((song) => song.text)
    .join("\n{new_song}\n");
  await pickSongs(page, [{ name: "book.cho", text }]);
  const totals = summary.getByTestId("import-totals");
  await expect(totals).toHaveText("Skipped for the 20-song limit: 13Added: 19");
  await expect(totals).toBeInViewport();
  await expect(summary).not.toContainText("book.cho");

  await page.reload();
  await expect(page.getByText("20 / 20")).toBeVisible();
  for (const extra of [
    page.getByRole("slider"),
    page.getByRole("checkbox"),
    button(page, "Songbook actions"),
    page.getByText(/a look/),
  ])
    await expect(extra).toHaveCount(0);
});

test("a large ZIP shows progress, and can be stopped", async ({ page }) => {
  await restartWithPro(page);
  const files = numberedSongs(10_000).map(({ name, text }) => [name, text]);
  const picking = pickSongs(page, [
    { name: "all.zip", text: zipOf(Object.fromEntries(files), { level: 0 }) },
  ]);
  await expect(page.getByText(/Songs read: [1-9]/)).toBeVisible();
  await button(page, "Stop").click();
  const summary = await picking;
  await expect(summary).toContainText("You stopped the import");
  await expect(summary).toContainText(`Added: ${(await storedSongs(page)).length}Song 1`);
});

test("after a restart, a song in view has been read by the time that it is tapped", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(3));
  // With its index written, the next start reads no song for the list itself.
  await page.reload();
  await expect.poll(async () => Object.keys(await storedFiles(page))).toContain("index/songs.json");
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    window.pathsRead = [];
    IDBObjectStore.prototype.get = function (path) {
      window.pathsRead.push(path);
      return get.call(this, path);
    };
  });
  await page.reload();
  const songs = await storedSongs(page);
  async function readsOf(title) {
    const { id } = songs.find((song) => song.title === title);
    const paths = await page.evaluate(() => window.pathsRead);
    return paths.filter((path) => path === `songs/${id}.json`).length;
  }
  await expect.poll(() => readsOf("Song 2")).toBe(1);
  await songRow(page, "Song 2").click();
  await expect(page.getByTestId("stage-header")).toContainText("Song 2");
  await expect(page.getByTestId("chart-chord")).toHaveText(["G", "D"]);
  expect(await readsOf("Song 2")).toBe(1);
});

async function drop(page, { name, text }) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
      return transfer;
    },
    { name, bytes: [...Buffer.from(text)] },
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

test("a ZIP from other apps, dropped on any tab, brings a set in its keys, and another file waits for the stage to close", async ({
  page,
}) => {
  const contents = [{ SongId: 1, keyOfset: 9 }];
  const gig = songbookProOf([{ name: "Night Bus", KeyShift: 2 }], [{ contents }]);
  const text = zipOf({
    "Songs/Slow Tram": openSongOf(".G\n la"),
    "gig.sbp": gig,
    "scan.pdf": "%PDF-",
  });
  await openTab(page, "Settings");
  await drop(page, { name: "all.zip", text });
  const summary = await openSheet(page);
  await expect(summary).toContainText(/scan.pdfA PDF or scan cannot be transposed.*Added: 2/);
  await button(summary, "Done").click();
  await importSongs(page, [{ name: "all.zip", text }]);
  await expect(songRows(page)).toHaveText([/Night Bus/, /Slow Tram/]);
  await songRow(page, "Night Bus").click();
  await expect(page.getByTestId("chart-chord")).toHaveText(["A", "E"]);
  await drop(page, numberedSongs(1)[0]);
  await expect(page.getByText("will be imported when you finish here").last()).toBeVisible();
  expect(await storedSongs(page)).toHaveLength(2);
  await button(page, "Close").click();
  await expect(await openSheet(page)).toContainText("Added: 1Song 1");
  await button(summary, "Done").click();
  await openTab(page, "Setlists");
  await page.getByText("Friday", { exact: true }).click();
  await button(page, "Play").click();
  await expect(page.getByTestId("chart-chord")).toHaveText(["E", "B"]);
});

test("the sample saves nothing, whatever is changed on stage", async ({ page }) => {
  await button(page, "Try a sample").click();
  const firstChord = page.getByTestId("chart-chord").first();
  await page.getByTestId("transpose-up").click();
  await page.getByTestId("transpose-up").click();
  await expect(firstChord).toHaveText("A");
  await page.getByTestId("capo-up").click();
  await button(page, ENGLISH("common.more")).click();
  const menu = await openSheet(page);
  await expect(menu.getByRole("button", { name: /Edit|Send/ })).toHaveCount(0);
  await button(menu, ENGLISH("rehearsal.note.title")).click();
  const note = await openSheet(page);
  await note.getByRole("textbox").fill("Count in");
  await button(note, "Done").click();
  await expect(note).toBeHidden();
  await expect(page.getByText("Count in")).toBeVisible();
  await button(page, "Close").click();

  await expect(page.getByText("No songs yet")).toBeVisible();
  const stored = [await storedFiles(page), await page.evaluate(() => ({ ...localStorage }))];
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${SAMPLE_SONG_ID}|Count in|Load the Van`));
  await button(page, "Try a sample").click();
  await expect(firstChord).toHaveText("G");
});
