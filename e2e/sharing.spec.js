import { read, utils } from "@e965/xlsx";
import { readPdf } from "../vision/test/read-pdf.js";
import { expect, test } from "./support/fixtures.js";
import { button, download, tap, text } from "./support/steps.js";

async function openSubmitted({ team: { measurer }, openApp }, fields) {
  const bundle = await measurer.move(await measurer.measure(fields), "submitted");
  return { bundle, page: await openApp(measurer, { screen: "Detail", id: bundle.id }) };
}

test("check 9: each export has one row for each board, and the PDF opens in the viewer", async ({ team, openApp }) => {
  const { bundle, page } = await openSubmitted({ team, openApp }, { bundleCode: "1042" });
  const boardRows = bundle.boards.map(({ index, widthMm }) => [index, widthMm]);

  for (const format of ["csv", "xls"]) {
    await tap(page, "Export");
    const { name, bytes } = await download(page, format.toUpperCase());
    const rows = utils.sheet_to_json(Object.values(read(bytes).Sheets)[0]);
    expect(name).toBe(`bundle-1042.${format}`);
    expect(rows.map(({ index, widthMm }) => [index, widthMm])).toEqual(boardRows);
  }

  await tap(page, "Export");
  await tap(page, "PDF");
  await expect(page.getByRole("img", { name: "Page 1" })).toBeAttached();
  const { name, bytes } = await download(page, "Share PDF");
  expect(name).toBe("bundle-1042.pdf");
  const printed = (await readPdf(bytes)).map((sheet) => sheet.text).join("\n");
  expect(printed.match(/^\d+ \d+ 4,000 mm 0\.\d{4}\b/gm)).toHaveLength(bundle.boardCount);
});

test("Share hands over the PDF, and waits for a connection", async ({ team, openApp }) => {
  const { page } = await openSubmitted({ team, openApp });
  const { bytes } = await download(page, "Share");
  expect(bytes.subarray(0, 5).toString()).toBe("%PDF-");

  await page.context().setOffline(true);
  for (const name of ["Export", "Share", "Print tag"]) await expect(button(page, name)).toBeDisabled();
});

test("check 10: the tag's file is one ZPL label with the bundle code", async ({ team, openApp }) => {
  const { page } = await openSubmitted({ team, openApp }, { bundleCode: "OAK-77", species: "Дуб" });
  await tap(page, "Print tag");
  await expect(page.getByRole("img", { name: "Bundle tag" })).toContainText("OAK-77");
  await expect(text(page, /^Дуб$/)).toBeVisible();

  const { name, bytes } = await download(page, "Share ZPL file");
  expect(name).toBe("bundle-OAK-77.zpl");
  expect(bytes.toString()).toMatch(/^\^XA.*OAK-77.*\^XZ$/s);
});
