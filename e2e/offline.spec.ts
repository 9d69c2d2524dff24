/** The web app with its service worker, served from a folder of a static host. */
import { test as base } from "@playwright/test";
import { button, expect, openTab } from "./support/app";
import { startHost } from "./support/host";
import { pdfPrintedBy } from "./support/pdf";
import { makeSetlist } from "./support/setlists";
import { importSongs, numberedSongs, songRows } from "./support/songs";
import { chords, closeStage, header, openOnStage, pressPedal } from "./support/stage";

const test = base.extend({
  serviceWorkers: "allow",
  host: async ({ context }, run) => {
    const errors = [];
    context.on("weberror", (thrown) => errors.push(thrown.error().message));
    const host = await startHost();
    await run(host);
    host.stop();
    expect(errors).toEqual([]);
  },
});

async function visit(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}

async function loseNetwork(page, host) {
  host.reachable = false;
  await page.context().setOffline(true);
}

async function publishUpdate(page, host) {
  host.updated = true;
  const worker = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await page.evaluate(() => dispatchEvent(new Event("online")));
  await page.waitForFunction((registration) => registration.waiting, worker);
}

const japaneseFonts = (host) => new Set(host.requests.filter((path) => path.endsWith(".ttf")));

test("after one visit to a sub-path, it starts, imports, plays and prints with no network", async ({
  page,
  host,
}) => {
  await visit(page, host.url);
  const session = await page.context().newCDPSession(page);
  const { manifest, errors } = await session.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ startUrl: host.url, scope: host.url, display: "kFullscreen" });
  for (const { url } of manifest.icons) expect(await page.request.get(url)).toBeOK();
  expect(host.requests.filter((path) => !path.startsWith(host.folder))).toEqual([]);

  await loseNetwork(page, host);
  await page.goto(`${host.url}?from=chat`);
  await importSongs(page, [...numberedSongs(1), { name: "Rain.cho", text: "[Am]雨" }]);
  await makeSetlist(page, { songs: ["Song 1", "Rain"] });
  await button(page, "Play").click();
  await page.getByTestId("transpose-up").click();
  await expect(chords(page)).toHaveText(["A♭", "E♭"]);
  await closeStage(page);
  await button(page, "Export PDF").click();
  const pdf = await pdfPrintedBy(page, () => button(page, "Buy").click());
  expect(pdf.sections).toBe(2);
  expect(pdf.pages[0].lines).toContain("A♭ E♭");
  await button(page, "Back").click();
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByText("Startet auch ohne Netz.")).toBeVisible();
});

test("the Japanese fonts are kept once a song needs them, opened or not, and not before", async ({
  page,
  host,
}) => {
  // Some hosts serve a folder's page with no slash at the end.
  await visit(page, host.url.slice(0, -1));
  await importSongs(page, numberedSongs(1));
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "日本語" }).hover();
  await page.evaluate(() => document.fonts.ready);
  expect(japaneseFonts(host).size).toBe(0);

  await openTab(page, "Songs");
  await importSongs(page, [{ name: "Rain.cho", text: "{c: サビ}\n[Am]雨の<b>朝</b>" }]);
  const kept = async () => (await (await caches.open("songbook-japanese-fonts")).keys()).length;
  await expect.poll(() => page.evaluate(kept)).toBe(2);
  await loseNetwork(page, host);
  await page.reload();
  await openOnStage(page, "Rain");
  const loaded = () =>
    [...document.fonts].filter((font) => /Noto/.test(font.family) && font.status === "loaded")
      .length;
  await expect.poll(() => page.evaluate(loaded)).toBe(2);
});

test("an update that arrives during a set waits until the set is over and the app starts again", async ({
  page,
  host,
}) => {
  await visit(page, host.url);
  await importSongs(page, numberedSongs(3));
  await makeSetlist(page, { songs: ["Song 1", "Song 2", "Song 3"] });
  await button(page, "Play").click();
  await publishUpdate(page, host);
  await pressPedal(page);
  await expect(header(page)).toContainText("Song 2");

  await page.reload();
  await page.getByRole("dialog").waitFor();
  await pressPedal(page);
  await expect(header(page)).toContainText("Song 2");
  await expect(page).toHaveTitle("Chord Chart Songbook");

  await closeStage(page);
  await button(page, "Back").click();
  await page.reload({ waitUntil: "commit" });
  await expect(page).toHaveTitle("Updated Chord Chart Songbook");
  await expect(songRows(page)).toHaveCount(3);
});
