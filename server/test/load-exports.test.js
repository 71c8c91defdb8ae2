import assert from "node:assert/strict";
import { test } from "node:test";
import { read, utils } from "@e965/xlsx";
import { LANGUAGES } from "../../core/languages.js";
import { TEXTS } from "../../core/texts/index.js";
import { readPdf } from "../../vision/test/read-pdf.js";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { newLoad, newPack, ship } from "./support/loads.js";
import { testPhoto } from "./support/photos.js";

const server = useServer();

async function download(client, path, format, options) {
  const { url, fileName } = accepted(await client.post(`${path}/exports`, { format, ...options }));
  return Object.assign(accepted(await client.get(url)), { fileName });
}

const pdfPages = async (...request) => (await readPdf(await download(...request))).map(({ text }) => text);
const sheetsOf = (file) =>
  Object.values(read(file, { raw: true }).Sheets).map((sheet) => utils.sheet_to_json(sheet, { header: 1 }));
const rowOf = (rows, first) => rows.find((row) => row[0] === first);

// As measured, each bundle is 20 pieces and 0.4256 m³.
async function newShipment() {
  const supervisor = await newSupervisor(server);
  accepted(await supervisor.put("/account", { address: "1 Mill Lane\nExample Town" }));
  const bundles = [
    await newPack(supervisor, { bundleCode: "10", species: "Spruce", grade: "A" }),
    await newPack(supervisor, { bundleCode: "007", species: "Oak", tallyRule: "nhla" }, testPhoto({ markers: false })),
    await newPack(supervisor, { bundleCode: "9", species: "spruce", grade: "a" }),
  ];
  const load = await newLoad(supervisor, bundles, { order: "PO 7", vehicle: "Trailer 2", reference: "Seal 0042" });
  return { supervisor, bundles, load, path: `/loads/${load.id}` };
}

test("the PDF has the parties, the lines, their sums, the rules and lines to sign, and then each grid", async () => {
  const { supervisor, load, path } = await newShipment();
  assert.match((await pdfPages(supervisor, path, "pdf"))[0], /has not been shipped/);
  accepted(await ship(supervisor, load));
  const [list, grids] = await pdfPages(supervisor, path, "pdf");
  const inOrder = [
    ...[
      "Test mill",
      "1 Mill Lane, Example Town",
      "Packing list 1",
      "Example Joinery",
      "PO 7",
      "Trailer 2",
      "Seal 0042",
    ],
    ...["Oak · 38 mm", "1 007 13 ft NHLA surface measure 20", "Subtotal (Bundles: 1) 20"],
    ...["Spruce · 38 mm · A", "2 9 4,000 mm As measured 20 0.426", "3 10 ", "Subtotal (Bundles: 2) 40 0.851"],
    `Total (Bundles: 3) 60 ${load.totals.volumeM3.toFixed(3)} ${load.totals.boardFeet.toFixed(2)}`,
    ...["Tally rule: As measured", "Tally rule: NHLA", "results not guaranteed: 007", "Dispatched by", "Received by"],
  ];
  let position = 0;
  for (const words of inOrder) assert.ok((position = list.indexOf(words, position)) >= 0, `${words} in ${list}`);
  assert.doesNotMatch(list, /not been shipped/);
  assert.deepEqual(grids.match(/^\d+(?= · )/gm), ["007", "9", "10"]);
  assert.match(grids, /4,000 mm 4 4 8 4 20 0\.426/);
});

test("the XLS and the CSV have a row for each pack, and the XLS the sums and grids too", async () => {
  const { supervisor, bundles, load, path } = await newShipment();
  const xls = await download(supervisor, path, "xls");
  const [list, grids] = sheetsOf(xls);
  const { volumeM3, boardFeet } = bundles[1].tally;
  assert.equal(xls.fileName, "load-1.xls");
  assert.deepEqual(rowOf(list, "007").slice(4), [20, volumeM3, boardFeet, "13 ft", "NHLA surface measure"]);
  assert.deepEqual(rowOf(list, "Spruce").slice(1, 6), ["38 mm", "A", 2, 40, 0.8512]);
  assert.deepEqual(rowOf(list, "Total").slice(3), Object.values(load.totals));
  assert.equal(grids.filter(([label]) => label === "Total").length, 3);

  const lines = (await download(supervisor, path, "csv", { language: "de" })).toString().trimEnd().split("\r\n");
  assert.equal(lines.length, 4);
  assert.match(lines[0], /^\ufeffbundleCode;species;grade;thicknessMm;/);
  assert.equal(
    lines[2],
    "9;Spruce;A;38;4000;4000;20;0,425600;180,3591;measured;1;Example Joinery;PO 7;Trailer 2;Seal 0042;",
  );
});

test("the stock exports as it is now or as it was", async () => {
  const { supervisor, load } = await newShipment();
  accepted(await ship(supervisor, load));
  const measurer = await supervisor.addMeasurer();
  const then = { asOf: load.createdAt, timeZone: "UTC" };
  const xls = await download(measurer, "/stock", "xls", then);
  assert.equal(xls.fileName, `stock-${load.createdAt.slice(0, 10)}.xls`);
  assert.deepEqual(rowOf(sheetsOf(xls)[0], "Total").slice(3, 5), [3, 60]);
  assert.match(`${await download(measurer, "/stock", "csv", then)}`, /\nSpruce,38,A,2,40,0\.851200,360\.7181\r\n$/);
  assert.equal(sheetsOf(await download(measurer, "/stock", "csv"))[0].length, 1);
  assertRefused(await measurer.post("/stock/exports", { format: "pdf" }), 422, "value_invalid", "format");
});

test("users' text stays text in every file", async () => {
  const supervisor = await newSupervisor(server);
  const texts = { bundleCode: "=1+1", species: '@SUM(A1);"Дуб",=2', grade: "-橡木" };
  const loadTexts = { customer: "+cmd|' /C calc'!A0", order: "{{max}} $& <b>" };
  const load = await newLoad(supervisor, [await newPack(supervisor, texts)], loadTexts);
  const typed = Object.values({ ...texts, ...loadTexts });

  for (const [path, wanted] of [
    [`/loads/${load.id}`, typed],
    ["/stock", [texts.species, texts.grade]],
  ]) {
    const [header, row] = sheetsOf(await download(supervisor, path, "csv"))[0];
    const cells = Object.values(read(await download(supervisor, path, "xls")).Sheets).flatMap(Object.values);
    assert.equal(row[header.indexOf("pieces")], "20");
    for (const text of wanted) {
      assert.ok(row.includes(text === loadTexts.order ? text : `'${text}`), text);
      const { t, f } = cells.find((cell) => cell.v === text);
      assert.deepEqual([t, f], ["s", undefined]);
    }
  }
  const [list] = await pdfPages(supervisor, `/loads/${load.id}`, "pdf");
  for (const text of typed) assert.ok(list.includes(text), text);
});

test("the files come in every language, also for a load with nothing on it", async () => {
  const supervisor = await newSupervisor(server);
  const path = `/loads/${(await newLoad(supervisor, [])).id}`;
  for (const language of LANGUAGES) {
    const { packingList, stock } = TEXTS[language].shipping;
    assert.ok((await pdfPages(supervisor, path, "pdf", { language }))[0].includes(packingList));
    assert.equal(read(await download(supervisor, path, "xls", { language })).SheetNames[0], packingList);
    assert.equal(read(await download(supervisor, "/stock", "xls", { language })).SheetNames[0], stock);
  }
});
