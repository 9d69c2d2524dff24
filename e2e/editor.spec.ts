import { button, expect, openSheet, test } from "./support/app";
import { editSong, importSongs, songRow, songRows } from "./support/songs";
import { fillDisk, storedSongs } from "./support/storage";

const box = (page, name) => page.getByRole("textbox", { name });
const chords = (page) => page.getByTestId("chart-chord");
const CAPO_SONG = {
  name: "a.cho",
  text: "{title: Tin Roof}\n{key: G}\n{capo: 2}\n[G]Hello [D]world",
};

test("acceptance 1: the preview shows each chord above its word", async ({ page }) => {
  await expect(page.getByText("No songs yet")).toBeVisible();
  await button(page, "New song").click();
  await box(page, "ChordPro body").fill("[G]Hello [D]world");
  await expect(chords(page)).toHaveText(["G", "D"]);
  for (const [index, word] of ["Hello", "world"].entries()) {
    const chord = await chords(page).nth(index).boundingBox();
    const lyric = await page.getByTestId("chart-lyric").filter({ hasText: word }).boundingBox();
    expect(Math.abs(chord.x - lyric.x)).toBeLessThanOrEqual(2);
    expect(chord.y + chord.height / 2).toBeLessThan(lyric.y);
  }
  await box(page, "Title").fill("Hello");
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText([/^Hello/]);
  await page.reload();
  await expect(songRows(page)).toHaveText([/^Hello/]);
});

test("directives fill empty fields, and the body is saved as typed", async ({ page }) => {
  const body =
    '{title: Other}\n{artist: The Gulls}\n{key: Bbm}\n{duration: 70}\n  [Bbm]"It\'s" -- so  \n\n';
  await button(page, "New song").click();
  await box(page, "Title").fill("Mine");
  await box(page, "ChordPro body").fill(body);
  await expect(box(page, "Artist")).toHaveValue("The Gulls");
  await expect(box(page, "Duration")).toHaveValue("1:10");
  await button(page, "Save").dblclick();
  await expect(songRow(page, "Mine")).toContainText("B♭m");
  expect(await storedSongs(page)).toMatchObject([
    { title: "Mine", key: "Bbm", durationSec: 70, body },
  ]);
});

test("a bad value gets a message beside its field, and nothing typed is lost", async ({ page }) => {
  const typed = {
    Key: "X",
    Tempo: "301",
    Duration: "3:75",
    "Default capo": "12",
    "ChordPro body": "é".repeat(52_000),
  };
  await button(page, "New song").click();
  for (const [name, text] of Object.entries(typed)) await box(page, name).fill(text);
  await button(page, "Save").click();
  await expect(box(page, "Title")).toBeFocused();
  await expect(page.getByRole("alert")).toHaveText([
    /Enter a title/,
    /such as G/,
    /20 to 300/,
    /0:10 to 60:00/,
    /0 to 11/,
    /over 100 KB/,
  ]);
  for (const [name, text] of Object.entries(typed)) await expect(box(page, name)).toHaveValue(text);
  expect(await storedSongs(page)).toEqual([]);
});

test("Save takes the last keystroke of a long song, before the preview has it", async ({
  page,
}) => {
  const body = `${"[G]la la la\n".repeat(3000)}{title: Last Line}`;
  await button(page, "New song").click();
  await page.context().grantPermissions(["clipboard-write"]);
  await page.evaluate((text) => navigator.clipboard.writeText(text), body);
  await box(page, "ChordPro body").press("ControlOrMeta+v");
  await button(page, "Save").dispatchEvent("click");
  await expect(songRows(page)).toHaveText([/^Last Line/]);
  expect((await storedSongs(page))[0].body).toBe(body);
});

test("leaving asks first, but only after a change", async ({ page }) => {
  await importSongs(page, [CAPO_SONG]);
  await songRow(page, "Tin Roof").click({ delay: 800 });
  await button(page, "Back").click();
  await editSong(page, "Tin Roof");
  await box(page, "Artist").fill("The Gulls");
  await button(page, "Back").click();
  await button(await openSheet(page), "Cancel").click();
  await expect(box(page, "Artist")).toHaveValue("The Gulls");
  await button(page, "Back").click();
  await button(await openSheet(page), "Discard").click();
  await expect(songRows(page)).toHaveText(["Tin RoofA"]);
});

test("a failed save shows an error and keeps the edit", async ({ page }) => {
  await importSongs(page, [CAPO_SONG]);
  await editSong(page, "Tin Roof");
  await box(page, "Title").fill("Slate Roof");
  const freeSpace = await fillDisk(page);
  await button(page, "Save").click();
  await expect(page.getByText("The song could not be saved")).toBeVisible();
  await expect(box(page, "Title")).toHaveValue("Slate Roof");
  expect(await storedSongs(page)).toMatchObject([{ title: "Tin Roof" }]);
  await freeSpace();
  await button(page, "Save").click();
  await expect(songRow(page, "Slate Roof")).toBeVisible();
  await expect(page.getByText("The song could not be saved")).toBeHidden();
});

test("the switch reads a written capo's chords as shapes or as sounding", async ({ page }) => {
  await importSongs(page, [CAPO_SONG]);
  await editSong(page, "Tin Roof");
  await expect(box(page, "Key")).toHaveValue("A");
  await expect(chords(page)).toHaveText(["G", "D"]);
  await page.getByRole("switch", { name: "capo shapes" }).click();
  await expect(box(page, "Key")).toHaveValue("G");
  await expect(chords(page)).toHaveText(["F", "C"]);
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText(["Tin RoofG"]);
});

test("the German mark makes a bare B flat", async ({ page }) => {
  await button(page, "New song").click();
  await box(page, "ChordPro body").fill("[B]eins");
  await box(page, "Default capo").fill("2");
  await expect(chords(page)).toHaveText(["A"]);
  await page.getByRole("switch", { name: "German" }).click();
  await expect(chords(page)).toHaveText(["A♭"]);
});

test("Duplicate makes a copy of the form and leaves the original alone", async ({ page }) => {
  await importSongs(page, [CAPO_SONG]);
  await editSong(page, "Tin Roof");
  await box(page, "Tempo").fill("80");
  await button(page, "Duplicate").click();
  await expect(box(page, "Title")).toHaveValue("Tin Roof (copy)");
  await button(page, "Back").click();
  await expect(songRows(page)).toHaveCount(2);
  expect(await storedSongs(page)).toMatchObject([
    { title: "Tin Roof", tempoBpm: null },
    { title: "Tin Roof (copy)", tempoBpm: 80, body: CAPO_SONG.text },
  ]);
});

test("the body comes into view when a keyboard takes half the screen", async ({ page }) => {
  await button(page, "New song").click();
  await box(page, "ChordPro body").click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(box(page, "ChordPro body")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Save")).toBeInViewport();
});
