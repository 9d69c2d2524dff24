import { button, expect, openSheet, openTab, test } from "./support/app";
import { holdChord } from "./support/diagrams";
import { closeSheet, entryRows, makeSetlist, openSetlist, overrideEntry } from "./support/setlists";
import { importSongs } from "./support/songs";
import {
  chart,
  chooseFromMenu,
  chords,
  closeStage,
  header,
  openOnStage,
  press,
  stageWith,
} from "./support/stage";

const radio = (sheet, name) => sheet.getByRole("radio", { name, exact: true });

async function openCapoSheet(page) {
  await button(page, "Choose a fret").click();
  return openSheet(page);
}

test("acceptance 2: two presses of transpose + turn G and D into A and E", async ({ page }) => {
  await stageWith(page, "{key: G}\n[G]Hello [D]world");
  await press(page.getByTestId("transpose-up"), 2);
  await expect(chords(page)).toHaveText(["A", "E"]);
  await expect(button(header(page), "Key A. Change key")).toHaveText("AG +2");
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("perfStates")))
    .toContain('"transpose":2');
  await page.reload();
  await openOnStage(page, "Lanterns");
  await expect(chords(page)).toHaveText(["A", "E"]);
});

test("acceptance 3: capo 2 in A shows G and D shapes", async ({ page }) => {
  await stageWith(page, "{key: A}\n[A]Hello [E]world");
  await expect(header(page)).not.toContainText("Capo");
  await press(page.getByTestId("capo-up"), 2);
  await expect(chords(page)).toHaveText(["G", "D"]);
  await expect(header(page)).toContainText("Capo 2 – sounds in A");
});

test("a new key offers an easier fret, and the adviser compares them all", async ({ page }) => {
  await stageWith(page, "{key: G}\n{capo: 2}\n[G]One [C]two [D]three [Em]four");
  await button(page, "Key A. Change key").click();
  await radio(await openSheet(page), "B♭").click();
  await expect(chords(page)).toHaveText(["A♭", "D♭", "E♭", "Fm"]);
  await button(page, "Capo 3, G shapes").click();
  await expect(chords(page)).toHaveText(["G", "C", "D", "Em"]);
  await expect(header(page)).toContainText("Capo 3 – sounds in B♭");

  const sheet = await openCapoSheet(page);
  await expect(sheet.getByRole("radio")).toHaveCount(12);
  const third = sheet.getByTestId("capo-fret-3");
  await expect(third.getByRole("button")).toHaveText(["G", "C", "D", "Em"]);
  await expect(radio(third, "Capo 3, G shapes, No barres, Easiest")).toBeChecked();
  await button(third, "Show how to play Em").click();
  await expect(await openSheet(page)).toContainText("Gm");
  await page.keyboard.press("Escape");
  await sheet.getByRole("switch", { name: "Keep the shapes" }).click();
  await radio(sheet, "Capo 4, Sounds in B, No barres").click();
  await expect(header(page)).toContainText("Capo 4 – sounds in B");
  await expect(chords(page)).toHaveText(["G", "C", "D", "Em"]);
});

test("a key in doubt is confirmed once, and then any key of its mode is two taps away", async ({
  page,
}) => {
  await stageWith(page, "{key: Bb}\n[G]Slow the [C]tram to [D]Harbour [G]Road [Em]now");
  await button(page, "Guessed key G. Change key").click();
  await radio(await openSheet(page), "A").click();
  const question = page.getByRole("dialog", { name: "Which key is the song in?" });
  await expect(question).toContainText(/given as B♭.*Opens withG +C +D +G/);
  await button(question, "It is in Em").click();
  await expect(page.getByRole("radio")).toHaveText(
    "Cm C♯m Dm E♭m Em Fm F♯m Gm G♯m Am B♭m Bm".split(" "),
  );
  await radio(page, "F♯m").click();
  await expect(chords(page)).toHaveText(["A", "D", "E", "A", "F♯m"]);

  await button(page, "Key F♯m. Change key").click();
  await radio(await openSheet(page), "Gm").click();
  await expect(chords(page)).toHaveText(["B♭", "E♭", "F", "B♭", "Gm"]);
  await button(page, "Key Gm. Change key").click();
  await (await openSheet(page)).getByText("♯", { exact: true }).click();
  await expect(chords(page)).toHaveText(["A♯", "D♯", "F", "A♯", "Gm"]);
  await button(page, "Original key: Em").click();
  await expect(chords(page)).toHaveText(["G", "C", "D", "G", "Em"]);
});

test("a chart that moves marks what stays behind, and the controls stop at their ends", async ({
  page,
}) => {
  await stageWith(
    page,
    "{key: C}\n[C]Low [G7zz9]road\n{sot}\ne|--0--|\n{eot}\n{key: D}\n[D]High road",
  );
  await expect(page.getByText(/not transposed/i)).toHaveCount(0);
  await page.getByTestId("transpose-up").click();
  await expect(page.getByText(/not transposed/i)).toHaveText([
    "Not transposed: G7zz9",
    "Tab not transposed",
  ]);
  await expect(page.getByText("Key change: E♭")).toBeVisible();

  await press(page.getByTestId("transpose-down"), 13);
  await expect(header(page)).toContainText("C −11");
  await page.getByTestId("capo-down").click();
  await press(page.getByTestId("capo-up"), 12);
  await expect(header(page)).toContainText("Capo 11 – sounds in D♭");
});

test("a transpose from Songs offers to keep a setlist's key, and the entry can return to it", async ({
  page,
}) => {
  await importSongs(page, [{ name: "Lanterns.cho", text: "{key: G}\n[G]Hello [D]world" }]);
  await makeSetlist(page, { name: "Saturday", songs: ["Lanterns"] });
  await overrideEntry(page, 0, { key: "B" });
  await button(page, "Back").click();
  await openTab(page, "Songs");
  await openOnStage(page, "Lanterns");
  await press(page.getByTestId("transpose-up"), 2);
  await expect(page.getByText("This also changes the key picked for “Saturday”.")).toBeVisible();
  await button(page, "Keep its key").click();
  await page.getByTestId("transpose-up").click();
  await closeStage(page);

  await openSetlist(page, "Saturday");
  await expect(entryRows(page)).toContainText("B +1 → C");
  await button(page, "Reset to B").click();
  await expect(page.getByTestId("entry-key")).toHaveText("B");
  await expect(entryRows(page)).not.toContainText("→");
});

test("each part has its own chords and header, and only the guitar has a capo and a tuning", async ({
  page,
}) => {
  await stageWith(page, "{key: G}\n{capo: 2}\n[G]Slow the [D/F#]tram to Har[Em]bour");
  let current = "Guitar or ukulele";
  async function play(choice, part = choice) {
    await chooseFromMenu(page, `I play: ${current}`);
    const sheet = await openSheet(page);
    await radio(sheet, choice).click();
    await closeSheet(sheet);
    current = part;
  }
  await play("Half step down", current);
  await expect(chords(page)).toHaveText(["A♭", "E♭/G", "Fm"]);
  await expect(header(page)).toContainText("Capo 2 – sounds in A · Tuned ½ down");

  await play("Keys and bass");
  await expect(chords(page)).toHaveText(["A", "E/G♯", "F♯m"]);
  await expect(header(page)).not.toContainText(/Capo|Tuned/);
  await expect(page.getByTestId("capo-up")).toBeHidden();
  const sheet = await holdChord(page, "E/G♯");
  await expect(sheet.getByRole("img", { name: "Notes: E, G♯, B. Bass: G♯" })).toBeVisible();
  await closeSheet(sheet);

  await play("B♭ instrument");
  await expect(chords(page)).toHaveText(["B", "F♯/A♯", "G♯m"]);
  await expect(header(page)).toContainText("B♭ part in B – sounds in A");

  await play("Words only");
  await expect(chords(page)).toHaveCount(0);
  await expect(chart(page)).toHaveText("Slow the tram to Harbour");
  await expect(button(header(page), "Key A. Change key")).toBeVisible();
});
