import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import * as fc from "fast-check";
import { decodePicture } from "../../../vision/node/decode.js";
import * as server from "../../../vision/node/tools.js";
import { resample } from "../resample.js";

const picture = await decodePicture(await readFile(new URL("../../../vision/sample/bundle.jpg", import.meta.url)));
const between = (min, max) => fc.integer({ min, max });

test("any region is shrunk or enlarged to the pixels that the server gets", async () => {
  const [corner, side, stretch] = [between(0, 700), between(200, 700), between(-9, 9)];
  const percent = fc.oneof(between(8, 100), between(100, 250), fc.constant(100));
  const cases = fc.record({ left: corner, top: corner, width: side, height: side, percent, stretch });
  const property = fc.asyncProperty(cases, async ({ left, top, width, height, ...change }) => {
    const region = { left, top, right: left + width, bottom: top + height };
    const resized = (px) => Math.round((px * change.percent) / 100);
    const size = { width: resized(width) + change.stretch, height: resized(height) };
    const [ours, theirs] = [await resample(picture, region, size), await server.resample(picture, region, size)];
    assert.equal(ours.length, theirs.length);
    const meanError = ours.reduce((sum, level, i) => sum + Math.abs(level - theirs[i]), 0) / ours.length;
    assert.ok(meanError < 0.001, `Levels differ by ${meanError} on average`);
  });
  await fc.assert(property, { seed: 16, numRuns: 40, endOnFailure: true });
});
