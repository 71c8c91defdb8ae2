import { test as base, expect } from "@playwright/test";
import { launchBrowser, openPhone } from "./phone.js";
import { startStack } from "./stack.js";
import { newTeam } from "./team.js";

export { expect };

// Playwright reads a fixture's needs from its first parameter, which must be a pattern even when there are none.
/* eslint-disable no-empty-pattern */
export const test = base.extend({
  /** A file of tests changes the server with `test.use({stackSettings})`; see startStack. */
  stackSettings: [{}, { scope: "worker", option: true }],

  server: [
    async ({ stackSettings }, use) => {
      const stack = await startStack(stackSettings);
      await use(stack);
      await stack.close();
    },
    { scope: "worker" },
  ],

  browser: [
    async ({}, use) => {
      const browser = await launchBrowser();
      await use(browser);
      await browser.close();
    },
    { scope: "worker" },
  ],

  team: async ({ server }, use) => use(await newTeam(server.url)),

  /** `openApp(client, options)` as in openPhone, with `url` as a further option. An uncaught error fails the test. */
  openApp: async ({ browser, server }, use, testInfo) => {
    const pages = [];
    const errors = [];
    await use((client, { url = server.url, onPage, ...options } = {}) => {
      const watch = (page) => {
        pages.push(page);
        page.on("pageerror", (error) => errors.push(error.stack || String(error)));
        return onPage?.(page);
      };
      return openPhone(browser, url, client, { ...options, onPage: watch });
    });
    for (const [index, page] of pages.entries()) {
      const failed = testInfo.status !== testInfo.expectedStatus && !page.isClosed();
      if (failed) await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});
