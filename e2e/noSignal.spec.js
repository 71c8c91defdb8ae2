import sharp from "sharp";
import { expect, test as base } from "./support/fixtures.js";
import { setAirplaneMode, untilAnalyserIsKept, untilPageIsKept } from "./support/network.js";
import { PLAIN_HTTP_HOST } from "./support/phone.js";
import { resultsOn } from "./support/results.js";
import {
  bundleRows,
  button,
  describePhoto,
  emptyHome,
  expectStatus,
  fill,
  FIRST_BUNDLE,
  givePhoto,
  tap,
  text,
} from "./support/steps.js";
import { BUNDLE_PHOTO, newTeam, PHOTO_WITHOUT_MARKERS } from "./support/team.js";

const test = base.extend({
  /** `openReady(options)` opens the measurer's app, and waits until it has fetched the analyser. */
  openReady: ({ openApp, team }, use) =>
    use(async (options) => {
      const page = await openApp(team.measurer, { canAnalyse: true, ...options });
      await emptyHome(page);
      await untilAnalyserIsKept(page);
      return page;
    }),

  /** `byServer(photo)` is what the server's own model makes of a photo, in another account. */
  byServer: ({ server }, use) => use(async (photo) => (await newTeam(server.url)).measurer.measure({}, photo)),
});

// Up to three analyses on one thread, on a machine that may be busy.
test.setTimeout(360_000);

async function measureOffline(page, photo = BUNDLE_PHOTO, values = FIRST_BUNDLE) {
  await setAirplaneMode(page, true);
  await tap(page, "New measurement");
  await describePhoto(page, photo, values);
}

const untilTally = (page) => expect(page.getByTestId("board-count")).toBeVisible({ timeout: 120_000 });
const onServer = async ({ measurer }) => (await measurer.sync()).measurements;
const sizesOf = ({ boards }) => boards.filter(({ deleted }) => !deleted).map((one) => [one.widthMm, one.lengthMm]);

/** Makes the first board 3,000 mm long and deletes the second. Resolves to the sizes that must follow. */
async function correct(page, expected) {
  const { tapBoard, boardCount } = await resultsOn(page, expected);
  await tapBoard(1);
  await tap(page, "Other length");
  await fill(page, { Length: "3000" });
  await tap(page, "Set length");
  await tapBoard(2);
  await tap(page, "Delete");
  await expect(boardCount).toHaveText(`${expected.boardCount - 1} pieces`);
  const [[firstWidthMm], , ...rest] = sizesOf(expected);
  return [[firstWidthMm, 3000], ...rest];
}

test("opened offline, a bundle is measured, corrected and submitted across restarts, and the server gets that tally", async ({
  openReady,
  byServer,
  team,
}) => {
  const page = await openReady();
  await untilPageIsKept(page);
  await setAirplaneMode(page, true);
  await page.reload();
  await measureOffline(page);
  await expect(page.getByRole("progressbar", { name: "Measuring on this phone" })).toBeVisible();
  await untilTally(page);
  const sizes = await correct(page, await byServer());
  const volume = await page.getByTestId("volume").innerText();

  await page.reload();
  await expect(page.getByTestId("volume")).toHaveText(volume);
  await tap(page, "Submit when online");
  await expect(button(page, "Next bundle")).toBeVisible();
  await tap(page, "Back");
  await page.reload();
  await expect(text(page, "1 bundle will be submitted when online")).toBeVisible();
  await expect(bundleRows(page)).toHaveText([/Queued/]);
  await expect(bundleRows(page)).toContainText(volume);

  await setAirplaneMode(page, false);
  await expect(bundleRows(page)).toHaveText([/Submitted/]);
  await expect(text(page, "will be submitted")).toHaveCount(0);
  const [stored, ...others] = await onServer(team);
  expect([sizesOf(stored), `${stored.volumeM3.toFixed(3)} m³`, others]).toEqual([sizes, volume, []]);
  await bundleRows(page).tap();
  await expect(text(page, "Measured on this phone")).toBeAttached();
});

test("check 8: a bundle that the phone has measured shows as queued, and becomes a draft", async ({ openReady }) => {
  const page = await openReady();
  await measureOffline(page);
  await tap(page, "Back");
  await expect(bundleRows(page)).toHaveText([/20 pieces.*Queued/], { timeout: 120_000 });
  await setAirplaneMode(page, false);
  await expect(bundleRows(page)).toHaveText([/20 pieces.*Draft/]);
});

test("a retake, questions and the next bundle need no signal, even on plain HTTP", async ({
  openReady,
  server,
  team,
}) => {
  await team.measurer.put("/account/marker-side", { markerSideMm: null });
  const page = await openReady({ url: server.url.replace("127.0.0.1", PLAIN_HTTP_HOST) });
  await measureOffline(page, PHOTO_WITHOUT_MARKERS, { ...FIRST_BUNDLE, Thickness: "50" });
  await untilTally(page);
  await tap(page, "Details and history");
  await tap(page, "Retake");
  await givePhoto(page, BUNDLE_PHOTO);
  await tap(page, "Use photo");
  await untilTally(page);
  await page.getByRole("button", { name: /^Yes, 100/ }).tap();
  await page.getByRole("button", { name: /^Keep 50/ }).tap();
  await tap(page, "Submit when online");

  // Neither question is asked again.
  await tap(page, "Next bundle");
  await describePhoto(page, BUNDLE_PHOTO, {});
  await untilTally(page);
  await tap(page, "Submit when online");
  await setAirplaneMode(page, false);
  await expectStatus(page, "Submitted");
  const submitted = { status: "submitted", boardCount: 20, thicknessMm: 50, questions: [] };
  const stored = await onServer(team);
  expect(stored).toMatchObject(["1", "2"].map((bundleCode) => ({ bundleCode, ...submitted })));
  expect(stored[0].warnings).not.toContain("no_reference");
});

test("a slow upload offers the phone's tally, which stands though the server has analysed the photo too", async ({
  openReady,
  byServer,
  team,
}) => {
  const page = await openReady({ serviceWorkers: "block" });
  await page.evaluate(() => {
    const realFetch = window.fetch;
    const letThrough = new Promise((resolve) => (window.letUploadThrough = resolve));
    const answered = new Promise((resolve) => (window.answerUpload = resolve));
    const slowly = (send) => letThrough.then(send).then((reply) => answered.then(() => reply));
    window.fetch = (url, options) =>
      options?.body instanceof FormData ? slowly(() => realFetch(url, options)) : realFetch(url, options);
  });
  await tap(page, "New measurement");
  await describePhoto(page, BUNDLE_PHOTO);
  await tap(page, "Measure on this phone");
  await untilTally(page);
  const sizes = await correct(page, await byServer());

  await page.evaluate(() => window.letUploadThrough());
  await expect.poll(() => onServer(team)).toMatchObject([{ status: "draft", boardCount: 20 }]);
  await page.evaluate(() => window.answerUpload());
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  expect((await onServer(team)).map(sizesOf)).toEqual([sizes]);
});

test("when the server's total is not the one that was shown, the bundle stays a draft and Home says why", async ({
  openReady,
  team,
}) => {
  const page = await openReady();
  await measureOffline(page);
  await untilTally(page);
  const volume = await page.getByTestId("volume").innerText();
  await setAirplaneMode(page, false);
  await expect(button(page, "Submit")).toBeEnabled();
  await setAirplaneMode(page, true);
  await tap(page, "Submit when online");
  await tap(page, "Back");

  const [draft] = await onServer(team);
  await team.supervisor.edit(draft, { boards: draft.boards.slice(1) });
  await setAirplaneMode(page, false);
  await expect(text(page, `You saw 20 pieces, ${volume}; the server has 19 pieces`)).toBeVisible();
  await expect(bundleRows(page)).toHaveText([/Draft/]);
  await tap(page, "Show");
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
});

test("a cancelled analysis leaves the photo to the server", async ({ openReady, team }) => {
  const page = await openReady();
  await measureOffline(page);
  await tap(page, "Cancel");
  await expect(text(page, "Will analyse when online")).toBeVisible();
  await expect(button(page, "Measure on this phone")).toBeVisible();
  await expect.poll(() => page.workers()).toEqual([]);
  await setAirplaneMode(page, false);
  await untilTally(page);
  expect((await onServer(team))[0].statusEvents.at(-1)).toMatchObject({ toStatus: "draft", byUser: null });
});

test("a photo that lies on its side, with a lens in its EXIF data, is read as the server reads it", async ({
  openReady,
  byServer,
  team,
}) => {
  const turned = sharp(PHOTO_WITHOUT_MARKERS).rotate(-90).withMetadata({ orientation: 6 });
  const photo = await turned.withExifMerge({ IFD2: { FocalLengthIn35mmFilm: "70" } }).toBuffer();
  const page = await openReady();
  await measureOffline(page, photo);
  await untilTally(page);
  await setAirplaneMode(page, false);
  await expect(button(page, "Submit")).toBeEnabled();

  const [[stored], expected] = [await onServer(team), await byServer(photo)];
  expect(stored.statusEvents.at(-1).byUser).toBe(team.measurer.user.id);
  expect(sizesOf(stored)).toEqual(sizesOf(expected));
  expect(stored.plane).toEqual(expected.plane.map((value) => expect.closeTo(value, 1)));
});
