import { expect } from "@playwright/test";

export const setAirplaneMode = (page, on) => page.context().setOffline(on);

/** Waits until the page would open without a connection. */
export const untilPageIsKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Waits until the page has stored the analyser, whose manifest it stores last. */
export async function untilAnalyserIsKept(page) {
  async function countManifests() {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("lumber-documents"));
    return resultOf(database.transaction("files").objectStore("files").count("analyser/manifest.json"));
  }
  await expect.poll(() => page.evaluate(countManifests), { timeout: 120_000 }).toBe(1);
}

/**
 * The server gets the next change whose path ends in `ending`, but its reply never arrives. With `losesSignal`, nothing
 * else gets through either until `regainSignal`. Playwright cannot forward a file from a blob, so the page does this.
 */
export function loseNextReply(page, ending, { losesSignal = false } = {}) {
  const install = ([pathEnding, staysDown]) => {
    const realFetch = window.fetch;
    const silence = () => Promise.reject(new TypeError("Failed to fetch"));
    window.fetch = async (url, options) => {
      if ((options?.method ?? "GET") === "GET" || !url.endsWith(pathEnding)) return realFetch(url, options);
      window.fetch = staysDown ? silence : realFetch;
      await realFetch(url, options);
      return silence();
    };
    window.regainSignal = () => (window.fetch = realFetch);
  };
  return page.evaluate(install, [ending, losesSignal]);
}

export const regainSignal = (page) => page.evaluate(() => void window.regainSignal());
