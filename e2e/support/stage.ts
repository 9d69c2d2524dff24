import { button, expect, openSheet, wordsIn } from "./app";
import { makeSetlist } from "./setlists";
import { importSongs, songRow } from "./songs";

export const chart = (page) => page.getByTestId("chart");
export const header = (page) => page.getByTestId("stage-header");
export const chords = (page) => chart(page).getByTestId("chart-chord");
export const scrollTop = (page) => chart(page).evaluate((view) => view.scrollTop);
export const viewport = (page) => chart(page).evaluate((view) => view.clientHeight);
export const leftToScroll = (page) =>
  chart(page).evaluate((view) => view.scrollHeight - view.clientHeight - view.scrollTop);

/** Verses whose lines all differ, so that a test can tell which one is on screen. */
export const verses = (count) =>
  Array.from({ length: count }, (_, index) =>
    [
      `Verse ${index + 1}:`,
      `[G]Mile${index + 1}a lanterns on the [C]water, all the [D]way back home`,
      `[Em]Mile${index + 1}b row it [C]slow`,
    ].join("\n"),
  ).join("\n\n");

export async function openOnStage(page, title) {
  await songRow(page, title).click();
  await expect(header(page)).toContainText(title);
}

/** Imports a text as the song "Lanterns", and opens it. */
export async function stageWith(page, text, t = wordsIn("en")) {
  await importSongs(page, [{ name: "Lanterns.cho", text }], t);
  await openOnStage(page, "Lanterns");
}

/** Plays a setlist of these texts, as the songs "Tune 101", "Tune 102" and so on. Returns their titles. */
export async function playTexts(page, texts) {
  const songs = texts.map((_, index) => `Tune ${index + 101}`);
  await importSongs(
    page,
    texts.map((text, index) => ({ name: `${songs[index]}.cho`, text })),
  );
  await makeSetlist(page, { songs });
  await button(page, "Play").click();
  await expect(header(page)).toContainText(songs[0]);
  return songs;
}

export const drawnSize = (text) =>
  text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
export const lyricSize = (page) => drawnSize(chart(page).getByTestId("chart-lyric").first());

export async function press(control, times) {
  for (let count = 0; count < times; count++) await control.click();
}

/** As long as a foot takes. A quicker, steady run of presses is a held pedal, which changes no song. */
export const pressPedal = (page, key = "PageDown") => page.keyboard.press(key, { delay: 550 });

export const songMap = (page) => page.getByRole("navigation").filter({ visible: true });
export const toolbar = (page) => page.getByRole("toolbar");

/** Taps the chart's margin. Unlike a raw touch, it waits for a new screen to take taps. */
export const tapChart = (page) => chart(page).click({ position: { x: 4, y: 20 } });

/** Brings back the toolbar, which hides at the first press of the pedal. */
export async function showToolbar(page) {
  if (!(await toolbar(page).isVisible())) await tapChart(page);
  await expect(toolbar(page)).toBeVisible();
}

export async function closeStage(page) {
  await showToolbar(page);
  await button(page, "Close").click();
}

/** Chooses an item behind the toolbar's ⋯ button. */
export async function chooseFromMenu(page, item, t = wordsIn("en")) {
  await showToolbar(page);
  await button(toolbar(page), t("common.more")).click();
  await button(await openSheet(page), item).click();
}

/** Runs in the page: the words of the first row that starts on screen, and how far down it is. */
function firstRow(view) {
  const { top } = view.getBoundingClientRect();
  const row = [
    ...view.querySelectorAll('[data-testid="chart-row-sung"], [data-testid="chart-row-label"]'),
  ].find((each) => each.getBoundingClientRect().top >= top - 0.5);
  const lyrics = [...row.querySelectorAll('[data-testid="chart-lyric"]')];
  const words = lyrics.map((lyric) => lyric.textContent).join("") || row.textContent;
  return { words, below: Math.round(row.getBoundingClientRect().top - top) };
}

export const lineAtTop = (page) => chart(page).evaluate(firstRow);

/** Runs in the page: what is wrong with the chart as it is really drawn. */
function drawingFaults(view) {
  const inked = (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  };
  const faults = [];
  const screen = view.getBoundingClientRect();
  if (view.scrollWidth > view.clientWidth) faults.push("the chart scrolls sideways");
  for (const row of view.querySelectorAll(
    '[data-testid^="chart-row-"]:not([data-testid="chart-row-tab"])',
  )) {
    const words = [...row.querySelectorAll('[data-testid="chart-lyric"]')]
      .map((lyric) => lyric.textContent)
      .join("");
    if (/^[、。」ゃゅょっ]/.test(words)) faults.push(`starts a row: ${words}`);
    for (const text of row.querySelectorAll('[dir="auto"]')) {
      const box = inked(text);
      if (box.left < screen.left || box.right > screen.right)
        faults.push(`cut off: ${text.textContent}`);
      if (text.offsetHeight > row.offsetHeight) faults.push(`wraps by itself: ${text.textContent}`);
    }
    const fromRight = /[א-ת]/.test(words);
    const startOf = (box) => (fromRight ? -box.right : box.left);
    let lastEnd = -Infinity;
    for (const chord of row.querySelectorAll('[data-testid="chart-chord"]')) {
      const box = inked(chord);
      if (startOf(box) - lastEnd < 2) faults.push(`touches the chord before: ${chord.textContent}`);
      lastEnd = startOf(box) + box.width;
      const lyric = chord.parentElement.querySelector('[data-testid="chart-lyric"]');
      const under = lyric && inked(lyric);
      if (under && (Math.abs(startOf(under) - startOf(box)) > 2 || under.top <= box.top)) {
        faults.push(`not above its syllable: ${chord.textContent}`);
      }
    }
  }
  return faults;
}

export const faultsDrawn = (page) => chart(page).evaluate(drawingFaults);

/** Moves fingers over the screen, each from one [x, y] to another. */
export async function touch(page, ...fingers) {
  await expect(page.getByTestId("tap-guard")).toBeHidden();
  const session = await page.context().newCDPSession(page);
  const at = (share) =>
    fingers.map(([[x0, y0], [x1, y1]], id) => ({
      id,
      x: x0 + (x1 - x0) * share,
      y: y0 + (y1 - y0) * share,
    }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (let step = 1; step <= 10; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: at(step / 10),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Resizes the window, and waits until the stage has followed. */
export async function turnScreen(page, width, height) {
  await page.setViewportSize({ width, height });
  await expect(chart(page)).toHaveJSProperty("clientWidth", width);
}
