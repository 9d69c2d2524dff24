import { readFileSync } from "node:fs";
import { button, expect, openSheet, openTab, test } from "./support/app";
import { receiveResentSet } from "./support/resentSet";
import { makeSetlist, overrideEntry } from "./support/setlists";
import { importSongs, numberedSongs, pickSongs } from "./support/songs";
import { closeStage, header, openOnStage, press } from "./support/stage";
import { storedFiles } from "./support/storage";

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

test("a backup brings songs, setlists and keys to an empty app, and offers its settings", async ({
  page,
  browser,
  baseURL,
}) => {
  await page.evaluate(() =>
    localStorage.setItem("settings", JSON.stringify({ format: 3, data: { pedalNext: "Space" } })),
  );
  await page.reload();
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
  const summary = await pickSongs(other, [backup]);
  await expect.poll(() => songbookOf(other)).toEqual(await songbookOf(page));
  await button(summary, "Song 1").click();
  await expect(header(other)).toContainText("A");
  await closeStage(other);
  await button(await openSheet(other), "Use its settings").click();
  await expect
    .poll(() => other.evaluate(() => localStorage.getItem("settings")))
    .toContain('"pedalNext":"Space"');
});

test("a set that is sent again says what changed, and asks only where I have changed it too", async ({
  page,
}) => {
  const { leader, sent, summary } = await receiveResentSet(page);
  await expect(summary).toContainText(/Tram is now in A\. Bus was added\..*the file is older/);

  await summary.getByText("Bus was added").click();
  await overrideEntry(page, 0, { key: "B" });
  await button(page, "Back").click();
  await button(await openSheet(page), "Done").click();
  leader.pickKey("Friday", 0, "C");
  const question = await pickSongs(page, sent());
  await expect(question.getByTestId("import-differences")).toContainText("Key (Tram)BC");
  await button(question, "Keep both").click();
  await expect(page.getByRole("dialog")).toContainText("Friday (2)");
});

test("a file that waits for the stage to close is imported after a restart", async ({ page }) => {
  await importSongs(page, numberedSongs(1));
  await openOnStage(page, "Song 1");
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(["[G]Late again"], "Bus.cho"));
    dispatchEvent(new DragEvent("drop", { dataTransfer }));
    // A later transaction ends after the one that keeps the file.
    return new Promise((kept) => {
      indexedDB.open("incoming").addEventListener("success", ({ target }) => {
        target.result
          .transaction("drops")
          .objectStore("drops")
          .count()
          .addEventListener("success", () => kept(null));
      });
    });
  });
  await page.reload();
  await expect(page.getByRole("dialog")).toContainText(/Added: 1.*Bus/);
});
