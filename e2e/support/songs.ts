import { button, expect, openSheet, wordsIn } from "./app";

const ENGLISH = wordsIn("en");

/** Picks files, each `{ name, text }`, in the real picker. Returns the open summary. */
export async function pickSongs(page, files, t = ENGLISH) {
  const picker = page.waitForEvent("filechooser");
  await button(page, t("songs.import")).click();
  await (
    await picker
  ).setFiles(
    files.map(({ name, text }) => ({ name, mimeType: "text/plain", buffer: Buffer.from(text) })),
  );
  await page.getByRole("dialog").waitFor({ timeout: 60_000 });
  return openSheet(page);
}

/** Imports files from the Songs tab, and closes the summary. Pass `t` in another language. */
export async function importSongs(page, files, t = ENGLISH) {
  const summary = await pickSongs(page, files, t);
  await button(summary, t("common.done")).click();
  await expect(summary).toBeHidden();
}

/** Files for songs titled "Song 1", "Song 2" and so on. */
export function numberedSongs(count, first = 1) {
  return Array.from({ length: count }, (_, index) => ({
    name: `song-${first + index}.cho`,
    text: `{title: Song ${first + index}}\n{key: G}\n[G]Hello [D]world`,
  }));
}

export const songRows = (page) => page.getByTestId("song-row");

/** The row to tap, or to hold, in the Songs list. */
export const songRow = (page, title) =>
  songRows(page).filter({ has: page.getByText(title, { exact: true }) });

export async function openSongMenu(page, title, t = ENGLISH) {
  await button(songRow(page, title).locator(".."), t("songs.more")).click();
  return openSheet(page);
}

export async function editSong(page, title, t = ENGLISH) {
  await button(await openSongMenu(page, title, t), t("songs.edit")).click();
}

/** Restarts the app as one that has bought Pro. */
export async function restartWithPro(page) {
  await page.evaluate(() => {
    const lastCheckedAt = new Date().toISOString();
    const record = { status: "lifetime", isPro: true, productId: "lifetime", expiresAt: null };
    localStorage.setItem("entitlement", JSON.stringify({ ...record, lastCheckedAt }));
  });
  await page.reload();
}
