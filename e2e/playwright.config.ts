import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { defineConfig } from "@playwright/test";

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("No chromium on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  outputDir: ".output/results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A Metro development bundle is too heavy for parallel browsers.
  workers: process.env.E2E_APP_URL ? 1 : Math.max(2, availableParallelism() - 1),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    // Differs from the tenant's zone, so a time shown in the device's zone fails a test.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "stories", testDir: "tests" },
    { name: "benchmark", testDir: "suites", testMatch: "benchmark.spec.ts" },
    { name: "demo", testDir: "suites", testMatch: "demo.setup.ts" },
    {
      name: "accessibility",
      testDir: "suites",
      testMatch: "accessibility.spec.ts",
      dependencies: ["demo"],
    },
    {
      name: "screenshots",
      testDir: "suites",
      testMatch: "screenshots.spec.ts",
      dependencies: ["demo"],
    },
  ],
});
