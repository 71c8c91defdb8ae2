// Works out what a client means by the boards that it sends. A simple client only changes `widthMm` or `lengthMm`, and
// leaves `widthTyped` and `lengthTyped` out or sends them back as it got them.
import { isDeepStrictEqual } from "node:util";
import { calibrate, isBelievableTape } from "../../core/calibration.js";
import { LIMITS } from "../../core/limits.js";
import { OFF_NOMINAL } from "../../core/nominal.js";
import { chosenStackIds, isInBundle } from "../../core/stacks.js";
import { problemText } from "../../core/validation.js";
import { measureOutline } from "../../core/widths.js";
import { ApiError } from "../errors.js";

const byId = (boards) => new Map(boards.map((board) => [board.id, board]));
const hasSameOutline = (board, stored) => isDeepStrictEqual(board.polygon, stored?.polygon);

const refusal = (code, field) => new ApiError("value_invalid", { code, field, message: problemText(code) });

function widthMeasurer(survey, form, choices) {
  const calibration = calibrate(survey, form, choices);
  return (polygon) => calibration.plane && measureOutline(polygon, calibration, form.lumberType).widthMm;
}

/** A width that is neither the stored one nor that of the outline was chosen by hand. */
function mergeWidth(sent, stored, widthOf) {
  const widthMm = sent.widthMm ?? stored?.widthMm;
  if (widthMm === stored?.widthMm) return { widthMm, widthTyped: sent.widthTyped ?? stored?.widthTyped ?? false };

  // With a new outline, a client may send the width that it estimated from that outline, and say so.
  const leavesItToTheOutline = sent.widthTyped === false && !hasSameOutline(sent, stored);
  return { widthMm, widthTyped: sent.widthTyped || (!leavesItToTheOutline && widthMm !== widthOf(sent.polygon)) };
}

/**
 * The first release of the app works out every width from these fields alone. It knows of no taped board, marker side,
 * stack or narrow face, and so sends no `leftOut`.
 */
const firstReleaseForm = ({ referenceType, thicknessMm, lumberType }) => ({ referenceType, thicknessMm, lumberType });

/** The boards without the widths that such an app worked out, which would pass for typed ones. */
function withoutOutdatedWidths(boards, widthOf, outdatedWidthOf) {
  const isUntyped = (board) => board.widthTyped === false;
  const telling = boards.filter(
    (board) => isUntyped(board) && widthOf(board.polygon) !== outdatedWidthOf(board.polygon),
  );
  // A few widths may have been typed to the same figure by chance.
  const outdated = telling.filter((board) => board.widthMm === outdatedWidthOf(board.polygon));
  if (outdated.length <= telling.length / 2) return boards;
  return boards.map((board) => (isUntyped(board) ? { ...board, widthMm: widthOf(board.polygon) } : board));
}

/** A length that is neither the stored nor the default one was chosen by hand. */
function mergeLength(sent, stored, defaultLengthMm) {
  const lengthMm = sent.lengthMm ?? stored?.lengthMm ?? defaultLengthMm;
  const isNewLength = lengthMm !== stored?.lengthMm && lengthMm !== defaultLengthMm;
  return { lengthMm, lengthTyped: isNewLength || (sent.lengthTyped ?? stored?.lengthTyped ?? false) };
}

/** A doubt's reason is the model's. Only the rule's own doubt comes and goes with a client's edits. */
function mergeDoubt(sent, stored, detected) {
  if ((sent.doubt === undefined ? stored?.doubt : sent.doubt) === OFF_NOMINAL) return OFF_NOMINAL;
  return detected?.doubt === OFF_NOMINAL ? null : (detected?.doubt ?? null);
}

function mergeBoard(sent, stored, detected, { widthOf, form }) {
  return {
    id: sent.id,
    polygon: sent.polygon,
    stack: detected?.stack ?? sent.stack ?? stored?.stack ?? null,
    source: detected ? (sent.source ?? stored?.source ?? "ai") : "manual",
    confidence: detected?.confidence ?? null,
    doubtful: sent.doubtful ?? stored?.doubtful ?? false,
    doubt: mergeDoubt(sent, stored, detected),
    joint: detected?.joint,
    ...mergeWidth(sent, stored, widthOf),
    ...mergeLength(sent, stored, form.defaultLengthMm),
    reshaped: Boolean(detected) && !hasSameOutline(sent, detected),
    deleted: sent.deleted,
  };
}

/**
 * The {boards, leftOut} to store, given those that were `sent` (either may be missing), the measurement `before` the
 * edit, the model's `detections`, and the new `form` and `choices`. A list that was sent replaces the stored one, but
 * a client that knows nothing of `leftOut` loses no board of a stack that is or was left out.
 */
export function mergeSentBoards(sent, { before, detections, form, choices }) {
  const [storedById, detectedById] = [[...before.boards, ...before.leftOut], detections].map(byId);
  const widthOf = widthMeasurer(before.survey, form, choices);
  const outdatedWidthOf = widthMeasurer(before.survey, firstReleaseForm(form), { chosenStacks: [] });
  const upToDate = (boards) => (sent.leftOut ? boards : withoutOutdatedWidths(boards, widthOf, outdatedWidthOf));
  const merged = (boards = []) =>
    boards.map((board) => mergeBoard(board, storedById.get(board.id), detectedById.get(board.id), { widthOf, form }));

  const allSent = [...(sent.boards ?? []), ...(sent.leftOut ?? [])];
  const sentById = byId(allSent);
  if (sentById.size < allSent.length) throw refusal("board_ids_repeated", "leftOut");
  const unsent = (boards) => boards.filter((board) => !sentById.has(board.id));
  const chosenIds = chosenStackIds(before.survey, choices);
  const leaving = sent.boards ? before.boards.filter((board) => !isInBundle(board, chosenIds)) : [];
  return {
    boards: sent.boards ? merged(upToDate(sent.boards)) : unsent(before.boards),
    leftOut: sent.leftOut ? merged(sent.leftOut) : unsent([...before.leftOut, ...leaving]),
  };
}

/** Throws unless the survey has every stack that an edit names. */
export function requireKnownStacks(survey, { chosenStacks, boards = [], leftOut = [] }) {
  const known = (survey?.stacks ?? []).map((stack) => stack.id);
  if (chosenStacks?.some((id) => !known.includes(id))) throw refusal("value_invalid", "chosenStacks");
  for (const [list, sent] of Object.entries({ boards, leftOut })) {
    const position = sent.findIndex((board) => !isInBundle(board, known));
    if (position >= 0) throw refusal("value_invalid", `${list}.${position}.stack`);
  }
}

/**
 * Throws unless every board of the tally has a believable width. An outline far off the end face maps to none, or to an
 * absurd one; but an outline that was already there is not this edit's fault.
 */
export function requireMeasurable({ plane, boards, calibration }, before) {
  if (!isBelievableTape(calibration)) throw refusal("tape_range", "tape");
  const { min, max } = LIMITS.widthMm;
  const counted = byId([...before.boards, ...before.leftOut].filter((board) => !board.deleted && !board.widthTyped));
  boards.forEach((board, position) => {
    if (board.widthTyped) {
      if (board.widthMm < min || board.widthMm > max) throw refusal("width_range", `boards.${position}.widthMm`);
    } else if (!board.deleted) {
      if (!plane) throw new ApiError("no_scale", { field: `boards.${position}` });
      const isBelievable = board.widthMm > 0 && board.widthMm <= max;
      if (!isBelievable && !hasSameOutline(board, counted.get(board.id))) {
        throw refusal("width_range", `boards.${position}.polygon`);
      }
    }
  });
}
