// How the trade counts a board. Sizes are added up as whole numbers, so a total is exact in any order.
import { nearestNominal } from "./nominal.js";

const MM_PER_INCH = 25.4;
const MM_PER_FOOT = 304.8;
const MM3_PER_M3 = 1e9;
// A board foot is 144 cubic inches.
const MM3_PER_BOARD_FOOT = 144 * MM_PER_INCH ** 3;
// A size has up to four decimals, and so is a whole number of these.
const TICKS_PER_MM = 1e4;
// 8 ft is stored as 2,438 mm, and 5/4 is often entered as 31 mm. Neither may drop a step.
const ALLOWANCE_MM = 1;

const ticks = (mm) => Math.round(mm * TICKS_PER_MM);
const wholeSteps = (mm, stepMm) => Math.floor(ticks(mm + ALLOWANCE_MM) / ticks(stepMm));
const nearestStep = (mm, stepMm) => Math.round(ticks(mm) / ticks(stepMm));

/** Makes a division to the nearest whole number, whose exact halves go up and down in turn. */
function evenHandedDivision() {
  let halves = 0;
  return (dividend, divisor) => {
    const isHalf = 2 * (dividend % divisor) === divisor;
    return isHalf && halves++ % 2 === 1 ? Math.floor(dividend / divisor) : Math.round(dividend / divisor);
  };
}

/** A rule that bills the volume of each board, at the sizes that `widthOf` and `lengthOf` give it. */
function byVolume(thicknessMm, widthOf, { unit = "mm", columnOf = widthOf, lengthOf = (mm) => mm } = {}) {
  function amountOf(size) {
    const volumeMm3 = (size / TICKS_PER_MM) * thicknessMm;
    return { volumeM3: volumeMm3 / MM3_PER_M3, boardFeet: volumeMm3 / MM3_PER_BOARD_FOOT };
  }
  const count = ({ widthMm, lengthMm }) => ({
    lengthMm,
    column: columnOf(widthMm),
    size: Math.round(ticks(widthOf(widthMm)) * lengthOf(lengthMm)),
  });
  return { unit, thicknessMm, count, amountOf, totalOf: amountOf };
}

/** A rule that bills whole board feet. `measure(widthMm, feet)` gives a board's column, and its size in inch-feet. */
function byFootage(thicknessMm, unit, measure) {
  const quarters = Math.max(4, wholeSteps(thicknessMm, MM_PER_INCH / 4));
  const footageOf = (size) => (size * quarters) / (12 * 4);
  const inBothUnits = (boardFeet) => ({ volumeM3: (boardFeet * MM3_PER_BOARD_FOOT) / MM3_PER_M3, boardFeet });
  function count({ widthMm, lengthMm }) {
    const feet = wholeSteps(lengthMm, MM_PER_FOOT);
    return { lengthMm: Math.round(feet * MM_PER_FOOT), ...measure(widthMm, feet) };
  }
  return {
    unit,
    thicknessMm: (quarters * ticks(MM_PER_INCH / 4)) / TICKS_PER_MM,
    count,
    amountOf: (size) => inBothUnits(footageOf(size)),
    totalOf: (size) => inBothUnits(Math.round(footageOf(size))),
  };
}

const nearestCentimetre = (widthMm) => 10 * nearestStep(widthMm, 10);

/** The exact length that a stored one of whole inches stands for: 2,438 mm is 8 ft, or 2,438.4 mm. */
function lengthAsTyped(lengthMm) {
  const exactMm = nearestStep(lengthMm, MM_PER_INCH) * MM_PER_INCH;
  return Math.round(exactMm) === lengthMm ? exactMm : lengthMm;
}

const WIDTH_CLASSES = {
  metric: { unit: "mm", columnOf: nearestCentimetre },
  imperial: { unit: "in", columnOf: (widthMm) => nearestStep(widthMm, MM_PER_INCH) },
};

const COUNTERS = {
  measured: ({ thicknessMm, units = "metric" }) => byVolume(thicknessMm, (widthMm) => widthMm, WIDTH_CLASSES[units]),

  nhla({ thicknessMm }) {
    const divide = evenHandedDivision();
    return byFootage(thicknessMm, "surface_ft", (widthMm, feet) => {
      const surfaceFeet = divide(ticks(widthMm) * feet, 12 * ticks(MM_PER_INCH));
      return { column: surfaceFeet, size: 12 * surfaceFeet };
    });
  },

  whole_inch({ thicknessMm }) {
    const divide = evenHandedDivision();
    return byFootage(thicknessMm, "in", (widthMm, feet) => {
      const inches = divide(ticks(widthMm), ticks(MM_PER_INCH));
      return { column: inches, size: inches * feet };
    });
  },

  cm_down: ({ thicknessMm }) => byVolume(thicknessMm, (widthMm) => 10 * Math.floor(widthMm / 10)),

  cm_nearest: ({ thicknessMm }) => byVolume(thicknessMm, nearestCentimetre),

  nominal: ({ thicknessMm, nominalWidthsMm, units }) =>
    byVolume(
      thicknessMm,
      (widthMm) => nearestNominal(widthMm, nominalWidthsMm),
      units === "imperial" ? { lengthOf: lengthAsTyped } : {},
    ),
};

export const TALLY_RULES = Object.keys(COUNTERS);
export const UNEDGED_WIDTHS = ["mean", "narrow"];
/** What a grid's columns can be in: widths, or under `nhla` a board's surface measure. */
export const GRID_UNITS = ["mm", "in", "surface_ft"];

/** The form fields that say how a bundle is counted, as they are where nobody has chosen. */
export const DEFAULT_RULE = { tallyRule: "measured", nominalWidthsMm: [], unedgedWidth: "mean" };

/** The fields of DEFAULT_RULE that a form, a measurement or an account has, or else their defaults. */
export const ruleOf = (fields) =>
  Object.fromEntries(Object.entries(DEFAULT_RULE).map(([name, usual]) => [name, fields?.[name] ?? usual]));

/** Whether a rule counts in inches and feet, and bills whole board feet. */
export const isFootageRule = (tallyRule) => tallyRule === "nhla" || tallyRule === "whole_inch";

/**
 * A form's rule, for one pass over its boards in their order: {unit, thicknessMm (as counted),
 * count(board) -> {lengthMm, column, size}, amountOf(size) and totalOf(size) -> {volumeM3, boardFeet}}.
 * Only `totalOf` rounds.
 */
export const counterFor = (form) => COUNTERS[ruleOf(form).tallyRule](form);
