import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { analysisSchema, startingPointOf } from "../analysis.js";
import { deriveMeasurement } from "../measurement.js";
import { IDENTITY_PLANE, scalePlane } from "../plane.js";
import { assertNear, forAll, numbers, rectangle } from "./support.js";

const FORM = { lumberType: "edged", thicknessMm: 38, defaultLengthMm: 3000, referenceType: "marker_pair" };
const PX_PER_MM = 10;

/** Layers of five 150 mm boards, each given as {thickness, wane, onEdge, stack}. Only stack 0 is chosen. */
function analysisOf(layers, survey = {}) {
  const boards = layers.flatMap(({ thickness = 38, wane = 0, onEdge = false, stack = 0 }, level) =>
    [0, 1, 2, 3, 4].map((place) => {
      const outline = rectangle(160 * place, 160 * level, ...(onEdge ? [thickness, 150] : [150, thickness]));
      outline[0][0] += wane;
      const polygon = outline.map((point) => point.map((mm) => Math.round(mm * PX_PER_MM)));
      return { polygon, confidence: 0.9, doubtful: false, doubt: null, stack };
    }),
  );
  const thicknesses = new Map(layers.map(({ thickness = 38, stack = 0 }) => [stack, thickness / 38]));
  return analysisSchema.parse({
    modelVersion: "test",
    boards,
    survey: {
      photoWidth: 9000,
      photoHeight: 20000,
      markerFit: { plane: scalePlane(IDENTITY_PLANE, 1 / PX_PER_MM), scalePxPerMm: PX_PER_MM, warnings: [] },
      boardFit: { plane: scalePlane(IDENTITY_PLANE, 1 / (38 * PX_PER_MM)), thicknessPx: 38 * PX_PER_MM },
      warnings: [],
      stacks: [...thicknesses].map(([id, thickness]) => ({ id, chosen: id === 0, thickness })),
      choiceUnsure: false,
      gaps: [],
      ...survey,
    },
  });
}

const times = (count, layer = {}) => Array(count).fill(layer);
const derive = ({ layers = times(6), survey, form, choices }) =>
  deriveMeasurement({ ...startingPointOf(analysisOf(layers, survey)), form: { ...FORM, ...form }, choices });
const asked = (scene) => derive(scene).questions;

test("an analysis whose boards are in no stack of its own is refused", () =>
  assert.throws(() => analysisOf(times(2), { stacks: [] })));

describe("an ordinary bundle is asked nothing", () => {
  const ordinary = {
    "when it is neat": {},
    "when it is sawn full": { layers: times(6, { thickness: 28.5 }), form: { thicknessMm: 25.4 } },
    "with a layer on edge": { layers: [{ onEdge: true }, ...times(3)] },
    "with wane on a third of its boards": { layers: [...times(2, { wane: 30 }), ...times(4)] },
    "in a perspective that nothing corrects": {
      layers: times(10).map((_, level) => ({ thickness: 28 * 1.07 ** level })),
      survey: { markerFit: null },
    },
    "beside a thicker one that is left out": { layers: [...times(4), ...times(4, { thickness: 75, stack: 1 })] },
  };
  for (const [name, scene] of Object.entries(ordinary)) test(name, () => assert.deepEqual(asked(scene), []));
});

describe("the thickness", () => {
  test("is asked about from 6% over the measured one, and from 15% under it", () =>
    assert.deepEqual(
      [47, 40.4, 40.2, 33.1, 33, 32].map((thicknessMm) => asked({ form: { thicknessMm } }).length),
      [1, 1, 0, 0, 1, 1],
    ));

  test("is asked about when layers differ, with markers or without", () => {
    const layers = [...times(5), { thickness: 50 }];
    for (const referenceType of ["marker_pair", "none"]) {
      assert.deepEqual(asked({ layers, form: { referenceType } }), ["thickness"]);
    }
  });

  test("that was kept is asked about again when it, or the layers, change", () => {
    const form = { thicknessMm: 47 };
    const answers = { thickness: derive({ form }).subjects.thickness };
    const layers = [...times(6), ...times(2, { thickness: 75, stack: 1 })];
    assert.deepEqual(asked({ layers, form, choices: { answers } }), []);
    assert.deepEqual(asked({ layers, form: { thicknessMm: 60 }, choices: { answers } }), ["thickness"]);
    assert.deepEqual(asked({ layers, form, choices: { answers, chosenStacks: [0, 1] } }), ["thickness"]);
  });
});

test("outlines that are plainly of the other type are asked about, either way", () => {
  assert.deepEqual(asked({ layers: times(6, { wane: 30 }) }), ["lumber_type"]);
  assert.deepEqual(asked({ form: { lumberType: "unedged" } }), ["lumber_type"]);
  assert.deepEqual(asked({ form: { lumberType: "unedged" }, choices: { answers: { lumber_type: "unedged" } } }), []);
});

test("a survey from before stacks is asked nothing", () => {
  const { survey, boards } = startingPointOf(analysisOf(times(6, { wane: 30 })));
  const { markerFit, boardFit, warnings } = survey;
  const old = { survey: { markerFit, boardFit, warnings }, boards: boards.map(({ stack, ...board }) => board) };
  const { questions, boardCount } = deriveMeasurement({ ...old, form: { ...FORM, thicknessMm: 60 } });
  assert.deepEqual([questions, boardCount], [[], 30]);
});

describe("the scale", () => {
  test("without markers follows the stacks that are chosen", () => {
    const layers = [...times(4), ...times(2, { thickness: 76, stack: 1 })];
    const widthIn = (chosenStacks, thicknessMm) =>
      derive({ layers, survey: { markerFit: null }, form: { thicknessMm }, choices: { chosenStacks } }).boards[0]
        .widthMm;
    assert.deepEqual([widthIn([0], 38), widthIn([1], 76), widthIn([0, 1], 38)], [150, 150, 150]);
  });

  test("follows the markers' side", () => {
    const { boards, measuredThicknessMm } = derive({ form: { markerSideMm: 94 } });
    assert.deepEqual([boards[0].widthMm, measuredThicknessMm], [141, 35.7]);
  });

  test("follows a taped board, whatever else was entered", () => {
    const [{ polygon }] = analysisOf(times(1)).boards;
    const forms = fc.record({
      thicknessMm: numbers(25, 60),
      markerSideMm: numbers(90, 110),
      referenceType: fc.constantFrom("marker_pair", "none"),
    });
    forAll(forms, fc.integer({ min: 120, max: 180 }), (form, widthMm) => {
      const { boards, measuredThicknessMm } = derive({
        layers: times(2),
        form,
        choices: { tape: { polygon, widthMm } },
      });
      assert.equal(boards.at(-1).widthMm, widthMm);
      assertNear(measuredThicknessMm, (38 * widthMm) / 150, 0.051);
    });
  });
});
