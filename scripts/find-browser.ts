import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "@playwright/test";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const USUAL_PLACES = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

function installedBrowser(): string | undefined {
  const folders: string[] = (process.env.PATH ?? "").split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  return [process.env.CHROME_PATH ?? "", ...onPath, ...USUAL_PLACES].find(existsSync);
}

/** The path of Chrome or Chromium. With neither on the machine, Playwright's own is installed. */
export function findBrowser(): string {
  const installed = installedBrowser();
  if (installed) return installed;
  if (!existsSync(chromium.executablePath())) {
    const playwright = require.resolve("@playwright/test/cli");
    execFileSync(process.execPath, [playwright, "install", "chromium"], { stdio: "inherit" });
  }
  return chromium.executablePath();
}
