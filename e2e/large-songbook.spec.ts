import { button, expect, openSheet, openTab, test } from "./support/app";
import { entryRows, field, makeSetlist, openSetlist, sharedOrder } from "./support/setlists";
import { importSongs, openSongMenu, restartWithPro, songRow, songRows } from "./support/songs";
import { storedSongs } from "./support/storage";

const FIRST_WORDS =
  "Amber Blue Cold Dusty Early Far Green High Iron Juniper Kind Last Mild North Old Pale Quiet Red Slow Tin Upper Velvet West Young Zinc".split(
    " ",
  );
const SECOND_WORDS =
  "Awning Bus Creek Dock Elm Ferry Gate Hill Inn Jetty Kite Lane Mill Night Oak Pier Quay Road Roof Tram".split(
    " ",
  );
const TITLES = FIRST_WORDS.flatMap((first) => SECOND_WORDS.map((second) => `${first} ${second}`));
/** Each song sings the title of another. The 25 about trams are tagged. */
const FIVE_HUNDRED = TITLES.map((title, index) => {
  const tag = title.endsWith("Tram") ? "{tag: transport}\n" : "";
  return `{title: ${title}}\n{key: G}\n{duration: 3:00}\n${tag}[G]Down by ${TITLES.at(index - 7)} [D]now`;
}).join("\n{new_song}\n");

const chip = (scope, name) => scope.getByRole("checkbox", { name, exact: true });

test("among 500 songs, a night of 30 takes one tap or Enter each, and several are filtered, tagged, added and deleted", async ({
  page,
}) => {
  await restartWithPro(page);
  await importSongs(page, [{ name: "book.cho", text: FIVE_HUNDRED }]);

  await test.step("the rail jumps to a letter, and a search from there starts at its best match", async () => {
    // The rail takes the touch itself, and not its letters.
    await page.getByRole("slider").getByText("Z").click({ force: true });
    await expect(songRow(page, "Zinc Awning")).toBeInViewport({ ratio: 1 });
    await expect(songRow(page, "Young Tram")).not.toBeInViewport();
    await songRow(page, "Zinc Awning").hover();
    await page.mouse.wheel(0, 4000);
    await expect(songRow(page, "Zinc Tram")).toBeInViewport();
    await field(page, "Search").pressSequentially("junipr ferry");
    await expect(songRows(page).first()).toHaveText("Juniper FerryG");
    await expect(songRows(page).first()).toBeInViewport();
    await button(page, "Clear").click();
  });

  const night = TITLES.filter((_, index) => index % 16 === 2)
    .slice(0, 30)
    .reverse();
  await test.step("type, tap or Enter, and type the next", async () => {
    await makeSetlist(page, { songs: [] });
    await button(page, "Add songs").click();
    const picker = await openSheet(page);
    await field(picker, "Search").click();
    for (const [index, title] of night.entries()) {
      await page.keyboard.insertText(title);
      if (index % 10 === 1) await picker.getByText(title, { exact: true }).click();
      else await page.keyboard.press("Enter");
    }
    await page.keyboard.press("Enter");
    await expect(picker.getByTestId("picked-so-far")).toContainText("30 songs · 90 min");
    await button(picker, "Done").click();
    expect((await sharedOrder(page)).match(/^\d+\. .*/gm)).toEqual(
      night.map((title, index) => `${index + 1}. ${title} (G)`),
    );
    await button(page, "Back").click();
    await openTab(page, "Songs");
  });

  async function selectAllShown() {
    await button(page, "Songbook actions").click();
    await button(await openSheet(page), "Select several").click();
    await button(page, "All").click();
  }
  const countTagged = async (tag) =>
    (await storedSongs(page)).filter(({ tags }) => tags.includes(tag)).length;

  await test.step("tag a filter's songs but one, with one Undo", async () => {
    await chip(page, "transport").click();
    await selectAllShown();
    await songRow(page, "Blue Tram").click();
    await expect(page.getByRole("toolbar")).toContainText("24 selected");
    await button(page, "Tags").click();
    const sheet = await openSheet(page);
    await field(sheet, "Add tags").fill("encore");
    await button(sheet, "Done").click();
    await expect(chip(page, "encore")).toBeVisible();
    expect(await countTagged("encore")).toBe(24);
    await button(page, "Undo").click();
    await expect(chip(page, "encore")).toBeHidden();
    expect(await countTagged("encore")).toBe(0);
  });

  await test.step("make a setlist of two, in the order tapped, and add one from its menu", async () => {
    await button(await openSongMenu(page, "Cold Tram"), "Select several").click();
    await songRow(page, "Amber Tram").click();
    await button(page, "Add to a setlist").click();
    await button(await openSheet(page), "New setlist").click();
    await expect(entryRows(page)).toHaveText([/Cold Tram/, /Amber Tram/]);
    await button(page, "Back").click();
    await button(await openSongMenu(page, "Blue Tram"), "Add to a setlist").click();
    await (await openSheet(page)).getByText("Untitled setlist").click();
  });

  await test.step("delete them all, with one Undo", async () => {
    await selectAllShown();
    await button(page, "Delete").click();
    const sheet = await openSheet(page);
    await expect(sheet).toContainText(/Delete these 25 songs\?.*from 1 setlist/s);
    await button(sheet, "Delete").click();
    await expect(songRows(page).first()).toContainText("Amber Awning");
    expect(await storedSongs(page)).toHaveLength(475);
    await button(page, "Undo").click();
    await openSetlist(page, "Untitled setlist");
    await expect(entryRows(page)).toHaveText([/Cold Tram/, /Amber Tram/, /Blue Tram/]);
  });
});

test("a setlist says how many of its songs need a look, and each is settled or dismissed in turn", async ({
  page,
}) => {
  const sure = "[G]Slow [C]down [D7]old [G]tram [C]to [D7]the [G]sea";
  const unsure = "[Em]Slow [C]down [G]old [D]tram";
  await importSongs(page, [
    { name: "Awning.cho", text: unsure },
    { name: "Bus.cho", text: sure },
    { name: "1.cho", text: `{title: Creek}\n${sure}` },
    { name: "2.cho", text: "{title: Creek!}\n{key: D}\n[D]Quite other [A]words" },
    { name: "Dock.cho", text: `${sure}\n{c: Stop on D}` },
    { name: "Elm.cho", text: "{key: A}\n[C]Slow [G7]down [D7]old [C]tram" },
    { name: "Fog.cho", text: `${unsure} again` },
  ]);
  await makeSetlist(page, { songs: ["Awning", "Bus", "Creek", "Dock", "Elm"] });
  await button(page, "4 songs need a look").click();

  const open = page.getByTestId("open-doubt");
  await expect(open).toContainText("Key does not fit the chordsElm");
  await open.getByRole("button", { name: /\bC$/ }).click();
  await expect(open).toContainText("DockStop on D");
  await button(open, "Leave it as it is").dblclick();
  await button(open.getByText("Creek!").locator("../../.."), "Delete").click();
  await button(await openSheet(page), "Delete").click();
  await expect(open).toContainText("Unsure of the keyAwning");
  await open.getByRole("button", { name: /\bEm$/ }).click();
  await expect(page.getByText("Nothing needs a look")).toBeVisible();
  await button(page, "Done").click();
  await expect(page.getByTestId("entry-key")).toHaveText(["Em", "G?", "G?", "G?", "C"]);
  await expect(page.getByText(/a look/)).toBeHidden();

  await page.reload();
  await expect(button(await openSongMenu(page, "Dock"), "Needs a look")).toBeHidden();
  await page.keyboard.press("Escape");
  await button(await openSongMenu(page, "Fog"), "Needs a look").click();
  await expect(open).toContainText("Fog");
});
