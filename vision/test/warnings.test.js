import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { bounds, centroid, containsPoint } from "../../core/geometry.js";
import { findMarkers } from "../markers/find.js";
import { decodePicture } from "../node/decode.js";
import { measure, photographLayers, sample, volumeError } from "./support.js";

const { jpeg, truth } = sample();
const markers = await findMarkers(await decodePicture(jpeg));
const LAYERS = [
  [120, 210, 168],
  [160, 140, 198],
  [130, 200, 168],
  [190, 180, 128],
  [150, 140, 208],
];

const patch = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();

// The photo with these markers printed at another size, or set at another distance, which looks the same.
async function withResized(chosen, factor) {
  const layers = await Promise.all(
    chosen.map(async ({ corners }) => {
      const { left, right } = bounds(corners);
      const side = 2 * Math.round(0.64 * (right - left));
      const newSide = Math.round(side * factor);
      const around = (size) =>
        Object.fromEntries(["left", "top"].map((key, k) => [key, Math.round(centroid(corners)[k] - size / 2)]));
      return {
        input: await sharp(jpeg)
          .extract({ ...around(side), width: side, height: side })
          .resize(newSide)
          .png()
          .toBuffer(),
        ...around(newSide),
      };
    }),
  );
  return sharp(jpeg).composite(layers).jpeg({ quality: 95 }).toBuffer();
}

for (const [cover, colour] of Object.entries({ glare: "white", "a glove": "#c8501e" })) {
  test(`${cover} over half of one marker gives a warning and the right scale`, async () => {
    const { left, top, right, bottom } = bounds(markers[0].corners);
    const input = await patch(Math.round((right - left) / 2) + 20, Math.round(bottom - top) + 40, colour);
    const found = await measure(
      await sharp(jpeg)
        .composite([{ input, left: Math.round(left) - 20, top: Math.round(top) - 20 }])
        .toBuffer(),
      truth,
    );
    assert.deepEqual(found.warnings, ["one_marker"]);
    assert.ok(volumeError(found, truth) < 0.015);
  });
}

test("markers printed at 94% show in the measured thickness", async () => {
  const found = await measure(await withResized(markers, 0.94), truth);
  assert.ok(Math.abs(found.measuredThicknessMm - 38 / 0.94) < 0.8, `measured ${found.measuredThicknessMm}`);
});

test("a marker that stands back from the face disagrees with the other", async () => {
  assert.deepEqual((await measure(await withResized([markers[1]], 0.92), truth)).warnings, ["markers_disagree"]);
});

test("a wrongly entered thickness is pointed out", async () => {
  assert.deepEqual((await measure(jpeg, { thicknessMm: 25 })).warnings, ["thickness_mismatch"]);
});

test("reference type none ignores the markers", async () => {
  const found = await measure(jpeg, { thicknessMm: 76, referenceType: "none" });
  assert.deepEqual(found.warnings, ["no_reference"]);
  assert.ok(Math.abs(volumeError(found, truth) - 1) < 0.04, "twice the thickness gives twice the widths");
});

test("a bundle that runs out of the frame is reported once, and the cut boards are no doubts", async () => {
  const found = await measure(
    await sharp(jpeg).extract({ left: 0, top: 0, width: 1150, height: 1500 }).toBuffer(),
    truth,
  );
  const cutLabels = truth.boards.filter(({ polygon }) => bounds(polygon).right > 1150);
  const cut = found.boards.filter((board) =>
    cutLabels.some(({ polygon }) => containsPoint(polygon, centroid(board.polygon))),
  );
  assert.ok(found.warnings.includes("cut_by_frame"));
  assert.ok(cut.length >= 4 && cut.every((board) => !board.doubtful));
});

test("a blurred photo is reported", async () => {
  assert.ok((await measure(await sharp(jpeg).blur(5).toBuffer(), truth)).warnings.includes("blurred"));
});

test("a steep view is reported", async () => {
  const steep = await photographLayers(LAYERS, { view: { yaw: 0.72, pitch: -0.1, roll: 0 } });
  assert.ok((await measure(steep.jpeg, steep.truth)).warnings.includes("steep_view"));
});
