import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../core/languages.js";
import { findMarkers } from "../../vision/markers/find.js";
import { markerSheets } from "../help/marker-sheet/sheet.js";
import { readPdf } from "../../vision/test/read-pdf.js";

const frontsOf = (pages) => pages.filter((_, i) => i % 2 === 0);

test("each sheet, on A4 and on Letter, shows one upright marker of 100 mm", async () => {
  const pages = frontsOf(await readPdf(await markerSheets(), { dpi: 200 }));
  const papers = pages.map(({ widthMm, heightMm }) => [widthMm, heightMm].map(Math.round).join(" x "));
  assert.deepEqual(papers, ["210 x 297", "210 x 297", "216 x 279", "216 x 279"]);

  for (const [i, { pixels, widthMm, heightMm }] of pages.entries()) {
    const markers = await findMarkers(pixels);
    assert.deepEqual(
      markers.map(({ id }) => id),
      [i % 2],
    );
    const inMm = markers[0].corners.map(([x, y]) => [(x * widthMm) / pixels.width, (y * heightMm) / pixels.height]);
    const [topLeft, topRight, bottomRight, bottomLeft] = inMm;
    const sides = [
      topRight[0] - topLeft[0],
      bottomRight[0] - bottomLeft[0],
      bottomLeft[1] - topLeft[1],
      bottomRight[1] - topRight[1],
    ];
    // The renderer moves edges to whole pixels, of 0.13 mm.
    for (const side of sides) assert.ok(Math.abs(side - 100) < 0.13, `a side of ${side} mm`);
  }
});

test("the sheets ask not to be scaled, and carry a ruler that shows it if they were", async () => {
  const pdf = await markerSheets({ paper: "letter" });
  assert.match(pdf.toString("latin1"), /\/PrintScaling \/None/);
  const pages = frontsOf(await readPdf(pdf));
  assert.equal(pages.length, 2);
  for (const { text } of pages) assert.match(text, /0\s+10\s+20[\s\d]+100\s+This ruler .* must measure 100 mm/);
});

test("printed two-sided, no marker is on the back of another", async () => {
  const pages = await readPdf(await markerSheets(), { dpi: 50 });
  const counts = await Promise.all(pages.map(async ({ pixels }) => (await findMarkers(pixels)).length));
  assert.deepEqual(counts, [1, 0, 1, 0, 1, 0, 1]);
});

test("each language has its own sheets, with every letter drawn", async () => {
  const texts = new Set();
  for (const language of LANGUAGES) {
    const [front, back] = await readPdf(await markerSheets({ paper: "a4", language }));
    assert.doesNotMatch(front.text + back.text, /\ufffd|undefined|{{/);
    texts.add(front.text).add(back.text);
  }
  assert.equal(texts.size, 2 * LANGUAGES.length);
});
