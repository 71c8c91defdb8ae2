import { LEAST_BOARD } from "../looks/maps.js";

// In log-odds. A core above the first holds no joint, and two peaks are one when the dip between them is shallower than
// the second.
const SURE_CORE = 2.5;
const MIN_DIP = 0.5;
const LEVELS = 128;
const LEVELS_PER_UNIT = 10;

// The cells that lie on boards, from the surest core downward.
function cellsByCore({ board, core }) {
  const levelOf = (cell) => Math.max(0, Math.min(LEVELS - 1, (LEVELS_PER_UNIT * (SURE_CORE - core[cell])) | 0));
  const starts = new Int32Array(LEVELS + 1);
  for (let cell = 0; cell < core.length; cell++) if (board[cell] > LEAST_BOARD) starts[levelOf(cell) + 1]++;
  for (let level = 1; level <= LEVELS; level++) starts[level] += starts[level - 1];
  const cells = new Int32Array(starts[LEVELS]);
  for (let cell = 0; cell < core.length; cell++) if (board[cell] > LEAST_BOARD) cells[starts[levelOf(cell)]++] = cell;
  return cells;
}

/**
 * Cuts the board cells along every valley of the core map, so a board may come in several pieces.
 * (maps) -> for each cell, the cell at its piece's peak, or -1.
 */
export function floodPieces(maps) {
  const { core, columns } = maps;
  // Until the end, a cell only points toward its peak.
  const pieceOf = new Int32Array(core.length).fill(-1);
  const peakOf = (cell) => {
    while (pieceOf[cell] !== cell) cell = pieceOf[cell] = pieceOf[pieceOf[cell]];
    return cell;
  };
  const steps = [-1, 1, -columns, columns];

  const cells = cellsByCore(maps);
  for (let k = 0; k < cells.length; k++) {
    const cell = cells[k];
    const column = cell % columns;
    let own = -1;
    let best = -Infinity;
    for (let i = 0; i < steps.length; i++) {
      const other = cell + steps[i];
      const wraps = i < 2 && column === (i ? columns - 1 : 0);
      if (wraps || other < 0 || other >= core.length || pieceOf[other] < 0) continue;
      const theirs = peakOf(other);
      if (own >= 0 && theirs !== own && Math.min(core[own], core[theirs], SURE_CORE) - core[cell] < MIN_DIP) {
        const higher = core[own] >= core[theirs] ? own : theirs;
        own = pieceOf[own] = pieceOf[theirs] = higher;
      } else if (core[other] > best) own = theirs;
      best = Math.max(best, core[other]);
    }
    pieceOf[cell] = own < 0 ? cell : own;
  }
  for (let k = 0; k < cells.length; k++) pieceOf[cells[k]] = peakOf(cells[k]);
  return pieceOf;
}
