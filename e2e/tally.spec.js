import { read, utils } from "@e965/xlsx";
import { accepted, Client } from "../server/test/support/client.js";
import { testPhoto } from "../server/test/support/photos.js";
import { readPdf } from "../vision/test/read-pdf.js";
import { test } from "./support/drafts.js";
import { expect } from "./support/fixtures.js";
import { typeSize } from "./support/results.js";
import {
  bundleRows,
  button,
  choose,
  download,
  emptyHome,
  expectStatus,
  field,
  fill,
  FIRST_BUNDLE,
  givePhoto,
  openFromMenu,
  tap,
  text,
} from "./support/steps.js";

test.use({ stackSettings: { standIn: true } });

// The draft's boards, but for a first one of 109 mm and a second of 114 mm. Each total is worked out by hand.
const withOddWidths = (client) => (draft) =>
  client.edit(draft, {
    boards: draft.boards.map((board, i) => ({ ...board, widthMm: [109, 114][i] ?? board.widthMm })),
  });
const SIZES = { thicknessMm: 38, defaultLengthMm: 4000 };
const RULES = [
  ["measured", "As measured", "metric", "0.426 m³"],
  ["nhla", "NHLA surface measure", "imperial", "176 bf"],
  ["whole_inch", "End tally, whole inches", "imperial", "180 bf"],
  ["cm_down", "Down to whole cm", "metric", "0.424 m³"],
  ["cm_nearest", "Nearest cm", "metric", "0.426 m³"],
  ["nominal", "Nominal widths", "metric", "0.428 m³"],
];

for (const [rule, name, units, total] of RULES) {
  test(`${rule}: every screen, file and the inventory API show ${total}`, async ({ team, server, openDraft }) => {
    const form = { units, nominalWidthsMm: "[112,150,180]" };
    const { page, volume } = await openDraft({ form, prepare: withOddWidths(team.measurer) });
    await tap(page, /^Edit bundle/);
    await choose(page, name);
    await tap(page, "Done");
    await expect(volume).toHaveText(total);

    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
    await expect(text(page, `Tally rule: ${name}`)).toBeVisible();
    await expect(page.getByRole("table").getByRole("row").last()).toContainText(total);

    const [sheet] = await readPdf((await download(page, "Share")).bytes);
    for (const words of [total, name]) expect(sheet.text).toContain(words);
    await tap(page, "Export");
    const grid = Object.values(read((await download(page, "XLS")).bytes).Sheets)[1];
    const [, , m3, feet] = utils.sheet_to_json(grid, { header: 1, raw: false }).find(([label]) => label === "Total");
    expect([`${m3} m³`, `${feet} bf`]).toContain(total);
    await tap(page, "Print tag");
    expect(String((await download(page, "Share ZPL file")).bytes)).toContain(`^FD${total}^FS`);

    const { key } = accepted(await team.supervisor.post("/integration/key"));
    const [{ tally }] = accepted(await new Client(server, { token: key }).get("/api/v1/measurements")).measurements;
    expect(tally.rule).toBe(rule);
    expect([`${tally.volumeM3.toFixed(3)} m³`, `${tally.boardFeet} bf`]).toContain(total);

    await page.goto(server.url);
    await openFromMenu(page, "Settings");
    await choose(page, units === "metric" ? /^Metric/ : /^Imperial/);
    await tap(page, "Back");
    await expect(bundleRows(page)).toContainText(total);
    await expect(page.getByTestId("totals")).toContainText(total);
  });
}

test("a cell of the grid lights up its boards, on Results and on Detail", async ({ openDraft }) => {
  const { page } = await openDraft();
  const cell = button(page, /^150 mm × 4,000 mm, 8 pieces/);
  const shapesIn = async (testId) => (await page.getByTestId(testId).getAttribute("d")).match(/M/g);
  await page.getByRole("tab", { name: /Tally by width/ }).tap();
  await cell.tap();
  await expect(cell).toHaveAttribute("aria-selected", "true");
  // The shade is one shape, with a hole for each board.
  expect(await shapesIn("spotlight")).toHaveLength(1 + 8);

  await tap(page, "Details and history");
  await expectStatus(page, "Draft");
  await cell.tap();
  expect(await shapesIn("lit-boards")).toHaveLength(8);
});

test("inches and feet read back as people write them", async ({ openDraft }) => {
  const { page, tile, showTiles } = await openDraft({ form: { units: "imperial" } });
  await tap(page, /^Edit bundle/);
  await fill(page, { Thickness: "6/4", "Default length": `8' 6"` });
  await tap(page, "Done");
  await showTiles();
  await tile(1).tap();
  await tap(page, /^Width/);
  await typeSize(page, "5 1/2");
  await page.getByRole("dialog").getByRole("textbox").press("Enter");
  await expect(tile(1)).toHaveAccessibleName(/5 1\/2 in.*8' 6"/);
  await expect(text(page, `6/4 in × 8' 6"`)).toBeVisible();
  await expect(page.getByTestId("scale")).toContainText("Entered 6/4 in");
});

test("Home adds up each bundle by its own rule, in the user's units and not the last bundle's", async ({
  team,
  openApp,
}) => {
  await team.measurer.measure({ ...SIZES, tallyRule: "nominal", nominalWidthsMm: "[100]" }, testPhoto());
  await team.measurer.measure({ ...SIZES, tallyRule: "nhla", units: "imperial" }, testPhoto());
  const page = await openApp(team.measurer);
  // 174 bf are 0.411 m³, and twenty nominal boards 0.304 m³.
  await expect(bundleRows(page).first()).toContainText(/0\.411 m³.*NHLA/);
  await expect(page.getByTestId("totals")).toContainText("0.715 m³");
});

test("the photo suggests nominal widths, and a board that fits none adds its own or counts as the nearest", async ({
  openDraft,
}) => {
  const { page, volume, stored } = await openDraft();
  await tap(page, /^Edit bundle/);
  await choose(page, "Nominal widths");
  const widths = page.getByRole("textbox", { name: "Nominal widths" });
  await expect(widths).toHaveValue("100; 120; 150; 180");
  await widths.fill("");
  await tap(page, "Done");
  await expect(text(page, "Enter 1 to 20 nominal widths.")).toBeVisible();
  await widths.fill("100, 150");
  await tap(page, "Done");

  await tap(page, "Check these (8)");
  const card = page.getByTestId("doubt").first();
  await expect(button(card, "100 mm")).toBeVisible();
  await tap(card, "120 mm");
  await tap(page, "The rest look right");
  // Four each of 100 and 120 mm, and twelve of 150 mm.
  await expect(volume).toHaveText("0.407 m³");
  await tap(page, "Submit");
  await expectStatus(page, "Submitted");
  expect(await stored()).toMatchObject({ nominalWidthsMm: [100, 120, 150], doubtCount: 0 });
});

test("the supervisor's rule starts the form, which then remembers the last", async ({ team, openApp }) => {
  const page = await openApp(team.supervisor);
  await emptyHome(page);
  await openFromMenu(page, "Settings");
  await tap(page, "Address");
  await page.getByRole("dialog").getByRole("textbox").fill("1 Mill Road");
  await tap(page, "Save");
  await tap(page, "Tally rule");
  await choose(page, "Down to whole cm");
  await tap(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await choose(page, "300 dpi");
  await tap(page, "Back");
  expect(accepted(await team.measurer.get("/account"))).toMatchObject({ tallyRule: "cm_down", address: "1 Mill Road" });

  for (const [next, rule] of [
    ["New measurement", "Down to whole cm"],
    [/^Next bundle/, "Nearest cm"],
  ]) {
    await tap(page, next);
    await givePhoto(page, testPhoto());
    await tap(page, "Use photo");
    await expect(page.getByRole("radio", { name: rule })).toBeChecked();
    await expect(field(page, "Thickness")).toBeVisible();
    await fill(page, FIRST_BUNDLE);
    await choose(page, "Nearest cm");
    await tap(page, "Analyse");
    await tap(page, "Submit");
    await expectStatus(page, "Submitted");
  }
  await tap(page, "Print tag");
  expect(String((await download(page, "Share ZPL file")).bytes)).toContain("^PW1200");
});
