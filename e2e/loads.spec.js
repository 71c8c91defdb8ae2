import { readPdf } from "../vision/test/read-pdf.js";
import { accepted } from "../server/test/support/client.js";
import { newLoad, newPack, ship, stockRows } from "../server/test/support/loads.js";
import { testPhoto } from "../server/test/support/photos.js";
import { expect, test } from "./support/fixtures.js";
import {
  bundleRows,
  button,
  choose,
  dialog,
  download,
  expectStatus,
  field,
  fill,
  givePhoto,
  openFromMenu,
  tap,
  text,
} from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

// Each is 20 pieces and 0.4256 m³.
const pack = ({ measurer }, bundleCode, fields) => newPack(measurer, { bundleCode, ...fields }, testPhoto());
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const confirm = (page, question, answer) => button(dialog(page, question), answer).tap();

test("20 packs become a shared packing list within 30 taps, and leave the stock", async ({ team, openApp }) => {
  await pack(team, "Stays");
  for (let n = 1; n <= 20; n++) await pack(team, `P-${n}.`, { grade: n % 2 ? "A" : "B" });
  const page = await openApp(team.supervisor);
  await expect(shown(page, "stock")).toHaveText("In stock: 8.938 m³");
  await page.evaluate(() => addEventListener("touchstart", () => (window.taps = (window.taps ?? 0) + 1), true));

  await tap(page, "Select for a load");
  for (let n = 20; n >= 1; n--)
    await bundleRows(page)
      .filter({ hasText: `P-${n}.` })
      .tap();
  await tap(page, /^Load 20 bundles · 8\.512\sm³/);
  const typed = { Customer: "Example Joinery", Order: "PO 7", Vehicle: "Trailer 2", "Waybill or seal": "Seal 0042" };
  for (const [label, value] of Object.entries(typed)) {
    await field(page, label).tap();
    await page.keyboard.type(value);
  }
  await tap(page, "Ship");
  await confirm(page, "Ship to Example Joinery?", "Ship");
  const { name, bytes } = await download(page, "Share packing list");
  expect(await page.evaluate(() => window.taps)).toBe(29);

  const [list] = await readPdf(bytes);
  expect(name).toBe("load-1.pdf");
  for (const words of [...Object.values(typed), "Total (Bundles: 20) 400 8.512"]) expect(list.text).toContain(words);
  expect(list.text.match(/^\d+ P-\d+\. /gm)).toHaveLength(20);
  await tap(page, "Back");
  await expect(shown(page, "stock")).toHaveText("In stock: 0.426 m³");
  await expect(shown(page, "totals")).toContainText("8.938 m³");
  expect(await stockRows(team.measurer)).toMatchObject([{ bundles: 1, volumeM3: 0.4256 }]);
  await field(page, "Search by bundle code").fill("joinery");
  await expect(shown(page, "totals")).toContainText("20 bundles");
});

test("a scanner fills a load, and whatever cannot go is refused by name", async ({ team, openApp }) => {
  const [, redone] = [await pack(team, "A-1"), await pack(team, "A-2")];
  await team.measurer.measure({ bundleCode: "D-1" }, testPhoto());
  await newLoad(team.supervisor, [await pack(team, "T-1")]);
  const page = await openApp(team.supervisor);
  await openFromMenu(page, "Loads");
  await tap(page, "New load");
  await field(page, "Type or scan a bundle code").tap();
  await pack(team, "NEW");
  await page.keyboard.type("A-1\nD-1\n a-2 \nT-1\nA-1\n\nX-9\nNEW\n");
  await expect(bundleRows(page)).toHaveText([/NEW/, /A-2/, /A-1/]);
  for (const words of ["D-1 is not in stock: Draft.", "T-1 is already on load 1.", "No bundle has the code X-9."]) {
    await expect(text(page, words)).toBeVisible();
  }

  await tap(page, "Back");
  await tap(page, "Keep editing");
  await tap(page, "Ship");
  await expect(text(page, "Enter a customer")).toBeInViewport();
  await fill(page, { Customer: "Example Flooring" });
  await team.supervisor.move(redone, "redo_requested", "Count again");
  await tap(page, "Ship");
  await confirm(page, "Ship to Example Flooring?", "Ship");
  await expect(text(page, "Neither submitted nor locked: A-2")).toBeVisible();
  await tap(page, "Take A-2 off");
  await tap(page, "Save");
  await expect(button(page, "Saved")).toBeVisible();
  await tap(page, "Back");
  await expect(shown(page, "load").first()).toHaveText(/Load 2 · Example Flooring.*2 bundles.*Not shipped/);
});

test("Stock lists products and their packs, fills an open load, and looks back", async ({ team, openApp, server }) => {
  const gone = await pack(team, "O-1", { species: "Red oak", grade: "FAS" });
  await server.app.db
    .updateTable("stockEntries")
    .set({ at: "2020-06-15T12:00:00.000Z" })
    .where("measurementId", "=", gone.id)
    .execute();
  accepted(await team.supervisor.delete(`/measurements/${gone.id}`));
  await pack(team, "O-2", { species: "Red oak", grade: "FAS" });
  await pack(team, "O-3", { species: "red  OAK", grade: "fas" });
  await newLoad(team.supervisor, [await pack(team, "S-1")]);
  const page = await openApp(team.supervisor);
  await openFromMenu(page, "Stock");
  await expect(shown(page, "product")).toHaveText([/Red oak · 38 mm · FAS.*2 bundles.*0\.851 m³.*40 pieces/, /Spruce/]);

  await shown(page, "product").first().tap();
  for (const name of ["Select all", "Done", /^Load 2 bundles/]) await tap(page, name);
  await shown(page, "load").tap();
  await tap(page, "Save");
  await tap(page, "Export");
  expect(`${(await download(page, "CSV")).bytes}`.match(/^\w-\d/gm)).toEqual(["O-2", "O-3", "S-1"]);

  for (const name of ["Back", "Past date"]) await tap(page, name);
  await fill(page, { "Stock at the end of": "2020-06-30" });
  await tap(page, "Done");
  await expect(shown(page, "product")).toHaveText([/Red oak.*1 bundle/]);
  await tap(page, "Export");
  expect((await download(page, "XLS")).name).toBe("stock-2020-06-30.xls");
  await shown(page, "product").tap();
  await expect(bundleRows(page)).toHaveText([/O-1/]);
});

test("a shipped bundle leads to its load, whose undoing needs a connection", async ({ team, openApp }) => {
  const bundle = await pack(team, "1");
  accepted(await ship(team.supervisor, await newLoad(team.supervisor, [bundle])));
  const page = await openApp(team.supervisor, { screen: "Detail", id: bundle.id });
  await expectStatus(page, "Shipped");
  for (const name of ["Unlock", "More actions"]) await expect(button(page, name)).toHaveCount(0);
  await tap(page, "Show");
  await expect(button(page, "Undo shipping")).toBeEnabled();

  await page.context().setOffline(true);
  await expect(text(page, "Loads need a connection.")).toBeVisible();
  for (const name of ["Undo shipping", "Share packing list"]) await expect(button(page, name)).toBeDisabled();
  await page.context().setOffline(false);
  await tap(page, "Undo shipping");
  await confirm(page, "Return this load to stock?", "Undo shipping");
  await tap(page, "Delete load");
  await confirm(page, "Delete this load?", "Delete");
  await expectStatus(page, "Locked");
  await expect(button(page, "Show")).toHaveCount(0);
  await expect(page.getByRole("listitem").first()).toContainText("Shipping undone");
});

test("a load whose first reply was lost is made once, with what was typed since", async ({ team, openApp }) => {
  const page = await openApp(team.supervisor);
  await openFromMenu(page, "Loads");
  await tap(page, "New load");
  await page.route("**/loads", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await fill(page, { Customer: "Example Joinery" });
  await tap(page, "Save");
  await expect(text(page, "The server does not answer")).toBeVisible();
  await fill(page, { Order: "PO 7" });
  await tap(page, "Save");
  await expect(button(page, "Saved")).toBeVisible();
  expect(accepted(await team.supervisor.get("/loads")).loads).toMatchObject([{ number: 1, order: "PO 7" }]);
});

test("a load that changed elsewhere is reloaded with what was typed and scanned here", async ({ team, openApp }) => {
  const [first, second] = [await pack(team, "A-1"), await pack(team, "A-2"), await pack(team, "A-3")];
  const { id } = await newLoad(team.supervisor, [first]);
  const page = await openApp(team.supervisor, { screen: "Load", id });
  await fill(page, { Order: "PO 7", "Type or scan a bundle code": "A-3" });
  for (const name of ["Add bundle", "Take A-1 off"]) await tap(page, name);
  const elsewhere = { version: 1, vehicle: "Trailer 2", measurementIds: [first.id, second.id] };
  accepted(await team.supervisor.put(`/loads/${id}`, elsewhere));
  for (const name of ["Save", "Reload"]) await tap(page, name);
  await expect(bundleRows(page)).toHaveText([/A-3/, /A-2/]);
  await tap(page, "Save");
  await expect(button(page, "Saved")).toBeVisible();
  expect(accepted(await team.supervisor.get(`/loads/${id}`))).toMatchObject({ order: "PO 7", vehicle: "Trailer 2" });
  for (const name of ["Export", "PDF"]) await tap(page, name);
  await expect(page.getByRole("img", { name: "Page 1" })).toBeAttached();
});

test("the supervisor's grades are offered in a measurer's form", async ({ team, openApp }) => {
  const supervisor = await openApp(team.supervisor);
  await openFromMenu(supervisor, "Settings");
  await fill(supervisor, { "Another grade": "FAS" });
  await tap(supervisor, "Add grade");
  await expect(button(supervisor, "Remove FAS")).toBeVisible();

  const page = await openApp(team.measurer);
  await tap(page, "New measurement");
  await givePhoto(page, testPhoto());
  for (const name of ["Use photo", "The team’s grades"]) await tap(page, name);
  await choose(page, "FAS");
  await expect(field(page, "Grade")).toHaveValue("FAS");
});
