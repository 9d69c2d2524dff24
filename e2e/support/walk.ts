import { LANGUAGES } from "../../src/lib/model/settings";
import { expect, test, wordsIn } from "./app";

/** Runs in the page. Lists text that is clipped, off the screen, split mid-word or over other text. */
function findMisfits() {
  const scope = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  const faults = [];
  const drawn = [];
  const rectsOf = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  };
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.data.trimEnd();
    const element = node.parentElement;
    if (!text || !element.checkVisibility({ opacityProperty: true })) continue;
    if (element.closest('textarea, [data-testid="chart"], [data-testid="user-text"]')) continue;
    if (element.parentElement.closest('[aria-hidden="true"]')) continue;
    // Word by word, since a space at the end of a wrapped line may hang past the edge.
    const rects = [...text.matchAll(/\S+/g)].flatMap(({ index, 0: word }) =>
      rectsOf(node, index, index + word.length),
    );
    let layer = null;
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      const clipsDown = !layer && style.overflowY === "hidden";
      if (/auto|scroll/.test(style.overflowY) || box.role === "alert") layer ??= box;
      const outside = (rect) =>
        rect.left < edge.left - 1 ||
        rect.right > edge.right + 1 ||
        (clipsDown && rect.top + rect.height * 0.75 > edge.bottom);
      if (edge.width > 0 && rects.some(outside)) faults.push(`cut off: ${text}`);
    }
    for (const word of text.matchAll(/[\p{Script=Latin}]{2,}/gu)) {
      const parts = rectsOf(node, word.index, word.index + word[0].length);
      if (parts.at(-1)?.top > parts[0]?.top + 4) faults.push(`split mid-word: ${word[0]}`);
    }
    drawn.push(...rects.map((rect) => ({ rect, text, element, layer })));
  }
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 2;
  for (const [index, a] of drawn.entries()) {
    for (const b of drawn.slice(index + 1)) {
      const apart = a.element === b.element || a.layer !== b.layer;
      if (!apart && overlap(a.rect, b.rect)) faults.push(`overlaps: ${a.text} / ${b.text}`);
    }
  }
  return [...new Set(faults)];
}

/** Runs in the page. A browser has no system text size, so each text's own size is multiplied. */
function scaleText(factor) {
  for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
    if (element.closest('[data-testid="chart"], [data-testid="fixed-size"]')) continue;
    if (factor === 1) {
      if (element.unscaled) Object.assign(element.style, element.unscaled);
      continue;
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    // Page titles grow by 15% at most.
    const growth = fontSize === "34px" ? 1.15 : factor;
    element.unscaled = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    element.style.fontSize = `${parseFloat(fontSize) * growth}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * growth}px`;
  }
}

/** Changes the phone's language, and waits until the app has followed it. */
async function speak(page, language) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, "language", { value, configurable: true });
    Object.defineProperty(navigator, "languages", { value: [value], configurable: true });
    dispatchEvent(new Event("languagechange"));
  }, language);
  await page.waitForFunction((value) => document.documentElement.lang === value, language);
  await page.evaluate(() => new Promise(requestAnimationFrame).then(() => document.fonts.ready));
}

/**
 * Declares a test at 320 px. `steps` gets `{ page, t, look }` in English, and calls `look("name")`
 * on each screen or sheet. That shows it in every language, and fails on text that does not fit at
 * the usual size or at 130%. Text that the user wrote may be shortened, under the testID
 * `user-text`. With WALK_SHOTS set to a folder, each look also saves its pictures there.
 */
export function walk(title, steps) {
  test.use({ viewport: { width: 320, height: 640 } });
  test(`${title} fits in every language`, async ({ page }) => {
    test.slow();
    const expectFit = (message) =>
      expect.soft.poll(() => page.evaluate(findMisfits), { message }).toEqual([]);
    async function look(name) {
      for (const language of LANGUAGES.toReversed()) {
        await speak(page, language);
        await expectFit(`${name} in ${language}`);
        const folder = process.env.WALK_SHOTS;
        if (folder) await page.screenshot({ path: `${folder}/${name}.${language}.png` });
        await page.evaluate(scaleText, 1.3);
        await expectFit(`${name} in ${language} at 130%`);
        await page.evaluate(scaleText, 1);
      }
    }
    await steps({ page, t: wordsIn("en"), look });
  });
}
