// The steps around the second network, on readings that are made up so that the right answer is known.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distance } from "../../core/geometry.js";
import { polygonOf } from "../outlines/shape.js";
import { shapeOfParts } from "../joints/outline.js";
import { partsOf } from "../joints/parts.js";
import { rowsOf } from "../joints/rows.js";
import { sampleStrip, STRIP_ROWS } from "../joints/strip.js";
import { boardAt, check, HEIGHT, placings } from "./outlines.js";

// What a faultless network would say of boards at these spans.
function readingOf(place, spans) {
  const endAt = (x) => ({ odds: 6, points: [0, 0.5, 1].map((share) => place([x, share * HEIGHT])) });
  const xs = Array.from({ length: Math.ceil(spans.at(-1)[1] / 8) + 8 }, (_, i) => 8 * i - 31.5);
  return {
    ends: { left: spans.map(([from]) => endAt(from)), right: spans.map(([, to]) => endAt(to)) },
    stretches: xs.map((x) => ({
      odds: spans.some(([from, to]) => x > from && x < to) ? 6 : -6,
      top: place([x, 0]),
      bottom: place([x, HEIGHT]),
    })),
  };
}

const spansOf = fc
  .array(fc.record({ width: fc.integer({ min: 30, max: 300 }), gap: fc.integer({ min: 0, max: 28 }) }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((boards) => {
    let x = 0;
    return boards.map(({ width, gap }) => [x, (x += width + gap) - gap]);
  });

function assertSameOutline(shape, expected) {
  const [found, wanted] = [shape, expected].map(polygonOf);
  assert.equal(found.length, wanted.length);
  assert.ok(
    found.every((corner, i) => distance(corner, wanted[i]) < 0.01),
    `${found} should be ${wanted}`,
  );
}

test("an outline around several boards is cut into exactly those, at any angle", () =>
  check(placings, spansOf, (place, spans) => {
    const parts = partsOf(boardAt(place, [0, spans.at(-1)[1]]), readingOf(place, spans));
    assert.equal(parts.length, spans.length);
    parts.forEach((part, i) => assertSameOutline(shapeOfParts([part]), boardAt(place, spans[i]).shape));
  }));

test("a faint end beside a sure joint does not take its place", () =>
  check(placings, fc.integer({ min: 10, max: 30 }), (place, before) => {
    const reading = readingOf(place, [
      [0, 150],
      [152, 300],
    ]);
    const [faint] = readingOf(place, [[0, 150 - before]]).ends.right;
    reading.ends.right.unshift({ ...faint, odds: -4 });
    const [first] = partsOf(boardAt(place, [0, 300]), reading);
    assertSameOutline(shapeOfParts([first]), boardAt(place, [0, 150]).shape);
  }));

test("an outline that took in a gap, or stopped short, is brought to the board's own end", () =>
  check(placings, fc.integer({ min: -25, max: 25 }), (place, slip) => {
    const parts = partsOf(boardAt(place, [0, 150 + slip]), readingOf(place, [[0, 150]]));
    assertSameOutline(shapeOfParts(parts), boardAt(place, [0, 150]).shape);
  }));

test("each layer is one row, in order, however its boards are listed", () =>
  check(placings, spansOf, fc.boolean(), (place, spans, isReversed) => {
    const layers = [0, 1].map((layer) => spans.map((span) => boardAt(place, span, span, layer * (HEIGHT + 1))));
    const rows = rowsOf(isReversed ? layers.flat().reverse() : layers.flat());
    assert.deepEqual(isReversed ? rows.reverse() : rows, layers);
  }));

test("a strip shows the picture's own pixels, and repeats its border beyond it", () => {
  const [width, height] = [60, 70];
  const data = Uint8Array.from(
    { length: 3 * width * height },
    (_, i) => [Math.floor(i / 3) % width, Math.floor(i / 3 / width), 9][i % 3],
  );
  const strip = sampleStrip({ data, width, height }, (x) => [x + 40, 30], [0, 1], 32);
  const pixelAt = (column, row) => [...strip.subarray(3 * (32 * row + column)).subarray(0, 3)];
  assert.deepEqual(pixelAt(0, 0), [40, 30 - STRIP_ROWS / 2, 9]);
  assert.deepEqual(pixelAt(31, STRIP_ROWS - 1), [width - 1, 29 + STRIP_ROWS / 2, 9]);
});
