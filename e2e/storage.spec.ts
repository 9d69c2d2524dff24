import { fixtureOf } from "../src/stores/__tests__/fixtures";
import { button, expect, openSheet, openTab, test } from "./support/app";
import { entryRows, openSetlist } from "./support/setlists";
import { importSongs, openSongMenu, songRow, songRows } from "./support/songs";
import { fillDisk, putFiles, storedSongs } from "./support/storage";

const LANTERN = "songs/0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01.json";

async function deleteSong(page, title) {
  await button(await openSongMenu(page, title), "Delete").click();
  await button(page.getByRole("dialog", { name: "Delete this song?" }), "Delete").click();
}

test("a song keeps its place in a setlist through damage and deleting, and a full disk can be freed", async ({
  page,
}) => {
  const { files } = fixtureOf(1);
  await putFiles(page, { ...files, [LANTERN]: files[LANTERN].slice(0, 200) });
  await page.reload();
  const warning = page.getByText("“Paper Lantern” could not be read.");
  await warning.waitFor();
  await expect(songRows(page)).toHaveCount(2);
  await importSongs(page, [{ name: "Paper Lantern.cho", text: "{key: A}\n[A]Hang it high" }]);
  await expect(warning).toBeHidden();

  await deleteSong(page, "Paper Lantern");
  await button(page, "Undo").click();
  await deleteSong(page, "Paper Lantern");
  await expect(songRow(page, "Paper Lantern")).toBeHidden();
  await page.reload();
  await openSetlist(page, "Harbour night");
  await expect(entryRows(page)).toHaveCount(1);
  await button(page, "Back").click();
  await openTab(page, "Settings");
  await button(page, "Recently deleted").click();
  const sheet = await openSheet(page);
  await expect(sheet).toContainText(/Paper Lantern.*30 days left/s);
  await button(sheet, "Put back").click();
  await expect(sheet).toContainText("Nothing has been deleted");
  await button(sheet, "Dismiss").first().click();

  await openTab(page, "Songs");
  const freeDisk = await fillDisk(page);
  await deleteSong(page, "Über den Steg");
  await button(page, "Delete for good").click();
  await expect.poll(() => storedSongs(page)).toHaveLength(2);
  await button(
    page.getByRole("alert").filter({ hasText: "could not be saved" }),
    "Dismiss",
  ).click();
  await button(page, "Not saved. Try again").waitFor();
  await freeDisk();
  await button(page, "Not saved. Try again").waitFor({ state: "hidden" });
  await page.reload();
  await openSetlist(page, "Harbour night");
  await expect(entryRows(page)).toHaveText([/Paper Lantern.*Capo 4/]);
});
