import { button, expect, test } from "./support/app";
import { importSongs, numberedSongs, songRows } from "./support/songs";
import { chords, closeStage, openOnStage } from "./support/stage";

const elsewhere = (tab) => tab.getByText("Your songbook is open in another tab");

async function openSecondTab(page) {
  const second = await page.context().newPage();
  await second.goto("/");
  await expect(elsewhere(second)).toBeVisible();
  return second;
}

test("one tab has the songbook, and another takes it over with no change lost", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(2));
  const second = await openSecondTab(page);
  await openOnStage(page, "Song 1");
  await page.getByTestId("transpose-up").click();

  await button(second, "Use it here").click();
  await expect(elsewhere(page)).toBeVisible();
  await openOnStage(second, "Song 2");
  await second.getByTestId("transpose-down").click();

  await button(page, "Use it here").click();
  await expect(elsewhere(second)).toBeVisible();
  await openOnStage(page, "Song 1");
  await expect(chords(page)).toHaveText(["A♭", "E♭"]);
  await closeStage(page);
  await openOnStage(page, "Song 2");
  await expect(chords(page)).toHaveText(["F♯", "C♯"]);
});

test("a tab that cannot save keeps the songbook, and one that is asleep loses it", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (...item) {
      if (window.diskFull) throw new DOMException("The disk is full.", "QuotaExceededError");
      setItem.apply(this, item);
    };
    window.BroadcastChannel = class extends BroadcastChannel {
      set onmessage(hear) {
        super.onmessage = (event) => window.asleep || hear?.(event);
      }
    };
  });
  await page.reload();
  await importSongs(page, numberedSongs(1));
  const second = await openSecondTab(page);
  await openOnStage(page, "Song 1");
  await page.evaluate("diskFull = true");
  await page.getByTestId("transpose-up").click();
  await button(second, "Use it here").click();
  await expect(second.getByText("The other tab could not save")).toBeVisible();
  await expect(chords(page)).toHaveText(["A♭", "E♭"]);

  await page.evaluate("asleep = true");
  await button(second, "Use it here").click();
  await expect(songRows(second)).toHaveCount(1, { timeout: 30_000 });
  await expect(elsewhere(page)).toBeVisible();
});
