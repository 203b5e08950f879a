import { defineConfig } from "@playwright/test";

// Node 20 has a WebSocket client only with this flag. Workers inherit it.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ""} --experimental-websocket`;

// These tests call the API alone, so they start neither the app nor a browser.
export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  outputDir: "../.output/reliability",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 60_000 },
  reporter: "list",
});
