import { button, openSheet, openTab } from "../support/app";
import { receiveResentSet } from "../support/resentSet";
import { closeSheet, openEntry, openSetlist } from "../support/setlists";
import { openSongMenu, pickSongs } from "../support/songs";
import { walk } from "../support/walk";

const SURE = "[G]Slow [C]down [D7]old [G]tram [C]to [D7]the [G]sea";

walk("Needs a look, and selecting several songs", async ({ page, t, look }) => {
  const summary = await pickSongs(page, [
    { name: "Awning.cho", text: "{tag: slow}\n[Em]Slow [C]down [G]old [D]tram" },
    { name: "1.cho", text: `{title: Creek}\n${SURE}` },
    { name: "2.cho", text: "{title: Creek}\n{key: D}\n[D]Quite other [A]words" },
    { name: "Dock.cho", text: `${SURE}\n{c: Stop on D}` },
    { name: "Elm.cho", text: "{key: A}\n[C]Slow [G7]down [D7]old [C]tram" },
  ]);
  await summary.getByRole("button", { name: /need a look/ }).click();
  const doubt = page.getByTestId("open-doubt");
  for (const kind of ["misfit", "flagged", "twins", "unsure"]) {
    await doubt.getByText(t(`songs.look.kind.${kind}`)).waitFor();
    await look(`doubt-${kind}`);
    await button(doubt, t(`songs.look.${kind === "twins" ? "keepTwins" : "dismiss"}`)).click();
  }
  await button(page, t("common.back")).click();
  await closeSheet(await openSheet(page));

  await button(await openSongMenu(page, "Awning"), t("songs.select.start")).click();
  await button(page, t("songs.select.all")).click();
  await look("selecting");
  for (const sheet of ["tags", "addToSetlist"]) {
    await button(page, t(`songs.${sheet}.title`)).click();
    const opened = await openSheet(page);
    await look(`selected-${sheet}`);
    await closeSheet(opened);
  }
  await button(page, t("common.delete")).click();
  await openSheet(page);
  await look("selected-delete");
});

walk("a set that is sent again", async ({ page, t, look }) => {
  const { leader, sent, summary } = await receiveResentSet(page);
  await look("import-updated");
  await closeSheet(summary);

  await openSetlist(page, "Friday");
  const entry = await openEntry(page, 0);
  await entry.getByRole("radio", { name: "A♭", exact: true }).click();
  await entry.getByText(t("keys.shapes.capo", { fret: 1, key: "G" })).waitFor();
  await look("entry-easier-capo");
  await closeSheet(entry);
  await button(page, t("common.back")).click();
  await openTab(page, "Songs");
  leader.pickKey("Friday", 0, "C");
  await pickSongs(page, sent());
  await look("import-differences");
});
