import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import sharp from "sharp";
import { accepted, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { blankPicture } from "./support/photos.js";

const server = useServer();
const URLS = ["photoUrl", "previewUrl", "thumbnailUrl"];

async function download(client, url) {
  const reply = await client.get(url);
  assert.equal(reply.headers.get("content-type"), "image/jpeg");
  return sharp(accepted(reply));
}

test("the photo is served upright and without its position, and the original is kept as sent", async () => {
  // Stored on its side with a black first corner, which is the top right once upright.
  const blackCorner = { input: await blankPicture(100, 100).linear(0, 0).png().toBuffer(), left: 0, top: 0 };
  const original = await blankPicture(400, 300)
    .composite([blackCorner])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "46/1 46/1 0/1" } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const client = await newSupervisor(server);
  const measurement = accepted(await client.upload({}, original));
  assert.deepEqual([measurement.photoWidth, measurement.photoHeight], [300, 400]);

  for (const name of URLS) {
    const served = await download(client, measurement[name]);
    const { width, height, exif, xmp, orientation } = await served.metadata();
    assert.deepEqual([width / height, exif, xmp, orientation], [0.75, undefined, undefined, undefined], name);
    const [red] = await served
      .extract({ left: width - 10, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    assert.ok(red < 20, `${name} has the black corner at the top right`);
  }
  assert.deepEqual(await readFile(server.app.photos.originalPath(measurement)), original);
});

test("the full size matches the outlines, the preview fits a phone and the thumbnail a list", async () => {
  const client = await newSupervisor(server);
  const measurement = await client.measure({}, await blankPicture(5000, 500).png().toBuffer());
  const widthOf = async (name) => (await (await download(client, measurement[name])).metadata()).width;
  assert.deepEqual(await Promise.all([...URLS, "previewUrl"].map(widthOf)), [5000, 4096, 320, 4096]);
});
