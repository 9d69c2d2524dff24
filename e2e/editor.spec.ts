import { button, expect, openSheet, openTab, test } from "./support/app";
import { killWithDraft, storedDrafts } from "./support/editor";
import { closeSheet, makeSetlist, openSetlist, overrideEntry } from "./support/setlists";
import { editSong, importSongs, songRow, songRows } from "./support/songs";
import { closeStage, header, openOnStage, verses } from "./support/stage";
import { fillDisk, storedSongs } from "./support/storage";

const box = (page, name) => page.getByRole("textbox", { name });
const chords = (page) => page.getByTestId("chart-chord");
const SONG_IN_G = { name: "a.cho", text: "{title: Tin Roof}\n{key: G}\n[G]la [C]la [D]la" };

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

test("directives fill empty fields, and an edit outlasts a slip of Back and a full disk", async ({
  page,
}) => {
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

  await songRow(page, "Mine").click({ delay: 800 });
  await button(page, "Back").click();
  await editSong(page, "Mine");
  await box(page, "Title").fill("Slate Roof");
  await box(page, "Tags").fill("slow, wedding");
  await button(page, "Back").click();
  await button(await openSheet(page), "Cancel").click();
  const freeSpace = await fillDisk(page);
  await button(page, "Save").click();
  await expect(page.getByText("The song could not be saved")).toBeVisible();
  await expect(box(page, "Title")).toHaveValue("Slate Roof");
  expect(await storedSongs(page)).toMatchObject([{ title: "Mine" }]);
  await freeSpace();
  await button(page, "Save").click();
  await expect(songRow(page, "Slate Roof")).toBeVisible();
  await expect(page.getByText("The song could not be saved")).toBeHidden();
  expect(await storedSongs(page)).toMatchObject([{ tags: ["slow", "wedding"] }]);
});

test("the two switches show the reading in force, and set either", async ({ page }) => {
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

  await box(page, "Default capo").fill("");
  await box(page, "ChordPro body").fill(
    "{title: Tin Roof}\n{key: G}\n{capo: 2}\n[G]Hello [D]world",
  );
  await button(page, "Save").click();
  await editSong(page, "Tin Roof");
  await expect(box(page, "Key")).toHaveValue("A");
  await expect(chords(page)).toHaveText(["G", "D"]);
  await page.getByRole("switch", { name: "capo shapes" }).click();
  await expect(box(page, "Key")).toHaveValue("G");
  await expect(chords(page)).toHaveText(["F", "C"]);
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText(["Tin RoofG"]);
});

test("Save asks once about a key, and a setlist's key stays true through every edit", async ({
  page,
}) => {
  await importSongs(page, [SONG_IN_G]);
  await makeSetlist(page, { songs: ["Tin Roof"] });
  await overrideEntry(page, 0, { key: "C" });
  await button(page, "Back").click();
  await openTab(page, "Songs");
  await editSong(page, "Tin Roof");
  await box(page, "Key").fill("Bb");
  await button(page, "Save").click();
  await (await openSheet(page)).getByRole("button", { name: "Play it in B♭" }).click();
  await editSong(page, "Tin Roof");
  await expect(page.getByText("Plays in B♭")).toBeVisible();
  await box(page, "Tempo").fill("80");
  await button(page, "Save").click();
  await openOnStage(page, "Tin Roof");
  await expect(chords(page)).toHaveText(["B♭", "E♭", "F"]);
  await expect(button(header(page), "Key B♭. Change key")).toBeVisible();
  await closeStage(page);

  await editSong(page, "Tin Roof");
  await box(page, "ChordPro body").fill("{title: Slate Roof}\n{key: A}\n[A]la [D]la [E]la");
  await button(page, "Save").click();
  await expect(songRows(page)).toHaveText(["Slate RoofA"]);
  await openSetlist(page, "Friday");
  await button(page, "Play").click();
  await expect(chords(page)).toHaveText(["C", "F", "G"]);
});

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

test("with a keyboard up the text has the screen, a row of keys, and a preview that follows", async ({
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

  await body.fill(`{key: G}\n{capo: 2}\n${verses(12)}`);
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(body).toBeInViewport({ ratio: 1 });
  await expect(box(page, "Default capo")).not.toBeInViewport();
  await expect(button(page, "Save")).toBeInViewport();
  await expect(page.getByText("Capo 2 – sounds in A")).toBeInViewport();
  await body.press("ControlOrMeta+End");
  await expect(page.getByTestId("chart-lyric").filter({ hasText: "Mile12b" })).toBeInViewport();
});
