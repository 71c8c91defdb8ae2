import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { boardsFromAnalysis, deriveMeasurement } from "../measurement.js";
import { IDENTITY_PLANE, scalePlane } from "../plane.js";
import { sum } from "../statistics.js";
import { tallyOf, totalsOf } from "../tally.js";
import { formatAmount } from "../tally-text.js";
import { assertNear, forAll, rectangle } from "./support.js";

// 2 px to the millimetre, and boards 25 mm thick.
const SURVEY = {
  markerFit: { plane: scalePlane(IDENTITY_PLANE, 1 / 2), scalePxPerMm: 2, warnings: [] },
  boardFit: { plane: scalePlane(IDENTITY_PLANE, 1 / 50), thicknessPx: 50 },
  warnings: [],
};
const FORM = { lumberType: "edged", thicknessMm: 25, defaultLengthMm: 3000, referenceType: "marker_pair" };

const boardsOf = (...widthsMm) =>
  boardsFromAnalysis(widthsMm.map((width, i) => ({ polygon: rectangle(0, 60 * i, 2 * width, 50) })));
const derive = ({ survey = {}, form = {}, boards = boardsOf(100, 150, 200) }) =>
  deriveMeasurement({ survey: { ...SURVEY, ...survey }, form: { ...FORM, ...form }, boards });
const column = ({ boards }, key) => boards.map((board) => board[key]);

describe("deriving a measurement", () => {
  test("markers give the scale, the widths and a measured thickness", () => {
    const result = derive({});
    assert.deepEqual(column(result, "widthMm"), [100, 150, 200]);
    assert.deepEqual([result.scalePxPerMm, result.measuredThicknessMm, result.warnings], [2, 25, []]);
    assert.equal(result.volumeM3, 0.03375);
  });

  test("without markers, or told to ignore them, the entered thickness gives the scale", () => {
    const oneMarker = { markerFit: { ...SURVEY.markerFit, warnings: ["one_marker"] } };
    const ways = [{ survey: { markerFit: null } }, { survey: oneMarker, form: { referenceType: "none" } }];
    for (const { survey, form } of ways) {
      const result = derive({ survey, form: { ...form, thicknessMm: 50 } });
      assert.deepEqual(column(result, "widthMm"), [200, 300, 400]);
      assert.deepEqual([result.referenceType, result.scalePxPerMm, result.measuredThicknessMm], ["none", 1, null]);
      assert.deepEqual(result.warnings, ["no_reference"]);
    }
  });

  test("a thickness over 20% from the measured one is a warning, and leaves the widths alone", () => {
    assert.deepEqual(derive({ form: { thicknessMm: 31 } }).warnings, []);
    const result = derive({ form: { thicknessMm: 32 } });
    assert.deepEqual([result.warnings, column(result, "widthMm")], [["thickness_mismatch"], [100, 150, 200]]);
  });

  test("a changed form moves every width and length but those that were typed", () => {
    const [first, second, third] = derive({}).boards;
    const boards = [
      { ...first, widthMm: 77, widthTyped: true },
      { ...second, lengthMm: 2400, lengthTyped: true },
      third,
    ];
    const result = derive({ boards, form: { referenceType: "none", thicknessMm: 50, defaultLengthMm: 4000 } });
    assert.deepEqual(column(result, "widthMm"), [77, 300, 400]);
    assert.deepEqual(column(result, "lengthMm"), [4000, 2400, 4000]);
  });

  test("a deleted board leaves the totals and the numbering; untouched boards stay the same objects", () => {
    const [first, second, third] = derive({}).boards;
    const result = derive({ boards: [first, { ...second, deleted: true }, third] });
    assert.deepEqual([column(result, "index"), result.boardCount, result.volumeM3], [[1, 3, 2], 2, 0.0225]);
    assert.equal(result.boards[0], first);
  });

  test("500 boards are fine; 501 all come back, with a warning", () => {
    const [allowed, over] = [500, 501].map((count) => derive({ boards: boardsOf(...Array(count).fill(100)) }));
    assert.deepEqual([allowed.boardCount, allowed.warnings], [500, []]);
    assert.deepEqual([over.boards.length, over.warnings], [501, ["too_many_boards"]]);
  });

  test("a photo with neither boards nor markers has no scale, and its worst warning comes first", () => {
    const result = derive({ survey: { markerFit: null, boardFit: null, warnings: ["blurred"] }, boards: [] });
    assert.deepEqual(
      [result.plane, result.volumeM3, result.warnings],
      [null, 0, ["no_boards", "no_reference", "blurred"]],
    );
  });

  test("before analysis there is nothing to warn of", () =>
    assert.deepEqual(deriveMeasurement({ survey: null, form: FORM, boards: [] }).warnings, []));
});

describe("tallies", () => {
  test("96 boards of 152 x 25.4 x 3,048 mm are 478.74 board feet and 1.130 m³", () => {
    const { volumeM3, boardFeet } = totalsOf(Array(96).fill({ widthMm: 152, lengthMm: 3048 }), 25.4);
    assert.deepEqual(
      ["imperial", "metric"].map((units) => formatAmount({ boardFeet, volumeM3 }, units, "en")),
      ["478.74 bf", "1.130 m³"],
    );
  });

  const boardLists = fc.array(
    fc.record({
      widthMm: fc.integer({ min: 95, max: 105 }),
      lengthMm: fc.constantFrom(2400, 3000),
      deleted: fc.boolean(),
    }),
  );

  test("board feet are inches x inches x feet / 12, and totals don't depend on the order", () =>
    forAll(boardLists, (boards) => {
      const each = boards.map((board) =>
        board.deleted ? 0 : ((board.widthMm / 25.4) * 1.25 * board.lengthMm) / 304.8 / 12,
      );
      assertNear(totalsOf(boards, 31.75).boardFeet, sum(each), 1e-9);
      assert.deepEqual(totalsOf(boards.toReversed(), 31.75), totalsOf(boards, 31.75));
    }));

  test("a tally's rows rise, and add up to the totals", () =>
    forAll(boardLists, (boards) => {
      const { columns, rows } = tallyOf(boards, { thicknessMm: 27 }).grid;
      const { boardCount, ...amounts } = totalsOf(boards, 27);
      assert.ok(columns.every(({ column }, i) => i === 0 || column > columns[i - 1].column));
      for (const groups of [columns, rows.flatMap((row) => row.cells), rows]) {
        for (const [key, total] of Object.entries({ pieces: boardCount, ...amounts }))
          assertNear(sum(groups.map((group) => group[key])), total, 1e-9);
      }
    }));
});
