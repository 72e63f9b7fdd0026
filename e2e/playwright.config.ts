import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumPath, launchOptions } from "./support/chromium";

if (!chromiumPath) {
  console.error("Skipped the browser tests: they need chromium on the PATH, or CHROMIUM_PATH.");
  process.exit(process.env.REQUIRE_ALL_SUITES ? 1 : 0);
}

export default defineConfig({
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
