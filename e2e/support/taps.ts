import { expect } from "./app";

/** Waits until nothing covers a control and it has stopped moving. Returns its middle. */
export async function middleOf(control, timeout = 15_000) {
  await expect(control.page().getByTestId("tap-guard")).toBeHidden();
  await control.click({ trial: true, timeout });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Taps one spot twice with a finger, `gap` milliseconds apart, whatever is there by then. The test
 * needs `hasTouch`. No event waits for the page, just as a real finger does not.
 */
export async function doubleTapAt(page, spot, gap) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const tap = () => Promise.all([send("touchStart", [spot]), send("touchEnd", [])]);
  const first = tap();
  await new Promise((resume) => setTimeout(resume, gap));
  await Promise.all([first, tap()]);
  await session.detach();
  await expect(page.getByTestId("tap-guard")).toBeHidden();
}

export async function doubleTap(control, gap = 200) {
  await doubleTapAt(control.page(), await middleOf(control), gap);
}
