import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  canMergeOutlines,
  mergeOutlines,
  moveOutlineEnd,
  outlineEnds,
  outlineFromDrag,
  splitOutline,
} from "../outlines.js";
import { invertPlane, project, projectAll } from "../plane.js";
import { measureOutline } from "../widths.js";
import { assertNear, cameras, forAll, numbers, rectangle, squareOn } from "./support.js";

// Outlines are whole pixels, and a pixel is up to a millimetre here.
const TOLERANCE_MM = 2;

const views = cameras.map(({ toPhoto, scale }) => {
  const calibration = { plane: invertPlane(toPhoto), scalePxPerMm: scale, thicknessMm: 30 };
  return {
    calibration,
    at: (x, y) => project(toPhoto, [x, y]),
    board: projectAll(toPhoto, rectangle(0, 0, 300, 30)),
    assertWidth: (polygon, widthMm) =>
      assertNear(measureOutline(polygon, calibration, "edged").widthMm, widthMm, TOLERANCE_MM),
  };
});

test("a dragged board is as wide as the drag, whichever way it went", () =>
  forAll(views, numbers(15, 400), fc.constantFrom([1, 0], [-1, 0], [0, 1], [0.6, -0.8]), (view, width, [x, y]) => {
    fc.pre(x * x === 1 || width > 40);
    const polygon = outlineFromDrag(view.at(0, 0), view.at(width * x, width * y), view.calibration);
    view.assertWidth(polygon, width);
    assert.ok(polygon.flat().every(Number.isInteger));
  }));

test("a shaky drag follows the layer, and a tap is no board", () => {
  assert.deepEqual(outlineFromDrag([10, 46], [160, 54], squareOn(30)), rectangle(10, 35, 150, 30));
  assert.equal(outlineFromDrag([10, 50], [12, 50], squareOn(30)), null);
});

test("a split gives the two widths, and merging gives the board back", () =>
  forAll(views, numbers(40, 260), ({ board, at, calibration, assertWidth }, cut) => {
    const parts = splitOutline(board, at(cut, 11), calibration);
    assertWidth(parts[0], cut);
    assertWidth(parts[1], 300 - cut);
    assert.ok(canMergeOutlines(parts));
    assertWidth(mergeOutlines(parts), 300);
  }));

test("two stacked boards that were seen as one split lengthwise", () => {
  const parts = splitOutline(rectangle(0, 0, 200, 60), [70, 30], squareOn(30), "along");
  assert.deepEqual(
    parts.map((part) => mergeOutlines([part])),
    [rectangle(0, 0, 200, 30), rectangle(0, 30, 200, 30)],
  );
});

test("no split leaves a sliver, and boards that lie apart don't merge", () => {
  for (const x of [-20, 3, 198]) assert.equal(splitOutline(rectangle(0, 0, 200, 30), [x, 15], squareOn(30)), null);
  assert.equal(canMergeOutlines([rectangle(0, 0, 100, 30), rectangle(200, 0, 100, 30)]), false);
  assert.equal(canMergeOutlines([rectangle(0, 0, 100, 30), rectangle(100, 32, 100, 30)]), false);
  assert.equal(canMergeOutlines([rectangle(0, 0, 100, 30), rectangle(132, 0, 100, 30)]), true, "a strap between");
});

test("an end follows the finger along the board only", () =>
  forAll(views, numbers(-100, 200), numbers(-50, 50), ({ board, at, calibration, assertWidth }, x, y) => {
    assertWidth(moveOutlineEnd(board, 0, at(x, y), calibration), 300 - x);
    assertWidth(moveOutlineEnd(board, 1, at(300 - x, y), calibration), 300 - x);
  }));

test("an end keeps its wane, and can't pass the other end", () => {
  const slab = [
    [0, 50],
    [30, 0],
    [230, 0],
    [260, 50],
  ];
  assert.deepEqual(outlineEnds(slab, squareOn(50)), [
    [15, 25],
    [245, 25],
  ]);
  assert.deepEqual(moveOutlineEnd(slab, 1, [285, 0], squareOn(50)), [
    [0, 50],
    [30, 0],
    [270, 0],
    [300, 50],
  ]);
  assert.deepEqual(moveOutlineEnd(rectangle(0, 0, 200, 30), 1, [-90, 0], squareOn(30)), rectangle(0, 0, 5, 30));
});
