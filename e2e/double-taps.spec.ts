import fc from "fast-check";
import { button, expect, openSheet, openTab, test } from "./support/app";
import { entryRows, makeSetlist } from "./support/setlists";
import {
  editSong,
  importSongs,
  numberedSongs,
  openSongMenu,
  songRow,
  songRows,
} from "./support/songs";
import { chords, closeStage, header } from "./support/stage";
import { storedFiles } from "./support/storage";
import { doubleTap, doubleTapAt, middleOf } from "./support/taps";

test.use({ hasTouch: true });

const SONGS = numberedSongs(12);
const TITLES = SONGS.map((_, index) => `Song ${index + 1}`);
const dialogs = (page) => page.getByRole("dialog");

test.beforeEach(({ page }) => importSongs(page, SONGS));

/** Where a control of the stage lies, when the stage is opened from this row. */
async function spotOnStage(page, row, testId) {
  await row.click();
  const spot = await middleOf(page.getByTestId(testId));
  await closeStage(page);
  await middleOf(row);
  return spot;
}

async function expectUnchanged(page) {
  await expect(chords(page)).toHaveText(["G", "D"]);
  await expect(dialogs(page)).toHaveCount(0);
}

for (const gap of [120, 280]) {
  test(`a song under the toolbar's place opens unchanged, with taps ${gap} ms apart`, async ({
    page,
  }) => {
    await doubleTapAt(page, await spotOnStage(page, songRows(page).first(), "transpose-up"), gap);
    await expectUnchanged(page);
  });
}

test("an entry of a setlist, or of the running order on stage, opens unchanged", async ({
  page,
}) => {
  await makeSetlist(page, { songs: TITLES });
  const first = entryRows(page).first().getByRole("button").first();
  const spot = await spotOnStage(page, first, "transpose-up");
  await doubleTapAt(page, spot, 200);
  await expectUnchanged(page);
  await page.getByTestId("set-bar").click();
  await openSheet(page);
  await expect(page.getByTestId("tap-guard")).toBeHidden();
  await doubleTapAt(page, spot, 200);
  await expectUnchanged(page);
});

test("a double tap on Delete leaves the question waiting", async ({ page }) => {
  await doubleTap(button(await openSongMenu(page, "Song 1"), "Delete"), 280);
  await expect(dialogs(page)).toContainText("Delete this song?");
  await button(dialogs(page), "Cancel").click();
  await expect(songRow(page, "Song 1")).toBeVisible();
});

test("Close, Save and Play each act once", async ({ page }) => {
  await songRow(page, "Song 1").click();
  await doubleTap(button(page, "Close"));
  await expect(header(page)).toHaveCount(0);

  await editSong(page, "Song 1");
  await doubleTap(button(page, "Save"));
  await expect(button(page, "Save")).toHaveCount(0);

  await makeSetlist(page, { songs: ["Song 2"] });
  await doubleTap(button(page, "Play"));
  await expectUnchanged(page);
});

test("quick taps on one control all count", async ({ page }) => {
  await songRow(page, "Song 1").click();
  await doubleTap(page.getByTestId("transpose-up"), 120);
  await expect(chords(page)).toHaveText(["A", "E"]);
});

/** Controls whose first tap is meant to change a key or to take something away, or leaves the app. */
const DELIBERATE =
  /Transpose|Capo (up|down)|Original key|Remove|Take .* out|Import|Export|Share|Send|PDF|Buy|Start .*trial|Paste/i;

/** Runs in the page: the middle of each control that a finger can reach just now. */
function reachableControls() {
  const confirming = [...document.querySelectorAll('[role="dialog"]')].some(({ textContent }) =>
    textContent.includes("Cancel"),
  );
  return [...document.querySelectorAll('button, [role="button"], [role="tab"]')].flatMap(
    (control) => {
      const { x, y, width, height } = control.getBoundingClientRect();
      const spot = { x: x + width / 2, y: y + height / 2 };
      const name = control.ariaLabel ?? control.textContent;
      const reachable = control.contains(document.elementFromPoint(spot.x, spot.y));
      return reachable && !(confirming && name.startsWith("Delete")) ? [{ name, spot }] : [];
    },
  );
}

/** Every stored song and entry, with whatever decides its key and capo. */
async function keysStored(page) {
  const remembered = await page.evaluate(() => JSON.parse(localStorage.perfStates ?? "{}").data);
  const documents = Object.entries(await storedFiles(page))
    .filter(([path]) => /^(songs|setlists)\//.test(path))
    .map(([, text]) => JSON.parse(text).data);
  return documents.flatMap(({ id, key, defaultCapo, entries = [] }) => [
    [id, key, defaultCapo, remembered?.[id]?.transpose ?? 0, remembered?.[id]?.capo ?? null].join(),
    ...entries.map((entry) => [entry.id, entry.keyOverride, entry.capoOverride].join()),
  ]);
}

const STARTS = {
  Songs: (page) => openTab(page, "Songs"),
  "the stage": async (page) => songRow(page, "Song 3").click(),
  "the editor": (page) => editSong(page, "Song 3"),
  Setlists: (page) => openTab(page, "Setlists"),
  "a setlist": async (page) => {
    await openTab(page, "Setlists");
    await page.getByText("Friday", { exact: true }).click();
  },
  "a set on stage": async (page) => {
    await STARTS["a setlist"](page);
    await button(page, "Play").click();
  },
  Settings: (page) => openTab(page, "Settings"),
};

Object.entries(STARTS).forEach(([start, open], seed) => {
  test(`random double taps from ${start} change no key and delete nothing`, async ({ page }) => {
    await makeSetlist(page, { songs: TITLES.slice(0, 4) });
    await button(page, "Back").click();
    await openTab(page, "Songs");
    await expect.poll(async () => (await keysStored(page)).length).toBe(SONGS.length + 1 + 4);
    const before = await keysStored(page);
    await open(page);

    const tapped = [];
    const moves = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.integer({ min: 120, max: 280 }))), {
      seed,
      numRuns: 20,
    });
    for (const [choice, gap] of moves) {
      await expect(page.getByTestId("tap-guard")).toBeHidden();
      if (await dialogs(page).count()) await openSheet(page);
      const controls = (await page.evaluate(reachableControls)).filter(
        ({ name }) => !DELIBERATE.test(name),
      );
      const { name, spot } = controls[choice % controls.length];
      tapped.push(name);
      await doubleTapAt(page, spot, gap);
      expect(await keysStored(page), tapped.join(" → ")).toEqual(expect.arrayContaining(before));
    }
    expect(new Set(tapped).size).toBeGreaterThan(5);
  });
});
