import { button, expect, openSheet, test, wordsIn } from "./support/app";
import { killWithDraft, SECTIONED_SONG } from "./support/editor";
import { closeSheet, field, makeSetlist } from "./support/setlists";
import { importSongs } from "./support/songs";
import { chart, chooseFromMenu, closeStage, openOnStage, stageWith, touch } from "./support/stage";
import { storedSongs } from "./support/storage";

const AS_WRITTEN = ["Alpha", "Refrain", "Beta", "Middle"];
const sectionsSung = async (page) =>
  (await chart(page).innerText()).match(/Alpha|Refrain|Beta|Middle/g);
const expectSung = (page, words) => expect.poll(() => sectionsSung(page)).toEqual(words);
const chips = (sheet) => sheet.getByRole("listitem");

async function arrange(page, sections) {
  await chooseFromMenu(page, "Arrange");
  const sheet = await openSheet(page);
  await button(sheet, "Clear").click();
  for (const name of sections) await button(sheet, `Add ${name}`).click();
  await expect(chips(sheet)).toHaveText(sections);
  await expect(chips(sheet).last()).toBeInViewport();
  await closeSheet(sheet);
}

test("chips are added, dragged, removed and reset, and the order outlives a restart", async ({
  page,
}) => {
  await stageWith(page, SECTIONED_SONG);
  await chooseFromMenu(page, "Arrange");
  const sheet = await openSheet(page);
  await button(sheet, "Remove Verse 2").dblclick();
  await button(sheet, "Add Chorus").dblclick();
  await expect(chips(sheet)).toHaveText(["Verse 1", "Chorus", "Bridge", "Chorus", "Chorus"]);
  await chips(sheet).last().hover();
  const [from, to] = [
    await chips(sheet).last().boundingBox(),
    await chips(sheet).first().boundingBox(),
  ];
  await touch(page, [
    [from.x + 20, from.y + 20],
    [to.x + 20, to.y + 20],
  ]);
  await expect(chips(sheet)).toHaveText(["Chorus", "Verse 1", "Chorus", "Bridge", "Chorus"]);
  const played = ["Refrain", "Alpha", "Refrain", "Middle", "Refrain"];
  await expectSung(page, played);

  await expect.poll(async () => (await storedSongs(page))[0].order[0]).toContain("chorus");
  await page.reload();
  await openOnStage(page, "Lanterns");
  await expectSung(page, played);
  expect(await storedSongs(page)).toMatchObject([{ body: SECTIONED_SONG }]);
  await chooseFromMenu(page, "Arrange");
  await button(await openSheet(page), "Reset to as written").click();
  await expectSung(page, AS_WRITTEN);
});

test("a set is rehearsed: arranged, edited from the stage, and continued after a kill", async ({
  page,
}) => {
  await importSongs(page, [
    { name: "Lanterns.cho", text: `{artist: The Gulls}\n${SECTIONED_SONG}` },
  ]);
  await makeSetlist(page, { songs: ["Lanterns"] });
  await button(page, "Play").click();
  await expect(chart(page)).not.toContainText("Gull Music");
  await chooseFromMenu(page, "Song details");
  const details = await openSheet(page);
  await expect(details).toContainText(/A slow waltz.*The Gulls.*1998 Gull Music/);
  await closeSheet(details);

  await page.setViewportSize({ width: 320, height: 480 });
  await arrange(page, ["Bridge", "Bridge", "Bridge", "Chorus", "Verse 1"]);
  await page.setViewportSize({ width: 390, height: 844 });
  await chooseFromMenu(page, wordsIn("en")("stage.edit"));
  const edited = SECTIONED_SONG.replace("lanterns", "candles").replace(/Bridge:[^]*/, "");
  await field(page, "ChordPro body").fill(edited);
  await button(page, "Save").click();
  await expect(field(page, "ChordPro body")).toBeHidden();
  await expectSung(page, ["Refrain", "Alpha"]);

  await chooseFromMenu(page, wordsIn("en")("stage.edit"));
  await field(page, "Artist").fill("The Terns");
  await killWithDraft(page, "Terns");
  await expect(await openSheet(page)).toContainText("Continue the set?");
  await expect(page.getByRole("dialog")).toHaveCount(1);
  await button(page, "Continue").click();
  await closeStage(page);
  await button(page, "Back").click();
  await button(await openSheet(page), "Continue editing").click();
  await expect(field(page, "Artist")).toHaveValue("The Terns");
  await button(page, "Song details").click();
  await expect(await openSheet(page)).toContainText("1998 Gull Music");
});
