import { button, expect, openSheet, openTab, test, wordsIn } from "./support/app";
import { exportedPdf, pdfPrintedBy } from "./support/pdf";
import {
  addSongs,
  chooseForSetlist,
  entryRows,
  field,
  makeSetlist,
  openEntry,
  openSetlist,
  overrideEntry,
  sharedOrder,
  unfoldHeading,
} from "./support/setlists";
import { importSongs, numberedSongs, restartWithPro, songRow } from "./support/songs";
import { closeStage } from "./support/stage";
import { fillDisk, putFiles, storedFiles, storedSongs } from "./support/storage";

const THREE = ["Song 1", "Song 2", "Song 3"];
const chords = (page) => page.getByTestId("chart-chord");
const entryKeys = (page) => page.getByTestId("entry-key");
const stageKey = (page, key) => button(page.getByTestId("stage-header"), `Key ${key}. Change key`);
const expectOrder = (page, numbers) =>
  expect(entryRows(page)).toHaveText(
    numbers.map((number, index) => new RegExp(`^${index + 1}Song ${number}\\D`)),
  );

async function storedSetlists(page) {
  return Object.entries(await storedFiles(page))
    .filter(([path]) => /^setlists\/.*\.json$/.test(path))
    .map(([, text]) => JSON.parse(text).data);
}

/** Presses on a handle or a title until its row is lifted. */
async function lift(control) {
  await control.hover();
  await control.page().mouse.down();
  await control.page().getByTestId("lifted-row").waitFor();
}

/** Lets go, and waits for the row to settle. */
async function drop(page) {
  await page.mouse.up();
  await page.getByTestId("lifted-row").waitFor({ state: "hidden" });
}

/** Lifts `from`, and moves the pointer in small steps to the middle of `to`. */
async function drag(from, to) {
  const page = from.page();
  await from.hover();
  const [start, end] = [await from.boundingBox(), await to.boundingBox()];
  await lift(from);
  await page.mouse.move(start.x + start.width / 2, end.y + end.height / 2, { steps: 30 });
  await drop(page);
}

test("acceptance 6: an entry's key holds in its setlist, and nowhere else", async ({ page }) => {
  await importSongs(page, numberedSongs(1));
  await makeSetlist(page, { songs: ["Song 1"] });
  await overrideEntry(page, 0, { key: "B" });
  await button(page, "Play").click();
  await expect(stageKey(page, "B")).toBeVisible();
  await expect(chords(page)).toHaveText(["B", "F♯"]);

  await button(page, "Close").click();
  await button(page, "Back").click();
  await openTab(page, "Songs");
  await songRow(page, "Song 1").click();
  await expect(stageKey(page, "G")).toBeVisible();
  await expect(chords(page)).toHaveText(["G", "D"]);
});

test("acceptance 7: the third song, dragged to the top, is shared as 1.", async ({ page }) => {
  await importSongs(page, numberedSongs(3));
  await makeSetlist(page, { songs: THREE });
  await drag(button(page, "Reorder Song 3"), entryRows(page).first());
  await expectOrder(page, [3, 1, 2]);
  expect(await sharedOrder(page)).toBe("Friday\n\n1. Song 3 (G)\n2. Song 1 (G)\n3. Song 2 (G)");
});

test("acceptance 11: in German, the tabs and the shared text's labels are German", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(1));
  await makeSetlist(page, {
    name: "Fest",
    venue: "Alte Mühle",
    date: "3/5/2027",
    songs: ["Song 1"],
  });
  await button(page, "Back").click();
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByRole("tab")).toHaveText(["Songs", "Setlists", "Einstellungen"]);
  await openSetlist(page, "Fest");
  await unfoldHeading(page);
  await expect(field(page, "Datum")).toHaveValue("05.03.2027");
  expect(await sharedOrder(page, wordsIn("de"))).toBe(
    "Fest\nDatum: Freitag, 5. März 2027\nOrt: Alte Mühle\n\n1. Song 1 (G)",
  );
});

test("rows are dragged by handle or title, across a break and in a scrolled list, and the order outlives a restart", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(14));
  await makeSetlist(page, { songs: THREE });

  await test.step("a row dropped exactly on its slot is saved where it is shown", async () => {
    const handle = await button(page, "Reorder Song 3").boundingBox();
    const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
    await lift(button(page, "Reorder Song 3"));
    for (let move = 1; move <= 15; move++) await page.mouse.move(x, y - 10 * move);
    await drop(page);
    await expectOrder(page, [3, 1, 2]);
    const tops = () =>
      entryRows(page).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
    await expect
      .poll(async () => (await tops()).map((top, _, all) => top - all[0]))
      .toEqual([0, 70, 140]);
  });
  await drag(entryRows(page).first().getByText("Song 3"), entryRows(page).last());
  await expectOrder(page, [1, 2, 3]);

  await test.step("the sheet moves a song a step, and a break is dragged and removed like a song", async () => {
    const sheet = await openEntry(page, 2);
    await expect(button(sheet, "Move down")).toBeDisabled();
    await button(sheet, "Move up").click();
    await button(sheet, "Add a break after this song").click();
    await expectOrder(page, [1, 3, 2]);
    const headings = page.getByTestId("set-heading");
    await drag(button(page, "Reorder Song 1"), entryRows(page).last());
    await expect(headings).toHaveText(["Set 1 · 1 untimed", "Set 2 · 2 untimed"]);
    await drag(button(page, "Reorder Break"), entryRows(page).nth(1));
    await expect(headings).toHaveText(["Set 1 · 2 untimed", "Set 2 · 1 untimed"]);
    await button(page, "Break").click();
    await button(await openSheet(page), "Remove from setlist").click();
    await button(page, "Dismiss").click();
    expect(await sharedOrder(page)).toBe("Friday\n\n1. Song 3 (G)\n2. Song 2 (G)\n3. Song 1 (G)");
  });

  await addSongs(
    page,
    Array.from({ length: 11 }, (_, index) => `Song ${index + 4}`),
  );
  await entryRows(page).nth(13).scrollIntoViewIfNeeded();
  await drag(button(page, "Reorder Song 12"), entryRows(page).nth(8));
  await expectOrder(page, [3, 2, 1, 4, 5, 6, 7, 8, 12, 9, 10, 11, 13, 14]);
  await drag(button(page, "Reorder Song 9"), entryRows(page).nth(11));
  const order = [3, 2, 1, 4, 5, 6, 7, 8, 12, 10, 11, 9, 13, 14];
  const ninth = (await storedSongs(page)).find(({ title }) => title === "Song 9");
  await expect.poll(async () => (await storedSetlists(page))[0].entries[11]?.songId).toBe(ninth.id);
  await page.reload();
  await openSetlist(page, "Friday");
  await expectOrder(page, order);
});

test("a song is added once by a double tap, can come twice, and is inserted, swapped and removed", async ({
  page,
}) => {
  const keyless = { name: "Song 4.cho", text: "[Em]One [Am]two [B7]three [Em]four" };
  await importSongs(page, [...numberedSongs(3), keyless]);
  await makeSetlist(page, { songs: ["Song 1"] });
  await button(page, "Add songs").click();
  const picker = await openSheet(page);
  await picker.getByText("Song 2", { exact: true }).dblclick();
  await picker.getByText("Song 1", { exact: true }).click();
  await expect(picker.getByTestId("picked-so-far")).toHaveText("3 songsAdded as no. 3: Song 1");
  await button(picker, "Done").click();
  await overrideEntry(page, 2, { key: "A" });
  await expect(entryKeys(page)).toHaveText(["G", "G", "A"]);

  await button(await openEntry(page, 1), "Insert songs before").click();
  await openSheet(page);
  for (const title of ["Song 4", "Song 3"]) await picker.getByText(title, { exact: true }).click();
  await button(picker, "Done").click();
  await button(await openEntry(page, 0), "Remove from setlist").click();
  await expectOrder(page, [4, 3, 2, 1]);

  await button(await openEntry(page, 3), "Swap song").click();
  await (await openSheet(page)).getByText("Song 2", { exact: true }).click();
  await expectOrder(page, [4, 3, 2, 2]);
  await expect(entryKeys(page)).toHaveText(["Em?", "G", "G", "G"]);
  await button(page, "Undo").click();
  await expect(entryKeys(page)).toHaveText(["Em?", "G", "G", "A"]);

  const guessed = await openEntry(page, 0);
  await expect(guessed).toContainText("Key guessed from the chords");
  await expect(guessed.getByRole("radiogroup").first().getByRole("radio")).toHaveText(
    Array(12).fill(/m$/),
  );
});

test("the fields fold into a heading, but never over text that was not saved, and outlast a full disk", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(1));
  await makeSetlist(page, { date: "3/5/2027", songs: [] });
  await field(page, "Name").fill("x".repeat(81));
  await field(page, "Date").fill("");
  await field(page, "Date").pressSequentially("4/6/202");
  await addSongs(page, ["Song 1"]);
  await expect(page.getByRole("alert")).toHaveText([/80 characters at most/, /like 12\/31\/2030/]);
  await expect
    .poll(() => storedSetlists(page))
    .toMatchObject([{ name: "Friday", date: "2027-03-05", entries: [{}] }]);

  const freeDisk = await fillDisk(page);
  await field(page, "Name").fill("Friday");
  await field(page, "Date").fill("3/5/2027");
  await field(page, "Venue").fill("Pier");
  await button(page, "Hide these fields").click();
  await expect(page.getByTestId("setlist-heading")).toHaveText("FridayMar 5, 2027 · Pier");
  await expect(page.getByRole("alert").first()).toContainText(/not .*saved/i);
  await freeDisk();
  await unfoldHeading(page);
  await field(page, "Name").fill("");
  await expect.poll(() => storedSetlists(page)).toMatchObject([{ name: "", venue: "Pier" }]);
  await expect(page.getByRole("alert")).toHaveCount(0);

  await button(page, "Back").click();
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await openSetlist(page, "Unbenannte Setlist");
  await expectOrder(page, [1]);
});

test("a damaged song costs only its own entry, also in a PDF for another player after a failed one", async ({
  page,
}) => {
  await restartWithPro(page);
  await importSongs(page, numberedSongs(2));
  await makeSetlist(page, { songs: ["Song 1", "Song 2"] });
  await overrideEntry(page, 1, { capoUp: 2 });
  await expect
    .poll(() => storedSetlists(page))
    .toMatchObject([{ entries: [{}, { capoOverride: 2 }] }]);
  const [first] = await storedSongs(page);
  await putFiles(page, { [`songs/${first.id}.json`]: "{" });
  await page.reload();
  await openSetlist(page, "Friday");
  await expect(entryRows(page).first()).toContainText("Song 1Missing");
  expect(await sharedOrder(page)).toContain("1. Song 1\n2. Song 2 (G)");

  await page.route("**/*.otf", (route) => route.abort());
  await button(page, "Export PDF").click();
  await expect(page.getByRole("alert")).toContainText("could not be made");
  await page.unrouteAll();
  await chooseForSetlist(page, "PDF for another player");
  const sheet = await openSheet(page);
  await sheet.getByRole("radio", { name: wordsIn("en")("keys.part.sounding") }).click();
  const { pages } = await pdfPrintedBy(page, () => button(sheet, "All charts").click());
  expect(pages.map(({ lines }) => lines[1])).toEqual(["1. Song 1", "2. Song 2"]);
  expect(pages[1].lines.slice(2, 4)).toEqual(["Key: G", "G D"]);
  await expect(page.getByRole("alert")).toHaveCount(0);
  const own = await exportedPdf(page);
  expect(own.pages[1].lines.slice(2, 4)).toEqual(["Capo 2 – sounds in G", "F C"]);

  await button(await openEntry(page, 0), "Remove from setlist").click();
  await expectOrder(page, [2]);
});

test("the stage, the row, the text and the PDF name the same key, and a later transpose can be taken back", async ({
  page,
}) => {
  // Song 2 remembers +2 and capo 1. Each case is what is picked, and what must then be played.
  const cases = [
    { song: 1, pick: { key: "B♭" }, sounds: "B♭", capo: 0, shape: "B♭" },
    { song: 1, pick: { key: "B", capoUp: 4 }, sounds: "B", capo: 4, shape: "G" },
    { song: 2, pick: {}, sounds: "A", capo: 1, shape: "A♭" },
    { song: 2, pick: { key: "E♭" }, sounds: "E♭", capo: 1, shape: "D" },
    { song: 2, pick: { capoUp: 1 }, sounds: "A", capo: 2, shape: "G" },
    { song: 2, pick: { key: "G", capoUp: 2 }, sounds: "G", capo: 3, shape: "E" },
  ];
  await restartWithPro(page);
  await importSongs(page, numberedSongs(2));
  await songRow(page, "Song 2").click();
  for (const control of ["transpose-up", "transpose-up", "capo-up"])
    await page.getByTestId(control).click();
  await button(page, "Close").click();
  await expect(songRow(page, "Song 2")).toHaveText("Song 2G → A");
  await makeSetlist(page, { songs: cases.map(({ song }) => `Song ${song}`) });
  for (const [index, { pick }] of cases.entries()) await overrideEntry(page, index, pick);

  await expect(page.getByTestId("entry-key")).toHaveText(cases.map(({ sounds }) => sounds));
  const lines = (await sharedOrder(page)).split("\n").slice(2);
  const { pages } = await exportedPdf(page);
  await button(page, "Play").click();
  for (const [index, { song, sounds, capo, shape }] of cases.entries()) {
    const note = `Capo ${capo} – sounds in ${sounds}`;
    expect(lines[index]).toBe(`${index + 1}. Song ${song} (${sounds})`);
    expect(pages[index].lines[2]).toBe(capo ? note : `Key: ${sounds}`);
    expect(pages[index].lines[3].split(" ")[0]).toBe(shape);
    await expect(page.getByText(`${index + 1} / ${cases.length}`)).toBeVisible();
    await expect(stageKey(page, sounds)).toBeVisible();
    await expect(page.getByTestId("stage-header").getByText(note)).toHaveCount(capo ? 1 : 0);
    await expect(chords(page).first()).toHaveText(shape);
    if (index + 1 < cases.length) await page.keyboard.press("PageDown");
  }

  await closeStage(page);
  await button(page, "Back").click();
  await openTab(page, "Songs");
  await songRow(page, "Song 1").click();
  await page.getByTestId("transpose-up").click({ clickCount: 2 });
  await button(page, "Close").click();
  await openSetlist(page, "Friday");
  await expect(entryRows(page).first()).toContainText("B♭ +2 → C");
  await button(page, "Reset to B♭").click();
  await expect(entryKeys(page).first()).toHaveText("B♭");
  await expect(entryRows(page).first()).not.toContainText("→");
});

test.describe("with a British phone, far from Greenwich", () => {
  test.use({ locale: "en-GB", timezoneId: "Pacific/Honolulu" });
  test("the list has tonight first, then later, undated and past shows, and one is deleted and brought back", async ({
    page,
  }) => {
    await page.clock.setSystemTime(new Date("2027-03-05T23:30:00-10:00"));
    await importSongs(page, numberedSongs(1));
    await makeSetlist(page, { name: "Tonight", date: "5/3/2027", songs: [] });
    await expect(field(page, "Date")).toHaveAttribute("placeholder", "dd/mm/yyyy");
    expect(await sharedOrder(page)).toBe("Tonight\nDate: Friday, 5 March 2027");
    await addSongs(page, ["Song 1"]);
    await button(page, "Back").click();
    // An untouched setlist leaves no trace.
    await button(page, "New setlist").click();
    await button(page, "Back").click();

    await button(page, "Delete Tonight").click();
    await button(await openSheet(page), "Cancel").click();
    await button(page, "Delete Tonight").click();
    await button(await openSheet(page), "Delete").click();
    await expect(page.getByText("No setlists yet")).toBeVisible();
    expect(await storedSongs(page)).toHaveLength(1);
    await button(page, "Undo").click();

    for (const [name, date] of [["Last night", "4/3/2027"], ["Summer", "1/7/2027"], ["Ideas"]]) {
      await makeSetlist(page, { name, date, songs: [] });
      await button(page, "Back").click();
    }
    await expect.poll(() => storedSetlists(page)).toHaveLength(4);
    await page.reload();
    await openTab(page, "Setlists");
    await expect(page.getByRole("button", { name: /\d songs?$/ })).toHaveText([
      "Tonight5 Mar 20271 song",
      /^Summer/,
      /^Ideas/,
      /^Last night/,
    ]);
  });
});
