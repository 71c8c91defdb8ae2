import { groupBy, sum } from "./statistics.js";
import { counterFor, ruleOf } from "./tally-rules.js";

/** The boards that count: those not deleted. */
export const liveBoards = (boards) => boards.filter((board) => !board.deleted);

/** One board's volume in cubic metres. */
export const boardVolumeM3 = (board, thicknessMm) => totalsOf([board], thicknessMm).volumeM3;

/** {boardCount, volumeM3, boardFeet} of the live boards as measured, unrounded. */
export function totalsOf(boards, thicknessMm) {
  const { count, totalOf } = counterFor({ thicknessMm });
  const live = liveBoards(boards);
  return { boardCount: live.length, ...totalOf(sum(live.map((board) => count(board).size))) };
}

/** How the form's rule counts each live board: [{board, lengthMm, column, size, volumeM3, boardFeet}]. */
export function countBoards(boards, form) {
  const { count, amountOf } = counterFor(form);
  return liveBoards(boards).map((board) => {
    const counted = count(board);
    return { board, ...counted, ...amountOf(counted.size) };
  });
}

/**
 * What a bundle comes to under its form's rule: {rule, pieces, volumeM3, boardFeet, grid}.
 * The grid is {unit, thicknessMm, columns: [{column}], rows: [{lengthMm, cells: [{column}]}]}, with sizes as the rule
 * counts them, ascending. Each column, row and cell has its own unrounded {pieces, volumeM3, boardFeet}, and none is empty.
 */
export function tallyOf(boards, form) {
  const { unit, thicknessMm, count, amountOf, totalOf } = counterFor(form);
  const counted = liveBoards(boards).map(count);
  const sizeOf = (group) => sum(group.map(({ size }) => size));
  const figuresOf = (group) => ({ pieces: group.length, ...amountOf(sizeOf(group)) });
  const columnsOf = (group) => groupsOf(group, "column").map(([column, cell]) => ({ column, ...figuresOf(cell) }));
  const rows = groupsOf(counted, "lengthMm").map(([lengthMm, row]) => ({
    lengthMm,
    ...figuresOf(row),
    cells: columnsOf(row),
  }));
  return {
    rule: ruleOf(form).tallyRule,
    pieces: counted.length,
    ...totalOf(sizeOf(counted)),
    grid: { unit, thicknessMm, columns: columnsOf(counted), rows },
  };
}

/** The live boards that one cell of the grid counts. */
export const boardsInCell = (boards, form, { lengthMm, column }) =>
  countBoards(boards, form)
    .filter((counted) => counted.lengthMm === lengthMm && counted.column === column)
    .map(({ board }) => board);

/** The {rule, pieces, volumeM3, boardFeet} to show for a bundle. One that was stored without a tally is as measured. */
export function headlineOf({ tally, boardCount, volumeM3, boardFeet }) {
  const { grid, ...headline } = tally ?? { rule: "measured", pieces: boardCount, volumeM3, boardFeet };
  return headline;
}

const groupsOf = (items, key) => [...groupBy(items, (item) => item[key])].sort(([a], [b]) => a - b);
