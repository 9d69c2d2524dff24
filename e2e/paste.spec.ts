import { englishPage, TIN_ROOF } from "../src/lib/editing/__tests__/copiedPages";
import { button, expect, openSheet, test } from "./support/app";
import { copyToClipboard } from "./support/editor";
import { field } from "./support/setlists";
import { songRows } from "./support/songs";
import { chords } from "./support/stage";
import { storedSongs } from "./support/storage";

const PAGE = englishPage(TIN_ROOF);
const PROPOSED = { title: "Tin Roof", artist: "The Gulls", key: "A", defaultCapo: 2 };

test("a copied page is previewed, and trimmed once the user has agreed", async ({ page }) => {
  await copyToClipboard(page, PAGE.replaceAll("\n", "\r\n"));
  await button(page, "Paste a chart").click();
  await expect(field(page, "Title")).toHaveValue("Tin Roof");
  await expect(field(page, "Key")).toHaveValue("A");
  await button(page, "Show the lines").click();
  const lines = await openSheet(page);
  await expect(lines).toContainText("Related tabs");
  await expect(lines).not.toContainText("Sun on the tin roof");
  await button(lines, "Trim").click();
  await expect(chords(page).first()).toHaveText("G");
  await expect(chords(page).first()).toBeInViewport();
  await expect(page.getByText("Capo 2 – sounds in A")).toBeInViewport();
  expect(await storedSongs(page)).toEqual([]);
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveCount(1);
  const body = `Key: A\nCapo: 2nd fret\n${TIN_ROOF}`;
  expect(await storedSongs(page)).toMatchObject([{ ...PROPOSED, body }]);
});

test("New song says why nothing was pasted, and trims nothing unasked", async ({ page }) => {
  await button(page, "New song").click();
  for (const [copied, message] of [
    [" ", "There is no text to paste"],
    ["https://example.com/tin-roof", "That is a link"],
    ["la ".repeat(80_000), "far over 100 KB"],
  ]) {
    await copyToClipboard(page, copied);
    await button(page, "Paste a chart").click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await copyToClipboard(page, PAGE);
  await button(page, "Paste a chart").click();
  await expect(button(page, "Trim")).toBeVisible();
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveCount(1);
  expect(await storedSongs(page)).toMatchObject([
    { ...PROPOSED, body: expect.stringContaining(PAGE) },
  ]);

  // A page pasted into the text box gets the same offer.
  await button(page, "New song").click();
  await field(page, "ChordPro body").fill(PAGE);
  await button(page, "Trim").click();
  await expect(field(page, "Artist")).toHaveValue("The Gulls");
  await expect(field(page, "Default capo")).toHaveValue("2");
});
