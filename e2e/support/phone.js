import { execFileSync } from "node:child_process";
import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { BUNDLE_PHOTO } from "./team.js";

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 430, height: 932 };

/** A name that leads to loopback but that the browser does not trust, like a server on the yard's network. */
export const PLAIN_HTTP_HOST = "yard.test";

const chromiumPath = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync("sh", ["-c", "command -v chromium || command -v chromium-browser"], { encoding: "utf8" }).trim();

/** Starts the Chromium on PATH, with a camera that looks at the sample bundle. */
export async function launchBrowser() {
  const folder = mkdtempSync(join(tmpdir(), "lumber-camera-"));
  const film = join(folder, "bundle.mjpeg");
  copyFileSync(BUNDLE_PHOTO, film);
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: [
      "--disable-quic",
      "--no-proxy-server",
      `--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${film}`,
    ],
  });
  browser.on("disconnected", () => rmSync(folder, { recursive: true, force: true }));
  return browser;
}

function signedInStorage(url, { token, user }) {
  const session = { name: "session", value: JSON.stringify({ state: { token, user }, version: 1 }) };
  return { cookies: [], origins: [{ origin: url, localStorage: [session] }] };
}

function withholdAnalyser() {
  const realFetch = window.fetch;
  window.fetch = async (url, options) =>
    String(url).includes("/analyser/") ? new Response(null, { status: 404 }) : realFetch(url, options);
}

/**
 * Opens the app on a touch phone of its own, signed in as `client` unless that is null. `screen` and `id` open a bundle;
 * `onPage` sees the page before it loads. Unless it `canAnalyse`, the phone never gets the analyser, and leaves every
 * photo to the server. The other options are those of a Playwright context.
 */
export async function openPhone(browser, url, client, { screen, id, onPage, canAnalyse = false, ...options } = {}) {
  const context = await browser.newContext({
    viewport: SMALL_PHONE,
    deviceScaleFactor: 1,
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    permissions: url.includes(PLAIN_HTTP_HOST) ? [] : ["camera"],
    storageState: client ? signedInStorage(url, client) : undefined,
    ...options,
  });
  context.setDefaultTimeout(30_000);
  if (!canAnalyse) await context.addInitScript(withholdAnalyser);
  const page = await context.newPage();
  await onPage?.(page);
  await page.goto(screen ? `${url}/?${new URLSearchParams({ screen, id })}` : url);
  return page;
}
