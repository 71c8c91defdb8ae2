// Works out what a client means by the boards that it sends. A simple client only changes `widthMm` or `lengthMm`, and
// leaves `widthTyped` and `lengthTyped` out or sends them back as it got them.
import { isDeepStrictEqual } from "node:util";
import { calibrate } from "../../core/calibration.js";
import { LIMITS } from "../../core/limits.js";
import { problemText } from "../../core/validation.js";
import { measureOutline } from "../../core/widths.js";
import { ApiError } from "../errors.js";

const byId = (boards) => new Map(boards.map((board) => [board.id, board]));
const hasSameOutline = (board, stored) => isDeepStrictEqual(board.polygon, stored?.polygon);

function widthRefusal(field) {
  return new ApiError("value_invalid", { code: "width_range", field, message: problemText("width_range") });
}

/** A width that is neither the stored one nor that of the outline was chosen by hand. */
function mergeWidth(sent, stored, widthOf) {
  const widthMm = sent.widthMm ?? stored?.widthMm;
  if (widthMm === stored?.widthMm) return { widthMm, widthTyped: sent.widthTyped ?? stored?.widthTyped ?? false };

  // With a new outline, a client may send the width that it estimated from that outline, and say so.
  const leavesItToTheOutline = sent.widthTyped === false && !hasSameOutline(sent, stored);
  return { widthMm, widthTyped: sent.widthTyped || (!leavesItToTheOutline && widthMm !== widthOf(sent.polygon)) };
}

/** A length that is neither the stored nor the default one was chosen by hand. */
function mergeLength(sent, stored, defaultLengthMm) {
  const lengthMm = sent.lengthMm ?? stored?.lengthMm ?? defaultLengthMm;
  const isNewLength = lengthMm !== stored?.lengthMm && lengthMm !== defaultLengthMm;
  return { lengthMm, lengthTyped: isNewLength || (sent.lengthTyped ?? stored?.lengthTyped ?? false) };
}

/** The boards to store, given those sent, the measurement `before` the edit, the model's boards and the new form. */
export function mergeBoards(sentBoards, before, detections, form) {
  const [storedById, detectedById] = [before.boards, detections].map(byId);
  const calibration = calibrate(before.survey, form);
  const widthOf = (polygon) => calibration.plane && measureOutline(polygon, calibration, form.lumberType).widthMm;

  return sentBoards.map((sent) => {
    const [stored, detected] = [storedById.get(sent.id), detectedById.get(sent.id)];
    return {
      id: sent.id,
      polygon: sent.polygon,
      source: detected ? (sent.source ?? stored?.source ?? "ai") : "manual",
      confidence: detected?.confidence ?? null,
      doubtful: sent.doubtful ?? stored?.doubtful ?? false,
      ...mergeWidth(sent, stored, widthOf),
      ...mergeLength(sent, stored, form.defaultLengthMm),
      deleted: sent.deleted,
    };
  });
}

/**
 * Throws unless every board of the tally has a believable width. An outline far off the end face maps to none, or to an
 * absurd one; but an outline that already counted is not this edit's fault.
 */
export function requireMeasurable({ plane, boards }, storedBoards) {
  const { min, max } = LIMITS.widthMm;
  const counted = byId(storedBoards.filter((board) => !board.deleted && !board.widthTyped));
  boards.forEach((board, position) => {
    if (board.widthTyped) {
      if (board.widthMm < min || board.widthMm > max) throw widthRefusal(`boards.${position}.widthMm`);
    } else if (!board.deleted) {
      if (!plane) throw new ApiError("no_scale", { field: `boards.${position}` });
      const isBelievable = board.widthMm > 0 && board.widthMm <= max;
      if (!isBelievable && !hasSameOutline(board, counted.get(board.id))) {
        throw widthRefusal(`boards.${position}.polygon`);
      }
    }
  });
}
