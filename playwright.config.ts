import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findBrowser } from "./scripts/find-browser";

const port = Number(process.env.E2E_PORT ?? 4100);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    serviceWorkers: "block",
    actionTimeout: 15_000,
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: { command: `npx sirv dist --single --dev --quiet --port ${port}`, port },
});
