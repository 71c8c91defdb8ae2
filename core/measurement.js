import { calibrate } from "./calibration.js";
import { LIMITS } from "./limits.js";
import { nominalDoubtOf } from "./nominal.js";
import { orderByLayer } from "./numbering.js";
import { questionsOf } from "./questions.js";
import { isHandEdited, isUnchecked, openGaps } from "./review.js";
import { chosenStackIds, isInBundle } from "./stacks.js";
import { median, roundTo } from "./statistics.js";
import { liveBoards, tallyOf, totalsOf } from "./tally.js";
import { WARNINGS } from "./warnings.js";
import { measureOutline } from "./widths.js";

// The share by which the measured thickness may differ from the entered one without a warning.
const THICKNESS_TOLERANCE = 0.2;

/**
 * What a user has decided about one photo, beside its boards. A retake clears it.
 * `chosenStacks`: ids, or null for the analysis's choice. `answers`: see questions.js. `tape`: {polygon, widthMm} of
 * the board that sets the scale, or null. `emptyGaps`: the places in `survey.gaps` of those that hold no board.
 */
export const NO_CHOICES = { chosenStacks: null, answers: {}, tape: null, emptyGaps: [] };

/** The choices that a measurement, or a change to one, carries among its fields. */
export const choicesOf = (fields) =>
  Object.fromEntries(Object.entries(NO_CHOICES).map(([name, none]) => [name, fields[name] ?? none]));

const UNEDITED = { source: "ai", widthTyped: false, lengthTyped: false, reshaped: false, deleted: false };

/** The boards that an analysis found, as a measurement's boards that nobody has edited yet. */
export const boardsFromAnalysis = (found) => found.map((board) => ({ ...board, ...UNEDITED }));

/**
 * Works out everything that follows from a photo's survey (null before analysis), the bundle form, the outlines and
 * the user's choices. `boards` and `leftOut` are sorted anew into those of the chosen stacks and the others.
 * -> {boards, leftOut, chosenIds, calibration, plane, scalePxPerMm, referenceType, boardCount, volumeM3, boardFeet,
 * tally, measuredThicknessMm, warnings, questions, subjects, gaps, doubtCount, handEditCount}.
 * Boards keep their order unless a stack joins them, and their identity when nothing about them changes. In each list
 * live boards are numbered from 1, and deleted ones after them. A width or length that was typed is kept; every other
 * is worked out afresh.
 */
export function deriveMeasurement({ survey, form, choices = NO_CHOICES, ...outlines }) {
  const calibration = calibrate(survey, form, choices);
  const { plane, scalePxPerMm, referenceType, tapeFactor } = calibration;
  const sizeOf = boardMeasurer(calibration, form.lumberType);
  const chosenIds = chosenStackIds(survey, choices);
  const [boards, leftOut] = sortIntoBundle(outlines, chosenIds, plane).map((list) => numberAndSize(list, sizeOf, form));

  // Boards that were drawn by hand were drawn to the entered thickness, and so cannot check it.
  const sizes = plane ? boards.filter((board) => !board.deleted && board.source !== "manual").map(sizeOf) : [];
  const measuresThickness = sizes.length > 0 && (referenceType !== "none" || tapeFactor !== null);
  const measuredMm = measuresThickness ? roundTo(median(sizes.map((size) => size.thicknessMm)), 1) : null;
  const totals = totalsOf(boards, form.thicknessMm);
  const gaps = openGaps(survey, choices, boards);
  return {
    boards,
    leftOut,
    chosenIds,
    calibration,
    plane,
    scalePxPerMm,
    referenceType,
    ...totals,
    tally: tallyOf(boards, form),
    measuredThicknessMm: measuredMm,
    warnings: survey ? warningsFor(survey, calibration, totals.boardCount, measuredMm) : [],
    ...questionsOf({ survey, form, choices, calibration, sizes, measuredMm }),
    gaps,
    doubtCount: boards.filter(isUnchecked).length + gaps.length,
    handEditCount: boards.filter(isHandEdited).length,
  };
}

function sortIntoBundle({ boards, leftOut = [] }, chosenIds, plane) {
  const counts = (board) => isInBundle(board, chosenIds);
  const all = [...boards, ...leftOut];
  const counted = all.filter(counts);
  return [leftOut.some(counts) ? orderByLayer(counted, plane) : counted, all.filter((board) => !counts(board))];
}

function numberAndSize(boards, sizeOf, form) {
  let lastLiveIndex = 0;
  let lastDeletedIndex = liveBoards(boards).length;
  return boards.map((board) => {
    const widthMm = board.widthTyped ? board.widthMm : (sizeOf(board)?.widthMm ?? 0);
    return withFields(board, {
      index: board.deleted ? ++lastDeletedIndex : ++lastLiveIndex,
      widthMm,
      lengthMm: board.lengthTyped ? board.lengthMm : form.defaultLengthMm,
      ...nominalDoubtOf(board, widthMm, form),
    });
  });
}

// The app derives a measurement after every edit, and an edit replaces few outlines.
// Outlines are never changed in place.
const lastSizes = new WeakMap();

function boardMeasurer(calibration, lumberType) {
  if (!calibration.plane) return () => null;
  const { plane, scalePxPerMm, thicknessMm, unedgedWidth } = calibration;
  const basis = [plane, scalePxPerMm, thicknessMm, unedgedWidth, lumberType].join();
  return ({ polygon }) => {
    if (lastSizes.get(polygon)?.basis !== basis) {
      lastSizes.set(polygon, { basis, size: measureOutline(polygon, calibration, lumberType) });
    }
    return lastSizes.get(polygon).size;
  };
}

const withFields = (board, fields) =>
  Object.keys(fields).every((key) => board[key] === fields[key]) ? board : { ...board, ...fields };

function warningsFor(survey, calibration, boardCount, measuredThicknessMm) {
  const codes = new Set([...calibration.warnings, ...survey.warnings]);
  if (boardCount === 0) codes.add("no_boards");
  if (boardCount > LIMITS.boards.max) codes.add("too_many_boards");
  if (
    calibration.referenceType !== "none" &&
    measuredThicknessMm !== null &&
    Math.abs(measuredThicknessMm / calibration.thicknessMm - 1) > THICKNESS_TOLERANCE
  ) {
    codes.add("thickness_mismatch");
  }
  return [...codes].sort((a, b) => WARNINGS.indexOf(a) - WARNINGS.indexOf(b));
}
