// What each tap and gesture on the Results screen does, as pure functions from the present state to an outcome.
//
// State = {tally, mode, selection (the mode's live boards), isEditable, question (the one being asked, or null)}
// Mode = {name: "browse" | "board" | "cluster" | "add" | "split" | "merge" | "stacks" | "tape", ids, cut?, direction?}
// Outcome = {mode?, edit?, notice?: {key, ...values}, reveal?: {boardId, closeUp}}
import { centroid } from "../../../core/geometry.js";
import { splitOutline } from "../../../core/outlines.js";
import { boardAt, boardsInLasso } from "../../../core/selection.js";
import { boardsInCell, countBoards, liveBoards } from "../../../core/tally.js";
import { formChanges } from "./edits";
import { additionOf, canMerge, likelyCut, mergeCandidates, mergeOf, splitOf } from "./mending";

export const BROWSING = { name: "browse", ids: [] };

const ONE_BOARD_MODES = ["board", "split", "merge"];

const idsOf = (boards) => boards.map((board) => board.id);
const onBoard = (id) => ({ name: "board", ids: [id] });
const goTo = (board, closeUp) => ({ mode: onBoard(board.id), reveal: { boardId: board.id, closeUp } });

/** The state for a mode, which falls back to browsing once its board is gone or editing has ended. */
export function stateOf(tally, wantedMode, isEditable, question = null) {
  const ids = new Set(wantedMode.ids);
  const selection = tally.live.filter((board) => ids.has(board.id));
  const lostItsBoard = ONE_BOARD_MODES.includes(wantedMode.name) && selection.length === 0;
  const needsRights = !["browse", "board"].includes(wantedMode.name);
  const state = { tally, mode: wantedMode, selection, isEditable, question };
  return lostItsBoard || (needsRights && !isEditable) ? { ...state, mode: BROWSING, selection: [] } : state;
}

export const hasStacksToChoose = ({ leftOut, chosenIds }) => leftOut.length > 0 || chosenIds.length > 1;

/** Whether a tap on the photo is meant for a whole stack. */
export const choosesStacks = ({ mode, question }) =>
  mode.name === "stacks" || (mode.name === "browse" && question === "which_boards");

/** The two outlines that a cut at this point would leave, or null. */
export const splitParts = ({ tally, mode, selection }, cut = mode.cut) =>
  splitOutline(selection[0].polygon, cut, tally.calibration, mode.direction);

/** The board after (1) or before (-1) this one among `boards`, going round at the ends. */
function neighbourIn(boards, { index }, direction) {
  if (direction > 0) return boards.find((board) => board.index > index) ?? boards[0];
  return boards.findLast((board) => board.index < index) ?? boards.at(-1);
}

function merge(tally, boards) {
  if (!canMerge(tally, boards)) return { notice: { key: "notOneBoard" } };
  const edit = mergeOf(tally, boards);
  return { edit, mode: onBoard(edit.parts[0].id), notice: { key: "merged" } };
}

function toggleStack({ tally }, stack) {
  const isChosen = !tally.chosenIds.includes(stack);
  const count = liveBoards(isChosen ? tally.leftOut : tally.boards).filter((board) => board.stack === stack).length;
  return { edit: { type: "chooseStack", stack, isChosen }, notice: { key: isChosen ? "takenIn" : "leftOut", count } };
}

/** A faint stack is taken in by any tap. One that counts is left out only while stacks are being chosen. */
function tapStack(state, point, reach) {
  const { tally, mode, isEditable } = state;
  if (!isEditable || !["browse", "stacks"].includes(mode.name)) return null;
  const board = boardAt([...tally.live, ...tally.leftOut], point, reach);
  if (!choosesStacks(state) && !tally.leftOut.includes(board)) return null;
  return Number.isInteger(board?.stack) ? toggleStack(state, board.stack) : {};
}

function pick({ tally, mode, selection }, board, closeUp) {
  if (mode.name === "merge") return merge(tally, [...selection, board]);
  if (mode.name === "tape") return { mode: { ...mode, ids: [board.id] } };
  if (mode.name !== "cluster") return closeUp ? goTo(board, true) : { mode: onBoard(board.id) };
  const ids = mode.ids.includes(board.id) ? mode.ids.filter((id) => id !== board.id) : [...mode.ids, board.id];
  return { mode: { ...mode, ids } };
}

function moveCut(state, cut) {
  return splitParts(state, cut) ? { mode: { ...state.mode, cut } } : {};
}

const areSameBoards = (some, others) => String(idsOf(some)) === String(idsOf(others));

/** The {lengthMm, column} of the grid's cell whose boards are the selection, if any. An edit can regroup them. */
export function pickedCell({ live, form }, selection) {
  const cell = selection.length > 0 && countBoards(live, form).find(({ board }) => board === selection[0]);
  return cell && areSameBoards(boardsInCell(live, form, cell), selection) ? cell : null;
}

export const COMMANDS = {
  /** `point` and `reach` are in photo pixels. A board is a few points tall, so the nearest one in reach is meant. */
  tapPhoto(state, point, reach) {
    const { tally, mode, selection } = state;
    if (mode.name === "add") return {};
    if (mode.name === "split") return moveCut(state, point);
    const onStack = tapStack(state, point, reach);
    if (onStack) return onStack;
    const choices = mode.name === "merge" ? mergeCandidates(tally, selection[0]) : tally.live;
    const board = boardAt(choices, point, reach);
    if (board) return pick(state, board, false);
    return ["browse", "board"].includes(mode.name) ? { mode: BROWSING } : {};
  },

  toggleStack,

  pickBoard(state, id) {
    const board = state.tally.live.find((candidate) => candidate.id === id);
    return board ? pick(state, board, true) : {};
  },

  /** Lights up the boards of one cell of the grid, or puts them out again. */
  pickCell({ tally, selection }, cell) {
    const counted = boardsInCell(tally.live, tally.form, cell);
    const boards = areSameBoards(counted, selection) ? [] : counted;
    return { mode: { ...BROWSING, ids: idsOf(boards) } };
  },

  step: ({ tally, selection }, direction) => goTo(neighbourIn(tally.live, selection[0], direction), false),

  close: ({ mode }) => ({ mode: ["split", "merge"].includes(mode.name) ? onBoard(mode.ids[0]) : BROWSING }),

  /** Enters a mode that begins with no board: "cluster", "add", "stacks" or "tape". */
  start: (state, name) => ({ mode: { name, ids: [] } }),

  /** Makes an edit that was worked out elsewhere, as on the sheet of doubts. */
  apply: (state, edit, notice) => ({ edit, notice }),

  /** `changes` are those that the answer makes to the form. */
  answer(state, code, subject, changes = {}) {
    return { edit: { type: "answer", code, subject, changes }, mode: BROWSING };
  },

  setLength({ tally, mode, selection }, lengthMm) {
    const isDefault = lengthMm === tally.form.defaultLengthMm;
    const changesAny = selection.some((board) => board.lengthMm !== lengthMm);
    const edit = changesAny && { type: "setLength", ids: idsOf(selection), lengthMm: isDefault ? null : lengthMm };
    if (mode.name !== "cluster") return { edit };
    return { edit, mode: BROWSING, notice: { key: "lengthSet", count: selection.length, lengthMm } };
  },

  setWidth({ mode, selection }, widthMm) {
    const edit = { type: "setWidth", ids: idsOf(selection), widthMm };
    if (mode.name !== "cluster") return { edit };
    return { edit, mode: BROWSING, notice: { key: "widthSet", count: selection.length, widthMm } };
  },

  setWidthOfAll: ({ tally: { live } }, widthMm) => ({
    edit: { type: "setWidth", ids: idsOf(live), widthMm },
    mode: BROWSING,
    notice: { key: "widthSet", count: live.length, widthMm },
  }),

  tape: ({ selection }, widthMm) => ({
    edit: { type: "tape", ids: idsOf(selection), widthMm },
    mode: BROWSING,
    notice: { key: "taped" },
  }),

  reshape: ({ selection }, polygon) => ({ edit: { type: "reshape", ids: idsOf(selection), polygon } }),

  remove: ({ selection }) => ({
    edit: { type: "delete", ids: idsOf(selection) },
    mode: BROWSING,
    notice: { key: "deleted", count: selection.length },
  }),

  circle({ tally, mode }, lasso) {
    const circled = idsOf(boardsInLasso(tally.live, lasso));
    if (circled.length === 0) return { notice: { key: "nothingCircled" } };
    return { mode: { ...mode, ids: [...new Set([...mode.ids, ...circled])] } };
  },

  /** `polygon` is null when the finger was lifted without a drag. */
  add({ tally }, polygon) {
    if (!polygon) return { notice: { key: "dragToAdd" } };
    if (boardAt([...tally.live, ...tally.leftOut], centroid(polygon))) return { notice: { key: "placeTaken" } };
    const edit = additionOf(tally, polygon);
    return { edit, mode: onBoard(edit.id), notice: { key: "added" } };
  },

  startSplit: ({ tally, mode, selection: [board] }) => ({
    mode: { ...mode, name: "split", ...likelyCut(tally, board) },
    reveal: { boardId: board.id, closeUp: true },
  }),

  moveCut,

  turnCut: ({ mode, selection }, direction) => ({ mode: { ...mode, direction, cut: centroid(selection[0].polygon) } }),

  split({ tally, mode, selection: [board] }) {
    const edit = splitOf(tally, board, mode);
    return { edit, mode: onBoard(edit.parts[0].id), notice: { key: "split" } };
  },

  startMerge({ tally, mode, selection: [board] }) {
    if (mergeCandidates(tally, board).length === 0) return { notice: { key: "nothingToMerge" } };
    return { mode: { ...mode, name: "merge" }, reveal: { boardId: board.id, closeUp: true } };
  },

  mergeCluster: ({ tally, selection }) => merge(tally, selection),

  /** Only what differs from the form as it was `shown` is changed, so that a colleague's save meanwhile survives. */
  changeForm(state, shown, form) {
    const changes = formChanges(shown, form);
    return Object.keys(changes).length > 0 ? { edit: { type: "changeForm", changes } } : {};
  },

  announce: (state, notice) => ({ notice }),
};
