import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { crc32 } from "node:zlib";
import fc from "fast-check";
import sharp from "sharp";
import { analysePhoto, PhotoError } from "../node/analyse.js";
import { MAX_PHOTO_BYTES } from "../node/photo.js";
import { decodePicture } from "../node/decode.js";
import { assertWidths, measure, pairsOf, sample, volumeError, widthsOf } from "./support.js";

const { jpeg, truth } = sample();
const plain = await measure(jpeg, truth);

// How to store upright pixels so that each EXIF orientation shows them upright again. sharp mirrors before it turns.
const STORED_AS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

for (const [orientation, store] of Object.entries(STORED_AS)) {
  test(`EXIF orientation ${orientation} gives the same widths, with outlines on the boards`, async () => {
    const found = await measure(
      await store(sharp(jpeg))
        .withMetadata({ orientation: Number(orientation) })
        .jpeg({ quality: 95 })
        .toBuffer(),
      truth,
    );
    assertWidths(widthsOf(found), widthsOf(plain), 1);
    assert.equal(pairsOf(found, truth).length, 20);
  });
}

for (const degrees of [90, 270]) {
  test(`a photo turned by ${degrees}° with no EXIF tag gives the same widths in the same order`, async () => {
    const found = await measure(await sharp(jpeg).rotate(degrees).jpeg({ quality: 95 }).toBuffer(), truth);
    assertWidths(widthsOf(found), widthsOf(plain), 2);
  });
}

test("a photo on its side is measured without markers too", async () => {
  const unmarked = sample("no-markers");
  const found = await measure(await sharp(unmarked.jpeg).rotate(90).toBuffer(), truth);
  assert.equal(found.boardCount, 20);
  assert.ok(volumeError(found, unmarked.truth) < 0.02);
});

const SAVED_AS = {
  "an HEIC": async () => readFileSync(new URL("fixtures/bundle.heic", import.meta.url)),
  "a PNG with alpha": () => sharp(jpeg).ensureAlpha().png({ compressionLevel: 1 }).toBuffer(),
  "a 16-bit PNG": () => sharp(jpeg).toColourspace("rgb16").png({ compressionLevel: 1 }).toBuffer(),
  "a WebP": () => sharp(jpeg).webp({ effort: 0 }).toBuffer(),
  "an AVIF": () => sharp(jpeg).resize(1600).avif({ effort: 0, quality: 70 }).toBuffer(),
  "a JPEG that lacks its end marker": async () => jpeg.subarray(0, -2),
  "a greyscale JPEG": () => sharp(jpeg).toColourspace("b-w").jpeg().toBuffer(),
  "a CMYK JPEG": () => sharp(jpeg).toColourspace("cmyk").jpeg().toBuffer(),
  "a progressive JPEG": () => sharp(jpeg).jpeg({ progressive: true }).toBuffer(),
  "a JPEG with a video clip after its end": async () => Buffer.concat([jpeg, Buffer.alloc(5000, 7)]),
  "a darker copy": () => sharp(jpeg).linear(0.4).jpeg().toBuffer(),
  "a messenger's 1,600 px copy": () => sharp(jpeg).resize(1600).jpeg({ quality: 60 }).toBuffer(),
  "a 48 MP copy": () => sharp(jpeg).resize(8000).jpeg().toBuffer(),
};

for (const [name, save] of Object.entries(SAVED_AS)) {
  test(`${name} is measured like the plain JPEG`, async () => {
    const found = await measure(await save(), truth);
    // Without colour, the lit side of a board is harder to tell from its end.
    assertWidths(widthsOf(found), widthsOf(plain), name.includes("greyscale") ? 4 : 2);
    assert.ok(volumeError(found, plain) < 0.005);
    assert.deepEqual(found.warnings, []);
  });
}

async function pngClaiming(width, height) {
  const png = await sharp({ create: { width: 1, height: 1, channels: 3, background: "black" } })
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const REFUSED = [
  ["an empty file", Buffer.alloc(0), "photo_empty"],
  ["a text file", Buffer.from("bundle 17, oak"), "photo_unreadable"],
  ["a drawing", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), "photo_unreadable"],
  ["half a JPEG", jpeg.subarray(0, jpeg.length / 2), "photo_unreadable"],
  ["half an HEIC", (await SAVED_AS["an HEIC"]()).subarray(0, 9000), "photo_unreadable"],
  ["a file over 50 MB", Buffer.alloc(MAX_PHOTO_BYTES + 1), "photo_too_large"],
  ["a photo over 210 megapixels", await pngClaiming(15000, 14001), "photo_too_many_pixels"],
];

for (const [name, bytes, code] of REFUSED) {
  test(`${name} is refused as ${code}`, () => assert.rejects(analysePhoto(bytes), { name: "PhotoError", code }));
}

test("a JPEG cut off at any point is refused, and never measured in part", async () => {
  const small = await sharp(jpeg).resize(300).toBuffer();
  const cutAt = fc.integer({ min: 1, max: small.length - 50 });
  await fc.assert(
    fc.asyncProperty(cutAt, (length) => assert.rejects(decodePicture(small.subarray(0, length)), PhotoError)),
    { seed: 1, numRuns: 40 },
  );
});

test("a blank photo of any shape is a result with no boards", async () => {
  for (const [width, height] of [
    [1, 1],
    [5000, 3],
    [3, 5000],
    [640, 480],
  ]) {
    const blank = await sharp({ create: { width, height, channels: 3, background: "tan" } })
      .jpeg()
      .toBuffer();
    assert.ok((await measure(blank, truth)).warnings.includes("no_boards"));
  }
});
