import { setTimeout as sleep } from "node:timers/promises";
import { accepted } from "../server/test/support/client.js";
import { testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import { centreOf, resultsOn } from "./support/results.js";
import {
  button,
  emptyHome,
  expectStatus,
  fill,
  FIRST_BUNDLE,
  givePhoto,
  openFromMenu,
  tap,
  text,
} from "./support/steps.js";
import { fingersOn } from "./support/touch.js";

test.use({ stackSettings: { standIn: true } });

const BETWEEN_TAPS_MS = 250;
// Long enough for whatever the second tap might have started to show.
const AFTERMATH_MS = 1000;

/** Two real taps on one spot, which unlike Playwright's own do not wait for it to be free. */
async function tapTwice(page, spot) {
  const fingers = await fingersOn(page);
  await Promise.all([fingers.tap(spot), sleep(BETWEEN_TAPS_MS).then(() => fingers.tap(spot))]);
  await sleep(AFTERMATH_MS);
}

async function doubleTap(page, name) {
  const control = button(page, name).last();
  await control.tap({ trial: true });
  await tapTwice(page, await centreOf(control));
}

async function openBoard(openApp, team, scene) {
  const draft = await team.measurer.measure({}, testPhoto(scene));
  const page = await openApp(team.measurer, { screen: "Results", id: draft.id });
  const results = await resultsOn(page, draft);
  await results.tapBoard(2);
  return { ...results, page };
}

async function expectPieces({ page, boardCount }, count) {
  if (await button(page, "Close").isVisible()) await tap(page, "Close");
  await expect(boardCount).toHaveText(`${count} pieces`);
  await expect(button(page, "Submit")).toBeEnabled();
}

test("on Delete it deletes one board, and submits nothing", async ({ openApp, team }) => {
  const results = await openBoard(openApp, team);
  await doubleTap(results.page, "Delete");
  await expectPieces(results, 19);
});

test("on Cancel, Split and Set length it deletes nothing", async ({ openApp, team }) => {
  const results = await openBoard(openApp, team);
  const { page } = results;
  await tap(page, "Split");
  await doubleTap(page, "Cancel");
  await tap(page, "Split");
  await doubleTap(page, "Split");
  await tap(page, "Other length");
  await page.getByRole("textbox").filter({ visible: true }).fill("2400");
  await doubleTap(page, "Set length");
  await expectPieces(results, 21);
});

test("on a board it does not close the panel that rises over the finger", async ({ openApp, team }) => {
  const { page, fingers, restingBox } = await openBoard(openApp, team, { boards: 500 });
  const spot = await centreOf(button(page, "Close"));
  await tap(page, "Close");
  await restingBox();
  await fingers.pinch([150, 220], [60, 240]);
  await restingBox();
  await tapTwice(page, spot);
  await expect(button(page, "Close")).toBeVisible();
});

test("on Undo, which is made for it, it undoes twice", async ({ openApp, team }) => {
  const results = await openBoard(openApp, team);
  await tap(results.page, "Delete");
  await results.tapBoard(3);
  await tap(results.page, "Delete");
  await doubleTap(results.page, "Undo");
  await expectPieces(results, 20);
});

test("on Use photo it stops at the form", async ({ openApp, team }) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await tap(page, "New measurement");
  await givePhoto(page, testPhoto());
  await tap(page, "Use photo");
  await fill(page, FIRST_BUNDLE);
  await tap(page, "Back");
  await doubleTap(page, "Use photo");
  await expect(text(page, "Bundle data")).toBeVisible();
  expect((await team.measurer.sync()).measurements).toEqual([]);
});

test("on Lock and on Unlock it makes one move", async ({ openApp, team }) => {
  const bundle = await team.measurer.move(await team.measurer.measure({}, testPhoto()), "submitted");
  const page = await openApp(team.supervisor, { screen: "Detail", id: bundle.id });
  await doubleTap(page, "Lock");
  await expectStatus(page, "Locked");
  await doubleTap(page, "Unlock");
  await expectStatus(page, "Submitted");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await team.supervisor.reload(bundle)).version).toBe(bundle.version + 2);
});

test("on Invite it makes one code", async ({ openApp, team }) => {
  const page = await openApp(team.supervisor);
  await openFromMenu(page, "Team");
  await doubleTap(page, "Invite a measurer");
  expect(accepted(await team.supervisor.get("/team")).invites).toHaveLength(1);
});
