import { test as base, expect } from "@playwright/test";
import { createInstance } from "i18next";
import { TRANSLATIONS } from "../../src/locales";

export { expect };

/** Every test starts on the Songs tab of a fresh install, and fails on an uncaught error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await page.goto("/");
    await page.getByRole("tablist").waitFor();
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** The app's own `t` for a language, to find controls by their words. */
export function wordsIn(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

/** Opens the tab of that place in the bar, whatever the language. */
export const openTab = (page, name) =>
  page.getByRole("tab").nth(["Songs", "Setlists", "Settings"].indexOf(name)).click();

/** The topmost sheet, once it has stopped moving. */
export async function openSheet(page) {
  const sheet = page.getByRole("dialog").last();
  const heading = sheet.getByRole("heading").first();
  await expect(heading).toBeInViewport();
  await heading.hover();
  return sheet;
}
