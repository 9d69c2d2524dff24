import { button, expect, openSheet, openTab, test } from "./support/app";
import { pdfPrintedBy } from "./support/pdf";
import { closeSheet, makeSetlist } from "./support/setlists";
import { importSongs, numberedSongs, songRow } from "./support/songs";

const UNAVAILABLE = "Store unavailable, try again";

async function openPaywall(page) {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: /^(Get Pro|See plans)$/ }).click();
}

async function buy(page, plan) {
  await openPaywall(page);
  await page.getByRole("radio", { name: plan }).click();
  await button(page, "Buy").click();
  await expect(page.getByRole("tablist")).toBeVisible();
}

async function openTestStore(page) {
  await button(page, "Test store").click();
  return openSheet(page);
}

async function setStore(page, mode) {
  const sheet = await openTestStore(page);
  await sheet.getByRole("radio", { name: mode, exact: true }).click();
  await closeSheet(sheet);
}

test("acceptance 8: Export PDF opens the Paywall, and a purchase carries on to the PDF", async ({
  page,
}) => {
  await importSongs(page, numberedSongs(3));
  await makeSetlist(page, { songs: ["Song 2", "Song 3", "Song 1"] });
  await button(page, "Export PDF").click();
  await expect(page.getByRole("radio")).toHaveText([/^Yearly7-day free trial/, /^Lifetime\$/]);
  await button(page, "Back").click();
  await button(page, "Export PDF").click();
  await expect(page.locator("iframe")).toHaveCount(0);

  const { sections, pages } = await pdfPrintedBy(page, () => button(page, "Buy").click());
  expect(sections).toBe(3);
  expect(pages.map(({ lines }) => lines[1])).toEqual(["1. Song 2", "2. Song 3", "3. Song 1"]);
  await expect(button(page, "Export PDF")).toBeEnabled();
});

test("acceptance 12: after a reinstall, Restore brings Pro back and hides the counter", async ({
  page,
  browser,
  baseURL,
}) => {
  await buy(page, "Lifetime");
  const account = await page.evaluate(() => localStorage.getItem("testStore"));

  const origins = [{ origin: baseURL, localStorage: [{ name: "testStore", value: account }] }];
  const reinstalled = await browser.newPage({ storageState: { cookies: [], origins } });
  await reinstalled.goto("/");
  await importSongs(reinstalled, numberedSongs(1));
  await expect(reinstalled.getByText("1 / 20")).toBeVisible();
  await openTab(reinstalled, "Settings");
  await button(reinstalled, "Restore purchases").click();
  await expect(reinstalled.getByText("Lifetime purchase")).toBeVisible();
  await openTab(reinstalled, "Songs");
  await expect(songRow(reinstalled, "Song 1")).toBeVisible();
  await expect(reinstalled.getByText("/ 20")).toBeHidden();
  await reinstalled.close();
});

test("a cancel, an empty account and a store that is down all leave the user on the Paywall, free", async ({
  page,
}) => {
  await openPaywall(page);
  await button(page, "Restore").click();
  await expect(page.getByRole("alert")).toHaveText("No purchase was found on this store account.");
  await setStore(page, "Cancelled");
  await button(page, "Buy").click();
  await expect(button(page, "Buy")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await setStore(page, "Unavailable");
  for (const control of ["Buy", "Restore"]) {
    await button(page, control).click();
    await expect(page.getByRole("alert")).toHaveText(UNAVAILABLE);
  }
  await button(page, "Back").click();
  await expect(page.getByText("Free version", { exact: true })).toBeVisible();

  await openPaywall(page);
  await expect(page.getByRole("alert")).toHaveText(UNAVAILABLE);
  await setStore(page, "Working");
  await button(page, "Buy").click();
  await expect(page.getByText(/^Free trial until/)).toBeVisible();
});

test("a slow store gives up with the message, and blocks nothing meanwhile", async ({ page }) => {
  await page.clock.install();
  await importSongs(page, numberedSongs(1));
  await openPaywall(page);
  await setStore(page, "Slow");
  await button(page, "Buy").click();
  await page.clock.fastForward(5000);
  await expect(page.getByRole("alert")).toHaveText(UNAVAILABLE);
  await button(page, "Buy").click();
  await button(page, "Back").click();
  await openTab(page, "Songs");
  await songRow(page, "Song 1").click();
  await expect(page.getByTestId("chart-chord")).toHaveText(["G", "D"]);
});

test("a double tap on Buy goes back one screen only", async ({ page }) => {
  await importSongs(page, numberedSongs(1));
  await makeSetlist(page, { songs: ["Song 1"] });
  await button(page, "Export PDF").click();
  await expect(button(page, "Buy")).toBeEnabled();
  await pdfPrintedBy(page, () =>
    button(page, "Buy").evaluate((control) => [control.click(), control.click()]),
  );
  await expect(button(page, "Play")).toBeVisible();
});

test("a trial that ends mid-song leaves the stage alone, and then blocks only new songs", async ({
  page,
}) => {
  await page.clock.install();
  await buy(page, "Yearly");
  await openTab(page, "Songs");
  await importSongs(page, numberedSongs(21));
  await songRow(page, "Song 1").click();
  await page.clock.fastForward(8 * 24 * 3600 * 1000);
  await page.getByTestId("transpose-up").click();
  await expect(page.getByTestId("chart-chord")).toHaveText(["A♭", "E♭"]);
  await button(page, "Close").click();
  await expect(page.getByText("21 / 20")).toBeVisible();

  await openTab(page, "Settings");
  await expect(page.getByText("Pro has expired")).toBeVisible();
  const download = page.waitForEvent("download");
  await button(page, "Export all songs as ChordPro").click();
  await download;
  await openTab(page, "Songs");
  await button(page, "New song").click();
  await expect(page.getByRole("radio", { name: "Yearly" })).toHaveText("Yearly$14.99 a year");
});

test("Restore brings back a forgotten or damaged record, and says when a plan has ended", async ({
  page,
}) => {
  await buy(page, "Yearly");
  await openPaywall(page);
  await button(await openTestStore(page), "Forget Pro, as after a reinstall").click();
  await button(page, "Restore").click();
  await expect(page.getByText(/^Free trial until/)).toBeVisible();
  await openPaywall(page);
  await button(await openTestStore(page), "Let the trial or year run out").click();
  await button(page, "Restore").click();
  await expect(page.getByRole("alert")).toHaveText(
    "The yearly plan on this store account has ended.",
  );

  await button(page, "Back").click();
  await buy(page, "Lifetime");
  await page.evaluate(() => localStorage.setItem("entitlement", '{"isPro":tr'));
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("use Restore purchases");
  await openTab(page, "Settings");
  await button(page, "Restore purchases").click();
  await expect(page.getByText("Lifetime purchase")).toBeVisible();
});
