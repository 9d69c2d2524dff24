import { button, expect, openSheet, test } from "./support/app";
import { killWithDraft, storedDrafts } from "./support/editor";
import { closeSheet, makeSetlist, openSetlist, overrideEntry } from "./support/setlists";
import { editSong, importSongs, songRow, songRows } from "./support/songs";
import { header, openOnStage, verses } from "./support/stage";
import { fillDisk, storedSongs } from "./support/storage";

const box = (page, name) => page.getByRole("textbox", { name });
const chords = (page) => page.getByTestId("chart-chord");
const SONG_IN_G = { name: "a.cho", text: "{title: Tin Roof}\n{key: G}\n[G]la [C]la [D]la" };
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
    await expect(chords(page).nth(index)).toBeInViewport();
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

test("the German switch shows the reading in force, and sets either", async ({ page }) => {
  const german = page.getByRole("switch", { name: "German" });
  await button(page, "New song").click();
  await box(page, "ChordPro body").fill("[B]eins");
  await box(page, "Default capo").fill("2");
  await expect(chords(page)).toHaveText(["A"]);
  await expect(german).not.toBeChecked();
  await box(page, "ChordPro body").fill("[B]eins [Es]zwei");
  await expect(german).toBeChecked();
  await expect(chords(page).first()).toHaveText("As");
  await german.click();
  await expect(chords(page).first()).toHaveText("A");
  await box(page, "ChordPro body").fill("[B]eins");
  await german.click();
  await expect(chords(page)).toHaveText(["A♭"]);
});

test("the title and key follow a rewritten text, and a setlist's key stays true", async ({
  page,
}) => {
  await importSongs(page, [SONG_IN_G]);
  await makeSetlist(page, { songs: ["Tin Roof"] });
  await overrideEntry(page, 0, { key: "C" });
  await page.reload();
  await editSong(page, "Tin Roof");
  await box(page, "ChordPro body").fill("{title: Slate Roof}\n{key: A}\n[A]la [D]la [E]la");
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText(["Slate RoofA"]);
  await openSetlist(page, "Friday");
  await button(page, "Play").click();
  await expect(chords(page)).toHaveText(["C", "F", "G"]);
});

for (const [answer, key, shown] of [
  ["Play it in A", "A", ["A", "D", "E"]],
  ["Only name its key A", "A", ["G", "C", "D"]],
  ["Keep it in G", "G", ["G", "C", "D"]],
]) {
  test(`Save asks once about a key that disagrees with the text: ${answer}`, async ({ page }) => {
    await importSongs(page, [SONG_IN_G]);
    await editSong(page, "Tin Roof");
    await box(page, "Key").fill("A");
    await button(page, "Save").click();
    const choice = (await openSheet(page)).getByRole("button", { name: answer });
    await expect(choice).toContainText(shown.join(" "));
    await choice.click();
    await editSong(page, "Tin Roof");
    await box(page, "Tempo").fill("80");
    await button(page, "Save").click();
    await openOnStage(page, "Tin Roof");
    await expect(chords(page)).toHaveText(shown);
    await expect(header(page).getByRole("button", { name: `Key ${key}.` })).toBeVisible();
  });
}

for (const [choice, original, copy] of [
  ["Into both", 80, 80],
  ["Into the copy only", null, 80],
  ["Into this song only", 80, null],
]) {
  test(`Duplicate asks where unsaved edits go: ${choice}`, async ({ page }) => {
    await importSongs(page, [CAPO_SONG]);
    await editSong(page, "Tin Roof");
    await box(page, "Tempo").fill("80");
    await button(page, "Duplicate").click();
    await (await openSheet(page)).getByRole("button", { name: choice }).click();
    await expect(box(page, "Title")).toHaveValue("Tin Roof (copy)");
    await button(page, "Back").click();
    await expect(songRows(page)).toHaveCount(2);
    expect(await storedSongs(page)).toMatchObject([
      { title: "Tin Roof", tempoBpm: original },
      { title: "Tin Roof (copy)", tempoBpm: copy, body: CAPO_SONG.text },
    ]);
  });
}

test("unsaved text is offered after a kill, until it is saved or discarded", async ({ page }) => {
  await button(page, "New song").click();
  await box(page, "Title").fill("Half Done");
  await box(page, "ChordPro body").fill("[G]only the first line");
  await killWithDraft(page, "first line");
  await closeSheet(await openSheet(page));
  await page.reload();
  await expect(await openSheet(page)).toContainText("Half Done");
  await button(page, "Continue editing").click();
  await expect(box(page, "ChordPro body")).toHaveValue("[G]only the first line");
  await button(page, "Save").click();

  await editSong(page, "Half Done");
  await box(page, "Artist").fill("Nobody");
  await killWithDraft(page, "Nobody");
  await button(await openSheet(page), "Discard").click();
  await expect.poll(() => storedDrafts(page)).toContain('"data":{}');
  expect(await storedSongs(page)).toMatchObject([{ title: "Half Done", artist: "" }]);
});

test("the draft of a deleted song keeps that song's details", async ({ page }) => {
  await button(page, "New song").click();
  await box(page, "Title").fill("Half Done");
  await box(page, "Artist").fill("The Terns");
  await box(page, "ChordPro body").fill("[G]one");
  await button(page, "Save").click();
  await editSong(page, "Half Done");
  await box(page, "ChordPro body").fill("[G]one [C]more line");
  await killWithDraft(page, "more line");
  await closeSheet(await openSheet(page));
  await button(page, "More actions").click();
  await button(await openSheet(page), "Delete").click();
  await button(await openSheet(page), "Delete").click();
  await expect.poll(() => storedSongs(page)).toEqual([]);

  await page.reload();
  await button(await openSheet(page), "Continue editing").click();
  await button(page, "Save").click();
  await expect
    .poll(() => storedSongs(page))
    .toMatchObject([{ title: "Half Done", artist: "The Terns", body: "[G]one [C]more line" }]);
});

test("with a keyboard up the text has the screen, under a preview that follows the cursor", async ({
  page,
}) => {
  await importSongs(page, [{ name: "Lanterns.cho", text: `{key: G}\n{capo: 2}\n${verses(12)}` }]);
  await editSong(page, "Lanterns");
  const body = box(page, "ChordPro body");
  await body.click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(body).toBeInViewport({ ratio: 1 });
  await expect(box(page, "Default capo")).not.toBeInViewport();
  await expect(button(page, "Save")).toBeInViewport();
  await expect(page.getByText("Capo 2 – sounds in A")).toBeInViewport();
  await body.press("ControlOrMeta+End");
  await expect(page.getByTestId("chart-lyric").filter({ hasText: "Mile12b" })).toBeInViewport();
});

test("the row of keys types brackets, the song's chords and sections at the cursor", async ({
  page,
}) => {
  const body = box(page, "ChordPro body");
  const key = (name) => button(page.getByRole("toolbar"), name).click();
  await button(page, "New song").click();
  await body.click();
  await key("[");
  await page.keyboard.type("Am");
  await key("]");
  await page.keyboard.type("one two");
  for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowLeft");
  await key("Am");
  await key("Section labels");
  await key("Chorus");
  await page.keyboard.type(" three");
  await expect(body).toHaveValue("{start_of_chorus}\n[Am]one [Am]two three\n{end_of_chorus}");
});
