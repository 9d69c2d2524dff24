import { FORMAT_ONE } from "../../src/stores/__tests__/formatOne";
import { button, expect, openSheet } from "../support/app";
import { editSong, numberedSongs, openSongMenu, pickSongs } from "../support/songs";
import { putFiles } from "../support/storage";
import { walk } from "../support/walk";

walk("the Songs tab", async ({ page, t, look }) => {
  await look("songs-empty");
  await putFiles(page, { ...FORMAT_ONE, "songs/a.json": "", "songs/b.json": '{"format":2}' });
  await page.reload();
  await page.getByRole("alert").waitFor();
  await look("songs");

  const menu = await openSongMenu(page, "Paper Lantern", t);
  await look("song-menu");
  await button(menu, t("common.delete")).click();
  const question = await openSheet(page);
  await look("song-delete");
  await button(question, t("common.cancel")).click();

  await page.getByRole("textbox").fill("polka");
  await look("songs-no-match");

  const capoSong = { name: "capo.cho", text: "{capo: 2}\n[G]la" };
  const latin = { name: "latin.cho", text: Buffer.from("caf\xe9 noir", "latin1") };
  await pickSongs(page, [latin, capoSong, capoSong, ...numberedSongs(17)], t);
  await look("import-summary");
});

walk("the editor", async ({ page, t, look }) => {
  await putFiles(page, FORMAT_ONE);
  await page.reload();
  await editSong(page, "Paper Lantern", t);
  await button(page, t("editor.save")).waitFor();
  await look("editor");

  for (const box of ["key", "tempoBpm", "durationSec", "defaultCapo"]) {
    await page.getByRole("textbox", { name: t(`editor.field.${box}`) }).fill("?");
  }
  await button(page, t("editor.save")).click();
  await expect(page.getByRole("alert")).toHaveCount(4);
  await look("editor-errors");
  await button(page, t("editor.duplicate")).scrollIntoViewIfNeeded();
  await look("editor-end");

  await button(page, t("common.back")).click();
  await openSheet(page);
  await look("editor-discard");
});
