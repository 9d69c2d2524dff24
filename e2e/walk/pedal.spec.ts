import { openSheet, openTab } from "../support/app";
import { walk } from "../support/walk";

walk("the pedal screen", async ({ page, t, look }) => {
  await openTab(page, "Settings");
  await page.getByRole("button", { name: t("settings.pedal") }).click();
  await page.getByRole("status").waitFor();
  await look("pedal");
  await page.getByRole("button", { name: t("pedal.action.scroll") }).click();
  await openSheet(page);
  await look("pedal-assign");
  await page.keyboard.press("Backspace");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await look("pedal-pressed");
});
