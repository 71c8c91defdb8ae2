import { sum } from "./statistics.js";

const MM3_PER_M3 = 1e9;
// A board foot is 144 cubic inches.
const MM3_PER_BOARD_FOOT = 144 * 25.4 ** 3;

/** The boards that count: those not deleted. */
export const liveBoards = (boards) => boards.filter((board) => !board.deleted);

/** One board's volume in cubic metres. */
export const boardVolumeM3 = (board, thicknessMm) => totalsOf([board], thicknessMm).volumeM3;

/** {boardCount, volumeM3, boardFeet} of the live boards, unrounded. */
export function totalsOf(boards, thicknessMm) {
  const live = liveBoards(boards);
  // Widths and lengths are whole numbers, so this sum is exact in any order.
  const volumeMm3 = sum(live.map((board) => board.widthMm * board.lengthMm)) * thicknessMm;
  return { boardCount: live.length, volumeM3: volumeMm3 / MM3_PER_M3, boardFeet: volumeMm3 / MM3_PER_BOARD_FOOT };
}

/** One row for each length, shortest first: [{lengthMm, boardCount, volumeM3, boardFeet}]. */
export const tallyByLength = (boards, thicknessMm) =>
  groupsOf(boards, "lengthMm").map(([lengthMm, group]) => ({ lengthMm, ...totalsOf(group, thicknessMm) }));

/** One row for each width, narrowest first: [{widthMm, boardCount, volumeM3, boardFeet, lengths: tallyByLength}]. */
export const tallyByWidth = (boards, thicknessMm) =>
  groupsOf(boards, "widthMm").map(([widthMm, group]) => ({
    widthMm,
    ...totalsOf(group, thicknessMm),
    lengths: tallyByLength(group, thicknessMm),
  }));

function groupsOf(boards, key) {
  const groups = new Map();
  for (const board of liveBoards(boards)) {
    if (!groups.has(board[key])) groups.set(board[key], []);
    groups.get(board[key]).push(board);
  }
  return [...groups].sort(([a], [b]) => a - b);
}
