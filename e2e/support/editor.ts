import { expect } from "./app";

export const storedDrafts = (page) => page.evaluate(() => localStorage.getItem("editorDrafts"));

/** Restarts the app without leaving the editor, once the stored draft holds the words typed. */
export async function killWithDraft(page, words) {
  await expect.poll(() => storedDrafts(page)).toContain(words);
  await page.reload();
}

export async function copyToClipboard(page, text) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
}

/** A song whose sections each have a word of their own: Alpha, Refrain, Beta and Middle. */
export const SECTIONED_SONG = `{key: G}
{subtitle: A slow waltz}
{copyright: 1998 Gull Music}
Verse 1:
[G]Alpha lanterns on the [C]water

Chorus:
[D]Refrain and row it [G]home

Verse 2:
[G]Beta morning on the [C]harbour

Bridge:
[Em]Middle of the [D]bay`;
