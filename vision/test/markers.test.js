import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { area, distance } from "../../core/geometry.js";
import { findMarkers } from "../markers/find.js";
import { markerCells } from "../markers/pattern.js";
import { markerCorners, photographMarkers } from "./marker-scene.js";

const SIZE = 220;
const SIDE = 100;
const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const poses = fc.record({
  x: between(108, 112),
  y: between(108, 112),
  degrees: between(0, 360),
  slant: between(0, 0.4),
});
const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 36, numRuns: 8 });

/** Photographs one marker and gives {cornerPx, scalePct}, the errors of what is found, or null when it is dropped. */
async function errorsOf({ id = 0, side = SIDE, ...pose }, camera = {}) {
  const corners = markerCorners({ side, ...pose });
  const found = await findMarkers(photographMarkers([{ id, corners }], { size: SIZE, ...camera }));
  if (found.length === 0) return null;
  assert.deepEqual(
    found.map((marker) => marker.id),
    [id],
  );
  return {
    cornerPx: Math.max(...corners.map((corner, i) => distance(corner, found[0].corners[i]))),
    scalePct: 100 * Math.abs(Math.sqrt(area(found[0].corners) / area(corners)) - 1),
  };
}

function assertWithin(errors, limits) {
  assert.ok(errors, "the marker is found");
  for (const [key, limit] of Object.entries(limits)) assert.ok(errors[key] <= limit, `${key} is ${errors[key]}`);
}

describe("finding markers", () => {
  test("either marker is found in any pose, its corners clockwise from the printed top left", () =>
    check(poses, fc.constantFrom(0, 1), async (pose, id) => {
      assertWithin(await errorsOf({ id, ...pose }), { cornerPx: 0.15, scalePct: 0.05 });
    }));

  const cameras = {
    blur: { blur: 2 },
    "over-exposure": { blur: 1.2, exposure: 4 },
    "deep shade": { exposure: 0.03 },
    "a shadow's edge": { alter: (light, x, y) => light * (0.15 + 0.85 / (1 + Math.exp((x + y / 3 - 150) / 2))) },
  };
  for (const [name, camera] of Object.entries(cameras)) {
    test(`${name} does not change a marker's size`, () =>
      check(poses, async (pose) => assertWithin(await errorsOf(pose, camera), { cornerPx: 0.4, scalePct: 0.2 })));
  }

  test("a 30 px marker is found in a 12 megapixel colour photo", async () => {
    const corners = markerCorners({ x: 40.3, y: 39.6, side: 30, degrees: 4 });
    const patch = photographMarkers([{ id: 1, corners }], { size: 80 });
    const photo = { data: new Uint8Array(4000 * 3000 * 3).fill(97), width: 4000, height: 3000, channels: 3 };
    patch.data.forEach((grey, i) => {
      const start = 3 * ((2000 + Math.floor(i / 80)) * 4000 + 3001 + (i % 80));
      photo.data.fill(grey, start, start + 3);
    });
    const [marker] = await findMarkers(photo);
    corners.forEach(([x, y], i) => assert.ok(distance([x + 3001, y + 2000], marker.corners[i]) < 0.3));
  });

  test("a marker that fills the photo is found", async () => {
    const errors = await errorsOf({ x: 400, y: 400, side: 540, degrees: 3 }, { size: 800, blur: 4 });
    assertWithin(errors, { scalePct: 0.05 });
  });

  test("every copy of an id is returned, once", async () => {
    const markers = [0, 1, 0, 1].map((id, i) => ({
      id,
      corners: markerCorners({ x: 55 + 110 * (i >> 1), y: 55 + 110 * (i % 2), side: 60 }),
    }));
    const found = await findMarkers(photographMarkers(markers, { size: SIZE }));
    assert.deepEqual(
      found.map((marker) => marker.id),
      [0, 0, 1, 1],
    );
  });

  const covers = {
    glove: (light, depth) => (depth > 0 ? 0.05 : light),
    glare: (light, depth) => light + 1.2 / (1 + Math.exp(-depth / 7)),
  };
  for (const [name, cover] of Object.entries(covers)) {
    test(`${name} over part of a marker leaves it right or drops it`, async () => {
      const outcomes = [];
      for (let edge = 110; edge <= 200; edge += 6) {
        const alter = (light, x, y) => cover(light, x + (y - 110) / 2 - edge);
        outcomes.push(await errorsOf({ x: 110, y: 110, degrees: edge }, { alter }));
      }
      assert.equal(outcomes[0], null, "half of it covered");
      assert.ok(outcomes.at(-1), "next to none of it covered");
      for (const errors of outcomes.filter(Boolean)) assertWithin(errors, { scalePct: 0.3 });
    });
  }

  test("other tags and mirror images are not markers", async () => {
    const flipped = markerCells(0).map((row, y) => row.map((cell, x) => (y > 4 && y < 7 && x % 7 ? 1 - cell : cell)));
    const mirrored = markerCells(1).map((row) => row.toReversed());
    for (const cells of [flipped, mirrored]) {
      const corners = markerCorners({ x: 110, y: 110, side: SIDE });
      assert.deepEqual(await findMarkers(photographMarkers([{ cells, corners }], { size: SIZE })), []);
    }
  });

  test("a photo of one pixel has no markers", async () => {
    assert.deepEqual(await findMarkers({ data: new Uint8Array(3), width: 1, height: 1, channels: 3 }), []);
  });
});
