// The table in CSV and XLS files. It holds no text that a user typed, so no cell can be read as a formula.
import { roundTo } from "../../core/statistics.js";
import { boardVolumeM3, liveBoards } from "../../core/tally.js";

export const COLUMNS = ["index", "widthMm", "lengthMm", "thicknessMm", "volumeM3", "source"];
export const VOLUME_DECIMALS = 6;

/** One row for each live board, in tally order, with the keys of COLUMNS. */
export function boardRows({ boards, thicknessMm }) {
  return liveBoards(boards)
    .sort((a, b) => a.index - b.index)
    .map((board) => ({
      index: board.index,
      widthMm: board.widthMm,
      lengthMm: board.lengthMm,
      thicknessMm,
      volumeM3: roundTo(boardVolumeM3(board, thicknessMm), VOLUME_DECIMALS),
      source: board.source,
    }));
}
