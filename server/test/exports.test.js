import assert from "node:assert/strict";
import { test } from "node:test";
import { read, utils } from "@e965/xlsx";
import sharp from "sharp";
import { LANGUAGES } from "../../core/languages.js";
import { layoutTag } from "../../core/tag/layout.js";
import { charactersToDraw, tagToZpl } from "../../core/tag/zpl.js";
import { printTag, scan } from "../../core/test/print-tag.js";
import { TEXTS } from "../../core/texts/index.js";
import { readPdf } from "../../vision/test/read-pdf.js";
import { drawable } from "../exports/fonts.js";
import { accepted, assertRefused } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";

const server = useServer();

async function download(client, { id }, format, language) {
  const { url } = accepted(await client.post(`/measurements/${id}/exports`, { format, language }));
  const reply = await client.get(url);
  accepted(reply);
  return reply;
}

const csvLines = async (...request) => (await download(...request)).body.toString().trimEnd().split("\r\n");

async function pdfText(client, measurement, language) {
  const pages = await readPdf((await download(client, measurement, "pdf", language)).body);
  return pages.map((page) => page.text).join("\n");
}

/** The numbers in the PDF's list of boards. */
const listedBoards = (text) =>
  [...text.matchAll(/^(\d+) [\d* ]+ 4,000 mm 0\.\d{4}\s*$/gm)].map((match) => Number(match[1]));

test("CSV, XLS and PDF each have one row for each of 500 boards", async () => {
  const { measurer } = await server.newTeam();
  const measurement = await measurer.move(await measurer.measure({}, testPhoto({ boards: 500 })), "submitted");
  const indexes = Array.from({ length: 500 }, (_, i) => i + 1);

  const [header, ...lines] = await csvLines(measurer, measurement, "csv");
  assert.equal(header, "\ufeffindex,widthMm,lengthMm,thicknessMm,volumeM3,source");
  assert.deepEqual(
    lines.map((line) => parseInt(line)),
    indexes,
  );

  const { Sheets } = read((await download(measurer, measurement, "xls")).body);
  assert.deepEqual(
    utils.sheet_to_json(Sheets.Tally).map((row) => row.index),
    indexes,
  );

  const text = await pdfText(measurer, measurement);
  assert.deepEqual(listedBoards(text), indexes);
  assert.ok(text.includes(`${measurement.volumeM3.toFixed(3)} m³`));
  assert.doesNotMatch(text, /Draft/);
});

test("25.4 mm is one number in a German spreadsheet, and no cell is text that a user typed", async () => {
  const { measurer } = await server.newTeam();
  const measurement = await measurer.measure({ thicknessMm: 25.4, species: "=1+1", bundleCode: "=2+2" });
  assert.equal((await csvLines(measurer, measurement, "csv", "de"))[1], "1;100;4000;25,4;0,010160;ai");
  assert.equal((await csvLines(measurer, measurement, "csv", "zh-Hans"))[1], "1,100,4000,25.4,0.010160,ai");

  const { body } = await download(measurer, measurement, "xls", "de");
  assert.equal(body.toString("hex", 0, 4), "d0cf11e0", "a real .xls is a compound file");
  const rows = utils.sheet_to_json(read(body).Sheets["Aufmaßliste"], { header: 1 });
  assert.deepEqual(rows[1], [1, 100, 4000, 25.4, 0.01016, "ai"]);
  assert.doesNotMatch(rows.flat().join(), /=/);
});

test("an export shows the latest edit, at a new address, and goes with its measurement", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const draft = await measurer.measure();
  const exportUrl = async () =>
    accepted(await measurer.post(`/measurements/${draft.id}/exports`, { format: "csv" })).url;
  const firstUrl = await exportUrl();
  const [first, second, ...rest] = draft.boards;
  await measurer.edit(draft, {
    boards: [{ ...first, deleted: true }, { ...second, widthMm: 77, widthTyped: true }, ...rest],
  });

  assert.notEqual(await exportUrl(), firstUrl);
  const lines = await csvLines(measurer, draft, "csv");
  assert.deepEqual([lines.length, lines[1]], [20, "1,77,4000,38,0.011704,ai"]);
  assert.match(await pdfText(measurer, draft), /Width entered by hand.*^1 \* 77 /ms);

  accepted(await supervisor.delete(`/measurements/${draft.id}`));
  assertRefused(await measurer.get(firstUrl), 404, "not_found");
});

test("the PDF marks a draft, states the width rule and carries the warnings", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure({ lumberType: "unedged" }, testPhoto({ markers: false }));
  const text = await pdfText(measurer, draft);
  assert.match(text, /Draft — this tally has not been submitted/);
  assert.match(text, /mean of both faces at the photographed end/);
  assert.match(text, /No reference found — results not guaranteed/);
});

test("the PDF shows any mix of alphabets in every language", async () => {
  const { measurer } = await server.newTeam();
  const species = "Дуб, Frasin ș, 橡木, =1+1";
  const measurement = await measurer.measure({ species, notes: "橡木ș".repeat(660) });
  for (const language of LANGUAGES) {
    const text = (await pdfText(measurer, measurement, language)).replace(/\s/g, "");
    for (const wanted of [species, TEXTS[language].terms.tallyByWidth])
      assert.ok(text.includes(wanted.replace(/\s/g, "")));
    assert.ok(text.match(/橡木ș/g).length > 650, "long notes are not cut off");
    assert.doesNotMatch(text, /\ufffd/, language);
  }
});

test("the fonts have every character of our texts, and mark one that they lack", () => {
  for (const character of new Set(`${JSON.stringify(TEXTS)}\u00a0\u202f`)) {
    for (const weight of ["regular", "bold"]) assert.equal(drawable(character, weight).character, character);
  }
  assert.equal(drawable("😀", "regular").character, "\ufffd");
});

test("any bundle code makes a safe file name", async () => {
  const { measurer } = await server.newTeam();
  const { headers } = await download(measurer, await measurer.measure({ bundleCode: 'Д"; x=/1' }), "csv");
  const expected = `attachment; filename="bundle-_-x-1.csv"; filename*=UTF-8''bundle-%D0%94-x-1.csv`;
  assert.equal(headers.get("content-disposition"), expected);
});

test("an unknown format or language, or a bundle without boards, is refused clearly", async () => {
  const { measurer } = await server.newTeam();
  const { id } = await measurer.measure({}, testPhoto({ boards: 0 }));
  const ask = (body) => measurer.post(`/measurements/${id}/exports`, body);
  const unknown = await ask({ format: "docx" });
  assertRefused(unknown, 422, "value_invalid", "format");
  assert.match(unknown.body.message, /csv.*xls.*pdf/);
  assertRefused(await ask({ format: "pdf", language: "xx" }), 422, "value_invalid", "language");
  assertRefused(await ask({ format: "pdf" }), 422, "no_boards");
});

test("a tag's Cyrillic, Chinese and Romanian letters print from the server's outlines", async () => {
  const { measurer } = await server.newTeam();
  const measurement = await measurer.measure({ bundleCode: "A^XZ~_1" });
  const inks = new Set();
  for (const species of ["Д", "у", "ș", "ț", "橡", "木"]) {
    const layout = layoutTag({ ...measurement, species }, "ru");
    const { glyphs } = accepted(await measurer.post("/glyphs", { characters: charactersToDraw(layout) }));
    const png = await printTag(tagToZpl(layout, glyphs));
    assert.equal((await scan(png))[0].text, "A^XZ~_1");

    const { x, y, size } = layout.items.find((item) => item.text === species);
    const dots = await sharp(png).extract({ left: x, top: y, width: size, height: size }).greyscale().raw().toBuffer();
    inks.add(dots.filter((value) => value < 128).length);
  }
  assert.ok(inks.size === 6 && Math.min(...inks) > 300, "six different shapes, not six boxes");
});
