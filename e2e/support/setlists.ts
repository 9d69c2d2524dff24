import { button, expect, openSheet, openTab, wordsIn } from "./app";

const ENGLISH = wordsIn("en");

export const entryRows = (page) => page.getByTestId("setlist-entry");
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });

export async function closeSheet(sheet, t = ENGLISH) {
  await button(sheet, t("common.dismiss")).click();
  await expect(sheet).toBeHidden();
}

/**
 * Makes a setlist of songs that are already in the songbook, given by title in running order, and
 * stays on its screen. `date` is typed as it stands. Pass `t` in another language.
 */
export async function makeSetlist(page, { name = "Friday", venue, date, songs }, t = ENGLISH) {
  await openTab(page, "Setlists");
  await button(page, t("setlists.new")).click();
  await field(page, t("setlists.name")).fill(name);
  if (venue) await field(page, t("setlists.venue")).fill(venue);
  if (date) await field(page, t("setlists.date")).fill(date);
  if (songs.length > 0) await addSongs(page, songs, t);
}

export async function addSongs(page, songs, t = ENGLISH) {
  await button(page, t("setlists.addSongs")).click();
  const picker = await openSheet(page);
  for (const title of songs) {
    await field(picker, t("songs.search")).fill(title);
    await picker.getByText(title, { exact: true }).click();
  }
  await button(picker, t("common.done")).click();
  await expect(picker).toBeHidden();
}

/** Turns the heading back into the fields for name, venue and date. */
export const unfoldHeading = (page) => page.getByTestId("setlist-heading").click();

/** Adds a break at the end of the running order. */
export async function addBreak(page, { name, minutes } = {}, t = ENGLISH) {
  await button(page, t("setlists.break.add")).click();
  if (!name) return;
  await page.getByTestId("setlist-break").last().getByRole("button").first().click();
  const sheet = await openSheet(page);
  await field(sheet, t("setlists.break.name")).fill(name);
  await field(sheet, t("setlists.break.length")).fill(String(minutes ?? ""));
  await closeSheet(sheet, t);
}

/** Chooses an item behind the setlist's ⋯ button. */
export async function chooseForSetlist(page, item, t = ENGLISH) {
  await button(page, t("common.more")).click();
  await button(await openSheet(page), item).click();
}

/** Opens a setlist from any tab. */
export async function openSetlist(page, name) {
  await openTab(page, "Setlists");
  await page.getByText(name, { exact: true }).click();
}

/** Opens the sheet of the entry at `index`, counted from 0. */
export async function openEntry(page, index) {
  await entryRows(page).nth(index).getByRole("button").nth(1).click();
  return openSheet(page);
}

/** Picks the key that an entry sounds in, by its name on the screen, and raises its capo. */
export async function overrideEntry(page, index, { key, capoUp = 0 }, t = ENGLISH) {
  const sheet = await openEntry(page, index);
  if (key) await sheet.getByRole("radio", { name: key, exact: true }).click();
  for (let fret = 0; fret < capoUp; fret++) await button(sheet, t("stage.capo.up")).click();
  await closeSheet(sheet, t);
}

/** Taps a control that shares text, with a stand-in for the system's share sheet. Returns the text. */
export async function textSharedBy(control) {
  const sheet = await control.page().evaluateHandle(() => ({
    text: new Promise((resolve) => {
      navigator.share = async ({ text }) => resolve(text);
    }),
  }));
  await control.click();
  return sheet.evaluate(({ text }) => text);
}

export const sharedOrder = (page, t = ENGLISH) =>
  textSharedBy(button(page, t("setlists.shareText")));
