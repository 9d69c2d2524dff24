import { expect } from "./app";

/** Restarts the app under a clock that the test can stop and move. */
export async function restartWithClock(page) {
  await page.clock.install();
  await page.reload();
}

/** From here on, time passes and frames come only with `advance`. */
export async function stopClock(page) {
  await expect(page.getByTestId("tap-guard")).toBeHidden();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
}

/** A few frames, a leap, and a few more. */
export async function advance(page, ms) {
  await page.clock.runFor(50);
  await page.clock.fastForward(ms - 100);
  await page.clock.runFor(50);
}
