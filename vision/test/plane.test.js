import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distance } from "../../core/geometry.js";
import { project } from "../../core/plane.js";
import { createCamera } from "../../training/scenes/camera.js";
import { mapShape, sizeOf } from "../outlines/shape.js";
import { robustFit } from "../fitting.js";
import { surveyFace } from "../plane/survey.js";

const FRAME = { width: 4000, height: 3000, focalShare: 0.6 };
const angle = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

// A wall of 150 × 25 mm boards with a marker at two corners, through the generator's camera, whose y points up.
function seenFrom(turn) {
  const camera = createCamera({ ...FRAME, target: [450, 300, 0], distanceMm: 1500, pxPerMm: 2, ...turn });
  const see = ([x, y]) => camera.project([x, y, 0]).slice(0, 2);
  const boards = Array.from({ length: 120 }, (_, i) => {
    const [x, y] = [152 * (i % 6), 26 * Math.floor(i / 6)];
    const shape = mapShape(
      {
        left: [
          [x, y + 25],
          [x, y],
        ],
        right: [
          [x + 150, y + 25],
          [x + 150, y],
        ],
      },
      see,
    );
    return { shape, ...sizeOf(shape) };
  });
  const markers = [
    [0, 550],
    [950, 0],
  ].map(([x, y], id) => ({
    id,
    corners: [
      [x, y + 100],
      [x + 100, y + 100],
      [x + 100, y],
      [x, y],
    ].map(see),
  }));
  return { boards, markers };
}

const widthOn = (plane, { shape }) => distance(project(plane, shape.left[0]), project(plane, shape.right[0]));

test("from any viewpoint, both fits give every board its true width", () => {
  fc.assert(
    fc.property(fc.record({ yaw: angle(0.45), pitch: angle(0.45), roll: angle(3.1) }), (turn) => {
      const { boards, markers } = seenFrom(turn);
      const { markerFit, boardFit } = surveyFace(boards, markers, FRAME);
      assert.deepEqual(markerFit.warnings, []);
      const [lowest, highest] = [boards[0], boards.at(-1)].map(({ centre }) => project(markerFit.plane, centre));
      assert.ok(highest[0] > lowest[0] && highest[1] < lowest[1], "the face is the right way up");
      for (const board of boards) {
        assert.ok(Math.abs(widthOn(markerFit.plane, board) - 150) < 0.1);
        assert.ok(Math.abs(25 * widthOn(boardFit.plane, board) - 150) < 0.3);
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test("square on, the plane is the markers' mean side in pixels over 100 mm", () => {
  const { boards, markers } = seenFrom({});
  const { markerFit, boardFit } = surveyFace(boards, markers, FRAME);
  assert.ok(Math.abs(markerFit.scalePxPerMm - 2) < 1e-9);
  assert.ok(Math.abs(boardFit.thicknessPx - 50) < 1e-9);
  assert.ok(Math.abs(widthOn(markerFit.plane, boards[0]) - boards[0].width / markerFit.scalePxPerMm) < 1e-3);
});

test("an edge is fitted through its points whatever a few strays say", () => {
  const strays = fc.array(fc.tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -60, max: 60 })), {
    maxLength: 6,
  });
  fc.assert(
    fc.property(angle(50), angle(0.3), strays, (level, slope, offsets) => {
      const points = [...Array.from({ length: 41 }, (_, i) => [i - 20, 0]), ...offsets];
      const fit = robustFit(
        points.map(([x, off]) => ({ value: level + slope * x + off, terms: [x], weight: 1 })),
        0.8,
        0,
      );
      assert.ok(Math.abs(fit[0] - level) < 0.15 && Math.abs(fit[1] - slope) < 0.02);
    }),
    { seed: 1 },
  );
});
