import assert from "node:assert/strict";
import { test } from "node:test";
import { containsPoint, distanceToOutline } from "../../../core/geometry.js";
import { HELD_OUT, setScene } from "../held-out.js";
import { LOOKALIKE_KINDS } from "../lookalikes.js";
import { trainingScene } from "../scene.js";
import { STYLE_SHARES } from "../styles.js";
import { CROWDED_SETTINGS } from "../yard.js";

const STYLES = Object.keys(STYLE_SHARES);

test("in every style, the pixels of an end lie within its outline", () => {
  for (const [seed, style] of STYLES.entries()) {
    // Bark lies outside the outline of a slab, so these have none.
    const { width, ends, boards } = trainingScene(seed, { style, look: { bark: null } }, 8);
    const own = new Map(boards.filter((board) => board.bundle === 0).map((board) => [board.number, board.polygon]));
    assert.ok(own.size > 0, style);
    ends.forEach((number, at) => {
      const [polygon, point] = [own.get(number), [(at % width) + 0.5, Math.floor(at / width) + 0.5]];
      if (polygon) assert.ok(containsPoint(polygon, point) || distanceToOutline(polygon, point) < 2, style);
    });
  }
});

test("a seed gives the same scene each time", () => {
  assert.deepEqual(trainingScene(5, {}, 16), trainingScene(5, {}, 16));
});

test("the held-out set has every style, lookalike and setting", () => {
  const named = new Set(HELD_OUT.flatMap(({ kind, setting }) => [kind, setting]));
  const absent = [...STYLES, ...LOOKALIKE_KINDS, ...CROWDED_SETTINGS].filter((name) => !named.has(name));
  assert.deepEqual(absent, []);
});

test("a held-out photo holds the whole of its subject", () => {
  for (const entry of HELD_OUT.slice(0, 9)) {
    const { width, height, boards } = setScene(entry, 80);
    const corners = boards.filter((board) => board.bundle === 0).flatMap((board) => board.polygon);
    assert.ok(corners.length > 0 && corners.every(([x, y]) => x > 0 && y > 0 && x < width && y < height), entry.name);
  }
});
