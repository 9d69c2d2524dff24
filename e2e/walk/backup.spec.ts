import { fixtureOf } from "../../src/stores/__tests__/fixtures";
import { button, openSheet, openTab } from "../support/app";
import { closeSheet } from "../support/setlists";
import { openSongMenu, pickSongs } from "../support/songs";
import { putFiles } from "../support/storage";
import { walk } from "../support/walk";

walk("backups, damage and Recently deleted", async ({ page, t, look }) => {
  await putFiles(page, {
    ...fixtureOf(1).files,
    "songs/torn.json": "",
    "setlists/later.json": '{"format":9,"data":{"name":"Tour"}}',
  });
  await page.reload();
  const fix = button(page, t("storage.unreadable.show"));
  await page.getByText(t("storage.unreadable.several", { total: 2 })).waitFor();
  await look("unreadable-warning");
  await fix.click();
  await openSheet(page);
  await look("unreadable");
  await button(page, t("storage.unreadable.remove")).click();
  const removal = await openSheet(page);
  await look("unreadable-remove");
  await button(removal, t("storage.unreadable.remove")).click();
  await closeSheet(page.getByRole("dialog", { name: t("storage.unreadable.title") }), t);

  const question = await pickSongs(page, [{ name: "backup.cho", text: fixtureOf(2).exported }], t);
  await look("import-question");
  await question.getByRole("switch").click();
  await button(question, t("backup.conflict.replace")).click();
  await button(page, t("common.done")).waitFor();
  const summary = await openSheet(page);
  await look("import-restored");
  await closeSheet(summary, t);

  await button(await openSongMenu(page, "Paper Lantern", t), t("common.delete")).click();
  await button(
    page.getByRole("dialog", { name: t("songs.delete.title") }),
    t("common.delete"),
  ).click();
  await button(page, t("common.undo")).waitFor();
  await look("undo-delete");
  await openTab(page, "Settings");
  await button(page, t("storage.deleted.title")).scrollIntoViewIfNeeded();
  await look("settings-backup");
  await button(page, t("storage.deleted.title")).click();
  await openSheet(page);
  await look("recently-deleted");
  await button(page, t("storage.deleted.empty")).click();
  const emptying = await openSheet(page);
  await look("recently-deleted-empty");
  await button(emptying, t("storage.deleted.empty")).click();
  await page.getByText(t("storage.deleted.nothing")).waitFor();
  await look("recently-deleted-nothing");
});
