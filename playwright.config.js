import { defineConfig } from "@playwright/test";
import { buildLaunchOptions } from "./test/support/browser.js";

export default defineConfig({
  testDir: "test/e2e",
  timeout: 120000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  use: {
    launchOptions: buildLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // Differs from the restaurants' zone, so that a screen which uses the device's zone fails.
    timezoneId: "America/Los_Angeles",
    serviceWorkers: "block",
    actionTimeout: 20000,
    screenshot: "only-on-failure",
  },
});
