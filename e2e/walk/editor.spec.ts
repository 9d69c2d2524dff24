import { englishPage, TIN_ROOF } from "../../src/lib/editing/__tests__/copiedPages";
import { button, expect, openSheet } from "../support/app";
import { copyToClipboard, killWithDraft, SECTIONED_SONG } from "../support/editor";
import { closeSheet, field } from "../support/setlists";
import { editSong } from "../support/songs";
import { chooseFromMenu, stageWith } from "../support/stage";
import { walk } from "../support/walk";

function lookAtSheets({ page, t, look }) {
  return async (name) => {
    const sheet = await openSheet(page);
    await look(name);
    await closeSheet(sheet, t);
  };
}

walk("the editor", async ({ page, t, look }) => {
  const lookAtSheet = lookAtSheets({ page, t, look });
  const box = (name) => field(page, t(`editor.field.${name}`));
  await button(page, t("songs.new")).click();
  await look("editor-new");
  await copyToClipboard(page, englishPage(TIN_ROOF));
  await button(page, t("editor.paste.action")).click();
  await expect(box("title")).toHaveValue("Tin Roof");
  await look("editor-pasted");
  await button(page, t("editor.trim.show")).click();
  await lookAtSheet("editor-clutter");
  await button(page, t("editor.trim.trim")).click();
  await button(page, t("editor.save")).click();

  await editSong(page, "Tin Roof", t);
  await box("key").fill("G");
  await button(page, t("editor.save")).click();
  await lookAtSheet("editor-key");
  await button(page, t("editor.duplicate")).click();
  await lookAtSheet("editor-duplicate");
  await look("editor-end");

  for (const name of ["key", "tempoBpm", "durationSec", "defaultCapo"]) await box(name).fill("?");
  await button(page, t("editor.save")).click();
  await expect(page.getByRole("alert")).toHaveCount(4);
  await look("editor-errors");
  await button(page, t("common.back")).click();
  await lookAtSheet("editor-discard");
  await killWithDraft(page, "?");
  await lookAtSheet("editor-draft");
});

walk("the sheets of a rehearsal", async ({ page, t, look }) => {
  await stageWith(page, SECTIONED_SONG, t);
  for (const sheet of ["arrange", "note", "details"]) {
    await chooseFromMenu(page, t(`rehearsal.${sheet}.title`), t);
    await lookAtSheets({ page, t, look })(sheet);
  }
});
