import { readdirSync } from "node:fs";
import { accepted } from "../server/test/support/client.js";
import { expect, test } from "./support/fixtures.js";
import {
  bundleRows,
  button,
  choose,
  dialog,
  emptyHome,
  expectStatus,
  field,
  fill,
  tap,
  tapMore,
  text,
} from "./support/steps.js";

const submittedBy = async (client, fields) => client.move(await client.measure(fields), "submitted");
const detailOf = ({ id }) => ({ screen: "Detail", id });

test("a redo request needs a comment, and then lets the creator edit and submit again", async ({ openApp, team }) => {
  const bundle = await submittedBy(team.measurer);
  const supervisor = await openApp(team.supervisor, detailOf(bundle));
  await tap(supervisor, "Request redo");
  await fill(supervisor, { Comment: "   " });
  await tap(supervisor, "Send request");
  await expect(text(supervisor, "Write a comment")).toBeVisible();
  expect((await team.supervisor.reload(bundle)).status).toBe("submitted");

  await fill(supervisor, { Comment: "Board 3 is two boards." });
  await tap(supervisor, "Send request");
  await expectStatus(supervisor, "Redo requested");

  const measurer = await openApp(team.measurer);
  await expect(text(measurer, "1 bundle needs a redo")).toBeVisible();
  await tap(measurer, "Show");
  await expect(text(measurer, "Board 3 is two boards.").first()).toBeVisible();
  await tap(measurer, "Edit");
  await expect(button(measurer, "Cluster")).toBeEnabled();
  expect((await team.measurer.reload(bundle)).status).toBe("draft");
  await tap(measurer, "Submit");
  await expectStatus(measurer, "Submitted");
  await expect(measurer.getByRole("listitem").first()).toContainText("Submitted");
  await expect(measurer.getByRole("listitem").nth(1)).toContainText("Reopened");
});

test("a retake after a redo request keeps the bundle's code and history", async ({ openApp, team }) => {
  const bundle = await team.supervisor.move(await submittedBy(team.measurer), "redo_requested", "Too dark.");
  const page = await openApp(team.measurer, detailOf(bundle));
  for (const name of ["Retake", "Take photo", "Use photo", "Submit"]) await tap(page, name);
  await expectStatus(page, "Submitted");
  await expect(text(page, "Photo retaken")).toBeVisible();
  const retaken = await team.measurer.reload(bundle);
  expect(retaken.bundleCode).toBe(bundle.bundleCode);
  expect(retaken.photoId).not.toBe(bundle.photoId);
});

test("a locked bundle shows a measurer no edit controls, and the server rejects their edit", async ({
  openApp,
  team,
}) => {
  const bundle = await submittedBy(team.measurer);
  const supervisor = await openApp(team.supervisor, detailOf(bundle));
  await tap(supervisor, "Lock");
  await expectStatus(supervisor, "Locked");

  const measurer = await openApp(team.measurer, detailOf(bundle));
  await expectStatus(measurer, "Locked");
  for (const name of ["Edit", "Unlock", "More actions"]) await expect(button(measurer, name)).toHaveCount(0);
  await tap(measurer, "Show the boards");
  await expect(text(measurer, "Board widths")).toBeVisible();
  for (const name of ["Cluster", "Submit", "Save"]) await expect(button(measurer, name)).toHaveCount(0);

  const { version } = await team.measurer.reload(bundle);
  const edit = await team.measurer.put(`/measurements/${bundle.id}`, { version, species: "Oak" });
  expect([edit.status, edit.body.code]).toEqual([403, "locked"]);

  await tap(supervisor, "Unlock");
  await expectStatus(supervisor, "Submitted");
});

test("Delete asks first, then removes the bundle from Home with its photo and exports", async ({
  openApp,
  team,
  server,
}) => {
  const bundle = await submittedBy(team.measurer);
  const { url: exportUrl } = accepted(
    await team.supervisor.post(`/measurements/${bundle.id}/exports`, { format: "pdf" }),
  );
  const filesOfBundle = () =>
    readdirSync(server.dataDir, { recursive: true }).filter((path) => path.includes(bundle.id));
  expect(filesOfBundle()).not.toEqual([]);
  const measurer = await openApp(team.measurer, detailOf(bundle));
  await expectStatus(measurer, "Submitted");

  const page = await openApp(team.supervisor);
  await bundleRows(page).tap();
  await tapMore(page, "Delete");
  await tap(page, "Cancel");
  await tap(page, "Delete");
  await button(dialog(page, `Delete bundle ${bundle.bundleCode}?`), "Delete").tap();

  await emptyHome(page);
  for (const url of [bundle.photoUrl, exportUrl]) expect((await team.supervisor.get(url)).status).toBe(404);
  expect(filesOfBundle()).toEqual([]);
  await expect(text(measurer, "This bundle has been deleted.")).toBeVisible();
});

test("an action on a bundle that has changed meanwhile asks for a reload", async ({ openApp, team }) => {
  const bundle = await submittedBy(team.measurer);
  const blockSync = (page) => page.route(/since=/, () => {});
  const page = await openApp(team.supervisor, { ...detailOf(bundle), serviceWorkers: "block", onPage: blockSync });
  await expect(text(page, "History")).toBeVisible();
  await page.route(`**/measurements/${bundle.id}`, (route) => route.fulfill({ json: bundle }));
  await team.supervisor.edit(bundle, { species: "Larch" });
  await tap(page, "Lock");
  await expect(text(page, "Changed by someone else — reload")).toBeVisible();

  await page.unroute(`**/measurements/${bundle.id}`);
  await tap(page, "Reload");
  await expect(text(page, "Larch · Edged")).toBeVisible();
  await tap(page, "Lock");
  await expectStatus(page, "Locked");
});

test("Home searches and filters, totals what it lists, and keeps archived bundles aside", async ({
  openApp,
  team,
  server,
}) => {
  const oak = await submittedBy(team.measurer, { bundleCode: "OAK-1", species: "Oak" });
  const lastMonth = new Date(Date.now() - 20 * 86_400_000).toISOString();
  await server.app.db.updateTable("accounts").set({ createdAt: lastMonth }).where("id", "=", oak.accountId).execute();
  await team.supervisor.measure({ bundleCode: "OLD-1", createdAt: lastMonth });
  const page = await openApp(team.supervisor);
  await expect(bundleRows(page)).toHaveText([/OAK-1/, /OLD-1/]);

  const expectOnly = async (code) => {
    await expect(bundleRows(page)).toHaveText([new RegExp(code)]);
    await field(page, "Search by bundle code").fill("nothing");
    await tap(page, "Clear filters");
  };
  await field(page, "Search by bundle code").fill("oak");
  await expect(page.getByTestId("totals")).toContainText(
    `${oak.volumeM3.toFixed(3)} m³1 bundle · ${oak.boardCount} pieces`,
  );
  await expectOnly("OAK-1");
  await page.getByRole("checkbox", { name: "Mine only" }).tap();
  await expectOnly("OLD-1");
  for (const [filter, option, code] of [
    ["Status", "Draft", "OLD-1"],
    ["Species", "Oak", "OAK-1"],
    ["Date", "Last 7 days", "OAK-1"],
  ]) {
    await tap(page, filter);
    await choose(page, option);
    await expectOnly(code);
  }
  await tap(page, "Date");
  await fill(page, { To: new Date(Date.now() - 5 * 86_400_000).toISOString().slice(0, 10) });
  await tap(page, "Done");
  await expectOnly("OLD-1");

  await bundleRows(page).first().tap();
  await tapMore(page, "Archive");
  await expectStatus(page, "Archived");
  await page.goBack();
  await expectOnly("OLD-1");
  await tap(page, "Status");
  await choose(page, "Archived");
  await bundleRows(page).filter({ hasText: "OAK-1" }).tap();
  await tap(page, "Restore");
  await expectStatus(page, "Submitted");
});
