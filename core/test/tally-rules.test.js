import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { UNIT_SYSTEMS } from "../limits.js";
import { nominalDoubtOf, nominalWidthFor, suggestNominalWidths } from "../nominal.js";
import { sum } from "../statistics.js";
import { boardsInCell, tallyOf, totalsOf } from "../tally.js";
import { isFootageRule, TALLY_RULES } from "../tally-rules.js";
import { formatAmount } from "../tally-text.js";
import { parseLength, parseThickness, parseWidth } from "../units.js";
import { measureOutline } from "../widths.js";
import { assertNear, forAll, numbers, squareOn } from "./support.js";

/** The tally of boards that are typed as a yard would: `count` of "width x length". */
function typedTally(tallyRule, thickness, count, size, more) {
  const [width, length] = size.split(" x ");
  const board = { widthMm: parseWidth(width, "imperial"), lengthMm: parseLength(length, "imperial") };
  return tallyOf(Array(count).fill(board), { tallyRule, thicknessMm: parseThickness(thickness, "imperial"), ...more });
}

const columnsOf = ({ grid }) => grid.columns.map(({ column, pieces }) => [column, pieces]);

describe("the trade's examples", () => {
  test("three boards of 6 in x 1 in x 8 ft are 12.00 bf", () =>
    assert.equal(formatAmount(typedTally("measured", "1", 3, "6 x 8"), "imperial", "en"), "12.00 bf"));

  test("nhla rounds each board's surface measure, with exact halves up and down in turn", () => {
    const tally = typedTally("nhla", "8/4", 1, "6 1/4 x 8");
    assert.deepEqual([columnsOf(tally), tally.boardFeet, tally.grid.unit], [[[4, 1]], 8, "surface_ft"]);
    assertNear(tally.volumeM3, 0.018877898, 1e-9);
    assert.deepEqual(
      [1, 2, 3, 4].map((count) => typedTally("nhla", "4/4", count, "5 x 6").boardFeet),
      [3, 5, 8, 10],
    );
  });

  test("whole_inch rounds widths to inches, with halves in turn, and lengths down to feet", () => {
    assert.equal(typedTally("whole_inch", "4/4", 12, "5 1/4 x 8 1/2").boardFeet, 40);
    assert.equal(typedTally("whole_inch", "4/4", 1, "5 1/2 x 12").boardFeet, 6);
    assert.equal(typedTally("whole_inch", "4/4", 2, "5 1/2 x 12").boardFeet, 11);
  });

  test("feet and quarters go down, allowing 1 mm, and thin stock counts as an inch", () => {
    const footage = (thickness, length) => typedTally("nhla", thickness, 4, `12 x ${length}`).boardFeet;
    assert.deepEqual([footage("1", "2438 mm"), footage("1", "2437 mm")], [32, 28]);
    assert.deepEqual(
      ["30.75 mm", "30.7 mm", "38 mm", "1/2"].map((thickness) => footage(thickness, "8")),
      [40, 32, 48, 32],
    );
  });

  test("the centimetre rules round down, or to the nearest with 5 mm going up", () => {
    const counted = (rule, mm) => columnsOf(typedTally(rule, "1", 1, `${mm} mm x 8`))[0][0];
    assert.deepEqual(
      [239, 240].map((mm) => counted("cm_down", mm)),
      [230, 240],
    );
    assert.deepEqual(
      [234, 235].map((mm) => counted("cm_nearest", mm)),
      [230, 240],
    );
  });

  test("500 boards of about 25 x 100 x 4,000 are nominally 5.000 m³", () => {
    const boards = Array.from({ length: 500 }, (_, i) => ({ widthMm: 95 + (i % 10), lengthMm: 4000 }));
    const tally = tallyOf(boards, { tallyRule: "nominal", nominalWidthsMm: [150, 100], thicknessMm: 25 });
    assert.deepEqual([tally.volumeM3, columnsOf(tally)], [5, [[100, 500]]]);
  });

  test("500 boards of about 1 x 6 in by 8 ft are nominally 2,000.00 bf, though 8 ft is stored short", () => {
    const nominal = { nominalWidthsMm: [152.4], units: "imperial" };
    const footage = (length) =>
      formatAmount(typedTally("nominal", "1", 500, `5 7/8 x ${length}`, nominal), "imperial", "en");
    assert.deepEqual(["8", `8' 6"`, "2430 mm"].map(footage), ["2,000.00 bf", "2,125.00 bf", "1,993.11 bf"]);
  });

  test("an unedged board is the mean of its faces, or the narrow one", () => {
    const outline = [
      [20, 0],
      [220, 0],
      [240, 40],
      [0, 40],
    ];
    const widthBy = (unedgedWidth, type) => measureOutline(outline, { ...squareOn(40), unedgedWidth }, type).widthMm;
    assert.deepEqual(
      [widthBy("mean", "unedged"), widthBy("narrow", "unedged"), widthBy("narrow", "edged")],
      [220, 200, 240],
    );
  });
});

describe("any bundle", () => {
  const widths = fc.oneof(
    fc.integer({ min: 40, max: 600 }),
    fc.integer({ min: 32, max: 300 }).map((sixteenths) => parseWidth(`${sixteenths}/16`, "imperial")),
    fc.constantFrom(127, 139.7),
  );
  const lengths = fc.constantFrom(300, 1829, 2438, 2591, 3000, 12000);
  const FEET_AND_INCHES = { 1829: 1828.8, 2438: 2438.4, 2591: 2590.8 };
  const bundles = fc.array(fc.record({ widthMm: widths, lengthMm: lengths, deleted: fc.boolean() }), {
    size: "medium",
  });
  const forms = fc.record({
    tallyRule: fc.constantFrom(...TALLY_RULES),
    nominalWidthsMm: fc.array(widths, { minLength: 1 }),
    thicknessMm: numbers(5, 300),
    units: fc.constantFrom(...UNIT_SYSTEMS),
  });

  /** What a buyer with a calculator makes of the grid, in the rule's own unit. */
  function multipliedOut({ rule, grid }, { units }) {
    const cells = grid.rows.flatMap(({ lengthMm, cells }) => cells.map((cell) => ({ ...cell, lengthMm })));
    const total = (valueOf) => sum(cells.map(valueOf));
    const quarters = Math.round(grid.thicknessMm / 6.35);
    const exactLengths = rule === "nominal" && units === "imperial" ? FEET_AND_INCHES : {};
    const lengthOf = ({ lengthMm }) => exactLengths[lengthMm] ?? lengthMm;
    if (rule === "measured") return total((cell) => cell.volumeM3);
    if (rule === "nhla") return Math.round((total((cell) => cell.pieces * cell.column) * quarters) / 4);
    if (rule !== "whole_inch")
      return (total((cell) => cell.pieces * cell.column * lengthOf(cell)) * grid.thicknessMm) / 1e9;
    return Math.round((total((cell) => cell.pieces * cell.column * Math.round(cell.lengthMm / 304.8)) * quarters) / 48);
  }

  test("the grid multiplies out to the total", () =>
    forAll(bundles, forms, (boards, form) => {
      const tally = tallyOf(boards, form);
      assertNear(multipliedOut(tally, form), isFootageRule(tally.rule) ? tally.boardFeet : tally.volumeM3, 1e-9);
      for (const groups of [tally.grid.rows, tally.grid.columns]) {
        assert.equal(sum(groups.map(({ pieces }) => pieces)), boards.filter(({ deleted }) => !deleted).length);
        assertNear(
          sum(groups.map(({ boardFeet }) => boardFeet)),
          tally.boardFeet,
          isFootageRule(tally.rule) ? 0.500001 : 1e-6,
        );
      }
    }));

  test("no order of adding changes a metric tally", () =>
    forAll(bundles, forms, (boards, form) => {
      fc.pre(!isFootageRule(form.tallyRule));
      const reversedForm = { ...form, nominalWidthsMm: form.nominalWidthsMm.toReversed() };
      const byWidth = boards.toSorted((a, b) => a.widthMm - b.widthMm);
      for (const order of [boards.toReversed(), byWidth])
        assert.deepEqual(tallyOf(order, reversedForm), tallyOf(boards, form));
    }));

  test("as measured, the tally is the plain formula", () =>
    forAll(bundles, forms, (boards, form) => {
      const { pieces, volumeM3, boardFeet } = tallyOf(boards, { ...form, tallyRule: "measured" });
      assert.deepEqual({ boardCount: pieces, volumeM3, boardFeet }, totalsOf(boards, form.thicknessMm));
    }));

  test("each cell leads to as many boards as it counts", () =>
    forAll(bundles, forms, (boards, form) => {
      for (const { lengthMm, cells } of tallyOf(boards, form).grid.rows.slice(0, 1)) {
        for (const { column, pieces } of cells)
          assert.equal(boardsInCell(boards, form, { lengthMm, column }).length, pieces);
      }
    }));
});

describe("nominal widths", () => {
  test("a board over 6% from all of them is a doubt, until it is confirmed or the cause is gone", () => {
    const form = { tallyRule: "nominal", nominalWidthsMm: [100, 150] };
    const raised = { doubtful: true, doubt: "off_nominal" };
    assert.deepEqual(
      [94, 106, 141, 93, 107].map((mm) => nominalDoubtOf({}, mm, form)),
      [{}, {}, {}, raised, raised],
    );
    assert.deepEqual(nominalDoubtOf({ ...raised, doubtful: false }, 120, form), {});
    assert.deepEqual(nominalDoubtOf({ doubtful: true, doubt: "maybe_two" }, 200, form), {});
    assert.deepEqual(nominalDoubtOf(raised, 120, { tallyRule: "measured" }), { doubtful: false, doubt: null });
  });

  test("the width that is added for a board settles its doubt, and is the round size of its like", () => {
    assert.equal(nominalWidthFor(146, [100, 146, 149, 151, 152], "metric"), 150);
    const widths = fc.array(fc.integer({ min: 10, max: 300 }), { minLength: 1, size: "medium" });
    forAll(widths, fc.constantFrom(...UNIT_SYSTEMS), (widthsMm, units) => {
      const nominalWidthsMm = [nominalWidthFor(widthsMm[0], widthsMm, units)];
      assert.deepEqual(nominalDoubtOf({}, widthsMm[0], { tallyRule: "nominal", nominalWidthsMm }), {});
    });
  });

  test("they are suggested where boards gather, as round sizes", () => {
    const around = (mm) => Array.from({ length: 30 }, (_, i) => mm - 2 + (i % 5));
    assert.deepEqual(
      suggestNominalWidths([...around(99), ...around(151), ...around(121), 260], "metric"),
      [100, 120, 150],
    );
    assert.deepEqual(suggestNominalWidths([...around(89), ...around(140)], "imperial"), [88.9, 139.7]);
    assert.deepEqual(suggestNominalWidths([], "metric"), []);
  });
});
