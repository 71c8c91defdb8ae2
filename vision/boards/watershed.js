import { CHANNEL, OUTPUT_CHANNELS, probabilityOf } from "../model/output.js";

const LEVELS = 256;
// Two peaks of the core map are one when the dip between them is shallower than this.
const MIN_DIP = 0.07;

// The cells that lie on boards, from the surest core downward.
function cellsByCore(values, core) {
  const buckets = Array.from({ length: LEVELS }, () => []);
  for (let cell = 0; cell < core.length; cell++) {
    if (values[cell * OUTPUT_CHANNELS + CHANNEL.board] < -0.5) continue;
    const logOdds = values[cell * OUTPUT_CHANNELS + CHANNEL.core];
    core[cell] = probabilityOf(logOdds);
    // Sorted by log-odds, which still tell cells apart deep inside a joint.
    buckets[Math.max(0, Math.min(LEVELS - 1, Math.floor(LEVELS / 2 - 12 * logOdds)))].push(cell);
  }
  return buckets;
}

/**
 * Cuts the board cells along every valley of the core map, so a board may come in several pieces.
 * (maps) -> {core: probability by cell, pieceOf: piece by cell, or -1}
 */
export function floodPieces({ values, columns, rows }) {
  const core = new Float32Array(columns * rows);
  // A piece is named by its peak; every other cell points toward it.
  const pieceOf = new Int32Array(columns * rows).fill(-1);
  const peakOf = (cell) => {
    while (pieceOf[cell] !== cell) cell = pieceOf[cell] = pieceOf[pieceOf[cell]];
    return cell;
  };
  const steps = [-1, 1, -columns, columns];

  for (const bucket of cellsByCore(values, core)) {
    for (const cell of bucket) {
      let own = -1;
      let best = -1;
      for (let i = 0; i < steps.length; i++) {
        const other = cell + steps[i];
        const wraps = i < 2 && Math.max(cell, other) % columns === 0;
        if (wraps || other < 0 || other >= core.length || pieceOf[other] < 0) continue;
        const theirs = peakOf(other);
        if (own >= 0 && theirs !== own && Math.min(core[own], core[theirs]) - core[cell] < MIN_DIP) {
          const higher = core[own] >= core[theirs] ? own : theirs;
          own = pieceOf[own] = pieceOf[theirs] = higher;
        } else if (core[other] > best) own = theirs;
        best = Math.max(best, core[other]);
      }
      pieceOf[cell] = own < 0 ? cell : own;
    }
  }
  for (let cell = 0; cell < core.length; cell++) if (pieceOf[cell] >= 0) pieceOf[cell] = peakOf(cell);
  return { core, pieceOf };
}
