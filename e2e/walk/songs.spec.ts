import { fixtureOf } from "../../src/stores/__tests__/fixtures";
import { button, openSheet } from "../support/app";
import { numberedSongs, openSongMenu, pickSongs, songRows } from "../support/songs";
import { putFiles } from "../support/storage";
import { walk } from "../support/walk";

walk("the Songs tab", async ({ page, t, look }) => {
  await look("songs-empty");
  await putFiles(page, fixtureOf(1).files);
  await page.reload();
  await songRows(page).first().waitFor();
  await look("songs");

  const menu = await openSongMenu(page, "Paper Lantern", t);
  await look("song-menu");
  await button(menu, t("common.delete")).click();
  const question = await openSheet(page);
  await look("song-delete");
  await button(question, t("common.cancel")).click();

  await page.getByRole("textbox").fill("polka");
  await page.getByText(t("songs.noMatch")).waitFor();
  await look("songs-no-match");

  const capoSong = { name: "capo.cho", text: "{capo: 2}\n[G]la" };
  const latin = { name: "latin.cho", text: Buffer.from("caf\xe9 noir", "latin1") };
  const pdf = { name: "scan.pdf", text: "%PDF-" };
  const summary = await pickSongs(page, [latin, pdf, capoSong, capoSong, ...numberedSongs(2)], t);
  await look("import-summary");
  await button(summary, t("common.done")).click();

  await page.getByRole("textbox").fill("hello");
  await page
    .getByText(t("songs.matchedLine", { line: "Hello world" }))
    .first()
    .waitFor();
  await look("songs-by-words");
});
