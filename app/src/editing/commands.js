// What each tap and gesture on the Results screen does, as pure functions from the present state to an outcome.
//
// State = {tally, mode, selection (the mode's live boards), isEditable}
// Mode = {name: "browse" | "board" | "cluster" | "add" | "split" | "merge", ids, isChecking?, cut?, direction?}
// Outcome = {mode?, edit?, notice?: {key, ...values}, reveal?: {boardId, closeUp}}
import { centroid } from "../../../core/geometry.js";
import { canMergeOutlines, mergeOutlines, splitOutline } from "../../../core/outlines.js";
import { boardAt, boardsInLasso } from "../../../core/selection.js";
import { measureOutline } from "../../../core/widths.js";
import { newId } from "../utils/newId";
import { formChanges } from "./edits";

export const BROWSING = { name: "browse", ids: [] };

const ONE_BOARD_MODES = ["board", "split", "merge"];
// An outline this many thicknesses high is two layers taken for one board.
const STACKED_THICKNESSES = 1.6;

const idsOf = (boards) => boards.map((board) => board.id);
const onBoard = (id, { isChecking }) => ({ name: "board", ids: [id], isChecking });
const goTo = (board, mode, closeUp) => ({ mode: onBoard(board.id, mode), reveal: { boardId: board.id, closeUp } });

/** The state for a mode, which falls back to browsing once its board is gone or editing has ended. */
export function stateOf(tally, wantedMode, isEditable) {
  const ids = new Set(wantedMode.ids);
  const selection = tally.live.filter((board) => ids.has(board.id));
  const lostItsBoard = ONE_BOARD_MODES.includes(wantedMode.name) && selection.length === 0;
  const needsRights = !["browse", "board"].includes(wantedMode.name);
  if (lostItsBoard || (needsRights && !isEditable)) return { tally, mode: BROWSING, selection: [], isEditable };
  return { tally, mode: wantedMode, selection, isEditable };
}

export const doubtfulBoards = (tally) => tally.live.filter((board) => board.doubtful);

/** The boards that could be the other part of this one. */
export const mergeCandidates = (tally, board) =>
  tally.live.filter((other) => other !== board && canMergeOutlines([board.polygon, other.polygon]));

/** The two outlines that a cut at this point would leave, or null. */
export const splitParts = ({ tally, mode, selection }, cut = mode.cut) =>
  splitOutline(selection[0].polygon, cut, tally.calibration, mode.direction);

/** The board after (1) or before (-1) this one among `boards`, going round at the ends. */
function neighbourIn(boards, { index }, direction) {
  if (direction > 0) return boards.find((board) => board.index > index) ?? boards[0];
  return boards.findLast((board) => board.index < index) ?? boards.at(-1);
}

function checkNext({ tally, mode, selection: [board] }) {
  const waiting = doubtfulBoards(tally).filter((other) => other !== board);
  if (waiting.length === 0) return { mode: BROWSING, notice: { key: "allChecked" } };
  return goTo(neighbourIn(waiting, board, 1), mode, true);
}

function merge(boards, mode) {
  const part = { id: newId(), polygon: mergeOutlines(boards.map((board) => board.polygon)) };
  return {
    edit: { type: "replace", ids: idsOf(boards), parts: [part] },
    mode: onBoard(part.id, mode),
    notice: { key: "merged", count: boards.length },
  };
}

function pick({ mode, selection }, board, closeUp) {
  if (mode.name === "merge") return merge([...selection, board], mode);
  if (mode.name !== "cluster") return closeUp ? goTo(board, mode, true) : { mode: onBoard(board.id, mode) };
  const ids = mode.ids.includes(board.id) ? mode.ids.filter((id) => id !== board.id) : [...mode.ids, board.id];
  return { mode: { ...mode, ids } };
}

function moveCut(state, cut) {
  return splitParts(state, cut) ? { mode: { ...state.mode, cut } } : {};
}

export const COMMANDS = {
  /** `point` and `reach` are in photo pixels. A board is a few points tall, so the nearest one in reach is meant. */
  tapPhoto(state, point, reach) {
    const { tally, mode, selection } = state;
    if (mode.name === "add") return {};
    if (mode.name === "split") return moveCut(state, point);
    const choices = mode.name === "merge" ? mergeCandidates(tally, selection[0]) : tally.live;
    const board = boardAt(choices, point, reach);
    if (board) return pick(state, board, false);
    return ["browse", "board"].includes(mode.name) ? { mode: BROWSING } : {};
  },

  pickBoard(state, id) {
    const board = state.tally.live.find((candidate) => candidate.id === id);
    return board ? pick(state, board, true) : {};
  },

  /** Lights up the boards of one width, or puts them out again. */
  pickWidth({ tally, selection }, widthMm) {
    const boards = selection[0]?.widthMm === widthMm ? [] : tally.live.filter((board) => board.widthMm === widthMm);
    return { mode: { ...BROWSING, ids: idsOf(boards) } };
  },

  step({ tally, mode, selection }, direction) {
    const board = neighbourIn(mode.isChecking ? doubtfulBoards(tally) : tally.live, selection[0], direction);
    return board ? goTo(board, mode, Boolean(mode.isChecking)) : {};
  },

  close: ({ mode }) => ({ mode: ["split", "merge"].includes(mode.name) ? onBoard(mode.ids[0], mode) : BROWSING }),

  startChecking: ({ tally }) => goTo(doubtfulBoards(tally)[0], { isChecking: true }, true),

  confirm(state) {
    const { doubtful, id } = state.selection[0];
    return { ...checkNext(state), edit: doubtful ? { type: "confirm", ids: [id] } : undefined };
  },

  setLength({ tally, mode, selection }, lengthMm) {
    const isDefault = lengthMm === tally.form.defaultLengthMm;
    const changesAny = selection.some((board) => board.lengthMm !== lengthMm);
    const edit = changesAny && { type: "setLength", ids: idsOf(selection), lengthMm: isDefault ? null : lengthMm };
    if (mode.name !== "cluster") return { edit };
    return { edit, mode: BROWSING, notice: { key: "lengthSet", count: selection.length, lengthMm } };
  },

  setWidth: ({ selection }, widthMm) => ({ edit: { type: "setWidth", ids: idsOf(selection), widthMm } }),

  reshape: ({ selection }, polygon) => ({ edit: { type: "reshape", ids: idsOf(selection), polygon } }),

  remove(state) {
    const { mode, selection } = state;
    const deletion = {
      edit: { type: "delete", ids: idsOf(selection) },
      notice: { key: "deleted", count: selection.length },
    };
    return { ...deletion, ...(mode.isChecking ? checkNext(state) : { mode: BROWSING }) };
  },

  startCluster: () => ({ mode: { name: "cluster", ids: [] } }),

  circle({ tally, mode }, lasso) {
    const circled = idsOf(boardsInLasso(tally.live, lasso));
    if (circled.length === 0) return { notice: { key: "nothingCircled" } };
    return { mode: { ...mode, ids: [...new Set([...mode.ids, ...circled])] } };
  },

  startAdding: () => ({ mode: { name: "add", ids: [] } }),

  /** `polygon` is null when the finger was lifted without a drag. */
  add({ tally }, polygon) {
    if (!polygon) return { notice: { key: "dragToAdd" } };
    if (boardAt(tally.live, centroid(polygon))) return { notice: { key: "placeTaken" } };
    const id = newId();
    return { edit: { type: "add", id, polygon }, mode: onBoard(id, {}), notice: { key: "added" } };
  },

  startSplit({ tally: { calibration, form }, mode, selection: [board] }) {
    const { thicknessMm } = measureOutline(board.polygon, calibration, form.lumberType);
    const direction = thicknessMm > STACKED_THICKNESSES * form.thicknessMm ? "along" : "across";
    return {
      mode: { ...mode, name: "split", cut: centroid(board.polygon), direction },
      reveal: { boardId: board.id, closeUp: true },
    };
  },

  moveCut,

  turnCut: ({ mode, selection }, direction) => ({ mode: { ...mode, direction, cut: centroid(selection[0].polygon) } }),

  split(state) {
    const parts = splitParts(state).map((polygon) => ({ id: newId(), polygon }));
    return {
      edit: { type: "replace", ids: state.mode.ids, parts },
      mode: onBoard(parts[0].id, state.mode),
      notice: { key: "split" },
    };
  },

  startMerge({ tally, mode, selection: [board] }) {
    if (mergeCandidates(tally, board).length === 0) return { notice: { key: "nothingToMerge" } };
    return { mode: { ...mode, name: "merge" }, reveal: { boardId: board.id, closeUp: true } };
  },

  mergeCluster({ mode, selection }) {
    const fits = canMergeOutlines(selection.map((board) => board.polygon));
    return fits ? merge(selection, mode) : { notice: { key: "notOneBoard" } };
  },

  changeForm({ tally }, form) {
    const changes = formChanges(tally.form, form);
    return Object.keys(changes).length > 0 ? { edit: { type: "changeForm", changes } } : {};
  },

  announce: (state, notice) => ({ notice }),
};
