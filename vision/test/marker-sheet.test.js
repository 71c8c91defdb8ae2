import assert from "node:assert/strict";
import { test } from "node:test";
import { findMarkers } from "../markers/find.js";
import { markerSheets } from "../node/marker-sheet.js";
import { readPdf } from "./read-pdf.js";

test("each sheet, on A4 and on Letter, shows one upright marker of 100 mm", async () => {
  const pages = await readPdf(await markerSheets(), { dpi: 200 });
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
  const pdf = await markerSheets("letter");
  assert.match(pdf.toString("latin1"), /\/PrintScaling \/None/);
  const pages = await readPdf(pdf);
  assert.equal(pages.length, 2);
  for (const { text } of pages) assert.match(text, /0\s+10\s+20[\s\d]+100\s+This ruler .* must measure 100 mm/);
});
