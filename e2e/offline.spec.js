import { expect, test } from "./support/fixtures.js";
import { setAirplaneMode, untilPageIsKept } from "./support/network.js";
import {
  bundleRows,
  button,
  describePhoto,
  dialog,
  emptyHome,
  expectStatus,
  fill,
  FIRST_BUNDLE,
  openFromMenu,
  signIn,
  tap,
  text,
} from "./support/steps.js";
import { BUNDLE_PHOTO } from "./support/team.js";

async function queueOffline(page, values = FIRST_BUNDLE) {
  await tap(page, "New measurement");
  await describePhoto(page, BUNDLE_PHOTO, values);
  await expect(button(page, "Next bundle")).toBeVisible();
  await expect(text(page, "Will analyse when online")).toBeVisible();
  await tap(page, "Back");
}

test("bundles made in airplane mode are queued, outlast a restart, and become drafts in order", async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await untilPageIsKept(page);
  await setAirplaneMode(page, true);
  await queueOffline(page);
  await queueOffline(page, {});

  await page.reload();
  await expect(text(page, "2 bundles waiting to upload")).toBeVisible();
  await expect(bundleRows(page)).toHaveText([/Queued/, /Queued/]);

  await setAirplaneMode(page, false);
  await expect(bundleRows(page)).toHaveText([/Draft/, /Draft/]);
  await expect(text(page, "waiting to upload")).toHaveCount(0);
  const { measurements } = await team.measurer.sync();
  expect(measurements.map(({ bundleCode }) => bundleCode)).toEqual(["1", "2"]);
});

test("offline, the last sync's tallies open, and what needs the server is disabled", async ({ openApp, team }) => {
  await team.measurer.move(await team.measurer.measure(), "submitted");
  const page = await openApp(team.supervisor);
  await expect(bundleRows(page).locator("img")).toBeAttached();
  await untilPageIsKept(page);
  await setAirplaneMode(page, true);
  await page.reload();
  await bundleRows(page).tap();
  await expectStatus(page, "Submitted");
  await expect(page.getByRole("table", { name: "Tally by width" })).toContainText("Total");
  for (const name of ["Lock", "Request redo", "Export", "Share"]) await expect(button(page, name)).toBeDisabled();

  await setAirplaneMode(page, false);
  await expect(button(page, "Lock")).toBeEnabled();
});

test("a code that was taken meanwhile parks that bundle for correction, while the next goes up", async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await setAirplaneMode(page, true);
  await queueOffline(page, { ...FIRST_BUNDLE, "Bundle code": "A-7" });
  await queueOffline(page, {});
  await team.supervisor.measure({ bundleCode: "a-7" });
  await setAirplaneMode(page, false);
  await expect(bundleRows(page)).toHaveText([/Draft/, /Draft/, /Not sent/]);

  await tap(page, "Show");
  await expect(text(page, "Another bundle already has this code.")).toBeVisible();
  await tap(page, "Correct the bundle data");
  await fill(page, { "Bundle code": "A-20" });
  await tap(page, "Analyse");
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
});

test("an upload whose reply is lost, and then meets a Wi-Fi login page, ends as one bundle", async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.measurer, { serviceWorkers: "block" });
  await emptyHome(page);
  // Playwright cannot forward a file from a blob, so the page itself loses the first reply.
  await page.evaluate(() => {
    const realFetch = window.fetch;
    const mishaps = [
      (send) => send().then(() => Promise.reject(new TypeError("Failed to fetch"))),
      async () => new Response("<html>Log in to the Wi-Fi</html>"),
      (send) => send().finally(() => (window.uploadWasRepeated = true)),
    ];
    window.fetch = (url, options) => {
      const send = () => realFetch(url, options);
      return options?.body instanceof FormData ? mishaps.shift()(send) : send();
    };
  });
  await tap(page, "New measurement");
  await describePhoto(page, BUNDLE_PHOTO);
  await page.waitForFunction(() => window.uploadWasRepeated, null, { timeout: 90_000 });
  await tap(page, "Back");
  await expect(text(page, "waiting to upload")).toHaveCount(0);
  await expect(bundleRows(page)).toHaveText([/Draft/]);
  expect((await team.measurer.sync()).measurements).toHaveLength(1);
});

test("signing out keeps the queue, Sign in shows it, and a colleague sends it", async ({ openApp, team }) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await setAirplaneMode(page, true);
  await queueOffline(page);
  await openFromMenu(page, "My account");
  await tap(page, "Sign out");
  await button(dialog(page, "Sign out?"), "Sign out").tap();
  await expect(text(page, "1 bundle from Measurer has not been sent")).toBeVisible();

  await setAirplaneMode(page, false);
  await signIn(page, team.supervisor);
  await tap(page, "Send");
  await expect(bundleRows(page)).toHaveText([/Draft/]);
  expect((await team.supervisor.sync()).measurements).toMatchObject([{ createdBy: team.measurer.user.id }]);
});

test("a queued bundle can be discarded", async ({ openApp, team }) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await setAirplaneMode(page, true);
  await queueOffline(page);
  await bundleRows(page).tap();
  await tap(page, "Discard this upload");
  await tap(page, "Discard");
  await emptyHome(page);
});
