// Chromium is made to behave as other browsers do, by their documentation and bug reports.
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "./support/fixtures.js";
import { startStack } from "./support/stack.js";
import { button, describePhoto, emptyHome, tap, text } from "./support/steps.js";
import { BUNDLE_PHOTO, newTeam } from "./support/team.js";

test.use({ stackSettings: { standIn: true } });

const behavingAs = (script) => ({ onPage: (page) => page.addInitScript(script) });

async function openSubmitted({ team: { measurer }, openApp }, script) {
  const { id } = await measurer.move(await measurer.measure({ bundleCode: "7" }), "submitted");
  return openApp(measurer, { screen: "Detail", id, ...behavingAs(script) });
}

test("a private tab of Safari, which stores no Blob, can measure", async ({ openApp, team }) => {
  function refuseBlobs() {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob) throw new DOMException("Error preparing Blob/File data", "UnknownError");
      return put.call(this, value, key);
    };
  }
  const page = await openApp(team.measurer, behavingAs(refuseBlobs));
  await emptyHome(page);
  await tap(page, "New measurement");
  await describePhoto(page, BUNDLE_PHOTO);
  await expect(button(page, "Submit")).toBeVisible();
});

test("a browser without Iterator is offered the PDF itself", async ({ openApp, team }) => {
  const page = await openSubmitted({ team, openApp }, () => {
    delete window.Iterator;
    window.open = async (url) => (window.opened = await (await fetch(url)).text());
  });
  await tap(page, "Export");
  await tap(page, "PDF");
  await tap(page, "Open the file");
  await expect.poll(() => page.evaluate(() => window.opened?.slice(0, 5))).toBe("%PDF-");
});

test("Safari's level is asked for by a tap", async ({ openApp, team }) => {
  function askOnlyOnTap() {
    DeviceMotionEvent.requestPermission = async () => {
      if (!window.isTapping) throw new DOMException("Needs a user gesture", "NotAllowedError");
      const lyingFlat = { accelerationIncludingGravity: { x: 0, y: 0, z: 9.8 } };
      setInterval(() => dispatchEvent(new DeviceMotionEvent("devicemotion", lyingFlat)), 100);
      return "granted";
    };
  }
  const page = await openApp(team.measurer, behavingAs(askOnlyOnTap));
  await tap(page, "New measurement");
  await expect(button(page, "Show the level")).toBeVisible();
  await page.evaluate(() => (window.isTapping = true));
  await tap(page, "Show the level");
  await expect(text(page, "Hold the phone upright")).toBeVisible();
});

test("Share uses a phone's share sheet, and downloads what that refuses", async ({ openApp, team }) => {
  const page = await openSubmitted({ team, openApp }, () => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (file.name.endsWith(".xls")) throw new DOMException("Permission denied", "NotAllowedError");
      window.shared = [file.name, file.type, (await file.text()).slice(0, 5)];
    };
  });
  await tap(page, "Share");
  await expect.poll(() => page.evaluate(() => window.shared)).toEqual(["bundle-7.pdf", "application/pdf", "%PDF-"]);
  await tap(page, "Export");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "XLS")]);
  expect(download.suggestedFilename()).toBe("bundle-7.xls");
});

/** Changes a web build as a new release would: its page names another script, and its service worker knows. */
async function release(webDir) {
  const rewrite = async (name, from, to) =>
    writeFile(join(webDir, name), (await readFile(join(webDir, name), "utf8")).replace(from, to));
  await rewrite("index.html", /(<script src="[^"]+)/, "$1?release=2");
  await rewrite("service-worker.js", /(url:"index.html",revision:")/, "$1new");
}

for (const serviceWorkers of ["allow", "block"]) {
  test(`an open page offers a reload after an update (service workers: ${serviceWorkers})`, async ({
    openApp,
    server,
  }) => {
    const webDir = await mkdtemp(join(tmpdir(), "lumber-web-"));
    await cp(server.app.settings.webDir, webDir, { recursive: true });
    const stack = await startStack({ standIn: true, webDir });
    try {
      const page = await openApp((await newTeam(stack.url)).measurer, { url: stack.url, serviceWorkers });
      await emptyHome(page);
      if (serviceWorkers === "allow") await page.waitForFunction(() => navigator.serviceWorker.controller);
      await expect(button(page, "Reload")).toHaveCount(0);

      await release(webDir);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await Promise.all([page.waitForEvent("load"), tap(page, "Reload")]);
      await expect(page.locator("script[src$='release=2']")).toHaveCount(1);
    } finally {
      await stack.close();
      await rm(webDir, { recursive: true });
    }
  });
}
