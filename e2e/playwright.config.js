import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: ".",
  outputDir: process.env.LUMBER_E2E_OUTPUT ?? "../test-results",
  // The model, the server and the browser share the machine, which may have two cores.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // A tap can race the page on a busy machine. A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
});
