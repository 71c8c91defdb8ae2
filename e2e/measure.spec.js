import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures.js";
import { LARGE_PHONE, PLAIN_HTTP_HOST } from "./support/phone.js";
import {
  bundleRows,
  button,
  choose,
  describePhoto,
  emptyHome,
  expectStatus,
  field,
  fill,
  FIRST_BUNDLE,
  givePhoto,
  tap,
  text,
} from "./support/steps.js";
import { BUNDLE_PHOTO, PHOTO_WITHOUT_MARKERS } from "./support/team.js";

async function createAccount(page, email) {
  await choose(page, "Create");
  await fill(page, { "Company name": "Test mill", "Your name": "Supervisor", "E-mail address": email });
  await fill(page, { Password: "quarter sawn oak" });
  await tap(page, "Create account");
}

async function startMeasuring(openApp, client) {
  const page = await openApp(client);
  await emptyHome(page);
  await tap(page, "New measurement");
  return page;
}

const onlyBundleOf = async (client) => (await client.sync()).measurements.at(-1);

test("a new account's Home is empty, and offers New measurement", async ({ openApp }) => {
  const page = await openApp(null);
  await createAccount(page, "new-supervisor@example.com");
  await emptyHome(page);
  await expect(button(page, "New measurement")).toBeVisible();
  await expect(text(page, "Test mill")).toBeVisible();
});

test("a photo with markers gives a draft of about 20 boards, whose volume follows from the listed widths", async ({
  openApp,
  team,
}) => {
  const page = await startMeasuring(openApp, team.measurer);
  await describePhoto(page, BUNDLE_PHOTO);
  await expect(button(page, "Submit")).toBeEnabled();
  await page.setViewportSize(LARGE_PHONE);
  await page.getByRole("tab", { name: /Board widths/ }).tap();
  const tiles = page.getByRole("button", { name: /^Board \d+,/ });
  await expect(tiles).toHaveCount((await onlyBundleOf(team.measurer)).boardCount);
  const names = await tiles.evaluateAll((all) => all.map((tile) => tile.ariaLabel));
  const widthsMm = names.map((name) => Number(name.match(/(\d+) mm/)[1]));
  await tap(page, "Details and history");
  await expectStatus(page, "Draft");

  const table = page.getByRole("table", { name: "Tally by width" }).filter({ visible: true });
  const [pieces, volumeM3] = (await table.getByRole("row").last().innerText()).match(/[\d.]+/g).map(Number);
  const volumeByFormula = widthsMm.reduce((sum, widthMm) => sum + (widthMm * 38 * 4000) / 1e9, 0);
  expect(Math.abs(pieces - 20)).toBeLessThanOrEqual(1);
  expect(volumeM3.toFixed(3)).toBe(volumeByFormula.toFixed(3));
  expect((await onlyBundleOf(team.measurer)).volumeM3).toBeCloseTo(volumeByFormula, 6);
});

test("a photo without markers gives results with the warning, which follows onto Detail", async ({ openApp, team }) => {
  const warning = "No reference found — results not guaranteed";
  const page = await startMeasuring(openApp, team.measurer);
  await describePhoto(page, PHOTO_WITHOUT_MARKERS);
  await expect(text(page, warning)).toBeVisible();
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  await expect(text(page, warning)).toBeVisible();
});

test("a repeat bundle takes five taps from Home to submitted, and no typing", async ({ openApp, team }) => {
  const page = await startMeasuring(openApp, team.measurer);
  await describePhoto(page, BUNDLE_PHOTO, { ...FIRST_BUNDLE, Grade: "A", Notes: "Wet" });
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  await tap(page, "Back");

  for (const name of ["New measurement", "Take photo", "Use photo", "Analyse", "Submit"]) await tap(page, name);

  await expectStatus(page, "Submitted");
  expect(await onlyBundleOf(team.measurer)).toMatchObject({
    status: "submitted",
    bundleCode: "2",
    species: "Spruce",
    grade: "A",
    thicknessMm: 38,
    defaultLengthMm: 4000,
    notes: null,
  });

  await tap(page, "Next bundle");
  await expect(text(page, "Include both reference markers")).toBeVisible();
  await tap(page, "Close");
  await expect(bundleRows(page)).toHaveCount(2);
});

test("on plain HTTP the app says that it is not private, and works from sign-up to submitted", async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, { url: server.url.replace("127.0.0.1", PLAIN_HTTP_HOST) });
  await expect(text(page, "This connection is not private")).toBeVisible();
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await createAccount(page, "plain-http@example.com");
  await emptyHome(page);
  await tap(page, "New measurement");
  await givePhoto(page, BUNDLE_PHOTO, "Take photo");
  await tap(page, "Use photo");
  await fill(page, FIRST_BUNDLE);
  await tap(page, "Analyse");
  await tap(page, "Yes, 100 mm");
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
});

test("the form names what is wrong, takes inches as people write them, and keeps them past Back", async ({
  openApp,
  team,
}) => {
  await team.supervisor.measure({ bundleCode: "OAK-1" });
  const page = await openApp(team.measurer);
  await expect(bundleRows(page)).toHaveCount(1);
  await tap(page, "New measurement");
  await describePhoto(page, BUNDLE_PHOTO, { Species: "Oak", Thickness: "4", "Default length": "12001" });
  await expect(text(page, "Enter a thickness from 5 to 300 mm")).toBeVisible();
  await expect(text(page, "Enter a length from 300 to 12,000 mm")).toBeVisible();

  await fill(page, { "Bundle code": " oak-1 ", Thickness: "25,4", "Default length": "3.048" });
  await tap(page, "Analyse");
  await expect(text(page, "Another bundle already has this code.")).toBeVisible();

  await choose(page, "Imperial");
  await expect(field(page, "Thickness")).toHaveValue("1");
  await expect(field(page, "Default length")).toHaveValue("10");
  for (const length of ["6", "8' 6\""]) {
    await tap(page, "Add a length");
    await page.keyboard.type(length);
  }
  await tap(page, "Remove extra length 1");
  await fill(page, { "Bundle code": "OAK-2", Thickness: "6/4" });

  await tap(page, "Back");
  await tap(page, "Use photo");
  await tap(page, "Analyse");
  await expect(button(page, "Submit")).toBeEnabled();
  expect(await onlyBundleOf(team.measurer)).toMatchObject({
    bundleCode: "OAK-2",
    units: "imperial",
    thicknessMm: 38.1,
    defaultLengthMm: 3048,
    extraLengthsMm: [2591],
  });
});

test("a size that is typed the moment its field takes the focus loses no digit", async ({ openApp, team }) => {
  const page = await startMeasuring(openApp, team.measurer);
  await givePhoto(page, BUNDLE_PHOTO);
  await tap(page, "Use photo");
  await fill(page, { Thickness: "25", Species: "Oak" });
  await field(page, "Thickness").evaluate(async (input) => {
    input.focus();
    input.ownerDocument.execCommand("insertText", false, "3");
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  await page.keyboard.type("8");
  await expect(field(page, "Thickness")).toHaveValue("38");
});

test("a photo survives a closed app before its form is filled in", async ({ openApp, team }) => {
  const page = await startMeasuring(openApp, team.measurer);
  await tap(page, "Take photo");
  await expect(button(page, "Use photo")).toBeVisible();
  await page.reload();
  await tap(page, "Continue");
  await tap(page, "Use photo");
  await fill(page, FIRST_BUNDLE);
  await tap(page, "Analyse");
  await expect(button(page, "Submit")).toBeEnabled();
});

test("a file that is no photo is refused with its reason, and a retake keeps the form", async ({ openApp, team }) => {
  const page = await startMeasuring(openApp, team.measurer);
  await describePhoto(page, Buffer.from("not a photo"));
  await expect(text(page, "The photo cannot be read.")).toBeVisible();
  await tap(page, "Retake");
  await givePhoto(page, readFileSync(BUNDLE_PHOTO));
  await tap(page, "Use photo");
  await expect(button(page, "Submit")).toBeEnabled();
  expect(await onlyBundleOf(team.measurer)).toMatchObject({ bundleCode: "1", species: "Spruce" });
});

test("a browser that may not use the camera explains, and offers the gallery", async ({ openApp, team }) => {
  const page = await openApp(team.measurer, { permissions: [] });
  await tap(page, "New measurement");
  await expect(text(page, "The camera is not allowed")).toBeVisible();
  await expect(button(page, "Take photo")).toBeDisabled();
  await givePhoto(page, BUNDLE_PHOTO);
  await expect(button(page, "Use photo")).toBeVisible();
});
