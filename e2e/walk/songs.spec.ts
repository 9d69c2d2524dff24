import { FORMAT_ONE } from "../../src/stores/__tests__/formatOne";
import { button, openSheet } from "../support/app";
import { numberedSongs, openSongMenu, pickSongs } from "../support/songs";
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
