import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { decodePicture } from "../node/decode.js";
import { inspectPhoto } from "../node/photo.js";

const read = (path) => readFileSync(new URL(path, import.meta.url));
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "tan" } });
const small = () => sharp(read("../sample/bundle.jpg")).resize(300);
// A blue picture of 64 × 128, and then the primary one: red, 128 × 64.
const twoPictures = read("fixtures/second-is-primary.heic");

test("of a HEIC's pictures, the primary one is read", async () => {
  const { data, width, height, photo } = await decodePicture(twoPictures);
  assert.deepEqual([width, height, photo], [128, 64, { width: 128, height: 64 }]);
  assert.ok(data[0] > 200 && data[2] < 50);
});

for (const progressive of [false, true]) {
  test(`a ${progressive ? "progressive" : "plain"} JPEG may lack its end marker, but none of its pixels`, async () => {
    const jpeg = await small().jpeg({ progressive }).toBuffer();
    // A comment that holds an end marker, as a header's thumbnail does.
    const whole = Buffer.concat([jpeg.subarray(0, 2), Buffer.from("fffe0004ffd9", "hex"), jpeg.subarray(2)]);
    const { data } = await decodePicture(whole);
    for (const lost of [1, 2]) assert.deepEqual((await decodePicture(whole.subarray(0, -lost))).data, data);

    const isRefused = (lost) => assert.rejects(decodePicture(whole.subarray(0, -lost)), { code: "photo_unreadable" });
    await fc.assert(fc.asyncProperty(fc.integer({ min: 8, max: whole.length - 1 }), isRefused), {
      seed: 1,
      numRuns: 40,
    });
  });
}

test("an AVIF that is cut off is refused", async () => {
  const avif = await small().avif({ effort: 0 }).toBuffer();
  await assert.rejects(decodePicture(avif.subarray(0, -200)), { code: "photo_unreadable" });
});

test("a larger photo is never measured with fewer pixels", async () => {
  let least = 12e6;
  for (const width of [4000, 5712, 8000]) {
    const picture = await decodePicture(
      await blank(width, 0.75 * width)
        .jpeg({ optimiseCoding: false })
        .toBuffer(),
    );
    assert.ok(picture.width * picture.height >= 0.999 * least);
    least = picture.width * picture.height;
  }
});

test("a 200 MP photo of a kind that is held whole is refused by its header, with the limit", async () => {
  const jpeg = await blank(64, 64).jpeg({ progressive: true }).toBuffer();
  const frame = jpeg.indexOf("ffc2", 0, "hex");
  jpeg.writeUInt16BE(12240, frame + 5);
  jpeg.writeUInt16BE(16320, frame + 7);
  await assert.rejects(inspectPhoto(jpeg), {
    code: "photo_too_many_pixels",
    message: /65 megapixels for progressive JPEG/,
  });

  const heic = Buffer.from(twoPictures);
  const size = heic.lastIndexOf("ispe") + 8;
  heic.writeUInt32BE(16320, size);
  heic.writeUInt32BE(12240, size + 4);
  await assert.rejects(inspectPhoto(heic), { code: "photo_too_many_pixels", message: /65 megapixels for HEIC/ });
});
