import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { fileNameFor } from "../file-name.js";
import { LANGUAGES } from "../languages.js";
import { layoutTag } from "../tag/layout.js";
import { drawLettering } from "../tag/lettering.js";
import { charactersToDraw, tagToZpl } from "../tag/zpl.js";
import { totalsOf } from "../tally.js";
import { printTag, scan } from "./print-tag.js";
import { assertNear, forAll, rectangle } from "./support.js";

const boards = [
  { widthMm: 90, lengthMm: 3000 },
  { widthMm: 257, lengthMm: 4200 },
  { widthMm: 999, lengthMm: 9000, deleted: true },
];
const bundle = (fields) => ({
  ...{ bundleCode: "1042", species: "Oak", grade: "A", lumberType: "edged", units: "metric", thicknessMm: 25.4 },
  ...{ boards, ...totalsOf(boards, 25.4) },
  ...fields,
});

const BLOCK = { advance: 600, contours: [rectangle(50, 0, 500, 700)] };

/** The tag's ZPL, with a plain block for each letter that has to be drawn. */
function zplOf(layout) {
  return tagToZpl(layout, Object.fromEntries([...charactersToDraw(layout)].map((character) => [character, BLOCK])));
}

function previewOf({ width, height, items }) {
  const { path } = items.find((item) => item.type === "barcode");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${path}"/></svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" }).png().toBuffer();
}

test("a tag shows the code, species, sizes, pieces and volume", () => {
  const zpl = tagToZpl(layoutTag(bundle(), "en"));
  assert.match(zpl, /^\^XA.*\^XZ$/s);
  for (const text of ["1042", "Oak", "25.4 mm", "90–257 mm", "1 × 3,000 mm", "1 × 4,200 mm", "2", "0.034 m³"]) {
    assert.ok(zpl.includes(`^FD${text}^FS`), text);
  }
});

const textsOf = (layout) => layout.items.filter((item) => item.type === "text");

test("a tag leads with the bundle's own unit under its rule, and names the mill and the day", () => {
  const fields = { units: "imperial", tallyRule: "nhla", thicknessInQuarters: true, createdAt: "2027-01-06T12:00:00" };
  const items = textsOf(layoutTag(bundle(fields), "en", { millName: "North Mill" }));
  const sizeOf = (text) => items.find((item) => item.text === text).size;
  assert.ok(sizeOf("14 bf") > 2 * sizeOf("0.033 m³ · NHLA surface measure"));
  for (const text of ["North Mill", "Jan 6, 2027", "4/4 in", "1 × 9 ft", "1 × 13 ft"]) assert.ok(sizeOf(text) >= 24);
});

test("a tag marks a draft and a tally with no reference, and nothing else", () => {
  const marksOf = (fields) =>
    textsOf(layoutTag(bundle(fields), "en")).filter(({ text }) => /DRAFT|REFERENCE/.test(text));
  assert.equal(marksOf({ status: "draft", warnings: ["no_reference"] })[0].text, "DRAFT · NO REFERENCE");
  assert.equal(marksOf({ status: "archived", archivedFrom: "redo_requested" })[0].text, "DRAFT");
  assert.deepEqual(marksOf({ status: "submitted", warnings: ["blurred"] }), []);
});

for (const bundleCode of ["1042", "Дуб-7"]) {
  test(`at 300 dpi the tag of ${bundleCode} is still 4 x 6 in, and scans`, async () => {
    const zpl = zplOf(layoutTag(bundle({ bundleCode }), "en", { dpi: 300 }));
    assert.match(zpl, /\^PW1200\n\^LL1800/);
    assert.equal((await scan(await printTag(zpl, 12)))[0].text, bundleCode);
  });
}

const CODES = {
  7: "Code128",
  "A^XZ~_1": "Code128",
  "2027/01 b\\&_5E": "Code128",
  ["W".repeat(30)]: "Code128",
  ["W".repeat(32)]: "QRCode",
  "A>8B": "QRCode",
  "Дуб-7 ^XZ": "QRCode",
  ["橡木".repeat(16)]: "QRCode",
};
for (const [bundleCode, format] of Object.entries(CODES)) {
  test(`the printed tag and its preview both scan back to ${bundleCode}`, async () => {
    const layout = layoutTag(bundle({ bundleCode }), "en");
    const [printed] = await scan(await printTag(zplOf(layout)));
    const [previewed] = await scan(await previewOf(layout));
    assert.deepEqual([printed.format, printed.text], [format, bundleCode]);
    assert.deepEqual([previewed.format, previewed.text], [format, bundleCode]);
    assertNear(printed.position.topLeft.x, previewed.position.topLeft.x, 2);
    if (format === "QRCode") assertNear(printed.position.topLeft.y, previewed.position.topLeft.y, 2);
  });
}

const texts = (maxLength) =>
  fc
    .string({ unit: fc.constantFrom(..."^~_\\>XZFSDW i1ДșЖ橡😀"), minLength: 1, maxLength })
    .filter((text) => text.trim());
const layouts = fc
  .tuple(fc.record({ bundleCode: texts(32), species: texts(60), grade: texts(40) }), fc.constantFrom(...LANGUAGES))
  .map(([fields, language]) => layoutTag(bundle(fields), language));

test("no text can add a command to a tag", () =>
  forAll(layouts, (layout) => {
    const zpl = zplOf(layout);
    assert.equal(zpl.indexOf("^XZ"), zpl.length - 3);
    assert.equal(zpl.match(/\^FS/g).length, layout.items.length);
    assert.doesNotMatch(zpl, /~/);
  }));

test("everything stays on the label, and the longest texts wrap to stay legible", () => {
  forAll(layouts, ({ width, height, items }) => {
    for (const item of items) assert.ok(item.x + item.width <= width && item.y + (item.height ?? item.size) <= height);
  });
  const { items } = layoutTag(bundle({ species: "橡".repeat(60) }), "en");
  assert.deepEqual(
    items.filter((item) => item.text?.includes("橡")).map((item) => item.size),
    [24, 24],
  );
});

test("only text that the printer's font lacks is drawn", () => {
  assert.equal(charactersToDraw(layoutTag(bundle({ species: "Épicéa" }), "de")), "");
  assert.equal(charactersToDraw(layoutTag(bundle({ species: "Дуб" }), "en")), "Дуб");
});

test("a drawn letter is filled, with its holes left open", () => {
  const ring = { advance: 1000, contours: [rectangle(0, 0, 1000, 500), rectangle(250, 125, 500, 250).reverse()] };
  const bitmap = drawLettering({ text: "o", x: 10, baseline: 20, size: 8, width: 100 }, { o: ring });
  assert.deepEqual([bitmap.x, bitmap.y], [10, 16]);
  const firstBytes = [...bitmap.bytes].filter((_, i) => i % bitmap.bytesPerRow === 0);
  assert.deepEqual(firstBytes, [0b11111111, 0b11000011, 0b11000011, 0b11111111]);
});

test("file names keep a code's letters and nothing that a path or header would read", () => {
  assert.equal(fileNameFor('../Дуб "7"/ș', "zpl"), "bundle-Дуб-7-ș.zpl");
  assert.equal(fileNameFor("***", "pdf"), "bundle.pdf");
});
