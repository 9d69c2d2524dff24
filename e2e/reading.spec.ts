import { readdirSync, readFileSync } from "node:fs";
import { button, expect, openSheet, openTab, test } from "./support/app";
import { closeSheet } from "./support/setlists";
import { importSongs, songRows } from "./support/songs";
import {
  chart,
  chords,
  closeStage,
  faultsDrawn,
  header,
  leftToScroll,
  lineAtTop,
  lyricSize,
  drawnSize,
  chooseFromMenu,
  playTexts,
  pressPedal,
  showToolbar,
  toolbar,
  openOnStage,
  press,
  scrollTop,
  stageWith,
  songMap,
  tapChart,
  touch,
  turnScreen,
  verses,
} from "./support/stage";

const HARD_TEXT = [
  "[F#m7b5/C#]A[Bbmaj7]lone to[G D/F# Em]gether, [*hold it here a while]Donaudampf[C]schifffahrt",
  "[C]夜の[G]みなとに、[Am]きょうも[F]「あかり」が[C]ゆれている。[G7]ちょっと[C]まって",
  "[Am]Ветер [Dm]и [E7]о[Am]гонь <b>[C]loud</b> and <i>[G]low</i>",
  "[Am]הב[F#m7]אנו [Dm]שלום, [E7]עליכם",
  "| Bm . . . | E . . . | A . . . | F#m . . . |",
  "{c: Intro [G] [Em] twice, then straight into the verse}",
  "{soc}\n[C][G][Am][F]Row it [C]home, row it all the [G]way back home\n{eoc}",
  "{sot}\ne|--0--2--3--0--2--3--0--2--3--0--2--3--0--2--3--0--2--3--|\n{eot}",
].join("\n");

/** Runs in the page. A new key is laid out in full two frames after it is first painted. */
async function fourFrames() {
  for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
}

test("an imported example is there after a restart, with each chord over its syllable", async ({
  page,
}) => {
  const examples = readdirSync("examples").map((name) => ({
    name,
    text: readFileSync(`examples/${name}`, "utf8"),
  }));
  await importSongs(page, examples);
  await page.reload();
  await expect(songRows(page)).toHaveCount(examples.length);
  for (const row of await songRows(page).all()) {
    await row.click();
    await expect(chords(page).nth(3)).toBeVisible();
    expect(await faultsDrawn(page)).toEqual([]);
    await closeStage(page);
  }
});

test("at any width and size, no chord touches another and nothing is cut off", async ({ page }) => {
  await stageWith(page, HARD_TEXT);
  await press(button(page, "Smaller font size"), 2);
  for (const [presses, size] of [
    [0, 18],
    [2, 22],
    [5, 33],
    [7, 48],
    [9, 66],
  ]) {
    await press(button(page, "Larger font size"), presses);
    expect(await lyricSize(page)).toBe(size);
    for (const width of [820, 390, 320]) {
      await turnScreen(page, width, 2400);
      expect(await faultsDrawn(page), `${size} px at ${width}`).toEqual([]);
    }
  }
  await expect(page.getByTestId("chart-hyphen").first()).toBeVisible();
});

test("the line being read stays through the toolbar, the back button, size, key, capo and rotation", async ({
  page,
}) => {
  await stageWith(page, `{tempo: 96}\n${verses(30)}`);
  await chart(page).evaluate((view) => (view.scrollTop = view.scrollHeight));
  await expect(page.getByText("Mile30b row it")).toBeInViewport();
  const before = await lineAtTop(page);
  await tapChart(page);
  await expect(toolbar(page)).toBeHidden();
  expect(await lineAtTop(page)).toEqual(before);
  await tapChart(page);
  await expect(toolbar(page)).toBeVisible();
  expect(await lineAtTop(page)).toEqual(before);

  await tapChart(page);
  await page.keyboard.press("Escape");
  await expect(header(page)).toContainText("96 bpm");
  await expect(button(page, "Close")).toBeVisible();

  await button(songMap(page), "Verse 12").click();
  await expect.poll(() => lineAtTop(page)).toEqual({ words: "Verse 12", below: 8 });
  const changes = [
    () => press(button(page, "Larger font size"), 8),
    () => page.getByTestId("transpose-up").click(),
    () => page.getByTestId("capo-up").click(),
    () => turnScreen(page, 844, 390),
    () => press(button(page, "Smaller font size"), 9),
    () => turnScreen(page, 390, 844),
  ];
  for (const change of changes) {
    await change();
    await page.evaluate(fourFrames);
    expect(await lineAtTop(page)).toEqual({ words: "Verse 12", below: 8 });
  }
});

test.describe("with fingers", () => {
  test.use({ hasTouch: true });

  test("swipes turn and scroll, and a pinch grows that song alone from its size on screen", async ({
    page,
  }) => {
    await importSongs(page, [{ name: "Other.cho", text: "[C]Rain" }]);
    await stageWith(page, verses(20));
    await touch(page, [
      [320, 300],
      [80, 310],
    ]);
    await expect.poll(() => scrollTop(page)).toBeGreaterThan(500);
    await touch(page, [
      [4, 300],
      [300, 290],
    ]);
    await expect.poll(() => scrollTop(page)).toBe(0);
    await touch(page, [
      [200, 500],
      [200, 300],
    ]);
    await expect.poll(() => scrollTop(page)).toBeGreaterThan(100);
    await expect(toolbar(page)).toBeVisible();

    const title = header(page).getByRole("heading");
    const titleSize = await drawnSize(title);
    await press(button(page, "Larger font size"), 10);
    expect(await lyricSize(page)).toBe(44);
    expect(await drawnSize(title)).toBeGreaterThan(1.3 * titleSize);
    await touch(
      page,
      [
        [130, 300],
        [90, 300],
      ],
      [
        [270, 300],
        [310, 300],
      ],
    );
    await expect.poll(() => lyricSize(page)).toBeGreaterThan(44);
    await page.evaluate(fourFrames);
    const pinched = await lyricSize(page);
    await page.reload();
    await openOnStage(page, "Lanterns");
    expect(await lyricSize(page)).toBe(pinched);
    await closeStage(page);
    await openOnStage(page, "Other");
    expect(await lyricSize(page)).toBe(22);
  });
});

test("tabs wrap and fold, bare verses borrow chords, and the song remembers both", async ({
  page,
}) => {
  const strings = [..."eBGDAE"].map((name) => `${name}|${"--0--2--3--|".repeat(6)}`);
  const sung =
    "[G]Lanterns on the [C]water\n[D]Carry me home\n\nShadows of the harbour\nFollow me down";
  await stageWith(page, `{key: G}\n{sot}\n${strings.join("\n")}\n{eot}\n\n${sung}`);
  const pieces = page.getByTestId("chart-row-tab");
  await expect(pieces).toHaveCount(2);
  for (const piece of await pieces.all()) {
    const { x, width, height } = await piece.locator("div").boundingBox();
    expect([x + width <= 390, height]).toEqual([true, 6 * 17]);
  }
  await chooseFromMenu(page, "Fold the tabs");
  await expect(chords(page)).toHaveText(["G", "C", "D"]);
  await chooseFromMenu(page, "Chords on every verse");
  await press(page.getByTestId("transpose-up"), 2);
  await closeStage(page);

  await page.reload();
  await openOnStage(page, "Lanterns");
  await expect(chords(page)).toHaveText(["A", "D", "E", "A", "D", "E"]);
  await expect(pieces).toHaveCount(0);
  await expect(page.getByLabel("A, D: Shadows of the harbour", { exact: true })).toHaveCount(1);
  await expect(button(page, "Close")).toBeVisible();
  await chords(page).last().click({ delay: 800 });
  const sheet = await openSheet(page);
  await expect(sheet.getByRole("heading").first()).toHaveText("E");
  await expect(sheet.getByRole("button", { name: /^Change/ })).toHaveCount(0);
  await closeSheet(sheet);
  await page.getByText("Tab …").click();
  await expect(pieces).toHaveCount(2);
});

test("a fitted song keeps one size, for the room that it has while it is played", async ({
  page,
}) => {
  const fit = page.getByRole("switch", { name: "Fit to screen" });
  await playTexts(page, [verses(6), verses(10)]);
  await fit.click();
  await expect(fit).toBeChecked();
  const fitted = await lyricSize(page);
  expect(fitted).toBeLessThan(18);
  const changes = [
    () => button(page, "Smaller font size").click(),
    () => page.getByTestId("transpose-up").click(),
    () => page.getByTestId("capo-up").click(),
    () => pressPedal(page),
  ];
  for (const change of changes) {
    await change();
    await page.evaluate(fourFrames);
    expect(await lyricSize(page)).toBe(fitted);
  }
  await expect(page.getByText("Verse 1", { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Mile6b row it")).toBeInViewport({ ratio: 1 });
  await showToolbar(page);
  await button(page, "Larger font size").click();
  expect(await lyricSize(page)).toBe(18);

  while ((await header(page).textContent()).includes("Tune 101")) await pressPedal(page);
  await showToolbar(page);
  await fit.click();
  await expect(page.getByText("too small to read")).toBeVisible();
  await expect(fit).not.toBeChecked();
  await turnScreen(page, 1180, 820);
  await fit.click();
  await tapChart(page);
  await expect(page.getByText("Verse 1", { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Mile10b row it")).toBeInViewport({ ratio: 1 });
  expect(await leftToScroll(page)).toBe(0);
  expect(await faultsDrawn(page)).toEqual([]);
});

test("a 100 KB song draws only the rows near the screen, to its very end", async ({ page }) => {
  await stageWith(page, verses(880));
  expect(await chords(page).count()).toBeLessThan(150);
  await chart(page).evaluate((view) => (view.scrollTop = view.scrollHeight));
  await expect(page.getByText("Mile880b row it")).toBeInViewport();
  expect(await chords(page).count()).toBeLessThan(150);

  await page.getByTestId("transpose-up").click();
  await expect(page.getByTestId("chart-row-sung").last()).toHaveAttribute(
    "aria-label",
    /^Fm, D♭: Mile880b/,
  );
  await expect(page.getByText("Mile880b row it")).toBeInViewport();
});

test("with fit to screen as the default, a song is fitted until its button or a size ends that", async ({
  page,
}) => {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Fit to screen" }).click();
  await openTab(page, "Songs");
  await stageWith(page, verses(1));
  const fit = toolbar(page).getByRole("switch");
  await expect(fit).toBeChecked();
  expect(await lyricSize(page)).toBeGreaterThan(30);
  await fit.click();
  expect(await lyricSize(page)).toBe(22);
  await fit.click();
  await button(page, "Smaller font size").click();
  await expect(fit).not.toBeChecked();
});
