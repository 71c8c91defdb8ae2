import { once } from "node:events";
import { createServer } from "node:http";
import { formatAmount } from "../core/tally-text.js";
import { Client } from "../server/test/support/client.js";
import { expect, test } from "./support/fixtures.js";
import {
  bundleRows,
  button,
  choose,
  dialog,
  emptyHome,
  field,
  fill,
  givePhoto,
  openFromMenu,
  tap,
  text,
} from "./support/steps.js";
import { BUNDLE_PHOTO } from "./support/team.js";

// The webhook's receiver is on this machine.
test.use({ stackSettings: { standIn: true, allowPrivateWebhooks: true } });

test("check 11: in Romanian the labels change, and decimals take a comma", async ({ team, openApp }) => {
  const draft = await team.measurer.measure();
  const page = await openApp(team.measurer);
  await openFromMenu(page, "Settings");
  await choose(page, "Română");
  await expect(page.getByRole("heading", { name: "Setări" })).toBeVisible();

  await page.reload();
  await expect(button(page, "Măsurătoare nouă")).toBeVisible();
  await bundleRows(page).tap();
  await expect(button(page, "Trimite")).toBeVisible();
  await expect(page.getByTestId("volume")).toHaveText(formatAmount(draft, "metric", "en").replace(".", ","));
});

test("the language follows the phone's, and is English when that is not one of the eight", async ({
  team,
  openApp,
}) => {
  await expect(button(await openApp(team.measurer, { locale: "de-AT" }), "Neue Messung")).toBeVisible();
  await expect(button(await openApp(team.measurer, { locale: "fi-FI" }), "New measurement")).toBeVisible();
});

test("a new bundle starts from the chosen units, reference and species", async ({ team, openApp }) => {
  const page = await openApp(team.measurer);
  await emptyHome(page);
  await openFromMenu(page, "Settings");
  await choose(page, "Imperial");
  await choose(page, "None");
  await fill(page, { "Another species": " Black walnut " });
  await tap(page, "Add species");
  await tap(page, "Back");

  await tap(page, "New measurement");
  await givePhoto(page, BUNDLE_PHOTO);
  await tap(page, "Use photo");
  await text(page, "Black walnut").tap();
  await expect(field(page, "Species")).toHaveValue("Black walnut");
  for (const name of ["Imperial", "None"]) await expect(page.getByRole("radio", { name })).toBeChecked();
});

test("check 12: the key, shown once, reads only submitted and locked tallies", async ({ team, openApp, server }) => {
  const { measurer, supervisor } = team;
  await measurer.measure({ bundleCode: "DRAFT" });
  await measurer.move(await measurer.measure({ bundleCode: "SUBMITTED" }), "submitted");
  await supervisor.move(await measurer.move(await measurer.measure({ bundleCode: "LOCKED" }), "submitted"), "locked");
  const page = await openApp(supervisor);
  await openFromMenu(page, "Integration");
  await tap(page, "Generate");
  const inventory = new Client(server, { token: await page.getByTestId("api-key").textContent() });

  const { body } = await inventory.get("/api/v1/measurements");
  expect(body.measurements.map(({ bundleCode }) => bundleCode)).toEqual(["SUBMITTED", "LOCKED"]);

  await tap(page, "Back");
  await openFromMenu(page, "Integration");
  await expect(text(page, "A key exists")).toBeVisible();
  await expect(page.getByTestId("api-key")).toBeHidden();
  await tap(page, "Revoke");
  await button(dialog(page, "Revoke the key?"), "Revoke").tap();
  await expect(text(page, "No key")).toBeVisible();
  expect((await inventory.get("/api/v1/measurements")).status).toBe(401);
});

test("a webhook address is checked, and the result of its last call is shown", async ({ team, openApp }) => {
  const receiver = createServer((request, response) => response.end())
    .listen(0, "127.0.0.1")
    .unref();
  await once(receiver, "listening");
  const page = await openApp(team.supervisor);
  await openFromMenu(page, "Integration");
  await fill(page, { "Webhook address": "not an address" });
  await tap(page, "Save");
  await expect(text(page, /^Enter a webhook address such as/)).toBeVisible();

  await fill(page, { "Webhook address": `http://127.0.0.1:${receiver.address().port}/hook` });
  await tap(page, "Save");
  await expect(page.getByTestId("webhook-secret")).toContainText("whsec_");
  await team.measurer.move(await team.measurer.measure(), "submitted");
  await expect(async () => {
    await tap(page, "Refresh");
    await expect(text(page, "The last call was delivered")).toBeVisible({ timeout: 1000 });
  }).toPass();
  receiver.close();
});
