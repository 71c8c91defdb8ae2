import { accepted } from "../server/test/support/client.js";
import { testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import { bundleRows, button, choose, dialog, expectStatus, field, fill, tap, text } from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

const draft = (client, bundleCode, fields, scene) => client.measure({ bundleCode, ...fields }, testPhoto(scene));
const submit = async (client, ...bundle) => client.move(await draft(client, ...bundle), "submitted");
const statusesOf = async (client, bundles) =>
  Promise.all(bundles.map(async (one) => (await client.reload(one)).status));

/** One bundle of each kind, made in no order of risk. */
async function daysWork({ measurer, supervisor }) {
  const toEdit = await draft(measurer, "EDITED", { grade: "B" });
  const boards = toEdit.boards.map((board, position) => ({ ...board, deleted: position === 0 }));
  return {
    asked: await submit(measurer, "ASKED", { thicknessMm: 47 }),
    clean: [await submit(measurer, "CLEAN-1"), await submit(supervisor, "CLEAN-2")],
    doubted: await submit(measurer, "DOUBTED", {}, { doubts: { 2: "width", 7: "width" } }),
    edited: await measurer.move(await measurer.edit(toEdit, { boards }), "submitted"),
  };
}

test.describe("review", () => {
  test("lists the riskiest first, says why, and takes one tap for each bundle", async ({ openApp, team }) => {
    const { asked, doubted, edited, clean } = await daysWork(team);
    await draft(team.measurer, "DRAFT");
    const page = await openApp(team.supervisor);
    await expect(text(page, "5 bundles to review")).toBeVisible();
    await expect(text(page, "3 need a closer look")).toBeVisible();
    await tap(page, "Review");
    await expect(bundleRows(page)).toHaveText([
      /ASKED.*1 open question/,
      /DOUBTED.*2 unchecked doubts/,
      /EDITED.*1 hand edit/,
      /CLEAN-2.*Clean/,
      /CLEAN-1.*Clean/,
    ]);

    await bundleRows(page).first().tap();
    await expect(text(page, "Is the thickness right?")).toBeInViewport();
    await expect(page.getByTestId("photo-questions").first()).toBeInViewport();
    await tap(page, "Request redo");
    await fill(page, { Comment: "Check the thickness." });
    await tap(page, "Send request");
    for (const words of ["2 unchecked doubts", "1 hand edit", "Bundle CLEAN-2", "Bundle CLEAN-1"]) {
      await expect(text(page, words)).toBeInViewport();
      await tap(page, "Lock and next");
    }
    await expect(text(page, "Nothing is left to review.")).toBeVisible();
    const statuses = await statusesOf(team.supervisor, [asked, doubted, edited, ...clean]);
    expect(statuses).toEqual(["redo_requested", "locked", "locked", "locked", "locked"]);
  });

  test("locks the clean ones at once, but not one that has changed since it was listed", async ({ openApp, team }) => {
    const { asked, doubted, edited, clean } = await daysWork(team);
    const page = await openApp(team.supervisor);
    await tap(page, "Review");
    await tap(page, "Lock 2 clean bundles");
    await team.supervisor.edit(clean[0], { defaultLengthMm: 3000 });
    await button(dialog(page, "Lock 2 clean bundles"), "Lock").tap();
    await expect(text(page, "Changed meanwhile, and so left as they are: CLEAN-1")).toBeVisible();
    const statuses = await statusesOf(team.supervisor, [asked, doubted, edited, ...clean]);
    expect(statuses).toEqual(["submitted", "submitted", "submitted", "submitted", "locked"]);
  });

  test("filters by measurer, thickness and grade", async ({ openApp, team }) => {
    await daysWork(team);
    const page = await openApp(team.supervisor);
    await tap(page, "Review");
    for (const [filter, option, code] of [
      ["Measurer", "Supervisor", /CLEAN-2/],
      ["Thickness", "47 mm", /ASKED/],
      ["Grade", "B", /EDITED/],
    ]) {
      await tap(page, filter);
      await choose(page, option);
      await expect(bundleRows(page)).toHaveText([code]);
      await tap(page, option);
      await choose(page, "All");
    }
  });
});

test("a search puts the very code first, totals what it lists, and leaves the stock as it is", async ({
  openApp,
  team,
}) => {
  const { volumeM3 } = await submit(team.measurer, "1");
  await submit(team.measurer, "2");
  await draft(team.measurer, "21");
  await team.supervisor.move(await submit(team.measurer, "10"), "archived");
  const page = await openApp(team.measurer);
  await field(page, "Search by bundle code").fill("1");
  await expect(bundleRows(page).getByText(/^\d+$/)).toHaveText(["1", "10", "21"]);
  await expect(page.getByTestId("totals")).toContainText(`${(3 * volumeM3).toFixed(3)} m³3 bundles`);
  await expect(page.getByTestId("stock")).toHaveText(`In stock: ${(2 * volumeM3).toFixed(3)} m³`);
});

test("a banner's Show lists just the bundles that it counts", async ({ openApp, team }) => {
  const { supervisor, measurer } = team;
  for (const [client, code] of [
    [supervisor, "OWN-1"],
    [measurer, "OTHER"],
    [supervisor, "OWN-2"],
  ]) {
    await supervisor.move(await submit(client, code), "redo_requested", "Again.");
  }
  const page = await openApp(supervisor);
  await expect(text(page, "2 bundles need a redo")).toBeVisible();
  await tap(page, "Show");
  await expect(bundleRows(page)).toHaveText([/OWN-2/, /OWN-1/]);
  await tap(page, "To redo");
  await expect(bundleRows(page)).toHaveCount(3);
});

test("Today ends at midnight", async ({ openApp, team }) => {
  await draft(team.measurer, "1");
  const page = await openApp(team.measurer);
  await tap(page, "Date");
  await choose(page, "Today");
  await expect(bundleRows(page)).toHaveCount(1);
  await page.clock.setFixedTime(Date.now() + 86_400_000);
  await expect(text(page, "No bundles match.")).toBeVisible();
});

test("a renamed user has the new name on a colleague's phone", async ({ openApp, team }) => {
  await draft(team.measurer, "1");
  const page = await openApp(team.supervisor);
  await expect(bundleRows(page)).toHaveText([/Measurer/]);
  accepted(await team.measurer.put("/me", { displayName: "Renamed" }));
  await expect(bundleRows(page)).toHaveText([/Renamed/]);
});

test.describe("Detail", () => {
  test("starts a second redo request without the last comment", async ({ openApp, team }) => {
    const bundle = await submit(team.measurer, "1");
    const page = await openApp(team.supervisor, { screen: "Detail", id: bundle.id });
    await tap(page, "Request redo");
    await fill(page, { Comment: "Too dark." });
    await tap(page, "Send request");
    await expectStatus(page, "Redo requested");
    await team.measurer.move(await team.measurer.move(bundle, "draft"), "submitted");
    await tap(page, "Request redo");
    await expect(field(page, "Comment")).toHaveValue("");
  });

  test("says that an export is under way, and lets a stalled one be cancelled", async ({ openApp, team }) => {
    const { id } = await submit(team.measurer, "1");
    const page = await openApp(team.measurer, { screen: "Detail", id, serviceWorkers: "block" });
    await page.route(/exports/, () => {});
    await tap(page, "Share");
    await expect(text(page, "Preparing the file…")).toBeVisible();
    await tap(page, "Cancel");
    await expect(button(page, "Share")).toBeEnabled();
  });

  test("that cannot be drawn offers the way back to the list", async ({ openApp, team }) => {
    const bundle = await submit(team.measurer, "1");
    const page = await openApp(team.measurer, { serviceWorkers: "block" });
    const damaged = { ...bundle, statusEvents: [{ ...bundle.statusEvents[0], at: "no date" }] };
    await page.route(`**/measurements/${bundle.id}`, (route) => route.fulfill({ json: damaged }));
    await bundleRows(page).tap();
    await expect(text(page, "This screen could not be shown")).toBeVisible();
    await tap(page, "Back to the list");
    await expect(bundleRows(page)).toHaveCount(1);
  });
});
