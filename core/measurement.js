import { calibrate } from "./calibration.js";
import { LIMITS } from "./limits.js";
import { median, roundTo } from "./statistics.js";
import { liveBoards, totalsOf } from "./tally.js";
import { WARNINGS } from "./warnings.js";
import { measureOutline } from "./widths.js";

// The share by which the measured thickness may differ from the entered one without a warning.
const THICKNESS_TOLERANCE = 0.2;

/** The boards that an analysis found, as a measurement's boards that nobody has edited yet. */
export const boardsFromAnalysis = (found) =>
  found.map((board) => ({ ...board, source: "ai", widthTyped: false, lengthTyped: false, deleted: false }));

/**
 * Works out everything that follows from a photo's survey (null before analysis), the bundle form and the outlines.
 * -> {boards, calibration, plane, scalePxPerMm, referenceType, boardCount, volumeM3, boardFeet, measuredThicknessMm,
 * warnings}. Boards keep their order, and their identity when nothing about them changes. Live boards are numbered
 * from 1 and deleted ones after them. A width or length that was typed is kept; every other is worked out afresh.
 */
export function deriveMeasurement({ survey, form, boards }) {
  const calibration = calibrate(survey, form);
  const { plane, scalePxPerMm, referenceType } = calibration;
  const sizes = plane ? measureBoards(boards, calibration, form.lumberType) : [];

  let lastLiveIndex = 0;
  let lastDeletedIndex = liveBoards(boards).length;
  const derived = boards.map((board, i) =>
    withFields(board, {
      index: board.deleted ? ++lastDeletedIndex : ++lastLiveIndex,
      widthMm: board.widthTyped ? board.widthMm : (sizes[i]?.widthMm ?? 0),
      lengthMm: board.lengthTyped ? board.lengthMm : form.defaultLengthMm,
    }),
  );

  const totals = totalsOf(derived, form.thicknessMm);
  const measuredThicknessMm = measuredThickness(boards, sizes, calibration);
  const warnings = survey ? warningsFor(survey, calibration, totals.boardCount, measuredThicknessMm) : [];
  return { boards: derived, calibration, plane, scalePxPerMm, referenceType, ...totals, measuredThicknessMm, warnings };
}

// The app derives a measurement after every edit, and an edit replaces few outlines.
// Outlines are never changed in place.
const lastSizes = new WeakMap();

function measureBoards(boards, calibration, lumberType) {
  const basis = [calibration.plane, calibration.scalePxPerMm, calibration.thicknessMm, lumberType].join();
  return boards.map(({ polygon }) => {
    if (lastSizes.get(polygon)?.basis !== basis) {
      lastSizes.set(polygon, { basis, size: measureOutline(polygon, calibration, lumberType) });
    }
    return lastSizes.get(polygon).size;
  });
}

const withFields = (board, fields) =>
  Object.keys(fields).every((key) => board[key] === fields[key]) ? board : { ...board, ...fields };

/** Only markers can check the entered thickness, and only on boards that were not drawn to it by hand. */
function measuredThickness(boards, sizes, { referenceType }) {
  if (referenceType === "none") return null;
  const found = sizes.filter((_, i) => !boards[i].deleted && boards[i].source !== "manual");
  return found.length > 0 ? roundTo(median(found.map((size) => size.thicknessMm)), 1) : null;
}

function warningsFor(survey, calibration, boardCount, measuredThicknessMm) {
  const codes = new Set([...calibration.warnings, ...survey.warnings]);
  if (boardCount === 0) codes.add("no_boards");
  if (boardCount > LIMITS.boards.max) codes.add("too_many_boards");
  if (
    measuredThicknessMm !== null &&
    Math.abs(measuredThicknessMm / calibration.thicknessMm - 1) > THICKNESS_TOLERANCE
  ) {
    codes.add("thickness_mismatch");
  }
  return [...codes].sort((a, b) => WARNINGS.indexOf(a) - WARNINGS.indexOf(b));
}
