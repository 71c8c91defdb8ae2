import assert from "node:assert/strict";
import { test } from "node:test";
import { mean } from "../../core/statistics.js";
import { assertWidths, measure, pairsOf, photographLayers, sample, volumeError, widthsOf } from "./support.js";

test("the sample's 20 boards are found, measured and numbered by layer from the top left", async () => {
  const { jpeg, truth } = sample();
  const found = await measure(jpeg, truth);
  const pairs = pairsOf(found, truth);
  assertWidths(
    widthsOf(found),
    pairs.map(({ label }) => label.widthMm),
    5,
  );
  assert.ok(mean(pairs.map(({ board, label }) => Math.abs(board.widthMm - label.widthMm))) < 1.3);
  // The generator lists each layer from the left, and the lowest layer first.
  assert.deepEqual(
    pairs.map(({ label }) => truth.boards.indexOf(label)),
    [4, 3, 2, 1, 0].flatMap((layer) => [0, 1, 2, 3].map((i) => 4 * layer + i)),
  );
  assert.deepEqual(found.warnings, []);
  assert.ok(Math.abs(found.measuredThicknessMm - 38) < 0.7);
});

test("without markers the scale comes from the thickness, with a warning", async () => {
  const { jpeg, truth } = sample("no-markers");
  const found = await measure(jpeg, truth);
  assert.deepEqual([found.boardCount, found.referenceType, found.warnings], [20, "none", ["no_reference"]]);
  assert.ok(volumeError(found, truth) < 0.02);
});

test("two boards that touch stay two, and a board that is cracked right through stays one", async () => {
  const crack = { x: 12, y: 0, cos: 0.26, sin: 0.97, reach: 40, halfWidth: 0.4, wobble: 1.5 };
  const { jpeg, truth } = await photographLayers([
    [120, 210, 168],
    [{ width: 150, jointMm: 0.2 }, 150, { width: 200, cracks: [crack] }],
    [190, 180, 128],
  ]);
  assertWidths(widthsOf(await measure(jpeg, truth)).slice(3, -3), [150, 150, 200], 1);
});

test("a recessed board is flagged, and its flush neighbours are not", async () => {
  const layers = [
    [120, 210, 168],
    [160, 140, 198],
    [130, { width: 200, front: 70 }, 168],
    [190, 180, 128],
    [150, 140, 208],
  ];
  const { jpeg, truth } = await photographLayers(layers);
  const { boards } = await measure(jpeg, truth);
  assert.deepEqual(
    boards.filter((board) => board.doubtful).map((board) => board.index),
    [8],
  );
});

test("a layer of boards on edge is measured along each board's own axis", async () => {
  const flat = [100, 100, 100, 100];
  const { jpeg, truth } = await photographLayers([flat, flat, { onEdge: Array(15).fill(100) }, flat]);
  assertWidths(widthsOf(await measure(jpeg, truth)), Array(27).fill(100), 2);
});

for (const count of [500, 501]) {
  test(`all of ${count} boards come back, ${count > 500 ? "with" : "without"} a warning`, async () => {
    const layers = Array.from({ length: Math.ceil(count / 16) }, (_, level) =>
      Array(Math.min(16, count - 16 * level)).fill(75),
    );
    const { jpeg, truth } = await photographLayers(layers, { width: 1600, height: 1200 });
    const found = await measure(jpeg, truth);
    assert.deepEqual([found.boardCount, found.warnings], [count, count > 500 ? ["too_many_boards"] : []]);
  });
}
