import { button, expect, openSheet, test } from "./support/app";
import { editSong, importSongs, numberedSongs, pickSongs } from "./support/songs";
import { storedSongs } from "./support/storage";

const buy = (page) => button(page, "Buy");
const title = (page) => page.getByRole("textbox", { name: "Title" });

async function duplicate(page) {
  await button(page, "Duplicate").click();
  await page.getByRole("button", { name: "Into the copy only" }).click();
}

test("acceptance 4: New song at 20 songs opens the Paywall and creates nothing", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(20));
  await expect(page.getByText("20 / 20")).toBeVisible();
  await button(page, "New song").click();
  await expect(buy(page)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("20 / 20")).toBeVisible();
  expect(await storedSongs(page)).toHaveLength(20);

  await button(page, "New song").click();
  await buy(page).click();
  await expect(title(page)).toBeVisible();
});

test("acceptance 5: of 4 files at 18 songs, 2 are added and 2 are skipped", async ({ page }) => {
  await importSongs(page, numberedSongs(18));
  const summary = await pickSongs(page, numberedSongs(4, 19));
  await expect(summary).toContainText(
    /Skipped for the 20-song limit: 2.*song-21.cho.*song-22.cho.*Added: 2.*song-19.cho.*song-20.cho/,
  );
  await expect(buy(page)).toBeHidden();
  await button(summary, "Done").click();
  await expect(buy(page)).toBeVisible();
  expect(await storedSongs(page)).toHaveLength(20);

  await buy(page).click();
  await expect(await openSheet(page)).toContainText(/Added: 2.*song-21.cho.*song-22.cho/);
  expect(await storedSongs(page)).toHaveLength(22);
  await expect(page.getByText("/ 20")).toBeHidden();
});

test("Duplicate at the limit keeps what was typed, and carries on after a purchase", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(20));
  await editSong(page, "Song 1");
  await title(page).fill("Encore");
  await page.getByRole("textbox", { name: "ChordPro body" }).fill("[G]One more");
  await duplicate(page);
  await expect(buy(page)).toBeVisible();
  await button(page, "Back").click();
  await expect(title(page)).toHaveValue("Encore");
  expect(await storedSongs(page)).toHaveLength(20);

  await duplicate(page);
  await buy(page).click();
  await expect(title(page)).toHaveValue("Encore (copy)");
  expect((await storedSongs(page))[0]).toMatchObject({
    title: "Encore (copy)",
    body: "[G]One more",
  });
});
