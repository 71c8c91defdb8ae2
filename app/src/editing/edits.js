// A correction is stored as what the user meant ("these boards are 3,000 mm long"), not as the tally that followed.
// So one list serves for undo, for a restart, and for applying the work again on top of a colleague's version.
//
// Edit = {type: "setLength", ids, lengthMm (null: the bundle's default)} | {type: "setWidth", ids, widthMm}
//      | {type: "reshape", ids, polygon} | {type: "confirm", ids, gaps?} | {type: "delete", ids}
//      | {type: "add", id, polygon, stack?} | {type: "replace", ids, parts: [{id, polygon, widthMm? (if typed)}]}
//      | {type: "changeForm", changes} | {type: "chooseStack", stack, isChosen}
//      | {type: "answer", code, subject, changes (to the form)} | {type: "tape", ids, widthMm} | {type: "untape"}
// Sheet = {survey, form, choices, boards (of all stacks)}
import { calibrate } from "../../../core/calibration.js";
import { centroid } from "../../../core/geometry.js";
import { LIMITS, MARKER_SIDE_MM } from "../../../core/limits.js";
import { choicesOf, deriveMeasurement } from "../../../core/measurement.js";
import { OFF_NOMINAL } from "../../../core/nominal.js";
import { orderByLayer } from "../../../core/numbering.js";
import { boardAt } from "../../../core/selection.js";
import { chosenStackIds } from "../../../core/stacks.js";
import { choicesSchema } from "../../../core/validation.js";
import { formOf } from "../utils/bundleForm";

function handMadeBoard({ id, polygon, stack = null, widthMm }) {
  return {
    id,
    polygon,
    stack,
    source: "manual",
    confidence: null,
    doubtful: false,
    doubt: null,
    widthMm,
    widthTyped: widthMm !== undefined,
    lengthTyped: false,
    deleted: false,
  };
}

function liveBoardsAmong(sheet, ids) {
  const wanted = new Set(ids);
  return sheet.boards.filter((board) => wanted.has(board.id) && !board.deleted);
}

/** `patchOf(board)` gives the fields to change, unless they are the same for all. */
function patchBoards(sheet, ids, patchOf) {
  const targets = new Set(liveBoardsAmong(sheet, ids));
  if (targets.size === 0) return null;
  const patched = (board) => ({ ...board, ...(typeof patchOf === "function" ? patchOf(board) : patchOf) });
  return { ...sheet, boards: sheet.boards.map((board) => (targets.has(board) ? patched(board) : board)) };
}

const withChoices = (sheet, changes) => ({ ...sheet, choices: { ...sheet.choices, ...changes } });
const inOrder = (ids) => [...new Set(ids)].sort((a, b) => a - b);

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

  // One width for many boards does not say whether each of them is one board.
  setWidth: (sheet, { ids, widthMm }) =>
    patchBoards(sheet, ids, ({ doubtful, doubt }) => ({
      widthMm,
      widthTyped: true,
      doubtful: doubtful && ids.length > 1 && doubt !== "width",
    })),

  reshape(sheet, { ids, polygon }) {
    const { tape } = sheet.choices;
    const isTaped = tape && String(tape.polygon) === String(liveBoardsAmong(sheet, ids)[0]?.polygon);
    const scaled = isTaped ? withChoices(sheet, { tape: { ...tape, polygon } }) : sheet;
    return patchBoards(scaled, ids, { polygon, widthTyped: false, doubtful: false, reshaped: true });
  },

  confirm(sheet, { ids, gaps = [] }) {
    // The rule's doubt is raised after the edits, and this reason on a settled board keeps it from being raised again.
    const reason = sheet.form.tallyRule === "nominal" && { doubt: OFF_NOMINAL };
    const confirmed = patchBoards(sheet, ids, { doubtful: false, ...reason });
    if (gaps.length === 0) return confirmed;
    return withChoices(confirmed ?? sheet, { emptyGaps: inOrder([...sheet.choices.emptyGaps, ...gaps]) });
  },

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
    const { lengthMm, lengthTyped, stack } = replaced.find((board) => board.lengthTyped) ?? replaced[0];
    const added = parts.map((part) => ({ ...handMadeBoard({ ...part, stack }), lengthMm, lengthTyped }));
    return { ...sheet, boards: [...patchBoards(sheet, ids, { deleted: true }).boards, ...added] };
  },

  changeForm: (sheet, { changes }) => ({ ...sheet, form: { ...sheet.form, ...changes } }),

  chooseStack(sheet, { stack, isChosen }) {
    const others = chosenStackIds(sheet.survey, sheet.choices).filter((id) => id !== stack);
    return withChoices(sheet, { chosenStacks: inOrder(isChosen ? [...others, stack] : others) });
  },

  answer: (sheet, { code, subject, changes }) =>
    withChoices(APPLIERS.changeForm(sheet, { changes }), { answers: { ...sheet.choices.answers, [code]: subject } }),

  tape(sheet, { ids, widthMm }) {
    const [board] = liveBoardsAmong(sheet, ids);
    if (!board) return null;
    return withChoices(APPLIERS.setWidth(sheet, { ids, widthMm }), { tape: { polygon: board.polygon, widthMm } });
  },

  untape: (sheet) => withChoices(sheet, { tape: null }),
};

/** The sheet after one edit, or null when the edit does not fit it: its boards are gone, or its place is taken. */
function applyEdit(sheet, edit) {
  return APPLIERS[edit.type](sheet, edit);
}

/**
 * The measurement as it stands after the edits.
 * Returns core's derived figures (boards, calibration, totals, warnings) with `form`, `choices` and the `applied` edits.
 */
export function tallyAfter(measurement, edits) {
  // What a phone cached before there were stacks lacks the last two.
  const { survey, leftOut: leftOutBefore = [], markerSideMm = MARKER_SIDE_MM } = measurement;
  const stored = [...measurement.boards, ...leftOutBefore];
  const applied = [];
  let sheet = {
    survey,
    form: { ...formOf(measurement), markerSideMm },
    choices: choicesOf(measurement),
    boards: stored,
  };
  for (const edit of edits) {
    const next = applyEdit(sheet, edit);
    if (!next) continue;
    sheet = next;
    applied.push(edit);
  }

  const { form, choices } = sheet;
  const leftOut = sheet.boards.slice(measurement.boards.length, stored.length);
  const added = sheet.boards.slice(stored.length);
  const counted = [...sheet.boards.slice(0, measurement.boards.length), ...added];
  const boards = added.length > 0 ? orderByLayer(counted, calibrate(survey, form).plane) : counted;
  return { ...deriveMeasurement({ survey, form, choices, boards, leftOut }), form, choices, applied };
}

/** The fields of `after` that differ, so that a colleague's changes to the others survive. */
export function formChanges(before, after) {
  const differs = ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]);
  return Object.fromEntries(Object.entries(after).filter(differs));
}

/** What a save sends of a tally. It replaces all that an edit can change, so that it can also take an edit back. */
export const savedFieldsOf = ({ form, choices, boards, leftOut }) => ({ ...form, ...choices, boards, leftOut });

const boardContent = (board) => [board.id, board.polygon, board.widthMm, board.lengthMm, board.doubtful, board.deleted];

/** All that an edit can change in a tally, in a shape that is the same before a save and after it. */
export const contentOf = ({ form, choices, boards, leftOut }) => [
  form,
  // The server stores the choices as its schema orders them.
  choicesSchema.parse(choices),
  boards.map(boardContent),
  leftOut.map(boardContent),
];
