/** What a phone's browser does to a page. Stand-ins play the parts that a desktop browser lacks. */
import { button, expect, openSheet, openTab, test } from "./support/app";
import { field, makeSetlist, openEntry } from "./support/setlists";
import { importSongs, numberedSongs, openSongMenu, songRows } from "./support/songs";
import {
  chart,
  chords,
  closeStage,
  header,
  stageWith,
  toolbar,
  touch,
  verses,
} from "./support/stage";

test.use({ hasTouch: true, isMobile: true });

test("the screen stays awake on stage, and no gesture of the browser's disturbs it", async ({
  page,
}) => {
  const locks = await page.evaluateHandle(() => {
    const granted = [];
    navigator.wakeLock.request = async () => {
      const lock = { released: false, release: async () => (lock.released = true) };
      granted.push(lock);
      return lock;
    };
    return granted;
  });
  const held = () => locks.evaluate((all) => all.filter(({ released }) => !released).length);
  await stageWith(page, verses(12));
  await expect.poll(held).toBe(1);
  // A browser lets go of the lock during a visit to another app.
  await locks.evaluate(([lock]) => lock.release());
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect.poll(held).toBe(1);

  await chart(page).getByTestId("chart-lyric").first().dblclick();
  await header(page).getByText("Lanterns").dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe("");
  await expect(page.locator("html")).toHaveCSS("overscroll-behavior", "none");
  await expect(header(page)).toHaveCSS("touch-action", "manipulation");

  async function swipeBack() {
    await page.evaluate(async () => {
      history.back();
      await new Promise((moved) => addEventListener("popstate", moved, { once: true }));
    });
    await page.waitForFunction(() => history.state);
  }
  await swipeBack();
  await button(toolbar(page), "More").click();
  const menu = await openSheet(page);
  await swipeBack();
  await expect(menu).toBeHidden();
  await swipeBack();
  await expect(chords(page).first()).toBeVisible();
  expect(await held()).toBe(1);

  await closeStage(page);
  await expect.poll(held).toBe(0);
  await button(page, "New song").click();
  await expect(songRows(page)).toBeHidden();
  await swipeBack();
  await expect(songRows(page)).toBeVisible();
});

test("a finger that starts on a row scrolls the list", async ({ page }) => {
  await importSongs(page, numberedSongs(18));
  await touch(page, [
    [200, 600],
    [200, 300],
  ]);
  await expect(songRows(page).first()).not.toBeInViewport();
});

test("a song goes to the share sheet where that takes the file, and is downloaded elsewhere", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(1));
  const downloads = [];
  page.on("download", (download) => downloads.push(download.suggestedFilename()));
  async function send(refusal) {
    const sheet = await page.evaluateHandle(
      (name) => ({
        offered: new Promise((offer) => {
          navigator.canShare = () => true;
          navigator.share = async ({ files }) => {
            offer(files[0].name);
            if (name) throw new DOMException("", name);
          };
        }),
      }),
      refusal,
    );
    await (await openSongMenu(page, "Song 1")).getByRole("button", { name: /^Send/ }).click();
    expect(await sheet.evaluate(({ offered }) => offered)).toBe("Song 1.cho");
  }
  await send(null);
  await send("AbortError");
  await send("NotAllowedError");
  await expect.poll(() => downloads).toEqual(["Song 1.cho"]);
});

test("a keyboard that is laid over the page, as Safari's is, hides no field", async ({ page }) => {
  const ABOVE_KEYBOARD = 400;
  const leaveVisible = (height) =>
    page.evaluate((value) => {
      Object.defineProperty(visualViewport, "height", { value, configurable: true });
      visualViewport.dispatchEvent(new Event("resize"));
    }, height);
  async function typeIn(box) {
    await box.click();
    await leaveVisible(ABOVE_KEYBOARD);
    const bottom = () => box.evaluate((element) => element.getBoundingClientRect().bottom);
    await expect.poll(bottom).toBeLessThanOrEqual(ABOVE_KEYBOARD + 1);
    await expect(box).toBeInViewport({ ratio: 0.95 });
    await leaveVisible(page.viewportSize().height);
  }
  await importSongs(page, numberedSongs(1));
  await button(page, "New song").click();
  await typeIn(field(page, "Artist"));
  await typeIn(page.locator("textarea"));
  await page.reload();
  await makeSetlist(page, { songs: ["Song 1"] });
  await (await openEntry(page, 0)).getByRole("button", { name: /note/i }).click();
  await typeIn((await openSheet(page)).getByRole("textbox").last());
});

test("Settings says how to install, and warns once there are songs that the browser may clear", async ({
  page,
}) => {
  const browser = await page.evaluateHandle(() => {
    const state = { asked: 0, installed: false };
    navigator.storage.persist = async () => ++state.asked && state.installed;
    return state;
  });
  const warning = page.getByText("This browser may clear your songs");
  await openTab(page, "Settings");
  await expect(page.getByText("In the browser’s menu, choose “Install”")).toBeVisible();
  await openTab(page, "Songs");
  expect(await browser.evaluate(({ asked }) => asked)).toBe(0);
  await importSongs(page, numberedSongs(2));
  await expect(page.getByTestId("risk-dot")).toBeVisible();
  await openTab(page, "Settings");
  await expect(warning).toBeVisible();
  await Promise.all([page.waitForEvent("download"), button(page, "Save a backup").click()]);
  await expect(page.getByTestId("risk-dot")).toBeHidden();

  await browser.evaluate((state) => {
    async function prompt() {
      state.installed = true;
      dispatchEvent(new Event("appinstalled"));
    }
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await button(page, "Install").click();
  await expect(page.getByText("Install the app")).toBeHidden();
  await expect(warning).toBeHidden();
});
