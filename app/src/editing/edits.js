// A correction is stored as what the user meant ("these boards are 3,000 mm long"), not as the tally that followed.
// So one list serves for undo, for a restart, and for applying the work again on top of a colleague's version.
//
// Edit = {type: "setLength", ids, lengthMm (null: the bundle's default)} | {type: "setWidth", ids, widthMm}
//      | {type: "reshape", ids, polygon} | {type: "confirm", ids} | {type: "delete", ids}
//      | {type: "add", id, polygon} | {type: "replace", ids, parts: [{id, polygon}]} | {type: "changeForm", changes}
// Sheet = {form, boards}
import { calibrate } from "../../../core/calibration.js";
import { centroid } from "../../../core/geometry.js";
import { LIMITS } from "../../../core/limits.js";
import { deriveMeasurement } from "../../../core/measurement.js";
import { orderByLayer } from "../../../core/numbering.js";
import { boardAt } from "../../../core/selection.js";
import { formOf } from "../utils/bundleForm";

function handMadeBoard({ id, polygon }) {
  return {
    id,
    polygon,
    source: "manual",
    confidence: null,
    doubtful: false,
    widthTyped: false,
    lengthTyped: false,
    deleted: false,
  };
}

function liveBoardsAmong(sheet, ids) {
  const wanted = new Set(ids);
  return sheet.boards.filter((board) => wanted.has(board.id) && !board.deleted);
}

function patchBoards(sheet, ids, patch) {
  const targets = new Set(liveBoardsAmong(sheet, ids));
  if (targets.size === 0) return null;
  return { ...sheet, boards: sheet.boards.map((board) => (targets.has(board) ? { ...board, ...patch } : board)) };
}

/** A typed length joins the bundle's one-tap choices while there is room. */
function offerLength(form, lengthMm) {
  const { defaultLengthMm, extraLengthsMm } = form;
  const isOffered = lengthMm === defaultLengthMm || extraLengthsMm.includes(lengthMm);
  if (isOffered || extraLengthsMm.length >= LIMITS.extraLengths.max) return form;
  return { ...form, extraLengthsMm: [...extraLengthsMm, lengthMm] };
}

const APPLIERS = {
  setLength(sheet, { ids, lengthMm }) {
    if (lengthMm === null) return patchBoards(sheet, ids, { lengthTyped: false });
    return patchBoards({ ...sheet, form: offerLength(sheet.form, lengthMm) }, ids, { lengthMm, lengthTyped: true });
  },
  setWidth: (sheet, { ids, widthMm }) => patchBoards(sheet, ids, { widthMm, widthTyped: true, doubtful: false }),
  reshape: (sheet, { ids, polygon }) => patchBoards(sheet, ids, { polygon, widthTyped: false, doubtful: false }),
  confirm: (sheet, { ids }) => patchBoards(sheet, ids, { doubtful: false }),
  delete: (sheet, { ids }) => patchBoards(sheet, ids, { deleted: true }),

  add(sheet, edit) {
    // Two people may add the same missed board; it must be counted once.
    const isThere = sheet.boards.some(({ id }) => id === edit.id) || boardAt(sheet.boards, centroid(edit.polygon));
    return isThere ? null : { ...sheet, boards: [...sheet.boards, handMadeBoard(edit)] };
  },

  // Split and merge. The parts keep an odd length that the old boards had.
  replace(sheet, { ids, parts }) {
    const replaced = liveBoardsAmong(sheet, ids);
    if (replaced.length < ids.length) return null;
    const { lengthMm, lengthTyped } = replaced.find((board) => board.lengthTyped) ?? replaced[0];
    const added = parts.map((part) => ({ ...handMadeBoard(part), lengthMm, lengthTyped }));
    return { ...sheet, boards: [...patchBoards(sheet, ids, { deleted: true }).boards, ...added] };
  },

  changeForm: (sheet, { changes }) => ({ ...sheet, form: { ...sheet.form, ...changes } }),
};

/** The sheet after one edit, or null when the edit does not fit it: its boards are gone, or its place is taken. */
function applyEdit(sheet, edit) {
  return APPLIERS[edit.type](sheet, edit);
}

/**
 * The measurement as it stands after the edits.
 * Returns core's derived figures (boards, calibration, totals, warnings) with `form` and the `applied` edits.
 */
export function tallyAfter(measurement, edits) {
  const { survey } = measurement;
  const applied = [];
  let sheet = { form: formOf(measurement), boards: measurement.boards };
  for (const edit of edits) {
    const next = applyEdit(sheet, edit);
    if (!next) continue;
    sheet = next;
    applied.push(edit);
  }

  const { form } = sheet;
  const hasNewBoards = sheet.boards.length > measurement.boards.length;
  const boards = hasNewBoards ? orderByLayer(sheet.boards, calibrate(survey, form).plane) : sheet.boards;
  return { ...deriveMeasurement({ survey, form, boards }), form, applied };
}

/** The fields of `after` that differ, so that a colleague's changes to the others survive. */
export function formChanges(before, after) {
  const differs = ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]);
  return Object.fromEntries(Object.entries(after).filter(differs));
}

/** What a save sends of a tally. It replaces all that an edit can change, so that it can also take an edit back. */
export const savedFieldsOf = ({ form, boards }) => ({ ...form, boards });

/** All that an edit can change in a tally, in a shape that is the same before a save and after it. */
export const contentOf = ({ form, boards }) => [
  form,
  boards.map((board) => [board.id, board.polygon, board.widthMm, board.lengthMm, board.doubtful, board.deleted]),
];
