// What the bundle form keeps, and what it starts the next bundle with.
import { testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import { setAirplaneMode } from "./support/network.js";
import {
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

test.use({ stackSettings: { standIn: true } });

async function openForm(page) {
  await tap(page, "New measurement");
  await givePhoto(page, testPhoto());
  await tap(page, "Use photo");
}

async function firstForm(openApp, client) {
  const page = await openApp(client);
  await emptyHome(page);
  await openForm(page);
  return page;
}

async function analyse(page, values) {
  await fill(page, values);
  await tap(page, "Analyse");
  await expect(button(page, "Edit bundle data")).toBeEnabled();
}

async function openNextForm(page) {
  await tap(page, "Back");
  await openForm(page);
}

test("what was typed outlasts a change of photo, and a restart", async ({ openApp, team }) => {
  const page = await firstForm(openApp, team.measurer);
  await fill(page, { ...FIRST_BUNDLE, Notes: "Wet" });
  await tap(page, "Back");
  await tap(page, "Retake");
  await givePhoto(page, testPhoto({ boards: 12 }));
  await expect(button(page, "Use photo")).toBeVisible();
  await page.reload();
  await tap(page, "Continue");
  await tap(page, "Use photo");
  await analyse(page, {});
  expect((await team.measurer.sync()).measurements).toMatchObject([
    { species: "Spruce", notes: "Wet", boardCount: 12 },
  ]);
});

test("a thickness that was corrected on Results is the next bundle's, also offline", async ({ openApp, team }) => {
  const page = await firstForm(openApp, team.measurer);
  await analyse(page, { ...FIRST_BUNDLE, Thickness: "83" });
  await setAirplaneMode(page, true);
  await tap(page, "Edit bundle data");
  await fill(page, { Thickness: "38" });
  await tap(page, "Done");
  await openNextForm(page);
  await expect(field(page, "Thickness")).toHaveValue("38");
  await expect(field(page, "Bundle code")).toHaveValue("2");
});

test("one bundle in inches and without a reference leaves the settings alone", async ({ openApp, team }) => {
  const page = await firstForm(openApp, team.measurer);
  const [units, thickness] = [page.getByRole("radio", { name: "Imperial" }), field(page, "Thickness")];
  expect((await units.boundingBox()).y).toBeLessThan((await thickness.boundingBox()).y);
  await fill(page, { Species: "Oak", Thickness: "4/4", "Default length": "8" });
  await choose(page, "Imperial");
  await choose(page, "None");
  await analyse(page, {});
  expect((await team.measurer.sync()).measurements).toMatchObject([{ thicknessMm: 25.4, defaultLengthMm: 2438 }]);

  await openNextForm(page);
  for (const name of ["Metric", "Marker pair"]) await expect(page.getByRole("radio", { name })).toBeChecked();
});

test("a typed code starts a series", async ({ openApp, team }) => {
  const page = await firstForm(openApp, team.measurer);
  for (const [typed, next] of [
    ["RO-1001", "RO-1002"],
    ["5001", "5002"],
  ]) {
    await analyse(page, { ...FIRST_BUNDLE, "Bundle code": typed });
    await openNextForm(page);
    await expect(field(page, "Bundle code")).toHaveValue(next);
  }
  await analyse(page, {});
  await openNextForm(page);
  await expect(field(page, "Bundle code")).toHaveValue("5003");
});

test("a retake of a refused photo does not show the last attempt's error", async ({ openApp, team }) => {
  const page = await openApp(team.measurer, { serviceWorkers: "block" });
  await emptyHome(page);
  await tap(page, "New measurement");
  await describePhoto(page, Buffer.from("not a photo"));
  await expect(text(page, "The photo cannot be read.")).toBeVisible();
  await page.route("**/measurements", () => {});
  await tap(page, "Retake");
  await givePhoto(page, testPhoto());
  await tap(page, "Use photo");
  await expect(text(page, "Uploading the photo…")).toBeVisible();
  await expect(text(page, "could not take it yet")).toHaveCount(0);
});

test("the supervisor can edit the data of a bundle whose analysis failed", async ({ openApp, team }) => {
  const bundle = await team.measurer.measure({}, testPhoto({ fault: "throw" }));
  const page = await openApp(team.supervisor, { screen: "Results", id: bundle.id });
  await tap(page, "Edit bundle data");
  await fill(page, { Species: "Larch" });
  await tap(page, "Save");
  await tap(page, "Details");
  await expectStatus(page, "Failed");
  await expect(text(page, "Larch · Edged")).toBeVisible();
});
