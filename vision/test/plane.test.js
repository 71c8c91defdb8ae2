import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { distance } from "../../core/geometry.js";
import { project } from "../../core/plane.js";
import { mean } from "../../core/statistics.js";
import { mapShape, sizeOf } from "../outlines/shape.js";
import { robustFit } from "../outlines/robust-fit.js";
import { surveyFace } from "../plane/survey.js";
import { BOARD_WIDTH_MM, faceScene, FRAME } from "./face-scene.js";

const angle = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

const widthOn = (plane, { shape }) => distance(project(plane, shape.left[0]), project(plane, shape.right[0]));

test("from any viewpoint, both fits give every board its true width", () => {
  fc.assert(
    fc.property(fc.record({ yaw: angle(0.45), pitch: angle(0.45), roll: angle(3.1) }), (turn) => {
      const { boards, markers } = faceScene({ turn });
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
  const { boards, markers } = faceScene();
  const { markerFit, boardFit } = surveyFace(boards, markers, FRAME);
  assert.ok(Math.abs(markerFit.scalePxPerMm - 2) < 1e-9);
  assert.ok(Math.abs(boardFit.thicknessPx - 50) < 1e-9);
  assert.ok(Math.abs(widthOn(markerFit.plane, boards[0]) - boards[0].width / markerFit.scalePxPerMm) < 1e-3);
});

const views = fc.record({ yaw: angle(0.35), pitch: angle(0.35), roll: angle(3.1) });

// Checks the mean width by the markers, over scenes made from these options and arbitraries of options.
function assertWidthsWithin(share, arbitraries, options = {}, frame = FRAME) {
  const scenes = fc.record({ turn: views, seed: fc.nat(), ...arbitraries });
  const holds = (drawn) => {
    const { boards, markers } = faceScene({ roughness: 1, ...options, ...drawn });
    const { plane, warnings } = surveyFace(boards, markers, frame).markerFit;
    const sizes = boards.map(({ shape }) => sizeOf(mapShape(shape, (point) => project(plane, point))));
    const error = mean(sizes.map(({ width, height }) => Math.max(width, height))) / BOARD_WIDTH_MM - 1;
    assert.ok(Math.abs(error) < share, `off by ${100 * error}%`);
    assert.deepEqual(warnings, []);
  };
  fc.assert(fc.property(scenes, holds), { seed: 1, numRuns: 20 });
}

test("marker cards may be turned any way", () => {
  assertWidthsWithin(0.004, { cardTurns: fc.tuple(angle(3.2), angle(3.2)) });
});

test("boards may stand on edge, in one layer or in all", () => {
  assertWidthsWithin(0.004, {}, { layers: 15, isOnEdge: (layer) => layer === 3 });
  assertWidthsWithin(0.004, {}, { layers: 3, isOnEdge: () => true });
});

test("a crop or a zoom that keeps the whole photo's focal length is within 1%", () => {
  const shift = fc.integer({ min: -900, max: 900 });
  assertWidthsWithin(0.01, { zoom: fc.double({ min: 1.1, max: 2.2, noNaN: true }), shiftPx: fc.tuple(shift, shift) });
});

test("an ultra-wide photo is within 1%, with its focal length or without", () => {
  for (const focalShare of [0.3, null]) assertWidthsWithin(0.01, {}, { zoom: 0.5 }, { ...FRAME, focalShare });
});

test("cards that are fixed on the face, and so stand proud of it, give its scale", () => {
  const cardCentres = [
    [170, 420],
    [740, 110],
  ];
  assertWidthsWithin(0.002, {}, { cardCentres, cardDepthMm: -5 });
});

test("thicker layers at the bottom are not taken for perspective", () => {
  const cardCentres = [
    [50, 660],
    [870, 660],
  ];
  assertWidthsWithin(0.005, {}, { cardCentres, thicknessOf: (layer) => (layer < 8 ? 32 : 25) });
});

test("markers alone, or with a single board, give a plane", () => {
  const { boards, markers } = faceScene({ turn: { yaw: 0.2, pitch: -0.1 } });
  for (const count of [0, 1]) {
    const { markerFit } = surveyFace(boards.slice(0, count), markers, FRAME);
    assert.ok(Math.abs(widthOn(markerFit.plane, boards[60]) - BOARD_WIDTH_MM) < 0.5);
  }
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
